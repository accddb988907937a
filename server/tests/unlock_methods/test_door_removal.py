"""Every way in which a method ends, checked at the simulated door."""

import pytest

from dev.simulator.device import Credential
from porchlight_gateway.credentials import monitor
from porchlight_gateway.driver import DeviceError
from tests.support.waiting import wait_until


@pytest.fixture
def method(door, methods, member, membership):
    """The member's working password."""
    method = methods.create_active_password(member)
    assert door.enter_password() == "success"
    return method


def test_deleted_password_stops_working(door, methods, method):
    assert methods.delete_method(method["id"]).status_code == 204

    methods.wait_for_removal(method)
    assert door.enter_password() == "denied"
    assert methods.list_methods() == []


def test_revoked_members_password_stops_working(door, methods, method, owner_client, membership):
    methods.create_active_password(password="777777")

    owner_client.delete(f"/memberships/{membership.id}")

    methods.wait_for_removal(method)
    assert (door.enter_password(), door.enter_password("777777")) == ("denied", "success")


def test_removed_grant_deletes_the_password(door, methods, method, owner_client, membership):
    owner_client.patch(f"/memberships/{membership.id}", json={"grantedLockIds": []})

    methods.wait_for_removal(method)
    assert door.enter_password() == "denied"


def test_revocation_reaches_a_lock_that_was_offline(door, methods, method, owner_client, membership):
    door.update_lock(online=False)
    owner_client.delete(f"/memberships/{membership.id}")
    wait_until(lambda: door.list_slot_entries()[0].state == "removing")
    assert [(item["status"], item["isRemovalPending"]) for item in methods.list_methods()] == [
        ("deleted", True)
    ]

    door.update_lock(online=True)

    methods.wait_for_removal(method)
    assert door.enter_password() == "denied"


def test_revocation_reaches_a_gateway_that_was_offline(
    live_system, door, methods, method, owner_client, membership
):
    live_system.stop_gateway()
    owner_client.delete(f"/memberships/{membership.id}")

    live_system.start_gateway()

    methods.wait_for_removal(method)
    assert door.enter_password() == "denied"


def test_gateway_completes_a_stored_removal_without_the_server(live_system, door, methods, method):
    door.update_lock(online=False)
    methods.delete_method(method["id"])
    wait_until(lambda: door.list_slot_entries()[0].state == "removing")
    live_system.restart_gateway(is_connected=False)

    door.update_lock(online=True)

    wait_until(lambda: not door.get_credentials())
    assert door.enter_password() == "denied"


def test_removal_that_the_lock_refuses_is_repeated(live_system, monkeypatch, door, methods, method):
    monkeypatch.setattr(monitor, "RETRY_DELAY_SECONDS", 0)
    refused_slots = []

    async def refuse_removal(_hardware_id, slot):
        refused_slots.append(slot)
        raise DeviceError("refused")

    with monkeypatch.context() as patch:
        patch.setattr(live_system.driver, "clear_credential", refuse_removal)
        methods.delete_method(method["id"])
        wait_until(lambda: len(refused_slots) >= 2)
        assert methods.get_method(method["id"])["isRemovalPending"]

    methods.wait_for_removal(method)
    assert door.enter_password() == "denied"


def test_unreadable_log_does_not_delay_a_removal(live_system, monkeypatch, door, methods, method):
    async def refuse_read(_hardware_id, _cursor):
        raise DeviceError("refused")

    monkeypatch.setattr(live_system.driver, "read_events", refuse_read)

    methods.delete_method(method["id"])

    wait_until(lambda: not door.get_credentials())
    assert [str(entry.method_id) for entry in door.list_slot_entries()] == [method["id"]]


@pytest.mark.parametrize("resource", ["devices", "homes"])
def test_removing_the_lock_or_its_home_clears_only_our_credentials(
    live_system, door, methods, method, owner_client, resource
):
    vendor_credentials = {7: Credential(kind="password", password="555555")}
    live_system.set_credentials(door.lock, door.get_credentials() | vendor_credentials)
    wait_until(lambda: len(methods.list_methods()) == 2)

    response = owner_client.delete(
        f"/{resource}/{door.lock.id if resource == 'devices' else door.lock.home_id}"
    )

    assert response.status_code == 204
    wait_until(lambda: not live_system.get_simulated_device(door.lock).commissioned)
    assert door.get_credentials() == vendor_credentials
    assert door.enter_password() == "denied"


def test_lock_removed_while_offline_is_cleared_when_it_returns(live_system, door, method, owner_client):
    door.update_lock(online=False)
    owner_client.delete(f"/devices/{door.lock.id}")

    door.update_lock(online=True)

    wait_until(lambda: not live_system.get_simulated_device(door.lock).commissioned)
    assert door.enter_password() == "denied"


def test_removing_the_lock_cancels_its_enrollment(live_system, door, methods, owner_client):
    methods.create_method("fingerprint")
    door.scan_finger(1)

    owner_client.delete(f"/devices/{door.lock.id}")

    wait_until(lambda: not live_system.get_simulated_device(door.lock).commissioned)
    assert not door.is_enrolling()


def test_event_that_arrives_after_its_slot_was_reused_names_the_earlier_holder(
    live_system, monkeypatch, door, methods, owner, owner_client, member, membership
):
    earlier_method = methods.create_active_password(member)
    simulated_lock = live_system.get_simulated_device(door.lock)
    with monkeypatch.context() as patch:
        patch.setattr(live_system.gateway_database.outbox, "read_batch", lambda: None)
        # The lock records this event without announcing it.
        live_system.call_on_loop(
            lambda: simulated_lock.attempt_unlock("password", slot=earlier_method["slot"])
        )
        methods.delete_method(earlier_method["id"])
        methods.wait_for_removal(earlier_method)
        later_method = methods.create_active_password(owner)

    door.enter_password()

    def list_actor_names():
        return [
            event["actorName"] for event in owner_client.get(f"/devices/{door.lock.id}/events").json["items"]
        ]

    wait_until(lambda: len(list_actor_names()) == 2)
    assert later_method["slot"] == earlier_method["slot"]
    assert list_actor_names() == ["Alex", "Maya"]
