"""The gateway's SQLite database: bindings, the outbox, the slot table, command ids and the clock."""
