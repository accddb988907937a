from sqlalchemy import update

from porchlight.members.models import Membership
from porchlight.phone_messages import publish_home_change


def test_second_phone_sees_an_unlock_live(live_system, factory, home, owner_client):
    lock = live_system.add_lock()
    phone = live_system.connect_phone(factory.create_token(factory.create_member(home)))

    owner_client.post(f"/devices/{lock.id}/unlock")

    assert phone.receive_message("lock.state")["data"]["lockState"]["bolt"] == "unlocked"
    (expected_event,) = owner_client.get(f"/devices/{lock.id}/events").json["items"]
    assert phone.receive_message("unlock.event")["data"] == expected_event


def test_invalid_token_closes_the_socket(live_system):
    phone = live_system.open_socket("/ws")

    phone.send_message({"type": "auth", "token": "unknown"})

    assert phone.receive_close_code() == 4401


def test_first_message_must_be_auth(live_system):
    phone = live_system.open_socket("/ws")

    phone.send_message({"type": "subscribe"})

    assert phone.receive_close_code() == 1008


def test_sign_out_closes_the_socket(live_system, owner_client):
    phone = live_system.connect_phone(owner_client.token)

    owner_client.post("/auth/sign-out")

    assert phone.receive_close_code() == 4401


def test_revoked_member_receives_nothing_on_an_open_socket(live_system, session, factory, home):
    member = factory.create_member(home)
    own_home = factory.create_home(member)
    phone = live_system.connect_phone(factory.create_token(member))
    session.execute(update(Membership).filter_by(user_id=member.id, home_id=home.id).values(status="revoked"))

    publish_home_change(session, home.id, "rooms")
    publish_home_change(session, own_home.id, "rooms")
    session.commit()

    assert phone.receive_message()["homeId"] == str(own_home.id)
