"""Converts device rows to responses and socket messages."""

from typing import Any

from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.devices.schemas import (
    DeviceMessageType,
    DeviceResponse,
    DeviceStateMessage,
    DeviceStateUpdate,
    LockState,
    SwitchState,
)
from porchlight.members.models import Membership
from porchlight.permissions import can_manage_home, find_unlock_restriction


def serialize_device(device: Device, membership: Membership) -> DeviceResponse:
    is_lock = device.type == "lock"
    restriction = find_unlock_restriction(membership, device.id, get_current_time()) if is_lock else None
    return DeviceResponse(
        id=device.id,
        home_id=device.home_id,
        room_id=device.room_id,
        type=device.type,
        name=device.name,
        hardware_id=device.hardware_id,
        can_manage=can_manage_home(membership),
        can_unlock=is_lock and restriction is None,
        unlock_restriction=restriction,
        **_get_state_fields(device),
    )


def create_state_message(device: Device, message_type: DeviceMessageType) -> DeviceStateMessage:
    update = DeviceStateUpdate(device_id=device.id, **_get_state_fields(device))
    return DeviceStateMessage(type=message_type, home_id=device.home_id, data=update)


def _get_state_fields(device: Device) -> dict[str, Any]:
    """Return the fields of ReportedState."""
    lock_state = switch_state = None
    if device.type == "lock":
        lock_state = LockState(
            bolt=device.bolt, mode=device.mode, jammed=device.jammed, updated_at=device.state_updated_at
        )
    else:
        switch_state = SwitchState(power=bool(device.power), updated_at=device.state_updated_at)
    return {
        "online": device.online,
        "battery": device.battery,
        "last_seen_at": device.last_seen_at,
        "lock_state": lock_state,
        "switch_state": switch_state,
        "state_version": device.state_version,
    }
