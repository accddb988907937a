"""Opens the gateway's database and creates its schema."""

import sqlite3
from pathlib import Path

from porchlight_gateway.storage.binding_table import BindingTable
from porchlight_gateway.storage.clock_table import ClockTable
from porchlight_gateway.storage.command_table import CommandTable
from porchlight_gateway.storage.outbox import Outbox
from porchlight_gateway.storage.slot_table import SlotTable

SCHEMA = """
BEGIN;
CREATE TABLE bindings (
    device_id TEXT PRIMARY KEY,
    hardware_id TEXT NOT NULL UNIQUE,
    event_cursor TEXT,
    is_removed INTEGER NOT NULL DEFAULT 0,
    -- Whether the latest `bindings` message names the device. NULL until one has.
    is_known_to_server INTEGER,
    has_inventory INTEGER NOT NULL DEFAULT 0
);
CREATE TABLE slots (
    method_id TEXT PRIMARY KEY,
    device_id TEXT NOT NULL REFERENCES bindings ON DELETE CASCADE,
    slot INTEGER,
    kind TEXT,
    state TEXT NOT NULL,
    access_start TEXT,
    access_end TEXT,
    is_enabled INTEGER DEFAULT 1,
    UNIQUE (device_id, slot)
);
CREATE TABLE clock (
    server_timestamp REAL NOT NULL,
    offset_seconds REAL NOT NULL
);
CREATE TABLE commands (
    id TEXT PRIMARY KEY,
    deadline REAL NOT NULL
) WITHOUT ROWID;
CREATE INDEX commands_deadline ON commands (deadline);
CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entry TEXT NOT NULL
);
CREATE TABLE acknowledgements (
    batch_id INTEGER PRIMARY KEY,
    acknowledged_at REAL NOT NULL
);
CREATE INDEX acknowledgements_acknowledged_at ON acknowledgements (acknowledged_at);
CREATE TABLE server (restore_id TEXT);
INSERT INTO server DEFAULT VALUES;
PRAGMA user_version = 1;
COMMIT;
"""


class GatewayDatabase:
    """Every write method of its tables is one transaction, which is on disk when the method returns.

    The exception is `commands`, whose writes precede every unlock. They survive a crash of the process,
    but do not wait for the disk.
    """

    def __init__(self, state_directory: Path) -> None:
        state_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        path = state_directory / "gateway.sqlite3"
        self._connection = sqlite3.connect(path)
        self._connection.executescript(
            "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;"
        )
        (schema_version,) = self._connection.execute("PRAGMA user_version").fetchone()
        if schema_version == 0:
            self._connection.executescript(SCHEMA)
        self.bindings = BindingTable(self._connection)
        self.outbox = Outbox(self._connection)
        self.slots = SlotTable(self._connection)
        self.clock = ClockTable(self._connection)
        self._command_connection = sqlite3.connect(path)
        self._command_connection.execute("PRAGMA synchronous = NORMAL")
        self.commands = CommandTable(self._command_connection)

    def close(self) -> None:
        self._command_connection.close()
        self._connection.close()
