"""Which unlock method occupies each credential slot of a lock, and what state it should be in."""

import sqlite3
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID, uuid4

from porchlight_gateway.driver import Inventory, StoredCredential
from porchlight_gateway.protocol.base import MethodKind
from porchlight_gateway.protocol.credentials import AccessWindow

# `adding` and `removing` are stored before the lock changes, so that a restart can finish the work.
# `external` and `preexisting` credentials are not ours; the latter were found by the first read of the lock.
# An `unconfirmed` credential may be the result of a failed addition, and must stop working.
# An `abandoned` entry has no slot. It records a failed enrollment, which can finish until its window ends.
SlotState = Literal["adding", "present", "removing", "unconfirmed", "abandoned", "external", "preexisting"]


@dataclass(frozen=True)
class SlotEntry:
    method_id: UUID
    # None until an addition has chosen its slot.
    slot: int | None
    # None until the next read of the lock, if `assign_slot` created the entry.
    kind: MethodKind | None
    state: SlotState
    window: AccessWindow
    # What the lock last confirmed. None if the outcome of a change is unknown.
    is_enabled: bool | None

    @property
    def is_external(self) -> bool:
        return self.state in ("external", "preexisting")

    @property
    def is_enrolling(self) -> bool:
        return self.state == "adding" and self.slot is not None and self.kind != "password"

    def find_credential(self, inventory: Inventory) -> StoredCredential | None:
        credential = inventory.get(self.slot) if self.slot else None
        return credential if credential and self.kind in (None, credential.kind) else None


class SlotTable:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def list_entries(self, device_id: UUID) -> list[SlotEntry]:
        return self._select_entries("device_id", device_id)

    def find_entry(self, method_id: UUID) -> SlotEntry | None:
        return next(iter(self._select_entries("method_id", method_id)), None)

    def get_method_ids(self, device_id: UUID) -> dict[int, UUID]:
        """Return the method id of each slot that holds a credential of ours."""
        return {
            entry.slot: entry.method_id
            for entry in self.list_entries(device_id)
            if entry.slot and entry.state in ("present", "removing")
        }

    def find_unsynchronized_methods(self, time: datetime) -> dict[UUID, UUID]:
        """Return the device id of each method whose confirmed state is not the one expected at `time`."""
        rows = self._connection.execute(
            """
            SELECT method_id, device_id FROM slots
            WHERE state IN ('adding', 'removing', 'unconfirmed') OR state IN ('present', 'abandoned')
                AND is_enabled IS NOT (coalesce(access_start <= :time, 1) AND coalesce(:time < access_end, 1))
            """,
            {"time": _format_time(time)},
        )
        return {UUID(method_id): UUID(device_id) for method_id, device_id in rows}

    def has_inventory(self, device_id: UUID) -> bool:
        """Return whether the lock's credentials have been read at least once."""
        query = "SELECT 1 FROM bindings WHERE device_id = ? AND has_inventory"
        return self._connection.execute(query, (str(device_id),)).fetchone() is not None

    def begin_addition(
        self, device_id: UUID, method_id: UUID, kind: MethodKind, window: AccessWindow
    ) -> None:
        """A password is added disabled, whereas an enrollment creates an enabled credential."""
        self._write(
            "INSERT INTO slots (device_id, method_id, kind, state, is_enabled, access_start, access_end)"
            " VALUES (?, ?, ?, 'adding', ?, ?, ?)",
            (str(device_id), str(method_id), kind, kind != "password", *_format_window(window)),
        )

    def reserve_slot(self, method_id: UUID, slot: int) -> None:
        self._write("UPDATE slots SET slot = ? WHERE method_id = ?", (slot, str(method_id)))

    def assign_slot(self, device_id: UUID, slot: int, method_id: UUID) -> None:
        """Collect the lock's outstanding events first, or they are attributed to `method_id`."""
        key = (str(device_id), slot, str(method_id))
        with self._connection:
            self._connection.execute(
                "DELETE FROM slots WHERE device_id = ? AND slot = ? AND method_id != ?", key
            )
            self._connection.execute(
                "INSERT INTO slots (device_id, slot, method_id, state) VALUES (?, ?, ?, 'present')"
                " ON CONFLICT (method_id) DO UPDATE SET slot = excluded.slot, state = 'present'",
                key,
            )

    def claim_slot(self, device_id: UUID, slot: int, kind: MethodKind, method_id: UUID) -> None:
        """Take over a preexisting credential that the server knows as `method_id`, with an ended window."""
        self._write(
            "UPDATE slots SET method_id = ?, state = 'present', is_enabled = NULL, access_end = ?"
            " WHERE device_id = ? AND slot = ? AND kind = ? AND state = 'preexisting'",
            (str(method_id), _format_time(datetime.fromtimestamp(0, UTC)), str(device_id), slot, kind),
        )

    def set_window(self, method_id: UUID, window: AccessWindow) -> None:
        """This never reverses a removal."""
        self._write(
            "UPDATE slots SET access_start = ?, access_end = ?"
            " WHERE method_id = ? AND state IN ('adding', 'present')",
            (*_format_window(window), str(method_id)),
        )

    def set_enabled(self, method_id: UUID, *, is_enabled: bool | None) -> None:
        self._write("UPDATE slots SET is_enabled = ? WHERE method_id = ?", (is_enabled, str(method_id)))

    def begin_removal(self, method_id: UUID, slot: int | None) -> None:
        self._write(
            "UPDATE slots SET state = 'removing', slot = ? WHERE method_id = ?", (slot, str(method_id))
        )

    def abandon_addition(self, method_id: UUID, enrollment_end: datetime) -> None:
        """Remove an addition that filled no slot. An enrollment leaves an `abandoned` entry."""
        entry = self.find_entry(method_id)
        if entry and entry.is_enrolling:
            self._write(
                "INSERT INTO slots (method_id, device_id, kind, state, access_end)"
                " SELECT ?, device_id, kind, 'abandoned', ? FROM slots WHERE method_id = ?",
                (str(uuid4()), _format_time(enrollment_end), str(method_id)),
            )
        self.begin_removal(method_id, slot=None)

    def mark_unconfirmed(self, method_id: UUID) -> None:
        self._write(
            "UPDATE slots SET state = 'unconfirmed' WHERE method_id = ? AND state = 'present'",
            (str(method_id),),
        )

    def add_unconfirmed_entry(self, device_id: UUID, slot: int, kind: MethodKind) -> None:
        self._write(
            "INSERT INTO slots (method_id, device_id, slot, kind, state) VALUES (?, ?, ?, ?, 'unconfirmed')",
            (str(uuid4()), str(device_id), slot, kind),
        )

    def mark_external(self, method_id: UUID) -> None:
        """Give an `unconfirmed` entry a new method id, so that its failed method counts as removed."""
        self._write(
            "UPDATE slots SET method_id = ?, state = 'external', access_start = NULL, access_end = NULL"
            " WHERE method_id = ? AND state = 'unconfirmed'",
            (str(uuid4()), str(method_id)),
        )

    def delete_entry(self, method_id: UUID) -> None:
        self._write("DELETE FROM slots WHERE method_id = ?", (str(method_id),))

    def record_inventory(self, device_id: UUID, inventory: Inventory) -> None:
        """Add an entry with a new method id for each unknown slot, and fill in unknown kinds."""
        state = "external" if self.has_inventory(device_id) else "preexisting"
        with self._connection:
            self._connection.executemany(
                "INSERT INTO slots (device_id, slot, kind, is_enabled, method_id, state)"
                " VALUES (?, ?, ?, ?, ?, ?)"
                " ON CONFLICT (device_id, slot) DO UPDATE SET kind = excluded.kind WHERE kind IS NULL",
                [
                    (str(device_id), slot, credential.kind, credential.is_enabled, str(uuid4()), state)
                    for slot, credential in inventory.items()
                ],
            )
            self._connection.execute(
                "UPDATE bindings SET has_inventory = 1 WHERE device_id = ?", (str(device_id),)
            )

    def _write(self, statement: str, parameters: tuple[object, ...]) -> None:
        with self._connection:
            self._connection.execute(statement, parameters)

    def _select_entries(self, column_name: str, value: UUID) -> list[SlotEntry]:
        rows = self._connection.execute(
            "SELECT method_id, slot, kind, state, access_start, access_end, is_enabled FROM slots"
            f" WHERE {column_name} = ? ORDER BY slot",
            (str(value),),
        )
        return [
            SlotEntry(
                UUID(method_id),
                slot,
                kind,
                state,
                AccessWindow(start=start, end=end),
                None if is_enabled is None else bool(is_enabled),
            )
            for method_id, slot, kind, state, start, end, is_enabled in rows
        ]


def _format_window(window: AccessWindow) -> tuple[str | None, str | None]:
    return _format_time(window.start), _format_time(window.end)


def _format_time(time: datetime | None) -> str | None:
    """The fixed width makes the order of the texts that of the times."""
    return time.astimezone(UTC).isoformat(timespec="microseconds") if time else None
