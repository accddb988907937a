import os

import pytest


@pytest.mark.parametrize("process_name", ["gateway", "matter-server"])
def test_events_during_a_process_outage_are_logged_once_each(
    process_name, deployment, lock, virtual_lock, owner
):
    lock.add_password("246810", owner)
    virtual_lock.call_operation("unlockManually")
    lock.wait_for_events(1)
    if process_name == "gateway":
        deployment.kill_process("gateway")
    else:
        deployment.get_matter_server_process().kill()
    lock.wait_for_online(False)

    for password in ("246810", "246810", "000000"):
        virtual_lock.attempt_unlock(password)
    deployment.start_missing_processes()
    lock.wait_for_events(4)
    virtual_lock.call_operation("unlockManually")

    assert lock.wait_for_events(5) == [
        ("manual", "success", None),
        ("password", "success", "Alex"),
        ("password", "success", "Alex"),
        ("password", "denied", None),
        ("manual", "success", None),
    ]
    assert lock.get_event_page()["gaps"] == []


def test_events_lost_in_a_lock_restart_leave_a_gap(lock, virtual_lock):
    virtual_lock.call_operation("setReachable", False)
    virtual_lock.call_operation("unlockManually")

    virtual_lock.restart_process()
    virtual_lock.attempt_unlock("000000")

    assert lock.wait_for_events(1) == [("password", "denied", None)]
    assert len(lock.get_event_page()["gaps"]) == 1


def test_matter_server_starts_when_its_previous_process_id_is_reused(deployment, lock):
    deployment.kill_process("gateway")
    lock.wait_for_online(False)
    pid_paths = list(deployment.state_directory.rglob("matter.pid"))
    assert pid_paths
    for pid_path in pid_paths:
        pid_path.write_text(str(os.getpid()))

    deployment.start_process("gateway")

    lock.wait_for_online()
    assert lock.send_command("unlock").is_success
