"""The part of a home's log that a request selects."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from porchlight.homes.models import Home
from porchlight.unlock_events.schemas import MAX_DATE, MIN_DATE, EventFilterQuery

ONE_DAY = timedelta(days=1)

# The prefix of the columns `..._id` and `..._series_id` by which a query selects.
Scope = Literal["device", "home"]

# A subquery that takes the parameters of an EventFilter. A NULL array matches every series.
# Unlike `= ANY`, `<@` is false instead of NULL for a series without a person.
MATCHING_SERIES_SQL = """
    SELECT id, result FROM unlock_event_series
    WHERE scope_id = :scope_id
        AND coalesce(ARRAY[method] <@ CAST(:methods AS text[]), true)
        AND coalesce(ARRAY[result] <@ CAST(:results AS text[]), true)
        AND coalesce(ARRAY[actor_user_id] <@ CAST(:actor_user_ids AS uuid[]), true)
"""

_TIME_ZONE_QUERY = select(Home.time_zone).where(Home.id == bindparam("home_id"))


@dataclass(frozen=True)
class EventFilter:
    home_id: UUID
    # None selects every lock of the home.
    device_id: UUID | None
    query: EventFilterQuery
    start_at: datetime
    # Exclusive.
    end_at: datetime

    @property
    def scope(self) -> Scope:
        return "device" if self.device_id else "home"

    @property
    def selects_all_series(self) -> bool:
        return not (self.query.method or self.query.result or self.query.actor_user_id)

    def build_parameters(self) -> dict[str, object]:
        return {
            "home_id": self.home_id,
            "scope_id": self.device_id or self.home_id,
            "methods": self.query.method or None,
            "results": self.query.result or None,
            "actor_user_ids": self.query.actor_user_id or None,
            "start_at": self.start_at,
            "end_at": self.end_at,
        }


def create_event_filter(
    session: Session, home_id: UUID, device_id: UUID | None, query: EventFilterQuery
) -> EventFilter:
    # Without dates, the range covers the whole log in any time zone.
    time_zone = load_home_time_zone(session, home_id) if query.start_date or query.end_date else UTC
    start_at = compute_day_start(query.start_date or MIN_DATE, time_zone)
    end_at = compute_day_start((query.end_date or MAX_DATE) + ONE_DAY, time_zone)
    return EventFilter(home_id, device_id, query, start_at, end_at)


def load_home_time_zone(session: Session, home_id: UUID) -> ZoneInfo:
    return ZoneInfo(session.connection().scalars(_TIME_ZONE_QUERY, {"home_id": home_id}).one())


def compute_day_start(day: date, time_zone: tzinfo) -> datetime:
    """Return the first instant of `day` in UTC, also where a DST change skips or repeats midnight."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)
