"""Creates, changes and deletes timers. Every writer holds the switch's row lock, as the scheduler does."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.errors import ConflictError, InvalidFieldError, NotFoundError
from porchlight.homes.models import Home
from porchlight.phone_messages import publish_home_change
from porchlight.request_ids import derive_resource_id
from porchlight.timers.models import Timer
from porchlight.timers.recurrence import find_next_run, load_time_zone
from porchlight.timers.schemas import CreateTimerBody, UpdateTimerBody

MAX_TIMERS_PER_SWITCH = 30

_TIMERS_QUERY = select(Timer).order_by(Timer.time_of_day, Timer.id)


def list_switch_timers(session: Session, switch_id: UUID) -> Sequence[Timer]:
    return session.scalars(_TIMERS_QUERY.filter_by(device_id=switch_id)).all()


def list_home_timers(session: Session, home_id: UUID) -> Sequence[Timer]:
    return session.scalars(_TIMERS_QUERY.join(Device).where(Device.home_id == home_id)).all()


def find_switch_id(session: Session, timer_id: UUID) -> UUID | None:
    return session.scalar(select(Timer.device_id).filter_by(id=timer_id))


def lock_timer(session: Session, timer_id: UUID) -> Timer:
    timer = session.get(Timer, timer_id, with_for_update=True)
    if timer is None:
        raise NotFoundError("timer")
    return timer


def create_timer(session: Session, switch: Device, body: CreateTimerBody) -> Timer:
    timer_id = derive_resource_id(switch.id, body.request_id)
    if existing_timer := session.get(Timer, timer_id):
        return existing_timer

    time_zone = body.time_zone or session.get_one(Home, switch.home_id).time_zone
    start_date = body.start_date or load_time_zone(time_zone).convert(get_current_time()).date()
    fields = body.model_dump(by_alias=False, exclude={"request_id"}) | {
        "time_zone": time_zone,
        "start_date": start_date,
    }
    timer = Timer(id=timer_id, device_id=switch.id, **fields)
    _schedule_timer(timer)

    timer_count = session.scalars(select(func.count()).where(Timer.device_id == switch.id)).one()
    if timer_count >= MAX_TIMERS_PER_SWITCH:
        message = f"A switch can have {MAX_TIMERS_PER_SWITCH} timers. Delete one to add another."
        raise ConflictError("timer_limit_reached", message)
    session.add(timer)
    session.flush()
    publish_home_change(session, switch.home_id, "timers")
    return timer


def update_timer(session: Session, switch: Device, timer: Timer, body: UpdateTimerBody) -> None:
    """Apply the fields that differ. Any change cancels a run that is not yet delivered."""
    changes = {
        name: value for name, value in body if name in body.model_fields_set and value != getattr(timer, name)
    }
    if not changes:
        return
    for name, value in changes.items():
        setattr(timer, name, value)
    if changes == {"enabled": False}:  # Also allowed after the last occurrence.
        timer.next_run_at = None
    else:
        _schedule_timer(timer)
    if timer.last_run_status == "pending":
        timer.finish_run("skipped")
    publish_home_change(session, switch.home_id, "timers")


def delete_timer(session: Session, switch: Device, timer: Timer) -> None:
    session.delete(timer)
    publish_home_change(session, switch.home_id, "timers")


def delete_device_timers(session: Session, device: Device) -> None:
    if session.scalars(delete(Timer).filter_by(device_id=device.id).returning(Timer.id)).all():
        publish_home_change(session, device.home_id, "timers")


def _schedule_timer(timer: Timer) -> None:
    """Validate the combination of fields, clear the days that `repeat` ignores, and set `next_run_at`."""
    if timer.repeat != "weekly":
        timer.weekdays = []
    elif not timer.weekdays:
        raise InvalidFieldError("weekdays", "Pick at least one day")
    if timer.repeat != "monthly":
        timer.month_days = []
    elif not timer.month_days:
        raise InvalidFieldError("monthDays", "Pick at least one day")
    if timer.end_date is not None and timer.end_date < timer.start_date:
        raise InvalidFieldError("endDate", "The end date can't be before the start date")

    next_run_at = find_next_run(timer, get_current_time())
    if next_run_at is None:
        message = "This timer would never run. Choose a later end date."
        raise InvalidFieldError("endDate", message, "timer_never_runs")
    timer.next_run_at = next_run_at if timer.enabled else None
