"""Adding a device to a home."""
