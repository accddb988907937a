"""The gateway's estimate of the server's clock."""

import time
from datetime import UTC, datetime, timedelta


class Stopwatch:
    def __init__(self) -> None:
        self._monotonic_start = time.monotonic()
        self._wall_start = time.time()

    def get_elapsed_seconds(self) -> float:
        # The monotonic clock stops while the host is suspended, and the wall clock can be set back.
        return max(time.monotonic() - self._monotonic_start, time.time() - self._wall_start)


class ServerClock:
    """An upper bound of the server's time, so that network delay can only shorten a deadline.

    It equals the local clock until the first synchronization.
    """

    def __init__(self) -> None:
        self.is_synchronized = False
        self._server_time = datetime.now(UTC)
        self._stopwatch = Stopwatch()

    def synchronize(self, server_time: datetime, request_stopwatch: Stopwatch) -> None:
        """`request_stopwatch` was started before the request whose reply carried `server_time`."""
        self.is_synchronized = True
        self._server_time = server_time
        self._stopwatch = request_stopwatch

    def get_time(self) -> datetime:
        return self._server_time + timedelta(seconds=self._stopwatch.get_elapsed_seconds())

    def get_remaining_seconds(self, deadline: datetime) -> float:
        return (deadline - self.get_time()).total_seconds()
