import asyncio
from unittest.mock import AsyncMock

import pytest
from websockets.exceptions import ConnectionClosed

from porchlight.realtime.receive_buffer import MAX_MESSAGE_COUNT, MAX_SHORT_MESSAGE_LENGTH, ReceiveBuffer
from tests.support.database import wait_for_blocked_transaction
from tests.support.waiting import TIMEOUT_SECONDS


def test_control_frames_are_read_while_a_backlog_waits_for_the_database(live_system, session, factory):
    home = factory.create_home()
    switch = factory.create_switch(home)
    gateway = live_system.connect_scripted_gateway(home)
    session.refresh(switch, with_for_update=True)
    for _ in range(100):
        gateway.send_message(
            {"type": "state", "reports": [{"deviceId": switch.id, "state": {"online": True}}]}
        )
    wait_for_blocked_transaction(session)

    # The first ping can share a read with the backlog.
    are_pings_answered = all(gateway.connection.ping().wait(TIMEOUT_SECONDS) for _ in range(2))
    session.rollback()

    assert are_pings_answered


@pytest.mark.parametrize(
    ("message_length", "expected_read_count"), [(1, MAX_MESSAGE_COUNT + 1), (MAX_SHORT_MESSAGE_LENGTH + 1, 1)]
)
def test_reading_pauses_while_the_buffer_is_full(message_length, expected_read_count):
    socket = AsyncMock()
    socket.recv.return_value = "x" * message_length

    async def read_until_blocked():
        task = asyncio.create_task(ReceiveBuffer(socket).read_socket())
        await asyncio.sleep(0)  # Yields to the task.
        task.cancel()

    asyncio.run(read_until_blocked())

    assert socket.recv.await_count == expected_read_count


def test_buffered_messages_precede_the_close():
    socket = AsyncMock()
    socket.recv.side_effect = ["message", ConnectionClosed(None, None)]

    async def receive_twice():
        buffer = ReceiveBuffer(socket)
        await buffer.read_socket()
        return await asyncio.gather(buffer.recv(), buffer.recv(), return_exceptions=True)

    message, error = asyncio.run(receive_twice())

    assert message == "message"
    assert isinstance(error, ConnectionClosed)
