from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from porchlight.members.models import AssignableRole, MembershipStatus, Role
from porchlight.patch_fields import Omittable
from porchlight.schemas import IdPath, RequestBody, ResponseModel, SupportedYear
from porchlight_gateway.protocol.base import MethodKind

AccessTime = Annotated[AwareDatetime, SupportedYear, AfterValidator(lambda value: value.astimezone(UTC))]


class GrantPath(IdPath):
    lock_id: UUID = Field(alias="lockId")


class UpdateMembershipBody(RequestBody):
    """An omitted field keeps its value. A null `accessStart` or `accessEnd` removes that limit."""

    role: Omittable[AssignableRole] = None
    granted_lock_ids: Omittable[list[UUID]] = None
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
