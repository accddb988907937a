from uuid import UUID

from porchlight.schemas import ResponseModel


class RoomResponse(ResponseModel):
    id: UUID
    home_id: UUID
    name: str
    sort_order: int


class RoomListResponse(ResponseModel):
    items: list[RoomResponse]
