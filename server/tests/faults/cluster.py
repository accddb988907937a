"""The production commands as real processes, with an SMTP server and the simulated gateway."""

import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from dev.supervisor import STARTUP_TIMEOUT_SECONDS, DevServer, find_free_ports
from porchlight.database import create_libpq_url
from tests.support.waiting import wait_until

PORCHLIGHT_EXECUTABLE = Path(sys.executable).with_name("porchlight")
COMMANDS = {
    "api": [PORCHLIGHT_EXECUTABLE, "api"],
    "scheduler": [PORCHLIGHT_EXECUTABLE, "scheduler"],
    "realtime": [PORCHLIGHT_EXECUTABLE, "realtime"],
    "second-realtime": [PORCHLIGHT_EXECUTABLE, "realtime"],
    "gateway": [sys.executable, "-m", "dev.process", "gateway"],
}


class Cluster(DevServer):
    """The simulated gateway connects to `realtime`. A test's own sockets connect to `second-realtime`."""

    def __init__(self, settings, smtp_port):
        super().__init__(settings)
        (self.second_realtime_port,) = find_free_ports(1)
        self.database_url = create_libpq_url(settings.database_url)
        self._smtp_port = smtp_port

    def create_environment(self):
        return super().create_environment() | {
            "SECRET_KEY": self.settings.secret_key.get_secret_value(),
            "LISTEN_HOST": self.settings.listen_host,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self._smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_USERNAME": "",
            "SMTP_FROM": "hello@example.com",
        }

    def run_command(self, name):
        subprocess.run([PORCHLIGHT_EXECUTABLE, name], env=self.create_environment(), check=True)

    def start_process(self, name):
        environment = self.create_environment()
        if name == "second-realtime":
            environment["REALTIME_PORT"] = str(self.second_realtime_port)
        with self.get_log_path(name).open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                COMMANDS[name], cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
            )

    def wait_until_ready(self):
        if "second-realtime" not in self.processes:
            self.start_process("second-realtime")
        super().wait_until_ready()
        wait_until(lambda: self.is_port_open(self.second_realtime_port), STARTUP_TIMEOUT_SECONDS)

    @contextmanager
    def restart_process_on_exit(self, name):
        """Yield a process for the test to end, then start it again as a service manager would."""
        try:
            yield self.processes[name]
        finally:
            self.stop_process(name)
            self.start_process(name)
            self.wait_until_ready()

    @contextmanager
    def suspend_gateway(self):
        self.processes["gateway"].send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.processes["gateway"].send_signal(signal.SIGCONT)

    @contextmanager
    def refuse_database_connections(self, excluded_pid=0):
        """Terminate the backends of this cluster's database only, and refuse new ones during the block."""
        database_name = make_url(self.database_url).database
        alter_statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        with psycopg.connect(self.database_url, dbname="postgres", autocommit=True) as connection:
            connection.execute(alter_statement.format(sql.Identifier(database_name), False))
            try:
                connection.execute(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = %s AND backend_type = 'client backend' AND pid <> %s",
                    [database_name, excluded_pid],
                )
                yield
            finally:
                connection.execute(alter_statement.format(sql.Identifier(database_name), True))

    def get_log_path(self, name):
        return self.settings.dev_state_directory / f"{name}.log"

    def follow_log(self, name):
        """Return a function that reads what the process has logged since this call."""
        path = self.get_log_path(name)
        start_offset = path.stat().st_size
        return lambda: path.read_bytes()[start_offset:].decode(errors="replace")

    def is_port_open(self, port):
        with socket.socket() as client_socket:
            return client_socket.connect_ex((self.settings.listen_host, port)) == 0
