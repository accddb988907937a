from datetime import UTC, datetime

import pytest

from tests.unlock_events.support import HOUR, build_event, get_values


@pytest.mark.parametrize("time_zone", ["Europe/London", "Atlantic/Azores"])
def test_summary_is_exact_when_a_local_day_lies_within_one_utc_date(
    frozen_clock, session, home, ingest_entries, lock, log, time_zone
):
    first_time = datetime(2026, 3, 26, 0, 30, tzinfo=UTC)
    home.time_zone = time_zone
    lock.created_at = first_time
    session.commit()
    ingest_entries(*(build_event(lock, first_time + index * HOUR) for index in range(7 * 24)))

    days = log.get_summary(startDate="2026-03-28", endDate="2026-03-30")["days"]

    assert get_values(days, "successCount") == [24, 23, 24]


def test_summary_of_a_date_that_the_time_zone_skipped_is_zero(session, home, log):
    home.time_zone = "Pacific/Apia"
    session.commit()

    days = log.get_summary(startDate="2011-12-30", endDate="2011-12-30")["days"]

    assert get_values(days, "successCount") == [0]
