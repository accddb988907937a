"""Reads the log one page at a time, newest first."""

from sqlalchemy.orm import Session

from porchlight.unlock_events.cursors import SortKey, decode_cursor, encode_cursor
from porchlight.unlock_events.filters import EventFilter
from porchlight.unlock_events.queries import list_events, list_gaps
from porchlight.unlock_events.schemas import EventPageResponse


def read_page(
    session: Session, event_filter: EventFilter, cursor: str | None, limit: int
) -> EventPageResponse:
    """Return the events that follow `cursor`, and the gaps that sort between it and the next cursor."""
    previous_key = None if cursor is None else decode_cursor(cursor)
    events = list_events(session, event_filter, previous_key, limit + 1)
    items = events[:limit]
    next_key = SortKey(items[-1].at, items[-1].id) if len(events) > limit else None
    gaps = list_gaps(
        session,
        event_filter,
        after_at=next_key.at if next_key else None,
        until_at=previous_key.at if previous_key else None,
    )
    return EventPageResponse(
        items=items, next_cursor=encode_cursor(next_key) if next_key else None, gaps=gaps
    )
