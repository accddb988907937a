"""Runs one of the four processes with the stand-ins: `python -m dev.process NAME`."""

import logging
import sys
from collections.abc import Callable

from flask import Flask
from flask_cors import CORS

from dev.context import create_dev_context
from dev.settings import DevSettings
from dev.simulator.main import run_simulated_gateway
from porchlight.api.server import ApiServer
from porchlight.app import create_app
from porchlight.config import load_settings
from porchlight.realtime.server import run_realtime
from porchlight.scheduler import run_scheduler


def create_dev_app(settings: DevSettings) -> Flask:
    app = create_app(create_dev_context(settings))
    CORS(app, origins=[settings.preview_origin_pattern], expose_headers="*", max_age=3600)
    return app


def run_process(name: str) -> None:
    logging.basicConfig(level=logging.WARNING, format=f"{name}: %(levelname)s %(message)s")
    settings = load_settings(DevSettings)
    runners: dict[str, Callable[[], None]] = {
        "api": lambda: ApiServer(settings, lambda: create_dev_app(settings)).run(),
        "realtime": lambda: run_realtime(create_dev_context(settings)),
        "scheduler": lambda: run_scheduler(create_dev_context(settings)),
        "gateway": lambda: run_simulated_gateway(settings),
    }
    runners[name]()


if __name__ == "__main__":
    run_process(sys.argv[1])
