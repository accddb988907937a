import pytest

from porchlight.notifications.causes import BURST_DURATION
from porchlight.notifications.jobs import RECONNECTION_GRACE_PERIOD, OutageCheck
from porchlight.notifications.lock_checks import record_outage_alerts
from tests.notifications.support import list_alerts, list_kinds
from tests.unlock_events.support import DAY, HOUR, NOW


@pytest.mark.parametrize(("offline_seconds", "expected_kinds"), [(299, []), (300, ["lock_offline"])])
def test_lock_alerts_after_five_minutes_offline(
    lock, report_state, run_transaction, owner_client, frozen_clock, offline_seconds, expected_kinds
):
    report_state(lock, online=False)
    frozen_clock.shift(offline_seconds)

    run_transaction(record_outage_alerts)

    assert list_kinds(owner_client) == expected_kinds


def test_each_outage_alerts_once(lock, report_state, run_transaction, owner_client, frozen_clock):
    for expected_count in (1, 2):
        report_state(lock, online=True)
        report_state(lock, online=False)
        for elapsed_time in (HOUR, DAY):
            frozen_clock.shift(elapsed_time)
            run_transaction(record_outage_alerts)

        assert list_kinds(owner_client) == ["lock_offline"] * expected_count


def test_offline_switch_or_removed_lock_raises_no_alert(
    frozen_clock, factory, home, run_transaction, owner_client
):
    factory.create_switch(home, online=False, last_seen_at=NOW - HOUR)
    factory.create_lock(home, online=False, last_seen_at=NOW - HOUR, removed_at=NOW)

    run_transaction(record_outage_alerts)

    assert list_kinds(owner_client) == []


def test_after_server_downtime_only_a_lock_that_stays_offline_alerts(
    lock, other_lock, report_state, run_transaction, context, owner_client, frozen_clock
):
    report_state(lock, online=False)
    report_state(other_lock, online=False)
    frozen_clock.shift(HOUR)
    outage_check = OutageCheck()

    run_transaction(outage_check, context)
    report_state(lock, online=True)
    frozen_clock.shift(RECONNECTION_GRACE_PERIOD)
    run_transaction(outage_check, context)

    assert [alert["title"] for alert in list_alerts(owner_client)] == ["Garden gate is offline"]


@pytest.mark.parametrize(("interval", "expected_count"), [(BURST_DURATION / 2, 1), (BURST_DURATION, 2)])
def test_repeated_jam_alerts_once_in_ten_minutes(
    lock, report_state, owner_client, frozen_clock, interval, expected_count
):
    report_state(lock, jammed=True)
    report_state(lock, jammed=False)
    frozen_clock.shift(interval)

    report_state(lock, jammed=True)

    assert list_kinds(owner_client) == ["lock_jammed"] * expected_count


def test_jam_that_outlasts_a_reconnection_alerts_once(lock, report_state, owner_client, frozen_clock):
    report_state(lock, jammed=True)
    report_state(lock, online=False)
    frozen_clock.shift(HOUR)

    report_state(lock, jammed=True)

    assert list_kinds(owner_client) == ["lock_jammed"]
