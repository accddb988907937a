"""Background tasks whose failures are logged instead of stopping the gateway."""

import asyncio
import logging
from collections.abc import Coroutine

from porchlight_gateway.driver import DeviceError

logger = logging.getLogger(__name__)


class BackgroundTasks:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[object, object, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._finish_task)

    async def cancel_tasks(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _finish_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        error = None if task.cancelled() else task.exception()
        if isinstance(error, DeviceError | TimeoutError):
            logger.info("%s did not reach the device: %r", task.get_coro(), error)
        elif error is not None:
            logger.error("%s failed", task.get_coro(), exc_info=error)
