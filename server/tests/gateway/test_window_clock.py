from datetime import UTC, datetime, timedelta

import pytest

from porchlight_gateway.clock import ServerClock, Stopwatch
from porchlight_gateway.credentials.window_clock import WindowClock
from porchlight_gateway.storage.database import GatewayDatabase

SERVER_TIME = datetime(2027, 3, 1, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.fixture
def restarted_clock(tmp_path, time_machine, monkeypatch):
    """Was saved at SERVER_TIME, when the local clock was an hour behind, and has not connected since."""
    time_machine.move_to(SERVER_TIME - HOUR, tick=False)
    monkeypatch.setattr(Stopwatch, "get_elapsed_seconds", lambda _: 0)
    server_clock = ServerClock()
    server_clock.synchronize(SERVER_TIME, Stopwatch())
    WindowClock(server_clock, GatewayDatabase(tmp_path).clock).save_changed_offset()
    return WindowClock(ServerClock(), GatewayDatabase(tmp_path).clock)


def test_offset_from_the_server_survives_a_restart(time_machine, restarted_clock):
    time_machine.move_to(SERVER_TIME + HOUR)

    assert restarted_clock.get_time() == SERVER_TIME + 2 * HOUR


def test_clock_that_restarts_in_the_past_does_not_move_time_back(time_machine, restarted_clock):
    time_machine.move_to(datetime(2000, 1, 1, tzinfo=UTC))

    assert restarted_clock.get_time() == SERVER_TIME
