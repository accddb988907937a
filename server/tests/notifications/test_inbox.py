import pytest
from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.notifications.causes import describe_jam
from porchlight.notifications.inbox import RETENTION_PERIOD, delete_obsolete_alerts
from porchlight.notifications.models import Alert
from porchlight.notifications.recording import record_alerts
from tests.notifications.support import list_alerts
from tests.unlock_events.support import HOUR, NOW, LogClient, get_values


@pytest.fixture
def create_alerts(run_transaction, lock, frozen_clock):
    """Raise an alert for each of `locks` every hour."""

    def create_alerts(hour_count=1, locks=(lock,)):
        for _ in range(hour_count):
            now = get_current_time()
            run_transaction(record_alerts, [describe_jam(device, now) for device in locks], now)
            frozen_clock.shift(HOUR)

    return create_alerts


def list_read_states(client):
    return [alert["readAt"] is not None for alert in list_alerts(client)]


def test_pages_hold_each_alert_of_all_homes_once_newest_first(
    factory, owner, lock, create_alerts, owner_client
):
    create_alerts(4, locks=[lock, factory.create_lock(factory.create_home(owner))])

    pages = list(LogClient(owner_client, "/alerts").iterate_pages(limit=3))

    alerts = [alert for page in pages for alert in page["items"]]
    assert [(len(page["items"]), page["unreadCount"]) for page in pages] == [(3, 8), (3, 8), (2, 8)]
    assert len(set(get_values(alerts, "id"))) == 8
    assert get_values(alerts, "createdAt") == sorted(get_values(alerts, "createdAt"), reverse=True)


@pytest.mark.parametrize(("field", "value"), [("cursor", "\0"), ("limit", 0), ("limit", 10**30)])
def test_invalid_query_returns_422(owner_client, field, value):
    response = owner_client.get("/alerts", query_string={field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_reading_an_alert_changes_only_that_users_copy(create_alerts, owner_client, admin_client):
    create_alerts(2)

    owner_client.post(f"/alerts/{list_alerts(owner_client)[0]['id']}/read")

    assert list_read_states(owner_client) == [True, False]
    assert owner_client.get("/alerts").json["unreadCount"] == 1
    assert list_read_states(admin_client) == [False, False]


def test_marking_all_read_leaves_a_later_alert_unread(create_alerts, owner_client, admin_client):
    create_alerts(2)
    newest_alert_id = list_alerts(owner_client)[0]["id"]
    create_alerts()

    owner_client.post("/alerts/read", json={"newestAlertId": newest_alert_id})

    assert list_read_states(owner_client) == [False, True, True]
    assert not any(list_read_states(admin_client))


def test_another_users_alert_returns_404(create_alerts, owner_client, admin_client):
    create_alerts()
    alert_id = list_alerts(owner_client)[0]["id"]

    assert admin_client.post(f"/alerts/{alert_id}/read").status_code == 404
    assert admin_client.post("/alerts/read", json={"newestAlertId": alert_id}).status_code == 404
    assert list_read_states(owner_client) == [False]


def test_revoked_member_sees_no_alert_of_the_home(create_alerts, admin_client, revoke_admin):
    create_alerts()

    revoke_admin()
    create_alerts()

    assert admin_client.get("/alerts").json == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_expired_alerts_and_those_of_former_members_are_deleted(
    session, owner, create_alerts, revoke_admin, frozen_clock
):
    create_alerts(2)
    revoke_admin()
    frozen_clock.move_to(NOW + RETENTION_PERIOD)

    delete_obsolete_alerts(session)

    assert session.execute(select(Alert.user_id, Alert.created_at)).all() == [(owner.id, NOW + HOUR)]
