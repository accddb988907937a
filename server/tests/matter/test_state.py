import asyncio

import pytest

from porchlight_gateway.matter.connection import MatterConnection
from porchlight_gateway.matter.messages import ServerInfo
from porchlight_gateway.protocol.state import DeviceState, LockCapabilities
from tests.matter.payloads import (
    LOCK_ATTRIBUTES,
    LOCK_ID,
    SERVER_INFO,
    SWITCH_ID,
    TRANSPORT_FAILURE,
    create_node,
)
from tests.matter.scripted_server import NO_RESPONSE
from tests.matter.support import expect_device_error, read_records, wait_for_condition

pytestmark = pytest.mark.anyio


async def test_lock_attributes_give_its_state_and_capabilities(driver):
    assert driver.get_state(LOCK_ID) == DeviceState(
        online=True,
        battery=90,
        bolt="locked",
        capabilities=LockCapabilities(
            method_kinds=["fingerprint", "password", "card"],
            local_enrollment_kinds=["fingerprint", "card"],
            method_capacity=10,
            min_password_length=4,
            max_password_length=8,
        ),
    )


async def test_unknown_device_is_offline(driver):
    assert driver.get_state("unknown") == DeviceState(online=False)


@pytest.mark.parametrize(
    ("path", "value", "field_name", "expected_value"),
    [
        ("1/257/0", 0, "bolt", "unlocked"),
        ("1/257/0", 2, "bolt", "unlocked"),
        ("1/257/0", 3, "bolt", "unlocked"),
        ("1/257/0", None, "bolt", None),
        ("1/257/37", 1, "mode", "normal"),
        ("1/257/37", 2, "mode", "deadbolt"),
        ("1/257/37", 4, "mode", "alwaysOpen"),
        ("1/47/12", 39, "battery", 19),
        ("1/47/12", 201, "battery", None),
        ("1/47/12", None, "battery", None),
    ],
)
async def test_attribute_update_changes_the_state(driver, server, path, value, field_name, expected_value):
    await server.update_attribute(1, path, value)

    assert getattr(await driver.probe_device(LOCK_ID), field_name) == expected_value


async def test_listener_hears_only_of_changes_to_the_state(driver, server, listener):
    listener.state_changes.clear()

    await server.update_attribute(1, "0/51/2", 2000)
    await server.update_attribute(2, "1/6/0", True)

    await wait_for_condition(lambda: driver.get_state(SWITCH_ID).power)
    assert listener.state_changes == {SWITCH_ID: 1}


@pytest.mark.parametrize(
    ("feature_map", "expected_kinds"), [(387, ["password", "card"]), (385, ["password"]), (1, []), (0, [])]
)
async def test_feature_map_limits_the_method_kinds(start_driver, server, feature_map, expected_kinds):
    server.nodes[1]["attributes"]["1/257/65532"] = feature_map

    driver = await start_driver()

    assert driver.get_state(LOCK_ID).capabilities.method_kinds == expected_kinds


async def test_lock_and_battery_are_found_on_any_endpoint(start_driver, server):
    attributes = {path.replace("1/2", "7/2"): value for path, value in LOCK_ATTRIBUTES.items()}
    server.nodes[1] = create_node(1, attributes | {"1/29/0": [{"0": 256, "1": 1}]})
    driver = await start_driver()

    await driver.lock_bolt(LOCK_ID, 10)

    assert server.list_arguments("lockDoor")[0]["endpoint_id"] == 7
    assert (driver.get_state(LOCK_ID).bolt, driver.get_state(LOCK_ID).battery) == ("locked", 90)


async def test_hardware_id_survives_a_changed_serial_number(driver, start_driver, server):
    server.nodes[1]["attributes"]["0/40/15"] = "SN-after-update"

    assert (await start_driver()).get_state(LOCK_ID).online


async def test_node_listed_without_attributes_works_once_they_arrive(driver, start_driver, server):
    attributes = server.nodes[1]["attributes"]
    server.nodes[1] |= {"attributes": {}, "available": False}
    driver = await start_driver()

    await server.update_node(1, attributes=attributes, available=True)

    await wait_for_condition(lambda: driver.get_state(LOCK_ID).online)
    assert driver.get_state(LOCK_ID).bolt == "locked"


async def test_slow_read_does_not_overwrite_a_newer_report(driver, server):
    server.responses["read"] = NO_RESPONSE
    read_task = asyncio.create_task(read_records(driver))
    await wait_for_condition(lambda: server.list_arguments("read"))

    await server.update_attribute(1, "1/257/0", 2)
    await server.send_response("read", {"result": {"attributes": {"1/257/0": 1}, "events": []}})
    await read_task

    assert driver.get_state(LOCK_ID).bolt == "unlocked"


async def test_jam_alarm_lasts_across_a_restart_until_the_bolt_moves(driver, start_driver, server):
    server.lock.record_event(0, {"alarmCode": 0})
    await driver.probe_device(LOCK_ID)
    driver = await start_driver()
    assert driver.get_state(LOCK_ID).jammed

    server.lock.record_unlock()

    assert not (await driver.probe_device(LOCK_ID)).jammed


async def test_other_alarm_is_not_a_jam(driver, server):
    server.lock.record_event(0, {"alarmCode": 4})

    assert not (await driver.probe_device(LOCK_ID)).jammed


async def test_bolt_that_stays_not_fully_locked_is_jammed_until_it_locks(driver, server, monkeypatch):
    monkeypatch.setattr("porchlight_gateway.matter.lock_node.BOLT_TRAVEL_TIMEOUT_SECONDS", 0)
    await server.update_attribute(1, "1/257/0", 0)
    await wait_for_condition(lambda: driver.get_state(LOCK_ID).jammed)

    await server.update_attribute(1, "1/257/0", 1)

    assert not (await driver.probe_device(LOCK_ID)).jammed


async def test_moving_bolt_is_not_jammed(driver, server):
    await server.update_attribute(1, "1/257/0", 0)

    assert not (await driver.probe_device(LOCK_ID)).jammed


async def test_node_is_offline_from_a_transport_failure_until_it_answers(driver, server):
    server.responses["read"] = TRANSPORT_FAILURE
    with expect_device_error("offline"):
        await driver.probe_device(LOCK_ID)
    assert not driver.get_state(LOCK_ID).online

    del server.responses["read"]

    await wait_for_condition(lambda: driver.get_state(LOCK_ID).online)


async def test_unanswered_probe_means_offline(driver, server, monkeypatch):
    monkeypatch.setattr("porchlight_gateway.matter.node.PROBE_TIMEOUT_SECONDS", 0)
    server.responses["read"] = NO_RESPONSE

    with expect_device_error("offline"):
        await driver.probe_device(LOCK_ID)

    assert not driver.get_state(LOCK_ID).online


async def test_node_that_leaves_the_fabric_is_reported_offline(driver, server, listener):
    listener.state_changes.clear()

    await server.send_event("node_removed", 1)

    await wait_for_condition(lambda: listener.state_changes[LOCK_ID])
    assert not driver.get_state(LOCK_ID).online


async def test_reconnection_reports_offline_and_then_the_current_state(driver, server, listener):
    listener.state_changes.clear()
    server.nodes[1]["attributes"]["1/257/0"] = 2

    await server.close_socket()

    await wait_for_condition(lambda: listener.state_changes[LOCK_ID] == 2)
    assert (driver.get_state(LOCK_ID).online, driver.get_state(LOCK_ID).bolt) == (True, "unlocked")


@pytest.mark.parametrize("versions", [{"schema_version": 13}, {"min_supported_schema_version": 15}])
def test_incompatible_schema_version_is_rejected(versions):
    with pytest.raises(ConnectionError, match="schema version 14"):
        MatterConnection(socket=None, server_info=ServerInfo(**SERVER_INFO | versions))
