"""Sends each secret in requests that fail and succeed, then searches everything that the processes wrote."""

import re
import subprocess

import pytest
from sqlalchemy import text

from dev.settings import DEV_GATEWAY_TOKEN
from porchlight.realtime.server import GATEWAY_PATH, PHONE_PATH
from tests.faults.cluster import COMMANDS
from tests.support.mail import extract_sign_in_code
from tests.support.waiting import wait_until

# The owner of the home to which the simulated gateway is registered.
EMAIL = "alex@example.com"
LOCK_PASSWORD = "7391582604"
WIFI_PASSWORD = "wifi-password-7f3a"


def find_locations(cluster, *values):
    """Return the names of the logs, gateway SQLite files and database dump that contain any of `values`."""
    sqlite_paths = cluster.settings.dev_state_directory.glob("gateway.sqlite3*")
    contents = {
        path.name: path.read_bytes() for path in [*map(cluster.get_log_path, COMMANDS), *sqlite_paths]
    }
    contents["pg_dump"] = subprocess.check_output(["pg_dump", cluster.database_url])
    # Six digits also occur by chance inside hashes, ids and the fractions of timestamps.
    patterns = [rf"(?<![\w.-]){value}(?![\w-])" if len(value) == 6 else re.escape(value) for value in values]
    return {name for name, content in contents.items() if re.search("|".join(patterns).encode(), content)}


@pytest.fixture
def post_failing_requests(cluster, session, api):
    """Posts `body` with a validation error, and with an unhandled database error on `table_name`."""

    def post_failing_requests(path, body, table_name):
        assert api.post(path, json=body | {"unknownField": body}).status_code == 422
        read_api_log = cluster.follow_log("api")
        session.execute(text(f"ALTER TABLE {table_name} ADD CONSTRAINT reject_rows CHECK (false) NOT VALID"))
        session.commit()
        try:
            assert api.post(path, json=body).status_code == 500
            assert "reject_rows" in read_api_log()
        finally:
            session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT reject_rows"))
            session.commit()

    return post_failing_requests


def test_search_finds_a_value_that_is_not_secret(cluster, door):
    locations = find_locations(cluster, door.get_device()["hardwareId"])

    assert {name.removesuffix("-wal") for name in locations} == {"pg_dump", "gateway.sqlite3"}


def test_sign_in_code_and_session_token_are_not_written(
    cluster, smtp_server, api, open_socket, post_failing_requests
):
    api.post("/auth/code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": extract_sign_in_code(smtp_server.list_bodies(EMAIL)[-1])}
    post_failing_requests("/auth/verify", body, "auth_sessions")
    assert find_locations(cluster, body["code"]) == set()

    token = api.post("/auth/verify", json=body).json()["token"]
    api.get("/me", headers={"Authorization": f"Bearer {token}"}).raise_for_status()
    open_socket(PHONE_PATH).authenticate_phone(token)

    assert find_locations(cluster, body["code"], token) == set()


def test_tokens_of_invalid_handshakes_are_not_written(cluster, demo_home, open_socket):
    tokens = {PHONE_PATH: demo_home.owner_client.token, GATEWAY_PATH: DEV_GATEWAY_TOKEN}

    for path, token in tokens.items():
        socket = open_socket(path)
        socket.send_message({"token": token})
        socket.receive_close_code()

    assert find_locations(cluster, *tokens.values()) == set()


def test_lock_password_is_not_written(cluster, api, door, post_failing_requests):
    path = f"/devices/{door.id}/methods"
    body = {"kind": "password", "label": "Guest", "password": LOCK_PASSWORD}
    post_failing_requests(path, body, "commands")

    with cluster.suspend_gateway():
        api.post(path, json=body).raise_for_status()
        assert find_locations(cluster, LOCK_PASSWORD) == set()
    wait_until(lambda: door.attempt_unlock(method="password", password=LOCK_PASSWORD) == "success")
    wait_until(lambda: "success" in door.list_new_results())

    assert find_locations(cluster, LOCK_PASSWORD) == set()


def test_setup_code_and_wifi_password_are_not_written(cluster, api, simulator, post_failing_requests):
    token = simulator.post("/sessions", json={"email": EMAIL}).json()["token"]
    api.headers["Authorization"] = f"Bearer {token}"
    (home,) = api.get("/homes").json()["items"]
    device = simulator.post("/devices", json={"type": "lock"}).json()
    secrets = [WIFI_PASSWORD, device["setupCode"], device["manualCode"], str(device["passcode"])]
    path = f"/homes/{home['id']}/bindings"
    body = {
        "type": "lock",
        "setupCode": device["setupCode"],
        "wifiSsid": "Flat",
        "wifiPassword": WIFI_PASSWORD,
    }
    post_failing_requests(path, body, "commands")

    with cluster.suspend_gateway():
        binding = api.post(path, json=body).raise_for_status().json()
        assert find_locations(cluster, *secrets) == set()
    wait_until(lambda: api.get(f"/bindings/{binding['id']}").json()["status"] == "succeeded")

    assert simulator.get(f"/devices/{device['hardwareId']}").json()["wifiPassword"] == WIFI_PASSWORD
    assert find_locations(cluster, *secrets) == set()
