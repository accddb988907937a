"""Two months of unlock events, generated from the household's routines."""

import random
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from uuid_utils.compat import uuid7

from dev.seed.demo_home import HISTORY_DURATION, DemoHome
from dev.seed.devices import REMOVED_LOCK_AGE, REMOVED_LOCK_NAME
from dev.seed.members import FORMER_MEMBER_AGE
from porchlight.clock import get_current_time
from porchlight.unlock_events.models import DenialReason, EventResult
from porchlight.unlock_events.recording import NewUnlockEvent, record_events
from porchlight_gateway.protocol.events import EventMethod

EVERY_DAY = range(1, 8)
WORKDAYS = range(1, 6)
WEEKEND = (6, 7)
LATE_DELIVERY_PROBABILITY = 0.02


class Routine(NamedTuple):
    lock_name: str
    method: EventMethod
    # A method's label, or a user's name for a remote unlock.
    source: str | None
    hour: float
    probability: float
    weekdays: Sequence[int] = EVERY_DAY
    result: EventResult = "success"
    reason: DenialReason | None = None
    min_age: timedelta = timedelta()


ROUTINES = [
    Routine("Front door", "inside", None, 7.6, 0.95, WORKDAYS),
    Routine("Front door", "inside", None, 8.4, 0.7),
    Routine("Front door", "password", "Cleaner", 9.1, 1, (2, 5)),
    Routine("Front door", "inside", None, 11, 0.8, WEEKEND),
    Routine("Front door", "remote", "Alex", 12.3, 0.4),
    Routine("Front door", "fingerprint", "Right thumb", 14.2, 0.9),
    Routine("Front door", "fingerprint", "Left index", 17.8, 0.85),
    Routine("Front door", "key", None, 19, 0.12),
    Routine("Front door", "card", "Blue fob", 19.5, 0.75),
    Routine("Front door", "fingerprint", "Right thumb", 22.2, 0.5, (5, 6)),
    Routine("Front door", "password", "Guest code", 20.5, 0.35, min_age=FORMER_MEMBER_AGE),
    Routine("Front door", "password", None, 15.1, 0.14, result="denied", reason="invalid_credential"),
    Routine("Front door", "remote", "Sam", 23.2, 0.04, result="denied", reason="deadbolt"),
    Routine("Garden gate", "password", "Gate code", 16.5, 0.45),
    Routine("Garden gate", "remote", "Sam", 10.5, 0.6, WEEKEND),
    Routine("Garden gate", "remote", "Alex", 13.5, 0.05, result="unconfirmed"),
    Routine(REMOVED_LOCK_NAME, "key", None, 18.2, 0.5, min_age=REMOVED_LOCK_AGE),
]


def seed_events(demo: DemoHome) -> None:
    generator = random.Random(7)
    events = [
        _build_event(demo, routine, at, is_late=generator.random() < LATE_DELIVERY_PROBABILITY)
        for routine in ROUTINES
        for at in _generate_times(routine, ZoneInfo(demo.home.time_zone), generator)
    ]
    record_events(demo.session, events)


def _generate_times(routine: Routine, time_zone: ZoneInfo, generator: random.Random) -> Iterator[datetime]:
    now = get_current_time()
    start_of_today = now.astimezone(time_zone).replace(hour=0, minute=0, second=0, microsecond=0)
    for day_offset in range(HISTORY_DURATION.days):
        at = start_of_today + timedelta(days=-day_offset, hours=routine.hour + generator.uniform(-0.4, 0.4))
        does_occur = generator.random() < routine.probability and at.isoweekday() in routine.weekdays
        if does_occur and at < now - routine.min_age:
            yield at


def _build_event(demo: DemoHome, routine: Routine, at: datetime, *, is_late: bool) -> NewUnlockEvent:
    lock = demo.devices[routine.lock_name]
    method = demo.methods.get(routine.source or "")
    holders = [user for user in demo.users.values() if method and user.id == method.holder_user_id]
    actor = holders[0] if holders else demo.users.get(routine.source or "")
    delivery_delay = timedelta(minutes=78 if is_late and routine.method != "remote" else 0)
    event_id = uuid7()
    return NewUnlockEvent(
        id=event_id,
        home_id=lock.home_id,
        device_id=lock.id,
        source_id=f"seed:{event_id}",
        command_id=None,
        at=at,
        received_at=min(at + delivery_delay, get_current_time()),
        is_time_approximate=False,
        method=routine.method,
        result=routine.result,
        reason=routine.reason,
        actor_user_id=actor.id if actor else None,
        actor_name=actor.display_name if actor else None,
        method_id=method.id if method else None,
        method_label=method.label if method else None,
        device_name=lock.name,
        room_name=demo.rooms[lock.room_id].name if lock.room_id else None,
    )
