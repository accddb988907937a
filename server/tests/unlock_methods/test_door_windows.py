"""Access windows, checked at the simulated door."""

from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight_gateway.protocol.credentials import AccessWindow
from tests.support.waiting import wait_until
from tests.unlock_methods.support import update_membership

HOUR = timedelta(hours=1)


@pytest.fixture
def window(owner_client, membership):
    """The member's access window, which starts in an hour."""
    window = AccessWindow(start=get_current_time() + HOUR, end=get_current_time() + 2 * HOUR)
    update_membership(owner_client, membership, accessStart=window.start, accessEnd=window.end)
    return window


@pytest.fixture
def method(door, methods, member, window):
    method = methods.create_active_password(member)
    door.wait_for_stored_window(end=window.end)
    return method


@pytest.mark.parametrize("link", ["connected", "disconnected", "disconnected after a restart"])
def test_password_works_only_inside_the_window(live_system, time_machine, door, method, window, link):
    if link == "disconnected":
        live_system.disconnect_gateway()
    elif link == "disconnected after a restart":
        live_system.restart_gateway(is_connected=False)
    assert door.enter_password() == "denied"

    time_machine.move_to(window.start)
    door.wait_for_slot(method["slot"], is_enabled=True)
    assert door.enter_password() == "success"

    time_machine.move_to(window.end)
    door.wait_for_slot(method["slot"], is_enabled=False)
    assert door.enter_password() == "denied"


def test_password_is_never_enabled_before_its_window(live_system, door, method):
    assert live_system.get_received_commands(door.lock) == ["add_password"]
    assert door.enter_password() == "denied"


def test_window_that_ended_while_the_lock_was_offline_applies_on_its_return(
    time_machine, door, method, window
):
    time_machine.move_to(window.start)
    wait_until(lambda: door.list_slot_entries()[0].is_enabled)
    door.update_lock(online=False)
    time_machine.move_to(window.end)

    door.update_lock(online=True)

    door.wait_for_slot(method["slot"], is_enabled=False)
    assert door.enter_password() == "denied"


def test_shortened_window_disables_a_working_password(door, methods, owner_client, member, membership):
    method = methods.create_active_password(member)

    update_membership(owner_client, membership, accessStart=get_current_time() + HOUR)

    door.wait_for_slot(method["slot"], is_enabled=False)
    assert door.enter_password() == "denied"
    assert methods.get_method(method["id"])["status"] == "active"


@pytest.mark.parametrize("change", [{"accessStart": None}, {"role": "admin"}])
def test_wider_access_enables_the_password(door, method, owner_client, membership, change):
    update_membership(owner_client, membership, **change)

    door.wait_for_slot(method["slot"], is_enabled=True)
    assert door.enter_password() == "success"


def test_fingerprint_enrolled_before_the_window_is_disabled(door, methods, member, window):
    method = methods.create_method("fingerprint", member)

    door.scan_finger()

    methods.wait_for_method(method, status="active")
    assert door.touch_sensor(method["slot"]) == "denied"


def test_confirmed_password_outlives_the_confirmation_deadline(time_machine, door, methods):
    methods.create_active_password()
    door.wait_for_stored_window(end=None)

    time_machine.move_to(get_current_time() + HOUR)
    methods.create_active_password(password="777777")

    assert door.enter_password() == "success"


def test_password_enabled_by_another_app_is_disabled_again(live_system, door, method):
    live_system.disconnect_gateway()

    door.set_enabled_in_vendor_app(method["slot"], is_enabled=True)

    door.wait_for_slot(method["slot"], is_enabled=False)
    assert door.enter_password() == "denied"


def test_password_disabled_by_another_app_is_enabled_again(door, methods):
    method = methods.create_active_password()

    door.set_enabled_in_vendor_app(method["slot"], is_enabled=False)

    door.wait_for_slot(method["slot"], is_enabled=True)
    assert door.enter_password() == "success"


def test_ended_access_is_pending_until_the_lock_confirms(door, methods, owner_client, member, membership):
    method = methods.create_active_password(member)
    door.update_lock(online=False)
    assert not method["isDisablePending"]

    update_membership(owner_client, membership, accessEnd=get_current_time())

    assert door.enter_password() == "success"
    assert methods.get_method(method["id"])["isDisablePending"]
    door.update_lock(online=True)
    methods.wait_for_method(method, isDisablePending=False)
    assert door.enter_password() == "denied"


def test_window_that_ends_while_the_lock_is_offline_is_pending(time_machine, door, methods, method, window):
    methods.wait_for_method(method, isDisablePending=False)
    time_machine.move_to(window.start)
    door.wait_for_slot(method["slot"], is_enabled=True)
    door.update_lock(online=False)

    time_machine.move_to(window.end)

    methods.wait_for_method(method, isDisablePending=True)
    assert door.enter_password() == "success"


def test_password_that_a_disconnected_gateway_enabled_is_pending(
    live_system, time_machine, door, methods, method, window, owner_client, membership
):
    methods.wait_for_method(method, isDisablePending=False)
    live_system.disconnect_gateway()
    update_membership(owner_client, membership, accessStart=None, accessEnd=get_current_time())

    time_machine.move_to(window.start)

    door.wait_for_slot(method["slot"], is_enabled=True)
    assert methods.get_method(method["id"])["isDisablePending"]
