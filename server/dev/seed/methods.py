"""The demo home's unlock methods, stored on the server, the gateway and the simulated locks."""

from typing import NamedTuple

from dev.seed.demo_home import DemoHome
from dev.simulator.device import Credential
from porchlight.unlock_methods.creation import hash_password
from porchlight.unlock_methods.models import MethodStatus, UnlockMethod
from porchlight_gateway.protocol.base import MethodKind


class DemoMethod(NamedTuple):
    lock_name: str
    kind: MethodKind
    label: str
    holder_name: str | None
    password: str | None = None
    status: MethodStatus = "active"
    creator_name: str = "Alex"


DEMO_METHODS = [
    DemoMethod("Front door", "fingerprint", "Right thumb", "Maya"),
    DemoMethod("Front door", "fingerprint", "Left index", "Alex"),
    DemoMethod("Front door", "card", "Blue fob", "Sam"),
    DemoMethod("Front door", "password", "Cleaner", None, "246810", creator_name="Sam"),
    DemoMethod("Front door", "password", "Guest code", "Jo", "975310", "deleted"),
    DemoMethod("Garden gate", "password", "Gate code", "Sam", "135790"),
]


def seed_methods(demo: DemoHome) -> None:
    for slot, demo_method in enumerate(DEMO_METHODS, start=1):
        lock = demo.devices[demo_method.lock_name]
        method = UnlockMethod(
            device_id=lock.id,
            kind=demo_method.kind,
            label=demo_method.label,
            holder_user_id=demo.users[demo_method.holder_name].id if demo_method.holder_name else None,
            slot=slot,
            status=demo_method.status,
            is_confirmed=True,
            is_on_lock=demo_method.status == "active",
            password_hash=hash_password(demo.keyring, lock.id, demo_method.password),
            created_by_user_id=demo.users[demo_method.creator_name].id,
            created_at=demo.home.created_at,
        )
        demo.session.add(method)
        demo.session.flush()
        demo.methods[method.label] = method
        if method.status == "active":
            demo.gateway_database.slots.assign_slot(lock.id, slot, method.id)
            simulated_lock = demo.registry.devices[lock.hardware_id]
            simulated_lock.credentials[slot] = Credential(kind=method.kind, password=demo_method.password)
            demo.registry.save_device(simulated_lock)
