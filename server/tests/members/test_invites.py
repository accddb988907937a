from dataclasses import replace
from datetime import datetime, timedelta

import pytest
import time_machine
from pydantic import SecretStr
from sqlalchemy import text

from porchlight.clock import get_current_time
from porchlight.invites import codes, redemption
from porchlight.invites.redemption import INVITE_GUESS_LIMIT
from tests.members.support import get_error, redeem_code

UNKNOWN_CODE = "000000"


@pytest.fixture
def list_invites(owner_client, home):
    return lambda client=owner_client: client.get(f"/homes/{home.id}/invites").json["items"]


@pytest.mark.parametrize("role", ["admin", "member"])
@pytest.mark.parametrize("creator_role", ["owner", "admin"])
def test_invite_grants_its_role(create_invite, create_member, invitee_client, creator_role, role):
    invite = create_invite(create_member(creator_role).client, role)

    membership = redeem_code(invitee_client, invite["code"]).json

    assert (membership["role"], membership["grantedLockIds"]) == (role, [])
    assert [home["id"] for home in invitee_client.get("/homes").json["items"]] == [invite["homeId"]]


def test_invite_never_grants_ownership(owner_client, home):
    response = owner_client.post("/invites", json={"homeId": home.id, "role": "owner"})

    assert (response.status_code, list(response.json["fields"])) == (422, ["role"])


def test_member_cannot_create_list_or_cancel_invites(home, create_member, create_invite):
    client = create_member().client

    assert client.post("/invites", json={"homeId": home.id, "role": "member"}).status_code == 403
    assert client.get(f"/homes/{home.id}/invites").status_code == 403
    assert client.delete(f"/invites/{create_invite()['id']}").status_code == 403


@pytest.mark.parametrize("homoglyphs", ["0O", "1IL", "2Z", "5S", "6G", "8B", "UV"])
def test_alphabet_has_no_homoglyphs(homoglyphs):
    assert len(set(homoglyphs) & set(codes.CODE_ALPHABET)) <= 1


def test_code_collision_generates_another_code(monkeypatch, create_invite):
    monkeypatch.setattr(codes, "generate_code", iter(["K7M4QX", "K7M4QX", "AC23DE"]).__next__)

    assert [create_invite()["code"], create_invite()["code"]] == ["K7M4QX", "AC23DE"]


def test_code_is_not_stored_as_plaintext(session, create_invite):
    code = create_invite()["code"]

    assert code not in session.scalar(text("SELECT CAST(invites AS text) FROM invites"))


@pytest.mark.parametrize("template", ["{}{}", "{} {}", "{}-{}", " {}\u2013{} "])
def test_code_is_accepted_as_typed(create_invite, invitee_client, template):
    code = create_invite()["code"].lower()

    assert redeem_code(invitee_client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("code", [UNKNOWN_CODE, "%00", "%FF", "🔑", "-", "A" * 2000], ids=range(6))
def test_unknown_code_is_not_found(invitee_client, code):
    assert get_error(redeem_code(invitee_client, code)) == (404, "invite_not_found")


def test_invite_works_once(factory, create_invite, invitee_client, list_invites):
    code = create_invite()["code"]
    redeem_code(factory.create_client(factory.create_user()), code)

    assert get_error(redeem_code(invitee_client, code)) == (409, "invite_used")
    assert list_invites() == []


def test_invite_expires_after_48_hours(create_invite, invitee_client, list_invites):
    with time_machine.travel(get_current_time(), tick=False) as clock:
        invite = create_invite()
        clock.shift(timedelta(hours=48))

        assert datetime.fromisoformat(invite["expiresAt"]) == get_current_time()
        assert get_error(redeem_code(invitee_client, invite["code"])) == (409, "invite_expired")
        assert list_invites() == []


def test_existing_member_neither_uses_the_invite_nor_gains_its_role(
    create_invite, create_member, list_invites
):
    invite, member = create_invite(role="admin"), create_member()

    assert get_error(redeem_code(member.client, invite["code"])) == (409, "already_member")
    assert member.client.get("/homes").json["items"][0]["role"] == "member"
    assert list_invites() == [invite]


def test_cancelled_invite_is_refused(owner_client, create_invite, invitee_client, list_invites):
    invite = create_invite()

    owner_client.delete(f"/invites/{invite['id']}")

    assert get_error(redeem_code(invitee_client, invite["code"])) == (409, "invite_cancelled")
    assert list_invites() == []


def test_cancelling_a_used_invite_reports_its_use(owner_client, create_invite, invitee_client):
    invite = create_invite()
    redeem_code(invitee_client, invite["code"])

    assert get_error(owner_client.delete(f"/invites/{invite['id']}")) == (409, "invite_used")


def test_only_the_creator_reads_the_code(create_invite, create_member, list_invites):
    invite = create_invite()

    assert list_invites(create_member("admin").client) == [invite | {"code": None}]


def test_revocation_cancels_only_that_admins_invites(
    owner_client, create_invite, create_member, list_invites
):
    admin, owner_invite = create_member("admin"), create_invite()
    create_invite(admin.client)

    owner_client.delete(admin.path)

    assert list_invites() == [owner_invite]


def test_demotion_cancels_invites_permanently(owner_client, create_invite, create_member, invitee_client):
    admin = create_member("admin")
    code = create_invite(admin.client)["code"]

    owner_client.patch(admin.path, json={"role": "member"})
    owner_client.patch(admin.path, json={"role": "admin"})

    assert get_error(redeem_code(invitee_client, code)) == (409, "invite_cancelled")


def test_invite_stays_valid_after_a_transfer(owner_client, create_invite, create_member, invitee_client):
    code = create_invite()["code"]

    owner_client.post(f"{create_member('admin').path}/transfer-ownership")

    assert redeem_code(invitee_client, code).status_code == 200


def test_invite_of_a_deleted_home_is_refused(session, home, create_invite, invitee_client):
    code = create_invite()["code"]
    home.deleted_at = get_current_time()
    session.commit()

    assert get_error(redeem_code(invitee_client, code)) == (409, "invite_cancelled")


def test_revoked_member_needs_an_invite_created_after_the_revocation(
    owner_client, create_invite, create_member, lock
):
    member, old_code = create_member(granted_lock_ids=[lock.id]), create_invite()["code"]

    owner_client.delete(member.path)

    assert get_error(redeem_code(member.client, old_code)) == (409, "invite_predates_revocation")
    assert redeem_code(member.client, create_invite()["code"]).json["grantedLockIds"] == []


def test_guesses_are_limited_for_an_account_across_addresses(create_invite, invitee_client):
    code = create_invite()["code"]
    for index in range(INVITE_GUESS_LIMIT.max_per_account):
        response = redeem_code(invitee_client, UNKNOWN_CODE, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})
        assert response.status_code == 404

    assert get_error(redeem_code(invitee_client, code)) == (429, "rate_limited")
    with time_machine.travel(get_current_time() + INVITE_GUESS_LIMIT.window):
        assert redeem_code(invitee_client, code).status_code == 200


def test_guesses_are_limited_for_an_address_across_accounts(factory, create_invite, invitee_client):
    for _ in range(INVITE_GUESS_LIMIT.max_per_address):
        assert redeem_code(factory.create_client(factory.create_user()), UNKNOWN_CODE).status_code == 404

    assert get_error(redeem_code(invitee_client, create_invite()["code"])) == (429, "rate_limited")


def test_valid_code_neither_counts_as_a_guess_nor_resets_the_count(create_invite, invitee_client):
    for _ in range(INVITE_GUESS_LIMIT.max_per_account - 1):
        redeem_code(invitee_client, UNKNOWN_CODE)

    attempts = [create_invite()["code"], UNKNOWN_CODE, UNKNOWN_CODE]

    assert [redeem_code(invitee_client, code).status_code for code in attempts] == [200, 404, 429]


def test_invite_from_an_earlier_secret_key_is_listed_without_its_code(
    app, context, home, owner_client, create_invite
):
    create_invite()
    settings = context.settings.model_copy(update={"secret_key": SecretStr("another-key" * 3)})
    app.extensions["server_context"] = replace(context, settings=settings)

    (invite,) = owner_client.get(f"/homes/{home.id}/invites").json["items"]

    assert invite["code"] is None


def test_failed_redemption_does_not_log_the_code(monkeypatch, caplog, create_invite, invitee_client):
    code = create_invite()["code"]
    monkeypatch.delattr(redemption, "hash_code")

    assert redeem_code(invitee_client, code).status_code == 500
    assert "/redeem" in caplog.text
    assert code not in caplog.text
