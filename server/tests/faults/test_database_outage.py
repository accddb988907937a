from datetime import timedelta

from sqlalchemy import text
from websockets.frames import CloseCode

from porchlight.commands.models import Command
from porchlight.gateways.leases import LEASE_DURATION
from porchlight.gateways.service import find_home_gateway
from porchlight.realtime.server import GATEWAY_PATH
from porchlight.unlock_methods.models import UnlockMethod
from tests.support.database import terminate_other_connections, wait_for_blocked_transaction
from tests.support.factories import Factory
from tests.support.waiting import wait_until


def test_requests_get_503_during_an_outage_and_succeed_after_it(cluster, door):
    with cluster.refuse_database_connections():
        response = door.request_unlock()

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
    door.wait_for_report()
    assert door.count_received_unlocks() == 0
    assert door.request_unlock().status_code == 200
    assert (door.count_received_unlocks(), door.list_new_results()) == (1, ["success"])


def test_phone_must_resynchronize_after_an_outage_and_then_receives_messages(cluster, door, connect_phone):
    phone = connect_phone()

    with cluster.refuse_database_connections():
        pass

    assert phone.receive_close_code() == CloseCode.SERVICE_RESTART
    phone = connect_phone()
    door.update_lock(battery=61)
    assert phone.receive_message("lock.state")["data"]["battery"] == 61


def test_unlock_in_progress_succeeds_once_after_an_outage(cluster, door):
    with door.suspend_unlock() as response, cluster.refuse_database_connections():
        pass

    assert response.result().status_code == 200
    assert (door.count_received_unlocks(), door.list_new_results()) == (1, ["success"])


def test_unlock_whose_outcome_is_unreadable_is_unconfirmed_rather_than_refused(cluster, door):
    with door.suspend_unlock(timedelta(seconds=3)) as response, cluster.refuse_database_connections():
        assert (response.result().status_code, response.result().json()["code"]) == (504, "no_response")

    assert wait_until(door.list_new_results) == ["unconfirmed"]
    assert door.count_received_unlocks() == 0


def test_batch_whose_transaction_is_terminated_is_stored_once(session, door):
    session.execute(text("LOCK TABLE unlock_events IN SHARE MODE"))
    door.attempt_unlock(method="manual", attemptCount=3)
    wait_for_blocked_transaction(session)

    terminate_other_connections(session)

    # The outbox is ordered, so a duplicate would be stored before this event.
    door.attempt_unlock(method="password", password="000000")
    wait_until(lambda: "denied" in door.list_new_results())
    assert door.list_new_results() == ["success", "success", "success", "denied"]


def test_events_and_state_from_during_an_outage_arrive_after_it(cluster, door):
    read_gateway_log = cluster.follow_log("gateway")

    with cluster.refuse_database_connections():
        door.update_lock(battery=61)
        wait_until(lambda: "database unavailable" in read_gateway_log())
        door.attempt_unlock(method="manual", attemptCount=3)

    assert wait_until(door.list_new_results) == ["success"] * 3
    wait_until(lambda: door.get_device().items() >= {"online": True, "battery": 61}.items())


def test_command_result_that_an_outage_interrupts_is_delivered_again(cluster, session, api, door):
    with cluster.suspend_gateway():
        body = {"kind": "password", "label": "Guest", "password": "135790"}
        method_id = api.post(f"/devices/{door.id}/methods", json=body).raise_for_status().json()["id"]
        session.get(Command, session.get(UnlockMethod, method_id).add_command_id, with_for_update=True)
    wait_for_blocked_transaction(session)
    read_gateway_log = cluster.follow_log("gateway")

    with cluster.refuse_database_connections(excluded_pid=session.scalar(text("SELECT pg_backend_pid()"))):
        wait_until(lambda: "database unavailable" in read_gateway_log())
        session.rollback()

    wait_until(lambda: {method["status"] for method in door.list_methods()} == {"active"})
    assert door.attempt_unlock(method="password", password=body["password"]) == "success"


def test_devices_of_a_gateway_that_disconnects_during_an_outage_go_offline(cluster, session, open_socket):
    factory = Factory(session, app=None)
    home = factory.create_home()
    lock = factory.create_lock(home)
    socket = open_socket(GATEWAY_PATH).authenticate_gateway(factory.gateway_tokens[home.id])
    read_log = cluster.follow_log("second-realtime")
    with cluster.refuse_database_connections():
        socket.connection.close()
        wait_until(lambda: "Database unavailable" in read_log())

    find_home_gateway(session, home.id).last_seen_at -= LEASE_DURATION
    session.commit()

    wait_until(lambda: session.refresh(lock) or not lock.online)
    assert find_home_gateway(session, home.id).connection_id is None
