"""The mapping between the server's device ids and the driver's hardware ids."""

import json
import sqlite3
from dataclasses import dataclass
from uuid import UUID

from porchlight_gateway.protocol.bindings import BindingsMessage


@dataclass(frozen=True)
class Binding:
    device_id: UUID
    hardware_id: str
    event_cursor: str | None = None
    # Removed on the server, but not yet decommissioned.
    is_removed: bool = False


class BindingTable:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def list_bindings(self) -> list[Binding]:
        return self._select_bindings("TRUE")

    def find_by_device_id(self, device_id: UUID) -> Binding | None:
        return next(iter(self._select_bindings("device_id = ?", str(device_id))), None)

    def find_by_hardware_id(self, hardware_id: str) -> Binding | None:
        """Omit a binding that the server lost in a restore, so that its hardware can be bound again."""
        condition = "hardware_id = ? AND is_known_to_server IS NOT FALSE"
        return next(iter(self._select_bindings(condition, hardware_id)), None)

    def add_binding(self, binding: Binding) -> None:
        """Insert `binding`, replacing an earlier binding of the same hardware."""
        with self._connection:
            self._connection.execute("DELETE FROM bindings WHERE hardware_id = ?", (binding.hardware_id,))
            self._connection.execute(
                "INSERT INTO bindings (device_id, hardware_id, event_cursor) VALUES (?, ?, ?)",
                (str(binding.device_id), binding.hardware_id, binding.event_cursor),
            )

    def apply_message(self, message: BindingsMessage) -> None:
        device_ids = [*(binding.device_id for binding in message.bindings), *message.removed_device_ids]
        with self._connection:
            self._connection.executemany(
                "INSERT OR IGNORE INTO bindings (device_id, hardware_id, event_cursor) VALUES (?, ?, ?)",
                [
                    (str(binding.device_id), binding.hardware_id, binding.event_cursor)
                    for binding in message.bindings
                ],
            )
            self._connection.executemany(
                "UPDATE bindings SET is_removed = 1 WHERE device_id = ?",
                [(str(device_id),) for device_id in message.removed_device_ids],
            )
            self._connection.execute(
                """
                WITH known_ids AS (SELECT value FROM json_each(?))
                UPDATE bindings SET is_known_to_server = device_id IN known_ids
                WHERE coalesce(is_known_to_server, FALSE) != (device_id IN known_ids)
                """,
                (json.dumps(device_ids, default=str),),
            )

    def delete_binding(self, device_id: UUID) -> None:
        with self._connection:
            self._connection.execute("DELETE FROM bindings WHERE device_id = ?", (str(device_id),))

    def _select_bindings(self, condition: str, *parameters: str) -> list[Binding]:
        rows = self._connection.execute(
            f"SELECT device_id, hardware_id, event_cursor, is_removed FROM bindings WHERE {condition}",
            parameters,
        )
        return [
            Binding(UUID(device_id), hardware_id, event_cursor, bool(is_removed))
            for device_id, hardware_id, event_cursor, is_removed in rows
        ]
