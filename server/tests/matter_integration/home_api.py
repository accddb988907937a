"""One user's requests to the HTTP API."""

import time

import httpx

from tests.support.waiting import wait_until

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def poll_until(get_value):
    """`wait_until` with a timeout for process restarts, and an interval that leaves them the CPU."""
    return wait_until(lambda: get_value() or time.sleep(POLL_INTERVAL_SECONDS), TIMEOUT_SECONDS)


class HomeApi(httpx.Client):
    def __init__(self, base_url, token, home_id):
        super().__init__(
            base_url=base_url, headers={"Authorization": f"Bearer {token}"}, timeout=TIMEOUT_SECONDS
        )
        self.home_id = home_id

    def request_json(self, method, path, body=None):
        response = self.request(method, path, json=body)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def is_gateway_connected(self):
        try:
            return self.request_json("GET", f"/homes/{self.home_id}/gateway")["status"] == "connected"
        except httpx.ConnectError:
            return False

    def bind_device(self, device_type, setup_code, **wifi_fields):
        """Return the binding once it has succeeded or failed."""
        body = {"type": device_type, "setupCode": setup_code, **wifi_fields}
        path = "/bindings/" + self.request_json("POST", f"/homes/{self.home_id}/bindings", body)["id"]
        poll_until(lambda: self.request_json("GET", path)["status"] != "pending")
        return self.request_json("GET", path)


class DeviceApi:
    def __init__(self, api, device_id):
        self.id = device_id
        self.path = f"/devices/{device_id}"
        self._api = api

    def get_device(self):
        return self._api.request_json("GET", self.path)

    def wait_for_online(self, expected_online=True):
        poll_until(lambda: self.get_device()["online"] == expected_online)

    def wait_for_lock_state(self, **expected_fields):
        poll_until(lambda: expected_fields.items() <= self.get_device()["lockState"].items())

    def send_command(self, command_name):
        return self._api.post(f"{self.path}/{command_name}")

    def get_event_page(self):
        return self._api.request_json("GET", f"{self.path}/events?limit=200")

    def wait_for_events(self, event_count):
        """Return (method, result, actor name) of all events, oldest first, once there are `event_count`."""
        poll_until(lambda: len(self.get_event_page()["items"]) >= event_count)
        events = reversed(self.get_event_page()["items"])
        return [(event["method"], event["result"], event["actorName"]) for event in events]

    def get_method_list(self):
        return self._api.request_json("GET", f"{self.path}/methods")

    def wait_for_method(self, **expected_fields):
        def find_method():
            methods = self.get_method_list()["items"]
            return next((method for method in methods if expected_fields.items() <= method.items()), None)

        return poll_until(find_method)

    def create_method(self, kind, holder, **fields):
        body = {"kind": kind, "label": "Test method", "holderUserId": str(holder.id), **fields}
        return self._api.request_json("POST", f"{self.path}/methods", body)

    def add_password(self, password, holder):
        method = self.create_method("password", holder, password=password)
        return self.wait_for_method(id=method["id"], status="active")

    def delete_method(self, method):
        """Return once the lock has confirmed the removal."""
        self._api.request_json("DELETE", f"/methods/{method['id']}")
        self.wait_for_method_removal(method)

    def wait_for_method_removal(self, method):
        poll_until(lambda: all(item["id"] != method["id"] for item in self.get_method_list()["items"]))
