"""Applies gateway reports and offline detection to device rows, and publishes the changes."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, update
from sqlalchemy.orm import Session, undefer

from porchlight import signals
from porchlight.clock import get_current_time
from porchlight.devices.models import DEVICES_FOR_UPDATE_QUERY, Device
from porchlight.devices.schemas import DeviceMessageType, DeviceStateMessage
from porchlight.devices.serializers import create_state_message
from porchlight.phone_messages import publish_to_members
from porchlight_gateway.protocol.state import DeviceReport, DeviceState

OFFLINE_TIMEOUT = timedelta(minutes=5)

_REPORTED_DEVICES_QUERY = DEVICES_FOR_UPDATE_QUERY.where(
    Device.gateway_id == bindparam("sender_id"), Device.id == any_(bindparam("device_ids"))
).options(undefer(Device.home_time_zone))
_HEARTBEAT_STATEMENT = (
    update(Device)
    .where(Device.id.in_(_REPORTED_DEVICES_QUERY.with_only_columns(Device.id).correlate(None)))
    .values(last_seen_at=bindparam("now"))
    .returning(Device.id, Device.online)
    .execution_options(synchronize_session=False)
)


def apply_reports(session: Session, gateway_id: UUID, reports: Sequence[DeviceReport]) -> None:
    """Store the reported states. Reports on removed devices or another gateway's devices are ignored."""
    now = get_current_time()
    devices = _lock_devices(session, gateway_id, [report.device_id for report in reports])
    messages = []
    changes = []
    for report in reports:
        if device := devices.get(report.device_id):
            change = signals.DeviceStateChange(device, device.battery, device.jammed)
            if device_messages := _apply_state(device, report.state, now):
                messages += device_messages
                changes.append(change)
    publish_to_members(session, messages)
    signals.device_states_changed.send(session, changes)


def apply_heartbeat(session: Session, gateway_id: UUID, reachable_device_ids: list[UUID]) -> None:
    parameters = {"sender_id": gateway_id, "device_ids": reachable_device_ids, "now": get_current_time()}
    rows = session.execute(_HEARTBEAT_STATEMENT, parameters)
    if offline_ids := [device_id for device_id, is_online in rows if not is_online]:
        _set_online(session, list(_lock_devices(session, gateway_id, offline_ids).values()), online=True)


def mark_gateway_devices_offline(session: Session, gateway_id: UUID) -> None:
    devices = session.scalars(
        DEVICES_FOR_UPDATE_QUERY.where(Device.gateway_id == gateway_id, Device.online)
    ).all()
    _set_online(session, devices, online=False)


def mark_silent_devices_offline(session: Session) -> None:
    is_silent = Device.online & (Device.last_seen_at <= get_current_time() - OFFLINE_TIMEOUT)
    query = DEVICES_FOR_UPDATE_QUERY.where(is_silent).with_for_update(key_share=True, skip_locked=True)
    _set_online(session, session.scalars(query).all(), online=False)


def _lock_devices(session: Session, gateway_id: UUID, device_ids: list[UUID]) -> dict[UUID, Device]:
    devices = session.scalars(_REPORTED_DEVICES_QUERY, {"sender_id": gateway_id, "device_ids": device_ids})
    return {device.id: device for device in devices}


def _set_online(session: Session, devices: Sequence[Device], *, online: bool) -> None:
    changed_devices = [device for device in devices if device.online != online]
    for device in changed_devices:
        device.online = online
        device.state_version += 1
    publish_to_members(session, [create_state_message(device, "device.online") for device in changed_devices])


def _apply_state(device: Device, state: DeviceState, now: datetime) -> list[DeviceStateMessage]:
    """Update `device` and return a message for each change. An offline device keeps its last readings."""
    message_types: list[DeviceMessageType] = []
    if device.online != state.online:
        device.online = state.online
        message_types.append("device.online")
    if state.online:
        device.last_seen_at = now
        if device.type == "lock" and _apply_lock_readings(device, state, now):
            message_types.append("lock.state")
        if device.type == "switch" and device.power != state.power:
            device.power = state.power
            device.state_updated_at = now
            message_types.append("switch.state")
    if message_types:
        device.state_version += 1
    return [create_state_message(device, message_type) for message_type in message_types]


def _apply_lock_readings(lock: Device, state: DeviceState, now: datetime) -> bool:
    """Update `lock` and return whether a reading changed."""
    battery = state.battery if state.battery is not None and 0 <= state.battery <= 100 else None
    readings = (state.bolt, state.mode, state.jammed, battery)
    has_changed = readings != (lock.bolt, lock.mode, lock.jammed, lock.battery)
    if lock.bolt != state.bolt:
        lock.state_updated_at = now
    lock.bolt, lock.mode, lock.jammed, lock.battery = readings
    if state.capabilities is not None:
        lock.capabilities = state.capabilities.model_dump()
    return has_changed
