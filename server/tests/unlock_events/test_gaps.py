from datetime import UTC, datetime

import pytest

from tests.unlock_events.support import (
    BOUND_AT,
    DAY,
    HOUR,
    NOW,
    build_event,
    build_gap,
    get_values,
    parse_gap_ranges,
    parse_times,
)


def test_gap_shows_its_lock_range_and_count(ingest_entries, lock, log):
    ingest_entries(build_gap(lock, NOW - DAY, NOW - HOUR, lost_event_count=12))

    (gap,) = log.list_gaps()

    assert parse_gap_ranges([gap]) == [(NOW - DAY, NOW - HOUR)]
    assert (gap["deviceId"], gap["deviceName"], gap["lostEventCount"]) == (str(lock.id), "Front door", 12)


@pytest.mark.parametrize("lock_time", [None, datetime(1970, 1, 1, tzinfo=UTC), NOW + DAY])
def test_gap_without_plausible_bounds_covers_the_time_since_the_binding(ingest_entries, lock, log, lock_time):
    ingest_entries(build_gap(lock, lock_time, lock_time))

    assert parse_gap_ranges(log.list_gaps()) == [(BOUND_AT, NOW)]


def test_refusal_by_the_server_does_not_shorten_a_gap(
    frozen_clock, session, owner_client, ingest_entries, lock, log
):
    ingest_entries(build_event(lock, NOW - DAY))
    lock.online = False
    session.commit()
    assert owner_client.post(f"/devices/{lock.id}/unlock").json["code"] == "offline"
    frozen_clock.shift(HOUR)

    ingest_entries(build_gap(lock))

    assert parse_gap_ranges(log.list_gaps()) == [(NOW - DAY, NOW + HOUR)]


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"record": {"kind": "event", "at": NOW, "method": "face", "result": "success"}},
        {"record": {"kind": "gap", "lostEventCount": 2**63}},
        {"record": None},
        {"sourceId": "\0"},
        {"sourceId": "x" * 5000},
        {"methodId": "slot 1"},
    ],
)
def test_invalid_entry_becomes_one_gap_between_its_neighbours(
    ingest_entries, lock, other_lock, log, invalid_fields
):
    entries = [
        build_event(lock, NOW - 3 * HOUR),
        build_event(lock) | invalid_fields,
        build_event(other_lock, NOW - 2 * HOUR),
        build_event(lock, NOW - HOUR),
    ]

    ingest_entries(*entries)
    ingest_entries(*entries[1:])

    page = log.get_page()
    assert len(page["items"]) == 3
    assert parse_gap_ranges(page["gaps"]) == [(NOW - 3 * HOUR, NOW - HOUR)]
    assert get_values(page["gaps"], "lostEventCount") == [1]


def test_gap_is_on_the_page_after_the_event_that_ends_it(ingest_entries, lock, log):
    ingest_entries(build_event(lock, NOW - DAY), build_gap(lock), build_event(lock, NOW - HOUR))

    pages = [(parse_times(page["items"]), len(page["gaps"])) for page in log.iterate_pages(limit=1)]

    assert pages == [([NOW - HOUR], 0), ([NOW - DAY], 1)]


def test_gap_shows_when_no_event_matches_the_filters(owner, ingest_entries, lock, log):
    ingest_entries(build_gap(lock), build_event(lock))

    page = log.get_page(method="card", result="denied", actorUserId=owner.id)

    assert (len(page["items"]), len(page["gaps"])) == (0, 1)


@pytest.mark.parametrize(("day", "expected_count"), [(14, 0), (15, 1), (16, 1), (17, 1), (18, 0)])
def test_gap_shows_on_every_date_that_it_overlaps(ingest_entries, lock, log, day, expected_count):
    ingest_entries(build_gap(lock, NOW.replace(day=15), NOW.replace(day=17)))

    assert len(log.list_gaps(startDate=f"2026-11-{day}", endDate=f"2026-11-{day}")) == expected_count


def test_gap_does_not_show_in_another_locks_log(ingest_entries, lock, other_lock, log):
    ingest_entries(build_gap(lock))

    assert log.list_gaps(deviceId=other_lock.id) == []
