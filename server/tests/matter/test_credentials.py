import asyncio

import pytest

from tests.matter.payloads import (
    FACE,
    FINGERPRINT,
    LOCK_ID,
    OWN_FABRIC_INDEX,
    PIN,
    REFUSAL,
    RFID,
    TRANSPORT_FAILURE,
    create_credential,
)
from tests.matter.scripted_server import NO_RESPONSE
from tests.matter.support import cancel_after_request, expect_device_error, list_kinds

pytestmark = pytest.mark.anyio

FIRST_PIN = create_credential(PIN, 1)
SECOND_PIN = create_credential(PIN, 2)


async def add_password(driver, slot=1):
    await driver.add_password(LOCK_ID, slot, "123456", enabled=True)


@pytest.mark.parametrize(("enabled", "expected_status"), [(True, 1), (False, 3)])
async def test_password_is_sent_as_base64_with_a_new_user(driver, server, enabled, expected_status):
    await driver.add_password(LOCK_ID, 4, "01234567", enabled=enabled)

    assert server.list_arguments("setCredential")[0]["payload"] == {
        "operationType": 0,
        "credential": FIRST_PIN,
        "credentialData": "MDEyMzQ1Njc=",
        "userIndex": None,
        "userStatus": expected_status,
        "userType": None,
    }
    assert await list_kinds(driver) == {4: "password"}


async def test_password_skips_an_index_that_was_taken_without_an_event(driver, server):
    await driver.list_credentials(LOCK_ID)
    server.lock.store_credential(1, FIRST_PIN)

    await add_password(driver)

    assert server.lock.users[2]["credentials"] == [SECOND_PIN]


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        ({"result": {"status": 2}}, "duplicate_credential"),
        ({"result": {"status": 3}}, "refused"),
        ({"result": {"status": 133}}, "refused"),
        (REFUSAL, "refused"),
    ],
)
async def test_rejected_password_occupies_no_slot(driver, server, response, expected_code):
    server.responses["setCredential"] = response

    with expect_device_error(expected_code):
        await add_password(driver)

    assert await list_kinds(driver) == {}


async def test_occupied_slot_is_not_overwritten(driver, server):
    await add_password(driver)

    with expect_device_error("slot_occupied"):
        await add_password(driver)

    assert len(server.list_arguments("setCredential")) == 1


async def test_lock_without_the_user_feature_takes_no_password(start_driver, server):
    server.nodes[1]["attributes"]["1/257/65532"] = 1
    driver = await start_driver()

    with expect_device_error("unsupported"):
        await add_password(driver)

    assert await list_kinds(driver) == {}
    assert server.list_arguments("setCredential") == []


async def test_password_whose_response_was_lost_is_found_after_a_restart(driver, start_driver, server):
    server.responses["setCredential"] = TRANSPORT_FAILURE
    with pytest.raises(TimeoutError):
        await add_password(driver, slot=3)
    server.lock.store_credential(5, FIRST_PIN, OWN_FABRIC_INDEX)

    assert await list_kinds(await start_driver()) == {3: "password"}


async def test_clearing_waits_for_a_cancelled_addition(driver, server):
    server.responses["setCredential"] = NO_RESPONSE
    await cancel_after_request(server, "setCredential", add_password(driver))
    clear_task = asyncio.create_task(driver.clear_credential(LOCK_ID, 1))
    # More round trips than the clearing needs.
    for _ in range(10):
        await driver.probe_device(LOCK_ID)

    server.lock.store_credential(1, FIRST_PIN, OWN_FABRIC_INDEX)
    await server.send_response("setCredential", {"result": {"status": 0, "userIndex": 1}})
    await clear_task

    assert server.lock.users == {}


@pytest.mark.parametrize(("enabled", "expected_status"), [(True, 1), (False, 3)])
async def test_enabled_flag_sets_the_user_status(driver, server, enabled, expected_status):
    await driver.add_password(LOCK_ID, 1, "123456", enabled=not enabled)

    await driver.set_credential_enabled(LOCK_ID, 1, enabled=enabled)

    assert server.lock.users[1]["userStatus"] == expected_status


async def test_clearing_removes_the_password_and_its_user_once(driver, server):
    await add_password(driver)

    await driver.clear_credential(LOCK_ID, 1)
    await driver.clear_credential(LOCK_ID, 1)

    assert (server.lock.users, await driver.list_credentials(LOCK_ID)) == ({}, {})
    assert len(server.list_arguments("clearCredential")) == 1


async def test_password_stays_listed_when_the_lock_refuses_to_clear_it(driver, server):
    await add_password(driver)
    server.responses["clearCredential"] = REFUSAL

    with expect_device_error("refused"):
        await driver.clear_credential(LOCK_ID, 1)

    assert await list_kinds(driver) == {1: "password"}


async def test_each_vendor_credential_has_a_stable_slot(driver, start_driver, server):
    for credential_type in (PIN, RFID, FACE):
        server.lock.add_vendor_credential(3, create_credential(credential_type, 1))
    await driver.list_credentials(LOCK_ID)

    server.lock.store_credential(1, create_credential(FINGERPRINT, 1))

    driver = await start_driver()
    assert await list_kinds(driver) == {10: "password", 9: "card", 8: "fingerprint"}


async def test_slots_stay_within_the_capacity(driver, server):
    for index in range(1, 13):
        server.lock.store_credential(1, create_credential(RFID, index))

    assert sorted(await driver.list_credentials(LOCK_ID)) == list(range(1, 11))


async def test_clearing_a_vendor_credential_keeps_its_user(driver, server):
    server.lock.add_vendor_credential(1, FIRST_PIN)
    (slot,) = await driver.list_credentials(LOCK_ID)

    await driver.clear_credential(LOCK_ID, slot)

    assert server.lock.users[1]["credentials"] == []


async def test_clearing_keeps_a_vendor_credential_on_our_user(driver, server):
    await add_password(driver)
    server.lock.store_credential(1, SECOND_PIN)

    await driver.clear_credential(LOCK_ID, 1)

    assert server.lock.list_credentials() == [SECOND_PIN]


async def test_vendor_credential_that_silently_replaced_ours_is_not_cleared(driver, server):
    await add_password(driver)
    server.lock.users.clear()
    server.lock.store_credential(1, FIRST_PIN)

    await driver.clear_credential(LOCK_ID, 1)

    assert server.lock.list_credentials() == [FIRST_PIN]
    assert await list_kinds(driver) == {10: "password"}


async def test_vendor_user_that_silently_replaced_ours_is_not_disabled(driver, server):
    await add_password(driver)
    server.lock.users.clear()
    server.lock.store_credential(1, FIRST_PIN)

    with expect_device_error("refused"):
        await driver.set_credential_enabled(LOCK_ID, 1, enabled=False)

    assert server.list_arguments("setUser") == []


async def test_password_changed_at_the_keypad_can_still_be_cleared(driver, server):
    await add_password(driver)
    server.lock.record_user_change(6, 2, 1, 1)

    await driver.clear_credential(LOCK_ID, 1)

    assert server.lock.users == {}


async def test_vendor_change_notifies_the_listener(driver, server, listener):
    await driver.list_credentials(LOCK_ID)
    listener.credential_changes.clear()
    server.lock.add_vendor_credential(1, FIRST_PIN)

    await driver.read_events(LOCK_ID, None)

    assert listener.credential_changes == {LOCK_ID: 1}


async def test_unchanged_users_are_not_read_again(driver, server):
    await driver.list_credentials(LOCK_ID)
    await driver.list_credentials(LOCK_ID)

    assert len(server.list_arguments("getUser")) == 1


async def test_unreported_change_is_found_after_the_scan_interval(driver, server, monkeypatch):
    monkeypatch.setattr("porchlight_gateway.matter.credentials.USER_SCAN_INTERVAL_SECONDS", 0)
    await driver.list_credentials(LOCK_ID)

    server.lock.store_credential(1, FIRST_PIN)

    assert await list_kinds(driver) == {10: "password"}
