from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from porchlight.phone_messages import HomeMessage
from porchlight.schemas import RequestQuery, ResponseModel
from porchlight.unlock_events.models import DenialReason, EventResult
from porchlight_gateway.protocol.events import EventMethod


class EventPageQuery(RequestQuery):
    limit: int = Field(default=50, ge=1, le=200)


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


class EventPageResponse(ResponseModel):
    items: list[UnlockEventResponse]


class UnlockEventMessage(HomeMessage):
    type: Literal["unlock.event"] = "unlock.event"
    data: UnlockEventResponse
