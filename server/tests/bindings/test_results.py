"""How the server treats the messages of scripted gateways."""

import pytest

from porchlight.bindings.service import BINDING_TIMEOUT
from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from tests.bindings.support import QR_CODE, list_devices, post_binding, wait_for_outcome
from tests.support.waiting import wait_until


@pytest.fixture
def gateway(live_system, other):
    """The scripted gateway of `other.home`."""
    return live_system.connect_scripted_gateway(other.home)


@pytest.fixture
def binding_id(gateway, other):
    return post_binding(other.client, other.home, QR_CODE.lower()).json["id"]


def send_result(gateway, binding_id, **fields):
    gateway.send_message({"type": "command.result", "commandId": binding_id} | fields)


def send_stage(gateway, binding_id, stage):
    """Return once the server has handled the message."""
    gateway.send_message({"type": "commissioning.progress", "commandId": binding_id, "stage": stage})
    gateway.send_message({"type": "heartbeat", "reachableDeviceIds": []})
    gateway.receive_message("heartbeat.ack")


def receive_removed_device_ids(gateway):
    return wait_until(lambda: gateway.receive_message("bindings")["removedDeviceIds"])


def test_command_carries_the_normalized_code(gateway, binding_id):
    command = gateway.receive_message("command")

    assert (command["id"], command["action"]["setupCode"]) == (binding_id, QR_CODE)


def test_pending_binding_shows_the_running_stage(gateway, other, binding_id):
    send_stage(gateway, binding_id, "connecting")

    binding = other.client.get(f"/bindings/{binding_id}").json
    assert (binding["status"], binding["stage"]) == ("pending", "connecting")


def test_another_gateway_cannot_change_a_binding(live_system, factory, other, binding_id):
    foreign_gateway = live_system.connect_scripted_gateway(factory.create_home())

    send_result(foreign_gateway, binding_id, hardwareId="A")
    send_stage(foreign_gateway, binding_id, "connecting")

    binding = other.client.get(f"/bindings/{binding_id}").json
    assert (binding["status"], binding["stage"]) == ("pending", "discovering")


@pytest.mark.parametrize(
    ("device_error", "expected_code"),
    [
        ("wrong_setup_code", "wrong_setup_code"),
        ("wifi_required", "wifi_required"),
        ("open_network", "open_network"),
        ("no_bluetooth", "no_bluetooth"),
        ("unsupported", "unsupported"),
        ("offline", "refused"),
        pytest.param(None, "refused", id="success without a hardware id"),
    ],
)
def test_device_error_becomes_the_cause(gateway, other, binding_id, device_error, expected_code):
    send_result(gateway, binding_id, error=device_error)

    assert wait_for_outcome(other.client, binding_id)["error"]["code"] == expected_code


def test_hardware_of_another_home_is_refused_and_unpaired(gateway, other, binding_id, factory, home):
    send_result(gateway, binding_id, hardwareId=factory.create_lock(home).hardware_id)

    assert wait_for_outcome(other.client, binding_id)["error"]["code"] == "already_bound"
    assert receive_removed_device_ids(gateway) == [binding_id]


def test_two_gateways_reporting_one_device_give_one_success(
    gateway, other, binding_id, live_system, factory, owner, owner_client
):
    second_home = factory.create_home(owner)
    second_gateway = live_system.connect_scripted_gateway(second_home)
    second_binding_id = post_binding(owner_client, second_home).json["id"]

    send_result(gateway, binding_id, hardwareId="A")
    send_result(second_gateway, second_binding_id, hardwareId="A")

    bindings = [wait_for_outcome(other.client, binding_id), wait_for_outcome(owner_client, second_binding_id)]
    assert [binding["error"]["code"] for binding in bindings if binding["error"]] == ["already_bound"]
    assert len(list_devices(other.client, other.home) + list_devices(owner_client, second_home)) == 1


def test_result_after_the_timeout_adds_no_device(gateway, other, binding_id, time_machine):
    time_machine.move_to(get_current_time() + BINDING_TIMEOUT)
    assert wait_for_outcome(other.client, binding_id)["error"]["code"] == "timeout"
    assert receive_removed_device_ids(gateway) == [binding_id]

    send_result(gateway, binding_id, hardwareId="A")
    send_stage(gateway, binding_id, "configuring")

    assert list_devices(other.client, other.home) == []


def test_home_deleted_during_a_binding_gets_no_device(gateway, other, binding_id, session):
    other.client.delete(f"/homes/{other.home.id}")

    send_result(gateway, binding_id, hardwareId="A")

    assert receive_removed_device_ids(gateway) == [binding_id]
    assert session.get(Device, binding_id) is None
