"""A socket with one writer and a bounded queue."""

import asyncio
from collections import deque

from websockets.asyncio.server import ServerConnection
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode

AUTH_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 20
CLOSE_TIMEOUT_SECONDS = 2
UNAUTHORIZED_CLOSE_CODE = 4401


class Peer:
    """Its methods never block, so that a slow peer cannot delay another."""

    def __init__(self, socket: ServerConnection, max_queue_length: int) -> None:
        self._socket = socket
        self._max_queue_length = max_queue_length
        self._queue: deque[str] = deque()
        self._writer_task: asyncio.Task[None] | None = None
        self._close_task: asyncio.Task[None] | None = None

    @property
    def is_closing(self) -> bool:
        return self._close_task is not None

    def send_text(self, text: str) -> None:
        """Queue a message. A peer whose queue is full is disconnected, and resynchronizes on reconnection."""
        if len(self._queue) >= self._max_queue_length:
            self.close(CloseCode.TRY_AGAIN_LATER, f"send queue exceeded {self._max_queue_length} messages")
        if not self.is_closing:
            self._queue.append(text)
            if self._writer_task is None:
                self._writer_task = asyncio.create_task(self._write_queue())

    def close(self, code: int, reason: str) -> None:
        """Discard the queued messages and close the socket."""
        self._queue.clear()
        if self._close_task is None:
            self._close_task = asyncio.create_task(self._close_socket(code, reason))

    async def _write_queue(self) -> None:
        try:
            while self._queue:
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await self._socket.send(self._queue.popleft())
        except TimeoutError:
            # A full write buffer also blocks the library's pings and close frames, without a timeout.
            self._socket.transport.abort()
        except ConnectionClosed:
            pass
        self._writer_task = None

    async def _close_socket(self, code: int, reason: str) -> None:
        try:
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self._socket.close(code, reason)
        except TimeoutError:
            self._socket.transport.abort()
