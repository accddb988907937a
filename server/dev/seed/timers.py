"""The demo home's timers, each with the result of its latest run."""

from datetime import timedelta
from itertools import takewhile

from dev.seed.demo_home import DemoHome
from porchlight.clock import get_current_time
from porchlight.timers.recurrence import find_next_run, iterate_runs
from porchlight.timers.schemas import CreateTimerBody
from porchlight.timers.service import create_timer

ORIGINAL_OWNER_EMAIL = "alex@example.com"
# Tests assert on the lights of a copy at any time of day, so its seeded timers must never be due.
COPY_FIRST_RUN_DELAY = timedelta(days=365)
SWITCH_WITH_MISSED_RUN = "Bedside lamp"

TIMERS_BY_SWITCH = {
    "Ceiling light": [
        CreateTimerBody(action="on", time_of_day="07:00", repeat="weekly", weekdays=[1, 3]),
        CreateTimerBody(
            action="on", time_of_day="18:00", repeat="monthly", month_days=[1, 15], enabled=False
        ),
        CreateTimerBody(action="off", time_of_day="23:00", repeat="daily"),
    ],
    "Porch light": [
        CreateTimerBody(action="on", time_of_day="18:30", repeat="daily"),
        CreateTimerBody(action="off", time_of_day="23:30", repeat="daily"),
    ],
    "Bedside lamp": [
        CreateTimerBody(action="on", time_of_day="06:45", repeat="weekly", weekdays=[1, 2, 3, 4, 5]),
    ],
}


def seed_timers(demo: DemoHome) -> None:
    now = get_current_time()
    created_at = demo.home.created_at
    is_copy = demo.users["Alex"].email != ORIGINAL_OWNER_EMAIL
    for switch_name, bodies in TIMERS_BY_SWITCH.items():
        for body in bodies:
            timer = create_timer(demo.session, demo.devices[switch_name], body)
            timer.start_date = created_at.date()
            if not timer.enabled:
                continue
            timer.last_run_at = max(takewhile(lambda run_at: run_at <= now, iterate_runs(timer, created_at)))
            timer.last_run_status = "missed" if switch_name == SWITCH_WITH_MISSED_RUN else "succeeded"
            if is_copy:
                timer.next_run_at = find_next_run(timer, now + COPY_FIRST_RUN_DELAY)
