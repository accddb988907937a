"""Streams the matching events and gaps as CSV, newest first."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session, sessionmaker

from porchlight.clock import get_current_time
from porchlight.database import SessionFactory
from porchlight.unlock_events.csv_format import HEADER, LogRow, format_rows
from porchlight.unlock_events.cursors import SortKey
from porchlight.unlock_events.filters import EventFilter, load_home_time_zone
from porchlight.unlock_events.queries import count_events, list_events, list_gaps
from porchlight.unlock_events.schemas import UnlockEventResponse

ROWS_PER_CHUNK = 500


@dataclass(frozen=True)
class CsvExport:
    file_name: str
    row_count: int
    # An exception must propagate to the WSGI server, which then omits the final chunk of the response.
    chunks: Iterator[bytes]


def create_export(session: Session, event_filter: EventFilter) -> CsvExport:
    """Events that are received during the download are left out, so that `row_count` stays true."""
    time_zone = load_home_time_zone(session, event_filter.home_id)
    event_count, last_received_at = count_events(session, event_filter)
    all_events = _read_events(sessionmaker(session.get_bind()), event_filter)
    events = (event for event in all_events if event.received_at <= last_received_at)
    gaps = list_gaps(session, event_filter)
    rows: Iterator[LogRow] = heapq.merge(events, gaps, key=_get_sort_time, reverse=True)
    return CsvExport(
        file_name=f"unlock-log-{get_current_time().astimezone(time_zone).date()}.csv",
        row_count=event_count + len(gaps),
        chunks=_generate_chunks(rows, time_zone),
    )


def _read_events(session_factory: SessionFactory, event_filter: EventFilter) -> Iterator[UnlockEventResponse]:
    before = None
    while True:
        # Closing the session returns its connection to the pool while the client reads the chunk.
        with session_factory.begin() as session:
            events = list_events(session, event_filter, before, ROWS_PER_CHUNK)
        yield from events
        if len(events) < ROWS_PER_CHUNK:
            return
        before = SortKey(events[-1].at, events[-1].id)


def _get_sort_time(row: LogRow) -> datetime:
    return row.at if isinstance(row, UnlockEventResponse) else row.end_at


def _generate_chunks(rows: Iterator[LogRow], time_zone: ZoneInfo) -> Iterator[bytes]:
    yield HEADER
    while chunk := format_rows(islice(rows, ROWS_PER_CHUNK), time_zone):
        yield chunk
