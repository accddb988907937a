import re

import pytest
from sqlalchemy import select, update

from porchlight.auth.accounts import delete_account
from porchlight.homes.models import Home
from porchlight.homes.service import create_home
from porchlight.invites.redemption import redeem_invite
from porchlight.members.models import Membership


@pytest.fixture
def member(factory, home):
    return factory.create_member(home)


@pytest.fixture
def member_client(factory, member):
    return factory.create_client(member)


@pytest.fixture
def invite_code(factory, owner, owner_client):
    body = {"homeId": factory.create_home(owner).id, "role": "admin"}
    return owner_client.post("/invites", json=body).json["code"]


def list_membership_statuses(session, user):
    return session.scalars(select(Membership.status).filter_by(user_id=user.id)).all()


def test_deletion_revokes_every_membership_and_erases_the_address(session, factory, member, member_client):
    factory.create_membership(factory.create_home(), member, "admin")

    assert member_client.delete("/me").status_code == 204

    session.refresh(member)
    assert member.email is None
    assert list_membership_statuses(session, member) == ["revoked", "revoked"]


def test_deletion_ends_every_session_and_socket(live_system, factory, member, member_client):
    other_phone = live_system.connect_phone(factory.create_token(member))

    member_client.delete("/me")

    assert other_phone.receive_close_code() == 4401
    assert member_client.get("/me").status_code == 401


def test_log_keeps_the_name_of_a_deleted_account(factory, home, member_client, owner_client):
    lock = factory.create_lock(home)
    member_client.post(f"/devices/{lock.id}/unlock")

    member_client.delete("/me")

    (event,) = owner_client.get(f"/devices/{lock.id}/events").json["items"]
    assert event["actorName"] == "Maya"


def test_address_of_a_deleted_account_signs_in_to_a_new_one(
    member, member_client, anonymous_client, mail_sender
):
    email = member.email
    member_client.delete("/me")

    anonymous_client.post("/auth/code", json={"email": email})
    code = re.search(r"\d{6}", mail_sender.list_messages(email)[-1]["body"])[0]
    response = anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    assert response.json["user"]["id"] != str(member.id)


def test_owner_is_refused_and_keeps_every_membership(session, factory, member, member_client):
    factory.create_home(member)

    response = member_client.delete("/me")

    assert (response.status_code, response.json["code"]) == (409, "owns_home")
    assert list_membership_statuses(session, member) == ["active", "active"]


def test_deletion_that_waits_for_an_ownership_transfer_is_refused(
    session, home, owner, member, member_client, send_during_transaction
):
    session.execute(select(Home).filter_by(id=home.id).with_for_update(key_share=True))
    session.execute(update(Membership).filter_by(user_id=owner.id).values(role="admin"))
    session.execute(update(Membership).filter_by(user_id=member.id).values(role="owner"))

    assert send_during_transaction(member_client.delete, "/me").status_code == 409


def test_deletion_deletes_the_unlock_methods_that_the_user_holds(session, factory, home):
    admin = factory.create_member(home, "admin")
    method = factory.create_method(factory.create_lock(home), admin)

    factory.create_client(admin).delete("/me")

    session.refresh(method)
    assert method.status == "deleted"


def test_home_is_not_created_during_the_deletion(session, member, member_client, send_during_transaction):
    delete_account(session, member)

    response = send_during_transaction(
        member_client.post, "/homes", json={"name": "Cabin", "timeZone": "UTC"}
    )

    assert (response.status_code, list_membership_statuses(session, member)) == (401, ["revoked"])


def test_invite_is_not_redeemed_during_the_deletion(
    session, member, member_client, invite_code, send_during_transaction
):
    delete_account(session, member)

    response = send_during_transaction(member_client.post, f"/invites/{invite_code}/redeem")

    assert (response.status_code, list_membership_statuses(session, member)) == (401, ["revoked"])


def test_deletion_that_waits_for_a_new_home_is_refused(
    session, member, member_client, send_during_transaction
):
    create_home(session, member.id, "Cabin", "UTC")

    assert send_during_transaction(member_client.delete, "/me").status_code == 409


def test_deletion_that_waits_for_a_redemption_revokes_its_membership(
    session, context, member, member_client, invite_code, send_during_transaction
):
    redeem_invite(session, context, member.id, invite_code, "192.0.2.1")

    send_during_transaction(member_client.delete, "/me")

    assert list_membership_statuses(session, member) == ["revoked", "revoked"]
