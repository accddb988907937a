"""Commands from the server, and their results."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from porchlight_gateway.protocol.base import DeviceType, MethodKind, ProtocolModel
from porchlight_gateway.protocol.bindings import HardwareId
from porchlight_gateway.protocol.credentials import AccessWindow, Slot

DeviceErrorCode = Literal[
    "offline",
    "deadbolt",
    "jammed",
    "refused",
    "command_pending",
    "request_expired",
    "superseded",
    "device_not_found",
    "wrong_setup_code",
    "wrong_wifi_password",
    "network_not_found",
    "wifi_required",
    "open_network",
    "no_bluetooth",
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


class AddMethodAction(ProtocolModel):
    """Stores a password, or enrolls a fingerprint or card. The result names the slot that was used."""

    type: Literal["add_method"] = "add_method"
    device_id: UUID
    method_id: UUID
    kind: MethodKind
    slot: Slot
    window: AccessWindow
    password: str | None = Field(default=None, repr=False)


class SetMethodStateAction(ProtocolModel):
    """The gateway stores the state even if the command fails, and applies it when it reaches the lock."""

    type: Literal["set_method_state"] = "set_method_state"
    device_id: UUID
    method_id: UUID
    # None removes the method.
    window: AccessWindow | None
    # These identify the credential to a gateway that has lost its slot table.
    kind: MethodKind
    confirmed_slot: Slot | None


CommandAction = Annotated[
    UnlockAction | LockAction | SetPowerAction | CommissionAction | AddMethodAction | SetMethodStateAction,
    Field(discriminator="type"),
]


class CommandMessage(ProtocolModel):
    """Executed at most once, and never after `deadline`, which is in server time."""

    type: Literal["command"] = "command"
    # A UUIDv7, whose order is that of issue.
    id: UUID
    deadline: AwareDatetime
    action: CommandAction


class CommandResultMessage(ProtocolModel):
    """A definite outcome, repeated after each `bindings` until the deadline. An unknown one has no message.

    A successful unlock has no result either: the lock's event, which carries the command id, confirms it.
    """

    type: Literal["command.result"] = "command.result"
    command_id: UUID
    error: DeviceErrorCode | None = None
    # Set by `commission`. The cursor follows the events that the device recorded before it.
    hardware_id: HardwareId | None = None
    event_cursor: str | None = Field(default=None, max_length=1000, pattern=r"^[ -~]*$")
    # Set by `add_method`.
    slot: Slot | None = None
