import asyncio
import logging

import pytest

from tests.matter.payloads import FINGERPRINT, LOCK_ID, RFID, create_credential
from tests.matter.support import expect_device_error, list_kinds, read_records, wait_for_condition

pytestmark = pytest.mark.anyio

SLOT = 4
NEW_FINGERPRINT = create_credential(FINGERPRINT, 2)


@pytest.fixture
def start_enrollment(driver, server, caplog):
    """User 1 already has a fingerprint."""
    caplog.set_level(logging.INFO)
    server.lock.add_vendor_credential(1, create_credential(FINGERPRINT, 1))

    async def start_enrollment():
        task = asyncio.create_task(driver.enroll_credential(LOCK_ID, SLOT, "fingerprint", lambda *_: None))
        await wait_for_condition(lambda: "Waiting for a fingerprint" in caplog.text)
        return task

    return start_enrollment


async def test_enrollment_takes_the_new_credential_of_its_kind(driver, server, start_enrollment):
    enrollment = await start_enrollment()

    server.lock.add_vendor_credential(2, create_credential(RFID, 1))
    await server.send_event("node_event", server.lock.add_vendor_credential(3, NEW_FINGERPRINT))

    assert await enrollment == SLOT
    server.lock.record_unlock(operationSource=9, userIndex=3, credentials=[NEW_FINGERPRINT])
    assert [record.slot for record in await read_records(driver)] == [SLOT]


async def test_enrollment_finds_a_credential_that_the_lock_does_not_report(
    server, start_enrollment, monkeypatch
):
    monkeypatch.setattr("porchlight_gateway.matter.credentials.ENROLLMENT_POLL_INTERVAL_SECONDS", 0.01)
    enrollment = await start_enrollment()

    server.lock.store_credential(2, NEW_FINGERPRINT)

    assert await enrollment == SLOT


async def test_enrollment_returns_the_slot_that_a_concurrent_listing_assigned(
    driver, server, start_enrollment
):
    enrollment = await start_enrollment()
    server.lock.add_vendor_credential(2, NEW_FINGERPRINT)

    assert await list_kinds(driver) == {10: "fingerprint", 9: "fingerprint"}
    assert await enrollment == 9


async def test_credential_that_shares_its_user_is_refused_and_left_on_the_lock(server, start_enrollment):
    enrollment = await start_enrollment()

    await server.send_event("node_event", server.lock.add_vendor_credential(1, NEW_FINGERPRINT))

    with expect_device_error("refused"):
        await enrollment
    assert NEW_FINGERPRINT in server.lock.list_credentials()


async def test_unreported_credential_is_listed_after_a_cancellation(driver, server, start_enrollment):
    enrollment = await start_enrollment()
    server.lock.store_credential(2, NEW_FINGERPRINT)

    enrollment.cancel()

    await asyncio.wait([enrollment])
    assert await list_kinds(driver) == {10: "fingerprint", 9: "fingerprint"}
