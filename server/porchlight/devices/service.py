from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.clock import get_current_time
from porchlight.devices.models import DEVICES_FOR_UPDATE_QUERY, Device
from porchlight.devices.schemas import UpdateDeviceBody
from porchlight.errors import NotFoundError
from porchlight.gateways.service import publish_gateway_change
from porchlight.phone_messages import publish_home_change
from porchlight.rooms.models import Room

_DEVICES_QUERY = (
    select(Device)
    .filter_by(home_id=bindparam("home_id"), removed_at=None)
    .order_by(Device.created_at, Device.id)
)
_LOCK_IDS_QUERY = _DEVICES_QUERY.with_only_columns(Device.id).where(Device.type == "lock")


def list_devices(session: Session, home_id: UUID) -> Sequence[Device]:
    return session.scalars(_DEVICES_QUERY, {"home_id": home_id}).all()


def list_lock_ids(session: Session, home_id: UUID) -> Sequence[UUID]:
    return session.scalars(_LOCK_IDS_QUERY, {"home_id": home_id}).all()


def update_device(session: Session, device: Device, body: UpdateDeviceBody) -> None:
    if "room_id" in body.model_fields_set:
        if body.room_id is not None:
            room = session.get(Room, body.room_id)
            if room is None or room.home_id != device.home_id:
                raise NotFoundError("room")
        device.room_id = body.room_id
    device.name = body.name or device.name
    publish_home_change(session, device.home_id, "devices")


def unassign_room_devices(session: Session, room: Room) -> None:
    for device in session.scalars(DEVICES_FOR_UPDATE_QUERY.filter_by(room_id=room.id)).all():
        device.room_id = None
    publish_home_change(session, room.home_id, "devices")


def remove_device(session: Session, device: Device) -> None:
    """Soft-delete a locked device. Its gateway then clears its credentials and unpairs it."""
    device.removed_at = get_current_time()
    signals.device_removed.send(session, device)
    publish_gateway_change(session, device.gateway_id)
    publish_home_change(session, device.home_id, "devices")


def remove_home_devices(session: Session, home_id: UUID) -> None:
    for device in session.scalars(DEVICES_FOR_UPDATE_QUERY.filter_by(home_id=home_id)).all():
        remove_device(session, device)
