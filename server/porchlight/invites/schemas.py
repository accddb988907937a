from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from porchlight.members.models import AssignableRole
from porchlight.schemas import NormalizedCode, RequestBody, ResponseModel


class InviteCodePath(BaseModel):
    code: Annotated[str, NormalizedCode]


class CreateInviteBody(RequestBody):
    home_id: UUID
    role: AssignableRole


class InviteResponse(ResponseModel):
    id: UUID
    code: str | None = Field(description="Null unless the requesting user created the invite.")
    home_id: UUID
    role: AssignableRole
    created_by: UUID
    expires_at: datetime
    used_by: UUID | None


class InviteListResponse(ResponseModel):
    items: list[InviteResponse]
