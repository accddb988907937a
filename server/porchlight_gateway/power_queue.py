"""Makes the commands for one switch take effect in the order in which the server issued them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from porchlight_gateway.driver import DeviceError

# The time that a command has left once a later one is waiting.
SUPERSESSION_TIMEOUT_SECONDS = 3
# No earlier command is valid for longer. The limit bounds the effect of a server clock that is set back.
ID_RETENTION_SECONDS = 60


class PowerQueue:
    """Command ids are UUIDv7, so they sort by the time of issue, which can differ from that of arrival."""

    def __init__(self) -> None:
        self._mutex = asyncio.Lock()
        self._recent_command_ids: set[UUID] = set()
        self._latest_timeout: asyncio.Timeout | None = None

    @asynccontextmanager
    async def acquire_switch(self, command_id: UUID) -> AsyncIterator[None]:
        """Run the body after those of all earlier commands.

        A later command causes DeviceError if the body has not started, and TimeoutError if it has.
        """
        self._register_command(command_id)
        has_started = False
        timeout = self._latest_timeout = asyncio.timeout(None)
        try:
            async with timeout, self._mutex:
                has_started = True
                yield
        except TimeoutError:
            if has_started:
                raise
            raise DeviceError("superseded") from None
        finally:
            if self._latest_timeout is timeout:
                self._latest_timeout = None

    def _register_command(self, command_id: UUID) -> None:
        if any(command_id < other_id for other_id in self._recent_command_ids):
            raise DeviceError("superseded")
        loop = asyncio.get_running_loop()
        self._recent_command_ids.add(command_id)
        loop.call_later(ID_RETENTION_SECONDS, self._recent_command_ids.discard, command_id)
        if self._latest_timeout is not None:
            self._latest_timeout.reschedule(loop.time() + SUPERSESSION_TIMEOUT_SECONDS)
