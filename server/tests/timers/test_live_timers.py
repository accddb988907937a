"""The real scheduler, realtime server, gateway and simulator."""

from contextlib import ExitStack, contextmanager

import pytest

from porchlight.scheduler import Scheduler
from tests.support.waiting import wait_until


@pytest.fixture
def switch(clock, live_system):
    return live_system.add_switch()


@contextmanager
def run_schedulers(context, session_factory, scheduler_count):
    with ExitStack() as stack:
        for _ in range(scheduler_count):
            scheduler = Scheduler(context, session_factory)
            scheduler.start()
            stack.callback(scheduler.stop)
        yield


@pytest.mark.parametrize("scheduler_count", [1, 2])
def test_timer_switches_the_light_once_with_no_phone_connected(
    timers, switch, live_system, context, session_factory, scheduler_count
):
    timer = timers.create_timer(timeOfDay="06:01")

    with run_schedulers(context, session_factory, scheduler_count):
        timers.set_time("06:01")
        wait_until(lambda: timers.get_status(timer) == "succeeded")

    assert live_system.get_simulated_device(switch).power is True
    assert live_system.get_received_commands(switch) == ["set_power"]


def test_run_reaches_a_gateway_that_reconnects(
    timers, switch, live_system, context, session, session_factory
):
    timer = timers.create_timer(timeOfDay="06:01")
    live_system.stop_gateway()
    wait_until(lambda: session.refresh(switch) or not switch.online)

    with run_schedulers(context, session_factory, 1):
        timers.set_time("06:03")
        wait_until(lambda: timers.get_status(timer) == "pending")
        live_system.start_gateway()
        wait_until(lambda: timers.get_status(timer) == "succeeded")

    assert live_system.get_received_commands(switch) == ["set_power"]


def test_phone_is_notified_of_a_new_timer_and_of_a_missed_run(timers, live_system, owner_client):
    phone = live_system.connect_phone(owner_client.token)

    timers.create_timer()
    assert phone.receive_message("home.changed")["data"] == {"resource": "timers"}

    timers.run_scheduler("07:05")
    assert phone.receive_message("home.changed")["data"] == {"resource": "timers"}
