"""Decides what a user may see and do. Every route and response derives its permissions from here."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight.devices.models import Device
from porchlight.errors import ConflictError, ForbiddenError, NotFoundError
from porchlight.invites.models import Invite
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight_gateway.protocol.base import DeviceType

UnlockRestriction = Literal["no_grant", "access_not_started", "access_ended"]

# Statements that most requests run are built once.
_IS_USERS_MEMBERSHIP = (Membership.user_id == bindparam("user_id")) & IS_ACTIVE_MEMBERSHIP
_MEMBERSHIP_QUERY = select(Membership).where(Membership.home_id == bindparam("home_id"), _IS_USERS_MEMBERSHIP)
_DEVICE_QUERY = (
    select(Device, Membership)
    .join(Membership, Membership.home_id == Device.home_id)
    .where(Device.id == bindparam("device_id"), _IS_USERS_MEMBERSHIP)
)
_DEVICE_LOCK_QUERY = _DEVICE_QUERY.with_only_columns(Device.id).with_for_update(of=Device, key_share=True)
_MEMBERSHIP_ID_QUERY = _MEMBERSHIP_QUERY.with_only_columns(Membership.id)
_LOCK_HOME_ID_QUERY = _DEVICE_QUERY.with_only_columns(Device.home_id).where(Device.type == "lock")


def require_membership(
    session: Session, user_id: UUID, home_id: UUID, resource_name: str = "home"
) -> Membership:
    """Return the user's active membership. A deleted home has none."""
    membership = session.scalar(_MEMBERSHIP_QUERY, {"user_id": user_id, "home_id": home_id})
    if membership is None:
        raise NotFoundError(resource_name)
    return membership


def require_device(
    session: Session,
    user_id: UUID,
    device_id: UUID,
    device_type: DeviceType | None = None,
    *,
    for_update: bool = False,
) -> tuple[Device, Membership]:
    """Return a device of one of the user's homes, with the user's membership of that home."""
    parameters = {"user_id": user_id, "device_id": device_id}
    # Locking is a separate statement, since it cannot see a revocation that commits while it waits.
    if for_update and session.scalar(_DEVICE_LOCK_QUERY, parameters) is None:
        raise NotFoundError(device_type or "device")
    row = session.execute(_DEVICE_QUERY, parameters).one_or_none()
    if row is not None:
        device, membership = row
        if device_type in (None, device.type) and device.removed_at is None:
            return device, membership
    raise NotFoundError(device_type or "device")


def require_visible_home(session: Session, user_id: UUID, home_id: UUID) -> None:
    """Like `require_membership`, but faster, because it bypasses the ORM."""
    if session.connection().scalar(_MEMBERSHIP_ID_QUERY, {"user_id": user_id, "home_id": home_id}) is None:
        raise NotFoundError("home")


def require_lock_home_id(session: Session, user_id: UUID, lock_id: UUID) -> UUID:
    """Return the home id of a lock in one of the user's homes, even if the lock is removed."""
    home_id = session.connection().scalar(_LOCK_HOME_ID_QUERY, {"user_id": user_id, "device_id": lock_id})
    if home_id is None:
        raise NotFoundError("lock")
    return home_id


def can_manage_home(membership: Membership) -> bool:
    return membership.role in ("owner", "admin")


def require_manager(membership: Membership) -> None:
    if not can_manage_home(membership):
        raise ForbiddenError("manager_required", "Only the owner or an admin can do this")


def require_owner(membership: Membership) -> None:
    if membership.role != "owner":
        raise ForbiddenError("owner_required", "Only the owner can do this")


def find_unlock_restriction(membership: Membership, lock_id: UUID, at: datetime) -> UnlockRestriction | None:
    """Return why the member may not operate the lock at `at`. The access window excludes its end."""
    if can_manage_home(membership):
        return None
    if lock_id not in membership.granted_lock_ids:
        return "no_grant"
    if membership.access_start is not None and at < membership.access_start:
        return "access_not_started"
    if membership.access_end is not None and at >= membership.access_end:
        return "access_ended"
    return None


def can_edit_membership(actor: Membership, target: Membership) -> bool:
    """The owner edits admins and members, and an admin edits members. Nobody edits their own."""
    if actor.role == "owner":
        return target.role != "owner"
    return actor.role == "admin" and target.role == "member"


def require_membership_editor(actor: Membership, target: Membership) -> None:
    require_manager(actor)
    if not can_edit_membership(actor, target):
        require_owner(actor)
        raise ConflictError("transfer_required", "A home needs an owner. Make an admin the owner first.")


def can_revoke_membership(actor: Membership, target: Membership) -> bool:
    """Revoking one's own membership is leaving the home."""
    return can_edit_membership(actor, target) or (actor.id == target.id and actor.role != "owner")


def require_membership_revoker(actor: Membership, target: Membership) -> None:
    if not can_revoke_membership(actor, target):
        require_membership_editor(actor, target)


def can_transfer_ownership(actor: Membership, target: Membership) -> bool:
    return actor.role == "owner" and target.role == "admin"


def require_ownership_transfer(actor: Membership, target: Membership) -> None:
    require_owner(actor)
    if not can_transfer_ownership(actor, target):
        raise ConflictError("admin_required", "Only an admin can become the owner")


def can_issue_invites(membership: Membership) -> bool:
    return membership.status == "active" and can_manage_home(membership)


def can_read_invite_code(actor: Membership, invite: Invite) -> bool:
    """Only the creator can, so every code that a revoked admin has seen is void."""
    return invite.created_by == actor.user_id


def can_hold_method(membership: Membership, lock_id: UUID) -> bool:
    has_grant = can_manage_home(membership) or lock_id in membership.granted_lock_ids
    return membership.status == "active" and has_grant


def can_add_method(actor: Membership, holder: Membership | None) -> bool:
    """`holder` is an active membership, or None for no holder. The caller checks the holder's grant."""
    return can_manage_home(actor) and (
        holder is None or holder.id == actor.id or can_edit_membership(actor, holder)
    )


def can_delete_method(actor: Membership, holder: Membership | None) -> bool:
    """Like `can_add_method`, except that a member may also delete their own."""
    return can_add_method(actor, holder) or (holder is not None and holder.id == actor.id)
