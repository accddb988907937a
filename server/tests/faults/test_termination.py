import psutil
from sqlalchemy import update

from porchlight.gateways.leases import LEASE_DURATION
from porchlight.gateways.models import Gateway
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


def test_api_answers_an_unlock_in_progress_before_it_exits(cluster, door):
    with cluster.restart_process_on_exit("api") as process:
        list_workers = psutil.Process(process.pid).children
        with door.suspend_unlock() as response:
            process.terminate()
            # The idle worker's exit shows that both workers have received the signal.
            wait_until(lambda: len(list_workers()) < 2)

        assert (response.result().status_code, process.wait(TIMEOUT_SECONDS)) == (200, 0)

    assert (door.count_received_unlocks(), door.list_new_results()) == (1, ["success"])


def test_realtime_completes_an_unlock_in_progress_before_it_exits(cluster, door, connect_phone):
    phone = connect_phone()
    with cluster.restart_process_on_exit("realtime") as process:
        with door.suspend_unlock() as response:
            process.terminate()
            wait_until(lambda: not cluster.is_port_open(cluster.settings.realtime_port))

        assert (response.result().status_code, process.wait(TIMEOUT_SECONDS)) == (200, 0)
        assert phone.receive_message("unlock.event")["data"]["result"] == "success"
        assert door.get_device()["online"] is False

    wait_until(lambda: door.get_device()["online"])
    assert (door.count_received_unlocks(), door.list_new_results()) == (1, ["success"])


def test_devices_of_a_killed_realtime_process_are_offline_until_the_gateway_reconnects(
    cluster, session, door
):
    with cluster.restart_process_on_exit("realtime") as process:
        process.kill()
        process.wait()
        session.execute(update(Gateway).values(last_seen_at=Gateway.last_seen_at - LEASE_DURATION))
        session.commit()

        wait_until(lambda: not door.get_device()["online"])
        assert (door.request_unlock().json()["code"], door.count_received_unlocks()) == ("offline", 0)

    wait_until(lambda: door.get_device()["online"])
    assert (door.request_unlock().status_code, door.count_received_unlocks()) == (200, 1)
