"""The DeviceDriver that controls Matter devices through Matter Server."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from pydantic import JsonValue, ValidationError
from websockets.asyncio.client import unix_connect
from websockets.exceptions import WebSocketException

from porchlight_gateway.driver import CommissionedDevice, DeviceError, DriverListener, EventPage, Inventory
from porchlight_gateway.matter import bolt
from porchlight_gateway.matter.clusters import Cluster
from porchlight_gateway.matter.commissioning import NodeCommissioner
from porchlight_gateway.matter.connection import MatterConnection, MatterError
from porchlight_gateway.matter.fabric import Fabric, MatterLock
from porchlight_gateway.matter.messages import ServerInfo
from porchlight_gateway.matter.node import MatterNode, NodeContext
from porchlight_gateway.matter.store import NodeStore
from porchlight_gateway.protocol.base import MethodKind
from porchlight_gateway.protocol.bindings import CommissioningStage
from porchlight_gateway.protocol.commands import CommissionAction
from porchlight_gateway.protocol.state import DeviceState

HANDSHAKE_TIMEOUT_SECONDS = 30
RECONNECT_DELAY_SECONDS = 2
NODE_REMOVAL_INTERVAL_SECONDS = 60
# The node list holds every attribute of every node.
MAX_MESSAGE_BYTES = 64 * 2**20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MatterSession:
    fabric: Fabric
    commissioner: NodeCommissioner

    def handle_event(self, event_name: str, data: JsonValue) -> None:
        self.fabric.handle_event(event_name, data)
        if event_name == "node_added":
            self.commissioner.start_node_removals()


class MatterDriver:
    def __init__(self, socket_path: Path, store: NodeStore, schedule_kill: bolt.KillScheduler) -> None:
        self._socket_path = socket_path
        self._store = store
        self._schedule_kill = schedule_kill
        self._session: MatterSession | None = None

    async def run(self, listener: DriverListener) -> None:
        while True:
            try:
                async with unix_connect(
                    str(self._socket_path), "ws://localhost/ws", compression=None, max_size=MAX_MESSAGE_BYTES
                ) as socket:
                    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                        server_info = ServerInfo.model_validate_json(await socket.recv())
                    connection = MatterConnection(socket, server_info)
                    await self._serve_session(Fabric(NodeContext(connection, self._store, listener)))
            except* (OSError, MatterError, ValidationError, WebSocketException) as errors:
                logger.warning(
                    "No connection to Matter Server at %s: %r", self._socket_path, errors.exceptions[0]
                )
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def get_state(self, hardware_id: str) -> DeviceState:
        node = self._session.fabric.find_node(hardware_id) if self._session else None
        return node.get_state() if node else DeviceState(online=False)

    async def probe_device(self, hardware_id: str) -> DeviceState:
        return await self._require_node(hardware_id).probe_state()

    async def unlock_bolt(self, hardware_id: str, command_id: UUID, remaining_seconds: float) -> None:
        node = self._require_lock(hardware_id).node
        await bolt.send_unlock(node, command_id, remaining_seconds, self._schedule_kill)

    async def lock_bolt(self, hardware_id: str, remaining_seconds: float) -> None:
        node = self._require_lock(hardware_id).node
        await bolt.send_lock(node, remaining_seconds, self._schedule_kill)
        await _report_resulting_state(node)

    async def set_power(self, hardware_id: str, power: bool) -> None:
        node = self._require_node(hardware_id)
        await node.wait_for_unanswered_commands()
        await node.invoke_command(Cluster.ON_OFF, "on" if power else "off", {})
        await _report_resulting_state(node)

    async def read_events(self, hardware_id: str, cursor: str | None) -> EventPage:
        if self._require_node(hardware_id).attributes.device_type == "switch":
            return EventPage({}, "")
        return await self._require_lock(hardware_id).events.read_page(cursor)

    async def commission_device(
        self, action: CommissionAction, report_stage: Callable[[CommissioningStage], None]
    ) -> CommissionedDevice:
        return await self._require_session().commissioner.commission_device(action, report_stage)

    async def remove_device(self, hardware_id: str) -> None:
        session = self._require_session()
        if node := session.fabric.find_node(hardware_id):
            session.fabric.unregister_node(node)
            await session.commissioner.remove_node(node)

    async def list_credentials(self, hardware_id: str) -> Inventory:
        lock = self._require_lock(hardware_id)
        return await lock.credentials.list_credentials() if self._list_method_kinds(hardware_id) else {}

    async def add_password(self, hardware_id: str, slot: int, password: str, *, enabled: bool) -> None:
        self._require_method_kind(hardware_id, "password")
        await self._require_lock(hardware_id).credentials.add_password(slot, password, enabled=enabled)

    async def enroll_credential(
        self, hardware_id: str, slot: int, kind: MethodKind, report_progress: Callable[[int, int], None]
    ) -> int:
        """Matter reports no scans, so `report_progress` is never called."""
        self._require_method_kind(hardware_id, kind)
        return await self._require_lock(hardware_id).credentials.wait_for_enrollment(slot, kind)

    async def set_credential_enabled(self, hardware_id: str, slot: int, *, enabled: bool) -> None:
        await self._require_lock(hardware_id).credentials.set_credential_enabled(slot, enabled=enabled)

    async def clear_credential(self, hardware_id: str, slot: int) -> None:
        await self._require_lock(hardware_id).credentials.clear_credential(slot)

    async def _serve_session(self, fabric: Fabric) -> None:
        session = self._session = MatterSession(fabric, NodeCommissioner(fabric))
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(fabric.connection.receive_messages(session.handle_event))
                async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                    await fabric.load_nodes()
                logger.info("Connected to Matter Server, which has %d nodes", len(fabric.nodes))
                session.commissioner.start_cleanup()
                while True:
                    await asyncio.sleep(NODE_REMOVAL_INTERVAL_SECONDS)
                    session.commissioner.start_node_removals()
        finally:
            await fabric.close()

    def _require_session(self) -> MatterSession:
        if self._session is None or not self._session.fabric.is_loaded:
            raise DeviceError("offline")
        return self._session

    def _require_node(self, hardware_id: str) -> MatterNode:
        node = self._require_session().fabric.find_node(hardware_id)
        if node is None or not node.is_online:
            raise DeviceError("offline")
        return node

    def _require_lock(self, hardware_id: str) -> MatterLock:
        lock = self._require_session().fabric.locks.get(self._require_node(hardware_id).node_id)
        if lock is None:
            raise DeviceError("unsupported")
        return lock

    def _list_method_kinds(self, hardware_id: str) -> list[MethodKind]:
        return self._require_node(hardware_id).attributes.build_capabilities().method_kinds

    def _require_method_kind(self, hardware_id: str, kind: MethodKind) -> None:
        if kind not in self._list_method_kinds(hardware_id):
            raise DeviceError("unsupported")


async def _report_resulting_state(node: MatterNode) -> None:
    """Report the new state ahead of the command's result. The command succeeded even if this read fails."""
    with suppress(DeviceError):
        await node.probe_state()
