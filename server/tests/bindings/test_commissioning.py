"""Bindings through the real gateway and the simulated driver."""

from datetime import timedelta

import pytest
from sqlalchemy import text

from dev.simulator.commissioning import MISSING_WIFI_SSID, REJECTED_WIFI_PASSWORD
from porchlight.bindings import service
from tests.bindings.support import (
    QR_CODE,
    bind_device,
    list_devices,
    post_binding,
    validate_code,
    wait_for_outcome,
)
from tests.support.waiting import wait_until


def test_bound_lock_comes_online_without_a_room(owner_client, home, new_lock):
    binding = bind_device(owner_client, home, new_lock.setup_code)

    wait_until(lambda: list_devices(owner_client, home)[0]["online"])
    (device,) = list_devices(owner_client, home)
    assert (binding["status"], binding["deviceId"], binding["error"]) == ("succeeded", device["id"], None)
    assert (device["hardwareId"], device["roomId"], device["battery"]) == (new_lock.hardware_id, None, 77)


def test_typed_manual_code_reaches_the_driver_as_digits(owner_client, home, new_lock):
    typed_code = f" {new_lock.manual_code[:4]}-{new_lock.manual_code[4:]} "

    assert bind_device(owner_client, home, typed_code)["status"] == "succeeded"


def test_wifi_credentials_arrive_byte_for_byte(owner_client, home, new_lock):
    ssid, password = "Ana\u2019s & Bo's 🏠 ", '  cafe\u0301 "\\ word '

    bind_device(owner_client, home, new_lock.setup_code, wifiSsid=ssid, wifiPassword=password)

    assert (new_lock.wifi_ssid, new_lock.wifi_password) == (ssid, password)


def test_finished_binding_stores_no_secret(owner_client, home, new_lock, session):
    bind_device(owner_client, home, new_lock.setup_code, wifiSsid="Home", wifiPassword="wifi-secret")

    rows, encrypted_message = session.execute(
        text("SELECT b::text || c::text, c.encrypted_message FROM bindings b JOIN commands c USING (id)")
    ).one()
    assert encrypted_message is None
    assert "wifi-secret" not in rows
    assert new_lock.setup_code not in rows


def test_other_members_are_told_of_the_new_device(owner_client, home, new_lock, factory, live_system):
    phone = live_system.connect_phone(factory.create_token(factory.create_member(home)))

    bind_device(owner_client, home, new_lock.setup_code)

    assert phone.receive_message("home.changed")["data"] == {"resource": "devices"}


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_stage"),
    [
        ({"wifiSsid": "Home", "wifiPassword": REJECTED_WIFI_PASSWORD}, "wrong_wifi_password", "connecting"),
        ({"wifiSsid": MISSING_WIFI_SSID}, "network_not_found", "connecting"),
        ({"type": "switch"}, "wrong_device_type", "configuring"),
        ({"setupCode": QR_CODE}, "device_not_found", "discovering"),
    ],
)
def test_failure_names_its_cause_and_reserves_nothing(
    owner_client, home, new_lock, fields, expected_code, expected_stage
):
    binding = bind_device(owner_client, home, new_lock.setup_code, **fields)

    assert (binding["status"], binding["deviceId"]) == ("failed", None)
    assert (binding["error"]["code"], binding["stage"]) == (expected_code, expected_stage)
    assert list_devices(owner_client, home) == []
    assert bind_device(owner_client, home, new_lock.setup_code)["status"] == "succeeded"


def test_timeout_reserves_nothing(owner_client, home, new_lock, live_system, monkeypatch):
    live_system.update_simulated_device(new_lock, drop_replies=True)
    with monkeypatch.context() as patch:
        patch.setattr(service, "BINDING_TIMEOUT", timedelta(milliseconds=200))
        binding = bind_device(owner_client, home, new_lock.setup_code)
    live_system.update_simulated_device(new_lock, drop_replies=False)

    assert binding["error"] == {"code": "timeout", "message": "The device did not respond in time"}
    assert bind_device(owner_client, home, new_lock.setup_code)["status"] == "succeeded"


@pytest.mark.parametrize("code_form", ["setup_code", "manual_code"])
@pytest.mark.parametrize("send_request", [validate_code, post_binding])
@pytest.mark.usefixtures("shared_gateway")
def test_bound_code_is_refused_in_either_form(owner_client, home, other, new_lock, code_form, send_request):
    bind_device(owner_client, home, new_lock.setup_code)

    response = send_request(other.client, other.home, getattr(new_lock, code_form))

    assert response.status_code == 409
    assert response.json == {"code": "already_bound", "message": "Already bound to another home"}
    assert [command.type for command in new_lock.commands] == ["commission"]


def test_code_of_the_homes_own_device_has_its_own_error(owner_client, home, new_lock):
    bind_device(owner_client, home, new_lock.setup_code)

    assert validate_code(owner_client, home, new_lock.manual_code).json["code"] == "already_in_home"


def test_homes_own_device_is_recognized_under_another_code(owner_client, home, new_lock, live_system):
    bind_device(owner_client, home, new_lock.setup_code)
    live_system.update_simulated_device(new_lock, commissioned=False, passcode=20202021)

    assert bind_device(owner_client, home, new_lock.setup_code)["error"]["code"] == "already_in_home"


@pytest.mark.usefixtures("shared_gateway")
def test_two_homes_binding_one_device_at_once_give_one_success(
    owner_client, home, other, new_lock, live_system
):
    live_system.update_simulated_device(new_lock, command_delay_ms=500)
    responses = {
        owner_client: post_binding(owner_client, home, new_lock.setup_code),
        other.client: post_binding(other.client, other.home, new_lock.manual_code),
    }

    errors = [
        wait_for_outcome(client, response.json["id"])["error"]
        if response.status_code == 202
        else response.json
        for client, response in responses.items()
    ]

    assert [error["message"] for error in errors if error] == ["Already bound to another home"]
    assert len(list_devices(owner_client, home) + list_devices(other.client, other.home)) == 1
    assert new_lock.commissioned
