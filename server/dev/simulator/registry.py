"""Holds the simulated devices, saves them and reports their changes."""

import asyncio
from pathlib import Path

from dev.simulator.device import SimulatedDevice
from dev.simulator.journal import DeviceJournal
from porchlight_gateway.driver import DriverListener

RELOCK_DELAY_SECONDS = 15


class DeviceRegistry:
    """Use it only on the gateway's event loop."""

    def __init__(self, state_directory: Path) -> None:
        self._directory = state_directory / "devices"
        self._directory.mkdir(parents=True, exist_ok=True)
        self._journals = {path.stem: DeviceJournal(path) for path in sorted(self._directory.glob("*.jsonl"))}
        self.devices = {hardware_id: journal.load_device() for hardware_id, journal in self._journals.items()}
        self.listener: DriverListener | None = None
        self._relock_timers: dict[str, asyncio.TimerHandle] = {}

    def save_device(self, device: SimulatedDevice) -> None:
        """Add or update `device`."""
        hardware_id = device.hardware_id
        if hardware_id not in self._journals:
            self._journals[hardware_id] = DeviceJournal(self._directory / f"{hardware_id}.jsonl")
        self._journals[hardware_id].save_device(device)
        self.devices[hardware_id] = device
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
