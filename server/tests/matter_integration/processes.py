"""The production commands and the virtual devices, as child processes."""

import itertools
import json
import os
import select
import subprocess
from contextlib import suppress
from pathlib import Path

import psutil

from dev.settings import SERVER_DIRECTORY
from tests.matter_integration.home_api import poll_until

NETWORK_INTERFACE = "matter0"
STARTUP_TIMEOUT_SECONDS = 90
COMMANDS = {
    "api": ["porchlight", "api"],
    "realtime": ["porchlight", "realtime"],
    "scheduler": ["porchlight", "scheduler"],
    "gateway": [
        "porchlight-gateway",
        "run",
        f"--primary-interface={NETWORK_INTERFACE}",
        # Accept the virtual devices' test certificates, without an online look-up.
        "--enable-test-net-dcl",
        "--dcl-offline",
    ],
}


class Deployment:
    def __init__(self, variables, log_directory):
        self.variables = variables
        self.state_directory = Path(variables["GATEWAY_STATE_DIRECTORY"])
        self._log_directory = log_directory
        self._processes = {}

    def start_process(self, name):
        with (self._log_directory / name).open("ab") as log_file:
            self._processes[name] = subprocess.Popen(
                COMMANDS[name], env=os.environ | self.variables, stdout=log_file, stderr=log_file
            )

    def start_missing_processes(self):
        for name in COMMANDS.keys() - self._processes.keys():
            self.start_process(name)

    def kill_process(self, name):
        with self._processes.pop(name) as process:
            process.kill()

    def stop_processes(self):
        for process in self._processes.values():
            process.terminate()
        for process in self._processes.values():
            try:
                process.wait(STARTUP_TIMEOUT_SECONDS)
            finally:
                process.kill()

    def get_matter_server_process(self):
        (process,) = psutil.Process(self._processes["gateway"].pid).children()
        return process

    def read_state_files(self):
        contents = {}
        for path in filter(Path.is_file, self.state_directory.rglob("*")):
            # Matter Server renames its temporary files.
            with suppress(FileNotFoundError):
                contents[str(path)] = path.read_bytes()
        return contents

    def read_log(self, name):
        """The gateway's log includes the output of Matter Server."""
        return (self._log_directory / name).read_text(errors="replace")


class VirtualDevice:
    """Controls a process of dev/matter/virtual-device.js."""

    _indexes = itertools.count(1)

    def __init__(self, device_type, storage_directory):
        index = next(self._indexes)
        self.type = device_type
        self.options = {
            "type": device_type,
            "serialNumber": f"VIRTUAL-{index}",
            "port": 5600 + index,
            "passcode": 20202020 + index,
            # A manual code has only the top 4 of these 12 bits.
            "discriminator": index << 8,
            "storageDirectory": str(storage_directory),
        }

    def start_process(self):
        script_path = SERVER_DIRECTORY / "dev" / "matter" / "virtual-device.js"
        self._process = subprocess.Popen(
            ["node", script_path, json.dumps(self.options)],
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            text=True,
        )
        self.pairing_codes = self._read_reply()

    def stop_process(self):
        with self._process as process:
            process.kill()

    def restart_process(self):
        """Simulate a power cut, which keeps the fabric and the credentials but loses the events."""
        self.stop_process()
        self.start_process()

    def call_operation(self, operation, argument=None):
        self._process.stdin.write(json.dumps({"operation": operation, "argument": argument}) + "\n")
        self._process.stdin.flush()
        return self._read_reply()

    def wait_for_factory_reset(self):
        poll_until(lambda: self.call_operation("isFactoryNew"))

    def attempt_unlock(self, secret, kind="password"):
        return self.call_operation("attemptUnlock", {"kind": kind, "secret": secret})

    def _read_reply(self):
        readable_files, _, _ = select.select([self._process.stdout], [], [], STARTUP_TIMEOUT_SECONDS)
        assert readable_files, f"the virtual {self.type} did not reply in {STARTUP_TIMEOUT_SECONDS} s"
        return json.loads(self._process.stdout.readline())
