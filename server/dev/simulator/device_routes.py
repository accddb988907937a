"""The control API's routes for simulated devices."""

from typing import Any

from flask import Blueprint, abort, request
from pydantic import Field

from dev.simulator.device import PRODUCT_IDS, Credential, SimulatedDevice
from dev.simulator.driver import SimulatedDriver
from dev.simulator.registry import DeviceRegistry
from dev.simulator.setup_codes import TEST_VENDOR_ID
from porchlight.errors import ConflictError
from porchlight.schemas import RequestBody
from porchlight_gateway.protocol.base import Bolt, DeviceType, LockMode
from porchlight_gateway.protocol.events import EventMethod
from porchlight_gateway.protocol.state import LockCapabilities

JsonObject = dict[str, Any]


class CreateDeviceBody(RequestBody):
    type: DeviceType


class UpdateDeviceBody(RequestBody):
    """Only the fields that the request names are applied."""

    online: bool = True
    battery: int | None = None
    bolt: Bolt | None = None
    mode: LockMode = "normal"
    jammed: bool = False
    power: bool = False
    capabilities: LockCapabilities | None = None
    clock_offset_seconds: float = 0
    command_delay_ms: int = Field(default=0, ge=0)
    reply_delay_ms: int = Field(default=0, ge=0)
    drop_replies: bool = False


class UnlockAttemptBody(RequestBody):
    method: EventMethod
    password: str | None = None
    slot: int | None = None
    attempt_count: int = Field(default=1, ge=1, le=10_000)


def create_device_blueprint(registry: DeviceRegistry, driver: SimulatedDriver) -> Blueprint:
    blueprint = Blueprint("devices", __name__)

    def require_device(hardware_id: str) -> SimulatedDevice:
        return registry.devices.get(hardware_id) or abort(404)

    def serialize_device(device: SimulatedDevice) -> JsonObject:
        return device.model_dump(mode="json", exclude={"events"}) | {
            "vendorId": TEST_VENDOR_ID,
            "productId": PRODUCT_IDS[device.type],
            "enrolling": driver.is_enrolling(device.hardware_id),
        }

    @blueprint.get("/devices")
    def list_devices() -> JsonObject:
        return {"items": [serialize_device(device) for device in registry.devices.values()]}

    @blueprint.post("/devices")
    def create_device() -> tuple[JsonObject, int]:
        device = SimulatedDevice(type=CreateDeviceBody.model_validate(request.json).type)
        registry.save_device(device)
        return serialize_device(device), 201

    @blueprint.get("/devices/<hardware_id>")
    def get_device(hardware_id: str) -> JsonObject:
        return serialize_device(require_device(hardware_id))

    @blueprint.patch("/devices/<hardware_id>")
    def update_device(hardware_id: str) -> JsonObject:
        device = require_device(hardware_id)
        body = UpdateDeviceBody.model_validate(request.json)
        for field in body.model_fields_set:
            setattr(device, field, getattr(body, field))
        registry.save_and_report(device)
        return serialize_device(device)

    @blueprint.post("/devices/<hardware_id>/unlock-attempts")
    def attempt_unlock(hardware_id: str) -> JsonObject:
        device = require_device(hardware_id)
        body = UnlockAttemptBody.model_validate(request.json)
        results = [
            device.attempt_unlock(body.method, password=body.password, slot=body.slot)
            for _ in range(body.attempt_count)
        ]
        registry.save_and_report(device)
        return {"result": results[-1]}

    @blueprint.post("/devices/<hardware_id>/enrollment-scans")
    def scan_credential(hardware_id: str) -> JsonObject:
        device = require_device(hardware_id)
        if not driver.is_enrolling(hardware_id):
            raise ConflictError("not_enrolling", f"Device {hardware_id} has no enrollment in progress")
        driver.scan_credential(hardware_id)
        return serialize_device(device)

    @blueprint.put("/devices/<hardware_id>/credentials/<int(min=1, max=65535):slot>")
    def set_credential(hardware_id: str, slot: int) -> JsonObject:
        device = require_device(hardware_id)
        device.credentials[slot] = Credential.model_validate(request.json)
        driver.report_credentials_change(device)
        return serialize_device(device)

    @blueprint.delete("/devices/<hardware_id>/credentials/<int:slot>")
    def delete_credential(hardware_id: str, slot: int) -> JsonObject:
        device = require_device(hardware_id)
        device.credentials.pop(slot, None)
        driver.report_credentials_change(device)
        return serialize_device(device)

    return blueprint
