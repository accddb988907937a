"""Lets a feature react to another feature's changes without an import cycle.

Receivers run synchronously inside the sender's transaction. receivers.py connects them.
"""

from collections.abc import Callable, Sequence
from typing import Generic, NamedTuple, ParamSpec

from sqlalchemy.orm import Session

from porchlight.commands.models import Command
from porchlight.devices.models import Device
from porchlight.members.models import Membership
from porchlight.unlock_events.schemas import UnlockEventResponse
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


class DeviceStateChange(NamedTuple):
    """`device` holds the new state."""

    device: Device
    previous_battery: int | None
    was_jammed: bool


# A command succeeded, failed or expired. The last argument is the gateway's result, if it sent one.
command_finished: Signal[[Session, Command, CommandResultMessage | None]] = Signal()
# A device was removed, alone or with its home.
device_removed: Signal[[Session, Device]] = Signal()
# A gateway's message changed the state of devices. Receivers add to the latency of every unlock.
device_states_changed: Signal[[Session, Sequence[DeviceStateChange]]] = Signal()
# Up to 1,000 unlock events were stored for the first time. Receivers add to the latency of every unlock.
events_recorded: Signal[[Session, Sequence[UnlockEventResponse]]] = Signal()
# A membership's role, grants, access window or status changed.
membership_changed: Signal[[Session, Membership]] = Signal()
