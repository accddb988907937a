from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from tests.support.waiting import wait_until

LOCK_NAME = "Front door"


class Door:
    """A demo home's lock, as its owner and the simulator see it."""

    def __init__(self, cluster, session_factory, api, simulator, demo_home):
        self.id = demo_home.device_ids[LOCK_NAME]
        self._cluster = cluster
        self._session_factory = session_factory
        self._api = api
        self._simulator = simulator
        self._path = f"/devices/{self.id}"
        self._simulator_path = f"/devices/{demo_home.hardware_ids[LOCK_NAME]}"
        self._seeded_events = self._list_events()

    def get_device(self):
        return self._api.get(self._path).raise_for_status().json()

    def list_methods(self):
        return self._api.get(f"{self._path}/methods").json()["items"]

    def request_unlock(self):
        return self._api.post(f"{self._path}/unlock")

    @contextmanager
    def suspend_unlock(self, timeout=None):
        """Yield the future response of an unlock, which the gateway receives only after the block."""
        body = {"expiresAt": (get_current_time() + timeout).isoformat()} if timeout else {}
        with ThreadPoolExecutor() as executor, self._cluster.suspend_gateway():
            response = executor.submit(self._api.post, f"{self._path}/unlock", json=body)
            wait_until(self.find_unlock_command_id)
            yield response

    def list_new_results(self):
        """Return the results of the events that were not seeded, oldest first."""
        return [
            event["result"] for event in reversed(self._list_events()) if event not in self._seeded_events
        ]

    def count_received_unlocks(self):
        return self._simulator.get(self._simulator_path).json()["commands"].count({"type": "unlock"})

    def update_lock(self, **fields):
        self._simulator.patch(self._simulator_path, json=fields).raise_for_status()

    def wait_for_report(self):
        """Return once a new report has arrived, which shows that the gateway is connected."""
        expected_fields = {"online": True, "battery": self.get_device()["battery"] - 1}
        self.update_lock(**expected_fields)
        wait_until(lambda: self.get_device().items() >= expected_fields.items())

    def attempt_unlock(self, **fields):
        return self._simulator.post(f"{self._simulator_path}/unlock-attempts", json=fields).json()["result"]

    def find_unlock_command_id(self):
        with self._session_factory() as session:
            return session.scalar(select(Command.id).filter_by(device_id=self.id, type="unlock"))

    def _list_events(self):
        return self._api.get(f"{self._path}/events").raise_for_status().json()["items"]
