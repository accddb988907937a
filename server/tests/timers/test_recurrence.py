import json
from datetime import UTC, datetime, timedelta
from itertools import islice
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from porchlight.timers.models import Timer
from porchlight.timers.recurrence import iterate_runs
from porchlight.timers.schemas import CreateTimerBody
from tests.timers.support import create_body

VECTORS = json.loads((Path(__file__).parents[3] / "tests/fixtures/timer-vectors.json").read_text())


def build_timer(**fields):
    body = CreateTimerBody.model_validate(create_body(**fields))
    return Timer(**body.model_dump(by_alias=False, exclude={"request_id"}))


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_runs_match_the_shared_vector(vector):
    runs = iterate_runs(build_timer(**vector["timer"]), datetime.fromisoformat(vector["after"]))

    assert list(islice(runs, 3)) == [datetime.fromisoformat(run) for run in vector["expectedRuns"]]


@pytest.mark.parametrize("time_of_day", ["00:00", "00:30", "01:59", "02:00", "02:15", "03:00", "23:30"])
@pytest.mark.parametrize(
    "time_zone", ["Europe/Dublin", "America/Santiago", "America/Nuuk", "Australia/Lord_Howe", "UTC"]
)
def test_each_day_of_a_year_runs_when_the_clock_first_reaches_the_time(time_zone, time_of_day):
    timer = build_timer(
        timeOfDay=time_of_day, timeZone=time_zone, startDate="2027-01-01", endDate="2027-12-31"
    )

    def read_clock(instant):
        return instant.astimezone(ZoneInfo(time_zone)).strftime("%Y-%m-%d %H:%M")

    runs = list(iterate_runs(timer, datetime(2026, 1, 1, tzinfo=UTC)))

    assert len(runs) == 365
    for day_index, run_at in enumerate(runs):
        expected_reading = f"{timer.start_date + timedelta(days=day_index)} {time_of_day}"
        earlier_readings = [read_clock(run_at - timedelta(minutes=offset)) for offset in (1, 30, 60)]
        assert max(earlier_readings) < expected_reading <= read_clock(run_at)
