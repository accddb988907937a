import json
from contextlib import suppress
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode

from porchlight.realtime.server import GATEWAY_PATH, MAX_MESSAGE_BYTES
from tests.support.factories import Factory
from tests.support.waiting import wait_until

MAX_LOG_LENGTH = 1000
MALFORMED_MESSAGES = {
    "truncated": "{",
    "binary": b"\xff\x00",
    "deeply nested": "[" * 100_000,
    "lone surrogate": '{"type": "\\ud800"}',
    "long type": json.dumps({"type": "x\n" * 100_000}),
    "invalid ids": json.dumps({"type": "heartbeat", "reachableDeviceIds": [0] * 200_000}),
    "invalid credentials": json.dumps({"type": "credentials", "credentials": [{}] * 200_000}),
}


@pytest.fixture
def connect_gateway(session, open_socket):
    """Connects as the gateway of a home other than the demo home."""
    factory = Factory(session, app=None)
    token = factory.gateway_tokens[factory.create_home().id]
    return lambda: open_socket(GATEWAY_PATH).authenticate_gateway(token)


def exchange_heartbeat(gateway, reachable_device_ids=()):
    """The acknowledgement shows that the server has handled every earlier message."""
    gateway.send_message({"type": "heartbeat", "reachableDeviceIds": reachable_device_ids})
    gateway.receive_message("heartbeat.ack")


def send_event(gateway, device_id, **fields):
    record = {"kind": "event", "at": None, "method": "remote", "result": "success"} | fields
    entry = {"deviceId": device_id, "sourceId": "1", "record": record}
    gateway.send_message({"type": "events", "batchId": 1, "entries": [entry]})
    gateway.receive_message("events.ack")


@pytest.mark.parametrize("case_name", MALFORMED_MESSAGES)
def test_malformed_message_is_skipped_with_one_short_log_line(cluster, connect_gateway, case_name):
    gateway = connect_gateway()
    read_log = cluster.follow_log("second-realtime")

    gateway.connection.send(MALFORMED_MESSAGES[case_name])
    exchange_heartbeat(gateway)

    log_length, line_count = len(read_log()), read_log().count("\n")
    assert log_length < MAX_LOG_LENGTH
    assert line_count == 1


def test_oversized_message_closes_only_its_own_socket(connect_gateway, connect_phone, door):
    gateway, phone = connect_gateway(), connect_phone()

    with suppress(ConnectionClosed):
        gateway.connection.send(" " * (MAX_MESSAGE_BYTES + 1))

    assert gateway.receive_close_code() == CloseCode.MESSAGE_TOO_BIG
    exchange_heartbeat(connect_gateway())
    door.request_unlock()
    assert phone.receive_message("unlock.event")["data"]["result"] == "success"


def test_reports_on_another_gateways_lock_change_nothing(cluster, connect_gateway, door):
    door.update_lock(online=False)
    wait_until(lambda: not door.get_device()["online"])
    expected_state = (door.get_device(), door.list_methods(), [])
    gateway = connect_gateway()
    read_log = cluster.follow_log("second-realtime")
    state = {"online": True, "bolt": "unlocked"}
    credential = {"methodId": uuid4(), "slot": 99, "kind": "card", "window": None}

    gateway.send_message({"type": "state", "reports": [{"deviceId": door.id, "state": state}]})
    gateway.send_message({"type": "credentials", "deviceId": door.id, "credentials": [credential]})
    send_event(gateway, door.id)
    exchange_heartbeat(gateway, [door.id])

    assert "Invalid message" not in read_log()
    assert (door.get_device(), door.list_methods(), door.list_new_results()) == expected_state


def test_another_gateway_cannot_end_an_unlock(connect_gateway, door):
    gateway = connect_gateway()

    with door.suspend_unlock() as response:
        command_id = door.find_unlock_command_id()
        gateway.send_message({"type": "command.result", "commandId": command_id, "error": "jammed"})
        send_event(gateway, door.id, commandId=command_id, result="denied")

    assert (response.result().status_code, door.list_new_results()) == (200, ["success"])
