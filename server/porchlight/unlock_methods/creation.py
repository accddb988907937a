"""Checks a new method against the rules and sends it to the lock."""

import re
from collections.abc import Sequence
from itertools import count
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.commands.outcomes import create_command_error
from porchlight.commands.service import build_command, issue_commands
from porchlight.crypto import Keyring
from porchlight.devices.models import Device
from porchlight.errors import ConflictError, ForbiddenError, InvalidFieldError
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.permissions import can_add_method, can_hold_method
from porchlight.unlock_methods.expected_state import compute_expected_window
from porchlight.unlock_methods.limits import compute_limits
from porchlight.unlock_methods.models import METHODS_FOR_UPDATE_QUERY, UnlockMethod
from porchlight.unlock_methods.schemas import CreateMethodBody, MethodLimitsResponse
from porchlight.unlock_methods.service import publish_method_change
from porchlight.unlock_methods.synchronization import send_expected_states
from porchlight_gateway.protocol.commands import AddMethodAction


def create_method(
    session: Session, keyring: Keyring, lock: Device, actor: Membership, body: CreateMethodBody
) -> UnlockMethod:
    """Return the pending method. The caller holds the row lock of `lock`, which serializes additions."""
    holder = _require_holder(session, lock, body.holder_user_id) if body.holder_user_id else None
    if not can_add_method(actor, holder):
        raise ForbiddenError("owner_required", "Only the owner can add one for this person")
    methods = session.scalars(
        METHODS_FOR_UPDATE_QUERY.where(UnlockMethod.device_id == lock.id, UnlockMethod.is_on_lock)
    ).all()
    reserved_methods = [method for method in methods if method.has_reservation]
    limits = compute_limits(lock, len(reserved_methods))
    _validate_body(body, limits)

    reserved_slots = {method.slot for method in reserved_methods}
    method = UnlockMethod(
        device_id=lock.id,
        kind=body.kind,
        label=body.label,
        holder_user_id=body.holder_user_id,
        created_by_user_id=actor.user_id,
        slot=next(slot for slot in count(1) if slot not in reserved_slots),
        status="pending",
        password_hash=hash_password(keyring, lock.id, body.password),
    )
    _reject_conflicts(method, reserved_methods, limits.capacity)
    if not lock.online:
        raise create_command_error("offline", "lock")
    session.add(method)
    session.flush()

    # A removal that frees this slot or password must reach the gateway first.
    send_expected_states(session, keyring, methods)
    action = AddMethodAction(
        device_id=lock.id,
        method_id=method.id,
        kind=method.kind,
        slot=method.slot,
        window=compute_expected_window(method, holder),
        password=body.password,
    )
    command = build_command(
        keyring, lock.gateway_id, action, method.confirmation_deadline, user_id=actor.user_id
    )
    issue_commands(session, [command])
    method.add_command_id = command.id
    publish_method_change(session, method)
    return method


def hash_password(keyring: Keyring, lock_id: UUID, password: str | None) -> str | None:
    return keyring.hash_secret(f"lock-password:{lock_id}", password) if password else None


def _require_holder(session: Session, lock: Device, user_id: UUID) -> Membership:
    """Lock the membership, so that a concurrent change to it waits and then sees the new method."""
    holder = session.scalar(
        select(Membership)
        .where(Membership.home_id == lock.home_id, Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
        .with_for_update(read=True)
        .execution_options(populate_existing=True)
    )
    if holder is None or not can_hold_method(holder, lock.id):
        raise InvalidFieldError("holderUserId", "This person doesn't have access to this lock")
    return holder


def _validate_body(body: CreateMethodBody, limits: MethodLimitsResponse) -> None:
    if body.kind not in limits.kinds:
        raise InvalidFieldError("kind", f"This lock doesn't offer {body.kind}s", "unsupported")
    if body.kind != "password":
        if body.password is not None:
            raise InvalidFieldError("password", f"A {body.kind} has no password")
        return
    password = body.password or ""
    if not re.fullmatch("[0-9]*", password):
        raise InvalidFieldError("password", "Use digits only")
    min_length, max_length = limits.min_password_length, limits.max_password_length
    if not min_length <= len(password) <= max_length:
        length_text = min_length if min_length == max_length else f"{min_length} to {max_length}"
        raise InvalidFieldError("password", f"Use {length_text} digits")


def _reject_conflicts(method: UnlockMethod, reserved_methods: Sequence[UnlockMethod], capacity: int) -> None:
    if method.password_hash and any(
        other.password_hash == method.password_hash for other in reserved_methods
    ):
        message = "This password is already on this lock"
        raise ConflictError("duplicate_password", message, {"password": message})
    if len(reserved_methods) >= capacity:
        raise ConflictError(
            "lock_full", f"This lock holds at most {capacity} unlock methods. Delete one first."
        )
    if _is_enrolling(method) and any(_is_enrolling(other) for other in reserved_methods):
        raise ConflictError(
            "enrollment_in_progress", "This lock is already waiting for a fingerprint or card"
        )


def _is_enrolling(method: UnlockMethod) -> bool:
    return method.status == "pending" and method.kind != "password"
