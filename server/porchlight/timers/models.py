from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import Entity
from porchlight.devices.models import Device

TimerAction = Literal["on", "off"]
TimerRepeat = Literal["daily", "weekly", "monthly"]
# A run is skipped when another run, a user's command or an edit replaces it before it is confirmed.
RunStatus = Literal["pending", "succeeded", "missed", "skipped"]


class Timer(Entity):
    __tablename__ = "timers"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="date_range"),
        CheckConstraint("repeat <> 'weekly' OR cardinality(weekdays) > 0", name="weekdays"),
        CheckConstraint("repeat <> 'monthly' OR cardinality(month_days) > 0", name="month_days"),
    )

    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id), index=True)
    action: Mapped[TimerAction]
    # HH:mm in time_zone.
    time_of_day: Mapped[str]
    repeat: Mapped[TimerRepeat]
    # ISO 8601: 1 is Monday.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    month_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    time_zone: Mapped[str]
    enabled: Mapped[bool]

    # None while the timer is disabled, and after its last occurrence.
    next_run_at: Mapped[datetime | None] = mapped_column(index=True)
    # The scheduled time of the latest occurrence that was due.
    last_run_at: Mapped[datetime | None]
    last_run_status: Mapped[RunStatus | None]
    # The earliest time of the next delivery attempt. Set only while the latest run is pending.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    # The command of the latest run's latest delivery attempt.
    command_id: Mapped[UUID | None]

    def finish_run(self, status: RunStatus) -> None:
        self.last_run_status = status
        self.next_attempt_at = None
