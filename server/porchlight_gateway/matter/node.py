"""One Matter node: its cached state, its reachability, and reads and commands addressed to it."""

import asyncio
import logging
from contextlib import suppress
from dataclasses import dataclass

from pydantic import JsonValue

from porchlight_gateway.driver import DeviceError, DriverListener
from porchlight_gateway.matter.attributes import NodeAttributes
from porchlight_gateway.matter.clusters import Cluster, RootPath
from porchlight_gateway.matter.connection import MatterConnection, MatterError
from porchlight_gateway.matter.messages import NodeDetails, ReadResult
from porchlight_gateway.matter.store import NodeRecord, NodeStore
from porchlight_gateway.protocol.state import DeviceState
from porchlight_gateway.tasks import BackgroundTasks

PROBE_TIMEOUT_SECONDS = 3
RECOVERY_INTERVAL_SECONDS = 2
# Matter Server rejects an unknown node (5) and invalid arguments (8) without contacting the device.
NOT_SENT_ERROR_CODES = (5, 8)

logger = logging.getLogger(__name__)


class ExchangeFailedError(TimeoutError):
    """Matter Server has stopped sending the command, which may have reached the device."""


@dataclass(frozen=True)
class NodeContext:
    connection: MatterConnection
    store: NodeStore
    listener: DriverListener


class MatterNode:
    """Valid for one connection to Matter Server. Only a registered node reports to the listener."""

    def __init__(self, key: str, details: NodeDetails, context: NodeContext) -> None:
        stored_record = context.store.find_record(key)
        self.key = key
        self.node_id = details.node_id
        self.attributes = NodeAttributes(details)
        self.is_registered = stored_record is not None
        self.record = stored_record or NodeRecord(hardware_id=self.attributes.derive_hardware_id(key))
        self.tasks = BackgroundTasks()
        # Matter Server may still deliver these, even if their callers were cancelled.
        self.unanswered_commands: dict[asyncio.Task[JsonValue], str] = {}
        self._context = context
        self._is_available = details.available
        self._is_responding = True
        self._reported_state = DeviceState(online=False)

    @property
    def is_online(self) -> bool:
        return self._is_available and self._is_responding

    def get_state(self) -> DeviceState:
        return self.attributes.build_switch_state(online=self.is_online)

    def save_record(self) -> None:
        self._context.store.save_record(self.key, self.record)

    def apply_details(self, details: NodeDetails) -> None:
        if details.available and not self._is_available:
            self._is_responding = True
        self._is_available = details.available
        self.apply_attributes(details.attributes)

    def apply_attributes(self, values: dict[str, JsonValue]) -> None:
        self.attributes.values.update(values)
        self.report_state()

    def report_state(self) -> None:
        if self.is_registered and (state := self.get_state()) != self._reported_state:
            self._reported_state = state
            self._context.listener.handle_state_change(self.record.hardware_id)

    async def close(self) -> None:
        self._is_available = False
        self.report_state()
        await self.tasks.cancel_tasks()

    async def refresh_state(self) -> None:
        await self._read_node()

    async def probe_state(self) -> DeviceState:
        """Raise DeviceError unless the node answers a read promptly. A late read is harmless."""
        try:
            async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
                await self.refresh_state()
        except TimeoutError:
            self._mark_unresponsive()
            raise DeviceError("offline") from None
        return self.get_state()

    async def invoke_command(
        self,
        cluster: Cluster,
        command_name: str,
        payload: dict[str, object],
        timed_request_timeout_ms: int | None = None,
    ) -> JsonValue:
        """Send a command once. Raise DeviceError if it had no effect, and TimeoutError if that is unknown."""
        self.require_online()
        arguments: dict[str, object] = {
            "cluster_id": cluster,
            "command_name": command_name,
            "payload": payload,
        }
        if timed_request_timeout_ms is not None:
            arguments["timed_request_timeout_ms"] = timed_request_timeout_ms
        task = asyncio.create_task(self._send_device_command(arguments))
        self.unanswered_commands[task] = command_name
        task.add_done_callback(self._finish_command)
        # Unlike `await task`, this leaves the task running when the caller is cancelled.
        await asyncio.wait([task])
        return task.result()

    async def wait_for_unanswered_commands(self) -> None:
        if self.unanswered_commands:
            await asyncio.wait(list(self.unanswered_commands))

    def require_online(self) -> None:
        if not self.is_online:
            raise DeviceError("offline")

    async def _send_device_command(self, arguments: dict[str, object]) -> JsonValue:
        try:
            return await self._context.connection.send_command(
                "device_command", node_id=self.node_id, endpoint_id=self.attributes.endpoint_id, **arguments
            )
        except MatterError as error:
            if error.response.status is not None or error.response.error_code in NOT_SENT_ERROR_CODES:
                raise DeviceError("refused") from error
            self._mark_unresponsive()
            raise ExchangeFailedError(str(error)) from error

    def _finish_command(self, task: asyncio.Task[JsonValue]) -> None:
        command_name = self.unanswered_commands.pop(task)
        if not task.cancelled() and (error := task.exception()):
            logger.warning("%s on node %d failed: %r", command_name, self.node_id, error)

    async def _read_node(self, **event_arguments: object) -> ReadResult:
        """Read the state attributes from the device into the cache, with the events requested."""
        self.require_online()
        paths = [RootPath.UPTIME_SECONDS, *self.attributes.list_state_paths()]
        cached_values = self.attributes.values
        initial_values = {path: cached_values.get(path) for path in paths}
        result = await self._send_read(attribute_paths=paths, **event_arguments)
        # A value that was reported during the read can be newer than the result.
        unchanged_paths = [path for path in paths if cached_values.get(path) == initial_values[path]]
        self.apply_attributes({path: result.attributes.get(path) for path in unchanged_paths})
        return result

    async def _send_read(self, **arguments: object) -> ReadResult:
        try:
            result = await self._context.connection.send_command("read", node_id=self.node_id, **arguments)
        except MatterError as error:
            if error.response.status is not None:
                raise DeviceError("refused") from error
            self._mark_unresponsive()
            raise DeviceError("offline") from error
        return ReadResult.model_validate(result)

    def _mark_unresponsive(self) -> None:
        """Report the node offline until it answers again. `available` stays true for minutes."""
        if self._is_responding:
            self._is_responding = False
            self.report_state()
            self.tasks.start_task(self._poll_until_responding())

    async def _poll_until_responding(self) -> None:
        while not self._is_responding and self._is_available:
            await asyncio.sleep(RECOVERY_INTERVAL_SECONDS)
            with suppress(DeviceError):
                await self._send_read(attribute_paths=[RootPath.VENDOR_ID])
                self._is_responding = True
                self.report_state()
