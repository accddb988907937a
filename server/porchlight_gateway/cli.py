"""The production entry point: the `porchlight-gateway` command."""

import asyncio
import fcntl
import logging
import os
import shutil
import signal
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager, suppress
from pathlib import Path

import click

from porchlight_gateway.config import GatewaySettings
from porchlight_gateway.gateway import Gateway
from porchlight_gateway.matter.driver import MatterDriver
from porchlight_gateway.matter.server_process import MATTER_SERVER_VERSION, MatterServerProcess
from porchlight_gateway.matter.store import NodeStore
from porchlight_gateway.storage.database import GatewayDatabase

INSTALLATION_INSTRUCTIONS = {
    "matter-server": f"run: npm install --global matter-server@{MATTER_SERVER_VERSION}",
    "setpriv": "install util-linux 2.33 or later",
}


@click.group()
def cli() -> None:
    """Connect a home's Matter devices to a Porchlight server."""
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # The state directory holds the fabric's keys.
    os.umask(0o077)


@cli.command("run", context_settings={"ignore_unknown_options": True})
@click.argument("matter_server_arguments", nargs=-1, type=click.UNPROCESSED)
def start_gateway(matter_server_arguments: tuple[str, ...]) -> None:
    """Run the gateway and its Matter Server.

    Reads GATEWAY_SERVER_URL, GATEWAY_TOKEN and GATEWAY_STATE_DIRECTORY, and passes on
    MATTER_SERVER_ARGUMENTS, such as --bluetooth-adapter 0.
    """
    settings = GatewaySettings.load_or_exit()
    _create_state_directory(settings.state_directory)
    with _lock_state_directory(settings.state_directory):
        _require_programs()
        asyncio.run(_serve_until_signal(settings, matter_server_arguments))


def _require_programs() -> None:
    for program_name, instruction in INSTALLATION_INSTRUCTIONS.items():
        if shutil.which(program_name) is None:
            raise click.ClickException(f"{program_name} is not on PATH; {instruction}")


def _create_state_directory(state_directory: Path) -> None:
    with suppress(OSError):
        state_directory.mkdir(parents=True)
    if not state_directory.is_dir() or not os.access(state_directory, os.W_OK):
        raise click.ClickException(f"GATEWAY_STATE_DIRECTORY: {state_directory} is not a writable directory")


@contextmanager
def _lock_state_directory(state_directory: Path) -> Iterator[None]:
    """A second gateway would unpair the devices that the first is commissioning."""
    with (state_directory / "gateway.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            raise click.ClickException(f"Another gateway is using {state_directory}") from None
        yield


async def _serve_until_signal(settings: GatewaySettings, matter_server_arguments: Sequence[str]) -> None:
    state_directory = settings.state_directory
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    with closing(GatewayDatabase(state_directory)) as database, closing(NodeStore(state_directory)) as store:
        matter_server = MatterServerProcess(state_directory, matter_server_arguments)
        driver = MatterDriver(matter_server.socket_path, store, matter_server.schedule_kill)
        gateway = Gateway(settings.socket_url, settings.token.get_secret_value(), driver, database)
        async with asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(matter_server.run()), task_group.create_task(gateway.run())]
            await stop_requested.wait()
            for task in tasks:
                task.cancel()
