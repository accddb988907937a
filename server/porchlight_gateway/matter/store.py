"""The driver's SQLite database: what it must remember about each node across a restart."""

import sqlite3
from pathlib import Path
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field

from porchlight_gateway.matter.slot_map import SlotMap

SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
CREATE TABLE IF NOT EXISTS fabrics (fabric_key TEXT PRIMARY KEY);
CREATE TABLE IF NOT EXISTS nodes (node_key TEXT PRIMARY KEY, record TEXT NOT NULL);
"""


class SentUnlock(BaseModel):
    command_id: UUID
    sent_at: AwareDatetime
    # The lowest number that the command's event can have.
    start_event_number: int
    # The lock has recorded or refused the command.
    is_resolved: bool = False


class NodeRecord(BaseModel):
    # Stored, because a firmware update can add or change the serial number.
    hardware_id: str
    # The other fields reflect all events below this number. It can be ahead of the gateway's cursor.
    next_event_number: int = 0
    has_jam_alarm: bool = False
    slot_map: SlotMap = Field(default_factory=SlotMap)
    sent_unlocks: list[SentUnlock] = Field(default_factory=list)
    # When an unanswered command to this node caused a kill of Matter Server.
    kill_times: list[AwareDatetime] = Field(default_factory=list)

    def find_sent_unlock(self, event_number: int) -> SentUnlock | None:
        """Return the last unlock that was sent before the event."""
        unlocks = reversed(self.sent_unlocks)
        return next((unlock for unlock in unlocks if unlock.start_event_number <= event_number), None)


class NodeStore:
    """A node is registered from the end of its commissioning until its removal is requested."""

    def __init__(self, state_directory: Path) -> None:
        self._connection = sqlite3.connect(state_directory / "matter.sqlite3")
        self._connection.executescript(SCHEMA)

    def register_fabric(self, fabric_key: str, records: dict[str, NodeRecord]) -> bool:
        """Register `records` if the fabric is new, so that the loss of this database unpairs nothing."""
        with self._connection:
            insertion = self._connection.execute("INSERT OR IGNORE INTO fabrics VALUES (?)", (fabric_key,))
            if is_new_fabric := insertion.rowcount > 0:
                self._insert_records(records)
        return is_new_fabric

    def register_node(self, node_key: str, record: NodeRecord) -> None:
        with self._connection:
            self._insert_records({node_key: record})

    def unregister_node(self, node_key: str) -> None:
        with self._connection:
            self._connection.execute("DELETE FROM nodes WHERE node_key = ?", (node_key,))

    def find_record(self, node_key: str) -> NodeRecord | None:
        row = self._connection.execute("SELECT record FROM nodes WHERE node_key = ?", (node_key,)).fetchone()
        return NodeRecord.model_validate_json(row[0]) if row else None

    def save_record(self, node_key: str, record: NodeRecord) -> None:
        """Write `record` if the node is registered and the record has changed."""
        with self._connection:
            self._connection.execute(
                "UPDATE nodes SET record = :record WHERE node_key = :node_key AND record <> :record",
                {"node_key": node_key, "record": record.model_dump_json()},
            )

    def close(self) -> None:
        self._connection.close()

    def _insert_records(self, records: dict[str, NodeRecord]) -> None:
        self._connection.executemany(
            "INSERT OR REPLACE INTO nodes VALUES (?, ?)",
            [(node_key, record.model_dump_json()) for node_key, record in records.items()],
        )
