"""Logs the remote unlocks that the lock did not confirm."""

from typing import get_args

from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from porchlight.auth.models import User
from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.unlock_events.attribution import load_locks
from porchlight.unlock_events.models import DenialReason
from porchlight.unlock_events.recording import NewUnlockEvent, record_events
from porchlight_gateway.protocol.commands import CommandResultMessage


def record_failed_unlock(session: Session, command: Command, _result: CommandResultMessage | None) -> None:
    """Log a failed unlock command as denied, and an expired one as unconfirmed."""
    if command.type != "unlock" or command.device_id is None or command.status == "succeeded":
        return
    lock = load_locks(session, command.gateway_id, {command.device_id})[command.device_id]
    actor = session.get_one(User, command.user_id)
    event = NewUnlockEvent(
        id=uuid7(),
        home_id=lock.home_id,
        device_id=lock.id,
        source_id=None,
        command_id=command.id,
        at=command.created_at,
        received_at=get_current_time(),
        is_time_approximate=False,
        method="remote",
        result="unconfirmed" if command.status == "expired" else "denied",
        reason=command.error if command.error in (None, *get_args(DenialReason)) else "refused",
        actor_user_id=actor.id,
        actor_name=actor.display_name,
        method_id=None,
        method_label=None,
        device_name=lock.name,
        room_name=lock.room_name,
    )
    record_events(session, [event])
