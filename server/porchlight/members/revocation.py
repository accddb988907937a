"""Ends a membership."""

from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.clock import get_current_time
from porchlight.members.locking import lock_home_access
from porchlight.members.models import Membership
from porchlight.phone_messages import HomeRemovedMessage, publish_home_change, publish_to_user


def revoke_membership(session: Session, membership: Membership) -> None:
    lock_home_access(session, membership.home_id)
    membership.status = "revoked"
    membership.revoked_at = get_current_time()
    signals.membership_changed.send(session, membership)
    publish_to_user(session, membership.user_id, HomeRemovedMessage(home_id=membership.home_id))
    publish_home_change(session, membership.home_id, "members")
