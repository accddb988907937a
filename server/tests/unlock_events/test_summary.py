import random
from collections import Counter
from zoneinfo import ZoneInfo

import pytest

from porchlight.commands.service import build_command, expire_overdue_commands
from porchlight_gateway.protocol.commands import UnlockAction
from tests.unlock_events.support import DAY, NOW, build_event, get_values


def test_summary_covers_the_14_days_that_end_today_in_the_homes_time_zone(frozen_clock, log):
    frozen_clock.move_to(NOW.replace(hour=23, minute=30))

    days = log.get_summary()["days"]

    assert get_values(days, "date") == [f"2026-11-{day:02}" for day in range(8, 22)]
    assert get_values(days, "successCount") == [0] * 14


def test_summary_counts_each_result(context, session, factory, owner, ingest_entries, lock, log):
    ingest_entries(*(build_event(lock, result=result) for result in ["success"] * 3 + ["denied"] * 2))
    action = UnlockAction(device_id=lock.id)
    factory.save_row(build_command(context.keyring, lock.gateway_id, action, NOW, user_id=owner.id))
    expire_overdue_commands(session)
    session.commit()

    today = log.get_summary()["days"][-1]

    assert today == {"date": "2026-11-20", "successCount": 3, "deniedCount": 2, "unconfirmedCount": 1}


@pytest.mark.parametrize(
    ("query", "expected_range"),
    [
        ({"startDate": "2026-11-18"}, ("2026-11-18", "2026-11-20", 3)),
        ({"startDate": "2030-01-01"}, ("2030-01-01", "2030-01-01", 1)),
        ({"endDate": "2026-01-14"}, ("2026-01-01", "2026-01-14", 14)),
        ({"endDate": "1900-01-01"}, ("1899-12-19", "1900-01-01", 14)),
        ({"startDate": "1900-01-01", "endDate": "2999-12-31"}, ("2998-12-31", "2999-12-31", 366)),
    ],
)
def test_summary_names_the_range_that_it_covers(frozen_clock, log, query, expected_range):
    summary = log.get_summary(**query)

    assert (summary["startDate"], summary["endDate"], len(summary["days"])) == expected_range


@pytest.mark.parametrize(
    "time_zone", ["Asia/Kathmandu", "America/St_Johns", "Pacific/Chatham", "Etc/GMT+12", "CET"]
)
def test_summary_is_exact_after_the_time_zone_changes(session, home, ingest_entries, lock, log, time_zone):
    generator = random.Random(1)
    times = [NOW - generator.random() * 30 * DAY for _ in range(1000)]
    for batch_times in (times[:500], times[500:]):
        ingest_entries(*(build_event(lock, at) for at in batch_times))

    home.time_zone = time_zone
    session.commit()

    days = log.get_summary(startDate="2026-10-01")["days"]
    expected_counts = Counter(str(at.astimezone(ZoneInfo(time_zone)).date()) for at in times)
    assert Counter({day["date"]: day["successCount"] for day in days}) == expected_counts
