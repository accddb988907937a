"""Keeps the credentials on each lock equal to the slot table, with or without the server."""
