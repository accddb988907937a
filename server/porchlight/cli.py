"""The production entry point: the `porchlight` command.

Commands import Alembic, gunicorn and the routes only when they run, which saves realtime their memory.
"""

import logging

import click
from flask import Flask
from flask.cli import ScriptInfo

from porchlight.config import Settings, SmtpSettings, load_settings
from porchlight.context import ServerContext
from porchlight.database import create_session_factory
from porchlight.gateways.cli import gateway_cli
from porchlight.gateways.service import find_home_gateway
from porchlight.mail import SmtpMailSender
from porchlight.notifications.push import SocketPushSender
from porchlight.realtime.server import run_realtime
from porchlight.restore.cli import finish_restore
from porchlight.scheduler import run_scheduler


def create_production_context() -> ServerContext:
    settings = load_settings(Settings)
    return ServerContext(
        settings=settings,
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
        push_sender=SocketPushSender(create_session_factory(settings.database_url)),
        find_gateway=find_home_gateway,
    )


def create_production_app() -> Flask:
    from porchlight.app import create_app

    return create_app(create_production_context())


@click.group(context_settings={"obj": ScriptInfo(create_app=create_production_app)})
def cli() -> None:
    """Run and administer a Porchlight server."""
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s")


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema up to date."""
    from porchlight.migration import migrate_database

    migrate_database(load_settings(Settings).database_url)


@cli.command("api")
def start_api() -> None:
    """Serve the HTTP API."""
    from porchlight.api.server import ApiServer
    from porchlight.app import create_app

    context = create_production_context()
    ApiServer(context.settings, lambda: create_app(context)).run()


@cli.command("realtime")
def start_realtime() -> None:
    """Serve the phone and gateway sockets."""
    run_realtime(create_production_context())


@cli.command("scheduler")
def start_scheduler() -> None:
    """Run the periodic jobs."""
    run_scheduler(create_production_context())


cli.add_command(gateway_cli)
cli.add_command(finish_restore)
