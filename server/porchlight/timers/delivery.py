"""Turns due timers into switch commands.

One transaction advances a timer and stores its command while it holds the switch's row lock, so an
occurrence starts once, with any number of schedulers and across restarts.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, select, union
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.models import IS_PENDING_COMMAND, Command
from porchlight.commands.service import build_command, issue_commands
from porchlight.crypto import Keyring
from porchlight.devices.models import Device
from porchlight.phone_messages import publish_home_change
from porchlight.timers.models import Timer
from porchlight.timers.recurrence import find_next_run
from porchlight_gateway.protocol.commands import SetPowerAction

DELIVERY_WINDOW = timedelta(minutes=5)
# Long enough for the realtime process to store thousands of results that arrive at once.
ATTEMPT_TIMEOUT = timedelta(minutes=1)
SWITCH_BATCH_SIZE = 500

# A pending run of an offline switch is selected again only when the switch returns or the window ends.
_DUE_SWITCH_IDS_QUERY = union(
    select(Timer.device_id).where(Timer.next_run_at <= bindparam("now")),
    select(Timer.device_id)
    .join(Device)
    .where(
        Timer.next_attempt_at <= bindparam("now"),
        Device.online | (Timer.last_run_at <= bindparam("window_start")),
    ),
)
# A run waits for a user's pending command, which a retry would undo.
_BUSY_SWITCH_IDS_QUERY = select(Command.device_id).where(
    IS_PENDING_COMMAND, Command.type == "set_power", Command.user_id.is_not(None)
)
_SWITCHES_QUERY = (
    select(Device)
    .where(Device.id == any_(bindparam("switch_ids")), Device.removed_at.is_(None))
    .where(Device.id.not_in(_BUSY_SWITCH_IDS_QUERY))
    .with_for_update(key_share=True, skip_locked=True)
)
_ACTIVE_TIMERS_QUERY = (
    select(Timer)
    .where(
        Timer.device_id == any_(bindparam("switch_ids")),
        (Timer.next_run_at <= bindparam("horizon")) | Timer.next_attempt_at.is_not(None),
    )
    .with_for_update()
)


def run_due_timers(session: Session, keyring: Keyring) -> None:
    """Commit after each batch of switches, so that its commands are sent while the next is prepared."""
    now = get_current_time()
    parameters = {"now": now, "window_start": now - DELIVERY_WINDOW}
    switch_ids = session.scalars(_DUE_SWITCH_IDS_QUERY, parameters).all()
    for offset in range(0, len(switch_ids), SWITCH_BATCH_SIZE):
        _process_switches(session, keyring, switch_ids[offset : offset + SWITCH_BATCH_SIZE])
        session.commit()


def _process_switches(session: Session, keyring: Keyring, switch_ids: Sequence[UUID]) -> None:
    """A switch that is busy or whose row is locked stays due, for another scheduler or for the next call."""
    switches = {switch.id: switch for switch in session.scalars(_SWITCHES_QUERY, {"switch_ids": switch_ids})}
    now = get_current_time()
    parameters = {"switch_ids": list(switches), "horizon": now + ATTEMPT_TIMEOUT}
    timers_by_switch: dict[Device, list[Timer]] = defaultdict(list)
    for timer in session.scalars(_ACTIVE_TIMERS_QUERY, parameters):
        _start_due_run(timer, now)
        timers_by_switch[switches[timer.device_id]].append(timer)

    commands = []
    for switch, timers in timers_by_switch.items():
        if command := _prepare_attempt(keyring, switch, timers, now):
            commands.append(command)
    issue_commands(session, commands)
    for home_id in {switch.home_id for switch in timers_by_switch}:
        publish_home_change(session, home_id, "timers")


def _start_due_run(timer: Timer, now: datetime) -> None:
    """Make the latest due occurrence the pending run. Several are due after a long outage."""
    while timer.next_run_at is not None and timer.next_run_at <= now:
        timer.last_run_at = timer.next_attempt_at = timer.next_run_at
        timer.last_run_status = "pending"
        timer.command_id = None
        timer.next_run_at = find_next_run(timer, timer.next_run_at)


def _select_pending_run(timers: Sequence[Timer], now: datetime) -> tuple[Timer, datetime] | None:
    """Return the timer whose run is to be delivered, and the end of its window. Finish every other run."""
    window_ends = {
        timer: timer.last_run_at + DELIVERY_WINDOW
        for timer in timers
        if timer.last_run_status == "pending" and timer.last_run_at
    }
    latest_timer = max(
        window_ends, key=lambda timer: (window_ends[timer], timer.action == "off"), default=None
    )
    selected_run = None
    for timer, window_end in window_ends.items():
        if window_end <= now:
            timer.finish_run("missed")
        elif timer is latest_timer:
            selected_run = timer, window_end
        else:
            timer.finish_run("skipped")
    return selected_run


def _prepare_attempt(
    keyring: Keyring, switch: Device, timers: Sequence[Timer], now: datetime
) -> Command | None:
    """Return the command to send to `switch` at `now`, if there is one."""
    run = _select_pending_run(timers, now)
    if run is None or not switch.online:
        return None
    timer, window_end = run
    if timer.next_attempt_at and timer.next_attempt_at > now:
        return None

    # Expiring at the switch's next run keeps a delayed command from undoing that run.
    next_runs = [other_timer.next_run_at for other_timer in timers if other_timer.next_run_at]
    deadline = min(now + ATTEMPT_TIMEOUT, window_end, *next_runs)
    action = SetPowerAction(device_id=switch.id, power=timer.action == "on")
    command = build_command(keyring, switch.gateway_id, action, deadline)
    timer.command_id = command.id
    timer.next_attempt_at = deadline
    return command
