"""Reads the log one page at a time, newest first."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from porchlight.unlock_events.cursors import SortKey, decode_cursor, encode_cursor
from porchlight.unlock_events.filters import EventFilter
from porchlight.unlock_events.models import UnlockEvent, UnlockEventGap
from porchlight.unlock_events.schemas import EventPageResponse


def read_page(
    session: Session, event_filter: EventFilter, cursor: str | None, limit: int
) -> EventPageResponse:
    before = SortKey(event_filter.end_at, UUID(int=0))
    gaps = (
        select(UnlockEventGap)
        .order_by(UnlockEventGap.end_at.desc(), UnlockEventGap.id.desc())
        .where(
            UnlockEventGap.home_id == event_filter.home_id,
            UnlockEventGap.start_at < event_filter.end_at,
            UnlockEventGap.end_at >= event_filter.start_at,
        )
    )
    if event_filter.device_id:
        gaps = gaps.filter_by(device_id=event_filter.device_id)
    if cursor:
        before = min(before, decode_cursor(cursor))
        gaps = gaps.where(UnlockEventGap.end_at < before.at)
    events = session.scalars(
        select(UnlockEvent)
        .where(*event_filter.build_conditions(), UnlockEvent.at >= event_filter.start_at)
        .where(tuple_(UnlockEvent.at, UnlockEvent.id) < before)
        .order_by(UnlockEvent.at.desc(), UnlockEvent.id.desc())
        .limit(limit + 1)
    ).all()
    next_cursor = None
    if len(events) > limit:
        last_event = events[limit - 1]
        next_cursor = encode_cursor(SortKey(last_event.at, last_event.id))
        gaps = gaps.where(UnlockEventGap.end_at >= last_event.at)
    return EventPageResponse(items=events[:limit], next_cursor=next_cursor, gaps=session.scalars(gaps).all())
