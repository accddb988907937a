"""Pairs a simulated device."""

import asyncio
from collections.abc import Callable

from dev.simulator.device import SimulatedDevice
from dev.simulator.registry import DeviceRegistry
from porchlight_gateway.driver import CommissionedDevice, DeviceError
from porchlight_gateway.protocol.bindings import CommissioningStage
from porchlight_gateway.protocol.commands import CommissionAction

REJECTED_WIFI_PASSWORD = "wrong-password"
MISSING_WIFI_SSID = "missing-network"
STAGE_DURATION_SECONDS = 0.2


async def commission_simulated_device(
    registry: DeviceRegistry, action: CommissionAction, report_stage: Callable[[CommissioningStage], None]
) -> CommissionedDevice:
    await asyncio.sleep(STAGE_DURATION_SECONDS)
    device = _discover_device(registry, action.setup_code)
    await asyncio.sleep(device.command_delay_ms / 1000)
    if device.drop_replies:
        await asyncio.Future()

    report_stage("connecting")
    await asyncio.sleep(STAGE_DURATION_SECONDS)
    if action.wifi_ssid == MISSING_WIFI_SSID:
        raise DeviceError("network_not_found")
    if action.wifi_password == REJECTED_WIFI_PASSWORD:
        raise DeviceError("wrong_wifi_password")

    report_stage("configuring")
    await asyncio.sleep(STAGE_DURATION_SECONDS)
    if device.commissioned:
        raise DeviceError("already_bound")
    device.record_command("commission")
    device.commissioned = True
    if action.wifi_ssid is not None:
        device.wifi_ssid, device.wifi_password = action.wifi_ssid, action.wifi_password
    registry.save_device(device)
    return CommissionedDevice(device.hardware_id, device.type, event_cursor=str(device.event_count))


def _discover_device(registry: DeviceRegistry, setup_code: str) -> SimulatedDevice:
    for device in registry.devices.values():
        if (
            device.online
            and not device.commissioned
            and setup_code in (device.setup_code, device.manual_code)
        ):
            return device
    raise DeviceError("device_not_found")
