"""Reads the events and gaps that match a filter, newest first.

Only one index can serve each scan of the events, so neither outdated statistics nor a prepared statement's
generic plan make a page read the whole log.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import NamedTuple, get_args
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import TextualSelect, column, text
from sqlalchemy.orm import Session

from porchlight.unlock_events.cursors import SortKey
from porchlight.unlock_events.filters import MATCHING_SERIES_SQL, EventFilter, Scope
from porchlight.unlock_events.schemas import EventGapResponse, UnlockEventResponse

_MIN_UUID = UUID(int=0)
_COLUMN_NAMES = tuple(UnlockEventResponse.model_fields)
_events_adapter = TypeAdapter(list[UnlockEventResponse])


class EventCount(NamedTuple):
    event_count: int
    last_received_at: datetime


def _build_scoped_queries(
    template: str, column_names: Sequence[str] = _COLUMN_NAMES
) -> dict[Scope, TextualSelect]:
    """Without declared columns, SQLAlchemy would rebuild the result's metadata for each execution."""
    fragments = {
        "columns": ", ".join(column_names),
        "matching_series": MATCHING_SERIES_SQL,
        "is_in_range": "at >= :start_at AND (at, id) < (:before_at, :before_id)",
        "newest_first": "ORDER BY at DESC, id DESC",
        # With a constant limit above its row estimate, the planner reads and sorts the entire range.
        "limit": "(SELECT CAST(:limit AS int))",
    }
    return {
        scope: text(template.format(scope=scope, **fragments)).columns(*map(column, column_names))
        for scope in get_args(Scope)
    }


_ALL_SERIES_QUERIES = _build_scoped_queries("""
    SELECT {columns} FROM unlock_events
    WHERE {scope}_id = :scope_id AND {is_in_range}
    {newest_first} LIMIT {limit}
""")

# Merges the newest index entries of each matching series, then reads only the rows that it returns.
# A broad filter has many series, but fills a page from the newest events, which bounds the scan of each.
_MATCHING_SERIES_QUERIES = _build_scoped_queries("""
    WITH series AS ({matching_series}), page_end AS (
        SELECT at FROM (
            SELECT at, id, {scope}_series_id AS series_id FROM unlock_events
            WHERE {scope}_id = :scope_id AND {is_in_range}
            {newest_first} LIMIT 5 * {limit}
        ) AS newest_event
        WHERE series_id = ANY(ARRAY(SELECT id FROM series))
        {newest_first} OFFSET {limit} LIMIT 1
    ), page_key AS (
        SELECT key.id FROM series, LATERAL (
            SELECT at, id FROM unlock_events
            WHERE {scope}_series_id = series.id AND {is_in_range}
                AND at >= coalesce((SELECT at FROM page_end), :start_at)
            {newest_first} LIMIT {limit}
        ) AS key
        {newest_first} LIMIT {limit}
    )
    SELECT event.*
    FROM page_key, LATERAL (SELECT {columns} FROM unlock_events WHERE id = page_key.id LIMIT 1) AS event
    {newest_first}
""")

_COUNT_QUERIES = _build_scoped_queries(
    """
    SELECT count(*), max(received_at) FROM unlock_events
    WHERE {scope}_series_id = ANY(ARRAY(SELECT id FROM ({matching_series}) AS series))
        AND at >= :start_at AND at < :end_at
""",
    EventCount._fields,
)

_GAP_QUERIES = _build_scoped_queries(
    """
    SELECT {columns} FROM unlock_event_gaps
    WHERE home_id = :home_id AND {scope}_id = :scope_id AND start_at < :end_at AND end_at >= :start_at
        AND end_at > coalesce(:after_at, timestamptz '-infinity')
        AND end_at <= coalesce(:until_at, timestamptz 'infinity')
    ORDER BY end_at DESC, id DESC
""",
    tuple(EventGapResponse.model_fields),
)


def list_events(
    session: Session, event_filter: EventFilter, before: SortKey | None, limit: int
) -> list[UnlockEventResponse]:
    """Return the newest `limit` matching events that sort before `before`."""
    range_end = SortKey(event_filter.end_at, _MIN_UUID)
    before_at, before_id = min(before or range_end, range_end)
    queries = _ALL_SERIES_QUERIES if event_filter.selects_all_series else _MATCHING_SERIES_QUERIES
    parameters = {"before_at": before_at, "before_id": before_id, "limit": limit}
    rows = session.execute(queries[event_filter.scope], event_filter.build_parameters() | parameters).all()
    # Pydantic reads a dict several times faster than a row's attributes.
    return _events_adapter.validate_python([dict(zip(_COLUMN_NAMES, row, strict=True)) for row in rows])


def count_events(session: Session, event_filter: EventFilter) -> EventCount:
    query = _COUNT_QUERIES[event_filter.scope]
    event_count, last_received_at = session.execute(query, event_filter.build_parameters()).one()
    return EventCount(event_count, last_received_at or datetime.min.replace(tzinfo=UTC))


def list_gaps(
    session: Session,
    event_filter: EventFilter,
    after_at: datetime | None = None,
    until_at: datetime | None = None,
) -> list[EventGapResponse]:
    """Return the gaps that overlap the filter's range and have `after_at` < end_at <= `until_at`.

    A lost event could have had any method, result or person, so those filters exclude no gap.
    """
    parameters = event_filter.build_parameters() | {"after_at": after_at, "until_at": until_at}
    rows = session.execute(_GAP_QUERIES[event_filter.scope], parameters)
    return [EventGapResponse.model_validate(row) for row in rows]
