"""The demo home's rooms and devices, bound to simulated devices."""

from datetime import timedelta
from uuid import UUID

from dev.seed.demo_home import DemoHome
from dev.simulator.device import SimulatedDevice
from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.devices.state import apply_reports
from porchlight.rooms.models import Room
from porchlight_gateway.protocol.state import DeviceReport
from porchlight_gateway.storage.binding_table import Binding

REMOVED_LOCK_NAME = "Old back door"
REMOVED_LOCK_AGE = timedelta(days=40)


def seed_devices(demo: DemoHome, gateway_id: UUID) -> None:
    devices_by_room = {
        "Hallway": {
            "Front door": SimulatedDevice(type="lock", battery=82),
            "Ceiling light": SimulatedDevice(type="switch", power=True),
        },
        "Courtyard": {
            "Garden gate": SimulatedDevice(type="lock", battery=34),
            "Porch light": SimulatedDevice(type="switch"),
        },
        "Office": {"Desk lamp": SimulatedDevice(type="switch", power=True)},
        "Bedroom": {"Bedside lamp": SimulatedDevice(type="switch")},
    }
    for sort_order, (room_name, devices) in enumerate(devices_by_room.items()):
        room = Room(home_id=demo.home.id, name=room_name, sort_order=sort_order)
        demo.session.add(room)
        demo.session.flush()
        demo.rooms[room.id] = room
        for name, simulated_device in devices.items():
            device = _add_device(demo, gateway_id, name, simulated_device)
            device.room_id = room.id
            _bind_device(demo, device, simulated_device)

    removed_lock = _add_device(demo, gateway_id, REMOVED_LOCK_NAME, SimulatedDevice(type="lock"))
    removed_lock.removed_at = removed_lock.last_seen_at = get_current_time() - REMOVED_LOCK_AGE


def seed_extra_switches(demo: DemoHome, switch_count: int) -> None:
    gateway_id = demo.devices["Front door"].gateway_id
    for switch_number in range(1, switch_count + 1):
        simulated_switch = SimulatedDevice(type="switch")
        switch = _add_device(demo, gateway_id, f"Light {switch_number}", simulated_switch)
        _bind_device(demo, switch, simulated_switch)


def _add_device(demo: DemoHome, gateway_id: UUID, name: str, simulated_device: SimulatedDevice) -> Device:
    device = Device(
        home_id=demo.home.id,
        gateway_id=gateway_id,
        type=simulated_device.type,
        name=name,
        hardware_id=simulated_device.hardware_id,
        created_at=demo.home.created_at,
    )
    demo.session.add(device)
    demo.session.flush()
    demo.devices[name] = device
    return device


def _bind_device(demo: DemoHome, device: Device, simulated_device: SimulatedDevice) -> None:
    simulated_device.commissioned = True
    demo.registry.save_device(simulated_device)
    demo.gateway_database.bindings.add_binding(Binding(device.id, device.hardware_id))
    report = DeviceReport(device_id=device.id, state=simulated_device.get_state())
    apply_reports(demo.session, device.gateway_id, [report])
