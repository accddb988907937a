from dataclasses import replace
from types import SimpleNamespace

import pytest

from dev.simulator import commissioning
from dev.simulator.device import SimulatedDevice
from porchlight.gateways.service import find_home_gateway
from tests.support.waiting import wait_until


@pytest.fixture
def new_lock(live_system, owner_client, home, monkeypatch):
    """A factory-new simulated lock within reach of the connected gateway of `home`."""
    monkeypatch.setattr(commissioning, "STAGE_DURATION_SECONDS", 0)
    lock = SimulatedDevice(type="lock", battery=77)
    live_system.call_on_loop(live_system.registry.save_device, lock)
    wait_until(lambda: owner_client.get(f"/homes/{home.id}/gateway").json["status"] == "connected")
    return lock


@pytest.fixture
def other(factory):
    """Another home and its owner's client."""
    user = factory.create_user()
    return SimpleNamespace(home=factory.create_home(user), client=factory.create_client(user))


@pytest.fixture
def shared_gateway(app, context, home):
    """Makes every home bind through the gateway of `home`."""
    app.extensions["server_context"] = replace(
        context, find_gateway=lambda session, _home_id: find_home_gateway(session, home.id)
    )
