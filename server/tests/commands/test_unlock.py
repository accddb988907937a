from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import build_command, expire_overdue_commands
from porchlight.commands.waiters import WaiterRegistry
from porchlight_gateway.driver import DeviceError
from porchlight_gateway.protocol.commands import UnlockAction
from tests.support.database import terminate_other_connections, wait_for_blocked_transaction
from tests.support.waiting import wait_until

HOUR = timedelta(hours=1)


@pytest.fixture
def lock(live_system):
    return live_system.add_lock()


@pytest.fixture
def list_outcomes(owner_client, lock):
    def list_outcomes():
        events = owner_client.get(f"/devices/{lock.id}/events").json["items"]
        return [(event["result"], event["reason"], event["actorName"]) for event in reversed(events)]

    return list_outcomes


@pytest.fixture
def full_worker(app, settings, monkeypatch):
    with closing(WaiterRegistry(settings.database_url, capacity=0)) as registry:
        monkeypatch.setitem(app.extensions, "waiter_registry", registry)
        yield


def request_unlock(client, lock, timeout_seconds=None, **body):
    if timeout_seconds is not None:
        body["expiresAt"] = (get_current_time() + timedelta(seconds=timeout_seconds)).isoformat()
    return client.post(f"/devices/{lock.id}/unlock", json=body or None)


def test_unlock_returns_the_unlocked_device(owner_client, lock):
    assert request_unlock(owner_client, lock).json["lockState"]["bolt"] == "unlocked"


def test_event_is_committed_before_the_response(owner_client, lock, list_outcomes):
    request_unlock(owner_client, lock)

    assert list_outcomes() == [("success", None, "Alex")]


def test_lock_closes_the_bolt_without_an_event(live_system, owner_client, lock, list_outcomes):
    live_system.update_simulated_device(lock, bolt="unlocked")

    response = owner_client.post(f"/devices/{lock.id}/lock")

    assert (response.json["lockState"]["bolt"], list_outcomes()) == ("locked", [])


def test_granted_member_unlocks_inside_the_access_window(factory, home, lock):
    now = get_current_time()
    member = factory.create_member(
        home, granted_lock_ids=[lock.id], access_start=now - HOUR, access_end=now + HOUR
    )

    assert request_unlock(factory.create_client(member), lock).status_code == 200


@pytest.mark.parametrize("reason", ["no_grant", "access_not_started", "access_ended"])
def test_member_without_access_is_refused_and_logged(live_system, factory, home, lock, list_outcomes, reason):
    fields = {
        "no_grant": {},
        "access_not_started": {"granted_lock_ids": [lock.id], "access_start": get_current_time() + HOUR},
        "access_ended": {"granted_lock_ids": [lock.id], "access_end": get_current_time()},
    }[reason]

    response = request_unlock(factory.create_client(factory.create_member(home, **fields)), lock)

    assert (response.status_code, response.json["code"]) == (403, reason)
    assert list_outcomes() == [("denied", reason, "Maya")]
    assert live_system.get_received_commands(lock) == []


def test_command_deadline_does_not_outlast_the_members_access(session, factory, home, lock):
    access_end = get_current_time() + timedelta(seconds=5)
    member = factory.create_member(home, granted_lock_ids=[lock.id], access_end=access_end)

    request_unlock(factory.create_client(member), lock)

    assert session.scalar(select(Command.deadline)) == access_end


def test_another_homes_owner_gets_404(live_system, factory, lock, list_outcomes):
    other_owner = factory.create_user()
    factory.create_home(other_owner)

    assert request_unlock(factory.create_client(other_owner), lock).status_code == 404
    assert (list_outcomes(), live_system.get_received_commands(lock)) == ([], [])


@pytest.mark.parametrize(
    ("state", "reason", "message"),
    [
        ({"online": False}, "offline", "This lock is offline"),
        ({"mode": "deadbolt"}, "deadbolt", "Deadbolt on"),
    ],
)
def test_unavailable_lock_is_refused_and_logged(
    live_system, owner_client, lock, list_outcomes, state, reason, message
):
    live_system.update_simulated_device(lock, **state)
    wait_until(lambda: owner_client.get(f"/devices/{lock.id}").json["stateVersion"] > lock.state_version)

    response = request_unlock(owner_client, lock)

    assert (response.status_code, response.json["message"]) == (409, message)
    assert list_outcomes() == [("denied", reason, "Alex")]
    assert live_system.get_received_commands(lock) == []


def test_jammed_lock_logs_one_denied_event(live_system, owner_client, lock, list_outcomes):
    live_system.update_simulated_device(lock, jammed=True)

    assert request_unlock(owner_client, lock).json["code"] == "jammed"
    assert list_outcomes() == [("denied", "jammed", "Alex")]


def test_request_that_arrives_after_its_deadline_sends_no_command(
    live_system, owner_client, lock, list_outcomes
):
    assert request_unlock(owner_client, lock, timeout_seconds=-1).status_code == 409
    assert list_outcomes() == [("denied", "request_expired", "Alex")]
    assert live_system.get_received_commands(lock) == []


def test_repeated_request_id_unlocks_once(live_system, owner_client, lock):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: request_unlock(owner_client, lock, requestId="a1"), range(3))

    assert [response.status_code for response in responses] == [200] * 3
    assert live_system.get_received_commands(lock) == ["unlock"]


def test_second_request_returns_409_while_one_is_pending(live_system, owner_client, lock):
    live_system.update_simulated_device(lock, drop_replies=True)
    with ThreadPoolExecutor() as executor:
        executor.submit(request_unlock, owner_client, lock)
        wait_until(lambda: live_system.get_received_commands(lock))

        response = request_unlock(owner_client, lock)
        live_system.update_simulated_device(lock, drop_replies=False)

    assert (response.status_code, response.json["code"]) == (409, "command_pending")
    assert live_system.get_received_commands(lock) == ["unlock"]


def test_silent_lock_returns_504_and_logs_unconfirmed(live_system, owner_client, lock, list_outcomes):
    live_system.update_simulated_device(lock, drop_replies=True)

    response = request_unlock(owner_client, lock, timeout_seconds=1)

    assert (response.status_code, response.json["message"]) == (504, "Lock did not respond")
    assert list_outcomes() == [("unconfirmed", None, "Alex")]


def test_late_confirmation_adds_a_success_with_the_same_person(
    live_system, owner_client, lock, list_outcomes
):
    live_system.update_simulated_device(lock, drop_replies=True)
    request_unlock(owner_client, lock, timeout_seconds=2)

    live_system.update_simulated_device(lock, drop_replies=False)

    wait_until(lambda: len(list_outcomes()) == 2)
    assert list_outcomes() == [("unconfirmed", None, "Alex"), ("success", None, "Alex")]


def test_scheduler_logs_a_command_whose_api_process_died(
    session, context, factory, owner, lock, list_outcomes
):
    action = UnlockAction(device_id=lock.id)
    factory.save_row(
        build_command(context.keyring, lock.gateway_id, action, get_current_time(), user_id=owner.id)
    )

    expire_overdue_commands(session)
    session.commit()

    assert list_outcomes() == [("unconfirmed", None, "Alex")]


def test_overdue_command_does_not_block_the_next_unlock(context, factory, owner, owner_client, lock):
    action = UnlockAction(device_id=lock.id)
    factory.save_row(
        build_command(context.keyring, lock.gateway_id, action, get_current_time(), user_id=owner.id)
    )

    assert request_unlock(owner_client, lock).status_code == 200


@pytest.mark.usefixtures("full_worker")
def test_full_worker_returns_503(live_system, owner_client, lock, list_outcomes):
    response = request_unlock(owner_client, lock)

    assert (response.status_code, list_outcomes()) == (503, [("denied", "server_busy", "Alex")])
    assert live_system.get_received_commands(lock) == []


@pytest.mark.usefixtures("full_worker")
def test_repeated_request_does_not_wait_in_a_full_worker(
    live_system, context, factory, owner, owner_client, lock
):
    action, deadline = UnlockAction(device_id=lock.id), get_current_time() + timedelta(seconds=10)
    factory.save_row(
        build_command(context.keyring, lock.gateway_id, action, deadline, user_id=owner.id, request_id="a1")
    )

    response = request_unlock(owner_client, lock, requestId="a1")

    assert (response.status_code, live_system.get_received_commands(lock)) == (503, [])


def test_unlock_with_a_lock_requests_id_is_refused_and_logged(live_system, owner_client, lock, list_outcomes):
    owner_client.post(f"/devices/{lock.id}/lock", json={"requestId": "a1"})

    response = request_unlock(owner_client, lock, requestId="a1")

    assert (response.status_code, response.json["code"]) == (409, "request_id_reused")
    assert list_outcomes() == [("denied", "refused", "Alex")]
    assert live_system.get_received_commands(lock) == ["lock"]


def test_revocation_stops_a_request_that_waits_for_the_device_row(live_system, session, factory, home, lock):
    admin = factory.create_user()
    membership = factory.create_membership(home, admin, "admin")
    admin_client = factory.create_client(admin)
    session.refresh(lock, with_for_update=True)
    with ThreadPoolExecutor() as executor:
        response = executor.submit(request_unlock, admin_client, lock)
        wait_for_blocked_transaction(session)

        membership.status = "revoked"
        session.commit()

    assert (response.result().status_code, live_system.get_received_commands(lock)) == (404, [])


def test_unlock_succeeds_once_after_the_database_drops_its_connections(
    live_system, session, owner_client, lock
):
    terminate_other_connections(session)

    response = request_unlock(owner_client, lock)

    assert (response.status_code, live_system.get_received_commands(lock)) == (200, ["unlock"])


@pytest.mark.parametrize("cause", ["command_pending", "request_expired"])
def test_refusal_by_the_driver_is_answered_and_logged_with_its_cause(
    live_system, owner_client, monkeypatch, cause
):
    lock = live_system.add_lock()
    monkeypatch.setattr(live_system.driver, "unlock_bolt", AsyncMock(side_effect=DeviceError(cause)))

    response = owner_client.post(f"/devices/{lock.id}/unlock")

    (event,) = owner_client.get(f"/devices/{lock.id}/events").json["items"]
    assert (response.status_code, response.json["code"], event["reason"]) == (409, cause, cause)
