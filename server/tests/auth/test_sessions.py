from datetime import timedelta

import pytest

from porchlight.clock import get_current_time


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Basic YTpi"])
def test_request_without_a_valid_token_returns_401(anonymous_client, header):
    assert anonymous_client.get("/me", headers={"Authorization": header}).status_code == 401


def test_sign_out_ends_the_token(owner_client):
    owner_client.post("/auth/sign-out")

    assert owner_client.get("/me").status_code == 401


def test_token_expires_after_90_days_unused(owner_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=90))

    assert owner_client.get("/me").status_code == 401


def test_use_extends_the_token(owner_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=60))
    owner_client.get("/me")
    time_machine.shift(timedelta(days=60))

    assert owner_client.get("/me").status_code == 200


def test_setting_the_name_clears_needs_name(factory):
    client = factory.create_client(factory.create_user(needs_name=True))

    client.patch("/me", json={"displayName": "  Zoë 🌻 "})

    user = client.get("/me").json
    assert (user["displayName"], user["needsName"]) == ("Zoë 🌻", False)


def test_signing_out_other_phones_ends_only_that_users_other_sessions(factory, owner, owner_client):
    clients = [owner_client, factory.create_client(owner), factory.create_client(factory.create_user())]

    response = owner_client.post("/auth/sign-out-others")

    assert response.json == {"endedSessionCount": 1}
    assert [client.get("/me").status_code for client in clients] == [200, 401, 200]
