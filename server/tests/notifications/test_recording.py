from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from porchlight.devices.state import apply_reports
from porchlight.notifications.causes import describe_jam
from porchlight.notifications.recording import record_alerts
from porchlight_gateway.protocol.state import DeviceReport, DeviceState
from tests.notifications.support import list_kinds
from tests.support.database import wait_for_blocked_transaction
from tests.unlock_events.support import HOUR, NOW, build_event


@pytest.fixture
def alert_statements(session):
    """Collects the statements that write alerts or that load a home's time zone on its own."""
    statements = []

    def record_statement(statement, **_):
        if "alerts" in statement or ("homes" in statement and "FOR NO KEY UPDATE" not in statement):
            statements.append(statement)

    event.listen(session.bind, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(session.bind, "before_cursor_execute", record_statement)


def test_alert_rolls_back_with_its_cause(session, lock, report_state, owner_client):
    report = DeviceReport(device_id=lock.id, state=DeviceState(online=True, battery=15))
    apply_reports(session, lock.gateway_id, [report])
    session.rollback()
    assert list_kinds(owner_client) == []

    report_state(lock, battery=15)

    assert list_kinds(owner_client) == ["low_battery"]


def test_concurrent_transactions_raise_one_alert(session, lock, run_transaction, owner_client):
    causes = [describe_jam(lock, NOW)]
    record_alerts(session, causes, NOW)

    with ThreadPoolExecutor() as executor:
        second_transaction = executor.submit(run_transaction, record_alerts, causes, NOW)
        wait_for_blocked_transaction(session)
        session.commit()
        second_transaction.result()

    assert list_kinds(owner_client) == ["lock_jammed"]


def test_other_homes_receive_no_alert(factory, home, report_state, owner_client):
    report_state(factory.create_lock(factory.create_home()), battery=5, jammed=True)

    assert list_kinds(owner_client) == []


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [({"bolt": "unlocked", "battery": 80}, 0), ({"battery": 5, "jammed": True}, 1)],
)
def test_state_report_runs_at_most_one_alert_statement(
    lock, report_state, alert_statements, fields, expected_count
):
    report_state(lock, **fields)

    assert len(alert_statements) == expected_count


@pytest.mark.parametrize(("event_time", "expected_count"), [(NOW - HOUR, 0), (NOW, 1)])
def test_event_batch_runs_at_most_one_alert_statement(
    lock, ingest_entries, alert_statements, event_time, expected_count
):
    ingest_entries(*(build_event(lock, event_time, result=result) for result in ("success", "denied") * 50))

    assert len(alert_statements) == expected_count
