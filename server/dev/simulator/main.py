"""Runs the gateway with the simulated driver, and serves the control API."""

import asyncio
import logging
import threading
from collections.abc import Iterable
from contextlib import suppress
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask
from flask_cors import CORS
from pydantic import ValidationError
from werkzeug.serving import make_server

from dev.seed.seeder import DemoSeeder
from dev.settings import DEV_GATEWAY_TOKEN, DevSettings
from dev.simulator.device_routes import create_device_blueprint
from dev.simulator.driver import SimulatedDriver
from dev.simulator.registry import DeviceRegistry
from dev.simulator.server_routes import create_server_blueprint
from porchlight.api.error_handlers import handle_validation_error, register_error_handlers
from porchlight.crypto import Keyring
from porchlight.database import create_session_factory
from porchlight.realtime.server import GATEWAY_PATH
from porchlight_gateway.gateway import Gateway
from porchlight_gateway.storage.database import GatewayDatabase


def run_simulated_gateway(settings: DevSettings) -> None:
    with suppress(KeyboardInterrupt):
        asyncio.run(_serve_gateway(settings))


async def _serve_gateway(settings: DevSettings) -> None:
    session_factory = create_session_factory(settings.database_url)
    gateway_database = GatewayDatabase(settings.dev_state_directory)
    registry = DeviceRegistry(settings.dev_state_directory)
    driver = SimulatedDriver(registry)
    keyring = Keyring(settings.secret_key.get_secret_value())
    seeder = DemoSeeder(session_factory, keyring, registry, gateway_database)
    seeder.seed_once()

    app = Flask(__name__)
    CORS(app, origins=[settings.preview_origin_pattern], max_age=3600)
    register_error_handlers(app)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.register_blueprint(create_device_blueprint(registry, driver))
    app.register_blueprint(create_server_blueprint(settings, session_factory, seeder))
    _start_control_api(app, settings)

    server_url = f"ws://{settings.listen_host}:{settings.realtime_port}{GATEWAY_PATH}"
    await Gateway(server_url, DEV_GATEWAY_TOKEN, driver, gateway_database).run()


def _start_control_api(app: Flask, settings: DevSettings) -> None:
    """Accept requests on a thread and handle each on the event loop, which owns the simulator."""
    loop = asyncio.get_running_loop()

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        async def call_app() -> Iterable[bytes]:
            return app(environ, start_response)

        return asyncio.run_coroutine_threadsafe(call_app(), loop).result()

    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(settings.listen_host, settings.simulator_port, handle_request, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
