"""Events that the server has not yet acknowledged."""

import sqlite3
from uuid import UUID

from porchlight_gateway.protocol.events import MAX_ENTRIES_PER_BATCH, OutboxEntry


class Outbox:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def append_entries(self, device_id: UUID, entries: list[OutboxEntry], event_cursor: str) -> None:
        """Store `entries` and advance the device's cursor atomically, so that a crash skips no event."""
        with self._connection:
            self._connection.executemany(
                "INSERT INTO outbox (entry) VALUES (?)", [(entry.model_dump_json(),) for entry in entries]
            )
            self._connection.execute(
                "UPDATE bindings SET event_cursor = ? WHERE device_id = ?", (event_cursor, str(device_id))
            )

    def read_batch(self) -> str | None:
        """Return the oldest entries as the JSON of an EventBatchMessage, without parsing them again.

        The batch id is the row id of the last entry.
        """
        rows = self._connection.execute(
            "SELECT id, entry FROM outbox ORDER BY id LIMIT ?", (MAX_ENTRIES_PER_BATCH,)
        ).fetchall()
        if not rows:
            return None
        entries_json = ",".join(entry for _, entry in rows)
        return f'{{"type":"events","batchId":{rows[-1][0]},"entries":[{entries_json}]}}'

    def delete_batch(self, batch_id: int) -> None:
        with self._connection:
            self._connection.execute("DELETE FROM outbox WHERE id <= ?", (batch_id,))
