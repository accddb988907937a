"""Lets a feature react to another feature's changes without an import cycle.

Receivers run synchronously inside the sender's transaction. receivers.py connects them.
"""

from collections.abc import Callable
from typing import Generic, ParamSpec

from sqlalchemy.orm import Session

from porchlight.commands.models import Command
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
