from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from porchlight.invites.codes import CODE_ALPHABET, CODE_LENGTH
from porchlight.members.models import AssignableRole
from porchlight.schemas import NormalizedCode, RequestBody, ResponseModel

InviteCode = Annotated[str, Field(max_length=CODE_LENGTH, pattern=f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$")]


class InviteCodePath(BaseModel):
    code: Annotated[str, NormalizedCode]


class CreateInviteBody(RequestBody):
    home_id: UUID
    role: AssignableRole


class InviteResponse(ResponseModel):
    id: UUID
    code: InviteCode | None = Field(description="Null unless the requesting user created the invite.")
    home_id: UUID
    role: AssignableRole
    created_by: UUID
    expires_at: datetime
    used_by: UUID | None


class InviteListResponse(ResponseModel):
    items: list[InviteResponse]
