"""Attempts at a simulated lock, through the gateway and the realtime server."""

from dataclasses import replace

import pytest

from dev.simulator.device import EVENT_BUFFER_SIZE, Credential
from porchlight.clock import get_current_time
from porchlight.unlock_events.recording import MAX_PUBLISHED_EVENTS
from tests.support.waiting import wait_until
from tests.unlock_events.support import get_values

PASSWORD = "012345"


@pytest.fixture
def lock(live_system, factory, owner):
    """A lock with the owner's PASSWORD in slot 1."""
    lock = live_system.add_lock(credentials={1: Credential(kind="password", password=PASSWORD)})
    assign_slot(live_system, factory.create_method(lock, owner))
    return lock


def assign_slot(live_system, method):
    slots = live_system.gateway_database.slots
    live_system.call_on_loop(slots.assign_slot, method.device_id, method.slot, method.id)


def wait_for_events(log, event_count):
    wait_until(lambda: len(log.list_events(limit=200)) >= event_count)
    return log.list_events(limit=200)


def unlock_while_offline(live_system, lock, attempt_count):
    live_system.update_simulated_device(lock, online=False)
    for _ in range(attempt_count):
        live_system.call_on_loop(live_system.get_simulated_device(lock).attempt_unlock, "key")
    live_system.update_simulated_device(lock, online=True)


def read_outbox(live_system):
    return live_system.call_on_loop(live_system.gateway_database.outbox.read_batch)


def test_five_wrong_passwords_give_five_denied_rows_that_name_nobody(live_system, lock, log):
    for _ in range(5):
        live_system.attempt_unlock(lock, "password", password="999999")

    events = wait_for_events(log, 5)

    rows = [
        (event["result"], event["reason"], event["actorUserId"], event["methodLabel"]) for event in events
    ]
    assert rows == [("denied", "invalid_credential", None, None)] * 5


def test_unlock_from_inside_after_a_password_names_nobody(live_system, lock, log):
    live_system.attempt_unlock(lock, "password", password=PASSWORD)
    live_system.attempt_unlock(lock, "inside")

    events = wait_for_events(log, 2)

    assert get_values(events, "method") == ["inside", "password"]
    assert get_values(events, "actorName") == [None, "Alex"]


def test_buffer_overflow_while_offline_shows_a_gap(live_system, lock, log):
    live_system.attempt_unlock(lock, "inside")
    wait_for_events(log, 1)

    unlock_while_offline(live_system, lock, EVENT_BUFFER_SIZE + 20)

    *buffered_events, event_before_gap = wait_for_events(log, EVENT_BUFFER_SIZE + 1)
    (gap,) = log.list_gaps()
    assert (len(buffered_events), gap["lostEventCount"]) == (EVENT_BUFFER_SIZE, 20)
    assert (gap["startAt"], gap["endAt"]) == (event_before_gap["at"], buffered_events[-1]["at"])


def test_exactly_full_buffer_is_caught_up_without_a_gap(live_system, lock, log):
    unlock_while_offline(live_system, lock, EVENT_BUFFER_SIZE)

    assert len(wait_for_events(log, EVENT_BUFFER_SIZE)) == EVENT_BUFFER_SIZE
    assert log.list_gaps() == []


def test_attribution_does_not_depend_on_the_lock_clock(live_system, lock, log):
    live_system.update_simulated_device(lock, clock_offset_seconds=-get_current_time().timestamp())

    live_system.attempt_unlock(lock, "password", password=PASSWORD)

    (event,) = wait_for_events(log, 1)
    assert (event["actorName"], event["isTimeApproximate"], event["at"]) == (
        "Alex",
        True,
        event["receivedAt"],
    )


def test_queued_event_keeps_its_holder_when_the_slot_is_reused(live_system, factory, home, lock, log):
    live_system.stop_gateway()
    live_system.start_gateway(f"{live_system.url}/unknown-path")
    live_system.attempt_unlock(lock, "password", password=PASSWORD)
    wait_until(lambda: read_outbox(live_system))
    assign_slot(live_system, factory.create_method(lock, factory.create_member(home)))
    live_system.attempt_unlock(lock, "password", password=PASSWORD)

    live_system.stop_gateway()
    live_system.start_gateway()

    assert get_values(wait_for_events(log, 2), "actorName") == ["Maya", "Alex"]
    wait_until(lambda: read_outbox(live_system) is None)


def test_invalid_source_id_from_a_driver_loses_no_event(live_system, monkeypatch, lock, log):
    read_events = live_system.driver.read_events

    async def read_events_with_invalid_ids(hardware_id, cursor):
        page = await read_events(hardware_id, cursor)
        return replace(page, records={f"entrée {key}": record for key, record in page.records.items()})

    monkeypatch.setattr(live_system.driver, "read_events", read_events_with_invalid_ids)

    unlock_while_offline(live_system, lock, 2)

    assert get_values(wait_for_events(log, 2), "method") == ["key", "key"]


def test_phone_receives_a_new_event_as_the_list_shows_it(live_system, owner_client, lock, log):
    phone = live_system.connect_phone(owner_client.token)

    live_system.attempt_unlock(lock, "password", password=PASSWORD)

    assert [phone.receive_message("unlock.event")["data"]] == log.list_events()


def test_phone_is_told_to_refetch_after_a_large_catch_up(live_system, owner_client, lock):
    phone = live_system.connect_phone(owner_client.token)

    unlock_while_offline(live_system, lock, MAX_PUBLISHED_EVENTS + 1)

    assert wait_until(lambda: phone.receive_message("home.changed")["data"] == {"resource": "events"})
