"""Events on their way to the server. Acknowledged entries are retained in case its database is restored."""

import sqlite3
from datetime import datetime, timedelta
from uuid import UUID

from porchlight_gateway.protocol.events import MAX_ENTRIES_PER_BATCH, OutboxEntry

RETENTION_PERIOD = timedelta(days=30)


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
        """Return the oldest unacknowledged entries as the JSON of an EventBatchMessage, without parsing.

        The batch id is the row id of the last entry.
        """
        rows = self._connection.execute(
            "SELECT id, entry FROM outbox"
            " WHERE id > coalesce((SELECT max(batch_id) FROM acknowledgements), 0) ORDER BY id LIMIT ?",
            (MAX_ENTRIES_PER_BATCH,),
        ).fetchall()
        if not rows:
            return None
        entries_json = ",".join(entry for _, entry in rows)
        return f'{{"type":"events","batchId":{rows[-1][0]},"entries":[{entries_json}]}}'

    def acknowledge_batch(self, batch_id: int, server_time: datetime) -> None:
        with self._connection:
            self._connection.execute(
                "INSERT OR IGNORE INTO acknowledgements (batch_id, acknowledged_at) VALUES (?, ?)",
                (batch_id, server_time.timestamp()),
            )

    def apply_restore_id(self, restore_id: UUID | None) -> None:
        """Store `restore_id`. If it differs from the previous one, queue the retained entries again."""
        with self._connection:
            cursor = self._connection.execute(
                "UPDATE server SET restore_id = :id WHERE restore_id IS NOT :id",
                {"id": str(restore_id) if restore_id else None},
            )
            if cursor.rowcount:
                self._requeue_entries()

    def delete_expired_entries(self, server_time: datetime) -> None:
        """Delete the entries that were acknowledged more than RETENTION_PERIOD before `server_time`."""
        with self._connection:
            expired_batch_ids = self._connection.execute(
                "SELECT batch_id FROM acknowledgements WHERE acknowledged_at < ?",
                ((server_time - RETENTION_PERIOD).timestamp(),),
            ).fetchall()
            self._connection.executemany("DELETE FROM outbox WHERE id <= ?", expired_batch_ids)
            self._connection.executemany("DELETE FROM acknowledgements WHERE batch_id = ?", expired_batch_ids)

    def _requeue_entries(self) -> None:
        """json_insert keeps the `acknowledgedAt` of an entry that an earlier restore queued again."""
        self._connection.execute(
            """
            UPDATE outbox SET entry = json_insert(entry, '$.acknowledgedAt', (
                SELECT strftime('%Y-%m-%dT%H:%M:%fZ', acknowledged_at, 'unixepoch') FROM acknowledgements
                WHERE batch_id >= outbox.id ORDER BY batch_id LIMIT 1
            ))
            WHERE id <= (SELECT max(batch_id) FROM acknowledgements)
            """
        )
        self._connection.execute("DELETE FROM acknowledgements")
