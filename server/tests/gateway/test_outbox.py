from contextlib import closing
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from porchlight_gateway.protocol.events import EventBatchMessage, EventGap, OutboxEntry
from porchlight_gateway.storage.database import GatewayDatabase
from porchlight_gateway.storage.outbox import RETENTION_PERIOD

NOW = datetime(2026, 11, 20, 12, 0, 0, 250_000, tzinfo=UTC)
HOUR = timedelta(hours=1)
DEVICE_ID = uuid4()


@pytest.fixture
def outbox(tmp_path):
    with closing(GatewayDatabase(tmp_path)) as database:
        yield database.outbox


def append_entries(outbox, *source_ids):
    entries = [OutboxEntry(device_id=DEVICE_ID, source_id=value, record=EventGap()) for value in source_ids]
    outbox.append_entries(DEVICE_ID, entries, event_cursor="0")


def upload_entries(outbox, *source_ids, acknowledged_at=NOW):
    append_entries(outbox, *source_ids)
    batch = EventBatchMessage.model_validate_json(outbox.read_batch())
    outbox.acknowledge_batch(batch.batch_id, acknowledged_at)


def list_queued_entries(outbox):
    batch = EventBatchMessage.model_validate_json(outbox.read_batch())
    return [(entry.source_id, entry.acknowledged_at) for entry in batch.entries]


def test_acknowledged_entries_are_not_sent_again_without_a_restore(outbox):
    upload_entries(outbox, "a")
    append_entries(outbox, "b")

    outbox.apply_restore_id(None)

    assert list_queued_entries(outbox) == [("b", None)]


def test_restore_queues_each_entry_with_the_time_of_its_acknowledgement(outbox):
    upload_entries(outbox, "a", "b")
    upload_entries(outbox, "c", acknowledged_at=NOW + HOUR)
    append_entries(outbox, "d")

    outbox.apply_restore_id(uuid4())

    assert list_queued_entries(outbox) == [("a", NOW), ("b", NOW), ("c", NOW + HOUR), ("d", None)]


def test_second_restore_keeps_the_time_of_the_first_acknowledgement(outbox):
    upload_entries(outbox, "a")
    outbox.apply_restore_id(uuid4())
    upload_entries(outbox, "b", acknowledged_at=NOW + HOUR)

    outbox.apply_restore_id(uuid4())

    assert list_queued_entries(outbox) == [("a", NOW), ("b", NOW + HOUR)]


def test_known_restore_id_queues_nothing_after_a_restart(outbox, tmp_path):
    restore_id = uuid4()
    outbox.apply_restore_id(restore_id)
    upload_entries(outbox, "a")

    with closing(GatewayDatabase(tmp_path)) as database:
        database.outbox.apply_restore_id(restore_id)

        assert database.outbox.read_batch() is None


def test_entries_expire_after_the_retention_period(outbox):
    upload_entries(outbox, "a")
    upload_entries(outbox, "b", acknowledged_at=NOW + HOUR)

    outbox.delete_expired_entries(NOW + HOUR + RETENTION_PERIOD)

    outbox.apply_restore_id(uuid4())
    assert list_queued_entries(outbox) == [("b", NOW + HOUR)]


def test_unacknowledged_entries_never_expire(outbox):
    upload_entries(outbox, "a")
    append_entries(outbox, "b")

    outbox.delete_expired_entries(NOW + 2 * RETENTION_PERIOD)

    assert list_queued_entries(outbox) == [("b", None)]
