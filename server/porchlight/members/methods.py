"""The unlock methods that a member holds, and the passwords that the member created for others."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.devices.models import Device
from porchlight.errors import ForbiddenError, InvalidFieldError
from porchlight.members.models import Membership
from porchlight.members.schemas import MemberMethodListResponse, MemberMethodResponse
from porchlight.permissions import can_delete_method, can_manage_home
from porchlight.unlock_methods.expected_state import load_holders
from porchlight.unlock_methods.models import LIVE_STATUSES, UnlockMethod
from porchlight.unlock_methods.service import delete_method


def list_member_methods(session: Session, actor: Membership, target: Membership) -> MemberMethodListResponse:
    is_listed = UnlockMethod.holder_user_id == target.user_id
    if can_manage_home(actor):
        is_listed |= (UnlockMethod.created_by_user_id == target.user_id) & (UnlockMethod.kind == "password")
    rows = session.execute(
        select(UnlockMethod, Device.name, User.display_name)
        .join(Device, Device.id == UnlockMethod.device_id)
        .outerjoin(User, User.id == UnlockMethod.holder_user_id)
        .where(Device.home_id == target.home_id, UnlockMethod.status.in_(LIVE_STATUSES), is_listed)
        .order_by(Device.created_at, Device.id, UnlockMethod.id)
    ).all()
    memberships = load_holders(session, target.home_id, [method for method, _, _ in rows])
    methods = [
        MemberMethodResponse(
            id=method.id,
            device_id=method.device_id,
            device_name=device_name,
            kind=method.kind,
            label=method.label,
            holder_user_id=method.holder_user_id,
            holder_name=holder_name,
            can_delete=can_delete_method(actor, memberships.get(method.holder_user_id)),
        )
        for method, device_name, holder_name in rows
    ]
    return MemberMethodListResponse(
        held_methods=[method for method in methods if method.holder_user_id == target.user_id],
        created_passwords=[method for method in methods if method.holder_user_id != target.user_id],
    )


def delete_created_passwords(
    session: Session, actor: Membership, target: Membership, method_ids: Collection[UUID]
) -> None:
    """Delete the passwords `method_ids`, which `target` must have created for others."""
    passwords = {item.id: item for item in list_member_methods(session, actor, target).created_passwords}
    for method_id in sorted(set(method_ids)):
        method = session.get(UnlockMethod, method_id)
        # A password that was deleted after the caller listed it must not block the revocation.
        if method and method.created_by_user_id == target.user_id and method.status not in LIVE_STATUSES:
            continue
        if method is None or method_id not in passwords:
            raise InvalidFieldError("deleteMethodIds", "Choose passwords that this person set up for others")
        if not passwords[method_id].can_delete:
            raise ForbiddenError("owner_required", "Only the owner can delete one of these passwords")
        delete_method(session, method)
