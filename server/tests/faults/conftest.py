from contextlib import ExitStack

import httpx
import psycopg
import pytest
from websockets.sync.client import connect

from benchmarks.demo_home import create_demo_home
from dev.supervisor import create_free_port_settings, use_temporary_state
from porchlight.database import create_session_factory
from porchlight.realtime.server import PHONE_PATH
from tests.faults.cluster import COMMANDS, Cluster
from tests.faults.door import Door
from tests.faults.smtp_server import SmtpServer
from tests.support.database import OTHER_CONNECTIONS
from tests.support.sockets import JsonSocket
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

API_WORKER_COUNT = 2
REALTIME_PROCESS_COUNT = 2


@pytest.fixture(scope="package")
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="package")
def cluster(smtp_server):
    with (
        use_temporary_state(create_free_port_settings(API_WORKER_COUNT)) as settings,
        Cluster(settings, smtp_server.port).run() as cluster,
    ):
        yield cluster


@pytest.fixture(scope="package")
def session_factory(cluster):
    return create_session_factory(cluster.database_url)


@pytest.fixture
def session(session_factory):
    """A session on the cluster's database, which keeps its rows between tests."""
    session = session_factory()
    yield session
    # Unlike `close`, this does not roll back a connection that the test may have terminated.
    session.invalidate()


@pytest.fixture(autouse=True)
def wait_for_listeners(cluster):
    """A listener that reconnects after an earlier test's fault would close this test's phone sockets."""
    with psycopg.connect(cluster.database_url, autocommit=True) as connection:
        query = f"SELECT pid FROM {OTHER_CONNECTIONS} AND starts_with(query, 'LISTEN') AND state = 'idle'"
        wait_until(lambda: connection.execute(query).rowcount == API_WORKER_COUNT + REALTIME_PROCESS_COUNT)


@pytest.fixture(autouse=True)
def check_processes(cluster):
    """Fail if a process has exited, and add the processes' output to the report of a failed test."""
    log_readers = {name: cluster.follow_log(name) for name in COMMANDS}
    yield
    for name, read_log in log_readers.items():
        print(f"{name}:\n{read_log():.10000}")  # noqa: T201
    cluster.raise_if_process_exited()


@pytest.fixture
def demo_home(cluster):
    return create_demo_home(cluster)


@pytest.fixture
def api(cluster, demo_home):
    """The owner's client. Without keep-alive, each request can reach either API worker."""
    headers = {"Authorization": f"Bearer {demo_home.owner_client.token}", "Connection": "close"}
    with httpx.Client(base_url=cluster.api_url, headers=headers, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture(scope="package")
def simulator(cluster):
    with httpx.Client(base_url=cluster.simulator_url, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def door(cluster, session_factory, api, simulator, demo_home):
    door = Door(cluster, session_factory, api, simulator, demo_home)
    door.wait_for_report()
    yield door
    # Otherwise the automatic relock sends a report during a later test's fault.
    door.update_lock(bolt="locked")


@pytest.fixture
def open_socket(cluster):
    base_url = f"ws://{cluster.settings.listen_host}:{cluster.second_realtime_port}"
    with ExitStack() as stack:
        yield lambda path: JsonSocket(stack.enter_context(connect(base_url + path)))


@pytest.fixture
def connect_phone(open_socket, demo_home):
    return lambda: open_socket(PHONE_PATH).authenticate_phone(demo_home.owner_client.token)
