"""Records the effect of a switch command's result on a timer's latest run."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.devices.models import Device
from porchlight.phone_messages import publish_home_change
from porchlight.timers.models import Timer
from porchlight_gateway.protocol.commands import CommandResultMessage

RETRY_DELAY = timedelta(seconds=5)

# Each query locks at most one timer, so it cannot deadlock with the scheduler.
_TIMERS_QUERY = (
    select(Timer, Device.home_id)
    .join(Device)
    .where(Timer.device_id == bindparam("device_id"))
    .with_for_update(of=Timer)
)
_ISSUING_TIMER_QUERY = _TIMERS_QUERY.where(Timer.command_id == bindparam("command_id"))
_PENDING_TIMER_QUERY = _TIMERS_QUERY.where(
    Timer.last_run_status == "pending", Timer.last_run_at <= bindparam("issued_at")
)


def record_power_result(session: Session, command: Command, result: CommandResultMessage | None) -> None:
    """An expired command needs no record, because the next attempt is already set to its deadline."""
    if command.type != "set_power" or result is None:
        return
    if command.user_id is None:
        _record_attempt(session, command)
    elif command.status == "succeeded":
        _skip_overridden_run(session, command)


def _record_attempt(session: Session, command: Command) -> None:
    parameters = {"device_id": command.device_id, "command_id": command.id}
    for timer, home_id in session.execute(_ISSUING_TIMER_QUERY, parameters):
        if command.status == "succeeded":
            timer.finish_run("succeeded")
            publish_home_change(session, home_id, "timers")
        elif timer.next_attempt_at is not None:
            timer.next_attempt_at = min(timer.next_attempt_at, get_current_time() + RETRY_DELAY)


def _skip_overridden_run(session: Session, command: Command) -> None:
    """Keep a retry from undoing a command that a user sent after the run's time."""
    parameters = {"device_id": command.device_id, "issued_at": command.created_at}
    for timer, home_id in session.execute(_PENDING_TIMER_QUERY, parameters):
        timer.finish_run("skipped")
        publish_home_change(session, home_id, "timers")
