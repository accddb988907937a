"""The process that holds the phone and gateway sockets. It is transport only."""
