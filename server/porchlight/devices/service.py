from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.devices.models import Device


def list_devices(session: Session, home_id: UUID) -> Sequence[Device]:
    query = select(Device).filter_by(home_id=home_id, removed_at=None).order_by(Device.created_at, Device.id)
    return session.scalars(query).all()
