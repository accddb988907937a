"""Credentials that appear on or vanish from a lock without a command."""

import pytest

from dev.simulator.device import Credential
from tests.support.waiting import wait_until

VENDOR_PASSWORD = Credential(kind="password", password="555555")


@pytest.fixture
def external_method(live_system, door, methods):
    live_system.set_credentials(door.lock, {1: VENDOR_PASSWORD})
    return wait_until(methods.list_methods)[0]


def erase_gateway_state(live_system, lock):
    live_system.stop_gateway()
    live_system.call_on_loop(live_system.gateway_database.bindings.delete_binding, lock.id)


def test_unknown_credential_is_listed_as_added_at_the_lock(external_method):
    expected_fields = {
        "label": "Added at the lock",
        "isExternal": True,
        "status": "active",
        "holderName": None,
        "canDelete": True,
    }
    assert expected_fields.items() <= external_method.items()


def test_external_credential_is_left_alone(live_system, door, methods, external_method):
    method = methods.create_active_password()

    assert method["slot"] == 2
    assert door.enter_password("555555") == "success"
    assert live_system.get_received_commands(door.lock) == ["add_password", "set_credential_enabled"]


def test_external_credential_can_be_deleted(door, methods, external_method):
    methods.delete_method(external_method["id"])

    methods.wait_for_removal(external_method)
    assert door.enter_password("555555") == "denied"


def test_use_of_an_external_credential_names_nobody(door, owner_client, external_method):
    door.enter_password("555555")

    (event,) = wait_until(lambda: owner_client.get(f"/devices/{door.lock.id}/events").json["items"])
    assert (event["actorName"], event["methodId"]) == (None, external_method["id"])


def test_external_credential_removed_at_the_lock_leaves_the_list(live_system, door, methods, external_method):
    live_system.set_credentials(door.lock, {})

    methods.wait_for_removal(external_method)
    assert methods.list_methods() == []


def test_unreported_credential_in_the_requested_slot_is_not_overwritten(door, methods):
    door.update_lock(credentials={1: VENDOR_PASSWORD})

    method = methods.create_active_password()

    assert method["slot"] == 2
    assert door.enter_password("555555") == "success"


def test_method_that_vanished_from_the_lock_fails(live_system, door, methods):
    method = methods.create_active_password()

    live_system.set_credentials(door.lock, {})

    assert methods.wait_for_removal(method, "failed")["failureReason"] == "removed_at_lock"
    assert methods.get_list()["limits"]["usedCount"] == 0


def test_credential_that_took_a_vanished_methods_slot_survives_its_deletion(live_system, door, methods):
    method = methods.create_active_password()
    live_system.restart_gateway(is_connected=False)
    live_system.set_credentials(door.lock, {})
    wait_until(lambda: not door.list_slot_entries())
    live_system.set_credentials(door.lock, {method["slot"]: VENDOR_PASSWORD})
    methods.delete_method(method["id"])

    live_system.restart_gateway()

    methods.wait_for_removal(method)
    assert [item["isExternal"] for item in wait_until(methods.list_methods)] == [True]
    assert door.enter_password("555555") == "success"


def test_gateway_that_lost_its_state_recovers_our_methods(live_system, door, methods):
    method = methods.create_active_password()
    erase_gateway_state(live_system, door.lock)

    live_system.start_gateway()

    wait_until(lambda: [str(entry.method_id) for entry in door.list_slot_entries()] == [method["id"]])
    assert [(item["id"], item["status"]) for item in methods.list_methods()] == [(method["id"], "active")]


def test_gateway_that_lost_its_state_completes_a_revocation(
    live_system, door, methods, owner_client, member, membership
):
    method = methods.create_active_password(member)
    erase_gateway_state(live_system, door.lock)
    owner_client.delete(f"/memberships/{membership.id}")

    live_system.start_gateway()

    methods.wait_for_removal(method)
    assert door.enter_password() == "denied"
    assert methods.list_methods() == []
