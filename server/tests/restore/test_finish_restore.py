"""The command's effect on the database."""

from datetime import UTC, datetime, timedelta

import pytest

from porchlight.commands.service import build_command, list_pending_commands
from porchlight.gateways.connections import open_connection
from porchlight.restore.service import OPEN_TRANSACTION_MARGIN
from porchlight_gateway.protocol.commands import UnlockAction
from tests.support.mail import extract_sign_in_code
from tests.unlock_events.support import get_values, parse_gap_ranges
from tests.unlock_methods.support import update_membership

NOW = datetime(2026, 11, 20, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def get_log_page(factory, owner, home):
    return lambda: factory.create_client(owner).get(f"/homes/{home.id}/events").json


def test_sessions_end(finish_restore, owner_client):
    finish_restore()

    assert owner_client.get("/homes").status_code == 401


def test_sign_in_codes_end(finish_restore, anonymous_client, mail_sender, owner):
    anonymous_client.post("/auth/code", json={"email": owner.email})
    code = extract_sign_in_code(mail_sender.list_messages(owner.email)[0]["body"])

    finish_restore()

    assert anonymous_client.post("/auth/verify", json={"email": owner.email, "code": code}).status_code == 422


def test_open_invites_are_cancelled(finish_restore, factory, owner_client, home, member):
    invite = owner_client.post("/invites", json={"homeId": home.id, "role": "admin"}).json

    finish_restore()

    response = factory.create_client(member).post(f"/invites/{invite['code']}/redeem")
    assert response.json["code"] == "invite_cancelled"


def test_pending_unlock_ends_as_unconfirmed(finish_restore, factory, context, owner, lock, get_log_page):
    action = UnlockAction(device_id=lock.id)
    factory.save_row(build_command(context.keyring, lock.gateway_id, action, NOW + HOUR, user_id=owner.id))

    finish_restore()

    assert not list_pending_commands(factory.session, [lock.gateway_id])
    assert get_values(get_log_page()["items"], "result") == ["unconfirmed"]


def test_devices_are_offline_until_their_gateway_reports(finish_restore, factory, owner, lock):
    finish_restore()

    assert factory.create_client(owner).get(f"/devices/{lock.id}").json["online"] is False


def test_each_bound_lock_gets_one_gap(finish_restore, factory, home, lock, get_log_page):
    other_lock = factory.create_lock(home)
    factory.create_lock(home, removed_at=NOW)
    factory.create_switch(home)

    finish_restore()

    assert sorted(get_values(get_log_page()["gaps"], "deviceId")) == sorted(
        [str(lock.id), str(other_lock.id)]
    )


def test_gap_spans_from_the_last_activity_in_any_home_to_the_restore(
    finish_restore, time_machine, factory, session, lock, get_log_page
):
    other_home = factory.create_home()
    time_machine.shift(HOUR)
    open_connection(session, factory.gateway_tokens[other_home.id])
    session.commit()
    time_machine.shift(HOUR)

    finish_restore()

    expected_range = (NOW + HOUR - OPEN_TRANSACTION_MARGIN, NOW + 2 * HOUR)
    assert parse_gap_ranges(get_log_page()["gaps"]) == [expected_range]


@pytest.mark.parametrize(
    "fields", [{}, {"role": "admin"}, {"accessStart": NOW + HOUR, "accessEnd": NOW + 2 * HOUR}]
)
def test_suspended_person_cannot_unlock(
    finish_restore, time_machine, factory, owner_client, member, membership, lock, fields
):
    update_membership(owner_client, membership, **fields)

    finish_restore()

    time_machine.shift(HOUR)
    assert factory.create_client(member).post(f"/devices/{lock.id}/unlock").json["code"] == "access_ended"
    assert not list_pending_commands(factory.session, [lock.gateway_id])


def test_suspended_admin_cannot_confirm_anyone(finish_restore, factory, home, membership):
    admin = factory.create_member(home, "admin")

    finish_restore()

    response = factory.create_client(admin).patch(f"/memberships/{membership.id}", json={"accessEnd": None})
    assert response.status_code == 403


def test_empty_database_is_accepted(finish_restore):
    assert "Sent 0 of 0" in finish_restore()
