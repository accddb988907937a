import asyncio
from types import SimpleNamespace

from porchlight.realtime import peer
from tests.support.waiting import TIMEOUT_SECONDS


def test_socket_that_stops_reading_is_aborted(monkeypatch):
    monkeypatch.setattr(peer, "SEND_TIMEOUT_SECONDS", 0)

    async def send_to_blocked_socket():
        is_aborted = asyncio.Event()
        socket = SimpleNamespace(
            send=lambda _text: asyncio.Future(), transport=SimpleNamespace(abort=is_aborted.set)
        )
        peer.Peer(socket, max_queue_length=10).send_text("message")
        return await asyncio.wait_for(is_aborted.wait(), TIMEOUT_SECONDS)

    assert asyncio.run(send_to_blocked_socket()) is True
