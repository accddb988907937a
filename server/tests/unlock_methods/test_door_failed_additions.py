"""A failed addition leaves nothing that opens the door, and clears no credential of another app."""

import pytest

from porchlight.clock import get_current_time
from porchlight_gateway.protocol.credentials import AccessWindow
from tests.support.waiting import wait_until
from tests.unlock_methods.support import LATE_REPLY_DELAY_MS, LOCAL_ENROLLMENT, pass_deadline

VENDOR_SLOT = 50
ENABLED_LABEL = "Added at the lock"
DISABLED_LABEL = "Added at the lock (turned off)"


@pytest.fixture
def local_enrollment(door, methods):
    """A pending fingerprint on a lock that, like a Matter lock, does not say who started an enrollment."""
    door.update_lock(capabilities=LOCAL_ENROLLMENT)
    method = methods.create_method("fingerprint")
    wait_until(door.is_enrolling)
    return method


@pytest.fixture
def failed_enrollment(time_machine, methods, local_enrollment):
    pass_deadline(time_machine)
    return methods.wait_for_removal(local_enrollment, "failed")


def wait_for_external_labels(methods, expected_labels):
    wait_until(
        lambda: [item["label"] for item in methods.list_methods() if item["isExternal"]] == expected_labels
    )


def test_fingerprint_with_a_late_reply_is_disabled_and_kept(time_machine, door, methods, local_enrollment):
    door.update_lock(reply_delay_ms=LATE_REPLY_DELAY_MS)
    door.scan_finger()
    (slot,) = wait_until(door.get_credentials)
    door.update_lock(reply_delay_ms=0)

    pass_deadline(time_machine)

    methods.wait_for_removal(local_enrollment, "failed")
    assert door.touch_sensor(slot) == "denied"
    wait_for_external_labels(methods, [DISABLED_LABEL])


def test_fingerprint_that_the_server_never_confirmed_is_disabled_and_kept(
    live_system, time_machine, door, methods, local_enrollment
):
    live_system.disconnect_gateway()
    door.scan_finger()
    wait_until(lambda: door.list_slot_entries()[0].state == "present")
    pass_deadline(time_machine)

    live_system.restart_gateway()

    methods.wait_for_removal(local_enrollment, "failed")
    wait_for_external_labels(methods, [DISABLED_LABEL])


def test_fingerprint_enrolled_at_61_seconds_is_disabled_and_kept(door, methods, failed_enrollment):
    door.add_vendor_credential(VENDOR_SLOT)

    wait_for_external_labels(methods, [DISABLED_LABEL])
    assert door.touch_sensor(VENDOR_SLOT) == "denied"


def test_vendor_app_can_enable_the_fingerprint_again(door, methods, failed_enrollment):
    door.add_vendor_credential(VENDOR_SLOT)
    wait_for_external_labels(methods, [DISABLED_LABEL])

    door.set_enabled_in_vendor_app(VENDOR_SLOT, is_enabled=True)

    wait_for_external_labels(methods, [ENABLED_LABEL])
    assert door.touch_sensor(VENDOR_SLOT) == "success"


def test_fingerprint_added_a_minute_after_the_failure_works(time_machine, door, methods, failed_enrollment):
    pass_deadline(time_machine)
    wait_until(lambda: not door.list_slot_entries())

    door.add_vendor_credential(VENDOR_SLOT)

    wait_for_external_labels(methods, [ENABLED_LABEL])
    assert door.touch_sensor(VENDOR_SLOT) == "success"


def test_retry_gets_the_next_fingerprint(door, methods, failed_enrollment):
    methods.delete_method(failed_enrollment["id"])
    method = methods.create_method("fingerprint")

    door.scan_finger()

    assert door.touch_sensor(methods.wait_for_method(method, status="active")["slot"]) == "success"


def test_all_fingerprints_enrolled_during_a_gateway_restart_are_disabled_and_kept(
    live_system, door, methods, local_enrollment
):
    live_system.stop_gateway()
    door.add_vendor_credential(local_enrollment["slot"])
    door.add_vendor_credential(VENDOR_SLOT)

    live_system.restart_gateway()

    wait_for_external_labels(methods, [DISABLED_LABEL] * 2)
    assert [credential.enabled for credential in door.get_credentials().values()] == [False, False]


@pytest.mark.parametrize("slot", [1, VENDOR_SLOT])
def test_fingerprint_that_the_lock_attributes_to_another_app_works(live_system, door, methods, slot):
    methods.create_method("fingerprint")
    wait_until(door.is_enrolling)
    live_system.stop_gateway()
    door.add_vendor_credential(slot)

    live_system.restart_gateway()

    wait_for_external_labels(methods, [ENABLED_LABEL])
    assert door.touch_sensor(slot) == "success"


def test_password_that_fails_during_a_reconciliation_is_cleared(live_system, door, methods, monkeypatch):
    method = methods.create_active_password()
    set_credential_enabled = live_system.driver.set_credential_enabled

    async def fail_password(hardware_id, slot, *, enabled):
        await set_credential_enabled(hardware_id, slot, enabled=enabled)
        live_system.gateway_database.slots.mark_unconfirmed(method["id"])

    door.wait_for_stored_window(end=None)
    monkeypatch.setattr(live_system.driver, "set_credential_enabled", fail_password)
    ended_window = AccessWindow(end=get_current_time())

    live_system.call_on_loop(live_system.gateway_database.slots.set_window, method["id"], ended_window)

    wait_until(lambda: not door.list_slot_entries())
    assert door.get_credentials() == {}
