"""The append-only unlock log."""
