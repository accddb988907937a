"""Clients for one lock's methods and for its simulated door."""

from datetime import timedelta

from sqlalchemy import select

from dev.simulator.device import LOCK_CAPABILITIES, Credential
from dev.simulator.driver import REQUIRED_SCAN_COUNTS
from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from tests.support.waiting import wait_until

PASSWORD = "012345"
ALL_STATUSES = ["pending", "active", "failed", "deleted"]
LOCAL_ENROLLMENT = LOCK_CAPABILITIES.model_copy(update={"local_enrollment_kinds": ["fingerprint"]})
LATE_REPLY_DELAY_MS = 61_000


class MethodClient:
    def __init__(self, client, lock):
        self._client = client
        self._path = f"/devices/{lock.id}/methods"

    def post_method(self, kind="password", holder=None, **fields):
        body = {"kind": kind, "label": "Door code", "holderUserId": holder.id if holder else None}
        if kind == "password":
            body["password"] = PASSWORD
        return self._client.post(self._path, json=body | fields)

    def create_method(self, kind="password", holder=None, **fields):
        response = self.post_method(kind, holder, **fields)
        assert response.status_code == 201, response.json
        return response.json

    def create_active_password(self, holder=None, **fields):
        return self.wait_for_method(self.create_method(holder=holder, **fields), status="active")

    def delete_method(self, method_id):
        return self._client.delete(f"/methods/{method_id}")

    def get_list(self, **query):
        return self._client.get(self._path, query_string=query).json

    def list_methods(self, **query):
        return self.get_list(**query)["items"]

    def get_method(self, method_id):
        return next(item for item in self.list_methods(status=ALL_STATUSES) if item["id"] == str(method_id))

    def wait_for_method(self, method, **expected_fields):
        wait_until(lambda: expected_fields.items() <= self.get_method(method["id"]).items())
        return self.get_method(method["id"])

    def wait_for_removal(self, method, status="deleted"):
        return self.wait_for_method(method, status=status, isRemovalPending=False)


class SimulatedDoor:
    def __init__(self, live_system, lock):
        self.lock = lock
        self._system = live_system

    def enter_password(self, password=PASSWORD):
        return self._system.attempt_unlock(self.lock, "password", password=password)

    def touch_sensor(self, slot):
        return self._system.attempt_unlock(self.lock, "fingerprint", slot=slot)

    def update_lock(self, **fields):
        self._system.update_simulated_device(self.lock, **fields)

    def get_credentials(self):
        return dict(self._system.get_simulated_device(self.lock).credentials)

    def add_vendor_credential(self, slot, kind="fingerprint", password=None):
        credential = Credential(kind=kind, password=password)
        self._system.set_credentials(self.lock, self.get_credentials() | {slot: credential})

    def set_enabled_in_vendor_app(self, slot, *, is_enabled):
        credential = self.get_credentials()[slot].model_copy(update={"enabled": is_enabled})
        self._system.set_credentials(self.lock, self.get_credentials() | {slot: credential})

    def is_enrolling(self):
        return self._system.driver.is_enrolling(self.lock.hardware_id)

    def scan_finger(self, scan_count=REQUIRED_SCAN_COUNTS["fingerprint"]):
        wait_until(self.is_enrolling)
        for _ in range(scan_count):
            self._system.call_on_loop(self._system.driver.scan_credential, self.lock.hardware_id)

    def wait_for_slot(self, slot, *, is_enabled):
        wait_until(lambda: self.get_credentials()[slot].enabled == is_enabled)

    def list_slot_entries(self):
        return self._system.call_on_loop(self._system.gateway_database.slots.list_entries, self.lock.id)

    def wait_for_stored_window(self, *, end):
        wait_until(lambda: [entry.window.end for entry in self.list_slot_entries()] == [end])


def pass_deadline(time_machine):
    time_machine.move_to(get_current_time() + timedelta(seconds=61))


def list_command_types(session):
    return session.scalars(select(Command.type).order_by(Command.id)).all()


def update_membership(client, membership, **fields):
    response = client.patch(f"/memberships/{membership.id}", json=fields)
    assert response.status_code == 200, response.json
