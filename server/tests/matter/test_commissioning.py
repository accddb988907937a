import asyncio

import pytest
from pydantic import TypeAdapter

from porchlight_gateway.protocol.bindings import HardwareId
from porchlight_gateway.protocol.commands import CommissionAction
from tests.matter.payloads import LOCK_ATTRIBUTES, LOCK_ID, TRANSPORT_FAILURE, create_node
from tests.matter.scripted_server import NO_RESPONSE
from tests.matter.support import cancel_after_request, expect_device_error, wait_for_condition

pytestmark = pytest.mark.anyio

SETUP_CODE = "MT:-24J0AFN00KA0648G00"
WIFI_FIELDS = {"wifi_ssid": "Ana’s & Bo's 🏠 ", "wifi_password": " secret "}
WIFI_FAILURE = 'Commission failed: Commissionee failed to connect to WiFi network "Home"'
NOT_DISCOVERED = {
    "error_code": 1,
    "reason": "not-discovered",
    "details": "No commissionable device was discovered",
}


def add_new_node(server, attributes=None, **fields):
    server.nodes[3] = create_node(3, LOCK_ATTRIBUTES | {"0/40/15": "SN-new"} | (attributes or {}), **fields)
    server.responses["commission_with_code"] = {"result": server.nodes[3]}
    return server.nodes[3]


async def commission_device(driver, **wifi_fields):
    action = CommissionAction(device_type="lock", setup_code=SETUP_CODE, **wifi_fields)
    return await driver.commission_device(action, lambda _stage: None)


async def test_commissioned_lock_is_kept_and_starts_after_its_existing_events(driver, start_driver, server):
    server.lock.record_unlock()
    add_new_node(server)

    device = await commission_device(driver)

    assert (device.hardware_id, device.device_type) == ("FFF1-8001-SN-new", "lock")
    driver = await start_driver()
    assert (await driver.read_events(device.hardware_id, device.event_cursor)).records == {}


async def test_node_added_before_the_response_is_not_removed(driver, server):
    server.responses["commission_with_code"] = NO_RESPONSE
    task = asyncio.create_task(commission_device(driver))
    await wait_for_condition(lambda: server.list_arguments("commission_with_code"))

    await server.send_event("node_added", add_new_node(server))
    await server.send_response("commission_with_code", {"result": server.nodes[3]})

    assert (await driver.probe_device((await task).hardware_id)).online
    assert server.list_arguments("remove_node") == []


@pytest.mark.parametrize(
    ("matter_type", "is_bridge", "expected_type"),
    [(266, False, "switch"), (256, False, "switch"), (259, False, None), (21, False, None), (10, True, None)],
)
async def test_descriptor_gives_the_device_type(driver, server, matter_type, is_bridge, expected_type):
    add_new_node(server, {"1/29/0": [{"0": matter_type, "1": 1}]}, is_bridge=is_bridge)

    assert (await commission_device(driver)).device_type == expected_type


async def test_hardware_id_falls_back_to_the_unique_id(driver, server):
    add_new_node(server, {"0/40/15": ""})

    assert (await commission_device(driver)).hardware_id == "FFF1-8001-unique-id"


async def test_unprintable_serial_number_gives_a_valid_hardware_id(driver, server):
    add_new_node(server, {"0/40/15": "序列号\x00"})

    hardware_id = (await commission_device(driver)).hardware_id

    assert TypeAdapter(HardwareId).validate_python(hardware_id) == hardware_id


async def test_wifi_credentials_arrive_unchanged_and_are_removed_afterwards(start_driver, server):
    server.server_info["bluetooth_enabled"] = True
    driver = await start_driver()
    add_new_node(server)

    await commission_device(driver, **WIFI_FIELDS)

    (entry,) = server.list_arguments("set_wifi_credentials")
    assert [entry["ssid"], entry["credentials"]] == list(WIFI_FIELDS.values())
    assert server.list_arguments("commission_with_code") == [
        {"code": SETUP_CODE, "discovery_timeout_s": 20, "wifi_credentials_id": entry["id"]}
    ]
    await wait_for_condition(lambda: not server.wifi_entries)


async def test_wifi_password_is_withheld_from_a_server_without_bluetooth(driver, server):
    add_new_node(server)

    await commission_device(driver, **WIFI_FIELDS)

    assert server.list_arguments("set_wifi_credentials") == []
    assert server.list_arguments("commission_with_code")[0]["network_only"] is True


@pytest.mark.parametrize(
    ("reason", "details", "expected_code"),
    [
        ("invalid-payload", "Invalid checksum", "wrong_setup_code"),
        ("passcode-mismatch", "The pairing code does not match the device.", "wrong_setup_code"),
        ("not-discovered", "No commissionable device was discovered", "device_not_found"),
        ("timeout", "Commission failed", "device_not_found"),
        ("attestation-rejected", "test/development certificate", "unsupported"),
        ("other", WIFI_FAILURE, "wrong_wifi_password"),
        ("other", f"{WIFI_FAILURE} (network not found in scan results)", "network_not_found"),
        ("other", "Commission failed", "refused"),
    ],
)
async def test_failure_gives_its_cause_and_leaves_no_wifi_entry(
    start_driver, server, reason, details, expected_code
):
    server.server_info["bluetooth_enabled"] = True
    server.responses["commission_with_code"] = {"error_code": 1, "reason": reason, "details": details}

    with expect_device_error(expected_code):
        await commission_device(await start_driver(), **WIFI_FIELDS)

    await wait_for_condition(lambda: not server.wifi_entries)


@pytest.mark.parametrize(
    ("parsed_code", "bluetooth_enabled", "wifi_ssid", "expected_code"),
    [
        ({"payloads": [{"discovery_capabilities": 2}]}, True, None, "wifi_required"),
        ({"payloads": [{"discovery_capabilities": 2}]}, True, "Open network", "open_network"),
        ({"payloads": [{"discovery_capabilities": 2}]}, False, None, "no_bluetooth"),
        ({"payloads": [{"discovery_capabilities": 6}]}, True, None, "device_not_found"),
        ({"type": "manual"}, True, None, "device_not_found"),
    ],
)
async def test_setup_code_explains_a_failed_search_of_the_network(
    start_driver, server, parsed_code, bluetooth_enabled, wifi_ssid, expected_code
):
    server.server_info["bluetooth_enabled"] = bluetooth_enabled
    server.responses["commission_with_code"] = NOT_DISCOVERED
    server.responses["parse_onboarding_payload"] = {"result": parsed_code}

    with expect_device_error(expected_code):
        await commission_device(await start_driver(), wifi_ssid=wifi_ssid)


async def test_failed_diagnosis_keeps_the_original_cause(driver, server):
    server.responses["commission_with_code"] = NOT_DISCOVERED
    server.responses["parse_onboarding_payload"] = {"error_code": 8, "details": f"Invalid code {SETUP_CODE}"}

    with expect_device_error("device_not_found"):
        await commission_device(driver)


async def test_node_that_joins_after_a_cancellation_is_removed(driver, server):
    server.responses["commission_with_code"] = NO_RESPONSE
    await cancel_after_request(server, "commission_with_code", commission_device(driver))

    await server.send_event("node_added", add_new_node(server))

    await wait_for_condition(lambda: server.nodes.keys() == {1, 2})


async def test_leftovers_of_a_crashed_attempt_are_removed_at_start(driver, start_driver, server):
    add_new_node(server)
    server.wifi_entries = {"porchlight-1": {}, "operator-entry": {}}

    await start_driver()

    await wait_for_condition(lambda: server.nodes.keys() == {1, 2})
    await wait_for_condition(lambda: server.wifi_entries.keys() == {"operator-entry"})


async def test_removal_takes_the_newer_of_two_nodes_with_one_hardware_id(driver, server):
    add_new_node(server, {"0/40/15": "SN-lock"})
    await commission_device(driver)

    await driver.remove_device(LOCK_ID)

    assert server.nodes.keys() == {1, 2}
    assert driver.get_state(LOCK_ID).online


async def test_unreachable_node_is_unpaired_when_it_answers_again(start_driver, server, monkeypatch):
    monkeypatch.setattr("porchlight_gateway.matter.driver.NODE_REMOVAL_INTERVAL_SECONDS", 0.01)
    server.responses["read"] = TRANSPORT_FAILURE
    server.responses["remove_node"] = NO_RESPONSE
    await (await start_driver()).remove_device(LOCK_ID)
    assert server.list_arguments("remove_node") == []

    del server.responses["read"]

    await wait_for_condition(lambda: server.list_arguments("remove_node") == [{"node_id": 1}])
