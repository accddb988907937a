"""Records the time ranges in which events were lost."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from porchlight.phone_messages import publish_home_change
from porchlight.unlock_events.attribution import LockSnapshot
from porchlight.unlock_events.models import UnlockEvent, UnlockEventGap
from porchlight_gateway.protocol.events import EventGap


def record_gap(
    session: Session, lock: LockSnapshot, source_id: str, gap: EventGap, received_at: datetime
) -> None:
    """Store `gap` once. An unknown or implausible bound is replaced by the widest possible one."""
    end_at = gap.end_at if gap.end_at and lock.bound_at <= gap.end_at <= received_at else received_at
    if gap.start_at and lock.bound_at <= gap.start_at <= end_at:
        start_at = gap.start_at
    else:
        start_at = _find_previous_event_time(session, lock, end_at) or lock.bound_at
    session.execute(
        insert(UnlockEventGap)
        .values(
            id=uuid7(),
            home_id=lock.home_id,
            device_id=lock.id,
            source_id=source_id,
            start_at=start_at,
            end_at=end_at,
            lost_event_count=gap.lost_event_count,
            device_name=lock.name,
        )
        .on_conflict_do_nothing()
    )
    publish_home_change(session, lock.home_id, "events")


def _find_previous_event_time(session: Session, lock: LockSnapshot, before: datetime) -> datetime | None:
    return session.scalar(
        select(func.max(UnlockEvent.at)).where(
            UnlockEvent.device_id == lock.id, UnlockEvent.at <= before, UnlockEvent.source_id.is_not(None)
        )
    )
