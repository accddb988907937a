"""Changes to a user's own account."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from porchlight.auth.locking import lock_account
from porchlight.auth.models import SignInCode, User
from porchlight.auth.sessions import end_all_sessions
from porchlight.clock import get_current_time
from porchlight.errors import ConflictError
from porchlight.homes.service import list_homes
from porchlight.members.locking import lock_home_access
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.members.revocation import revoke_membership
from porchlight.phone_messages import publish_home_change


def rename_user(session: Session, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.needs_name = False
    for home in list_homes(session, user.id):
        publish_home_change(session, home.id, "members", "methods")


def delete_account(session: Session, user: User) -> None:
    """Leave every home, end every session and erase the e-mail address. The name stays for the log."""
    lock_account(session, user.id)
    memberships = _lock_homes_and_list_memberships(session, user)
    if any(membership.role == "owner" for membership in memberships):
        raise ConflictError("owns_home", "First hand over or delete each home that you own")
    for membership in memberships:
        revoke_membership(session, membership)
    session.execute(delete(SignInCode).filter_by(email=user.email))
    end_all_sessions(session, user.id)
    user.email = None
    user.deleted_at = get_current_time()


def _lock_homes_and_list_memberships(session: Session, user: User) -> list[Membership]:
    query = (
        select(Membership)
        .where(Membership.user_id == user.id, IS_ACTIVE_MEMBERSHIP)
        .order_by(Membership.home_id)
    )
    for home_id in session.scalars(query.with_only_columns(Membership.home_id)).all():
        lock_home_access(session, home_id)
    # Only a separate statement sees an ownership transfer that committed during the wait for a lock.
    return list(session.scalars(query))
