from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.phone_messages import HomeMessage
from porchlight.schemas import NormalizedCode, NormalizedName, RequestBody, RequestQuery, ResponseModel
from porchlight.unlock_methods.models import FailureReason, MethodStatus
from porchlight_gateway.protocol.base import MethodKind


class CreateMethodBody(RequestBody):
    kind: MethodKind
    label: Annotated[str, Field(min_length=1, max_length=30), NormalizedName]
    holder_user_id: UUID | None = None
    password: Annotated[str | None, NormalizedCode] = Field(
        default=None, repr=False, description="6 to 10 digits, or the lock's narrower limits."
    )


class MethodListQuery(RequestQuery):
    status: list[MethodStatus] = Field(
        default_factory=list,
        description="By default, all methods except deleted ones whose removal the lock has confirmed.",
    )


class EnrollmentResponse(ResponseModel):
    expires_at: datetime
    completed_scan_count: int
    required_scan_count: int | None = Field(description="Null until the lock asks for a scan.")


class MethodResponse(ResponseModel):
    id: UUID
    device_id: UUID
    kind: MethodKind
    label: str
    holder_user_id: UUID | None
    holder_name: str | None
    slot: int
    status: MethodStatus
    created_at: datetime
    last_used_at: datetime | None = Field(description="The latest successful unlock.")
    is_external: bool = Field(description="Added at the lock or by another app.")
    is_removal_pending: bool = Field(description="The lock has not yet confirmed the removal.")
    is_disable_pending: bool = Field(
        description="It is outside its holder's access window, but the lock has not confirmed disabling it."
    )
    failure_reason: FailureReason | None
    enrollment: EnrollmentResponse | None = Field(description="Set while the method is pending.")
    can_delete: bool


class MethodLimitsResponse(ResponseModel):
    kinds: list[MethodKind]
    local_enrollment_kinds: list[MethodKind]
    capacity: int
    used_count: int
    min_password_length: int
    max_password_length: int


class MethodHolderResponse(ResponseModel):
    user_id: UUID
    display_name: str


class MethodListResponse(ResponseModel):
    items: list[MethodResponse]
    limits: MethodLimitsResponse
    holders: list[MethodHolderResponse] = Field(description="Whom the caller may add a method for.")


class MethodProgress(ResponseModel):
    device_id: UUID
    method_id: UUID
    completed_scan_count: int
    required_scan_count: int | None


class MethodMessage(HomeMessage):
    """Has no label or holder, because every member receives it."""

    type: Literal["method.confirmed", "method.progress"]
    data: MethodProgress
