"""Runs Matter Server as a child process, with the settings on which the driver's guarantees depend."""

import asyncio
import logging
import os
import subprocess
import threading
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path

MATTER_SERVER_VERSION = "1.6.2"
RESTART_DELAY_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 20
# Parameters of matter.js. Each default keeps a command alive for longer than its deadline.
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
# The default storage keeps a removed Wi-Fi password in its write-ahead log.
STORAGE_VARIABLES = {"MATTER_STORAGE_DRIVER": "file"}

logger = logging.getLogger(__name__)


def get_socket_path(state_directory: Path) -> Path:
    return state_directory / "matter-server" / "socket"


class MatterServerProcess:
    """Matter Server has no authentication and no Origin check.

    On a TCP port, even on loopback, any local account or web page could unlock every lock, so it listens
    only on a socket in a private directory.
    """

    def __init__(self, state_directory: Path, extra_arguments: Sequence[str]) -> None:
        self.socket_path = get_socket_path(state_directory)
        self._extra_arguments = extra_arguments
        self._process: subprocess.Popen[bytes] | None = None

    async def run(self) -> None:
        """Restart Matter Server whenever it exits, and stop it on cancellation."""
        while True:
            process = self._process = self._start_process()
            try:
                exit_status = await asyncio.to_thread(process.wait)
            finally:
                await asyncio.to_thread(_stop_process, process)
            logger.warning("Matter Server exited with status %d and will restart", exit_status)
            await asyncio.sleep(RESTART_DELAY_SECONDS)

    def schedule_kill(self, delay_seconds: float) -> threading.Timer:
        """Kill the current process after `delay_seconds`, even while the event loop waits for the disk."""
        timer = threading.Timer(delay_seconds, _kill_process, [self._process])
        timer.daemon = True
        timer.start()
        return timer

    def _start_process(self) -> subprocess.Popen[bytes]:
        private_directory = self.socket_path.parent
        private_directory.mkdir(exist_ok=True)
        private_directory.chmod(0o700)
        # A kill or a power cut leaves these, and Matter Server exits if another process has reused the id.
        for pid_path in private_directory.glob("storage/*/matter.pid"):
            pid_path.unlink()
        arguments = [
            # The kernel then kills Matter Server when the gateway dies, so no command outlives its timer.
            *("setpriv", "--pdeathsig=KILL", "--"),
            "matter-server",
            f"--storage-path={private_directory / 'storage'}",
            f"--listen-address={self.socket_path}",
            "--default-fabric-label=Porchlight",
            "--disable-dashboard",
            "--disable-ota",
            "--disable-thread-diagnostics",
            "--log-level=notice",
            *self._extra_arguments,
        ]
        environment = {name: value for name, value in os.environ.items() if name.upper() != "GATEWAY_TOKEN"}
        return subprocess.Popen(arguments, env=environment | DELIVERY_VARIABLES | STORAGE_VARIABLES)


def _kill_process(process: subprocess.Popen[bytes]) -> None:
    if process.poll() is None:
        process.kill()
        logger.warning("Killed Matter Server to cancel a command that the lock had not answered")


def _stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    with suppress(subprocess.TimeoutExpired):
        process.wait(SHUTDOWN_TIMEOUT_SECONDS)
    process.kill()
    process.wait()
