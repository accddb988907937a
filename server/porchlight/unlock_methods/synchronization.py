"""Sends each method's expected state to the gateway until the lock confirms it."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import build_command, issue_commands, withdraw_command
from porchlight.crypto import Keyring
from porchlight.devices.models import Device
from porchlight.gateways.models import Gateway
from porchlight.unlock_methods.expected_state import compute_expected_window, load_holders
from porchlight.unlock_methods.models import (
    CONFIRMATION_TIMEOUT,
    IS_PENDING_METHOD,
    METHODS_FOR_UPDATE_QUERY,
    UnlockMethod,
)
from porchlight.unlock_methods.service import fail_method
from porchlight_gateway.protocol.commands import SetMethodStateAction

SYNC_COMMAND_TIMEOUT = timedelta(seconds=30)
# The last delay repeats. The gateway retries by itself once it has the state, so long delays are safe.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 30, 60, 300, 3600)]
MAX_METHODS_PER_RUN = 200

# The job never waits for a row, so it needs no lock order and can follow the partial indexes.
_JOB_QUERY = (
    METHODS_FOR_UPDATE_QUERY.order_by(None)
    .with_for_update(of=UnlockMethod, key_share=True, skip_locked=True)
    .limit(MAX_METHODS_PER_RUN)
)


def synchronize_methods(session: Session, keyring: Keyring) -> None:
    """Fail the methods that missed their confirmation deadline, and send the commands that are due."""
    is_overdue = IS_PENDING_METHOD & (UnlockMethod.created_at <= get_current_time() - CONFIRMATION_TIMEOUT)
    for method in session.scalars(_JOB_QUERY.where(is_overdue).order_by(UnlockMethod.created_at)).all():
        fail_method(session, method, "timeout")
    due_methods_query = _JOB_QUERY.join(Gateway, Gateway.id == Device.gateway_id).where(
        UnlockMethod.next_sync_at <= get_current_time(),
        Gateway.connection_id.is_not(None),
        Device.removed_at.is_(None),
    )
    due_methods = session.scalars(due_methods_query.order_by(UnlockMethod.next_sync_at)).all()
    send_expected_states(session, keyring, due_methods)


def send_state_after_addition(session: Session, keyring: Keyring, command: Command) -> None:
    """Replace the window of the finished `add_method` command, which ends at its deadline, without delay."""
    query = METHODS_FOR_UPDATE_QUERY.where(
        UnlockMethod.device_id == command.device_id, UnlockMethod.add_command_id == command.id
    )
    send_expected_states(session, keyring, session.scalars(query).all())


def send_expected_states(session: Session, keyring: Keyring, methods: Sequence[UnlockMethod]) -> None:
    """Issue a command for each of `methods` that is due. The caller has locked their rows."""
    now = get_current_time()
    for method in methods:
        if method.next_sync_at is None or method.next_sync_at > now:
            continue
        lock = session.get_one(Device, method.device_id)
        holder = load_holders(session, lock.home_id, [method]).get(method.holder_user_id)
        action = SetMethodStateAction(
            device_id=lock.id,
            method_id=method.id,
            window=compute_expected_window(method, holder),
            kind=method.kind,
            confirmed_slot=method.slot if method.is_confirmed else None,
        )
        command = build_command(keyring, lock.gateway_id, action, now + SYNC_COMMAND_TIMEOUT)
        withdraw_command(session, method.sync_command_id)
        issue_commands(session, [command])
        method.sync_command_id = command.id
        method.next_sync_at = now + RETRY_DELAYS[min(method.sync_attempt_count, len(RETRY_DELAYS) - 1)]
        method.sync_attempt_count += 1
