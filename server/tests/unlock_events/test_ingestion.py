from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.unlock_events.support import (
    BOUND_AT,
    DAY,
    HOUR,
    NOW,
    LogClient,
    build_event,
    build_gap,
    get_values,
    parse_times,
)


@pytest.mark.parametrize("table", ["unlock_events", "unlock_event_gaps"])
@pytest.mark.parametrize("statement", ["UPDATE {} SET device_name = 'x'", "DELETE FROM {}", "TRUNCATE {}"])
def test_database_refuses_to_change_the_log(session, ingest_entries, lock, table, statement):
    ingest_entries(build_gap(lock), build_event(lock))

    with pytest.raises(DBAPIError, match="append-only"):
        session.execute(text(statement.format(table)))


def test_redelivered_batch_is_stored_and_counted_once(ingest_entries, lock, log):
    entries = [build_gap(lock), build_event(lock)]

    ingest_entries(*entries, *entries)
    ingest_entries(*entries)

    assert (len(log.list_events()), len(log.list_gaps())) == (1, 1)
    assert log.get_summary()["days"][-1]["successCount"] == 1


def test_concurrent_deliveries_are_stored_and_counted_once(ingest_entries, lock, log):
    batches = [[build_event(lock, NOW - index * HOUR) for index in range(50)] for _ in range(4)]
    deliveries = [batch for batch in batches for _ in range(2)]

    with ThreadPoolExecutor(len(deliveries)) as executor:
        list(executor.map(lambda batch: ingest_entries(*batch), deliveries))

    assert len(log.list_events()) == 200
    assert sum(get_values(log.get_summary()["days"], "successCount")) == 200


def test_same_finger_twice_at_one_time_is_two_events(factory, owner, ingest_entries, lock, log):
    finger = factory.create_method(lock, owner, kind="fingerprint")

    ingest_entries(*(build_event(lock, method="fingerprint", method_id=finger.id) for _ in range(2)))

    assert get_values(log.list_events(), "actorName") == ["Alex", "Alex"]


def test_two_locks_may_use_the_same_source_id(ingest_entries, lock, other_lock, log):
    ingest_entries(build_event(lock) | {"sourceId": "1"}, build_event(other_lock) | {"sourceId": "1"})

    assert len(log.list_events()) == 2


def test_late_event_sorts_by_its_own_time(ingest_entries, lock, log):
    ingest_entries(build_event(lock, NOW - HOUR))
    ingest_entries(build_event(lock, NOW - DAY))

    events = log.list_events()

    assert parse_times(events) == [NOW - HOUR, NOW - DAY]
    assert parse_times(events, "receivedAt") == [NOW, NOW]
    assert get_values(events, "isTimeApproximate") == [False, False]


@pytest.mark.parametrize(
    "lock_time",
    [
        None,
        datetime(1970, 1, 1, tzinfo=UTC),
        BOUND_AT - HOUR,
        NOW + timedelta(minutes=10),
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-12:00",
    ],
)
def test_implausible_lock_clock_pins_no_row_to_either_end(frozen_clock, ingest_entries, lock, log, lock_time):
    later_time = NOW + timedelta(minutes=1)
    ingest_entries(build_event(lock, NOW - HOUR), build_event(lock, lock_time))
    frozen_clock.move_to(later_time)
    ingest_entries(build_event(lock, later_time))

    events = log.list_events()

    assert parse_times(events) == [later_time, NOW, NOW - HOUR]
    assert get_values(events, "isTimeApproximate") == [False, True, False]


def test_lock_clock_that_is_seconds_ahead_gives_no_future_time(ingest_entries, lock, log):
    ingest_entries(build_event(lock, NOW + timedelta(seconds=5)))

    events = log.list_events()

    assert parse_times(events) == [NOW]
    assert get_values(events, "isTimeApproximate") == [False]


def test_events_without_a_time_keep_their_order(ingest_entries, lock, log):
    methods = ["key", "inside", "manual", "other", "card"] * 100

    ingest_entries(*(build_event(lock, None, method) for method in methods))

    assert get_values(log.list_events(), "method") == methods[::-1]


@pytest.mark.parametrize(
    ("result", "reported_reason", "expected_reason"),
    [("success", "jammed", None), ("denied", None, "refused")],
)
def test_exactly_the_denied_events_have_a_reason(
    ingest_entries, lock, log, result, reported_reason, expected_reason
):
    ingest_entries(build_event(lock, result=result, reason=reported_reason))

    assert get_values(log.list_events(), "reason") == [expected_reason]


def test_removed_lock_keeps_its_events_and_accepts_late_ones(
    session, owner_client, ingest_entries, lock, log
):
    ingest_entries(build_event(lock, NOW - DAY))
    lock.removed_at = NOW
    session.commit()

    ingest_entries(build_event(lock, NOW - HOUR))

    assert len(log.list_events()) == 2
    assert LogClient(owner_client, f"/devices/{lock.id}/events").list_events() == log.list_events()


def test_history_does_not_follow_a_lock_to_its_next_home(
    session, factory, owner, owner_client, ingest_entries, lock
):
    lock.removed_at = NOW
    session.commit()
    rebound_lock = factory.create_lock(factory.create_home(owner), hardware_id=lock.hardware_id)

    ingest_entries(build_gap(lock), build_event(lock))

    for path in (f"/devices/{rebound_lock.id}/events", f"/homes/{rebound_lock.home_id}/events"):
        assert owner_client.get(path).json == {"items": [], "nextCursor": None, "gaps": []}


def test_gateway_cannot_write_to_another_homes_log(factory, ingest_entries, lock, log):
    other_gateway_id = factory.create_lock(factory.create_home()).gateway_id

    ingest_entries(build_gap(lock), build_event(lock), gateway_id=other_gateway_id)

    assert log.get_page() == {"items": [], "nextCursor": None, "gaps": []}


def test_entries_that_name_no_lock_block_nothing(factory, home, ingest_entries, lock, log):
    switch_entry = build_event(factory.create_switch(home))

    ingest_entries(None, "text", [], {"deviceId": "front door"}, switch_entry, build_event(lock))

    assert get_values(log.list_events(), "deviceId") == [str(lock.id)]
