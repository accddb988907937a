"""Applies the progress and the results of method commands."""

from typing import Literal, cast, get_args
from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.models import METHOD_COMMAND_TYPES, Command
from porchlight.devices.models import Device
from porchlight.phone_messages import publish_to_members
from porchlight.unlock_methods.models import (
    IS_PENDING_METHOD,
    LIVE_STATUSES,
    METHODS_FOR_UPDATE_QUERY,
    FailureReason,
    UnlockMethod,
)
from porchlight.unlock_methods.schemas import MethodMessage, MethodProgress
from porchlight.unlock_methods.service import (
    confirm_removal,
    fail_method,
    publish_method_change,
    request_sync,
)
from porchlight_gateway.protocol.commands import CommandResultMessage
from porchlight_gateway.protocol.credentials import EnrollmentProgressMessage


def apply_method_result(session: Session, command: Command, result: CommandResultMessage | None) -> None:
    """A command that ends without a `result` is left to the synchronization job."""
    if result is None or command.type not in METHOD_COMMAND_TYPES:
        return
    query = METHODS_FOR_UPDATE_QUERY.where(UnlockMethod.device_id == command.device_id)
    if command.type == "add_method":
        if method := session.scalar(
            query.where(UnlockMethod.add_command_id == command.id, IS_PENDING_METHOD)
        ):
            _finish_addition(session, method, result)
    elif result.error is None and (
        method := session.scalar(query.where(UnlockMethod.sync_command_id == command.id))
    ):
        method.next_sync_at = None
        if method.is_on_lock and method.status not in LIVE_STATUSES:
            confirm_removal(session, method)
        elif method.is_disabled:
            publish_method_change(session, method)  # `isDisablePending` may have ended.


def record_enrollment_progress(
    session: Session, gateway_id: UUID, message: EnrollmentProgressMessage
) -> None:
    query = METHODS_FOR_UPDATE_QUERY.where(
        UnlockMethod.id == message.method_id, Device.gateway_id == gateway_id, IS_PENDING_METHOD
    )
    if method := session.scalar(query):
        method.completed_scan_count = message.completed_scan_count
        method.required_scan_count = message.required_scan_count
        _publish_progress(session, method, "method.progress")


def _finish_addition(session: Session, method: UnlockMethod, result: CommandResultMessage) -> None:
    if result.error is not None:
        reason = result.error if result.error in get_args(FailureReason) else "refused"
        fail_method(session, method, cast(FailureReason, reason))
    elif get_current_time() >= method.confirmation_deadline:
        fail_method(session, method, "timeout")
    else:
        method.status = "active"
        method.is_confirmed = True
        method.slot = result.slot or method.slot
        method.completed_scan_count = method.required_scan_count or 0
        request_sync(session, method)
        _publish_progress(session, method, "method.confirmed")


def _publish_progress(
    session: Session, method: UnlockMethod, message_type: Literal["method.confirmed", "method.progress"]
) -> None:
    progress = MethodProgress(
        device_id=method.device_id,
        method_id=method.id,
        completed_scan_count=method.completed_scan_count,
        required_scan_count=method.required_scan_count,
    )
    lock = session.get_one(Device, method.device_id)
    publish_to_members(session, [MethodMessage(type=message_type, home_id=lock.home_id, data=progress)])
    publish_method_change(session, method)
