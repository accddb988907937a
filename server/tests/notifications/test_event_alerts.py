from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight.notifications.causes import BURST_DURATION
from tests.notifications.support import list_alerts, list_kinds, update_settings
from tests.unlock_events.support import NOW, build_event


def build_denial(lock):
    return build_event(lock, get_current_time(), "password", "denied", reason="invalid_credential")


def test_denied_attempt_alerts_a_member_and_carries_its_event(factory, home, lock, ingest_entries):
    client = factory.create_client(factory.create_member(home))

    ingest_entries(build_denial(lock))

    (alert,) = list_alerts(client)
    assert alert["title"] == "Denied attempt at Front door"
    assert [alert["event"]] == client.get(f"/devices/{lock.id}/events").json["items"]


def test_burst_of_denied_attempts_alerts_once(lock, ingest_entries, owner_client, frozen_clock):
    for _ in range(4):
        ingest_entries(build_denial(lock), build_denial(lock))
        frozen_clock.shift(timedelta(minutes=3))

    assert list_kinds(owner_client) == ["denied_attempt"]


def test_denied_attempts_of_several_people_in_one_batch_alert_once(
    factory, lock, admin, ingest_entries, owner_client
):
    method = factory.create_method(lock, admin)

    ingest_entries(build_denial(lock), build_event(lock, NOW, "password", "denied", method.id))

    assert list_kinds(owner_client) == ["denied_attempt"]


def test_denied_attempt_after_the_burst_alerts_again(lock, ingest_entries, owner_client, frozen_clock):
    ingest_entries(build_denial(lock))
    frozen_clock.shift(BURST_DURATION)

    ingest_entries(build_denial(lock))

    assert list_kinds(owner_client) == ["denied_attempt"] * 2


def test_refused_remote_unlock_alerts_everyone_but_its_sender(factory, home, lock, owner_client):
    member_client = factory.create_client(factory.create_member(home))

    member_client.post(f"/devices/{lock.id}/unlock")

    assert [alert["body"] for alert in list_alerts(owner_client)] == ["Maya tried to unlock it from an app."]
    assert list_alerts(member_client) == []


def test_own_refused_unlock_does_not_suppress_the_next_alert(
    lock, report_state, ingest_entries, owner_client
):
    report_state(lock, mode="deadbolt")
    owner_client.post(f"/devices/{lock.id}/unlock")

    ingest_entries(build_denial(lock))

    assert [alert["event"]["method"] for alert in list_alerts(owner_client)] == ["password"]


@pytest.mark.parametrize(("is_online", "expected_code"), [(False, "offline"), (True, "request_expired")])
def test_undelivered_unlock_does_not_replace_the_alert_for_a_wrong_password(
    lock, report_state, ingest_entries, owner_client, admin_client, is_online, expected_code
):
    report_state(lock, online=is_online)
    response = admin_client.post(f"/devices/{lock.id}/unlock", json={"expiresAt": NOW.isoformat()})

    ingest_entries(build_denial(lock))

    assert response.json["code"] == expected_code
    assert [alert["event"]["method"] for alert in list_alerts(owner_client)] == ["password"]


def test_unlock_raises_no_alert_by_default(lock, ingest_entries, owner_client):
    ingest_entries(build_event(lock))

    assert list_alerts(owner_client) == []


def test_each_unlock_alerts_subscribers_other_than_its_actor(
    factory, lock, admin, ingest_entries, owner_client, admin_client
):
    update_settings(owner_client, unlocksByOthers=True)
    update_settings(admin_client, unlocksByOthers=True)
    method = factory.create_method(lock, admin)

    for _ in range(2):
        ingest_entries(build_event(lock, method="password", method_id=method.id))

    assert [alert["title"] for alert in list_alerts(owner_client)] == ["Maya unlocked Front door"] * 2
    assert list_alerts(admin_client) == []


def test_each_method_without_a_holder_in_one_batch_alerts(factory, lock, ingest_entries, owner_client):
    update_settings(owner_client, unlocksByOthers=True)
    methods = [factory.create_method(lock, label="Leo"), factory.create_method(lock, label="Cleaner", slot=2)]

    ingest_entries(*(build_event(lock, method="password", method_id=method.id) for method in methods))

    titles = {alert["title"] for alert in list_alerts(owner_client)}
    assert titles == {"Leo unlocked Front door", "Cleaner unlocked Front door"}


def test_redelivered_event_alerts_once(lock, ingest_entries, owner_client):
    update_settings(owner_client, unlocksByOthers=True)
    entry = build_event(lock)

    ingest_entries(entry)
    ingest_entries(entry)

    assert list_kinds(owner_client) == ["unlocked"]


@pytest.mark.parametrize("result", ["success", "denied"])
@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(120, 1), (121, 0)])
def test_late_event_raises_no_alert(
    lock, ingest_entries, owner_client, result, delay_seconds, expected_count
):
    update_settings(owner_client, unlocksByOthers=True)

    ingest_entries(build_event(lock, NOW - timedelta(seconds=delay_seconds), result=result))

    assert len(list_alerts(owner_client)) == expected_count


def test_backlog_without_times_raises_one_alert_that_says_so(lock, ingest_entries, owner_client):
    update_settings(owner_client, unlocksByOthers=True)

    ingest_entries(*(build_event(lock, at=None) for _ in range(500)))

    (alert,) = list_alerts(owner_client)
    assert alert["body"] == "Opened from inside. The exact time is unknown."
