"""The gateway's SQLite database: bindings, the outbox and the slot table."""
