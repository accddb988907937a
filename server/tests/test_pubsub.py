import pytest

from porchlight.phone_messages import publish_home_change


@pytest.fixture
def receive_resource(live_system, owner_client):
    phone = live_system.connect_phone(owner_client.token)
    return lambda: phone.receive_message("home.changed")["data"]["resource"]


def test_messages_arrive_in_publication_order(session, home, receive_resource):
    publish_home_change(session, home.id, "timers", "devices")
    publish_home_change(session, home.id, "rooms")
    session.commit()

    assert [receive_resource() for _ in range(3)] == ["timers", "devices", "rooms"]


def test_rollback_discards_the_transactions_messages(session, home, receive_resource):
    publish_home_change(session, home.id, "timers")
    session.rollback()
    publish_home_change(session, home.id, "rooms")
    session.commit()

    assert receive_resource() == "rooms"


def test_savepoint_rollback_discards_only_its_own_messages(session, home, receive_resource):
    publish_home_change(session, home.id, "devices")
    savepoint = session.begin_nested()
    publish_home_change(session, home.id, "timers")
    savepoint.rollback()
    publish_home_change(session, home.id, "rooms")
    session.commit()

    assert [receive_resource() for _ in range(2)] == ["devices", "rooms"]
