"""Triggers reject UPDATE, DELETE and TRUNCATE on both tables."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import Base
from porchlight.devices.models import Device
from porchlight.permissions import UnlockRestriction
from porchlight_gateway.protocol.events import EventMethod, LockDenialReason

EventResult = Literal["success", "denied", "unconfirmed"]
DenialReason = Literal[
    LockDenialReason, UnlockRestriction, "offline", "command_pending", "request_expired", "server_busy"
]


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


class UnlockEventGap(Base):
    """A time range in which events of a lock are known to be lost."""

    __tablename__ = "unlock_event_gaps"
    __table_args__ = (UniqueConstraint("device_id", "source_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    home_id: Mapped[UUID]
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id))
    source_id: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    lost_event_count: Mapped[int | None]
    device_name: Mapped[str]
