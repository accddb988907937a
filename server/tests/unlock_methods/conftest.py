from dataclasses import replace

import pytest

from porchlight import scheduler
from porchlight.unlock_methods.jobs import JOBS
from tests.unlock_methods.support import MethodClient, SimulatedDoor


@pytest.fixture
def door(live_system, context, session_factory, monkeypatch):
    """A simulated lock, with the synchronization job running."""
    monkeypatch.setattr(scheduler, "JOBS", [replace(job, interval_seconds=0.05) for job in JOBS])
    job_scheduler = scheduler.Scheduler(context, session_factory)
    lock = live_system.add_lock()
    job_scheduler.start()
    yield SimulatedDoor(live_system, lock)
    job_scheduler.stop()


@pytest.fixture
def lock(request, factory, home):
    """The lock of `door` in a test that uses it, and otherwise a row without a gateway process."""
    if "door" in request.fixturenames:
        return request.getfixturevalue("door").lock
    return factory.create_lock(home)


@pytest.fixture
def methods(owner_client, lock):
    return MethodClient(owner_client, lock)


@pytest.fixture
def member(factory):
    return factory.create_user(display_name="Maya")


@pytest.fixture
def membership(factory, home, member, lock):
    return factory.create_membership(home, member, granted_lock_ids=[lock.id])
