from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from porchlight.phone_messages import HomeMessage
from porchlight.schemas import RequestQuery, ResponseModel
from porchlight.unlock_events.models import DenialReason, EventResult
from porchlight_gateway.protocol.events import EventMethod

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2999, 12, 31)

FilterDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]


class EventFilterQuery(RequestQuery):
    """An event matches any value of a repeated parameter. Dates are inclusive, in the home's time zone."""

    method: list[EventMethod] = Field(default_factory=list)
    actor_user_id: list[UUID] = Field(default_factory=list)
    result: list[EventResult] = Field(default_factory=list)
    start_date: FilterDate | None = None
    end_date: FilterDate | None = None

    @field_validator("end_date")
    @classmethod
    def reject_reversed_range(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError("Choose an end date on or after the start date")
        return end_date


class HomeEventFilterQuery(EventFilterQuery):
    device_id: UUID | None = None


class EventPageQuery(EventFilterQuery):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = None


class HomeEventPageQuery(EventPageQuery, HomeEventFilterQuery):
    pass


class UnlockEventResponse(ResponseModel):
    id: UUID
    home_id: UUID
    device_id: UUID
    at: datetime
    received_at: datetime
    is_time_approximate: bool
    method: EventMethod
    result: EventResult
    reason: DenialReason | None
    actor_user_id: UUID | None
    actor_name: str | None
    method_id: UUID | None
    method_label: str | None
    device_name: str
    room_name: str | None


class EventGapResponse(ResponseModel):
    id: UUID
    device_id: UUID
    device_name: str
    start_at: datetime
    end_at: datetime
    lost_event_count: int | None


class EventPageResponse(ResponseModel):
    """Both lists are newest first. A gap precedes the first event whose `at` is before its `endAt`."""

    items: list[UnlockEventResponse]
    next_cursor: str | None
    gaps: list[EventGapResponse]


class EventDayResponse(ResponseModel):
    date: date
    success_count: int
    denied_count: int
    unconfirmed_count: int


class EventSummaryResponse(ResponseModel):
    start_date: date
    end_date: date
    days: list[EventDayResponse]


class LockOptionResponse(ResponseModel):
    id: UUID
    name: str
    bound_at: datetime
    removed_at: datetime | None


class MemberOptionResponse(ResponseModel):
    user_id: UUID
    display_name: str
    is_former: bool


class EventFilterOptionsResponse(ResponseModel):
    locks: list[LockOptionResponse]
    members: list[MemberOptionResponse]


class UnlockEventMessage(HomeMessage):
    type: Literal["unlock.event"] = "unlock.event"
    data: UnlockEventResponse
