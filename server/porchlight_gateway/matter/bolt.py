"""Sends lock and unlock commands only while their retransmissions would end before their deadline."""

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

from porchlight_gateway.clock import Stopwatch
from porchlight_gateway.driver import DeviceError
from porchlight_gateway.matter.clusters import Cluster, LockAttribute
from porchlight_gateway.matter.lock_node import LockNode
from porchlight_gateway.matter.store import SentUnlock

# A command is two messages. RETRANSMISSION_SECONDS is reserved for the first, the timed request. The lock
# itself rejects the second if it follows the first by more than the timed request's timeout.
RETRANSMISSION_SECONDS = 5
MIN_TIMED_REQUEST_TIMEOUT_SECONDS = 1
# The time in which an unlock's event can still occur: the deadline and the motor's travel.
UNLOCK_EVENT_TIMEOUT = timedelta(seconds=20)
EVENT_POLL_INTERVAL_SECONDS = 1
SENT_UNLOCK_HISTORY_SIZE = 20
BOLT_COMMAND_NAMES = frozenset({"lockDoor", "unlockDoor"})


async def send_lock(node: LockNode, remaining_seconds: float) -> None:
    await _invoke_timed_command(node, "lockDoor", remaining_seconds)


async def send_unlock(node: LockNode, command_id: UUID, remaining_seconds: float) -> None:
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
    try:
        await _invoke_timed_command(node, "unlockDoor", remaining_seconds - stopwatch.get_elapsed_seconds())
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
    if remaining_seconds < RETRANSMISSION_SECONDS + MIN_TIMED_REQUEST_TIMEOUT_SECONDS:
        raise DeviceError("request_expired")


async def _invoke_timed_command(node: LockNode, command_name: str, remaining_seconds: float) -> None:
    _require_deliverable_command(node, remaining_seconds)
    timeout_ms = int((remaining_seconds - RETRANSMISSION_SECONDS) * 1000)
    await node.invoke_command(Cluster.DOOR_LOCK, command_name, {}, timeout_ms)


def _is_event_expected(unlock: SentUnlock) -> bool:
    # abs() keeps a clock that was set back from blocking unlocks.
    return not unlock.is_resolved and abs(datetime.now(UTC) - unlock.sent_at) < UNLOCK_EVENT_TIMEOUT


async def _poll_for_event(node: LockNode, unlock: SentUnlock) -> None:
    """Confirm the unlock even if its `node_event` message is late or lost."""
    while node.is_online and _is_event_expected(unlock):
        node.request_event_collection()
        await asyncio.sleep(EVENT_POLL_INTERVAL_SECONDS)
