"""The status changes of a method. Except for `delete_method`, the caller has locked the method's row."""

from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.service import withdraw_command
from porchlight.devices.models import Device
from porchlight.phone_messages import publish_home_change
from porchlight.unlock_methods.models import METHODS_FOR_UPDATE_QUERY, FailureReason, UnlockMethod


def delete_method(session: Session, method: UnlockMethod) -> None:
    """Mark the method deleted. The synchronization job then removes it from the lock."""
    session.scalars(METHODS_FOR_UPDATE_QUERY.where(UnlockMethod.id == method.id)).one()
    method.status = "deleted"
    _request_removal(session, method)


def fail_method(session: Session, method: UnlockMethod, reason: FailureReason) -> None:
    method.status = "failed"
    method.failure_reason = reason
    _request_removal(session, method)


def confirm_removal(session: Session, method: UnlockMethod) -> None:
    """Record that the credential is not on the lock, which frees its slot and its password."""
    method.is_on_lock = False
    method.password_hash = None
    method.next_sync_at = None
    publish_method_change(session, method)


def request_sync(session: Session, method: UnlockMethod) -> None:
    """Make the method due for a command, because its expected state may have changed."""
    withdraw_command(session, method.sync_command_id)
    method.sync_command_id = None
    method.sync_attempt_count = 0
    method.next_sync_at = get_current_time() if method.is_on_lock else None


def publish_method_change(session: Session, method: UnlockMethod) -> None:
    publish_home_change(session, session.get_one(Device, method.device_id).home_id, "methods")


def _request_removal(session: Session, method: UnlockMethod) -> None:
    withdraw_command(session, method.add_command_id)
    request_sync(session, method)
    publish_method_change(session, method)
