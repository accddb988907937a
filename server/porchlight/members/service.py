"""Changes roles, grants and access windows. The caller holds `lock_home_access`."""

from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.devices.service import list_lock_ids
from porchlight.errors import ConflictError, InvalidFieldError
from porchlight.members.models import Membership
from porchlight.members.schemas import UpdateMembershipBody
from porchlight.permissions import can_manage_home
from porchlight.phone_messages import HomeChange, HomeChangedMessage, publish_home_change, publish_to_user

UNRESTRICTED_ROLE_MESSAGE = "An admin can always open every lock. Make them a member to limit their access."


def update_membership(session: Session, membership: Membership, body: UpdateMembershipBody) -> None:
    changes = body.model_dump(exclude_unset=True, by_alias=False)
    if changes.get("role", membership.role) == "admin":
        # A promotion clears the restrictions, so that a later demotion restores no old grant.
        for name, value in changes.items():
            if name != "role" and value:
                raise InvalidFieldError(to_camel(name), UNRESTRICTED_ROLE_MESSAGE)
        changes |= {"granted_lock_ids": [], "access_start": None, "access_end": None}
    elif body.granted_lock_ids is not None:
        changes["granted_lock_ids"] = _validate_lock_ids(session, membership.home_id, body.granted_lock_ids)

    access_start = changes.get("access_start", membership.access_start)
    access_end = changes.get("access_end", membership.access_end)
    if access_start and access_end and access_end <= access_start:
        field = "accessEnd" if "access_end" in changes else "accessStart"
        raise InvalidFieldError(field, "Access must end after it starts")

    for name, value in changes.items():
        setattr(membership, name, value)
    if session.is_modified(membership):
        publish_access_change(session, membership)


def set_lock_grant(session: Session, membership: Membership, lock_id: UUID, *, is_granted: bool) -> None:
    """Change one grant without overwriting a concurrent change to another."""
    if can_manage_home(membership):
        raise ConflictError("unrestricted_role", UNRESTRICTED_ROLE_MESSAGE)
    other_ids = [granted_id for granted_id in membership.granted_lock_ids if granted_id != lock_id]
    lock_ids = [*other_ids, lock_id] if is_granted else other_ids
    update_membership(session, membership, UpdateMembershipBody(granted_lock_ids=lock_ids))


def transfer_ownership(session: Session, owner: Membership, admin: Membership) -> None:
    owner.role = "admin"
    # uq_memberships_owner is checked for each row, so the demotion must be written first.
    session.flush()
    admin.role = "owner"
    publish_access_change(session, owner)
    publish_access_change(session, admin)
    publish_home_change(session, owner.home_id, "home")


def publish_access_change(session: Session, membership: Membership) -> None:
    signals.membership_changed.send(session, membership)
    for change in (HomeChange(resource="home"), HomeChange(resource="devices")):
        message = HomeChangedMessage(home_id=membership.home_id, data=change)
        publish_to_user(session, membership.user_id, message)
    publish_home_change(session, membership.home_id, "members")


def _validate_lock_ids(session: Session, home_id: UUID, lock_ids: Sequence[UUID]) -> list[UUID]:
    """Return `lock_ids` without duplicates, in the order of the home's devices."""
    unique_ids = set(lock_ids)
    valid_ids = [lock_id for lock_id in list_lock_ids(session, home_id) if lock_id in unique_ids]
    if len(valid_ids) < len(unique_ids):
        raise InvalidFieldError("grantedLockIds", "One of these locks is not in this home")
    return valid_ids
