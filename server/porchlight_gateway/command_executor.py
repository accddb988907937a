"""Executes each command at most once, and never after its deadline."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable
from uuid import UUID

from porchlight_gateway.clock import ServerClock
from porchlight_gateway.commissioner import Commissioner
from porchlight_gateway.credentials.editor import CredentialEditor
from porchlight_gateway.driver import DeviceDriver, DeviceError
from porchlight_gateway.power_queue import PowerQueue
from porchlight_gateway.protocol.commands import (
    AddMethodAction,
    CommandMessage,
    CommandResultMessage,
    CommissionAction,
    LockAction,
    SetMethodStateAction,
    SetPowerAction,
    UnlockAction,
)
from porchlight_gateway.protocol.messages import GatewayMessage
from porchlight_gateway.protocol.state import DeviceState
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.database import GatewayDatabase

MessageSender = Callable[[GatewayMessage], None]

logger = logging.getLogger(__name__)


class CommandExecutor:
    def __init__(
        self,
        driver: DeviceDriver,
        database: GatewayDatabase,
        commissioner: Commissioner,
        credential_editor: CredentialEditor,
        clock: ServerClock,
        send_message: MessageSender,
        send_low_priority_message: MessageSender,
    ) -> None:
        self._driver = driver
        self._bindings = database.bindings
        self._commands = database.commands
        self._commissioner = commissioner
        self._credential_editor = credential_editor
        self._clock = clock
        self._send_message = send_message
        self._send_low_priority_message = send_low_priority_message
        self._power_queues: defaultdict[UUID, PowerQueue] = defaultdict(PowerQueue)
        self._unexpired_results: dict[UUID, tuple[MessageSender, CommandResultMessage]] = {}

    async def execute_command(self, command: CommandMessage) -> None:
        if not self._commands.claim_command(command.id, command.deadline, self._clock.get_time()):
            return
        try:
            remaining_seconds = self._require_remaining_seconds(command)
            async with asyncio.timeout(remaining_seconds):
                result = await self._execute_action(command)
        except TimeoutError:
            logger.warning("Command %s (%s) timed out", command.id, command.action.type)
            return
        except DeviceError as error:
            result = CommandResultMessage(command_id=command.id, error=error.code)
        if result is not None:
            is_method_command = isinstance(command.action, AddMethodAction | SetMethodStateAction)
            send_result = self._send_low_priority_message if is_method_command else self._send_message
            send_result(result)
            self._unexpired_results[command.id] = send_result, result
            asyncio.get_running_loop().call_later(
                self._clock.get_remaining_seconds(command.deadline), self._unexpired_results.pop, command.id
            )

    def resend_results(self) -> None:
        """Results are not acknowledged, so a connection can lose one. The server ignores a duplicate."""
        for send_result, result in self._unexpired_results.values():
            send_result(result)

    async def _execute_action(self, command: CommandMessage) -> CommandResultMessage | None:
        action = command.action
        if isinstance(action, CommissionAction):
            hardware_id = await self._commissioner.commission_device(command.id, action)
            binding = self._bindings.find_by_device_id(command.id)
            event_cursor = binding.event_cursor if binding else None
            return CommandResultMessage(
                command_id=command.id, hardware_id=hardware_id, event_cursor=event_cursor
            )

        binding = self._require_binding(action.device_id)
        hardware_id = binding.hardware_id
        match action:
            case UnlockAction():
                state = await self._probe_lock(action.device_id)
                if state.mode == "deadbolt":
                    raise DeviceError("deadbolt")
                remaining_seconds = self._require_remaining_seconds(command)
                await self._driver.unlock_bolt(hardware_id, command.id, remaining_seconds)
                return None
            case LockAction():
                await self._probe_lock(action.device_id)
                await self._driver.lock_bolt(hardware_id, self._require_remaining_seconds(command))
            case SetPowerAction():
                async with self._power_queues[action.device_id].acquire_switch(command.id):
                    await self._driver.set_power(hardware_id, action.power)
            case AddMethodAction():
                slot = await self._credential_editor.add_method(binding, action)
                return CommandResultMessage(command_id=command.id, slot=slot)
            case SetMethodStateAction():
                await self._credential_editor.set_method_state(binding, action)
        return CommandResultMessage(command_id=command.id)

    async def _probe_lock(self, device_id: UUID) -> DeviceState:
        """Return the lock's state. A probe can take seconds, so the binding is checked again afterwards."""
        state = await self._driver.probe_device(self._require_binding(device_id).hardware_id)
        self._require_binding(device_id)
        return state

    def _require_binding(self, device_id: UUID) -> Binding:
        binding = self._bindings.find_by_device_id(device_id)
        if binding is None or binding.is_removed:
            raise DeviceError("offline")
        return binding

    def _require_remaining_seconds(self, command: CommandMessage) -> float:
        remaining_seconds = self._clock.get_remaining_seconds(command.deadline)
        if remaining_seconds <= 0:
            raise TimeoutError
        return remaining_seconds
