"""Restores a real dump, with the realtime server, the gateway and a simulated lock."""

from dataclasses import replace
from datetime import datetime, timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from porchlight import scheduler
from porchlight.clock import get_current_time
from porchlight.notifications.models import Alert
from porchlight.unlock_methods.jobs import JOBS
from porchlight_gateway import client
from porchlight_gateway.storage import outbox
from tests.bindings.support import bind_device
from tests.restore.support import RestorableServer
from tests.support.backups import dump_database
from tests.support.waiting import wait_until
from tests.unlock_events.support import LogClient, get_values, parse_gap_ranges
from tests.unlock_methods.support import MethodClient, SimulatedDoor, update_membership

HOUR = timedelta(hours=1)


@pytest.fixture
def lock(server):
    return server.add_lock()


@pytest.fixture
def door(live_system, lock):
    return SimulatedDoor(live_system, lock)


@pytest.fixture
def methods(owner_client, lock):
    return MethodClient(owner_client, lock)


@pytest.fixture
def log(owner_client, lock):
    return LogClient(owner_client, f"/devices/{lock.id}/events")


@pytest.fixture
def server(live_system, context, session_factory, finish_restore, factory, owner, owner_client, monkeypatch):
    def finish_restore_and_sign_in():
        finish_restore()
        owner_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {factory.create_token(owner)}"

    monkeypatch.setattr(scheduler, "JOBS", [replace(job, interval_seconds=0.05) for job in JOBS])
    server = RestorableServer(
        live_system, context, factory.session, session_factory, finish_restore_and_sign_in
    )
    server.start_scheduler()
    yield server
    server.stop_scheduler()


def test_each_event_returns_once_with_its_holder(server, door, methods, log, member, membership):
    methods.create_active_password(member)
    door.enter_password()
    dump = server.create_dump()
    door.enter_password()

    server.restore_dump(dump)

    assert get_values(log.list_events(), "actorName") == ["Maya", "Maya"]
    assert len(log.list_gaps()) == 1


def test_events_return_after_each_restore_of_the_same_dump(server, door, log):
    dump = server.create_dump()
    door.enter_password()
    server.restore_dump(dump)
    door.touch_sensor(slot=1)

    server.restore_dump(dump)

    assert get_values(log.list_events(), "method") == ["fingerprint", "password"]


def test_resent_event_raises_no_alert(server, session, door, log):
    dump = server.create_dump()
    door.enter_password()

    server.restore_dump(dump)

    assert get_values(log.list_events(), "result") == ["denied"]
    assert session.scalars(select(Alert)).all() == []


def test_events_of_an_unknown_command_or_a_reused_slot_name_nobody(
    server, door, methods, log, owner, owner_client, member, membership
):
    old_method = methods.create_active_password(member)
    dump = server.create_dump()
    methods.delete_method(old_method["id"])
    methods.wait_for_removal(old_method)
    assert methods.create_active_password(owner)["slot"] == old_method["slot"]
    owner_client.post(f"/devices/{door.lock.id}/unlock")
    door.enter_password()

    server.restore_dump(dump)

    attributions = [(event["method"], event["result"], event["actorName"]) for event in log.list_events()]
    assert attributions == [("password", "success", None), ("remote", "success", None)]


def test_event_past_the_retention_period_is_covered_by_the_gap(server, live_system, monkeypatch, door, log):
    dump = server.create_dump()
    door.enter_password()
    (event,) = wait_until(log.list_events)
    server.wait_for_synchronization()
    gateway_outbox = live_system.gateway_database.outbox
    monkeypatch.setattr(outbox, "RETENTION_PERIOD", -HOUR)
    monkeypatch.setattr(client, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    with patch.object(
        gateway_outbox, "delete_expired_entries", wraps=gateway_outbox.delete_expired_entries
    ) as spy:
        live_system.restart_gateway()
        wait_until(lambda: spy.called)

    server.restore_dump(dump)

    ((start_at, end_at),) = parse_gap_ranges(log.list_gaps())
    assert log.list_events() == []
    assert start_at < datetime.fromisoformat(event["at"]) < end_at


@pytest.mark.parametrize("role", ["member", "admin"])
def test_person_revoked_after_the_dump_cannot_open_the_door(
    server, live_system, factory, door, methods, owner_client, member, membership, role
):
    update_membership(owner_client, membership, role=role)
    methods.create_active_password(member)
    dump = server.create_dump()
    owner_client.delete(f"/memberships/{membership.id}")

    server.restore_dump(dump)

    assert factory.create_client(member).post(f"/devices/{door.lock.id}/unlock").status_code == 403
    assert "unlock" not in live_system.get_received_commands(door.lock)
    assert door.enter_password() == "denied"


def test_window_narrowed_after_the_dump_stays_on_the_lock(
    server, door, methods, owner_client, member, membership
):
    methods.create_active_password(member)
    dump = server.create_dump()
    update_membership(owner_client, membership, accessStart=get_current_time() + HOUR)

    server.restore_dump(dump)

    assert door.enter_password() == "denied"


def test_password_with_an_unconfirmed_window_in_the_dump_is_disabled(
    server, settings, door, methods, owner_client, member, membership
):
    methods.create_active_password(member)
    server.stop_scheduler()
    update_membership(owner_client, membership, accessEnd=get_current_time() + HOUR)
    dump = dump_database(settings.database_url)
    update_membership(owner_client, membership, accessEnd=get_current_time() - HOUR)
    server.start_scheduler()

    server.restore_dump(dump)

    assert door.enter_password() == "denied"


@pytest.mark.parametrize("role", ["member", "admin"])
def test_password_of_a_suspended_person_keeps_working(
    server, door, methods, owner_client, member, membership, role
):
    update_membership(owner_client, membership, role=role)
    method = methods.create_active_password(member)

    server.restore_dump(server.create_dump())

    assert door.enter_password() == "success"
    assert not methods.get_method(method["id"])["isDisablePending"]


@pytest.mark.parametrize("confirmation", [{"accessEnd": None}, {"role": "admin"}])
def test_confirmed_admin_unlocks_remotely_and_keeps_the_password(
    server, factory, door, methods, owner_client, member, membership, confirmation
):
    update_membership(owner_client, membership, role="admin")
    methods.create_active_password(member)
    server.restore_dump(server.create_dump())

    update_membership(owner_client, membership, **confirmation)

    server.wait_for_synchronization()
    assert factory.create_client(member).post(f"/devices/{door.lock.id}/unlock").status_code == 200
    assert door.enter_password() == "success"


def test_window_set_after_the_restore_reaches_the_lock(
    server, door, methods, owner_client, member, membership
):
    methods.create_active_password(member)
    server.restore_dump(server.create_dump())

    update_membership(owner_client, membership, accessEnd=get_current_time() - HOUR)

    server.wait_for_synchronization()
    assert door.enter_password() == "denied"


def test_lock_added_after_the_dump_can_be_added_again_after_a_reset(
    server, live_system, owner_client, home, lock
):
    dump = server.create_dump()
    new_lock = live_system.get_simulated_device(server.add_lock())
    server.restore_dump(dump)

    live_system.update_simulated_device(new_lock, commissioned=False)

    assert bind_device(owner_client, home, new_lock.setup_code)["status"] == "succeeded"
