"""The bindings of the demo home's devices, and factory-new devices to add."""

from typing import get_args

from dev.seed.demo_home import DemoHome
from dev.simulator.device import SimulatedDevice
from porchlight.bindings.models import Binding
from porchlight.bindings.setup_codes import hash_setup_code, parse_setup_code
from porchlight_gateway.protocol.base import DeviceType


def seed_bindings(demo: DemoHome) -> None:
    for device in demo.devices.values():
        if device.removed_at is None:
            setup_code = parse_setup_code(demo.registry.devices[device.hardware_id].setup_code)
            binding = Binding(
                id=device.id,
                home_id=device.home_id,
                device_type=device.type,
                setup_code_hash=hash_setup_code(demo.keyring, setup_code),
                status="succeeded",
                stage="configuring",
            )
            demo.session.merge(binding)

    unbound_types = {device.type for device in demo.registry.devices.values() if not device.commissioned}
    for device_type in get_args(DeviceType):
        if device_type not in unbound_types:
            demo.registry.save_device(SimulatedDevice(type=device_type))
