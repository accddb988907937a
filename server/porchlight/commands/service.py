"""The life cycle of a command."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from porchlight import signals
from porchlight.clock import get_current_time
from porchlight.commands.models import (
    IS_PENDING_COMMAND,
    METHOD_COMMAND_TYPES,
    Command,
    CommandError,
    CommandStatus,
)
from porchlight.crypto import Keyring
from porchlight.pubsub import Channel, publish_notification, publish_notifications
from porchlight_gateway.protocol.commands import (
    CommandAction,
    CommandMessage,
    CommandResultMessage,
    CommissionAction,
)

RETENTION_PERIOD = timedelta(days=1)


def build_command(
    keyring: Keyring,
    gateway_id: UUID,
    action: CommandAction,
    deadline: datetime,
    *,
    user_id: UUID | None = None,
    request_id: str | None = None,
) -> Command:
    """Return a pending command that is not yet stored or sent."""
    message = CommandMessage(id=uuid7(), deadline=deadline, action=action)
    return Command(
        id=message.id,
        created_at=get_current_time(),
        gateway_id=gateway_id,
        device_id=None if isinstance(action, CommissionAction) else action.device_id,
        user_id=user_id,
        request_id=request_id,
        type=action.type,
        deadline=deadline,
        status="pending",
        encrypted_message=keyring.encrypt_text(message.model_dump_json()),
    )


def issue_commands(session: Session, commands: Sequence[Command]) -> None:
    """Store the commands and send them on commit. A disconnected gateway never receives them."""
    session.add_all(commands)
    publish_notifications(
        session,
        Channel.COMMAND_ISSUED,
        [
            (command.gateway_id, command.encrypted_message)
            for command in commands
            if command.encrypted_message
        ],
    )


def finish_command(
    session: Session,
    command: Command,
    status: CommandStatus,
    error: CommandError | None = None,
    result: CommandResultMessage | None = None,
) -> None:
    """End a pending command whose row the caller has locked."""
    command.status = status
    command.error = error
    command.encrypted_message = None
    publish_notification(session, Channel.COMMAND_FINISHED, command.id)
    signals.command_finished.send(session, command, result)


def withdraw_command(session: Session, command_id: UUID | None) -> None:
    """Expire a pending command early, so that it is not sent again. It may still have an effect.

    This never waits for the command's row, so the caller may hold any other row lock.
    """
    if command_id is None:
        return
    query = select(Command).where(Command.id == command_id, IS_PENDING_COMMAND)
    if command := session.scalar(query.with_for_update(key_share=True, skip_locked=True)):
        finish_command(session, command, "expired")


def apply_command_result(session: Session, gateway_id: UUID, result: CommandResultMessage) -> Command | None:
    """End and return the command. A result for a finished command or another gateway's is ignored."""
    command = session.get(Command, result.command_id, with_for_update={"key_share": True})
    if command is None or command.gateway_id != gateway_id or command.status != "pending":
        return None
    if result.error is not None:
        finish_command(session, command, "failed", result.error, result)
    elif command.type != "unlock":  # Only the lock's event confirms an unlock.
        finish_command(session, command, "succeeded", result=result)
    return command


def refresh_command(session: Session, command: Command) -> None:
    """Reload `command`, and expire it if it is still pending after its deadline."""
    is_overdue = command.deadline <= get_current_time()
    session.refresh(command, with_for_update={"key_share": True} if is_overdue else None)
    if is_overdue and command.status == "pending":
        finish_command(session, command, "expired")


def expire_overdue_commands(session: Session) -> None:
    query = (
        select(Command)
        .where(IS_PENDING_COMMAND, Command.deadline <= get_current_time())
        .with_for_update(key_share=True, skip_locked=True)
    )
    for command in session.scalars(query).all():
        finish_command(session, command, "expired")


def delete_obsolete_commands(session: Session) -> None:
    """Delete the finished switch and method commands that are past the retention period.

    Bolt commands remain for repeated requests and late events, and commission commands for unpairing.
    """
    session.execute(
        delete(Command).where(
            Command.type.in_(["set_power", *METHOD_COMMAND_TYPES]),
            ~IS_PENDING_COMMAND,
            Command.deadline <= get_current_time() - RETENTION_PERIOD,
        )
    )


def list_pending_commands(session: Session, gateway_ids: Sequence[UUID]) -> Sequence[Command]:
    """Return the gateways' commands that can still execute, oldest first."""
    query = (
        select(Command)
        .where(IS_PENDING_COMMAND, Command.deadline > get_current_time(), Command.gateway_id.in_(gateway_ids))
        .order_by(Command.created_at)
    )
    return session.scalars(query).all()
