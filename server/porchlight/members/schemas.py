from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field
from pydantic.config import JsonDict

from porchlight.members.models import AssignableRole, MembershipStatus, Role
from porchlight.schemas import IdPath, RequestBody, ResponseModel
from porchlight_gateway.protocol.base import MethodKind

MIN_ACCESS_YEAR = 2000
MAX_ACCESS_YEAR = 2100


def normalize_access_time(value: datetime) -> datetime:
    if not MIN_ACCESS_YEAR <= value.year <= MAX_ACCESS_YEAR:
        raise ValueError(f"Choose a date between the years {MIN_ACCESS_YEAR} and {MAX_ACCESS_YEAR}")
    return value.astimezone(UTC)


def omit_default(field_schema: JsonDict) -> None:
    del field_schema["default"]


AccessTime = Annotated[AwareDatetime, AfterValidator(normalize_access_time)]


class GrantPath(IdPath):
    lock_id: UUID = Field(alias="lockId")


class UpdateMembershipBody(RequestBody):
    """An omitted field keeps its value. A null `accessStart` or `accessEnd` removes that limit."""

    # Only the fields in `model_fields_set` are read.
    role: AssignableRole = Field(default="member", json_schema_extra=omit_default)
    granted_lock_ids: list[UUID] = Field(default_factory=list)
    access_start: AccessTime | None = None
    access_end: AccessTime | None = None


class RevokeMembershipBody(RequestBody):
    delete_method_ids: list[UUID] = Field(
        default_factory=list, description="Which of the member's `createdPasswords` to delete as well."
    )


class MembershipResponse(ResponseModel):
    """The `can...` fields say what the requesting user may do to this membership."""

    id: UUID
    home_id: UUID
    user_id: UUID
    display_name: str
    role: Role
    granted_lock_ids: list[UUID]
    access_start: datetime | None
    access_end: datetime | None
    status: MembershipStatus
    created_at: datetime
    can_edit: bool
    can_revoke: bool
    can_transfer_ownership: bool


class MembershipListResponse(ResponseModel):
    items: list[MembershipResponse]


class MemberMethodResponse(ResponseModel):
    id: UUID
    device_id: UUID
    device_name: str
    kind: MethodKind
    label: str
    holder_user_id: UUID | None
    holder_name: str | None
    can_delete: bool


class MemberMethodListResponse(ResponseModel):
    held_methods: list[MemberMethodResponse]
    created_passwords: list[MemberMethodResponse] = Field(
        description="Created by the member for another holder or for none. Empty if a member requests it."
    )
