from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight.devices.state import apply_heartbeat, apply_reports, mark_silent_devices_offline
from porchlight_gateway.protocol.state import DeviceReport, DeviceState


@pytest.fixture
def lock(factory, home):
    return factory.create_lock(home, battery=80)


@pytest.fixture
def report_state(session, owner_client, lock):
    def report_state(gateway_id=lock.gateway_id, **fields):
        state = DeviceState(**{"online": True, "bolt": "locked", "battery": 80} | fields)
        apply_reports(session, gateway_id, [DeviceReport(device_id=lock.id, state=state)])
        session.commit()
        return owner_client.get(f"/devices/{lock.id}").json

    return report_state


def test_changed_report_increments_the_state_version(report_state):
    device = report_state(bolt="unlocked")

    assert (device["lockState"]["bolt"], device["stateVersion"]) == ("unlocked", 1)


def test_unchanged_report_keeps_the_state_version(report_state):
    assert report_state()["stateVersion"] == 0


@pytest.mark.parametrize("battery", [-1, 101, 2**70])
def test_battery_outside_its_range_is_unknown(report_state, battery):
    assert report_state(battery=battery)["battery"] is None


def test_offline_report_keeps_the_last_readings(report_state):
    device = report_state(online=False, bolt=None, battery=None)

    assert (device["online"], device["lockState"]["bolt"], device["battery"]) == (False, "locked", 80)


def test_report_from_another_gateway_is_ignored(factory, report_state):
    other_gateway_id = factory.create_lock(factory.create_home()).gateway_id

    assert report_state(other_gateway_id, bolt="unlocked")["lockState"]["bolt"] == "locked"


@pytest.mark.parametrize(("silent_seconds", "expected_online"), [(290, True), (300, False)])
def test_device_goes_offline_after_five_silent_minutes(
    session, factory, home, silent_seconds, expected_online
):
    lock = factory.create_lock(home, last_seen_at=get_current_time() - timedelta(seconds=silent_seconds))

    mark_silent_devices_offline(session)

    assert lock.online is expected_online


def test_heartbeat_keeps_an_idle_device_online(session, factory, home):
    lock = factory.create_lock(home, last_seen_at=get_current_time() - timedelta(minutes=6))

    apply_heartbeat(session, lock.gateway_id, [lock.id])
    mark_silent_devices_offline(session)

    assert lock.online is True


def test_member_without_a_grant_sees_the_lock_with_the_restriction(factory, home, lock):
    client = factory.create_client(factory.create_member(home))

    (device,) = client.get(f"/homes/{home.id}/devices").json["items"]

    assert (device["canUnlock"], device["unlockRestriction"]) == (False, "no_grant")
