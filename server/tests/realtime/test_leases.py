from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight.gateways import leases
from porchlight.gateways.connections import open_connection
from porchlight.gateways.leases import LEASE_DURATION, close_expired_connections, renew_leases
from porchlight.gateways.service import find_home_gateway
from tests.support.waiting import wait_until


@pytest.fixture(autouse=True)
def shorten_renewal_interval(monkeypatch):
    monkeypatch.setattr(leases, "LEASE_RENEWAL_INTERVAL_SECONDS", 0.05)


@pytest.fixture
def gateway(session, home):
    return find_home_gateway(session, home.id)


@pytest.mark.parametrize(
    ("elapsed_time", "expected_state"),
    [(LEASE_DURATION - timedelta(seconds=1), ("connected", True)), (LEASE_DURATION, ("disconnected", False))],
)
def test_connection_that_was_never_closed_ends_with_its_lease(
    session, factory, home, owner_client, time_machine, elapsed_time, expected_state
):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    lock = factory.create_lock(home)
    open_connection(session, factory.gateway_tokens[home.id])
    session.commit()
    time_machine.shift(elapsed_time)

    close_expired_connections(session)

    assert (owner_client.get(f"/homes/{home.id}/gateway").json["status"], lock.online) == expected_state


def test_superseded_connection_does_not_renew_its_successors_lease(session, factory, home, gateway):
    superseded_connection = open_connection(session, factory.gateway_tokens[home.id])
    open_connection(session, factory.gateway_tokens[home.id])
    gateway.last_seen_at -= LEASE_DURATION
    session.commit()

    renew_leases(session, [superseded_connection])
    close_expired_connections(session)

    assert gateway.connection_id is None


def test_realtime_renews_the_lease_of_an_idle_socket(live_system, session, gateway):
    lock = live_system.add_lock()
    expired_time = gateway.last_seen_at = get_current_time() - LEASE_DURATION
    session.commit()

    wait_until(lambda: session.refresh(gateway) or gateway.last_seen_at > expired_time)
    close_expired_connections(session)

    assert lock.online is True


def test_gateway_reconnects_when_the_lease_of_its_open_socket_expires(live_system, session, gateway):
    lock = live_system.add_lock()
    gateway.last_seen_at = get_current_time() - LEASE_DURATION

    close_expired_connections(session)

    assert lock.online is False
    wait_until(lambda: session.refresh(lock) or lock.online)
