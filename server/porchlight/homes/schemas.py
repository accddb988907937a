from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.members.models import Role
from porchlight.patch_fields import Omittable
from porchlight.request_ids import RequestId
from porchlight.schemas import NormalizedName, RequestBody, ResponseModel
from porchlight.time_zones import TimeZoneName

HomeName = Annotated[str, Field(min_length=1, max_length=40), NormalizedName]


class CreateHomeBody(RequestBody):
    name: HomeName
    time_zone: TimeZoneName
    request_id: RequestId = None


class UpdateHomeBody(RequestBody):
    name: Omittable[HomeName] = None
    time_zone: Omittable[TimeZoneName] = None


class HomeResponse(ResponseModel):
    """A home with the requesting user's role and access window."""

    id: UUID
    name: str
    owner_id: UUID
    time_zone: str
    created_at: datetime
    role: Role
    can_manage: bool
    access_start: datetime | None
    access_end: datetime | None


class HomeListResponse(ResponseModel):
    items: list[HomeResponse]
