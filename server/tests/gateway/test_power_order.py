import asyncio
from contextlib import closing
from datetime import timedelta
from uuid import uuid4

import pytest
from uuid_utils.compat import uuid7

from porchlight.clock import get_current_time
from porchlight_gateway.clock import ServerClock
from porchlight_gateway.command_executor import CommandExecutor
from porchlight_gateway.protocol.commands import CommandMessage, SetPowerAction
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.database import GatewayDatabase

pytestmark = pytest.mark.anyio

DEVICE_ID = uuid4()
OTHER_DEVICE_ID = uuid4()


class BlockingDriver:
    """Turns a switch off at once, and on only after `unblocked` is set."""

    def __init__(self):
        self.unblocked = asyncio.Event()
        self.applied_values = []

    async def set_power(self, _hardware_id, power):
        if power:
            await self.unblocked.wait()
        self.applied_values.append(power)


@pytest.fixture
def driver():
    return BlockingDriver()


@pytest.fixture
def execute_commands(tmp_path, driver):
    """Delivers the commands in the order given, and returns the error of each result by command id."""
    results = []

    async def execute_commands(*commands):
        await asyncio.gather(*map(executor.execute_command, commands))
        return {result.command_id: result.error for result in results}

    with closing(GatewayDatabase(tmp_path)) as database:
        for device_id in (DEVICE_ID, OTHER_DEVICE_ID):
            database.bindings.add_binding(Binding(device_id, str(device_id)))
        executor = CommandExecutor(driver, database, None, None, ServerClock(), results.append, pytest.fail)
        yield execute_commands


def create_command(power, device_id=DEVICE_ID):
    action = SetPowerAction(device_id=device_id, power=power)
    return CommandMessage(id=uuid7(), deadline=get_current_time() + timedelta(seconds=10), action=action)


async def unblock_after_delivery(driver, execution):
    task = asyncio.create_task(execution)
    # One iteration starts `execution`, and the next its commands.
    for _ in range(2):
        await asyncio.sleep(0)
    driver.unblocked.set()
    return await task


async def test_slow_command_does_not_undo_a_later_one(execute_commands, driver):
    on, off = create_command(True), create_command(False)

    errors = await unblock_after_delivery(driver, execute_commands(on, off))

    assert driver.applied_values == [True, False]
    assert errors == {on.id: None, off.id: None}


async def test_slow_command_does_not_delay_another_switch(execute_commands, driver):
    execution = execute_commands(create_command(True), create_command(False, OTHER_DEVICE_ID))

    await unblock_after_delivery(driver, execution)

    assert driver.applied_values == [False, True]


async def test_command_that_arrives_after_a_later_one_is_superseded(execute_commands, driver):
    on, off = create_command(True), create_command(False)
    driver.unblocked.set()

    errors = await execute_commands(off, on)

    assert driver.applied_values == [False]
    assert errors == {on.id: "superseded", off.id: None}


async def test_latest_command_ends_the_unanswered_earlier_ones(monkeypatch, execute_commands, driver):
    monkeypatch.setattr("porchlight_gateway.power_queue.SUPERSESSION_TIMEOUT_SECONDS", 0)
    sent_command, queued_command, latest_command = map(create_command, [True, True, False])

    errors = await execute_commands(sent_command, queued_command, latest_command)

    assert driver.applied_values == [False]
    assert errors == {queued_command.id: "superseded", latest_command.id: None}
