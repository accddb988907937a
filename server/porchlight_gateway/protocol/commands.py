"""Commands from the server, and their results."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from porchlight_gateway.protocol.base import DeviceType, ProtocolModel
from porchlight_gateway.protocol.bindings import HardwareId

DeviceErrorCode = Literal[
    "offline",
    "deadbolt",
    "jammed",
    "refused",
    "device_not_found",
    "wrong_setup_code",
    "wrong_wifi_password",
    "network_not_found",
    "wifi_required",
    "wrong_device_type",
    "already_bound",
    "unsupported",
    "slot_occupied",
    "duplicate_credential",
]


class UnlockAction(ProtocolModel):
    type: Literal["unlock"] = "unlock"
    device_id: UUID


class LockAction(ProtocolModel):
    type: Literal["lock"] = "lock"
    device_id: UUID


class SetPowerAction(ProtocolModel):
    type: Literal["set_power"] = "set_power"
    device_id: UUID
    power: bool


class CommissionAction(ProtocolModel):
    """Adds a device. The command's id becomes the device id."""

    type: Literal["commission"] = "commission"
    device_type: DeviceType
    setup_code: str = Field(repr=False)
    wifi_ssid: str | None = None
    wifi_password: str | None = Field(default=None, repr=False)


CommandAction = Annotated[
    UnlockAction | LockAction | SetPowerAction | CommissionAction, Field(discriminator="type")
]


class CommandMessage(ProtocolModel):
    """Executed at most once, and never after `deadline`, which is in server time."""

    type: Literal["command"] = "command"
    id: UUID
    deadline: AwareDatetime
    action: CommandAction


class CommandResultMessage(ProtocolModel):
    """A definite outcome; an unknown outcome has no message.

    A successful unlock has no result either: the lock's event, which carries the command id, confirms it.
    """

    type: Literal["command.result"] = "command.result"
    command_id: UUID
    error: DeviceErrorCode | None = None
    hardware_id: HardwareId | None = None
