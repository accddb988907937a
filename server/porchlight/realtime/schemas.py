"""Messages of the phone socket, `/ws`."""

from datetime import datetime
from typing import Literal

from pydantic import Field, RootModel

from porchlight.devices.schemas import DeviceStateMessage
from porchlight.notifications.schemas import NotificationMessage
from porchlight.phone_messages import HomeChangedMessage, HomeRemovedMessage
from porchlight.schemas import ApiModel, ResponseModel
from porchlight.unlock_events.schemas import UnlockEventMessage
from porchlight.unlock_methods.schemas import MethodMessage


class AuthMessage(ApiModel):
    """The phone's first and only message."""

    type: Literal["auth"]
    token: str = Field(repr=False)


class ServerTimeMessage(ResponseModel):
    """`ready` answers `auth`. A `heartbeat` follows every 20 s, so that a phone can detect a dead socket."""

    type: Literal["ready", "heartbeat"]
    server_time: datetime


class PhoneMessage(
    RootModel[
        ServerTimeMessage
        | DeviceStateMessage
        | UnlockEventMessage
        | HomeChangedMessage
        | HomeRemovedMessage
        | MethodMessage
        | NotificationMessage
    ]
):
    """Any message from the server to a phone."""
