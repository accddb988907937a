"""Device state reports."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight_gateway.protocol.base import Bolt, LockMode, MethodKind, ProtocolModel

MAX_REPORTS_PER_MESSAGE = 200

Limit = Annotated[int, Field(ge=0, le=65_535)]


class LockCapabilities(ProtocolModel):
    method_kinds: list[MethodKind] = Field(fail_fast=True)
    # The subset of method_kinds whose enrollment a person must start at the lock.
    local_enrollment_kinds: list[MethodKind] = Field(fail_fast=True)
    method_capacity: Limit
    min_password_length: Limit
    max_password_length: Limit


class DeviceState(ProtocolModel):
    """The complete state of a device. None means unknown, or not applicable to the device type."""

    online: bool
    battery: int | None = None
    bolt: Bolt | None = None
    mode: LockMode = "normal"
    jammed: bool = False
    power: bool | None = None
    capabilities: LockCapabilities | None = None


class DeviceReport(ProtocolModel):
    device_id: UUID
    state: DeviceState


class StateMessage(ProtocolModel):
    """A part of the snapshot after the handshake, or a later change."""

    type: Literal["state"] = "state"
    reports: list[DeviceReport] = Field(max_length=MAX_REPORTS_PER_MESSAGE, fail_fast=True)
