"""Counts events for each day in the home's time zone."""

from collections.abc import Sequence
from datetime import UTC, date
from functools import lru_cache
from typing import TypedDict
from zoneinfo import ZoneInfo

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.unlock_events.filters import (
    MATCHING_SERIES_SQL,
    ONE_DAY,
    EventFilter,
    compute_day_start,
    load_time_zone,
)
from porchlight.unlock_events.models import BUCKET_DURATION, BUCKETS_PER_DAY
from porchlight.unlock_events.schemas import EventDayResponse, EventFilterQuery, EventSummaryResponse

DEFAULT_DAY_COUNT = 14
MAX_DAY_COUNT = 366

# SQL arrays start at index 1. OFFSET 0 keeps the arrays out of the rows that GROUP BY may sort.
_DAY_COUNTS_QUERY = text(f"""
    SELECT local_date,
        coalesce(sum(event_count) FILTER (WHERE result = 'success'), 0),
        coalesce(sum(event_count) FILTER (WHERE result = 'denied'), 0),
        coalesce(sum(event_count) FILTER (WHERE result = 'unconfirmed'), 0)
    FROM (
        SELECT local_date, result,
            cumulative_counts[end_bucket + 1] - cumulative_counts[start_bucket + 1] AS event_count
        FROM ({MATCHING_SERIES_SQL}) AS series
        JOIN unlock_event_histograms ON series_id = series.id
        JOIN json_to_recordset(CAST(:segments AS json))
            AS segment (local_date date, utc_date date, start_bucket int, end_bucket int) USING (utc_date)
        WHERE utc_date BETWEEN :start_date - 1 AND :end_date + 1
        OFFSET 0
    ) AS segment_count
    GROUP BY local_date
""")


class DaySegment(TypedDict):
    """The buckets of `utc_date` that lie on `local_date`. `end_bucket` is exclusive."""

    local_date: date
    utc_date: date
    start_bucket: int
    end_bucket: int


def summarize_events(session: Session, event_filter: EventFilter) -> EventSummaryResponse:
    time_zone = load_time_zone(session, event_filter.home_id)
    dates = _list_dates(event_filter.query, today=get_current_time().astimezone(time_zone).date())
    segments = [segment for day in dates for segment in _split_at_utc_midnight(day, time_zone)]
    parameters = {"segments": to_json(segments).decode(), "start_date": dates[0], "end_date": dates[-1]}
    rows = session.execute(_DAY_COUNTS_QUERY, event_filter.build_parameters() | parameters).all()
    counts_by_date = {day: counts for day, *counts in rows}
    days = [_build_day(day, *counts_by_date.get(day, (0, 0, 0))) for day in dates]
    return EventSummaryResponse(start_date=dates[0], end_date=dates[-1], days=days)


def _build_day(day: date, success_count: int, denied_count: int, unconfirmed_count: int) -> EventDayResponse:
    return EventDayResponse(
        date=day, success_count=success_count, denied_count=denied_count, unconfirmed_count=unconfirmed_count
    )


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
