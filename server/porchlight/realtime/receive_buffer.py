"""Keeps reading a gateway's socket while its earlier messages wait for their transactions."""

import asyncio

from websockets.asyncio.server import ServerConnection
from websockets.exceptions import ConnectionClosed

MAX_MESSAGE_COUNT = 1024
# Reading pauses until a longer message is consumed, which bounds the buffer's size.
MAX_SHORT_MESSAGE_LENGTH = 4096


class ReceiveBuffer:
    """websockets stops reading at 16 queued messages, misses the next pong, and closes a healthy socket."""

    def __init__(self, socket: ServerConnection) -> None:
        self._socket = socket
        self._queue: asyncio.Queue[str | bytes | ConnectionClosed] = asyncio.Queue(MAX_MESSAGE_COUNT)

    async def read_socket(self) -> None:
        """Fill the buffer until the socket closes."""
        try:
            while True:
                message = await self._socket.recv()
                await self._queue.put(message)
                if len(message) > MAX_SHORT_MESSAGE_LENGTH:
                    await self._queue.join()
        except ConnectionClosed as error:
            await self._queue.put(error)

    async def recv(self) -> str | bytes:
        """Like `ServerConnection.recv`, raises ConnectionClosed only after the last message."""
        item = await self._queue.get()
        self._queue.task_done()
        if isinstance(item, ConnectionClosed):
            raise item
        return item
