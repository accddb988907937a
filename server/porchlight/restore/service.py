"""Ends whatever may have been revoked after the dump, and records the loss in the unlock log."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from porchlight.auth.models import AuthSession, SignInCode
from porchlight.auth.sessions import end_all_sessions
from porchlight.clock import get_current_time
from porchlight.commands.models import IS_PENDING_COMMAND, Command
from porchlight.commands.service import withdraw_command
from porchlight.devices.models import Device
from porchlight.gateways.models import Gateway
from porchlight.gateways.service import disconnect_gateway
from porchlight.invites.models import Invite
from porchlight.members.models import Membership
from porchlight.restore.models import Restore
from porchlight.restore.suspension import suspend_memberships
from porchlight.unlock_events.attribution import load_locks
from porchlight.unlock_events.gaps import ReportedGap, record_gap
from porchlight_gateway.protocol.events import EventGap

# While any gateway is connected, its lease makes `last_seen_at` at most 10 s older than the dump.
_ACTIVITY_COLUMNS = (Gateway.last_seen_at, AuthSession.last_used_at, Membership.created_at)
# A transaction that was open during the dump is lost, although its rows carry an earlier time.
OPEN_TRANSACTION_MARGIN = timedelta(minutes=1)


def create_restore(session: Session) -> Restore:
    """Call this before any other write to the restored database, since it derives the dump's time."""
    now = get_current_time()
    dumped_at = min(_find_last_activity_time(session) or now, now) - OPEN_TRANSACTION_MARGIN
    restore = Restore(created_at=now, dumped_at=dumped_at)
    session.add(restore)
    session.flush()
    return restore


def invalidate_restored_state(session: Session, restore: Restore) -> None:
    for gateway in session.scalars(select(Gateway)).all():
        disconnect_gateway(session, gateway)
        _record_gaps(session, gateway, restore)
    suspend_memberships(session, restore)
    for command_id in session.scalars(select(Command.id).where(IS_PENDING_COMMAND)).all():
        withdraw_command(session, command_id)
    for user_id in session.scalars(select(AuthSession.user_id).distinct()).all():
        end_all_sessions(session, user_id)
    session.execute(delete(SignInCode))
    session.execute(
        update(Invite).filter_by(used_by=None, cancelled_at=None).values(cancelled_at=restore.created_at)
    )


def _find_last_activity_time(session: Session) -> datetime | None:
    times = [session.scalar(select(func.max(column))) for column in _ACTIVITY_COLUMNS]
    return max(filter(None, times), default=None)


def _record_gaps(session: Session, gateway: Gateway, restore: Restore) -> None:
    """No gateway can resend the refused and unanswered remote unlocks, which the server wrote."""
    device_ids = set(session.scalars(select(Device.id).filter_by(gateway_id=gateway.id, removed_at=None)))
    for lock in load_locks(session, gateway.id, device_ids).values():
        record = EventGap(start_at=max(restore.dumped_at, lock.bound_at), end_at=restore.created_at)
        record_gap(session, ReportedGap(lock, f"restore:{restore.id}", record, restore.created_at))
