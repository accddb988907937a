"""One production deployment, virtual lock and virtual switch for the whole run."""

import socket
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from websockets.sync.client import unix_connect

from dev.supervisor import find_free_ports
from porchlight_gateway.matter.server_process import get_socket_path
from tests.matter_integration.home_api import DeviceApi, HomeApi, poll_until
from tests.matter_integration.matter_client import MatterServerClient
from tests.matter_integration.processes import COMMANDS, NETWORK_INTERFACE, Deployment, VirtualDevice
from tests.support.factories import Factory


@pytest.fixture(scope="session", autouse=True)
def require_network_namespace():
    if NETWORK_INTERFACE not in dict(socket.if_nameindex()).values():
        pytest.exit("These tests send multicast; run them with `npm run test:matter`", returncode=1)


@pytest.fixture(scope="session")
def factory(session_factory):
    with session_factory() as session:
        yield Factory(session, app=None)


@pytest.fixture(scope="session")
def owner(factory):
    return factory.create_user(display_name="Alex")


@pytest.fixture(scope="session")
def home(factory, owner):
    return factory.create_home(owner)


@pytest.fixture(scope="session")
def ports():
    return dict(zip(("API_PORT", "REALTIME_PORT", "SMTP_PORT"), find_free_ports(3), strict=True))


@pytest.fixture(scope="session")
def deployment(settings, factory, home, ports, tmp_path_factory):
    with ExitStack() as stack:
        smtp_server = Controller(
            Sink(), hostname="127.0.0.1", port=ports["SMTP_PORT"], server_hostname="localhost"
        )
        smtp_server.start()
        stack.callback(smtp_server.stop)
        variables = {name: str(port) for name, port in ports.items()} | {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "API_WORKER_COUNT": "1",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_FROM": "porchlight@example.com",
            "SMTP_SECURITY": "none",
            "GATEWAY_SERVER_URL": f"http://127.0.0.1:{ports['REALTIME_PORT']}",
            "GATEWAY_TOKEN": factory.gateway_tokens[home.id],
            # pytest's temporary directories can be too long for a socket path.
            "GATEWAY_STATE_DIRECTORY": stack.enter_context(TemporaryDirectory()),
        }
        deployment = Deployment(variables, tmp_path_factory.mktemp("logs"))
        stack.callback(deployment.stop_processes)
        yield deployment


@pytest.fixture
def api(deployment, factory, owner, home, ports):
    """The owner's client. A failed test's report includes what the processes logged during it."""
    deployment.start_missing_processes()
    log_offsets = {name: len(deployment.read_log(name)) for name in COMMANDS}
    with HomeApi(f"http://127.0.0.1:{ports['API_PORT']}", factory.create_token(owner), home.id) as api:
        poll_until(api.is_gateway_connected)
        poll_until(lambda: "Connected to Matter Server" in deployment.read_log("gateway"))
        yield api
    for name, offset in log_offsets.items():
        print(f"{name}:\n{deployment.read_log(name)[offset:]}")  # noqa: T201
    assert "Traceback" not in deployment.read_log("gateway")[log_offsets["gateway"] :]


@pytest.fixture
def matter_client(api, deployment):
    socket_path = get_socket_path(deployment.state_directory)
    with unix_connect(str(socket_path), "ws://localhost/ws", max_size=None) as connection:
        yield MatterServerClient(connection)


@pytest.fixture(scope="session")
def running_devices(tmp_path_factory):
    with ExitStack() as stack:
        devices = {name: VirtualDevice(name, tmp_path_factory.mktemp(name)) for name in ("lock", "switch")}
        for device in devices.values():
            stack.callback(device.stop_process)
            device.start_process()
        yield devices


@pytest.fixture
def virtual_devices(api, deployment, running_devices):
    """Factory-new devices by type. Removing them from the home resets them for the next test."""
    yield running_devices
    deployment.start_missing_processes()
    running_devices["lock"].call_operation("setReachable", True)
    running_devices["lock"].call_operation("endDelay")
    for device in api.request_json("GET", f"/homes/{api.home_id}/devices")["items"]:
        api.request_json("DELETE", f"/devices/{device['id']}")
    for device in running_devices.values():
        device.wait_for_factory_reset()


@pytest.fixture
def bind_device(api):
    def bind_device(virtual_device):
        binding = api.bind_device(virtual_device.type, virtual_device.pairing_codes["qrPairingCode"])
        assert binding["status"] == "succeeded", binding
        device = DeviceApi(api, binding["deviceId"])
        device.wait_for_online()
        return device

    return bind_device


@pytest.fixture
def virtual_lock(virtual_devices):
    return virtual_devices["lock"]


@pytest.fixture
def virtual_switch(virtual_devices):
    return virtual_devices["switch"]


@pytest.fixture
def lock(bind_device, virtual_lock):
    return bind_device(virtual_lock)
