"""Counts the rows that a page reads, which unlike its duration does not depend on the machine."""

from itertools import product

import pytest
from sqlalchemy import text

from porchlight.unlock_events.filters import create_event_filter
from porchlight.unlock_events.pages import read_page
from porchlight.unlock_events.schemas import EventFilterQuery
from porchlight_gateway.protocol.events import MAX_ENTRIES_PER_BATCH
from tests.unlock_events.support import BOUND_AT, HOUR, build_event

QUERIES = [
    {},
    {"method": ["inside"]},
    {"method": ["key"]},
    {"method": ["inside"], "result": ["denied"]},
    {"result": ["success", "denied"]},
]
READ_ROW_COUNT_QUERY = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'unlock_events'"
)


def list_read_row_counts(session, lock):
    """Read a page for each of QUERIES, in the lock's log and in the home's."""
    row_counts = []
    for device_id, query in product([lock.id, None], QUERIES):
        event_filter = create_event_filter(session, lock.home_id, device_id, EventFilterQuery(**query))
        initial_count = session.scalar(READ_ROW_COUNT_QUERY)
        read_page(session, event_filter, cursor=None, limit=50)
        row_counts.append(session.scalar(READ_ROW_COUNT_QUERY) - initial_count)
    return row_counts


@pytest.mark.parametrize("plan_cache_mode", ["force_custom_plan", "force_generic_plan"])
def test_page_reads_few_rows_after_the_log_outgrows_its_cached_plans(
    session, ingest_entries, lock, plan_cache_mode
):
    session.execute(text(f"SET LOCAL plan_cache_mode = {plan_cache_mode}"))
    for _ in range(session.connection().connection.driver_connection.prepare_threshold + 1):
        list_read_row_counts(session, lock)
    attempts = [("key", "success"), *[("inside", "success"), ("card", "denied")] * 2500]
    entries = [build_event(lock, BOUND_AT + index * HOUR, *attempt) for index, attempt in enumerate(attempts)]

    for start_index in range(0, len(entries), MAX_ENTRIES_PER_BATCH):
        ingest_entries(*entries[start_index : start_index + MAX_ENTRIES_PER_BATCH])

    assert max(list_read_row_counts(session, lock)) < 500
