import pytest
from sqlalchemy import select

from porchlight.devices.state import apply_reports
from porchlight.members.models import Membership
from porchlight.members.revocation import revoke_membership
from porchlight_gateway.protocol.state import DeviceReport, DeviceState
from tests.unlock_events.conftest import frozen_clock, ingest_entries, lock, other_lock  # noqa: F401


@pytest.fixture
def run_transaction(session_factory):
    """Call a service or a job in a new session, as a server process does."""

    def run_transaction(service, *args):
        with session_factory() as session:
            service(session, *args)
            session.commit()

    return run_transaction


@pytest.fixture
def report_state(run_transaction):
    def report_state(device, **fields):
        report = DeviceReport(device_id=device.id, state=DeviceState(**{"online": True} | fields))
        run_transaction(apply_reports, device.gateway_id, [report])

    return report_state


@pytest.fixture
def admin(factory, home):
    return factory.create_member(home, "admin")


@pytest.fixture
def admin_client(factory, admin):
    return factory.create_client(admin)


@pytest.fixture
def revoke_admin(session, admin):
    def revoke_admin():
        revoke_membership(session, session.scalar(select(Membership).filter_by(user_id=admin.id)))
        session.commit()

    return revoke_admin
