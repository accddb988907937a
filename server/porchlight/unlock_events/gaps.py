"""Records the time ranges in which events were lost."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from porchlight.phone_messages import publish_home_change
from porchlight.unlock_events.attribution import LockSnapshot
from porchlight.unlock_events.models import UnlockEvent, UnlockEventGap
from porchlight_gateway.protocol.events import EventGap


@dataclass(frozen=True)
class ReportedGap:
    lock: LockSnapshot
    source_id: str
    record: EventGap
    # When the gap first reached the server.
    reported_at: datetime
    # The number of events that precede the gap in its batch.
    event_index: int = 0


def record_gap(session: Session, gap: ReportedGap, next_event_at: datetime | None = None) -> None:
    """Store `gap` once.

    An unknown or implausible end becomes the earlier of `next_event_at` and `gap.reported_at`, and such a
    start the time of the lock's previous event.
    """
    lock, start_at, end_at = gap.lock, gap.record.start_at, gap.record.end_at
    latest_end_at = min(next_event_at or gap.reported_at, gap.reported_at)
    if end_at is None or not lock.bound_at <= end_at <= latest_end_at:
        end_at = latest_end_at
    if start_at is None or not lock.bound_at <= start_at <= end_at:
        start_at = _find_previous_event_time(session, lock, end_at) or lock.bound_at
    session.execute(
        insert(UnlockEventGap)
        .values(
            id=uuid7(),
            home_id=lock.home_id,
            device_id=lock.id,
            source_id=gap.source_id,
            start_at=start_at,
            end_at=end_at,
            lost_event_count=gap.record.lost_event_count,
            device_name=lock.name,
        )
        .on_conflict_do_nothing()
    )
    publish_home_change(session, lock.home_id, "events")


def _find_previous_event_time(session: Session, lock: LockSnapshot, before: datetime) -> datetime | None:
    """Ignore the events that the server wrote, which it also does while the lock is offline."""
    return session.scalar(
        select(func.max(UnlockEvent.at)).where(
            UnlockEvent.device_id == lock.id, UnlockEvent.at < before, UnlockEvent.source_id.is_not(None)
        )
    )
