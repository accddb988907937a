"""The DeviceDriver of the simulated devices."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from dev.simulator.commissioning import commission_simulated_device
from dev.simulator.device import Credential, SimulatedDevice
from dev.simulator.registry import DeviceRegistry
from porchlight_gateway.driver import CommissionedDevice, DeviceError, DriverListener, EventPage, Inventory
from porchlight_gateway.protocol.base import MethodKind
from porchlight_gateway.protocol.bindings import CommissioningStage
from porchlight_gateway.protocol.commands import CommissionAction
from porchlight_gateway.protocol.state import DeviceState

REQUIRED_SCAN_COUNTS: dict[MethodKind, int] = {"fingerprint": 4, "card": 1}


class SimulatedDriver:
    def __init__(self, registry: DeviceRegistry) -> None:
        self._registry = registry
        self._scan_queues: dict[str, asyncio.Queue[None]] = {}

    async def run(self, listener: DriverListener) -> None:
        self._registry.listener = listener
        for device in self._registry.devices.values():
            self._registry.update_relock_timer(device)
        try:
            await asyncio.Future()
        finally:
            self._registry.listener = None

    def get_state(self, hardware_id: str) -> DeviceState:
        device = self._registry.devices.get(hardware_id)
        return device.get_state() if device else DeviceState(online=False)

    async def probe_device(self, hardware_id: str) -> DeviceState:
        await asyncio.sleep(self._get_reachable_device(hardware_id).command_delay_ms / 1000)
        return self._get_reachable_device(hardware_id).get_state()

    async def unlock_bolt(self, hardware_id: str, command_id: UUID, remaining_seconds: float) -> None:
        async with self._execute_command(hardware_id, "unlock") as device:
            device.attempt_unlock("remote", command_id=command_id)

    async def lock_bolt(self, hardware_id: str, remaining_seconds: float) -> None:
        async with self._execute_command(hardware_id, "lock") as device:
            if device.jammed:
                raise DeviceError("jammed")
            device.bolt = "locked"

    async def set_power(self, hardware_id: str, power: bool) -> None:
        await self.probe_device(hardware_id)
        async with self._execute_command(hardware_id, "set_power") as device:
            device.power = power

    async def read_events(self, hardware_id: str, cursor: str | None) -> EventPage:
        device = self._get_reachable_device(hardware_id)
        if device.drop_replies:
            raise TimeoutError
        return device.read_events(cursor)

    async def commission_device(
        self, action: CommissionAction, report_stage: Callable[[CommissioningStage], None]
    ) -> CommissionedDevice:
        return await commission_simulated_device(self._registry, action, report_stage)

    async def remove_device(self, hardware_id: str) -> None:
        async with self._execute_command(hardware_id, "remove") as device:
            device.commissioned = False

    async def list_credentials(self, hardware_id: str) -> Inventory:
        return self._get_reachable_device(hardware_id).build_inventory()

    async def add_password(self, hardware_id: str, slot: int, password: str, *, enabled: bool) -> None:
        async with self._execute_command(hardware_id, "add_password") as device:
            if slot in device.credentials:
                raise DeviceError("slot_occupied")
            if any(credential.password == password for credential in device.credentials.values()):
                raise DeviceError("duplicate_credential")
            device.credentials[slot] = Credential(
                kind="password", password=password, enabled=enabled, is_own=True
            )

    async def enroll_credential(
        self, hardware_id: str, slot: int, kind: MethodKind, report_progress: Callable[[int, int], None]
    ) -> int:
        async with self._execute_command(hardware_id, "enroll_credential") as device:
            if slot in device.credentials:
                raise DeviceError("slot_occupied")
            is_local = kind in device.capabilities.local_enrollment_kinds
            scans = self._scan_queues[hardware_id] = asyncio.Queue()
            try:
                for scan_count in range(REQUIRED_SCAN_COUNTS[kind]):
                    if not is_local:
                        report_progress(scan_count, REQUIRED_SCAN_COUNTS[kind])
                    await scans.get()
            finally:
                del self._scan_queues[hardware_id]
            if is_local:
                slot = device.add_local_credential(Credential(kind=kind))
            else:
                device.credentials[slot] = Credential(kind=kind, is_own=True)
        return slot

    async def set_credential_enabled(self, hardware_id: str, slot: int, *, enabled: bool) -> None:
        async with self._execute_command(hardware_id, "set_credential_enabled") as device:
            if slot not in device.credentials:
                raise DeviceError("refused")
            device.credentials[slot].enabled = enabled

    async def clear_credential(self, hardware_id: str, slot: int) -> None:
        async with self._execute_command(hardware_id, "clear_credential") as device:
            device.credentials.pop(slot, None)

    def is_enrolling(self, hardware_id: str) -> bool:
        return hardware_id in self._scan_queues

    def scan_credential(self, hardware_id: str) -> None:
        """Simulate one touch of the sensor or card reader during an enrollment."""
        self._scan_queues[hardware_id].put_nowait(None)

    def report_credentials_change(self, device: SimulatedDevice) -> None:
        """Save and report a change that a person made at the lock, or with the vendor's app."""
        self._registry.save_device(device)
        if self._registry.listener is not None:
            self._registry.listener.handle_credentials_change(device.hardware_id)

    def _get_reachable_device(self, hardware_id: str) -> SimulatedDevice:
        if not self.get_state(hardware_id).online:
            raise DeviceError("offline")
        return self._registry.devices[hardware_id]

    @asynccontextmanager
    async def _execute_command(self, hardware_id: str, command_type: str) -> AsyncIterator[SimulatedDevice]:
        """The body changes the device at once. Only the reply is delayed or dropped."""
        device = self._get_reachable_device(hardware_id)
        device.record_command(command_type)
        yield device
        self._registry.save_device(device)
        if device.drop_replies:
            await asyncio.Future()
        # A timer delivers the report even if the command's deadline cancels this coroutine.
        reply_delay_seconds = device.reply_delay_ms / 1000
        has_replied = asyncio.Event()

        def send_reply() -> None:
            self._registry.report_change(device)
            has_replied.set()

        asyncio.get_running_loop().call_later(reply_delay_seconds, send_reply)
        await has_replied.wait()
