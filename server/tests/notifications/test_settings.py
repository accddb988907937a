import pytest

from porchlight.notifications.lock_checks import record_outage_alerts
from tests.notifications.support import list_kinds, update_settings
from tests.unlock_events.support import HOUR, NOW, build_event

DEFAULTS = {"lowBattery": True, "deniedAttempts": True, "lockProblems": True, "unlocksByOthers": False}


def test_update_changes_only_the_named_settings_of_that_user(owner_client, admin_client):
    update_settings(owner_client, lowBattery=False, lockProblems=False)

    response = update_settings(owner_client, lockProblems=True)

    assert response.json == DEFAULTS | {"lowBattery": False}
    assert admin_client.get("/me/notification-settings").json == DEFAULTS


@pytest.mark.parametrize("body", [{"lowBattery": None}, {"lowBattery": "sometimes"}, {"doorbell": True}])
def test_invalid_setting_returns_422(owner_client, body):
    response = update_settings(owner_client, **body)

    assert (response.status_code, list(response.json["fields"])) == (422, list(body))


@pytest.mark.parametrize(
    ("setting", "expected_kinds"),
    [
        ("lowBattery", {"denied_attempt", "lock_jammed", "lock_offline"}),
        ("deniedAttempts", {"low_battery", "lock_jammed", "lock_offline"}),
        ("lockProblems", {"low_battery", "denied_attempt"}),
    ],
)
def test_disabled_setting_suppresses_its_kinds(
    factory, home, lock, report_state, ingest_entries, run_transaction, owner_client, setting, expected_kinds
):
    update_settings(owner_client, **{setting: False})
    factory.create_lock(home, online=False, last_seen_at=NOW - HOUR)

    report_state(lock, battery=15, jammed=True)
    ingest_entries(build_event(lock, result="denied"))
    run_transaction(record_outage_alerts)

    assert set(list_kinds(owner_client)) == expected_kinds
