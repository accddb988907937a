import pytest
import time_machine

from tests.timers.support import START_TIME, TimerHarness


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def switch(clock, factory, home):
    return factory.create_switch(home)


@pytest.fixture
def timers(clock, session_factory, context, owner_client, switch):
    return TimerHarness(clock, session_factory, context.keyring, owner_client, switch)
