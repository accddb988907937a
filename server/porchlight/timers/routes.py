from collections.abc import Sequence
from uuid import UUID

from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.devices.models import Device
from porchlight.errors import NotFoundError
from porchlight.permissions import (
    require_device,
    require_manager,
    require_visible_home,
)
from porchlight.schemas import IdPath
from porchlight.timers import service
from porchlight.timers.models import Timer
from porchlight.timers.schemas import CreateTimerBody, TimerListResponse, TimerResponse, UpdateTimerBody

blueprint = create_blueprint("timers")


@blueprint.get("/homes/<uuid:id>/timers", responses={200: TimerListResponse})
def list_home_timers(path: IdPath) -> TimerListResponse:
    """List the timers of all of the home's switches by time of day."""
    require_visible_home(get_session(), get_current_user_id(), path.id)
    return _serialize_timers(service.list_home_timers(get_session(), path.id))


@blueprint.get("/switches/<uuid:id>/timers", responses={200: TimerListResponse})
def list_switch_timers(path: IdPath) -> TimerListResponse:
    """List a switch's timers by time of day."""
    require_device(get_session(), get_current_user_id(), path.id, "switch")
    return _serialize_timers(service.list_switch_timers(get_session(), path.id))


@blueprint.post("/switches/<uuid:id>/timers", responses={201: TimerResponse})
def create_timer(path: IdPath, body: CreateTimerBody) -> tuple[TimerResponse, int]:
    """Add a timer that has at least one future run. A switch has at most 30."""
    timer = service.create_timer(get_session(), _lock_managed_switch(path.id), body)
    return TimerResponse.model_validate(timer), 201


@blueprint.patch("/timers/<uuid:id>", responses={200: TimerResponse})
def update_timer(path: IdPath, body: UpdateTimerBody) -> TimerResponse:
    """Change, enable or disable a timer."""
    switch, timer = _lock_managed_timer(path.id)
    service.update_timer(get_session(), switch, timer, body)
    return TimerResponse.model_validate(timer)


@blueprint.delete("/timers/<uuid:id>", responses={204: None})
def delete_timer(path: IdPath) -> NoContent:
    """Delete a timer."""
    service.delete_timer(get_session(), *_lock_managed_timer(path.id))
    return NO_CONTENT


def _lock_managed_switch(switch_id: UUID) -> Device:
    user_id = get_current_user_id()
    switch, membership = require_device(get_session(), user_id, switch_id, "switch", for_update=True)
    require_manager(membership)
    return switch


def _lock_managed_timer(timer_id: UUID) -> tuple[Device, Timer]:
    switch_id = service.find_switch_id(get_session(), timer_id)
    if switch_id is None:
        raise NotFoundError("timer")
    try:
        switch = _lock_managed_switch(switch_id)
    except NotFoundError:
        # Another home's timer gets the same response as one that does not exist.
        raise NotFoundError("timer") from None
    return switch, service.lock_timer(get_session(), timer_id)


def _serialize_timers(timers: Sequence[Timer]) -> TimerListResponse:
    return TimerListResponse(
        items=[TimerResponse.model_validate(timer) for timer in timers],
        max_timers_per_switch=service.MAX_TIMERS_PER_SWITCH,
    )
