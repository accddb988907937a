import re
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.patch_fields import Omittable
from porchlight.request_ids import RequestId
from porchlight.schemas import RequestBody, ResponseModel, SupportedYear
from porchlight.time_zones import TimeZoneName
from porchlight.timers.models import RunStatus, TimerAction, TimerRepeat
from porchlight.unicode_text import fold_code

TIME_OF_DAY_PATTERN = re.compile(r"([01]?[0-9]|2[0-3])[:.]([0-5][0-9])")


def normalize_time_of_day(value: str) -> str:
    match = TIME_OF_DAY_PATTERN.fullmatch(fold_code(value))
    if match is None:
        raise ValueError("Enter a time from 00:00 to 23:59")
    return f"{match[1]:0>2}:{match[2]}"


SortedSet = AfterValidator(lambda values: sorted(set(values)))
TimeOfDay = Annotated[str, AfterValidator(normalize_time_of_day)]
Weekdays = Annotated[list[Annotated[int, Field(strict=True, ge=1, le=7)]], Field(fail_fast=True), SortedSet]
MonthDays = Annotated[list[Annotated[int, Field(strict=True, ge=1, le=31)]], Field(fail_fast=True), SortedSet]
TimerDate = Annotated[date, SupportedYear]


class CreateTimerBody(RequestBody):
    """`timeZone` defaults to the home's, and `startDate` to today in the timer's zone."""

    action: TimerAction
    time_of_day: TimeOfDay
    repeat: TimerRepeat
    weekdays: Weekdays = Field(default_factory=list)
    month_days: MonthDays = Field(default_factory=list)
    start_date: TimerDate | None = None
    end_date: TimerDate | None = None
    time_zone: TimeZoneName | None = None
    enabled: bool = True
    request_id: RequestId = None


class UpdateTimerBody(RequestBody):
    """An omitted field keeps its value. Only `endDate` can be null."""

    action: Omittable[TimerAction] = None
    time_of_day: Omittable[TimeOfDay] = None
    repeat: Omittable[TimerRepeat] = None
    weekdays: Omittable[Weekdays] = None
    month_days: Omittable[MonthDays] = None
    start_date: Omittable[TimerDate] = None
    end_date: TimerDate | None = None
    time_zone: Omittable[TimeZoneName] = None
    enabled: Omittable[bool] = None


class TimerResponse(ResponseModel):
    """`nextRunAt` is null for a disabled or ended timer. `lastRunAt` is the time for which a run was set."""

    id: UUID
    device_id: UUID
    action: TimerAction
    time_of_day: str
    repeat: TimerRepeat
    weekdays: list[int]
    month_days: list[int]
    start_date: date
    end_date: date | None
    time_zone: str
    enabled: bool
    next_run_at: datetime | None
    last_run_at: datetime | None
    last_run_status: RunStatus | None


class TimerListResponse(ResponseModel):
    items: list[TimerResponse]
    max_timers_per_switch: int
