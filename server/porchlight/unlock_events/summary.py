"""Counts events for each day in the home's time zone."""

from collections import Counter

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.unlock_events.filters import ONE_DAY, EventFilter, compute_day_start
from porchlight.unlock_events.models import UnlockEvent
from porchlight.unlock_events.schemas import MIN_DATE, EventDayResponse, EventSummaryResponse

DEFAULT_DAY_COUNT = 14
MAX_DAY_COUNT = 366


def summarize_events(session: Session, event_filter: EventFilter) -> EventSummaryResponse:
    query, time_zone = event_filter.query, event_filter.time_zone
    today = get_current_time().astimezone(time_zone).date()
    end_date = query.end_date or max(today, query.start_date or MIN_DATE)
    day_count = (end_date - query.start_date).days + 1 if query.start_date else DEFAULT_DAY_COUNT
    dates = [end_date - offset * ONE_DAY for offset in reversed(range(min(day_count, MAX_DAY_COUNT)))]
    rows = session.execute(
        select(UnlockEvent.at, UnlockEvent.result).where(
            *event_filter.build_conditions(),
            UnlockEvent.at >= compute_day_start(dates[0], time_zone),
            UnlockEvent.at < compute_day_start(end_date + ONE_DAY, time_zone),
        )
    )
    counts = Counter((at.astimezone(time_zone).date(), result) for at, result in rows)
    days = [
        EventDayResponse(
            date=day,
            success_count=counts[day, "success"],
            denied_count=counts[day, "denied"],
            unconfirmed_count=counts[day, "unconfirmed"],
        )
        for day in dates
    ]
    return EventSummaryResponse(start_date=dates[0], end_date=end_date, days=days)
