from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.patch_fields import Omittable
from porchlight.schemas import NormalizedName, RequestBody, ResponseModel

MAX_ROOMS_PER_HOME = 50

RoomName = Annotated[str, Field(min_length=1, max_length=30), NormalizedName]
SortOrder = Annotated[int, Field(strict=True, ge=0, le=MAX_ROOMS_PER_HOME - 1)]


class CreateRoomBody(RequestBody):
    name: RoomName


class UpdateRoomBody(RequestBody):
    """`sortOrder` moves the room to that index and shifts the others. An index past the end means last."""

    name: Omittable[RoomName] = None
    sort_order: Omittable[SortOrder] = None


class RoomResponse(ResponseModel):
    id: UUID
    home_id: UUID
    name: str
    sort_order: int


class RoomListResponse(ResponseModel):
    items: list[RoomResponse]
