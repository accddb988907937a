"""No secret reaches a log or the state directory, which include those of Matter Server."""

import base64

import pytest

from dev.simulator.setup_codes import encode_qr_code
from tests.matter_integration.processes import COMMANDS

PASSWORD = "90817263"
WIFI_PASSWORD = "wifi-secret"
WRONG_PASSCODE = 30817264


def find_leaks(deployment, *secrets):
    """Return the logs and files that hold one of `secrets` as text, base64 or hexadecimal."""
    assert "Starting server: matter-server" in deployment.read_log("gateway")
    contents = {name: deployment.read_log(name).encode() for name in COMMANDS}
    contents |= deployment.read_state_files()
    encodings = [
        encoding
        for secret in (str(secret).encode() for secret in secrets)
        for encoding in (secret, base64.b64encode(secret).rstrip(b"="), secret.hex().encode())
    ]
    return [name for name, content in contents.items() if any(encoding in content for encoding in encodings)]


def test_lock_password_is_not_kept(deployment, lock, virtual_lock, owner):
    lock.add_password(PASSWORD, owner)
    virtual_lock.attempt_unlock(PASSWORD)
    lock.wait_for_events(1)

    assert find_leaks(deployment, PASSWORD) == []


def test_refused_lock_password_is_not_kept(deployment, lock, virtual_lock, owner):
    virtual_lock.call_operation("addVendorCredential", {"kind": "password", "secret": PASSWORD})

    lock.wait_for_method(id=lock.create_method("password", owner, password=PASSWORD)["id"], status="failed")

    assert find_leaks(deployment, PASSWORD) == []


@pytest.mark.parametrize("code_name", ["qrPairingCode", "manualPairingCode"])
def test_setup_code_is_not_kept(api, deployment, virtual_switch, code_name):
    setup_code = virtual_switch.pairing_codes[code_name]

    binding = api.bind_device("switch", setup_code, wifiSsid="Home", wifiPassword=WIFI_PASSWORD)

    assert binding["status"] == "succeeded"
    assert find_leaks(deployment, setup_code, virtual_switch.options["passcode"], WIFI_PASSWORD) == []


def test_refused_setup_code_is_not_kept(api, deployment, virtual_switch):
    setup_code = encode_qr_code(0x8001, virtual_switch.options["discriminator"], WRONG_PASSCODE)

    assert api.bind_device("switch", setup_code)["status"] == "failed"

    assert find_leaks(deployment, setup_code, WRONG_PASSCODE) == []


def test_removed_wifi_password_is_not_kept(deployment, matter_client):
    # The driver sends these two commands only with a Bluetooth adapter.
    matter_client.send_command("set_wifi_credentials", id="test", ssid="Home", credentials=WIFI_PASSWORD)
    assert find_leaks(deployment, WIFI_PASSWORD) != []

    matter_client.send_command("remove_wifi_credentials", id="test")

    assert find_leaks(deployment, WIFI_PASSWORD) == []
