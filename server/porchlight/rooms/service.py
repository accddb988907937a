from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.rooms.models import Room


def list_rooms(session: Session, home_id: UUID) -> Sequence[Room]:
    return session.scalars(select(Room).filter_by(home_id=home_id).order_by(Room.sort_order, Room.id)).all()
