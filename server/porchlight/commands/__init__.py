"""Commands to devices: storage, delivery, deadlines, and the routes that wait for a result."""
