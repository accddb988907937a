"""The text and the cooldown of each kind of alert."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from porchlight.devices.models import Device
from porchlight.notifications.models import AlertKind
from porchlight.unlock_events.filters import compute_day_start
from porchlight.unlock_events.schemas import UnlockEventResponse
from porchlight_gateway.protocol.events import EventMethod

LOW_BATTERY_THRESHOLD = 20
BURST_DURATION = timedelta(minutes=10)

_METHOD_PHRASES: dict[EventMethod, str] = {
    "remote": "from an app",
    "fingerprint": "with a fingerprint",
    "password": "with a password",
    "card": "with a card",
    "key": "with a key",
    "inside": "from inside",
    "manual": "by hand",
    "other": "at the lock",
}


@dataclass(frozen=True, kw_only=True)
class AlertCause:
    """Raises no alert for a recipient if `occurred_at` precedes the end of the previous cooldown."""

    kind: AlertKind
    home_id: UUID
    device_id: UUID
    event_id: UUID | None = None
    # Receives no alert about their own action.
    actor_user_id: UUID | None = None
    title: str
    body: str
    occurred_at: datetime
    # None for a kind whose every cause raises an alert.
    cooldown_ends_at: datetime | None


def describe_low_battery(lock: Device, now: datetime) -> AlertCause:
    time_zone = ZoneInfo(lock.home_time_zone)
    tomorrow = now.astimezone(time_zone).date() + timedelta(days=1)
    return AlertCause(
        kind="low_battery",
        home_id=lock.home_id,
        device_id=lock.id,
        title=f"{lock.name} battery is low",
        body=f"{lock.battery}% left. Replace the batteries soon.",
        occurred_at=now,
        cooldown_ends_at=compute_day_start(tomorrow, time_zone),
    )


def describe_jam(lock: Device, now: datetime) -> AlertCause:
    return AlertCause(
        kind="lock_jammed",
        home_id=lock.home_id,
        device_id=lock.id,
        title=f"{lock.name} is jammed",
        body="It may not be locked. Check that the door is fully closed.",
        occurred_at=now,
        cooldown_ends_at=now + BURST_DURATION,
    )


def describe_outage(lock: Device, now: datetime) -> AlertCause:
    """`last_seen_at` passes the end of the cooldown only when the lock reconnects."""
    return AlertCause(
        kind="lock_offline",
        home_id=lock.home_id,
        device_id=lock.id,
        title=f"{lock.name} is offline",
        body="Check its batteries, your Wi-Fi and the Porchlight hub.",
        occurred_at=lock.last_seen_at,
        cooldown_ends_at=now,
    )


def describe_event(event: UnlockEventResponse) -> AlertCause:
    """`event.result` must be `success` or `denied`."""
    is_denied = event.result == "denied"
    title, body = _format_denial(event) if is_denied else _format_unlock(event)
    return AlertCause(
        kind="denied_attempt" if is_denied else "unlocked",
        home_id=event.home_id,
        device_id=event.device_id,
        event_id=event.id,
        actor_user_id=event.actor_user_id,
        title=title,
        body=f"{body} The exact time is unknown." if event.is_time_approximate else body,
        occurred_at=event.at,
        cooldown_ends_at=event.at + BURST_DURATION if is_denied else None,
    )


def _format_denial(event: UnlockEventResponse) -> tuple[str, str]:
    name = event.actor_name or event.method_label or "Someone"
    return (
        f"Denied attempt at {event.device_name}",
        f"{name} tried to unlock it {_METHOD_PHRASES[event.method]}.",
    )


def _format_unlock(event: UnlockEventResponse) -> tuple[str, str]:
    name = event.actor_name or event.method_label
    return (
        f"{name} unlocked {event.device_name}" if name else f"{event.device_name} was unlocked",
        f"Opened {_METHOD_PHRASES[event.method]}.",
    )
