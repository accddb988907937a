"""The gateway's connection to the server: handshake, heartbeat, outbox upload and reconnection."""

import asyncio
import logging
import random
from typing import Protocol
from uuid import UUID

from pydantic import ValidationError
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import WebSocketException

from porchlight_gateway.clock import ServerClock, Stopwatch
from porchlight_gateway.protocol.base import PROTOCOL_VERSION
from porchlight_gateway.protocol.bindings import BindingsMessage
from porchlight_gateway.protocol.connection import (
    BarrierAckMessage,
    BarrierMessage,
    HeartbeatAckMessage,
    HeartbeatMessage,
    HelloMessage,
    WelcomeMessage,
)
from porchlight_gateway.protocol.events import EventAckMessage
from porchlight_gateway.protocol.messages import GatewayMessage, ServerMessage, server_message_adapter
from porchlight_gateway.storage.outbox import Outbox

HEARTBEAT_INTERVAL_SECONDS = 60
REPLY_TIMEOUT_SECONDS = 30
MIN_RECONNECT_DELAY_SECONDS = 0.25
MAX_RECONNECT_DELAY_SECONDS = 10
MAX_SERVER_MESSAGE_BYTES = 16 * 2**20
MAX_MESSAGES_PER_BARRIER = 4

logger = logging.getLogger(__name__)


class ClientListener(Protocol):
    def handle_server_message(self, message: ServerMessage) -> None:
        """Receives every message except acknowledgements."""

    def list_reachable_device_ids(self) -> list[UUID]: ...


class ServerClient:
    def __init__(self, url: str, token: str, outbox: Outbox, listener: ClientListener) -> None:
        self.clock = ServerClock()
        self._url = url
        self._token = token
        self._outbox = outbox
        self._listener = listener
        self._send_queue: asyncio.Queue[str] | None = None
        self._low_priority_queue: asyncio.Queue[GatewayMessage] = asyncio.Queue()
        self._barrier_acknowledged = asyncio.Event()
        self._bindings_received = asyncio.Event()
        self._upload_requested = asyncio.Event()
        self._batch_acknowledged = asyncio.Event()
        self._heartbeat_acknowledged = asyncio.Event()
        self._heartbeat_stopwatch = Stopwatch()

    def send_message(self, message: GatewayMessage) -> None:
        """Send on the current connection. Without one the message is dropped, never replayed."""
        self._send_json(message.model_dump_json())

    def send_low_priority_message(self, message: GatewayMessage) -> None:
        """Like `send_message`, but at most MAX_MESSAGES_PER_BARRIER of these precede any other message."""
        if self._send_queue is not None:
            self._low_priority_queue.put_nowait(message)

    def request_upload(self) -> None:
        self._upload_requested.set()

    async def run(self) -> None:
        """Stay connected until cancelled."""
        delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        while True:
            try:
                async with connect(self._url, compression=None, max_size=MAX_SERVER_MESSAGE_BYTES) as socket:
                    await self._perform_handshake(socket)
                    delay_seconds = MIN_RECONNECT_DELAY_SECONDS
                    await self._serve_connection(socket)
            except* (OSError, ValidationError, WebSocketException) as errors:
                logger.warning("No connection to %s: %.200r", self._url, errors.exceptions[0])
            await asyncio.sleep(delay_seconds * random.uniform(0.5, 1))
            delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)

    async def _perform_handshake(self, socket: ClientConnection) -> None:
        stopwatch = Stopwatch()
        hello = HelloMessage(protocol_version=PROTOCOL_VERSION, token=self._token)
        await socket.send(hello.model_dump_json())
        async with asyncio.timeout(REPLY_TIMEOUT_SECONDS):
            welcome = WelcomeMessage.model_validate_json(await socket.recv())
        self.clock.synchronize(welcome.server_time, stopwatch)
        logger.info("Connected to %s", self._url)

    async def _serve_connection(self, socket: ClientConnection) -> None:
        self._send_queue = asyncio.Queue()
        self._low_priority_queue = asyncio.Queue()
        self._bindings_received.clear()
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._receive_messages(socket))
                tasks.create_task(self._send_heartbeats())
                tasks.create_task(self._upload_events())
                tasks.create_task(self._send_low_priority_messages())
                while True:
                    await socket.send(await self._send_queue.get())
        finally:
            self._send_queue = None

    async def _receive_messages(self, socket: ClientConnection) -> None:
        while True:
            try:
                message = server_message_adapter.validate_json(await socket.recv())
            except ValidationError as error:
                logger.warning("Ignored an invalid message from %s: %s", self._url, error)
                continue
            match message:
                case HeartbeatAckMessage():
                    self.clock.synchronize(message.server_time, self._heartbeat_stopwatch)
                    self._heartbeat_acknowledged.set()
                    # Entries expire only while connected, since an outage of the server may end in a restore.
                    self._outbox.delete_expired_entries(message.server_time)
                case EventAckMessage():
                    self._outbox.acknowledge_batch(message.batch_id, self.clock.get_time())
                    self._batch_acknowledged.set()
                case BarrierAckMessage():
                    self._barrier_acknowledged.set()
                case BindingsMessage():
                    # Only before the upload starts, or a pending `events.ack` would skip requeued entries.
                    if not self._bindings_received.is_set():
                        self._outbox.apply_restore_id(message.restore_id)
                    self._listener.handle_server_message(message)
                    self._bindings_received.set()
                case _:
                    self._listener.handle_server_message(message)

    async def _send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            self._heartbeat_stopwatch = Stopwatch()
            heartbeat = HeartbeatMessage(reachable_device_ids=self._listener.list_reachable_device_ids())
            await self._send_and_wait(heartbeat.model_dump_json(), self._heartbeat_acknowledged)

    async def _upload_events(self) -> None:
        # The server discards a new lock's events until it has the pairing's result, which follows `bindings`.
        await self._bindings_received.wait()
        while True:
            self._upload_requested.clear()
            while batch_json := self._outbox.read_batch():
                await self._send_and_wait(batch_json, self._batch_acknowledged)
            await self._upload_requested.wait()

    async def _send_low_priority_messages(self) -> None:
        """The server handles messages in order, so a backlog must wait here instead of in the socket."""
        while True:
            for _ in range(MAX_MESSAGES_PER_BARRIER):
                self.send_message(await self._low_priority_queue.get())
            await self._send_and_wait(BarrierMessage().model_dump_json(), self._barrier_acknowledged)

    def _send_json(self, message_json: str) -> None:
        if self._send_queue is not None:
            self._send_queue.put_nowait(message_json)

    async def _send_and_wait(self, message_json: str, acknowledged: asyncio.Event) -> None:
        acknowledged.clear()
        self._send_json(message_json)
        async with asyncio.timeout(REPLY_TIMEOUT_SECONDS):
            await acknowledged.wait()
