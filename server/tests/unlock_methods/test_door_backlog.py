"""The order of the gateway's messages while many methods are added."""

from threading import Event

import pytest

from porchlight.gateways.dispatch import handle_gateway_messages
from porchlight_gateway.client import MAX_MESSAGES_PER_BARRIER
from porchlight_gateway.credentials import reporter
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

PASSWORD_COUNT = 3 * MAX_MESSAGES_PER_BARRIER


class PausedDispatcher:
    """Handles no gateway message until `resumed` is set, and records their types in order."""

    def __init__(self):
        self.resumed = Event()
        self.message_types = []

    def handle_messages(self, session, keyring, connection, messages):
        self.resumed.wait(TIMEOUT_SECONDS)
        messages = list(messages)
        self.message_types += [message.type for message in messages]
        return handle_gateway_messages(session, keyring, connection, messages)


@pytest.fixture(autouse=True)
def set_report_interval(monkeypatch, report_interval_seconds):
    monkeypatch.setattr(reporter, "REPORT_INTERVAL_SECONDS", report_interval_seconds)


@pytest.fixture
def dispatcher(door, monkeypatch):
    dispatcher = PausedDispatcher()
    monkeypatch.setattr("porchlight.realtime.gateway_hub.handle_gateway_messages", dispatcher.handle_messages)
    yield dispatcher
    dispatcher.resumed.set()


def add_passwords(door, methods):
    for index in range(PASSWORD_COUNT):
        methods.create_method(password=str(100000 + index))
    wait_until(lambda: [entry.is_enabled for entry in door.list_slot_entries()] == [True] * PASSWORD_COUNT)


@pytest.mark.parametrize("report_interval_seconds", [3600])
def test_event_overtakes_a_backlog_of_method_messages(live_system, door, methods, dispatcher):
    add_passwords(door, methods)
    door.enter_password()
    wait_until(lambda: live_system.call_on_loop(live_system.gateway_database.outbox.read_batch))

    dispatcher.resumed.set()

    wait_until(lambda: "events" in dispatcher.message_types)
    earlier_types = dispatcher.message_types[: dispatcher.message_types.index("events")]
    assert earlier_types.count("command.result") <= MAX_MESSAGES_PER_BARRIER
    assert earlier_types.count("credentials") <= 2
    wait_until(lambda: len(methods.list_methods(status="active")) == PASSWORD_COUNT)


@pytest.mark.parametrize("report_interval_seconds", [0])
def test_method_that_vanishes_before_its_result_is_sent_fails(live_system, door, methods, dispatcher):
    add_passwords(door, methods)
    live_system.set_credentials(door.lock, {})
    wait_until(lambda: not door.list_slot_entries())

    dispatcher.resumed.set()

    wait_until(lambda: len(methods.list_methods(status="failed")) == PASSWORD_COUNT)
