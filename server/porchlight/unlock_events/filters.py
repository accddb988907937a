"""The part of a home's log that a request selects."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlalchemy.orm import QueryableAttribute

from porchlight.unlock_events.models import UnlockEvent
from porchlight.unlock_events.schemas import MAX_DATE, MIN_DATE, EventFilterQuery

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class EventFilter:
    home_id: UUID
    # None selects every lock of the home.
    device_id: UUID | None
    time_zone: ZoneInfo
    query: EventFilterQuery

    @property
    def start_at(self) -> datetime:
        return compute_day_start(self.query.start_date or MIN_DATE, self.time_zone)

    @property
    def end_at(self) -> datetime:
        """Exclusive."""
        return compute_day_start((self.query.end_date or MAX_DATE) + ONE_DAY, self.time_zone)

    def build_conditions(self) -> list[ColumnElement[bool]]:
        values_by_column: dict[QueryableAttribute[object], Sequence[object]] = {
            UnlockEvent.home_id: [self.home_id],
            UnlockEvent.device_id: [self.device_id] if self.device_id else [],
            UnlockEvent.method: self.query.method,
            UnlockEvent.result: self.query.result,
            UnlockEvent.actor_user_id: self.query.actor_user_id,
        }
        return [column.in_(values) for column, values in values_by_column.items() if values]


def compute_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the first instant of `day`, also where a DST change skips or repeats midnight."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)
