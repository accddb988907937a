"""Counts events for each day in the home's time zone."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, date
from functools import lru_cache
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.unlock_events.filters import (
    MATCHING_SERIES_SQL,
    ONE_DAY,
    EventFilter,
    compute_day_start,
    load_home_time_zone,
)
from porchlight.unlock_events.models import BUCKET_DURATION, BUCKETS_PER_DAY, EventResult
from porchlight.unlock_events.schemas import EventDayResponse, EventFilterQuery, EventSummaryResponse

DEFAULT_DAY_COUNT = 14
MAX_DAY_COUNT = 366


class DaySegment(NamedTuple):
    """The buckets of `utc_date` that lie on `local_date`. `end_bucket` is exclusive."""

    local_date: date
    utc_date: date
    start_bucket: int
    end_bucket: int


def summarize_events(session: Session, event_filter: EventFilter) -> EventSummaryResponse:
    time_zone = load_home_time_zone(session, event_filter.home_id)
    dates = _list_dates(event_filter.query, today=get_current_time().astimezone(time_zone).date())
    segments = [segment for day in dates for segment in _split_at_utc_midnight(day, time_zone)]
    counts = _count_events(session, event_filter, segments)
    days = [
        EventDayResponse(
            date=day,
            success_count=counts[day, "success"],
            denied_count=counts[day, "denied"],
            unconfirmed_count=counts[day, "unconfirmed"],
        )
        for day in dates
    ]
    return EventSummaryResponse(start_date=dates[0], end_date=dates[-1], days=days)


def _count_events(
    session: Session, event_filter: EventFilter, segments: Sequence[DaySegment]
) -> defaultdict[tuple[date, EventResult], int]:
    """Return the number of matching events by local date and result."""
    counts: defaultdict[tuple[date, EventResult], int] = defaultdict(int)
    # A date that the time zone skipped has no segment.
    if not segments:
        return counts
    buckets = sorted(
        {bucket for segment in segments for bucket in (segment.start_bucket, segment.end_bucket)}
    )
    date_range = {"start_date": segments[0].utc_date, "end_date": segments[-1].utc_date}
    rows = session.execute(
        _build_histogram_query(tuple(buckets)), event_filter.build_parameters() | date_range
    )
    segments_by_utc_date = {key: list(group) for key, group in groupby(segments, attrgetter("utc_date"))}
    column_indexes = {bucket: index for index, bucket in enumerate(buckets)}
    for utc_date, result, *sums in rows.all():
        for local_date, _, start_bucket, end_bucket in segments_by_utc_date[utc_date]:
            counts[local_date, result] += (
                sums[column_indexes[end_bucket]] - sums[column_indexes[start_bucket]]
            )
    return counts


@lru_cache
def _build_histogram_query(buckets: tuple[int, ...]) -> TextClause:
    """Select a UTC date, a result, and for each of `buckets` the number of events that precede it.

    SQL arrays start at index 1. OFFSET 0 keeps the arrays out of the rows that GROUP BY may sort.
    """
    elements = ", ".join(f"cumulative_counts[{bucket + 1}] AS count_{bucket}" for bucket in buckets)
    sums = ", ".join(f"sum(count_{bucket})" for bucket in buckets)
    return text(f"""
        SELECT utc_date, result, {sums}
        FROM (
            SELECT utc_date, result, {elements}
            FROM ({MATCHING_SERIES_SQL}) AS series
            JOIN unlock_event_histograms ON series_id = series.id
            WHERE utc_date BETWEEN :start_date AND :end_date
            OFFSET 0
        ) AS histogram
        GROUP BY utc_date, result
    """)


def _list_dates(query: EventFilterQuery, today: date) -> list[date]:
    end_date = query.end_date or max(today, query.start_date or today)
    day_count = (end_date - query.start_date).days + 1 if query.start_date else DEFAULT_DAY_COUNT
    return [end_date - offset * ONE_DAY for offset in reversed(range(min(day_count, MAX_DAY_COUNT)))]


@lru_cache(maxsize=10 * MAX_DAY_COUNT)
def _split_at_utc_midnight(local_date: date, time_zone: ZoneInfo) -> Sequence[DaySegment]:
    start_at = compute_day_start(local_date, time_zone)
    end_at = compute_day_start(local_date + ONE_DAY, time_zone)
    utc_midnight = compute_day_start(start_at.date(), UTC)
    segments = []
    while utc_midnight < end_at:
        segment = DaySegment(
            local_date=local_date,
            utc_date=utc_midnight.date(),
            start_bucket=max((start_at - utc_midnight) // BUCKET_DURATION, 0),
            end_bucket=min((end_at - utc_midnight) // BUCKET_DURATION, BUCKETS_PER_DAY),
        )
        segments.append(segment)
        utc_midnight += ONE_DAY
    return segments
