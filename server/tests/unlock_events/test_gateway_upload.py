"""The gateway's side of a batch, against a scripted server."""

import threading
from queue import Queue

import pytest
from websockets.sync.server import serve

from porchlight.clock import get_current_time
from porchlight_gateway.protocol.base import PROTOCOL_VERSION
from tests.support.sockets import JsonSocket
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def accept_gateway(live_system):
    """Return the next connection of a gateway that has one event to upload."""
    lock = live_system.add_lock()
    live_system.stop_gateway()
    live_system.attempt_unlock(lock, "key")
    sockets, test_finished = Queue(), threading.Event()

    def handle_connection(connection):
        socket = JsonSocket(connection)
        socket.receive_message("hello")
        socket.send_message(
            {"type": "welcome", "protocolVersion": PROTOCOL_VERSION, "serverTime": get_current_time()}
        )
        # Each round trip runs the gateway's event loop, so it has acted on `welcome` before `bindings`.
        for _ in range(10):
            connection.ping().wait(TIMEOUT_SECONDS)
        socket.send_message({"type": "bindings", "bindings": [], "removedDeviceIds": []})
        sockets.put(socket)
        test_finished.wait()

    with serve(handle_connection, "127.0.0.1", 0) as server:
        threading.Thread(target=server.serve_forever).start()
        live_system.start_gateway(f"ws://127.0.0.1:{server.socket.getsockname()[1]}")
        yield lambda: sockets.get(timeout=TIMEOUT_SECONDS)
        test_finished.set()


def test_unacknowledged_batch_is_sent_again_after_a_reconnection(accept_gateway):
    socket = accept_gateway()
    batch = socket.receive_message("events")

    socket.connection.close()

    assert accept_gateway().receive_message("events") == batch


def test_upload_follows_the_replies_to_the_bindings_message(accept_gateway):
    socket = accept_gateway()
    socket.receive_message("events")

    socket.connection.close()

    assert accept_gateway().receive_message()["type"] == "state"


def test_unknown_server_message_does_not_stop_the_upload(live_system, accept_gateway):
    socket = accept_gateway()
    batch = socket.receive_message("events")

    socket.send_message({"type": "added.in.a.later.version"})
    socket.send_message({"type": "events.ack", "batchId": batch["batchId"]})

    assert wait_until(
        lambda: live_system.call_on_loop(live_system.gateway_database.outbox.read_batch) is None
    )
