"""Decides whether a user's unlock, lock or switch request becomes a command."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.models import IS_BOLT_COMMAND, IS_PENDING_COMMAND, Command, CommandError
from porchlight.commands.outcomes import create_command_error
from porchlight.commands.service import build_command, finish_command, issue_commands
from porchlight.crypto import Keyring
from porchlight.devices.models import Device
from porchlight.members.models import Membership
from porchlight.permissions import can_manage_home, find_unlock_restriction
from porchlight_gateway.protocol.commands import LockAction, SetPowerAction, UnlockAction

COMMAND_TIMEOUT = timedelta(seconds=10)

# The lock's pending command, and the command of an earlier delivery of the same request. Each subquery
# is one lookup in a unique index, whereas an OR of their conditions scans all of the lock's commands.
_COMMAND_IDS_QUERY = select(Command.id).where(Command.device_id == bindparam("device_id")).correlate(None)
_PENDING_ID_QUERY = _COMMAND_IDS_QUERY.where(IS_PENDING_COMMAND, IS_BOLT_COMMAND)
_REPEATED_ID_QUERY = _COMMAND_IDS_QUERY.where(
    Command.request_id == bindparam("request_id"), Command.user_id == bindparam("user_id")
)
_RELATED_COMMANDS_QUERY = (
    select(Command)
    .where(Command.id.in_([_PENDING_ID_QUERY.scalar_subquery(), _REPEATED_ID_QUERY.scalar_subquery()]))
    .order_by(Command.id)
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class BoltRequest:
    """The caller holds the row lock of `lock`, which serializes requests for one device."""

    lock: Device
    membership: Membership
    action: UnlockAction | LockAction
    request_id: str | None
    received_at: datetime
    expires_at: datetime | None
    is_server_busy: bool


def request_bolt_command(session: Session, keyring: Keyring, request: BoltRequest) -> Command:
    """Issue the command, or store it as failed without sending it.

    A repeated `request_id` returns the command of the first request.
    """
    related_commands = _lock_related_commands(session, request)
    first_command = _find_first_command(related_commands, request)
    if first_command is not None and first_command.type == request.action.type:
        if first_command.status == "pending" and request.is_server_busy:
            raise create_command_error("server_busy", "lock")
        return first_command

    command = build_command(
        keyring,
        request.lock.gateway_id,
        request.action,
        _compute_deadline(request),
        user_id=request.membership.user_id,
        request_id=None if first_command else request.request_id,
    )
    refusal = "request_id_reused" if first_command else _find_refusal(request, command, related_commands)
    if refusal:
        session.add(command)
        finish_command(session, command, "failed", refusal)
    else:
        issue_commands(session, [command])
    return command


def request_power_command(
    session: Session, keyring: Keyring, switch: Device, membership: Membership, *, power: bool
) -> Command:
    if not switch.online:
        raise create_command_error("offline", "switch")
    action = SetPowerAction(device_id=switch.id, power=power)
    deadline = get_current_time() + COMMAND_TIMEOUT
    command = build_command(keyring, switch.gateway_id, action, deadline, user_id=membership.user_id)
    issue_commands(session, [command])
    return command


def _lock_related_commands(session: Session, request: BoltRequest) -> Sequence[Command]:
    """Lock the commands that can affect `request`, and expire those that are overdue."""
    parameters = {
        "device_id": request.lock.id,
        "request_id": request.request_id,
        "user_id": request.membership.user_id,
    }
    commands = session.scalars(_RELATED_COMMANDS_QUERY, parameters).all()
    for command in commands:
        if command.status == "pending" and command.deadline <= get_current_time():
            finish_command(session, command, "expired")
    return commands


def _find_first_command(commands: Sequence[Command], request: BoltRequest) -> Command | None:
    """Return the command of the user's first request with the same `request_id`."""
    if request.request_id is None:
        return None
    request_key = (request.request_id, request.membership.user_id)
    return next(
        (command for command in commands if (command.request_id, command.user_id) == request_key), None
    )


def _compute_deadline(request: BoltRequest) -> datetime:
    """Return the earliest of the timeout, the phone's deadline and the end of the member's access."""
    access_end = None if can_manage_home(request.membership) else request.membership.access_end
    limits = (request.received_at + COMMAND_TIMEOUT, request.expires_at, access_end)
    return max(request.received_at, min(limit for limit in limits if limit is not None))


def _find_refusal(
    request: BoltRequest, command: Command, related_commands: Sequence[Command]
) -> CommandError | None:
    """Return the first reason in order of precedence. A jam is none: another attempt can clear it."""
    lock, now = request.lock, command.created_at
    if restriction := find_unlock_restriction(request.membership, lock.id, now):
        return restriction
    if not lock.online:
        return "offline"
    if request.action.type == "unlock" and lock.mode == "deadbolt":
        return "deadbolt"
    if command.deadline <= now:
        return "request_expired"
    if any(related.status == "pending" for related in related_commands):
        return "command_pending"
    if request.is_server_busy:
        return "server_busy"
    return None
