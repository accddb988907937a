"""Suspends the access of admins and members, any of whom may have been revoked or restricted after the dump.

A suspended membership is that of a member whose access window ends at the exact time of a restore. It ends
with another end time, a promotion or a revocation.
"""

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.devices.models import Device
from porchlight.devices.service import list_lock_ids
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.restore.models import Restore
from porchlight.unlock_methods.expected_state import compute_expected_window
from porchlight.unlock_methods.models import UnlockMethod
from porchlight_gateway.protocol.credentials import CredentialsMessage

IS_SUSPENDED_MEMBERSHIP = IS_ACTIVE_MEMBERSHIP & Membership.access_end.in_(select(Restore.created_at))

_SUSPENDED_METHODS_QUERY = (
    select(UnlockMethod, Membership)
    .join(Device, Device.id == UnlockMethod.device_id)
    .join(Membership, Membership.home_id == Device.home_id)
    .where(Membership.user_id == UnlockMethod.holder_user_id, IS_SUSPENDED_MEMBERSHIP)
    .where(UnlockMethod.status == "active")
)


def suspend_memberships(session: Session, restore: Restore) -> None:
    """Sends no `membership_changed`, whose receiver would disable the holders' methods on the locks."""
    query = select(Membership).where(IS_ACTIVE_MEMBERSHIP, Membership.role != "owner")
    for membership in session.scalars(query).all():
        if membership.role == "admin":
            # A method is deleted when its holder has no grant.
            membership.granted_lock_ids = list(list_lock_ids(session, membership.home_id))
            membership.role = "member"
        membership.access_start = None
        membership.access_end = restore.created_at


def mask_suspended_windows(session: Session, message: CredentialsMessage) -> CredentialsMessage:
    """Return `message` with the expected window for each credential of a suspended holder.

    The report then causes no correction, and the gateway keeps its window, which is newer than the dump.
    """
    rows = session.execute(_SUSPENDED_METHODS_QUERY.where(UnlockMethod.device_id == message.device_id))
    windows = {method.id: compute_expected_window(method, holder) for method, holder in rows}
    credentials = [
        credential.model_copy(update={"window": windows.get(credential.method_id, credential.window)})
        for credential in message.credentials
    ]
    return message.model_copy(update={"credentials": credentials})
