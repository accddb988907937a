import pytest

from tests.matter.payloads import LOCK_ID, OWN_SOURCE, PIN, REFUSAL, create_credential
from tests.matter.support import list_kinds, read_records

pytestmark = pytest.mark.anyio

SLOT = 4
OWN_PIN = create_credential(PIN, 1)
OTHER_PIN = create_credential(PIN, 2)
KEYPAD_UNLOCK = {"operationSource": 3, "userIndex": 1, "credentials": [OWN_PIN]}


@pytest.fixture(autouse=True)
async def add_password(driver):
    await driver.add_password(LOCK_ID, SLOT, "123456", enabled=True)


async def read_slots(driver):
    return [record.slot for record in await read_records(driver) if record.kind == "event"]


@pytest.mark.parametrize(
    ("data", "expected_slot"),
    [
        ({}, SLOT),
        ({"userIndex": None}, SLOT),
        ({"credentials": None}, SLOT),
        ({"operationError": 2}, SLOT),
        ({"userIndex": None, "credentials": None}, None),
        ({"userIndex": 2}, None),
        ({"credentials": [OTHER_PIN]}, None),
        ({"operationSource": 9, "credentials": None}, None),
        ({"operationSource": 1}, None),
    ],
)
async def test_event_has_a_slot_only_if_it_identifies_the_credential(driver, server, data, expected_slot):
    server.lock.record_unlock(**KEYPAD_UNLOCK | data)

    assert await read_slots(driver) == [expected_slot]


async def test_user_alone_is_ambiguous_once_the_vendor_adds_a_second_password(driver, server):
    server.lock.record_unlock(operationSource=3, userIndex=1)
    server.lock.add_vendor_credential(1, OTHER_PIN)
    server.lock.record_unlock(operationSource=3, userIndex=1)

    assert await read_slots(driver) == [SLOT, None]


async def test_reused_indexes_end_the_attribution_at_the_change(start_driver, server):
    server.lock.record_unlock(**KEYPAD_UNLOCK)
    server.lock.clear_user_from_vendor_app(1)
    server.lock.add_vendor_credential(1, OWN_PIN)
    server.lock.record_unlock(**KEYPAD_UNLOCK)
    driver = await start_driver()

    assert await list_kinds(driver) == {10: "password"}
    assert await read_slots(driver) == [SLOT, 10]


@pytest.mark.parametrize(("is_replaced", "expected_slot"), [(True, None), (False, SLOT)])
async def test_events_after_a_loss_are_attributed_only_if_the_credential_is_still_ours(
    start_driver, server, is_replaced, expected_slot
):
    if is_replaced:
        server.lock.clear_user_from_vendor_app(1)
        server.lock.add_vendor_credential(1, OWN_PIN)
    server.lock.events.clear()
    server.lock.next_event_number = 1001
    server.lock.record_unlock(**KEYPAD_UNLOCK)

    assert await read_slots(await start_driver()) == [expected_slot]


async def test_events_after_a_loss_have_no_slot_if_the_users_are_unreadable(driver, server):
    server.responses["getUser"] = REFUSAL
    server.lock.record_unlock(**KEYPAD_UNLOCK)
    server.lock.next_event_number += 1
    server.lock.record_unlock(**KEYPAD_UNLOCK)

    assert await read_slots(driver) == [SLOT, None]


async def test_remote_unlock_after_a_loss_waits_for_no_user_scan(driver, server):
    request_count = len(server.list_arguments("getUser"))
    server.lock.next_event_number += 1
    server.lock.record_unlock(**OWN_SOURCE)

    assert await read_slots(driver) == [None]
    assert len(server.list_arguments("getUser")) == request_count


@pytest.mark.parametrize("lock_data_type", [2, 6])
async def test_clearing_all_users_or_passwords_ends_the_attribution(driver, server, lock_data_type):
    server.lock.users.clear()
    server.lock.record_user_change(lock_data_type, 1, 0xFFFE, 0xFFFE)
    server.lock.record_unlock(**KEYPAD_UNLOCK)

    assert await read_slots(driver) == [None]


async def test_uncollected_event_keeps_the_slot_of_a_cleared_password(driver, server):
    server.lock.record_unlock(**KEYPAD_UNLOCK)

    await driver.clear_credential(LOCK_ID, SLOT)
    await driver.list_credentials(LOCK_ID)

    assert await read_slots(driver) == [SLOT]
