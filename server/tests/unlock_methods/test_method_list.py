"""The filters and the last use in `GET /devices/:id/methods`."""

from datetime import datetime, timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight.permissions import require_membership
from porchlight.unlock_events.ingestion import ingest_batch
from porchlight.unlock_methods.listing import list_methods
from porchlight_gateway.protocol.events import EventBatchMessage, LockEvent, OutboxEntry
from tests.unlock_events.test_query_plans import READ_ROW_COUNT_QUERY


def record_attempts(session, lock, method, results):
    """Record one attempt a minute, newest first, and return their times."""
    times = [get_current_time() - timedelta(minutes=index) for index in range(len(results))]
    entries = [
        OutboxEntry(
            device_id=lock.id,
            source_id=at.isoformat(),
            method_id=method.id,
            record=LockEvent(at=at, method=method.kind, result=result),
        )
        for at, result in zip(times, results, strict=True)
    ]
    ingest_batch(session, lock.gateway_id, EventBatchMessage(batch_id=1, entries=entries))
    session.commit()
    return times


@pytest.mark.parametrize(
    ("statuses", "expected_labels"),
    [
        ([], ["active", "failed", "being removed"]),
        (["deleted"], ["being removed", "removed"]),
        (["active", "failed"], ["active", "failed"]),
    ],
)
def test_status_filter(factory, lock, methods, statuses, expected_labels):
    factory.create_method(lock, label="active")
    factory.create_method(lock, label="failed", status="failed")
    factory.create_method(lock, label="being removed", status="deleted", is_on_lock=True)
    factory.create_method(lock, label="removed", status="deleted")

    assert [item["label"] for item in methods.list_methods(status=statuses)] == expected_labels


def test_unknown_status_names_the_parameter(methods):
    assert list(methods.get_list(status="expired")["fields"]) == ["status"]


def test_last_use_is_the_latest_successful_unlock(session, factory, lock, methods):
    method = factory.create_method(lock)
    unused_method = factory.create_method(lock, slot=2)

    times = record_attempts(session, lock, method, ["denied", "success", "success"])

    assert datetime.fromisoformat(methods.get_method(method.id)["lastUsedAt"]) == times[1]
    assert methods.get_method(unused_method.id)["lastUsedAt"] is None


def test_last_use_reads_few_rows_after_the_log_outgrows_its_cached_plan(session, factory, owner, lock):
    method = factory.create_method(lock)
    actor = require_membership(session, owner.id, lock.home_id)
    for _ in range(20):
        list_methods(session, lock, actor, [])
    record_attempts(session, lock, method, ["denied"] * 500 + ["success"] * 500)
    initial_count = session.scalar(READ_ROW_COUNT_QUERY)

    list_methods(session, lock, actor, [])

    assert session.scalar(READ_ROW_COUNT_QUERY) - initial_count < 5
