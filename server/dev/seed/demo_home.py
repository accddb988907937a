"""The rows of one demo home, and what each seed step needs to add more."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from dev.simulator.registry import DeviceRegistry
from porchlight.auth.models import User
from porchlight.crypto import Keyring
from porchlight.devices.models import Device
from porchlight.homes.models import Home
from porchlight.rooms.models import Room
from porchlight.unlock_methods.models import UnlockMethod
from porchlight_gateway.storage.database import GatewayDatabase

HISTORY_DURATION = timedelta(days=61)


@dataclass
class DemoHome:
    """Users and devices are keyed by name, methods by label."""

    session: Session
    keyring: Keyring
    registry: DeviceRegistry
    gateway_database: GatewayDatabase
    home: Home
    rooms: dict[UUID, Room] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)
    devices: dict[str, Device] = field(default_factory=dict)
    methods: dict[str, UnlockMethod] = field(default_factory=dict)
