"""Starts and stops the four processes, for `npm run dev`, the process tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil

from dev.databases import create_temporary_database
from dev.settings import SERVER_DIRECTORY, DevSettings
from porchlight.migration import migrate_database

SERVER_PROCESS_NAMES = ("realtime", "api", "scheduler")
STARTUP_TIMEOUT_SECONDS = 90
SHUTDOWN_TIMEOUT_SECONDS = 3


class DevServer:
    def __init__(self, settings: DevSettings) -> None:
        self.settings = settings
        self.api_url = f"http://{settings.listen_host}:{settings.api_port}"
        self.socket_url = f"ws://{settings.listen_host}:{settings.realtime_port}/ws"
        self.simulator_url = f"http://{settings.listen_host}:{settings.simulator_port}"
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    @contextmanager
    def run(self) -> Iterator["DevServer"]:
        """Migrate, start every process, wait until all are ready, and stop them on exit."""
        migrate_database(self.settings.database_url)
        try:
            for name in SERVER_PROCESS_NAMES:
                self.start_process(name)
            self._wait_for_health(self.api_url)
            self.start_process("gateway")
            self.wait_until_ready()
            yield self
        finally:
            for name in reversed(list(self.processes)):
                self.stop_process(name)

    def create_environment(self) -> dict[str, str]:
        settings = self.settings
        return os.environ | {
            "DATABASE_URL": settings.database_url,
            "DEV_STATE_DIRECTORY": str(settings.dev_state_directory.resolve()),
            "API_WORKER_COUNT": str(settings.api_worker_count),
            "API_PORT": str(settings.api_port),
            "REALTIME_PORT": str(settings.realtime_port),
            "SIMULATOR_PORT": str(settings.simulator_port),
        }

    def start_process(self, name: str) -> None:
        command = [sys.executable, "-m", "dev.process", name]
        self.processes[name] = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=self.create_environment())

    def stop_process(self, name: str, signal_number: int = signal.SIGINT) -> None:
        """Send `signal_number`, then kill the process and its children if they are still running."""
        process = self.processes.pop(name)
        if process.poll() is not None:
            return
        children = psutil.Process(process.pid).children()
        process.send_signal(signal_number)
        with suppress(subprocess.TimeoutExpired):
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        process.kill()
        process.wait()
        for child in children:
            with suppress(psutil.NoSuchProcess):
                child.kill()

    def raise_if_process_exited(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise ChildProcessError(f"Process {name} exited with status {process.returncode}")

    def wait_until_ready(self) -> None:
        self._wait_for_health(self.api_url)
        self._wait_for_health(self.simulator_url)

    def _wait_for_health(self, base_url: str) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        with httpx.Client() as client:
            while not _is_healthy(client, base_url):
                self.raise_if_process_exited()
                if time.monotonic() > deadline:
                    raise TimeoutError(f"{base_url} was not healthy after {STARTUP_TIMEOUT_SECONDS} s")
                time.sleep(0.1)


@contextmanager
def use_temporary_state(settings: DevSettings) -> Iterator[DevSettings]:
    """Yield `settings` with a database and a state directory that are deleted afterwards."""
    with create_temporary_database() as database_url, TemporaryDirectory() as state_directory:
        yield settings.model_copy(
            update={"database_url": database_url, "dev_state_directory": Path(state_directory)}
        )


@contextmanager
def run_temporary_server(api_worker_count: int = 1) -> Iterator[DevServer]:
    """Run a dev server with temporary state on free ports."""
    settings = create_free_port_settings(api_worker_count)
    with use_temporary_state(settings) as temporary_settings, DevServer(temporary_settings).run() as server:
        yield server


def create_free_port_settings(api_worker_count: int) -> DevSettings:
    api_port, realtime_port, simulator_port = find_free_ports(3)
    return DevSettings(
        api_port=api_port,
        realtime_port=realtime_port,
        simulator_port=simulator_port,
        api_worker_count=api_worker_count,
    )


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        sockets = [stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)]
        return [listening_socket.getsockname()[1] for listening_socket in sockets]


def _is_healthy(client: httpx.Client, base_url: str) -> bool:
    try:
        return client.get(f"{base_url}/health").is_success
    except httpx.TransportError:
        return False
