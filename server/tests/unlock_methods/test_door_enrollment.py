"""Adding methods to a simulated lock, including late, lost and interrupted confirmations."""

import pytest

from dev.simulator.device import Credential
from tests.support.waiting import wait_until
from tests.unlock_methods.support import LATE_REPLY_DELAY_MS, LOCAL_ENROLLMENT, PASSWORD, pass_deadline


def test_phone_follows_each_scan_and_the_confirmation(live_system, door, methods, owner_client):
    phone = live_system.connect_phone(owner_client.token)
    method = methods.create_method("fingerprint")

    door.scan_finger()

    scan_counts = [phone.receive_message("method.progress")["data"]["completedScanCount"] for _ in range(4)]
    assert scan_counts == [0, 1, 2, 3]
    assert phone.receive_message("method.confirmed")["data"] == {
        "deviceId": method["deviceId"],
        "methodId": method["id"],
        "completedScanCount": 4,
        "requiredScanCount": 4,
    }
    assert door.touch_sensor(method["slot"]) == "success"


def test_list_shows_the_progress_of_an_enrollment(door, methods):
    method = methods.create_method("fingerprint")

    door.scan_finger(2)

    enrollment = method["enrollment"] | {"completedScanCount": 2, "requiredScanCount": 4}
    assert methods.wait_for_method(method, enrollment=enrollment)["status"] == "pending"


def test_slot_that_the_lock_chooses_replaces_the_requested_one(door, methods):
    door.update_lock(capabilities=LOCAL_ENROLLMENT)
    method = methods.create_method("fingerprint")

    door.scan_finger()

    methods.wait_for_method(method, status="active", slot=100)
    assert door.touch_sensor(100) == "success"
    wait_until(lambda: methods.get_method(method["id"])["lastUsedAt"])
    assert len(methods.list_methods()) == 1


def test_deleting_a_pending_method_ends_the_enrollment(door, methods):
    method = methods.create_method("fingerprint")
    door.scan_finger(1)

    methods.delete_method(method["id"])

    methods.wait_for_removal(method)
    assert (door.is_enrolling(), door.get_credentials()) == (False, {})


def test_revocation_ends_the_members_enrollment(door, methods, owner_client, member, membership):
    method = methods.create_method("fingerprint", member)
    door.scan_finger(1)

    owner_client.delete(f"/memberships/{membership.id}")

    methods.wait_for_removal(method)
    assert not door.is_enrolling()


def test_enrollment_does_not_delay_another_methods_removal(door, methods):
    password = methods.create_active_password()
    methods.create_method("fingerprint")
    door.scan_finger(1)

    methods.delete_method(password["id"])

    methods.wait_for_removal(password)
    assert door.is_enrolling()


def test_enrollment_can_restart_immediately_after_its_cancellation(door, methods):
    cancelled_method = methods.create_method("fingerprint")
    door.scan_finger(1)
    methods.delete_method(cancelled_method["id"])

    method = methods.create_method("fingerprint")

    wait_until(lambda: methods.get_method(method["id"])["enrollment"]["requiredScanCount"])
    door.scan_finger()
    assert door.touch_sensor(methods.wait_for_method(method, status="active")["slot"]) == "success"


def test_enrollment_without_scans_fails_after_60_seconds(time_machine, door, methods):
    method = methods.create_method("card")
    wait_until(door.is_enrolling)

    pass_deadline(time_machine)

    assert methods.wait_for_removal(method, "failed")["failureReason"] == "timeout"
    assert not door.is_enrolling()


def test_enrollment_confirmed_at_61_seconds_opens_nothing(time_machine, door, methods):
    door.update_lock(reply_delay_ms=LATE_REPLY_DELAY_MS)
    method = methods.create_method("fingerprint")
    door.scan_finger()
    (slot,) = wait_until(door.get_credentials)
    door.update_lock(reply_delay_ms=0)

    pass_deadline(time_machine)

    methods.wait_for_removal(method, "failed")
    assert door.touch_sensor(slot) == "denied"
    assert len(methods.list_methods()) == 1


def test_enrollment_that_the_server_never_sees_stops_working_at_its_deadline(
    live_system, time_machine, door, methods
):
    method = methods.create_method("fingerprint")
    wait_until(door.is_enrolling)
    live_system.disconnect_gateway()
    door.scan_finger()
    wait_until(lambda: door.list_slot_entries()[0].state == "present")

    pass_deadline(time_machine)

    door.wait_for_slot(method["slot"], is_enabled=False)
    assert door.touch_sensor(method["slot"]) == "denied"


def test_password_opens_nothing_until_the_lock_confirms_it(door, methods):
    door.update_lock(reply_delay_ms=LATE_REPLY_DELAY_MS)

    methods.create_method()

    wait_until(door.get_credentials)
    assert door.enter_password() == "denied"


def test_failed_password_can_be_retried_immediately(time_machine, door, methods):
    door.update_lock(reply_delay_ms=LATE_REPLY_DELAY_MS)
    failed_method = methods.create_method()
    wait_until(door.get_credentials)
    door.update_lock(reply_delay_ms=300)
    pass_deadline(time_machine)
    methods.wait_for_method(failed_method, status="failed")

    methods.delete_method(failed_method["id"])
    methods.create_active_password()

    assert door.enter_password() == "success"
    assert len(door.get_credentials()) == 1


def test_password_that_another_app_stored_fails_and_stays_on_the_lock(live_system, door, methods):
    live_system.set_credentials(door.lock, {5: Credential(kind="password", password=PASSWORD)})

    method = methods.create_method()

    assert methods.wait_for_removal(method, "failed")["failureReason"] == "duplicate_credential"
    assert list(door.get_credentials()) == [5]


@pytest.mark.parametrize("kind", ["password", "fingerprint"])
def test_restart_between_the_lock_and_the_slot_table_leaves_no_credential(live_system, door, methods, kind):
    door.update_lock(reply_delay_ms=LATE_REPLY_DELAY_MS)
    methods.create_method(kind)
    if kind == "fingerprint":
        door.scan_finger()
    wait_until(door.get_credentials)
    live_system.stop_gateway()
    door.update_lock(reply_delay_ms=0)

    live_system.restart_gateway(is_connected=False)

    wait_until(lambda: not door.list_slot_entries())
    assert door.get_credentials() == {}


def test_password_is_in_no_file_of_the_gateway(tmp_path, door, methods):
    methods.create_active_password(password="9081726354")

    contents = [path.read_bytes() for path in tmp_path.glob("gateway.sqlite3*")]
    assert contents
    assert not any(b"9081726354" in content for content in contents)
