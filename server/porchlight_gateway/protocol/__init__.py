"""Messages of the `/gateway/ws` socket, shared by the gateway and the server."""
