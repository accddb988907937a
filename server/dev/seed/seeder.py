"""Creates demo homes in the database, the gateway and the simulator."""

import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.context import find_simulator_gateway
from dev.seed.alerts import seed_alerts
from dev.seed.bindings import seed_bindings
from dev.seed.demo_home import HISTORY_DURATION, DemoHome
from dev.seed.devices import seed_devices, seed_extra_switches
from dev.seed.events import seed_events
from dev.seed.guides import seed_guides
from dev.seed.members import seed_members
from dev.seed.methods import seed_methods
from dev.seed.timers import seed_timers
from dev.settings import DEV_GATEWAY_TOKEN
from dev.simulator.device import SimulatedDevice
from dev.simulator.registry import DeviceRegistry
from porchlight.clock import get_current_time
from porchlight.crypto import Keyring, hash_token
from porchlight.database import SessionFactory
from porchlight.devices.models import Device
from porchlight.gateways.models import Gateway
from porchlight.homes.models import Home
from porchlight_gateway.storage.database import GatewayDatabase


class DemoSeeder:
    def __init__(
        self,
        session_factory: SessionFactory,
        keyring: Keyring,
        registry: DeviceRegistry,
        gateway_database: GatewayDatabase,
    ) -> None:
        self._session_factory = session_factory
        self._keyring = keyring
        self._registry = registry
        self._gateway_database = gateway_database

    def seed_once(self) -> None:
        """Seed a new database. For an existing one, recreate the devices of a deleted state directory."""
        with self._session_factory.begin() as session:
            gateway = find_simulator_gateway(session)
            if gateway is None:
                self._seed_home(session, email_suffix="")
                return
            for device in session.scalars(select(Device).filter_by(gateway_id=gateway.id, removed_at=None)):
                if device.hardware_id not in self._registry.devices:
                    self._registry.save_device(
                        SimulatedDevice(type=device.type, hardware_id=device.hardware_id, commissioned=True)
                    )

    def seed_home_copy(self, extra_switch_count: int) -> DemoHome:
        with self._session_factory.begin() as session:
            demo = self._seed_home(session, email_suffix=f".{secrets.token_hex(3)}")
            seed_extra_switches(demo, extra_switch_count)
        return demo

    def _seed_home(self, session: Session, email_suffix: str) -> DemoHome:
        home = Home(name="Flat", time_zone="Europe/Berlin", created_at=get_current_time() - HISTORY_DURATION)
        session.add(home)
        session.flush()
        gateway = find_simulator_gateway(session)
        if gateway is None:
            gateway = Gateway(home_id=home.id, token_hash=hash_token(DEV_GATEWAY_TOKEN))
            session.add(gateway)
            session.flush()

        demo = DemoHome(session, self._keyring, self._registry, self._gateway_database, home)
        seed_devices(demo, gateway.id)
        seed_members(demo, email_suffix)
        seed_methods(demo)
        seed_events(demo)
        seed_bindings(demo)
        seed_guides(demo)
        seed_timers(demo)
        seed_alerts(demo)
        return demo
