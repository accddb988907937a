"""Streams the matching events and gaps as CSV, newest first."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.unlock_events.csv_format import HEADER, format_rows
from porchlight.unlock_events.filters import EventFilter
from porchlight.unlock_events.pages import read_page
from porchlight.unlock_events.schemas import EventPageResponse

EVENTS_PER_CHUNK = 2000


@dataclass(frozen=True)
class CsvExport:
    file_name: str
    row_count: int
    chunks: Iterator[bytes]


def create_export(session: Session, event_filter: EventFilter) -> CsvExport:
    today = get_current_time().astimezone(event_filter.time_zone).date()
    row_count = sum(len(page.items) + len(page.gaps) for page in _read_pages(session, event_filter))
    return CsvExport(f"unlock-log-{today}.csv", row_count, _generate_chunks(session, event_filter))


def _generate_chunks(session: Session, event_filter: EventFilter) -> Iterator[bytes]:
    yield HEADER
    for page in _read_pages(session, event_filter):
        yield format_rows([*page.gaps, *page.items], event_filter.time_zone)


def _read_pages(session: Session, event_filter: EventFilter) -> Iterator[EventPageResponse]:
    cursor = None
    while True:
        with session:
            page = read_page(session, event_filter, cursor, EVENTS_PER_CHUNK)
        yield page
        if not (cursor := page.next_cursor):
            return
