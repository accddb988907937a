"""Entries that a gateway sends again after a restore of the server's database."""

import pytest
from sqlalchemy import select

from porchlight.notifications.models import Alert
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

ACKNOWLEDGED_AT = NOW - DAY


def mark_resent(entry, acknowledged_at=ACKNOWLEDGED_AT):
    return entry | {"acknowledgedAt": acknowledged_at}


def test_resent_event_keeps_a_plausible_lock_time(ingest_entries, lock, log):
    ingest_entries(mark_resent(build_event(lock, at=ACKNOWLEDGED_AT - HOUR)))

    assert parse_times(log.list_events()) == [ACKNOWLEDGED_AT - HOUR]
    assert parse_times(log.list_events(), "receivedAt") == [NOW]


@pytest.mark.parametrize("lock_time", [None, ACKNOWLEDGED_AT + HOUR])
def test_implausible_lock_time_falls_back_to_the_first_acknowledgement(ingest_entries, lock, log, lock_time):
    ingest_entries(mark_resent(build_event(lock, at=lock_time)))

    assert parse_times(log.list_events()) == [ACKNOWLEDGED_AT]
    assert get_values(log.list_events(), "isTimeApproximate") == [True]


@pytest.mark.parametrize("acknowledged_at", [BOUND_AT - HOUR, NOW + HOUR, "0001-01-01T00:00:00+14:00"])
def test_implausible_acknowledgement_time_is_ignored(ingest_entries, lock, log, acknowledged_at):
    ingest_entries(mark_resent(build_event(lock, at=None), acknowledged_at))

    assert parse_times(log.list_events()) == [NOW]


def test_only_the_new_events_of_a_batch_raise_alerts(session, ingest_entries, lock, other_lock):
    resent_entry = mark_resent(build_event(lock, method="password", result="denied"), NOW)

    ingest_entries(resent_entry, build_event(other_lock, method="password", result="denied"))

    assert session.scalars(select(Alert.device_id)).all() == [other_lock.id]


def test_resent_gap_without_an_end_ends_at_its_first_acknowledgement(ingest_entries, lock, log):
    ingest_entries(mark_resent(build_gap(lock)), build_event(lock))

    assert parse_gap_ranges(log.list_gaps()) == [(BOUND_AT, ACKNOWLEDGED_AT)]


def test_resending_stored_entries_changes_nothing(ingest_entries, lock, log):
    entries = [build_event(lock), build_gap(lock), build_event(lock, method="invalid")]
    ingest_entries(*entries)
    expected_page = log.get_page()

    ingest_entries(*map(mark_resent, entries))

    assert log.get_page() == expected_page
