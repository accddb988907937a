import asyncio
import threading
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from websockets.asyncio.server import unix_serve

from porchlight_gateway.matter.driver import MatterDriver
from porchlight_gateway.matter.store import NodeStore
from tests.matter.scripted_server import ScriptedServer
from tests.matter.support import RecordingListener, wait_for_condition


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def shorten_retry_intervals(monkeypatch):
    for name in (
        "driver.RECONNECT_DELAY_SECONDS",
        "node.RECOVERY_INTERVAL_SECONDS",
        "bolt.EVENT_POLL_INTERVAL_SECONDS",
    ):
        monkeypatch.setattr(f"porchlight_gateway.matter.{name}", 0.01)


@pytest.fixture
def state_directory():
    """`tmp_path` can be too long for a socket path."""
    with TemporaryDirectory() as directory:
        yield Path(directory)


@pytest.fixture
async def server(state_directory):
    server = ScriptedServer()
    async with unix_serve(server.serve_socket, str(state_directory / "socket")):
        yield server


@pytest.fixture
def listener():
    return RecordingListener()


@pytest.fixture
def kill_timers():
    """The kills of Matter Server that the driver has scheduled. No timer is started."""
    return []


@pytest.fixture
async def start_driver(server, listener, state_directory, kill_timers):
    """Each call stops the previous driver and starts one on the same state, like a gateway restart."""
    tasks = []

    def schedule_kill(delay_seconds):
        kill_timers.append(threading.Timer(delay_seconds, pytest.fail))
        return kill_timers[-1]

    async def stop_drivers():
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    async def start_driver():
        await stop_drivers()
        cleanup_count = len(server.list_arguments("get_all_credentials"))
        driver = MatterDriver(state_directory / "socket", store, schedule_kill)
        tasks.append(asyncio.create_task(driver.run(listener)))
        await wait_for_condition(lambda: len(server.list_arguments("get_all_credentials")) > cleanup_count)
        return driver

    with closing(NodeStore(state_directory)) as store:
        yield start_driver
        await stop_drivers()
    assert all(task.cancelled() for task in tasks)


@pytest.fixture
async def driver(start_driver):
    return await start_driver()
