from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import select

from porchlight.commands.device_control import request_power_command
from porchlight.commands.models import Command
from porchlight.permissions import require_membership
from porchlight.timers import delivery
from tests.timers.support import create_body, parse_time


def get_powers(commands):
    return [command.action.power for command in commands]


def test_timer_is_sent_at_its_time_and_only_once(timers):
    timers.create_timer()

    assert timers.run_scheduler("06:59:59") == []
    assert get_powers(timers.run_scheduler("07:00")) == [True]
    assert timers.run_scheduler("07:00:01") == []


def test_confirmed_run_is_recorded_and_not_retried(timers):
    timer = timers.create_timer()

    timers.send_result(*timers.run_scheduler("07:00"))

    assert timers.run_scheduler("07:01") == []
    assert timers.get_timer(timer) == timer | {
        "lastRunAt": "2027-01-08T06:00:00Z",
        "lastRunStatus": "succeeded",
        "nextRunAt": "2027-01-09T06:00:00Z",
    }


def test_concurrent_schedulers_send_one_command_a_switch(
    timers, factory, home, owner_client, session, session_factory, context, monkeypatch
):
    monkeypatch.setattr(delivery, "SWITCH_BATCH_SIZE", 3)
    switch_ids = [factory.create_switch(home).id for _ in range(20)]
    for switch_id in switch_ids:
        owner_client.post(f"/switches/{switch_id}/timers", json=create_body())
    timers.set_time("07:00")
    barrier = Barrier(4)

    def run_scheduler(_):
        with session_factory() as scheduler_session:
            scheduler_session.connection()
            barrier.wait()
            delivery.run_due_timers(scheduler_session, context.keyring)

    with ThreadPoolExecutor(barrier.parties) as executor:
        list(executor.map(run_scheduler, range(barrier.parties)))

    assert sorted(session.scalars(select(Command.device_id))) == sorted(switch_ids)


def test_locked_switch_stays_due(timers, session, switch):
    timers.create_timer()
    session.refresh(switch, with_for_update=True)
    assert timers.run_scheduler("07:00") == []

    session.commit()

    assert len(timers.run_scheduler("07:00:01")) == 1


def test_restart_during_the_repeated_hour_does_not_run_it_again(timers):
    timers.create_timer(timeOfDay="02:30", startDate="2027-10-31")
    timers.send_result(*timers.run_scheduler("2027-10-31T02:30+02:00"))

    assert timers.run_scheduler("2027-10-31T02:15+01:00") == []
    assert timers.run_scheduler("2027-10-31T02:30+01:00") == []
    assert len(timers.run_scheduler("2027-11-01T02:30+01:00")) == 1


def test_run_in_a_dst_gap_is_sent_when_the_gap_ends(timers):
    timers.create_timer(timeOfDay="02:30", startDate="2027-03-28")

    assert timers.run_scheduler("2027-03-28T01:59:59+01:00") == []
    assert len(timers.run_scheduler("2027-03-28T03:00+02:00")) == 1


def test_run_in_a_server_outage_is_missed_and_the_next_one_is_sent(timers):
    timer = timers.create_timer()

    assert timers.run_scheduler("07:05") == []
    assert timers.get_status(timer) == "missed"
    assert len(timers.run_scheduler("2027-01-09T07:00+01:00")) == 1


def test_outage_of_days_sends_only_the_run_that_is_still_in_its_window(timers):
    timer = timers.create_timer()

    assert len(timers.run_scheduler("2027-01-12T07:04+01:00")) == 1
    assert timers.get_timer(timer)["lastRunAt"] == "2027-01-12T06:00:00Z"


def test_run_is_sent_when_the_switch_returns_within_5_minutes(timers):
    timer = timers.create_timer()
    timers.set_online(False)
    assert timers.run_scheduler("07:00") == []
    assert timers.get_status(timer) == "pending"

    timers.set_online(True)
    (command,) = timers.run_scheduler("07:04:50")

    assert command.deadline == parse_time("07:05")


def test_run_is_missed_when_the_switch_stays_offline(timers):
    timer = timers.create_timer()
    timers.set_online(False)
    timers.run_scheduler("07:00")

    timers.run_scheduler("07:05")

    assert timers.get_status(timer) == "missed"
    timers.set_online(True)
    assert timers.run_scheduler("07:05:01") == []


def test_unanswered_attempts_are_repeated_until_the_window_ends(timers):
    timer = timers.create_timer()

    times = ["07:00", "07:00:59", "07:01", "07:04:59", "07:05"]

    assert [len(timers.run_scheduler(time)) for time in times] == [1, 0, 1, 1, 0]
    assert timers.get_status(timer) == "missed"


def test_failed_attempt_is_repeated_after_5_seconds(timers):
    timer = timers.create_timer()
    timers.send_result(*timers.run_scheduler("07:00"), error="offline")

    assert timers.run_scheduler("07:00:04") == []
    timers.send_result(*timers.run_scheduler("07:00:05"))

    assert timers.get_status(timer) == "succeeded"


def test_only_the_later_of_two_due_runs_is_sent(timers):
    earlier_timer = timers.create_timer(action="off")
    timers.create_timer(action="on", timeOfDay="07:02")

    assert get_powers(timers.run_scheduler("07:03")) == [True]
    assert timers.get_status(earlier_timer) == "skipped"


def test_later_run_ends_the_attempts_of_an_earlier_one(timers):
    timers.create_timer(action="off")
    timers.create_timer(action="on", timeOfDay="07:01")

    (earlier_command,) = timers.run_scheduler("07:00:50")
    timers.send_result(*timers.run_scheduler("07:01"))

    assert earlier_command.deadline == parse_time("07:01")
    assert timers.run_scheduler("07:02") == []


@pytest.mark.parametrize("actions", [("on", "off"), ("off", "on")])
def test_off_wins_a_tie_across_time_zones(timers, actions):
    timers.create_timer(action=actions[0])
    timers.create_timer(action=actions[1], timeOfDay="06:00", timeZone="Europe/London")

    assert get_powers(timers.run_scheduler("07:00")) == [False]


@pytest.fixture
def issue_user_command(session, context, owner, home, switch):
    def issue_command():
        membership = require_membership(session, owner.id, home.id)
        command = request_power_command(session, context.keyring, switch, membership, power=False)
        session.commit()
        return command

    return issue_command


def test_user_command_ends_the_retries(timers, issue_user_command):
    timer = timers.create_timer()
    timers.send_result(*timers.run_scheduler("07:00"), error="refused")

    timers.send_result(issue_user_command())

    assert timers.run_scheduler("07:01") == []
    assert timers.get_status(timer) == "skipped"


def test_retry_waits_for_a_pending_user_command(timers, issue_user_command):
    timers.create_timer()
    timers.send_result(*timers.run_scheduler("07:00"), error="refused")

    issue_user_command()

    assert timers.run_scheduler("07:00:06") == []
    assert len(timers.run_scheduler("07:00:11")) == 1


def test_disabled_timer_does_not_run_or_catch_up(timers):
    timer = timers.create_timer()
    timers.patch_timer(timer, enabled=False)
    assert timers.run_scheduler("07:01") == []

    timers.patch_timer(timer, enabled=True)

    assert timers.run_scheduler("07:02") == []
    assert timers.get_timer(timer)["nextRunAt"] == "2027-01-09T06:00:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_command_count"),
    [({"enabled": False}, 0), ({"action": "off"}, 0), ({"action": "on"}, 1)],
)
def test_only_a_real_change_cancels_a_pending_run(timers, fields, expected_command_count):
    timer = timers.create_timer()
    timers.run_scheduler("07:00")

    timers.patch_timer(timer, **fields)

    assert len(timers.run_scheduler("07:01")) == expected_command_count


def test_timer_stops_after_its_end_date(timers):
    timer = timers.create_timer(endDate="2027-01-08")
    timers.send_result(*timers.run_scheduler("07:00"))

    assert timers.run_scheduler("2027-01-09T07:00+01:00") == []
    assert timers.get_timer(timer)["nextRunAt"] is None


def test_deleted_timer_never_runs(timers, owner_client):
    owner_client.delete(f"/timers/{timers.create_timer()['id']}")

    assert timers.run_scheduler("07:00") == []


def test_timers_of_a_removed_switch_never_run(timers, switch, home, owner_client):
    timers.create_timer()

    owner_client.delete(f"/devices/{switch.id}")

    assert timers.run_scheduler("07:00") == []
    assert owner_client.get(f"/homes/{home.id}/timers").json["items"] == []
