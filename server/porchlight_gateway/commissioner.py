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

    async def commission_device(self, command_id: UUID, action: CommissionAction) -> str:
        """Pair the device, bind it to the device id `command_id` and return its hardware id."""

        def report_stage(stage: CommissioningStage) -> None:
            self._send_message(CommissioningProgressMessage(command_id=command_id, stage=stage))

        # A device that was just removed is not discoverable until its decommissioning ends.
        async with self._decommission_mutex:
            report_stage("discovering")
        device = await self._driver.commission_device(action, report_stage)
        if device.device_type != action.device_type:
            await self._driver.remove_device(device.hardware_id)
            raise DeviceError("wrong_device_type")
        existing_binding = self._database.bindings.find_by_hardware_id(device.hardware_id)
        if existing_binding is not None and not existing_binding.is_removed:
            await self._driver.remove_device(device.hardware_id)
            raise DeviceError("already_bound")
        self._database.bindings.add_binding(Binding(command_id, device.hardware_id, device.event_cursor))
        return device.hardware_id

    async def decommission_device(self, device_id: UUID) -> None:
        """Clear our credentials, collect the last events and unpair. Safe to repeat after a failure."""
        async with self._decommission_mutex, asyncio.timeout(DECOMMISSION_TIMEOUT_SECONDS):
            binding = self._database.bindings.find_by_device_id(device_id)
            if binding is None:
                return
            for slot in self._database.slots.get_method_ids(device_id):
                await self._driver.clear_credential(binding.hardware_id, slot)
            await self._collector.collect_events(device_id)
            await self._driver.remove_device(binding.hardware_id)
            self._database.bindings.delete_binding(device_id)
