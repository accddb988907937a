import asyncio
import json
import os
import stat
import sys

import psutil
import pytest

from porchlight_gateway.matter.server_process import MatterServerProcess
from tests.matter.support import wait_for_condition

pytestmark = [pytest.mark.anyio, pytest.mark.skipif(sys.platform != "linux", reason="setpriv needs Linux")]

# Replaces `matter-server`. It appends one line to `starts.jsonl` and then waits for a signal.
RECORDING_SCRIPT = f"""#!{sys.executable}
import json, os, pathlib, signal, sys
with pathlib.Path(__file__).parent.with_name("starts.jsonl").open("a") as file:
    print(json.dumps(dict(pid=os.getpid(), arguments=sys.argv, environment=dict(os.environ))), file=file)
signal.pause()
"""


@pytest.fixture
def wait_for_start(state_directory):
    starts_path = state_directory / "starts.jsonl"
    starts_path.touch()

    async def wait_for_start(start_index):
        await wait_for_condition(lambda: starts_path.read_text().count("\n") > start_index)
        return json.loads(starts_path.read_text().splitlines()[start_index])

    return wait_for_start


@pytest.fixture
def matter_server(monkeypatch, state_directory):
    script_path = state_directory / "bin" / "matter-server"
    script_path.parent.mkdir()
    script_path.write_text(RECORDING_SCRIPT)
    script_path.chmod(0o700)
    monkeypatch.setenv("PATH", str(script_path.parent), prepend=os.pathsep)
    monkeypatch.setenv("GATEWAY_TOKEN", "secret-token")
    monkeypatch.setenv("MATTER_NETWORK_TIMING_DEFAULTCONNECTIONTIMEOUT", "90s")
    monkeypatch.setattr("porchlight_gateway.matter.server_process.RESTART_DELAY_SECONDS", 0)
    return MatterServerProcess(state_directory, ["--bluetooth-adapter", "0"])


@pytest.fixture(autouse=True)
async def supervisor_task(matter_server):
    task = asyncio.create_task(matter_server.run())
    yield task
    task.cancel()
    await asyncio.wait([task])


async def test_matter_server_starts_with_the_safe_settings(wait_for_start, state_directory):
    start = await wait_for_start(0)

    private_directory = state_directory / "matter-server"
    assert f"--listen-address={private_directory}/socket" in start["arguments"]
    assert stat.S_IMODE(private_directory.stat().st_mode) == 0o700
    assert start["arguments"][-2:] == ["--bluetooth-adapter", "0"]
    assert start["environment"]["MATTER_NETWORK_TIMING_DEFAULTCONNECTIONTIMEOUT"] == "3s"
    assert "GATEWAY_TOKEN" not in start["environment"]


async def test_killed_process_is_replaced(matter_server, wait_for_start):
    first_start = await wait_for_start(0)

    matter_server.schedule_kill(0)

    await wait_for_start(1)
    assert not psutil.pid_exists(first_start["pid"])


async def test_cancellation_stops_the_process(supervisor_task, wait_for_start):
    start = await wait_for_start(0)

    supervisor_task.cancel()

    await asyncio.wait([supervisor_task])
    assert not psutil.pid_exists(start["pid"])
