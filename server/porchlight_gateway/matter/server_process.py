"""Starts Matter Server with the settings on which the driver's guarantees depend."""

import os
from collections.abc import Sequence
from pathlib import Path
from typing import NoReturn

MATTER_SERVER_VERSION = "1.6.2"
# The default of 90 s holds a command for an unreachable lock and opens the door when the lock returns.
CONNECTION_TIMEOUT_VARIABLES = {"MATTER_NETWORK_TIMING_DEFAULTCONNECTIONTIMEOUT": "3s"}


def get_socket_path(state_directory: Path) -> Path:
    return state_directory / "matter-server" / "socket"


def exec_matter_server(state_directory: Path, extra_arguments: Sequence[str]) -> NoReturn:
    """Replace this process with `matter-server`.

    Matter Server has no authentication and no Origin check. On a TCP port, even on loopback, any local
    account or web page could unlock every lock, so it listens only on a socket in a private directory.
    """
    socket_path = get_socket_path(state_directory)
    socket_path.parent.mkdir(parents=True, exist_ok=True)
    socket_path.parent.chmod(0o700)
    arguments = [
        "matter-server",
        f"--storage-path={socket_path.parent / 'storage'}",
        f"--listen-address={socket_path}",
        "--default-fabric-label=Porchlight",
        "--disable-dashboard",
        "--disable-ota",
        "--disable-thread-diagnostics",
        "--log-level=notice",
        *extra_arguments,
    ]
    environment = {name: value for name, value in os.environ.items() if name.upper() != "GATEWAY_TOKEN"}
    os.execvpe(arguments[0], arguments, environment | CONNECTION_TIMEOUT_VARIABLES)
