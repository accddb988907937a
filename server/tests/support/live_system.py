"""Runs the realtime server and a gateway with the simulated driver on a background event loop."""

import asyncio
from contextlib import ExitStack, contextmanager

from anyio.from_thread import start_blocking_portal
from websockets.sync.client import connect

from dev.simulator.device import SimulatedDevice
from dev.simulator.driver import SimulatedDriver
from dev.simulator.registry import DeviceRegistry
from porchlight.gateways.service import publish_gateway_change, register_gateway
from porchlight.realtime.server import GATEWAY_PATH, PHONE_PATH, RealtimeServer
from porchlight_gateway.gateway import Gateway
from porchlight_gateway.storage.database import GatewayDatabase
from tests.support.sockets import JsonSocket
from tests.support.waiting import wait_until


class LiveSystem:
    def __init__(self, context, session_factory, factory, home, state_directory):
        self.registry = DeviceRegistry(state_directory)
        self.driver = SimulatedDriver(self.registry)
        self._realtime_server = RealtimeServer(context, session_factory)
        self._factory = factory
        self._home = home
        self._state_directory = state_directory
        self._exit_stack = ExitStack()

    @contextmanager
    def run(self):
        with self._exit_stack as stack:
            self._portal = stack.enter_context(start_blocking_portal())
            serving = self._portal.wrap_async_context_manager(self._realtime_server.serve_sockets())
            self._socket_server = stack.enter_context(serving)
            self.url = f"ws://127.0.0.1:{self._socket_server.sockets[0].getsockname()[1]}"
            self.gateway_database = self.call_on_loop(GatewayDatabase, self._state_directory)
            stack.callback(self.call_on_loop, self.gateway_database.close)
            self.start_gateway()
            stack.callback(self.stop_gateway)
            yield self

    def call_on_loop(self, function, *args):
        """The registry, the driver and the gateway's database may be used only through this method."""
        return self._portal.call(function, *args)

    def start_gateway(self, url=None):
        token = self._factory.gateway_tokens[self._home.id]
        gateway = Gateway(f"{url or self.url}/gateway/ws", token, self.driver, self.gateway_database)
        (self._gateway_task,) = self.call_on_loop(lambda: [asyncio.create_task(gateway.run())])

    def stop_gateway(self):
        self.call_on_loop(self._gateway_task.cancel)
        self.call_on_loop(asyncio.wait, [self._gateway_task])

    def restart_gateway(self, *, is_connected=True):
        self.stop_gateway()
        self.start_gateway(None if is_connected else f"{self.url}/unknown-path")

    def disconnect_gateway(self):
        """Keep the gateway running, but end its connection and refuse its attempts to reconnect."""
        session = self._factory.session
        self._factory.gateway_tokens[self._home.id] = register_gateway(session, self._home.id)
        session.commit()
        wait_until(lambda: not self.call_on_loop(self._has_gateway_socket))

    def add_lock(self, **simulated_fields):
        """Bind a simulated lock and return its device row once it is online."""
        return self._add_device(self._factory.create_lock, SimulatedDevice(type="lock", **simulated_fields))

    def add_switch(self, **simulated_fields):
        return self._add_device(
            self._factory.create_switch, SimulatedDevice(type="switch", **simulated_fields)
        )

    def get_simulated_device(self, device):
        return self.registry.devices[device.hardware_id]

    def get_received_commands(self, device):
        return [command.type for command in self.get_simulated_device(device).commands]

    def update_simulated_device(self, device, **fields):
        simulated_device = self.get_simulated_device(device)

        def apply_fields():
            for name, value in fields.items():
                setattr(simulated_device, name, value)
            self.registry.save_and_report(simulated_device)

        self.call_on_loop(apply_fields)

    def attempt_unlock(self, lock, method, **credential):
        """Try `password=` or `slot=` at the door, and return "success" or "denied"."""
        simulated_lock = self.get_simulated_device(lock)
        result = self.call_on_loop(lambda: simulated_lock.attempt_unlock(method, **credential))
        self.call_on_loop(self.registry.save_and_report, simulated_lock)
        return result

    def set_credentials(self, lock, credentials):
        """Replace the lock's credentials, as a person at the lock or the vendor's app would."""
        simulated_lock = self.get_simulated_device(lock)
        self.call_on_loop(setattr, simulated_lock, "credentials", credentials)
        self.call_on_loop(self.driver.report_credentials_change, simulated_lock)

    def open_socket(self, path):
        return JsonSocket(self._exit_stack.enter_context(connect(self.url + path)))

    def connect_phone(self, token):
        return self.open_socket(PHONE_PATH).authenticate_phone(token)

    def connect_scripted_gateway(self, home):
        """Connect as the gateway of `home`, for a test that sends the protocol's messages itself."""
        return self.open_socket(GATEWAY_PATH).authenticate_gateway(self._factory.gateway_tokens[home.id])

    def _has_gateway_socket(self):
        return any(socket.request.path == GATEWAY_PATH for socket in self._socket_server.connections)

    def _add_device(self, create_row, simulated_device):
        simulated_device.commissioned = True
        self.call_on_loop(self.registry.save_device, simulated_device)
        device = create_row(self._home, hardware_id=simulated_device.hardware_id, online=False)
        session = self._factory.session
        publish_gateway_change(session, device.gateway_id)
        session.commit()
        wait_until(lambda: session.refresh(device) or device.online)
        return device
