"""The dev entry point: `python -m dev`."""

import signal
import socket
import threading
from contextlib import nullcontext

import click
import psycopg
from sqlalchemy import make_url

from dev.databases import create_database_if_missing
from dev.settings import DevSettings
from dev.supervisor import DevServer, use_temporary_state
from porchlight.config import load_settings


@click.command()
@click.option("--temporary", "is_temporary", is_flag=True, help="Use a new database and delete it on exit.")
def run_dev_server(is_temporary: bool) -> None:
    """Start the API, realtime, scheduler and simulated gateway processes."""
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    configured_settings = load_settings(DevSettings)
    require_free_ports(configured_settings)
    state = use_temporary_state(configured_settings) if is_temporary else nullcontext(configured_settings)
    try:
        with state as settings:
            create_database_if_missing(settings.database_url)
            with DevServer(settings).run() as server:
                click.echo(
                    f"API {server.api_url}, socket {server.socket_url}, simulator {server.simulator_url}"
                )
                while not stop_requested.wait(0.5):
                    server.raise_if_process_exited()
    except psycopg.Error as error:
        raise click.ClickException(
            f"Cannot use {make_url(configured_settings.database_url)}. Start PostgreSQL, or set DATABASE_URL "
            f"to a role that may create databases ({str(error).splitlines()[0]})"
        ) from None
    except ChildProcessError as error:
        raise click.ClickException(str(error)) from None


def require_free_ports(settings: DevSettings) -> None:
    ports = {
        "API_PORT": settings.api_port,
        "REALTIME_PORT": settings.realtime_port,
        "SIMULATOR_PORT": settings.simulator_port,
    }
    for variable, port in ports.items():
        try:
            socket.create_server((settings.listen_host, port)).close()
        except OSError:
            raise click.ClickException(
                f"Cannot listen on {settings.listen_host}:{port}. Free the port, or set {variable}"
            ) from None


run_dev_server()
