"""Pairs new devices and unpairs removed ones."""

import asyncio
from collections.abc import Callable
from uuid import UUID

from porchlight_gateway.driver import DeviceDriver, DeviceError
from porchlight_gateway.event_collector import EventCollector
from porchlight_gateway.protocol.bindings import CommissioningProgressMessage, CommissioningStage
from porchlight_gateway.protocol.commands import CommissionAction
from porchlight_gateway.protocol.messages import GatewayMessage
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.database import GatewayDatabase

DECOMMISSION_TIMEOUT_SECONDS = 60


class Commissioner:
    def __init__(
        self,
        driver: DeviceDriver,
        database: GatewayDatabase,
        collector: EventCollector,
        send_message: Callable[[GatewayMessage], None],
    ) -> None:
        self._driver = driver
        self._database = database
        self._collector = collector
        self._send_message = send_message
        self._decommission_mutex = asyncio.Lock()
        # By command id: the removed devices that were still unreachable when a running commissioning began.
        # One that comes online may be the device being paired, after a factory reset, and must stay paired.
        self._deferred_device_ids: dict[UUID, set[UUID]] = {}

    async def commission_device(self, command_id: UUID, action: CommissionAction) -> str:
        """Pair the device, bind it to the device id `command_id` and return its hardware id."""
        # A device that was just removed is not discoverable until its decommissioning ends.
        async with self._decommission_mutex:
            self._deferred_device_ids[command_id] = {
                binding.device_id for binding in self._database.bindings.list_bindings() if binding.is_removed
            }
        try:
            return await self._pair_device(command_id, action)
        finally:
            del self._deferred_device_ids[command_id]

    async def decommission_device(self, device_id: UUID) -> None:
        """Clear our credentials, collect the last events and unpair. Safe to repeat after a failure."""
        async with self._decommission_mutex, asyncio.timeout(DECOMMISSION_TIMEOUT_SECONDS):
            binding = self._database.bindings.find_by_device_id(device_id)
            if binding is None:
                return
            # Read before the first await, during which the commissioning may end.
            is_deferred = any(device_id in device_ids for device_ids in self._deferred_device_ids.values())
            await self._clear_credentials(binding)
            # The bindings message that follows every commission command repeats this call.
            if is_deferred:
                return
            await self._collector.collect_events(device_id)
            await self._driver.remove_device(binding.hardware_id)
            self._database.bindings.delete_binding(device_id)

    async def _pair_device(self, command_id: UUID, action: CommissionAction) -> str:
        def report_stage(stage: CommissioningStage) -> None:
            self._send_message(CommissioningProgressMessage(command_id=command_id, stage=stage))

        report_stage("discovering")
        device = await self._driver.commission_device(action, report_stage)
        previous_binding = self._database.bindings.find_by_hardware_id(device.hardware_id)
        if previous_binding is not None and not previous_binding.is_removed:
            await self._driver.remove_device(device.hardware_id)
            raise DeviceError("already_bound")
        if previous_binding is not None:
            await self._clear_credentials(previous_binding)
        if device.device_type != action.device_type:
            await self._driver.remove_device(device.hardware_id)
            raise DeviceError("wrong_device_type" if device.device_type else "unsupported")
        self._database.bindings.add_binding(Binding(command_id, device.hardware_id, device.event_cursor))
        return device.hardware_id

    async def _clear_credentials(self, binding: Binding) -> None:
        for slot in self._database.slots.get_method_ids(binding.device_id):
            await self._driver.clear_credential(binding.hardware_id, slot)
