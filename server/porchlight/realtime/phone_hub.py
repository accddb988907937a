"""The phone sockets of one realtime process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from websockets.asyncio.server import ServerConnection
from websockets.frames import CloseCode

from porchlight.auth.sessions import authenticate_token
from porchlight.clock import get_current_time
from porchlight.crypto import hash_token
from porchlight.realtime.peer import AUTH_TIMEOUT_SECONDS, UNAUTHORIZED_CLOSE_CODE, Peer
from porchlight.realtime.schemas import AuthMessage, ServerTimeMessage
from porchlight.realtime.transactions import TransactionRunner

HEARTBEAT_INTERVAL_SECONDS = 20
MAX_QUEUE_LENGTH = 1024

PeerIndex = dict[str, set[Peer]]


class PhoneHub:
    def __init__(self, transactions: TransactionRunner) -> None:
        self._transactions = transactions
        self._peers_by_token_hash: PeerIndex = {}
        self._peers_by_user_id: PeerIndex = {}

    async def serve_socket(self, socket: ServerConnection) -> None:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            token = AuthMessage.model_validate_json(await socket.recv()).token
        peer = Peer(socket, MAX_QUEUE_LENGTH)
        # Registered before authentication, so that a concurrent sign-out closes this socket too.
        with _register_peer(self._peers_by_token_hash, hash_token(token), peer):
            user_id = await self._transactions.run(authenticate_token, token)
            with _register_peer(self._peers_by_user_id, str(user_id), peer):
                message = ServerTimeMessage(type="ready", server_time=get_current_time())
                while True:
                    peer.send_text(message.model_dump_json())
                    await _discard_messages(socket, HEARTBEAT_INTERVAL_SECONDS)
                    message = ServerTimeMessage(type="heartbeat", server_time=get_current_time())

    def send_to_user(self, user_id: str, text: str) -> None:
        for peer in self._peers_by_user_id.get(user_id, ()):
            peer.send_text(text)

    def close_session_sockets(self, token_hash: str) -> None:
        for peer in self._peers_by_token_hash.get(token_hash, ()):
            peer.close(UNAUTHORIZED_CLOSE_CODE, "session ended")

    def close_all_sockets(self) -> None:
        """Make every phone authenticate and fetch its snapshot again."""
        for peers in self._peers_by_token_hash.values():
            for peer in peers:
                peer.close(CloseCode.SERVICE_RESTART, "messages may have been lost")


async def _discard_messages(socket: ServerConnection, duration_seconds: float) -> None:
    """Read for `duration_seconds`. Raises ConnectionClosed as soon as the socket closes."""
    with suppress(TimeoutError):
        async with asyncio.timeout(duration_seconds):
            while True:
                await socket.recv()


@contextmanager
def _register_peer(index: PeerIndex, key: str, peer: Peer) -> Iterator[None]:
    index.setdefault(key, set()).add(peer)
    try:
        yield
    finally:
        index[key].remove(peer)
        if not index[key]:
            del index[key]
