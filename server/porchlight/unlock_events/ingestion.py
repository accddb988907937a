"""Stores a batch from a gateway's outbox."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import finish_command
from porchlight.unlock_events.attribution import Attribution, AttributionIndex, LockSnapshot, load_locks
from porchlight.unlock_events.gaps import record_gap
from porchlight.unlock_events.recording import NewUnlockEvent, record_events
from porchlight_gateway.protocol.events import EventBatchMessage, EventGap, LockEvent, OutboxEntry

# A lock's clock may be off by this much before its time counts as implausible.
CLOCK_TOLERANCE = timedelta(seconds=30)

logger = logging.getLogger(__name__)


def ingest_batch(session: Session, gateway_id: UUID, batch: EventBatchMessage) -> None:
    """Store each entry once. An entry whose record is invalid is stored as a gap."""
    received_at = get_current_time()
    entries = [entry for entry in batch.entries if isinstance(entry, OutboxEntry)]
    locks = load_locks(session, gateway_id, {entry.device_id for entry in entries})
    entries = [entry for entry in entries if entry.device_id in locks]
    if ignored_count := len(batch.entries) - len(entries):
        logger.warning("Ignored %d entries that name no lock of gateway %s", ignored_count, gateway_id)

    attribution_index = AttributionIndex(session, entries)
    events = []
    for entry in entries:
        lock, record = locks[entry.device_id], entry.record
        if isinstance(record, LockEvent):
            attribution = attribution_index.get_attribution(entry, record)
            events.append(_build_event(lock, entry.source_id, record, attribution, received_at))
            if attribution.command is not None:
                _confirm_command(session, attribution.command, record)
        else:
            gap = record if isinstance(record, EventGap) else EventGap(lost_event_count=1)
            record_gap(session, lock, entry.source_id, gap, received_at)
    record_events(session, events)


def _confirm_command(session: Session, command: Command, event: LockEvent) -> None:
    if command.status != "pending":
        return
    if event.result == "success":
        finish_command(session, command, "succeeded")
    else:
        finish_command(session, command, "failed", "jammed" if event.reason == "jammed" else "refused")


def _build_event(
    lock: LockSnapshot, source_id: str, event: LockEvent, attribution: Attribution, received_at: datetime
) -> NewUnlockEvent:
    command = attribution.command
    at = _find_plausible_time(event.at, command.created_at if command else lock.bound_at, received_at)
    return NewUnlockEvent(
        id=uuid7(),
        home_id=lock.home_id,
        device_id=lock.id,
        source_id=source_id,
        command_id=command.id if command else None,
        at=at or received_at,
        received_at=received_at,
        is_time_approximate=at is None,
        method=event.method,
        result=event.result,
        reason=event.reason,
        actor_user_id=attribution.actor_user_id,
        actor_name=attribution.actor_name,
        method_id=attribution.method_id,
        method_label=attribution.method_label,
        device_name=lock.name,
        room_name=lock.room_name,
    )


def _find_plausible_time(lock_time: datetime | None, earliest: datetime, latest: datetime) -> datetime | None:
    """Clamp `lock_time` to the range, or return None if it misses the range by more than the tolerance."""
    if lock_time is None or not earliest - CLOCK_TOLERANCE <= lock_time <= latest + CLOCK_TOLERANCE:
        return None
    return min(max(lock_time, earliest), latest)
