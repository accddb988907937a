"""Accepts sockets, and routes database notifications to them."""

import asyncio
import gc
import logging
import signal
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus

from pydantic import ValidationError
from websockets.asyncio.server import Server, ServerConnection, serve
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode
from websockets.http11 import Request, Response

from porchlight.context import ServerContext
from porchlight.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory, create_session_factory
from porchlight.errors import UnauthorizedError
from porchlight.pubsub import Channel, listen_for_notifications
from porchlight.realtime.gateway_hub import GatewayHub
from porchlight.realtime.peer import CLOSE_TIMEOUT_SECONDS, UNAUTHORIZED_CLOSE_CODE
from porchlight.realtime.phone_hub import PhoneHub
from porchlight.realtime.transactions import TransactionRunner
from porchlight.receivers import connect_receivers

PHONE_PATH = "/ws"
GATEWAY_PATH = "/gateway/ws"
MAX_MESSAGE_BYTES = 2**20
DRAIN_TIMEOUT_SECONDS = 10
CHANNELS = [Channel.USER_MESSAGE, Channel.SESSION_ENDED, Channel.COMMAND_ISSUED, Channel.GATEWAY_CHANGED]

logger = logging.getLogger(__name__)


class RealtimeServer:
    def __init__(self, context: ServerContext, session_factory: SessionFactory) -> None:
        connect_receivers()
        transactions = TransactionRunner(session_factory)
        self._settings = context.settings
        self._phones = PhoneHub(transactions)
        self._gateways = GatewayHub(transactions, context.keyring)
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def serve_sockets(self) -> AsyncIterator[Server]:
        """Accept sockets while the context is open. On exit, pending commands get time to finish."""
        async with (
            self._run_background_tasks(),
            serve(
                self._serve_socket,
                self._settings.listen_host,
                self._settings.realtime_port,
                process_request=_reject_unknown_path,
                compression=None,
                max_size=MAX_MESSAGE_BYTES,
                close_timeout=CLOSE_TIMEOUT_SECONDS,
                backlog=1024,
            ) as server,
        ):
            yield server
            server.server.close()
            with suppress(TimeoutError, *DATABASE_UNAVAILABLE_ERRORS):
                await asyncio.wait_for(self._gateways.wait_for_pending_commands(), DRAIN_TIMEOUT_SECONDS)

    @asynccontextmanager
    async def _run_background_tasks(self) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(
            listen_for_notifications(
                self._settings.database_url,
                CHANNELS,
                on_notification=self._route_notification,
                on_connect=self._recover_lost_notifications,
            )
        )
        lease_task = asyncio.create_task(self._gateways.renew_leases_periodically())
        try:
            await self._is_listening.wait()
            yield
        finally:
            listener_task.cancel()
            lease_task.cancel()
            await asyncio.wait([listener_task, lease_task])

    def _route_notification(self, channel: Channel, key: str, body: str) -> None:
        match channel:
            case Channel.USER_MESSAGE:
                self._phones.send_to_user(key, body)
            case Channel.SESSION_ENDED:
                self._phones.close_session_sockets(key)
            case Channel.COMMAND_ISSUED:
                self._gateways.send_command(key, body)
            case Channel.GATEWAY_CHANGED:
                self._gateways.refresh_gateway(key)

    def _recover_lost_notifications(self) -> None:
        self._phones.close_all_sockets()
        self._gateways.refresh_all_gateways()
        self._is_listening.set()

    async def _serve_socket(self, socket: ServerConnection) -> None:
        is_gateway = socket.request is not None and socket.request.path == GATEWAY_PATH
        try:
            await (self._gateways if is_gateway else self._phones).serve_socket(socket)
        except* UnauthorizedError:
            await socket.close(UNAUTHORIZED_CLOSE_CODE, "token is invalid, revoked or in use elsewhere")
        except* (ValidationError, TimeoutError):
            await socket.close(CloseCode.POLICY_VIOLATION, "the first message must authenticate")
        except* DATABASE_UNAVAILABLE_ERRORS as errors:
            logger.error("Database unavailable: %s", errors.exceptions[0])
            await socket.close(CloseCode.TRY_AGAIN_LATER, "database unavailable")
        except* ConnectionClosed:
            pass


def _reject_unknown_path(socket: ServerConnection, request: Request) -> Response | None:
    if request.path in (PHONE_PATH, GATEWAY_PATH):
        return None
    return socket.respond(HTTPStatus.NOT_FOUND, f"path must be {PHONE_PATH} or {GATEWAY_PATH}\n")


def run_realtime(context: ServerContext) -> None:
    """Run until SIGINT or SIGTERM."""

    async def serve_until_signal() -> None:
        server = RealtimeServer(context, create_session_factory(context.settings.database_url))
        async with server.serve_sockets():
            stop_requested = asyncio.Event()
            for signal_number in (signal.SIGINT, signal.SIGTERM):
                asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
            await stop_requested.wait()

    # Otherwise each full garbage collection pauses all sockets to traverse the imported modules.
    gc.freeze()
    asyncio.run(serve_until_signal())
