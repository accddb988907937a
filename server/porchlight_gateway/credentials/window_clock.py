"""The time against which access windows are applied."""

import time
from datetime import UTC, datetime

from porchlight_gateway.clock import ServerClock
from porchlight_gateway.storage.clock_table import ClockReading, ClockTable

MAX_OFFSET_ERROR_SECONDS = 1


class WindowClock:
    """Server time. Until the first connection, the local clock corrected by the last saved reading."""

    def __init__(self, server_clock: ServerClock, table: ClockTable) -> None:
        self._server_clock = server_clock
        self._table = table

    def get_time(self) -> datetime:
        if self._server_clock.is_synchronized:
            return self._server_clock.get_time()
        reading = self._table.load_reading()
        # A host without a battery-backed clock starts in the past, which must not reopen an ended window.
        timestamp = max(time.time() + reading.offset_seconds, reading.server_timestamp)
        return datetime.fromtimestamp(timestamp, UTC)

    def save_reading(self) -> None:
        self._table.save_reading(self._create_reading())

    def save_changed_offset(self) -> None:
        error_seconds = self._create_reading().offset_seconds - self._table.load_reading().offset_seconds
        if abs(error_seconds) > MAX_OFFSET_ERROR_SECONDS:
            self.save_reading()

    def _create_reading(self) -> ClockReading:
        timestamp = self.get_time().timestamp()
        if self._server_clock.is_synchronized:
            return ClockReading(timestamp, timestamp - time.time())
        return ClockReading(timestamp, self._table.load_reading().offset_seconds)
