"""Computes a timer's occurrences. The app's src/domain/timerRuns.ts passes the same test vectors."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from functools import cache

import pendulum

from porchlight.timers.models import Timer

ONE_DAY = timedelta(days=1)
ONE_MINUTE = timedelta(minutes=1)

# pendulum reads a zone's file again once the last reference to the zone is gone.
load_time_zone = cache(pendulum.Timezone)


def iterate_runs(timer: Timer, after: datetime) -> Iterator[datetime]:
    """Yield the occurrences later than `after` in UTC, regardless of `timer.enabled`."""
    time_zone = load_time_zone(timer.time_zone)
    time_of_day = time.fromisoformat(timer.time_of_day)
    # A DST gap that ends at midnight moves the previous day's run into the day of `after`.
    day = max(timer.start_date, time_zone.convert(after).date() - ONE_DAY)
    while timer.end_date is None or day <= timer.end_date:
        if _matches_repeat(timer, day):
            run_at = _resolve_local_time(datetime.combine(day, time_of_day), time_zone)
            if run_at > after:
                yield run_at
        day += ONE_DAY


def find_next_run(timer: Timer, after: datetime) -> datetime | None:
    return next(iterate_runs(timer, after), None)


def _matches_repeat(timer: Timer, day: date) -> bool:
    match timer.repeat:
        case "daily":
            return True
        case "weekly":
            return day.isoweekday() in timer.weekdays
        case "monthly":
            return day.day in timer.month_days


def _resolve_local_time(local_time: datetime, time_zone: pendulum.Timezone) -> datetime:
    """Return the first occurrence of a repeated `local_time`, or the first minute after a skipped one."""
    # With fold=0, convert() selects the first occurrence, and changes the clock reading only in a gap.
    while (resolved_time := time_zone.convert(local_time)).replace(tzinfo=None) != local_time:
        local_time += ONE_MINUTE
    return resolved_time.astimezone(UTC)
