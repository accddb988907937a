"""Triggers reject UPDATE, DELETE and TRUNCATE on events and gaps. The other tables are derived data."""

from datetime import date, datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Integer, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import Base
from porchlight.devices.models import Device
from porchlight.permissions import UnlockRestriction
from porchlight_gateway.protocol.events import EventMethod, LockDenialReason

EventResult = Literal["success", "denied", "unconfirmed"]
DenialReason = Literal[
    LockDenialReason, UnlockRestriction, "offline", "command_pending", "request_expired", "server_busy"
]

# Every time zone's UTC offset is a multiple of this, so no bucket spans a local midnight.
BUCKET_DURATION = timedelta(minutes=15)
BUCKETS_PER_DAY = timedelta(days=1) // BUCKET_DURATION


def _define_series_id(scope_column: str) -> Computed:
    key = f"{scope_column}::text || method || result || coalesce(actor_user_id::text, ''::text)"
    return Computed(f"md5({key})::uuid", persisted=True)


class UnlockEvent(Base):
    """Names and labels are copies of the values at the time of recording."""

    __tablename__ = "unlock_events"
    __table_args__ = (
        UniqueConstraint("device_id", "source_id"),
        Index(
            "uq_unlock_events_command_result",
            "command_id",
            "result",
            unique=True,
            postgresql_where=text("command_id IS NOT NULL"),
        ),
        Index(None, "device_id", "at", "id"),
        Index(None, "home_id", "at", "id"),
        Index(None, "device_series_id", "at", "id"),
        Index(None, "home_series_id", "at", "id"),
        Index(None, "method_id", "at", postgresql_where=text("method_id IS NOT NULL AND result = 'success'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    home_id: Mapped[UUID]
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id))
    # None for an event that the server wrote.
    source_id: Mapped[str | None]
    command_id: Mapped[UUID | None]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    is_time_approximate: Mapped[bool]
    method: Mapped[EventMethod]
    result: Mapped[EventResult]
    reason: Mapped[DenialReason | None]
    actor_user_id: Mapped[UUID | None]
    actor_name: Mapped[str | None]
    method_id: Mapped[UUID | None]
    method_label: Mapped[str | None]
    device_name: Mapped[str]
    room_name: Mapped[str | None]
    device_series_id: Mapped[UUID] = mapped_column(_define_series_id("device_id"))
    home_series_id: Mapped[UUID] = mapped_column(_define_series_id("home_id"))


class UnlockEventGap(Base):
    """A time range in which events of a lock are known to be lost."""

    __tablename__ = "unlock_event_gaps"
    __table_args__ = (UniqueConstraint("device_id", "source_id"), Index(None, "home_id", "end_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    home_id: Mapped[UUID]
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id))
    source_id: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    lost_event_count: Mapped[int | None]
    device_name: Mapped[str]


class UnlockEventSeries(Base):
    """The events of one lock, or of one home, that have the same method, result and person.

    Any combination of filters selects whole series, so no query reads events only to discard them.
    """

    __tablename__ = "unlock_event_series"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The id of the lock or the home.
    scope_id: Mapped[UUID] = mapped_column(index=True)
    method: Mapped[EventMethod]
    result: Mapped[EventResult]
    actor_user_id: Mapped[UUID | None]


class UnlockEventHistogram(Base):
    """The event counts of a series on one UTC date. They do not depend on the home's time zone."""

    __tablename__ = "unlock_event_histograms"

    series_id: Mapped[UUID] = mapped_column(primary_key=True)
    utc_date: Mapped[date] = mapped_column(primary_key=True)
    # The number of the date's events before each bucket, followed by the date's total.
    cumulative_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
