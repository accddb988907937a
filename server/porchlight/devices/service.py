from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight.devices.models import Device

_DEVICES_QUERY = (
    select(Device)
    .filter_by(home_id=bindparam("home_id"), removed_at=None)
    .order_by(Device.created_at, Device.id)
)


def list_devices(session: Session, home_id: UUID) -> Sequence[Device]:
    return session.scalars(_DEVICES_QUERY, {"home_id": home_id}).all()
