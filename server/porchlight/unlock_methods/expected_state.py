"""Decides whether and when a method opens the door."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.permissions import can_hold_method, can_manage_home
from porchlight.unlock_methods.models import LIVE_STATUSES, UnlockMethod
from porchlight_gateway.protocol.credentials import AccessWindow

_MEMBERSHIPS_QUERY = (
    select(Membership)
    .where(Membership.home_id == bindparam("home_id"), IS_ACTIVE_MEMBERSHIP)
    .where(Membership.user_id == any_(bindparam("user_ids")))
    .execution_options(populate_existing=True)
)


def compute_expected_window(method: UnlockMethod, holder: Membership | None) -> AccessWindow | None:
    """Return the method's access window, or None if it must be absent from the lock.

    `holder` is the holder's current membership, if there is one.
    """
    if method.status not in LIVE_STATUSES:
        return None
    window = AccessWindow()
    if method.holder_user_id is not None:
        if holder is None or not can_hold_method(holder, method.device_id):
            return None
        if not can_manage_home(holder):
            window = AccessWindow(start=holder.access_start, end=holder.access_end)
    if method.status == "pending":
        # A method whose confirmation never reaches the server then stops working without a command.
        window.end = min(window.end or method.confirmation_deadline, method.confirmation_deadline)
    return window


def load_holders(
    session: Session, home_id: UUID, methods: Iterable[UnlockMethod]
) -> dict[UUID | None, Membership]:
    """Return the holders' active memberships by user id, as they are now rather than as first loaded."""
    user_ids = list({method.holder_user_id for method in methods if method.holder_user_id})
    if not user_ids:
        return {}
    memberships = session.scalars(_MEMBERSHIPS_QUERY, {"home_id": home_id, "user_ids": user_ids})
    return {membership.user_id: membership for membership in memberships}
