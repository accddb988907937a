"""The gateway sockets of one realtime process."""

import asyncio
import logging
from contextlib import closing
from dataclasses import dataclass, field

from websockets.asyncio.server import ServerConnection
from websockets.frames import CloseCode

from porchlight.clock import get_current_time
from porchlight.commands.models import METHOD_COMMAND_TYPES
from porchlight.commands.service import list_pending_commands
from porchlight.crypto import Keyring
from porchlight.gateways import connections, leases
from porchlight.gateways.dispatch import handle_gateway_messages
from porchlight.gateways.service import publish_gateway_change
from porchlight.realtime.gateway_reader import GatewayReader
from porchlight.realtime.peer import AUTH_TIMEOUT_SECONDS, Peer
from porchlight.realtime.receive_buffer import ReceiveBuffer
from porchlight.realtime.transactions import TransactionRunner
from porchlight_gateway.protocol.base import PROTOCOL_VERSION
from porchlight_gateway.protocol.connection import HelloMessage, WelcomeMessage

MAX_QUEUE_LENGTH = 16_384
DRAIN_POLL_INTERVAL_SECONDS = 0.1

logger = logging.getLogger(__name__)


@dataclass
class ConnectedGateway:
    connection: connections.GatewayConnection
    peer: Peer
    refresh_requested: asyncio.Event = field(default_factory=asyncio.Event)


class GatewayHub:
    def __init__(self, transactions: TransactionRunner, keyring: Keyring) -> None:
        self._transactions = transactions
        self._keyring = keyring
        self._gateways: dict[str, ConnectedGateway] = {}

    async def serve_socket(self, socket: ServerConnection) -> None:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            hello = HelloMessage.model_validate_json(await socket.recv())
        if hello.protocol_version != PROTOCOL_VERSION:
            await socket.close(CloseCode.POLICY_VIOLATION, f"protocolVersion must be {PROTOCOL_VERSION}")
            return
        connection = await self._transactions.run(connections.open_connection, hello.token)
        gateway = ConnectedGateway(connection, Peer(socket, MAX_QUEUE_LENGTH))
        welcome = WelcomeMessage(protocol_version=PROTOCOL_VERSION, server_time=get_current_time())
        gateway.peer.send_text(welcome.model_dump_json())

        gateway_id = str(connection.gateway_id)
        if superseded_gateway := self._gateways.get(gateway_id):
            superseded_gateway.peer.close(CloseCode.NORMAL_CLOSURE, "superseded by a newer connection")
        self._gateways[gateway_id] = gateway
        try:
            # This triggers the first refresh here, and closes a superseded socket in another process.
            await self._transactions.run(publish_gateway_change, connection.gateway_id)
            buffer = ReceiveBuffer(socket)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._serve_refresh_requests(gateway))
                tasks.create_task(buffer.read_socket())
                tasks.create_task(self._receive_messages(buffer, gateway))
        finally:
            if self._gateways.get(gateway_id) is gateway:
                del self._gateways[gateway_id]
            await self._transactions.run(connections.close_connection, connection)

    def send_command(self, gateway_id: str, encrypted_message: str) -> None:
        if gateway := self._gateways.get(gateway_id):
            gateway.peer.send_text(self._keyring.decrypt_text(encrypted_message))

    def refresh_gateway(self, gateway_id: str) -> None:
        if gateway := self._gateways.get(gateway_id):
            gateway.refresh_requested.set()

    def refresh_all_gateways(self) -> None:
        for gateway in self._gateways.values():
            gateway.refresh_requested.set()

    async def renew_leases_periodically(self) -> None:
        while True:
            await asyncio.sleep(leases.LEASE_RENEWAL_INTERVAL_SECONDS)
            open_connections = [gateway.connection for gateway in self._gateways.values()]
            try:
                await self._transactions.run(leases.renew_leases, open_connections)
            except Exception:
                logger.exception("Leases of %d gateway connections were not renewed", len(open_connections))

    async def wait_for_pending_commands(self) -> None:
        """Method commands are not awaited: no request is blocked on one, and an enrollment takes long."""
        gateway_ids = [gateway.connection.gateway_id for gateway in self._gateways.values()]
        while True:
            commands = await self._transactions.run(list_pending_commands, gateway_ids)
            if all(command.type in METHOD_COMMAND_TYPES for command in commands):
                return
            await asyncio.sleep(DRAIN_POLL_INTERVAL_SECONDS)

    async def _receive_messages(self, buffer: ReceiveBuffer, gateway: ConnectedGateway) -> None:
        with closing(GatewayReader(buffer, gateway.connection.gateway_id)) as reader:
            while True:
                messages = await reader.receive_group()
                # The buffered reports of a superseded socket are older than its successor's snapshot.
                if gateway.peer.is_closing:
                    continue
                replies = await self._transactions.run(
                    handle_gateway_messages, self._keyring, gateway.connection, messages
                )
                for reply in replies:
                    gateway.peer.send_text(reply.model_dump_json())

    async def _serve_refresh_requests(self, gateway: ConnectedGateway) -> None:
        """Check that the connection is current, then send whatever a lost notification could have held."""
        connection = gateway.connection
        while True:
            await gateway.refresh_requested.wait()
            gateway.refresh_requested.clear()
            await self._transactions.run(connections.renew_connection, connection)
            bindings = await self._transactions.run(
                connections.create_bindings_message, connection.gateway_id
            )
            commands = await self._transactions.run(list_pending_commands, [connection.gateway_id])
            gateway.peer.send_text(bindings.model_dump_json())
            for command in commands:
                if command.encrypted_message and command.id not in connection.earlier_command_ids:
                    gateway.peer.send_text(self._keyring.decrypt_text(command.encrypted_message))
