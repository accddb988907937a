"""The causes for which a binding is refused or fails, and their messages."""

from typing import Literal

from porchlight.errors import ConflictError

BindingErrorCode = Literal[
    "no_gateway",
    "already_bound",
    "already_in_home",
    "binding_in_progress",
    "device_not_found",
    "wrong_setup_code",
    "wrong_device_type",
    "unsupported",
    "wifi_required",
    "open_network",
    "no_bluetooth",
    "network_not_found",
    "wrong_wifi_password",
    "timeout",
    "refused",
]

ERROR_MESSAGES: dict[BindingErrorCode, str] = {
    "no_gateway": "No Porchlight hub is connected",
    "already_bound": "Already bound to another home",
    "already_in_home": "This device is already in this home",
    "binding_in_progress": "This device is already being added",
    "device_not_found": "Device not found",
    "wrong_setup_code": "The device did not accept this code",
    "wrong_device_type": "This is a different type of device",
    "unsupported": "The Porchlight hub cannot add this device",
    "wifi_required": "This device is not on your Wi-Fi yet",
    "open_network": "The Porchlight hub can only use a Wi-Fi network that has a password",
    "no_bluetooth": "The Porchlight hub needs Bluetooth to set up this device",
    "network_not_found": "Wi-Fi network not found",
    "wrong_wifi_password": "Wrong Wi-Fi password",
    "timeout": "The device did not respond in time",
    "refused": "The device could not be added",
}


def create_binding_error(code: BindingErrorCode) -> ConflictError:
    return ConflictError(code, ERROR_MESSAGES[code])
