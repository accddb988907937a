"""Serializes the changes to a home's memberships and invites.

Rows are locked in the order home, devices, memberships. Unlock requests, new unlock methods and device
removal lock only their device, so each of them runs entirely before or after a membership change.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.devices.models import Device
from porchlight.homes.models import Home
from porchlight.members.models import Membership
from porchlight.permissions import require_membership


def lock_home_access(session: Session, home_id: UUID) -> None:
    """Lock the rows of the home and of its door locks, FOR NO KEY UPDATE."""
    session.execute(select(Home.id).filter_by(id=home_id).with_for_update(key_share=True))
    session.execute(
        select(Device.id)
        .filter_by(home_id=home_id, type="lock", removed_at=None)
        .order_by(Device.id)
        .with_for_update(key_share=True)
    )


def require_membership_for_update(
    session: Session, user_id: UUID, home_id: UUID, resource_name: str = "home"
) -> Membership:
    """Call `lock_home_access`, and return the user's membership as it is after the wait for the lock."""
    session.expire(require_membership(session, user_id, home_id, resource_name))
    lock_home_access(session, home_id)
    return require_membership(session, user_id, home_id, resource_name)
