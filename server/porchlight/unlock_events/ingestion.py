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
from porchlight.unlock_events.gaps import ReportedGap, record_gap
from porchlight.unlock_events.recording import NewUnlockEvent, record_events
from porchlight_gateway.protocol.events import (
    EventBatchMessage,
    EventGap,
    InvalidEntry,
    LockEvent,
    OutboxEntry,
    derive_source_id,
)

# A lock's clock may be off by this much before its time counts as implausible.
CLOCK_TOLERANCE = timedelta(seconds=30)

logger = logging.getLogger(__name__)


def ingest_batch(session: Session, gateway_id: UUID, batch: EventBatchMessage) -> None:
    """Store each entry once. An invalid entry is stored as a gap."""
    received_at = get_current_time()
    entries = [entry for entry in batch.entries if isinstance(entry, OutboxEntry | InvalidEntry)]
    locks = load_locks(session, gateway_id, {entry.device_id for entry in entries})
    valid_entries = [_replace_invalid_entry(entry) for entry in entries if entry.device_id in locks]
    if ignored_count := len(batch.entries) - len(valid_entries):
        logger.warning("Ignored %d entries that name no lock of gateway %s", ignored_count, gateway_id)

    attribution_index = AttributionIndex(session, valid_entries)
    events: list[NewUnlockEvent] = []
    resent_event_ids = set()
    gaps = []
    confirmations = []
    for entry in valid_entries:
        lock, record = locks[entry.device_id], entry.record
        reported_at = _get_report_time(entry, lock, received_at)
        if isinstance(record, LockEvent):
            attribution = attribution_index.attribute_event(entry, record)
            events.append(_build_event(lock, entry.source_id, record, attribution, reported_at, received_at))
            if entry.acknowledged_at is not None:
                resent_event_ids.add(events[-1].id)
            if attribution.command is not None:
                confirmations.append((attribution.command, record))
        else:
            gaps.append(ReportedGap(lock, entry.source_id, record, reported_at, event_index=len(events)))

    # Events come first: they bound the gaps, and take precedence over the server's record of a failure.
    record_events(session, events, resent_event_ids)
    for gap in gaps:
        later_times = (event.at for event in events[gap.event_index :] if event.device_id == gap.lock.id)
        record_gap(session, gap, next_event_at=next(later_times, None))
    for command, record in confirmations:
        _confirm_command(session, command, record)


def _replace_invalid_entry(entry: OutboxEntry | InvalidEntry) -> OutboxEntry:
    """Return a gap of one event for an invalid entry. Its source id is the same on every delivery."""
    if isinstance(entry, OutboxEntry):
        return entry
    logger.warning("Recording an invalid entry of lock %s as a gap", entry.device_id)
    source_id = derive_source_id(entry.model_dump_json())
    return OutboxEntry(device_id=entry.device_id, source_id=source_id, record=EventGap(lost_event_count=1))


def _get_report_time(entry: OutboxEntry, lock: LockSnapshot, received_at: datetime) -> datetime:
    """Return when `entry` first reached the server, which precedes `received_at` if it is resent."""
    if entry.acknowledged_at is not None and lock.bound_at <= entry.acknowledged_at <= received_at:
        return entry.acknowledged_at
    return received_at


def _confirm_command(session: Session, command: Command, event: LockEvent) -> None:
    if command.status != "pending":
        return
    match event.result, event.reason:
        case "success", _:
            finish_command(session, command, "succeeded")
        case _, "deadbolt" | "jammed" as reason:
            finish_command(session, command, "failed", reason)
        case _:
            finish_command(session, command, "failed", "refused")


def _build_event(
    lock: LockSnapshot,
    source_id: str,
    event: LockEvent,
    attribution: Attribution,
    reported_at: datetime,
    received_at: datetime,
) -> NewUnlockEvent:
    command = attribution.command
    at = _find_plausible_time(event.at, command.created_at if command else lock.bound_at, reported_at)
    return NewUnlockEvent(
        id=uuid7(),
        home_id=lock.home_id,
        device_id=lock.id,
        source_id=source_id,
        command_id=command.id if command else None,
        at=at or reported_at,
        received_at=received_at,
        is_time_approximate=at is None,
        method=event.method,
        result=event.result,
        reason=(event.reason or "refused") if event.result == "denied" else None,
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
