from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.patch_fields import Omittable
from porchlight.permissions import UnlockRestriction
from porchlight.phone_messages import HomeMessage
from porchlight.schemas import NormalizedName, RequestBody, ResponseModel
from porchlight_gateway.protocol.base import Bolt, DeviceType, LockMode

DeviceMessageType = Literal["lock.state", "switch.state", "device.online"]
DeviceName = Annotated[str, Field(min_length=1, max_length=30), NormalizedName]


class UpdateDeviceBody(RequestBody):
    """A `roomId` of null makes the device unassigned."""

    name: Omittable[DeviceName] = None
    room_id: UUID | None = None


class LockState(ResponseModel):
    """`bolt` is null while the lock does not know its position."""

    bolt: Bolt | None
    mode: LockMode
    jammed: bool
    updated_at: datetime


class SwitchState(ResponseModel):
    power: bool
    updated_at: datetime


class ReportedState(ResponseModel):
    """Of two states of a device, the one with the higher `stateVersion` is newer."""

    online: bool
    battery: int | None
    last_seen_at: datetime
    lock_state: LockState | None
    switch_state: SwitchState | None
    state_version: int


class DeviceResponse(ReportedState):
    """A device with the requesting user's permissions."""

    id: UUID
    home_id: UUID
    room_id: UUID | None
    type: DeviceType
    name: str
    hardware_id: str
    can_manage: bool
    can_unlock: bool
    unlock_restriction: UnlockRestriction | None


class DeviceListResponse(ResponseModel):
    items: list[DeviceResponse]


class DeviceStateUpdate(ReportedState):
    device_id: UUID


class DeviceStateMessage(HomeMessage):
    """`type` says what changed. `data` is always the complete state."""

    type: DeviceMessageType
    data: DeviceStateUpdate
