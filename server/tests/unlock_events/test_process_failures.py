"""Failures of the real server processes."""

import signal
from contextlib import contextmanager

import httpx
import psycopg
import pytest

from benchmarks.demo_home import create_demo_home
from dev.supervisor import run_temporary_server
from porchlight.database import create_libpq_url
from tests.support.waiting import TIMEOUT_SECONDS, wait_until
from tests.unlock_events.support import get_values, parse_csv

LOCK_NAME = "Front door"
CLEANER_PASSWORD = "246810"
BLOCKED_BACKENDS_QUERY = (
    "SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND NOT granted"
)


@pytest.fixture(scope="module")
def server():
    with run_temporary_server() as server:
        yield server


@pytest.fixture
def demo_home(server):
    return create_demo_home(server)


@pytest.fixture
def api(server, demo_home):
    headers = {"Authorization": f"Bearer {demo_home.owner_client.token}"}
    base_url = f"{server.api_url}/homes/{demo_home.id}"
    with httpx.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def connection(server):
    with psycopg.connect(create_libpq_url(server.settings.database_url), autocommit=True) as connection:
        yield connection


@contextmanager
def suspend_next_batch(connection, trigger_batch):
    """Run the block while the server is storing a batch, before its commit."""
    with connection.transaction():
        connection.execute("LOCK TABLE unlock_events IN SHARE MODE")
        trigger_batch()
        wait_until(lambda: connection.execute(BLOCKED_BACKENDS_QUERY).fetchone())
        yield


def test_600_unlocks_give_600_rows_despite_a_cut_link_and_killed_processes(
    server, demo_home, api, connection
):
    seeded_ids = set(get_values(parse_csv(api.get("/events/export").content), "ID"))
    attempts_url = f"{server.simulator_url}/devices/{demo_home.hardware_ids[LOCK_NAME]}/unlock-attempts"

    def unlock_150_times():
        for _ in range(3):
            body = {"method": "password", "password": CLEANER_PASSWORD, "attemptCount": 50}
            httpx.post(attempts_url, json=body).raise_for_status()

    def list_new_rows():
        return [row for row in parse_csv(api.get("/events/export").content) if row["ID"] not in seeded_ids]

    # The server commits a batch whose acknowledgement the gateway never receives.
    with suspend_next_batch(connection, unlock_150_times):
        server.stop_process("gateway", signal.SIGKILL)
    wait_until(list_new_rows)
    server.start_process("gateway")
    wait_until(lambda: len(list_new_rows()) >= 150)

    # The server dies before it commits a batch.
    with suspend_next_batch(connection, unlock_150_times):
        server.stop_process("realtime", signal.SIGKILL)

    # The gateway dies with a backlog while the link is down.
    unlock_150_times()
    server.stop_process("gateway", signal.SIGKILL)
    server.start_process("gateway")
    server.start_process("realtime")
    server.wait_until_ready()
    unlock_150_times()

    # The outbox is ordered, so any duplicate would be stored before this last event.
    httpx.post(attempts_url, json={"method": "manual"}).raise_for_status()
    wait_until(lambda: "manual" in get_values(list_new_rows(), "Method"))
    rows = [(row["Result"], row["Method label"]) for row in list_new_rows()[1:]]
    assert rows == [("success", "Cleaner")] * 600


def test_export_that_fails_midway_is_an_incomplete_response(api, connection):
    # Only the statement that reads the rows uses this column, and it runs after the headers are sent.
    connection.execute("ALTER TABLE unlock_events RENAME room_name TO renamed_column")
    try:
        with api.stream("GET", "/events/export") as response:
            assert response.status_code == 200
            with pytest.raises(httpx.RemoteProtocolError, match="incomplete chunked read"):
                response.read()
    finally:
        connection.execute("ALTER TABLE unlock_events RENAME renamed_column TO room_name")
