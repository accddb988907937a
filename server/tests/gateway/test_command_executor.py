import asyncio
from contextlib import closing
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.simulator.device import SimulatedDevice
from dev.simulator.driver import SimulatedDriver
from dev.simulator.registry import DeviceRegistry
from porchlight.clock import get_current_time
from porchlight_gateway.clock import ServerClock, Stopwatch
from porchlight_gateway.command_executor import CommandExecutor
from porchlight_gateway.protocol.bindings import BindingsMessage
from porchlight_gateway.protocol.commands import CommandMessage, UnlockAction
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.database import GatewayDatabase

DEVICE_ID = uuid4()


@pytest.fixture
def lock():
    return SimulatedDevice(type="lock", commissioned=True)


@pytest.fixture
def clock():
    return ServerClock()


@pytest.fixture
def driver(tmp_path, lock):
    registry = DeviceRegistry(tmp_path)
    registry.save_device(lock)
    return SimulatedDriver(registry)


@pytest.fixture
def bindings(tmp_path, lock):
    bindings = GatewayDatabase(tmp_path).bindings
    bindings.add_binding(Binding(DEVICE_ID, lock.hardware_id))
    return bindings


@pytest.fixture
def execute_command(tmp_path, bindings, clock, driver):
    """Each call opens the state directory again, as a restarted gateway does."""

    def execute_command(command):
        with closing(GatewayDatabase(tmp_path)) as database:
            executor = CommandExecutor(
                driver,
                database,
                commissioner=None,
                credential_editor=None,
                clock=clock,
                send_message=lambda _: None,
                send_low_priority_message=lambda _: None,
            )
            asyncio.run(executor.execute_command(command))

    return execute_command


def create_unlock_command(timeout_seconds=10):
    deadline = get_current_time() + timedelta(seconds=timeout_seconds)
    return CommandMessage(id=uuid4(), deadline=deadline, action=UnlockAction(device_id=DEVICE_ID))


def test_command_delivered_again_after_a_restart_executes_once(execute_command, lock):
    command = create_unlock_command()

    execute_command(command)
    execute_command(command)

    assert len(lock.commands) == 1


def test_command_delivered_after_its_deadline_is_dropped(execute_command, lock):
    execute_command(create_unlock_command(timeout_seconds=-0.001))

    assert lock.commands == []


def test_deadline_is_checked_again_after_the_probe(execute_command, driver, lock, monkeypatch, time_machine):
    async def probe_slowly(_hardware_id):
        time_machine.move_to(get_current_time() + timedelta(seconds=11))
        return lock.get_state()

    monkeypatch.setattr(driver, "probe_device", probe_slowly)

    execute_command(create_unlock_command())

    assert lock.commands == []


def test_deadline_uses_server_time_when_the_local_clock_is_behind(execute_command, clock, lock):
    clock.synchronize(get_current_time() + timedelta(minutes=1), Stopwatch())

    execute_command(create_unlock_command())

    assert lock.commands == []


def test_deadbolt_that_the_server_has_not_seen_stops_the_command(execute_command, lock):
    lock.mode = "deadbolt"

    execute_command(create_unlock_command())

    assert lock.commands == []


def test_lock_removed_during_the_probe_stays_locked(execute_command, bindings, driver, lock, monkeypatch):
    async def remove_lock(_hardware_id):
        bindings.apply_message(BindingsMessage(bindings=[], removed_device_ids=[DEVICE_ID]))
        return lock.get_state()

    monkeypatch.setattr(driver, "probe_device", remove_lock)

    execute_command(create_unlock_command())

    assert lock.commands == []
