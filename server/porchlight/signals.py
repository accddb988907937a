"""Lets a feature react to another feature's changes without an import cycle.

Receivers run synchronously inside the sender's transaction. receivers.py connects them.
"""

from collections.abc import Callable
from typing import Generic, ParamSpec

from sqlalchemy.orm import Session

from porchlight.commands.models import Command
from porchlight.devices.models import Device
from porchlight.members.models import Membership
from porchlight_gateway.protocol.commands import CommandResultMessage

Parameters = ParamSpec("Parameters")


class Signal(Generic[Parameters]):
    def __init__(self) -> None:
        self._receivers: list[Callable[Parameters, None]] = []

    def connect(self, receiver: Callable[Parameters, None]) -> None:
        if receiver not in self._receivers:
            self._receivers.append(receiver)

    def send(self, *args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        for receiver in self._receivers:
            receiver(*args, **kwargs)


# A command succeeded, failed or expired. The last argument is the gateway's result, if it sent one.
command_finished: Signal[[Session, Command, CommandResultMessage | None]] = Signal()
# A device was removed, alone or with its home.
device_removed: Signal[[Session, Device]] = Signal()
# A membership's role, grants, access window or status changed.
membership_changed: Signal[[Session, Membership]] = Signal()
