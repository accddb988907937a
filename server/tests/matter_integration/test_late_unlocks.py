from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import psutil
import pytest

from porchlight.clock import get_current_time
from tests.matter_integration.home_api import poll_until


def send_unlock(matter_client):
    """Send an unlock without the driver's probe, as if the lock had failed just after it."""
    node_id = max(node["node_id"] for node in matter_client.send_command("get_nodes")["result"])
    return matter_client.send_command(
        "device_command",
        node_id=node_id,
        endpoint_id=3,
        cluster_id=257,
        command_name="unlockDoor",
        payload={},
    )


def test_unlock_of_an_unreachable_lock_never_opens_it(lock, virtual_lock):
    virtual_lock.call_operation("setReachable", False)

    responses = [lock.send_command("unlock"), lock.send_command("unlock")]
    virtual_lock.call_operation("setReachable", True)
    lock.wait_for_online()
    assert lock.send_command("lock").is_success

    assert [response.json()["code"] for response in responses] == ["offline", "offline"]
    assert virtual_lock.call_operation("getUnlockCommandCount") == 0
    assert lock.wait_for_events(2) == [("remote", "denied", "Alex")] * 2


@pytest.mark.parametrize("message_name", ["timedRequest", "statusResponse", "invokeRequest"])
def test_message_delayed_past_the_deadline_never_opens_the_lock(lock, virtual_lock, message_name):
    virtual_lock.call_operation("startDelay", message_name)

    assert lock.send_command("unlock").status_code == 504
    virtual_lock.call_operation("endDelay")
    # The driver sends this only after the unlock's exchange has ended.
    poll_until(lambda: lock.send_command("lock").is_success)

    assert virtual_lock.call_operation("getUnlockCommandCount") == 0
    assert lock.wait_for_events(1) == [("remote", "unconfirmed", "Alex")]


def test_exchange_that_could_outlast_a_short_deadline_is_killed(deployment, api, lock, virtual_lock):
    matter_server = deployment.get_matter_server_process()
    virtual_lock.call_operation("startDelay", "timedRequest")
    expires_at = get_current_time() + timedelta(seconds=6.8)

    response = api.post(f"/devices/{lock.id}/unlock", json={"expiresAt": expires_at.isoformat()})
    virtual_lock.call_operation("endDelay")

    assert response.status_code == 504
    assert not matter_server.is_running()
    poll_until(lambda: lock.send_command("lock").is_success)
    assert virtual_lock.call_operation("getUnlockCommandCount") == 0


def test_slow_motor_does_not_restart_matter_server(deployment, lock, virtual_lock):
    matter_server = deployment.get_matter_server_process()
    virtual_lock.call_operation("setMotorDelay", 4000)

    assert lock.send_command("unlock").is_success
    assert deployment.get_matter_server_process() == matter_server


def test_gateway_crash_ends_a_delayed_unlock(deployment, lock, virtual_lock):
    matter_server = deployment.get_matter_server_process()
    virtual_lock.call_operation("startDelay", "timedRequest")

    with ThreadPoolExecutor() as executor:
        executor.submit(lock.send_command, "unlock")
        poll_until(lambda: virtual_lock.call_operation("getDelayedDatagramCount"))
        deployment.kill_process("gateway")
    virtual_lock.call_operation("endDelay")

    assert not matter_server.is_running() or matter_server.status() == psutil.STATUS_ZOMBIE
    deployment.start_process("gateway")
    poll_until(lambda: lock.send_command("lock").is_success)
    assert virtual_lock.call_operation("getUnlockCommandCount") == 0


def test_retransmitted_unlock_opens_the_lock_once(lock, virtual_lock):
    virtual_lock.call_operation("startDelay", "timedRequest")

    with ThreadPoolExecutor() as executor:
        response = executor.submit(lock.send_command, "unlock")
        poll_until(lambda: virtual_lock.call_operation("getDelayedDatagramCount") >= 3)
        virtual_lock.call_operation("endDelay")

    assert response.result().is_success
    assert virtual_lock.call_operation("getUnlockCommandCount") == 1


def test_matter_server_holds_no_command_for_an_unreachable_lock(matter_client, lock, virtual_lock):
    assert lock.send_command("lock").is_success
    virtual_lock.call_operation("setReachable", False)

    # The first failure closes the session. The default settings would hold the second command.
    for _ in range(2):
        assert send_unlock(matter_client)["error_code"] == 0
    virtual_lock.restart_process()
    virtual_lock.attempt_unlock("000000")

    # This event crossed the new session, on which a held command would have been sent.
    assert lock.wait_for_events(1) == [("password", "denied", None)]
    assert virtual_lock.call_operation("getUnlockCommandCount") == 0
