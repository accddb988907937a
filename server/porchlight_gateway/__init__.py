"""The process that runs next to the devices and connects them to the Porchlight server."""
