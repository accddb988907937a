"""Serializes the changes to one home. Lock the home's row before any device or command row."""

from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.homes.models import Home
from porchlight.members.models import Membership
from porchlight.permissions import require_membership


def lock_home(session: Session, home_id: UUID) -> Home:
    """Lock the row until the transaction ends. FOR NO KEY UPDATE does not block inserts that refer to it."""
    return session.get_one(Home, home_id, with_for_update={"key_share": True}, populate_existing=True)


def require_locked_home(
    session: Session, user_id: UUID, home_id: UUID, resource_name: str = "home"
) -> tuple[Home, Membership]:
    """Lock one of the user's homes, and return it with the membership as it is once the lock is held."""
    earlier_membership = require_membership(session, user_id, home_id, resource_name)
    home = lock_home(session, home_id)
    session.expire(earlier_membership)
    return home, require_membership(session, user_id, home_id, resource_name)
