"""Raises the alerts whose cause is elapsed time rather than a report."""

from collections.abc import Sequence
from datetime import time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, undefer

from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.devices.state import OFFLINE_TIMEOUT
from porchlight.notifications.causes import LOW_BATTERY_THRESHOLD, describe_low_battery, describe_outage
from porchlight.notifications.recording import record_alerts

# In the home's time zone.
BATTERY_REMINDER_TIME = time(9)
# Keeps abandoned locks out of every later check.
MAX_OUTAGE_AGE = timedelta(days=7)


def record_battery_reminders(session: Session) -> None:
    """Raise the day's alert for each online lock whose reading is still low."""
    now = get_current_time()
    causes = [
        describe_low_battery(lock, now)
        for lock in _select_locks(session, Device.online & (Device.battery < LOW_BATTERY_THRESHOLD))
        if now.astimezone(ZoneInfo(lock.home_time_zone)).time() >= BATTERY_REMINDER_TIME
    ]
    record_alerts(session, causes, now)


def record_outage_alerts(session: Session) -> None:
    now = get_current_time()
    is_overdue = Device.last_seen_at.between(now - MAX_OUTAGE_AGE, now - OFFLINE_TIMEOUT)
    locks = _select_locks(session, ~Device.online & is_overdue)
    record_alerts(session, [describe_outage(lock, now) for lock in locks], now)


def _select_locks(session: Session, condition: ColumnElement[bool]) -> Sequence[Device]:
    """Skips a row that another transaction has locked, since its state may be about to change."""
    return session.scalars(
        select(Device)
        .options(undefer(Device.home_time_zone))
        .where(Device.type == "lock", Device.removed_at.is_(None), condition)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
