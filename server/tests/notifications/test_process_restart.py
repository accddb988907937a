"""Deduplication across restarts of the real server processes."""

import httpx

from benchmarks.demo_home import create_demo_home
from dev.supervisor import run_temporary_server
from tests.support.waiting import wait_until

LOCK_NAME = "Front door"
ALERTING_PROCESS_NAMES = ("realtime", "scheduler")


def test_readings_of_19_21_and_18_with_a_restart_give_one_push():
    with run_temporary_server() as server:
        home = create_demo_home(server)
        headers = {"Authorization": f"Bearer {home.owner_client.token}"}
        lock_url = f"{server.api_url}/devices/{home.device_ids[LOCK_NAME]}"
        simulated_lock_url = f"{server.simulator_url}/devices/{home.hardware_ids[LOCK_NAME]}"

        def report_battery(battery):
            httpx.patch(simulated_lock_url, json={"battery": battery})
            wait_until(lambda: httpx.get(lock_url, headers=headers).json()["battery"] == battery)

        def list_push_titles():
            pushes = httpx.get(f"{server.simulator_url}/push-notifications").json()["items"]
            return [push["title"] for push in pushes if push["userId"] == home.user_ids["Alex"]]

        report_battery(19)
        wait_until(list_push_titles)
        report_battery(21)
        for name in ALERTING_PROCESS_NAMES:
            server.stop_process(name)
            server.start_process(name)
        server.wait_until_ready()
        report_battery(18)

        # Pushes are sent in order, so a second battery alert would precede this one.
        httpx.patch(simulated_lock_url, json={"jammed": True})
        wait_until(lambda: "Front door is jammed" in list_push_titles())
        assert list_push_titles() == ["Front door battery is low", "Front door is jammed"]
