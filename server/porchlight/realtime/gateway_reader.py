"""Reads a gateway's socket and groups its messages into transactions."""

import asyncio
import logging
from collections.abc import Iterator
from uuid import UUID

from pydantic import ValidationError

from porchlight.realtime.receive_buffer import ReceiveBuffer
from porchlight_gateway.protocol.commands import CommandResultMessage
from porchlight_gateway.protocol.events import EventBatchMessage
from porchlight_gateway.protocol.messages import GatewayMessage, gateway_message_adapter
from porchlight_gateway.protocol.state import StateMessage

logger = logging.getLogger(__name__)


class MessageGroup:
    """Consumes `messages` lazily, and keeps them for the retry of a transaction."""

    def __init__(self, messages: Iterator[GatewayMessage]) -> None:
        self._remaining_messages = messages
        self._consumed_messages: list[GatewayMessage] = []

    def __iter__(self) -> Iterator[GatewayMessage]:
        yield from self._consumed_messages
        for message in self._remaining_messages:
            self._consumed_messages.append(message)
            yield message


class GatewayReader:
    """A command produces a state report and then a result or an event. One commit can store both.

    No other messages are grouped, because a transaction must lock devices once, and before commands.
    """

    def __init__(self, buffer: ReceiveBuffer, gateway_id: UUID) -> None:
        self._buffer = buffer
        self._gateway_id = gateway_id
        self._read_ahead_task: asyncio.Task[GatewayMessage] | None = None

    async def receive_group(self) -> MessageGroup:
        """Wait for a message. The group is lazy: it includes an outcome that arrives during iteration."""
        message = await (self._read_ahead_task or self._receive_message())
        is_state_report = isinstance(message, StateMessage)
        self._read_ahead_task = asyncio.create_task(self._receive_message()) if is_state_report else None
        return MessageGroup(self._iterate_group(message))

    def close(self) -> None:
        if self._read_ahead_task is not None:
            self._read_ahead_task.cancel()

    def _iterate_group(self, first_message: GatewayMessage) -> Iterator[GatewayMessage]:
        yield first_message
        task = self._read_ahead_task
        next_message = task.result() if task and task.done() and not task.exception() else None
        if next_message is not None and _can_join_state_report(next_message):
            self._read_ahead_task = None
            yield next_message

    async def _receive_message(self) -> GatewayMessage:
        while True:
            try:
                return gateway_message_adapter.validate_json(await self._buffer.recv())
            except ValidationError as error:
                # The error can quote the message's type, so it is escaped and truncated.
                details = error.errors(include_url=False, include_context=False, include_input=False)
                logger.warning("Invalid message from gateway %s: %.500r", self._gateway_id, details)


def _can_join_state_report(message: GatewayMessage) -> bool:
    # The result of a pairing locks the home's row, which must not follow a device's.
    if isinstance(message, CommandResultMessage):
        return message.hardware_id is None
    return isinstance(message, EventBatchMessage)
