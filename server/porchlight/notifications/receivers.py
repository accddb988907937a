"""Raises alerts in the transaction that stores their cause. Each receiver runs at most one statement."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.clock import get_current_time
from porchlight.notifications.causes import (
    LOW_BATTERY_THRESHOLD,
    describe_event,
    describe_jam,
    describe_low_battery,
)
from porchlight.notifications.recording import record_alerts
from porchlight.signals import DeviceStateChange
from porchlight.unlock_events.models import DenialReason
from porchlight.unlock_events.schemas import UnlockEventResponse

# An event that takes longer to reach the server appears only in the log.
MAX_EVENT_DELAY = timedelta(minutes=2)
# The sender had access, and the request never reached the lock. An alert would be a false alarm, and its
# cooldown would suppress the alert for a wrong password.
DELIVERY_FAILURE_REASONS: tuple[DenialReason, ...] = (
    "offline",
    "command_pending",
    "request_expired",
    "server_busy",
)


def connect_receivers() -> None:
    signals.device_states_changed.connect(_record_state_alerts)
    signals.events_recorded.connect(_record_event_alerts)


def _record_state_alerts(session: Session, changes: Sequence[DeviceStateChange]) -> None:
    now = get_current_time()
    causes = []
    for device, previous_battery, was_jammed in changes:
        is_battery_low = device.battery is not None and device.battery < LOW_BATTERY_THRESHOLD
        if is_battery_low and device.battery != previous_battery:
            causes.append(describe_low_battery(device, now))
        if device.jammed and not was_jammed:
            causes.append(describe_jam(device, now))
    record_alerts(session, causes, now)


def _record_event_alerts(session: Session, events: Sequence[UnlockEventResponse]) -> None:
    # A batch raises one alert for each lock, result and person. A method without a holder is a person.
    latest_events = {
        (event.device_id, event.result, event.actor_user_id or event.method_id): event
        for event in events
        if _should_raise_alert(event)
    }
    record_alerts(session, [describe_event(event) for event in latest_events.values()], get_current_time())


def _should_raise_alert(event: UnlockEventResponse) -> bool:
    return (
        event.received_at - event.at <= MAX_EVENT_DELAY
        and event.result != "unconfirmed"
        and event.reason not in DELIVERY_FAILURE_REASONS
    )
