"""One WebSocket connection to Matter Server, with responses correlated to requests."""

import asyncio
import itertools
import json
from collections.abc import Callable

from pydantic import JsonValue
from websockets.asyncio.client import ClientConnection
from websockets.exceptions import ConnectionClosed

from porchlight_gateway.driver import DeviceError
from porchlight_gateway.matter.messages import Envelope, ServerInfo

# The first version with `read`, `status`, `reason` and `discovery_timeout_s`.
SCHEMA_VERSION = 14


class MatterError(Exception):
    """Matter Server answered with an error."""

    def __init__(self, response: Envelope) -> None:
        super().__init__(f"error_code {response.error_code}: {response.details}")
        self.response = response


class MatterConnection:
    def __init__(self, socket: ClientConnection, server_info: ServerInfo) -> None:
        if not server_info.min_supported_schema_version <= SCHEMA_VERSION <= server_info.schema_version:
            raise ConnectionError(
                f"Matter Server must support schema version {SCHEMA_VERSION}, got "
                f"{server_info.min_supported_schema_version} to {server_info.schema_version}"
            )
        self.server_info = server_info
        self._socket = socket
        self._is_closed = False
        self._message_ids = itertools.count(1)
        self._pending_responses: dict[str, asyncio.Future[Envelope | None]] = {}

    async def send_command(self, command: str, **arguments: object) -> JsonValue:
        """Return the result. Cancellation stops only the wait, since Matter Server cannot cancel."""
        if self._is_closed:
            raise DeviceError("offline")
        message_id = str(next(self._message_ids))
        message = {"message_id": message_id, "command": command, "args": arguments}
        future = self._pending_responses[message_id] = asyncio.Future[Envelope | None]()
        try:
            await self._socket.send(json.dumps(message))
            response = await future
        except ConnectionClosed:
            response = None
        finally:
            del self._pending_responses[message_id]
        if response is None:
            raise TimeoutError(f"Matter Server disconnected before it answered {command}")
        if response.error_code is not None:
            raise MatterError(response)
        return response.result

    async def receive_messages(self, handle_event: Callable[[str, JsonValue], None]) -> None:
        """Dispatch responses and events until the connection closes."""
        try:
            while True:
                message = Envelope.model_validate_json(await self._socket.recv())
                if message.event is not None:
                    handle_event(message.event, message.data)
                elif message.message_id is not None:
                    self._resolve_response(message.message_id, message)
                    # The requester must apply its result before a newer, already buffered event.
                    await asyncio.sleep(0)
        finally:
            self._is_closed = True
            for message_id in self._pending_responses:
                self._resolve_response(message_id, None)

    def _resolve_response(self, message_id: str, response: Envelope | None) -> None:
        future = self._pending_responses.get(message_id)
        if future is not None and not future.done():
            future.set_result(response)
