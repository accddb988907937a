"""Serializes the changes to a home's memberships and invites.

Rows are locked in the order home, devices, memberships. Unlock requests, new unlock methods and device
removal lock their device, so each of them runs entirely before or after a membership change.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.devices.models import DEVICES_FOR_UPDATE_QUERY, Device
from porchlight.homes.locking import lock_home, require_locked_home
from porchlight.members.models import Membership


def lock_home_access(session: Session, home_id: UUID) -> None:
    """Lock the rows of the home and of its door locks, FOR NO KEY UPDATE."""
    lock_home(session, home_id)
    _lock_device_rows(session, home_id)


def require_membership_for_update(
    session: Session, user_id: UUID, home_id: UUID, resource_name: str = "home"
) -> Membership:
    """Take the locks of `lock_home_access`, and return the user's membership as it is then."""
    _, membership = require_locked_home(session, user_id, home_id, resource_name)
    _lock_device_rows(session, home_id)
    return membership


def _lock_device_rows(session: Session, home_id: UUID) -> None:
    session.execute(
        DEVICES_FOR_UPDATE_QUERY.filter_by(home_id=home_id, type="lock").with_only_columns(Device.id)
    )
