"""The clock starts at 13:00 in the home's time zone."""

from datetime import timedelta

import pytest

from porchlight.notifications.delivery import send_pending_pushes
from porchlight.notifications.lock_checks import record_battery_reminders
from tests.notifications.support import list_alerts, list_kinds
from tests.unlock_events.support import DAY, HOUR, NOW


def test_low_reading_alerts_the_owner_and_admins_only(
    factory, home, lock, report_state, owner_client, admin_client
):
    member_client = factory.create_client(factory.create_member(home, granted_lock_ids=[lock.id]))

    report_state(lock, battery=19)

    assert list_kinds(owner_client) == list_kinds(admin_client) == ["low_battery"]
    assert list_kinds(member_client) == []


@pytest.mark.parametrize(
    ("battery", "expected_count"), [(0, 1), (19, 1), (20, 0), (-1, 0), (101, 0), (None, 0)]
)
def test_only_a_valid_reading_below_20_alerts(lock, report_state, owner_client, battery, expected_count):
    report_state(lock, battery=battery)

    assert len(list_alerts(owner_client)) == expected_count


def test_readings_of_19_21_and_18_give_one_push_that_day_and_one_more_the_next(
    lock, report_state, run_transaction, context, push_sender, frozen_clock
):
    def run_jobs():
        run_transaction(record_battery_reminders)
        run_transaction(send_pending_pushes, context)

    for battery in (19, 21, 18):
        report_state(lock, battery=battery)
        run_jobs()
    assert len(push_sender.list_notifications()) == 1

    frozen_clock.shift(DAY)
    run_jobs()
    run_jobs()

    assert [push["body"][:3] for push in push_sender.list_notifications()] == ["19%", "18%"]


def test_each_lock_has_its_own_daily_alert(lock, other_lock, report_state, owner_client):
    report_state(lock, battery=15)
    report_state(other_lock, battery=15)

    assert {alert["deviceId"] for alert in list_alerts(owner_client)} == {str(lock.id), str(other_lock.id)}


@pytest.mark.parametrize(
    ("time_zone", "time_until_midnight"),
    [("Europe/Berlin", 11 * HOUR), ("Asia/Calcutta", 6.5 * HOUR), ("America/Los_Angeles", 20 * HOUR)],
)
def test_day_ends_at_midnight_in_the_home_time_zone(
    factory, home, lock, report_state, owner_client, frozen_clock, time_zone, time_until_midnight
):
    home.time_zone = time_zone
    factory.save_row(home)
    report_state(lock, battery=19)

    frozen_clock.move_to(NOW + time_until_midnight - timedelta(seconds=1))
    report_state(lock, battery=18)
    frozen_clock.shift(1)
    report_state(lock, battery=17)

    assert [alert["body"][:3] for alert in list_alerts(owner_client)] == ["17%", "19%"]


@pytest.mark.parametrize(("elapsed_time", "expected_count"), [(19.9 * HOUR, 1), (20 * HOUR, 2)])
def test_reminder_waits_until_nine_in_the_morning(
    lock, report_state, run_transaction, owner_client, frozen_clock, elapsed_time, expected_count
):
    report_state(lock, battery=19)
    frozen_clock.shift(elapsed_time)

    run_transaction(record_battery_reminders)

    assert len(list_alerts(owner_client)) == expected_count


@pytest.mark.parametrize("fields", [{"online": False}, {"removed_at": NOW}, {"battery": 20}])
def test_offline_removed_or_recharged_lock_has_no_reminder(
    frozen_clock, factory, home, run_transaction, owner_client, fields
):
    factory.create_lock(home, **{"battery": 10} | fields)

    run_transaction(record_battery_reminders)

    assert list_alerts(owner_client) == []
