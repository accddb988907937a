import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from porchlight.clock import get_current_time
from porchlight_gateway.matter.bolt import KILL_LIMIT_PERIOD, MAX_KILL_COUNT
from tests.matter.payloads import LOCK_ID, OWN_SOURCE, REFUSAL, SWITCH_ID, TRANSPORT_FAILURE, VENDOR_SOURCE
from tests.matter.scripted_server import NO_RESPONSE
from tests.matter.support import cancel_after_request, expect_device_error, read_records, wait_for_condition

pytestmark = pytest.mark.anyio

COMMAND_ID = uuid4()


async def send_unlock(driver, command_id=COMMAND_ID, remaining_seconds=10):
    await driver.probe_device(LOCK_ID)
    await driver.unlock_bolt(LOCK_ID, command_id, remaining_seconds)


def list_kill_delays(kill_timers):
    return [timer.interval for timer in kill_timers if not timer.finished.is_set()]


async def read_command_ids(driver):
    return [record.command_id for record in await read_records(driver)]


async def test_bolt_command_is_a_timed_invoke(driver, server):
    await driver.lock_bolt(LOCK_ID, 9)

    assert server.list_arguments("lockDoor") == [
        {
            "node_id": 1,
            "endpoint_id": 1,
            "cluster_id": 257,
            "command_name": "lockDoor",
            "payload": {},
            "timed_request_timeout_ms": 3000,
        }
    ]


@pytest.mark.parametrize("command_name", ["lockDoor", "unlockDoor"])
async def test_unanswered_command_is_killed_one_timed_request_before_its_deadline(
    driver, server, kill_timers, command_name
):
    server.responses[command_name] = NO_RESPONSE
    command = driver.lock_bolt(LOCK_ID, 10) if command_name == "lockDoor" else send_unlock(driver)

    await cancel_after_request(server, command_name, command)

    (arguments,) = server.list_arguments(command_name)
    (kill_delay_seconds,) = list_kill_delays(kill_timers)
    assert kill_delay_seconds + arguments["timed_request_timeout_ms"] / 1000 < 10


async def test_answered_command_kills_nothing(driver, kill_timers):
    await send_unlock(driver)

    assert list_kill_delays(kill_timers) == []


async def test_refused_command_kills_nothing(driver, server, kill_timers):
    server.responses["unlockDoor"] = REFUSAL

    with expect_device_error("refused"):
        await send_unlock(driver)

    assert list_kill_delays(kill_timers) == []


async def test_failed_exchange_kills_nothing(driver, server, kill_timers):
    server.responses["unlockDoor"] = TRANSPORT_FAILURE

    with pytest.raises(TimeoutError):
        await send_unlock(driver)

    assert list_kill_delays(kill_timers) == []


async def test_lock_that_reached_the_kill_limit_gets_no_command_for_the_period(
    start_driver, server, time_machine
):
    server.responses["lockDoor"] = NO_RESPONSE
    for _ in range(MAX_KILL_COUNT):
        driver = await start_driver()
        await cancel_after_request(server, "lockDoor", driver.lock_bolt(LOCK_ID, 10))
    driver = await start_driver()

    with expect_device_error("offline"):
        await send_unlock(driver)
    time_machine.move_to(get_current_time() + KILL_LIMIT_PERIOD)
    await send_unlock(driver)

    assert len(server.list_arguments("unlockDoor")) == 1


async def test_event_of_our_unlock_carries_its_command_id(driver, server):
    await send_unlock(driver)
    server.lock.record_unlock(**OWN_SOURCE)

    assert await read_command_ids(driver) == [COMMAND_ID]


async def test_response_alone_confirms_nothing(driver):
    await send_unlock(driver)

    assert await read_records(driver) == []


@pytest.mark.parametrize(
    "source",
    [
        VENDOR_SOURCE,
        OWN_SOURCE | {"sourceNode": 7},
        OWN_SOURCE | {"operationSource": 2},
        OWN_SOURCE | {"fabricIndex": None},
    ],
)
async def test_unlock_by_another_controller_gets_no_command_id(driver, server, source):
    await send_unlock(driver)

    server.lock.record_unlock(**source)
    server.lock.record_unlock(**OWN_SOURCE)

    assert await read_command_ids(driver) == [None, COMMAND_ID]


async def test_uncollected_events_keep_their_own_command_ids(driver, server):
    command_ids = [uuid4(), uuid4()]

    for command_id in command_ids:
        await send_unlock(driver, command_id)
        server.lock.record_unlock(**OWN_SOURCE)

    assert await read_command_ids(driver) == command_ids


async def test_command_id_survives_a_gateway_restart(driver, start_driver, server):
    server.responses["unlockDoor"] = NO_RESPONSE
    await cancel_after_request(server, "unlockDoor", send_unlock(driver))
    server.lock.record_unlock(**OWN_SOURCE)

    assert await read_command_ids(await start_driver()) == [COMMAND_ID]


async def test_collection_is_requested_repeatedly_when_node_event_is_lost(driver, listener):
    await send_unlock(driver)

    await wait_for_condition(lambda: listener.event_notifications[LOCK_ID] > 3)


async def test_unlock_is_not_sent_to_an_unavailable_node(driver, server):
    await server.update_node(1, available=False)
    await wait_for_condition(lambda: not driver.get_state(LOCK_ID).online)

    with expect_device_error("offline"):
        await driver.unlock_bolt(LOCK_ID, COMMAND_ID, 10)

    assert server.list_arguments("unlockDoor") == []


async def test_unlock_is_not_sent_without_time_for_an_answer(driver, server):
    with expect_device_error("request_expired"):
        await send_unlock(driver, remaining_seconds=5.9)

    assert server.list_arguments("unlockDoor") == []


async def test_unlock_is_not_sent_to_a_lock_that_requires_a_pin(driver, server):
    server.nodes[1]["attributes"]["1/257/51"] = True

    with expect_device_error("refused"):
        await send_unlock(driver)

    assert server.list_arguments("unlockDoor") == []


async def test_unlock_is_not_sent_while_an_earlier_command_is_unanswered(driver, server):
    server.responses["lockDoor"] = NO_RESPONSE
    await cancel_after_request(server, "lockDoor", driver.lock_bolt(LOCK_ID, 10))

    with expect_device_error("command_pending"):
        await send_unlock(driver)

    assert server.list_arguments("unlockDoor") == []


async def test_unlock_is_not_sent_while_the_previous_event_is_outstanding(driver, server):
    await send_unlock(driver)

    with expect_device_error("command_pending"):
        await send_unlock(driver, uuid4())

    assert len(server.list_arguments("unlockDoor")) == 1


@pytest.mark.parametrize("clock_shift", [timedelta(seconds=21), timedelta(days=-1)])
async def test_unlock_without_an_event_does_not_claim_the_next_one(driver, server, time_machine, clock_shift):
    await send_unlock(driver, uuid4())
    time_machine.move_to(get_current_time() + clock_shift)

    await send_unlock(driver)
    server.lock.record_unlock(**OWN_SOURCE)

    assert await read_command_ids(driver) == [COMMAND_ID]


async def test_refused_unlock_can_be_repeated_at_once(driver, server):
    server.responses["unlockDoor"] = REFUSAL

    for _ in range(2):
        with expect_device_error("refused"):
            await send_unlock(driver, uuid4())

    assert len(server.list_arguments("unlockDoor")) == 2


async def test_transport_failure_is_an_unknown_outcome_and_is_not_retried(driver, server):
    server.responses["unlockDoor"] = TRANSPORT_FAILURE

    with pytest.raises(TimeoutError):
        await send_unlock(driver)

    await wait_for_condition(lambda: driver.get_state(LOCK_ID).online)
    assert len(server.list_arguments("unlockDoor")) == 1


async def test_disconnection_during_an_unlock_is_an_unknown_outcome(driver, server, kill_timers):
    server.responses["unlockDoor"] = NO_RESPONSE
    unlock_task = asyncio.create_task(send_unlock(driver))
    await wait_for_condition(lambda: server.list_arguments("unlockDoor"))

    await server.close_socket()

    with pytest.raises(TimeoutError):
        await unlock_task
    assert len(list_kill_delays(kill_timers)) == 1


@pytest.mark.parametrize(("power", "command_name"), [(True, "on"), (False, "off")])
async def test_set_power_sends_the_command_and_reads_the_result(driver, server, power, command_name):
    server.nodes[2]["attributes"]["1/6/0"] = power

    await driver.set_power(SWITCH_ID, power)

    (arguments,) = server.list_arguments(command_name)
    assert (arguments["node_id"], arguments["cluster_id"]) == (2, 6)
    assert driver.get_state(SWITCH_ID).power is power


async def test_set_power_waits_for_the_answer_to_a_cancelled_command(driver, server):
    server.responses["on"] = NO_RESPONSE
    await cancel_after_request(server, "on", driver.set_power(SWITCH_ID, True))

    off_task = asyncio.create_task(driver.set_power(SWITCH_ID, False))
    # A request of `off_task` would precede the second of these round trips.
    for _ in range(2):
        await driver.probe_device(SWITCH_ID)
    assert server.list_arguments("off") == []

    await server.send_response("on", {"result": None})
    await off_task
    assert len(server.list_arguments("off")) == 1
