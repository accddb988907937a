"""Lists every lock and person that a home's log can name."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.devices.models import Device
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.unlock_events.schemas import EventFilterOptionsResponse


def list_filter_options(session: Session, home_id: UUID) -> EventFilterOptionsResponse:
    """Return both lists by name, with removed locks and former members last."""
    locks = session.execute(
        select(Device.id, Device.name, Device.created_at.label("bound_at"), Device.removed_at)
        .where(Device.home_id == home_id, Device.type == "lock")
        .order_by(Device.removed_at.is_not(None), func.lower(Device.name), Device.id)
    )
    is_former = func.bool_and(~IS_ACTIVE_MEMBERSHIP).label("is_former")
    members = session.execute(
        select(User.id.label("user_id"), User.display_name, is_former)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.home_id == home_id)
        .group_by(User.id)
        .order_by(is_former, func.lower(User.display_name), User.id)
    )
    return EventFilterOptionsResponse(locks=locks.all(), members=members.all())
