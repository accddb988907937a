"""Which unlock method occupies each credential slot of a lock."""

import sqlite3
from uuid import UUID


class SlotTable:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def get_method_ids(self, device_id: UUID) -> dict[int, UUID]:
        """Return the method id of each occupied slot."""
        rows = self._connection.execute(
            "SELECT slot, method_id FROM slots WHERE device_id = ?", (str(device_id),)
        )
        return {slot: UUID(method_id) for slot, method_id in rows}

    def assign_slot(self, device_id: UUID, slot: int, method_id: UUID) -> None:
        """Collect the lock's outstanding events first, or they are attributed to `method_id`."""
        with self._connection:
            self._connection.execute(
                "INSERT OR REPLACE INTO slots (device_id, slot, method_id) VALUES (?, ?, ?)",
                (str(device_id), slot, str(method_id)),
            )
