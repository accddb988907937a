from datetime import UTC, datetime, timedelta

import pytest

from porchlight_gateway.protocol.events import EventGap, LockEvent
from tests.matter.payloads import FACE, LOCK_ID, SWITCH_ID, create_credential
from tests.matter.support import read_records

pytestmark = pytest.mark.anyio

EVENT_TIME = datetime(2027, 1, 8, 15, 7, 1, 657000, UTC)


async def read_cursor(driver, cursor=None):
    return (await driver.read_events(LOCK_ID, cursor)).cursor


async def read_kinds(driver, cursor=None):
    return [record.kind for record in await read_records(driver, cursor)]


@pytest.mark.parametrize(
    ("source", "expected_method"),
    [
        (0, "other"),
        (1, "manual"),
        (2, "remote"),
        (3, "password"),
        (5, "other"),
        (7, "remote"),
        (8, "card"),
        (9, "fingerprint"),
        (99, "other"),
    ],
)
async def test_operation_source_gives_the_method(driver, server, source, expected_method):
    server.lock.record_unlock(operationSource=source)

    assert await read_records(driver) == [LockEvent(at=EVENT_TIME, method=expected_method, result="success")]


async def test_face_is_not_logged_as_a_fingerprint(driver, server):
    server.lock.record_unlock(operationSource=9, credentials=[create_credential(FACE, 1)])

    assert [record.method for record in await read_records(driver)] == ["other"]


@pytest.mark.parametrize(
    ("data", "expected_outcome"),
    [
        ({"operationError": 0}, ("denied", "refused")),
        ({"operationError": 1}, ("denied", "invalid_credential")),
        ({"operationError": 2}, ("denied", "credential_disabled")),
        ({"lockOperationType": 2}, ("denied", "refused")),
        ({"lockOperationType": 3}, ("success", None)),
        ({"lockOperationType": 4}, ("success", None)),
    ],
)
async def test_event_gives_the_result_and_reason(driver, server, data, expected_outcome):
    server.lock.record_unlock(**data)

    assert [(record.result, record.reason) for record in await read_records(driver)] == [expected_outcome]


async def test_events_that_are_not_unlock_attempts_are_skipped(driver, server):
    server.lock.record_unlock(lockOperationType=0)
    server.lock.record_unlock(lockOperationType=0, operationError=0)
    server.lock.record_event(1, {"doorState": 0})
    server.lock.record_event(3, {"bootReason": 1}, endpoint_id=0, cluster_id=51)
    server.lock.record_event(1, None, endpoint_id=0, cluster_id=40)
    server.lock.record_unlock()["endpoint_id"] = 2

    assert await read_records(driver) == []


async def test_switch_has_no_events(driver):
    assert (await driver.read_events(SWITCH_ID, None)).records == {}


async def test_cursor_skips_the_collected_events(driver, start_driver, server):
    server.lock.record_unlock(operationSource=3)
    cursor = await read_cursor(driver)
    server.lock.record_unlock(operationSource=8)

    records = await read_records(await start_driver(), cursor)

    assert [record.method for record in records] == ["card"]


async def test_repeated_read_gives_the_same_source_ids(driver, start_driver, server):
    server.lock.record_unlock()
    server.lock.record_unlock()
    first_page = await driver.read_events(LOCK_ID, None)

    second_page = await (await start_driver()).read_events(LOCK_ID, None)

    assert len(first_page.records) == 2
    assert second_page == first_page


async def test_cursor_of_another_fabric_is_ignored(driver, start_driver, server):
    server.lock.record_unlock()
    first_page = await driver.read_events(LOCK_ID, None)
    server.server_info["compressed_fabric_id"] = 1

    second_page = await (await start_driver()).read_events(LOCK_ID, first_page.cursor)

    assert len(first_page.records | second_page.records) == 2


async def test_probe_does_not_consume_events(driver, server, listener):
    cursor = await read_cursor(driver)
    server.lock.record_unlock()

    await driver.probe_device(LOCK_ID)

    assert listener.event_notifications[LOCK_ID] == 1
    assert await read_kinds(driver, cursor) == ["event"]


async def test_node_event_requests_a_collection_unless_it_is_a_repeat(driver, server, listener):
    collected_event = server.lock.record_unlock()
    await read_cursor(driver)

    await server.send_event("node_event", collected_event)
    await server.send_event("node_event", server.lock.record_unlock())
    await driver.probe_device(SWITCH_ID)

    assert listener.event_notifications[LOCK_ID] == 1


async def test_unlatch_and_its_unlock_are_one_event(driver, server):
    for operation_type in (4, 1, 4, 1):
        server.lock.record_unlock(lockOperationType=operation_type)

    assert await read_kinds(driver) == ["event", "event"]


async def test_unlatch_and_its_unlock_are_one_event_across_reads(driver, server):
    server.lock.record_unlock(lockOperationType=4)
    server.lock.record_event(1, {"doorState": 0})
    cursor = await read_cursor(driver, await read_cursor(driver))

    server.lock.record_unlock()

    assert await read_records(driver, cursor) == []


async def test_unlock_by_someone_else_after_an_unlatch_is_logged(driver, server):
    server.lock.record_unlock(lockOperationType=4, operationSource=3, userIndex=1)
    server.lock.record_unlock(operationSource=3, userIndex=2)

    assert await read_kinds(driver) == ["event", "event"]


async def test_buffer_overflow_gives_one_gap_since_the_last_read(driver, server, time_machine):
    last_read_at = EVENT_TIME - timedelta(hours=1)
    time_machine.move_to(last_read_at, tick=False)
    cursor = await read_cursor(driver)
    for _ in range(3):
        server.lock.record_unlock()
    del server.lock.events[:-1]

    page = await driver.read_events(LOCK_ID, cursor)

    gap, event = page.records.values()
    assert (gap, event.kind) == (EventGap(start_at=last_read_at, end_at=EVENT_TIME), "event")
    assert await read_records(driver, page.cursor) == []


async def test_discarding_only_collected_events_gives_no_gap(driver, server):
    cursor = await read_cursor(driver)
    server.lock.events.clear()
    server.lock.record_unlock()

    assert await read_kinds(driver, cursor) == ["event"]


async def test_skipped_numbers_give_no_gap_while_an_older_unlock_remains(driver, server):
    server.lock.record_unlock()
    server.lock.record_user_change(2, 2, 1, 1)
    cursor = await read_cursor(driver)
    server.lock.events.pop()
    server.lock.next_event_number += 1000
    server.lock.record_unlock()

    assert await read_kinds(driver, cursor) == ["event"]


@pytest.mark.parametrize("data", [None, {}, {"lockOperationType": "unlock"}])
async def test_malformed_event_is_a_gap_and_blocks_nothing(driver, server, data):
    server.lock.record_event(2, data)
    server.lock.record_unlock()

    assert await read_kinds(driver) == ["gap", "event"]


async def test_uptime_is_converted_only_since_the_last_restart(driver, server, time_machine):
    time_machine.move_to(EVENT_TIME, tick=False)
    server.lock.record_unlock().update(timestamp_type=0, timestamp=500_000)
    server.lock.record_start_up()
    server.lock.record_unlock().update(timestamp_type=0, timestamp=400_000)

    records = await read_records(driver)

    assert [record.at for record in records] == [None, EVENT_TIME - timedelta(seconds=600)]


@pytest.mark.parametrize("fields", [{"timestamp_type": 2}, {"timestamp": 2**64 - 1}])
async def test_event_without_a_usable_lock_time_has_none(driver, server, fields):
    server.lock.record_unlock().update(fields)

    assert [record.at for record in await read_records(driver)] == [None]
