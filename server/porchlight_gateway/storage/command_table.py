"""The ids of received commands, so that a restart does not execute one again."""

import sqlite3
from datetime import datetime
from uuid import UUID

# An id is kept this long after its deadline, in case a synchronization moves the clock back.
RETENTION_SECONDS = 300


class CommandTable:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def claim_command(self, command_id: UUID, deadline: datetime, now: datetime) -> bool:
        """Store the id and return whether it is new. Both times are in server time."""
        with self._connection:
            self._connection.execute(
                "DELETE FROM commands WHERE deadline < ?", (now.timestamp() - RETENTION_SECONDS,)
            )
            cursor = self._connection.execute(
                "INSERT OR IGNORE INTO commands (id, deadline) VALUES (?, ?)",
                (str(command_id), deadline.timestamp()),
            )
        return cursor.rowcount == 1
