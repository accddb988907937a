"""The last known server time, for a start without a connection to the server."""

import sqlite3
from typing import NamedTuple


class ClockReading(NamedTuple):
    server_timestamp: float = 0
    # The server's clock minus the local clock.
    offset_seconds: float = 0


class ClockTable:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def load_reading(self) -> ClockReading:
        row = self._connection.execute("SELECT server_timestamp, offset_seconds FROM clock").fetchone()
        return ClockReading(*row) if row else ClockReading()

    def save_reading(self, reading: ClockReading) -> None:
        with self._connection:
            self._connection.execute(
                "INSERT OR REPLACE INTO clock (rowid, server_timestamp, offset_seconds) VALUES (1, ?, ?)",
                reading,
            )
