"""The enabled state and the origin of listed credentials."""

import pytest

from tests.matter.payloads import FINGERPRINT, LOCK_ID, PIN, RFID, create_credential
from tests.matter.support import expect_device_error, read_records

pytestmark = pytest.mark.anyio

SLOT = 1


@pytest.fixture
async def disabled_user(driver, server, listener):
    await driver.add_password(LOCK_ID, SLOT, "123456", enabled=False)
    listener.credential_changes.clear()
    return server.lock.users[1]


async def is_enabled(driver):
    return (await driver.list_credentials(LOCK_ID))[SLOT].is_enabled


async def test_listing_follows_our_own_changes(driver, disabled_user):
    assert not await is_enabled(driver)

    await driver.set_credential_enabled(LOCK_ID, SLOT, enabled=True)

    assert await is_enabled(driver)


async def test_user_enabled_by_another_app_is_reported(driver, server, listener, disabled_user):
    disabled_user["userStatus"] = 1
    server.lock.record_user_change(2, 2, 1, 1)

    await read_records(driver)

    assert listener.credential_changes == {LOCK_ID: 1}
    assert await is_enabled(driver)


async def test_unlock_by_a_disabled_user_reveals_an_unreported_change(
    driver, server, listener, disabled_user
):
    disabled_user["userStatus"] = 1
    server.lock.record_unlock(operationSource=3, userIndex=1)

    await read_records(driver)

    assert listener.credential_changes == {LOCK_ID: 1}
    assert await is_enabled(driver)


async def test_only_a_users_sole_fingerprint_or_card_has_an_unknown_origin(driver, server, disabled_user):
    for user_index, credential_type, credential_index in [
        (2, PIN, 2),
        (3, FINGERPRINT, 1),
        (4, FINGERPRINT, 2),
        (4, RFID, 1),
    ]:
        server.lock.add_vendor_credential(user_index, create_credential(credential_type, credential_index))

    inventory = await driver.list_credentials(LOCK_ID)

    origins = [credential.origin for credential in inventory.values()]
    assert origins == ["own", "foreign", "unknown", "foreign", "foreign"]


async def test_lock_listed_without_attributes_is_not_reported_empty(start_driver, server, disabled_user):
    server.nodes[1]["attributes"] = {}
    driver = await start_driver()

    with expect_device_error("unsupported"):
        await driver.list_credentials(LOCK_ID)
