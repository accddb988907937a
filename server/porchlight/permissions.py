"""Decides what a user may see and do. Every route and response derives its permissions from here."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight.devices.models import Device
from porchlight.errors import ForbiddenError, NotFoundError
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
    include_removed: bool = False,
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
        if device_type in (None, device.type) and (include_removed or device.removed_at is None):
            return device, membership
    raise NotFoundError(device_type or "device")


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
