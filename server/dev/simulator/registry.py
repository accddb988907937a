"""Holds the simulated devices, saves them and reports their changes."""

import asyncio
from pathlib import Path

from dev.simulator.device import SimulatedDevice
from porchlight_gateway.driver import DriverListener

RELOCK_DELAY_SECONDS = 15


class DeviceRegistry:
    """Use it only on the gateway's event loop."""

    def __init__(self, state_directory: Path) -> None:
        self._directory = state_directory / "devices"
        self._directory.mkdir(parents=True, exist_ok=True)
        paths = sorted(self._directory.glob("*.json"))
        devices = [SimulatedDevice.model_validate_json(path.read_bytes()) for path in paths]
        self.devices = {device.hardware_id: device for device in devices}
        self.listener: DriverListener | None = None
        self._relock_timers: dict[str, asyncio.TimerHandle] = {}

    def save_device(self, device: SimulatedDevice) -> None:
        """Add or update `device`. The rename keeps its file complete if the process is killed."""
        self.devices[device.hardware_id] = device
        temporary_path = self._directory / f"{device.hardware_id}.tmp"
        temporary_path.write_text(device.model_dump_json(exclude_computed_fields=True), encoding="utf-8")
        temporary_path.replace(temporary_path.with_suffix(".json"))
        self.update_relock_timer(device)

    def report_change(self, device: SimulatedDevice) -> None:
        """Notify the gateway, unless the device is withholding its replies."""
        if self.listener is not None and not (device.drop_replies and device.online):
            self.listener.handle_state_change(device.hardware_id)
            if device.type == "lock" and device.online:
                self.listener.handle_new_events(device.hardware_id)

    def save_and_report(self, device: SimulatedDevice) -> None:
        self.save_device(device)
        self.report_change(device)

    def update_relock_timer(self, device: SimulatedDevice) -> None:
        should_relock = device.bolt == "unlocked" and device.mode != "alwaysOpen" and not device.jammed
        if should_relock and device.hardware_id not in self._relock_timers:
            timer = asyncio.get_running_loop().call_later(RELOCK_DELAY_SECONDS, self._relock_bolt, device)
            self._relock_timers[device.hardware_id] = timer
        elif not should_relock and device.hardware_id in self._relock_timers:
            self._relock_timers.pop(device.hardware_id).cancel()

    def _relock_bolt(self, device: SimulatedDevice) -> None:
        device.bolt = "locked"
        self.save_and_report(device)
