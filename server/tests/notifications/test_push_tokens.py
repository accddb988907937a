import pytest
from sqlalchemy import select

from porchlight.auth.models import AuthSession
from porchlight.notifications.models import PushToken


def register_token(client, token):
    return client.put("/me/push-token", json={"token": token})


def list_tokens(session):
    return session.execute(select(PushToken.token, AuthSession.user_id).join(AuthSession)).all()


def test_new_token_replaces_the_sessions_previous_one(session, owner, owner_client):
    register_token(owner_client, "first")
    register_token(owner_client, "second")

    assert list_tokens(session) == [("second", owner.id)]


def test_token_moves_to_the_next_user_of_the_phone(session, admin, owner_client, admin_client):
    register_token(owner_client, "shared")
    register_token(admin_client, "shared")

    assert list_tokens(session) == [("shared", admin.id)]


def test_sign_out_deletes_the_token(session, owner_client):
    assert register_token(owner_client, "first").status_code == 204

    owner_client.post("/auth/sign-out")

    assert list_tokens(session) == []


@pytest.mark.parametrize("token", ["", "a\0b", "a" * 1025, None], ids=["empty", "nul", "oversized", "null"])
def test_invalid_token_returns_422(owner_client, token):
    response = register_token(owner_client, token)

    assert (response.status_code, list(response.json["fields"])) == (422, ["token"])
