"""A lock that moves from `home` to `other.home`."""

import asyncio
from uuid import UUID

import pytest

from tests.bindings.support import bind_device, list_devices
from tests.support.waiting import wait_until

pytestmark = pytest.mark.usefixtures("shared_gateway")


@pytest.fixture
def first_device_id(owner_client, home, new_lock, live_system):
    """Binds the lock to `home`, which logs one unlock with a key."""
    device_id = bind_device(owner_client, home, new_lock.setup_code)["deviceId"]
    live_system.attempt_unlock(new_lock, "key")
    wait_until(lambda: list_event_methods(owner_client, home))
    return device_id


def list_event_methods(client, home):
    return [event["method"] for event in client.get(f"/homes/{home.id}/events").json["items"]]


def test_each_home_keeps_only_its_own_events(
    owner_client, home, other, new_lock, live_system, first_device_id
):
    owner_client.delete(f"/devices/{first_device_id}")
    wait_until(lambda: not new_lock.commissioned)

    bind_device(other.client, other.home, new_lock.setup_code)
    live_system.attempt_unlock(new_lock, "inside")

    assert wait_until(lambda: list_event_methods(other.client, other.home)) == ["inside"]
    assert list_event_methods(owner_client, home) == ["key"]


def test_gateway_that_lost_its_state_skips_the_previous_homes_events(
    owner_client, other, new_lock, live_system, first_device_id
):
    owner_client.delete(f"/devices/{first_device_id}")
    wait_until(lambda: not new_lock.commissioned)
    device_id = bind_device(other.client, other.home, new_lock.setup_code)["deviceId"]

    live_system.stop_gateway()
    live_system.call_on_loop(live_system.gateway_database.bindings.delete_binding, UUID(device_id))
    live_system.attempt_unlock(new_lock, "inside")
    live_system.start_gateway()

    assert wait_until(lambda: list_event_methods(other.client, other.home)) == ["inside"]


def test_lock_removed_while_offline_is_bound_again_without_its_credentials(
    owner_client, other, new_lock, live_system, first_device_id, monkeypatch
):
    owner_client.post(
        f"/devices/{first_device_id}/methods",
        json={"kind": "password", "label": "Code", "password": "246810"},
    )
    wait_until(lambda: new_lock.credentials)
    live_system.update_simulated_device(new_lock, commissioned=False)
    owner_client.delete(f"/devices/{first_device_id}")
    bindings = live_system.gateway_database.bindings
    wait_until(lambda: live_system.call_on_loop(bindings.find_by_device_id, UUID(first_device_id)).is_removed)
    commission_device = live_system.driver.commission_device

    async def commission_and_report_early(action, report_stage):
        """Report the device online before returning, which starts the removed binding's decommissioning."""
        device = await commission_device(action, report_stage)
        live_system.registry.report_change(new_lock)
        for _ in range(100):
            await asyncio.sleep(0)
        return device

    monkeypatch.setattr(live_system.driver, "commission_device", commission_and_report_early)

    assert bind_device(other.client, other.home, new_lock.setup_code)["status"] == "succeeded"

    assert (new_lock.commissioned, new_lock.credentials) == (True, {})
    wait_until(lambda: list_devices(other.client, other.home)[0]["online"])
