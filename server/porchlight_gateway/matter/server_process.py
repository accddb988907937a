"""Starts Matter Server with the settings on which the driver's guarantees depend."""

import os
from collections.abc import Sequence
from pathlib import Path
from typing import NoReturn

MATTER_SERVER_VERSION = "1.6.2"
# Parameters of matter.js. Each default lets an unlock reach the lock after its deadline.
DELIVERY_VARIABLES = {
    # By default a command waits 90 s for an unreachable node.
    "MATTER_NETWORK_TIMING_DEFAULTCONNECTIONTIMEOUT": "3s",
    # By default TCP is preferred, and a command then waits 35 s for the kernel's retransmissions.
    # Without the preference, Matter Server still tries to reconnect over the disabled TCP.
    "MATTER_NETWORK_TCP": "false",
    "MATTER_NETWORK_TRANSPORTPREFERENCE": "udp",
    # By default these add 1 to 1.5 s to the base retransmission interval, which is typically 0.3 s.
    "MATTER_NETWORK_PROFILES_WIFI_ADDITIONALMRPDELAY": "0s",
    "MATTER_NETWORK_PROFILES_THREAD_ADDITIONALMRPDELAY": "0s",
    "MATTER_NETWORK_PROFILES_UNKNOWN_ADDITIONALMRPDELAY": "0s",
}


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
    os.execvpe(arguments[0], arguments, environment | DELIVERY_VARIABLES)
