"""Sends lock and unlock commands that no network delay can execute after their deadline.

Matter Server sends a timed request and then, once the lock has replied, the command. The lock rejects a
command that arrives more than the timed request's timeout after the timed request. A command is therefore
on time or rejected if Matter Server can no longer send it from one such timeout before the deadline.
Matter Server cannot cancel a command, so it is killed at that time unless the exchange has ended.
"""

import asyncio
import threading
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from uuid import UUID

from porchlight_gateway.clock import Stopwatch
from porchlight_gateway.driver import DeviceError
from porchlight_gateway.matter.clusters import Cluster, LockAttribute
from porchlight_gateway.matter.lock_node import LockNode
from porchlight_gateway.matter.node import ExchangeFailedError
from porchlight_gateway.matter.store import SentUnlock

TIMED_REQUEST_TIMEOUT_SECONDS = 3
# Covers the scheduling of the kill, and the drift of the lock's timer.
KILL_MARGIN_SECONDS = 0.5
# With less time to answer, a healthy lock could cause a kill.
MIN_RESPONSE_SECONDS = 2.5
# Each kill takes all devices offline, so one lock may cause only this many in KILL_LIMIT_PERIOD.
MAX_KILL_COUNT = 3
KILL_LIMIT_PERIOD = timedelta(minutes=10)
# The time in which an unlock's event can still occur: the deadline and the motor's travel.
UNLOCK_EVENT_TIMEOUT = timedelta(seconds=20)
EVENT_POLL_INTERVAL_SECONDS = 1
SENT_UNLOCK_HISTORY_SIZE = 20
BOLT_COMMAND_NAMES = frozenset({"lockDoor", "unlockDoor"})

# Takes the delay in seconds after which Matter Server is killed.
KillScheduler = Callable[[float], threading.Timer]


async def send_lock(node: LockNode, remaining_seconds: float, schedule_kill: KillScheduler) -> None:
    await _invoke_timed_command(node, "lockDoor", remaining_seconds, schedule_kill)


async def send_unlock(
    node: LockNode, command_id: UUID, remaining_seconds: float, schedule_kill: KillScheduler
) -> None:
    """The preceding probe has read all earlier events, so the next unlock by this controller is ours."""
    stopwatch = Stopwatch()
    _require_deliverable_command(node, remaining_seconds)
    record = node.record
    # The earlier command's event would be attributed to this one.
    if record.sent_unlocks and _is_event_expected(record.sent_unlocks[-1]):
        raise DeviceError("command_pending")
    unlock = SentUnlock(
        command_id=command_id, sent_at=datetime.now(UTC), start_event_number=record.next_event_number
    )
    record.sent_unlocks = [*record.sent_unlocks, unlock][-SENT_UNLOCK_HISTORY_SIZE:]
    node.save_record()
    remaining_seconds -= stopwatch.get_elapsed_seconds()
    try:
        await _invoke_timed_command(node, "unlockDoor", remaining_seconds, schedule_kill)
    except DeviceError:
        unlock.is_resolved = True
        node.save_record()
        raise
    finally:
        node.tasks.start_task(_poll_for_event(node, unlock))


def _require_deliverable_command(node: LockNode, remaining_seconds: float) -> None:
    node.require_online()
    if not BOLT_COMMAND_NAMES.isdisjoint(node.unanswered_commands.values()):
        raise DeviceError("command_pending")
    # A command without a PIN would count towards the lock's wrong-code lockout.
    if node.attributes.get_lock_attribute(LockAttribute.REQUIRE_PIN_FOR_REMOTE_OPERATION):
        raise DeviceError("refused")
    if _compute_kill_delay(remaining_seconds) < MIN_RESPONSE_SECONDS:
        raise DeviceError("request_expired")
    if len(_list_recent_kill_times(node)) >= MAX_KILL_COUNT:
        raise DeviceError("offline")


async def _invoke_timed_command(
    node: LockNode, command_name: str, remaining_seconds: float, schedule_kill: KillScheduler
) -> None:
    """Only a response cancels the kill, because the command survives a cancellation or a closed socket."""
    _require_deliverable_command(node, remaining_seconds)
    kill_timer = schedule_kill(_compute_kill_delay(remaining_seconds))
    try:
        await node.invoke_command(Cluster.DOOR_LOCK, command_name, {}, TIMED_REQUEST_TIMEOUT_SECONDS * 1000)
    except (DeviceError, ExchangeFailedError):
        kill_timer.cancel()
        raise
    except BaseException:
        node.record.kill_times = [*_list_recent_kill_times(node), datetime.now(UTC)]
        node.save_record()
        raise
    kill_timer.cancel()


def _list_recent_kill_times(node: LockNode) -> list[datetime]:
    return [time for time in node.record.kill_times if _is_recent(time, KILL_LIMIT_PERIOD)]


def _compute_kill_delay(remaining_seconds: float) -> float:
    return remaining_seconds - TIMED_REQUEST_TIMEOUT_SECONDS - KILL_MARGIN_SECONDS


def _is_event_expected(unlock: SentUnlock) -> bool:
    return not unlock.is_resolved and _is_recent(unlock.sent_at, UNLOCK_EVENT_TIMEOUT)


def _is_recent(time: datetime, period: timedelta) -> bool:
    # abs() keeps a clock that was set back from blocking unlocks.
    return abs(datetime.now(UTC) - time) < period


async def _poll_for_event(node: LockNode, unlock: SentUnlock) -> None:
    """Confirm the unlock even if its `node_event` message is late or lost."""
    while node.is_online and _is_event_expected(unlock):
        node.request_event_collection()
        await asyncio.sleep(EVENT_POLL_INTERVAL_SECONDS)
