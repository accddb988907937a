"""Serves the API with gunicorn."""

import gc
from collections.abc import Callable

from flask import Flask
from gunicorn.app.base import BaseApplication  # type: ignore[import-untyped]

from porchlight.commands.waiters import MAX_WAITING_REQUESTS
from porchlight.config import Settings

# A request that waits for a device holds a thread. The remainder serves all other requests.
THREAD_COUNT = MAX_WAITING_REQUESTS + 32


class ApiServer(BaseApplication):  # type: ignore[misc]
    """Calls `create_application` in each worker, after the fork."""

    def __init__(self, settings: Settings, create_application: Callable[[], Flask]) -> None:
        self._settings = settings
        self._create_application = create_application
        super().__init__()

    def load_config(self) -> None:
        options = {
            "bind": f"{self._settings.listen_host}:{self._settings.api_port}",
            "workers": self._settings.api_worker_count,
            "worker_class": "gthread",
            "threads": THREAD_COUNT,
            "keepalive": 75,
            "graceful_timeout": 12,
            "loglevel": "warning",
            "control_socket_disable": True,
        }
        for name, value in options.items():
            self.cfg.set(name, value)

    def load(self) -> Flask:
        application = self._create_application()
        # Otherwise each full garbage collection pauses all requests to traverse the imported modules.
        gc.freeze()
        return application
