"""The production entry point: the `porchlight-gateway` command."""

import asyncio
import fcntl
import logging
import os
import signal
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from pathlib import Path

import click

from porchlight_gateway.config import GatewaySettings, StateSettings
from porchlight_gateway.gateway import Gateway
from porchlight_gateway.matter.driver import MatterDriver
from porchlight_gateway.matter.server_process import (
    MATTER_SERVER_VERSION,
    exec_matter_server,
    get_socket_path,
)
from porchlight_gateway.matter.store import NodeStore
from porchlight_gateway.storage.database import GatewayDatabase


@click.group()
def cli() -> None:
    """Connect a home's Matter devices to a Porchlight server. Both commands must keep running."""
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # The state directory holds the fabric's keys.
    os.umask(0o077)


@cli.command("run")
def start_gateway() -> None:
    """Run the gateway.

    Reads GATEWAY_SERVER_URL, GATEWAY_TOKEN and GATEWAY_STATE_DIRECTORY.
    """
    settings = GatewaySettings.load_or_exit()
    _create_state_directory(settings.state_directory)
    with _lock_state_directory(settings.state_directory):
        asyncio.run(_serve_until_signal(settings))


@cli.command("matter-server", context_settings={"ignore_unknown_options": True})
@click.argument("extra_arguments", nargs=-1, type=click.UNPROCESSED)
def start_matter_server(extra_arguments: tuple[str, ...]) -> None:
    """Run Matter Server for the gateway.

    Reads GATEWAY_STATE_DIRECTORY and passes on EXTRA_ARGUMENTS, such as --bluetooth-adapter 0.
    """
    settings = StateSettings.load_or_exit()
    _create_state_directory(settings.state_directory)
    try:
        exec_matter_server(settings.state_directory, extra_arguments)
    except FileNotFoundError:
        raise click.ClickException(
            f"matter-server is not on PATH; run: npm install --global matter-server@{MATTER_SERVER_VERSION}"
        ) from None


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


async def _serve_until_signal(settings: GatewaySettings) -> None:
    state_directory = settings.state_directory
    with closing(GatewayDatabase(state_directory)) as database, closing(NodeStore(state_directory)) as store:
        driver = MatterDriver(get_socket_path(state_directory), store)
        gateway = Gateway(settings.socket_url, settings.token.get_secret_value(), driver, database)
        gateway_task = asyncio.create_task(gateway.run())
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, gateway_task.cancel)
        with suppress(asyncio.CancelledError):
            await gateway_task
