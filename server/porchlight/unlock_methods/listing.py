"""Builds the responses that show a lock's methods to one member."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, case, exists, func, literal_column, select
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.gateways.models import Gateway
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.permissions import (
    can_add_method,
    can_delete_method,
    can_hold_method,
    can_manage_home,
    find_unlock_restriction,
)
from porchlight.restore.suspension import IS_SUSPENDED_MEMBERSHIP
from porchlight.unlock_events.models import UnlockEvent
from porchlight.unlock_methods.expected_state import load_holders
from porchlight.unlock_methods.limits import compute_limits
from porchlight.unlock_methods.models import IS_LISTED_METHOD, LIVE_STATUSES, MethodStatus, UnlockMethod
from porchlight.unlock_methods.schemas import (
    EnrollmentResponse,
    MethodHolderResponse,
    MethodListResponse,
    MethodResponse,
)

# The literal lets a prepared statement read one entry of the partial index for each method.
_LAST_USE_QUERY = select(func.max(UnlockEvent.at)).where(
    UnlockEvent.method_id == UnlockMethod.id, UnlockEvent.result == literal_column("'success'")
)
_HAS_SUSPENDED_HOLDER = exists().where(
    Membership.home_id == Device.home_id,
    Membership.user_id == UnlockMethod.holder_user_id,
    IS_SUSPENDED_MEMBERSHIP,
)
# Applies to a method outside its window. A disconnected gateway with an outdated window may have enabled it
# since its last report. A suspension disables no method, so it leaves nothing to confirm.
_IS_DISABLE_UNCONFIRMED = case(
    (UnlockMethod.next_sync_at.is_not(None), ~UnlockMethod.is_disabled | Gateway.connection_id.is_(None)),
    else_=~UnlockMethod.is_disabled & ~_HAS_SUSPENDED_HOLDER,
)
_DISABLE_PENDING_IDS_QUERY = (
    select(UnlockMethod.id)
    .join(Device, Device.id == UnlockMethod.device_id)
    .join(Gateway, Gateway.id == Device.gateway_id)
    .where(Device.id == bindparam("lock_id"), UnlockMethod.holder_user_id == any_(bindparam("user_ids")))
    .where(UnlockMethod.status == "active", _IS_DISABLE_UNCONFIRMED)
)
_METHODS_QUERY = (
    select(UnlockMethod, User.display_name, _LAST_USE_QUERY.scalar_subquery())
    .outerjoin(User, User.id == UnlockMethod.holder_user_id)
    .order_by(UnlockMethod.created_at, UnlockMethod.id)
)
_MEMBERS_QUERY = (
    select(Membership, User.display_name)
    .join(User, User.id == Membership.user_id)
    .where(Membership.home_id == bindparam("home_id"), IS_ACTIVE_MEMBERSHIP)
    .order_by(Membership.created_at, Membership.id)
)
_RESERVED_COUNT_QUERY = select(func.count()).where(
    UnlockMethod.device_id == bindparam("lock_id"), UnlockMethod.has_reservation
)


def list_methods(
    session: Session, lock: Device, actor: Membership, statuses: Sequence[MethodStatus]
) -> MethodListResponse:
    has_status = UnlockMethod.status.in_(set(statuses)) if statuses else IS_LISTED_METHOD
    reserved_count = session.scalars(_RESERVED_COUNT_QUERY, {"lock_id": lock.id}).one()
    return MethodListResponse(
        items=_serialize_methods(session, lock.id, actor, has_status),
        limits=compute_limits(lock, reserved_count),
        holders=_list_holders(session, lock, actor),
    )


def serialize_method(session: Session, method: UnlockMethod, actor: Membership) -> MethodResponse:
    return _serialize_methods(session, method.device_id, actor, UnlockMethod.id == method.id)[0]


def _serialize_methods(
    session: Session, lock_id: UUID, actor: Membership, condition: ColumnElement[bool]
) -> list[MethodResponse]:
    if not can_manage_home(actor):
        condition &= UnlockMethod.holder_user_id == actor.user_id
    rows = session.execute(_METHODS_QUERY.where(UnlockMethod.device_id == lock_id, condition)).all()
    memberships = load_holders(session, actor.home_id, [method for method, *_ in rows])
    disable_pending_ids = _load_disable_pending_ids(session, lock_id, memberships.values())
    return [
        MethodResponse(
            id=method.id,
            device_id=method.device_id,
            kind=method.kind,
            label=method.label,
            holder_user_id=method.holder_user_id,
            holder_name=holder_name,
            slot=method.slot,
            status=method.status,
            created_at=method.created_at,
            last_used_at=last_used_at,
            is_external=method.is_external,
            is_removal_pending=method.is_on_lock and method.status not in LIVE_STATUSES,
            is_disable_pending=method.id in disable_pending_ids,
            failure_reason=method.failure_reason,
            enrollment=_serialize_enrollment(method) if method.status == "pending" else None,
            can_delete=method.status != "deleted"
            and can_delete_method(actor, memberships.get(method.holder_user_id)),
        )
        for method, holder_name, last_used_at in rows
    ]


def _load_disable_pending_ids(session: Session, lock_id: UUID, holders: Iterable[Membership]) -> set[UUID]:
    """Return the ids of the methods that may be enabled outside their holder's access window."""
    now = get_current_time()
    user_ids = [holder.user_id for holder in holders if find_unlock_restriction(holder, lock_id, now)]
    if not user_ids:
        return set()
    return set(session.scalars(_DISABLE_PENDING_IDS_QUERY, {"lock_id": lock_id, "user_ids": user_ids}))


def _serialize_enrollment(method: UnlockMethod) -> EnrollmentResponse:
    return EnrollmentResponse(
        expires_at=method.confirmation_deadline,
        completed_scan_count=method.completed_scan_count,
        required_scan_count=method.required_scan_count,
    )


def _list_holders(session: Session, lock: Device, actor: Membership) -> list[MethodHolderResponse]:
    rows = session.execute(_MEMBERS_QUERY, {"home_id": lock.home_id})
    return [
        MethodHolderResponse(user_id=membership.user_id, display_name=display_name)
        for membership, display_name in rows
        if can_hold_method(membership, lock.id) and can_add_method(actor, membership)
    ]
