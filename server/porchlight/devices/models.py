from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import CheckConstraint, ForeignKey, Index, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from porchlight.clock import get_current_time
from porchlight.database import Entity
from porchlight.gateways.models import Gateway
from porchlight.homes.models import Home
from porchlight.rooms.models import Room
from porchlight_gateway.protocol.base import Bolt, DeviceType, LockMode


class Device(Entity):
    """One binding of a physical device to a home. Binding it again creates another row."""

    __tablename__ = "devices"
    __table_args__ = (
        Index(
            "uq_devices_hardware_id", "hardware_id", unique=True, postgresql_where=text("removed_at IS NULL")
        ),
        CheckConstraint("battery BETWEEN 0 AND 100", name="battery"),
    )

    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id), index=True)
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey(Room.id, ondelete="SET NULL"), index=True)
    gateway_id: Mapped[UUID] = mapped_column(ForeignKey(Gateway.id), index=True)
    type: Mapped[DeviceType]
    name: Mapped[str]
    hardware_id: Mapped[str]
    removed_at: Mapped[datetime | None]
    home_time_zone: Mapped[str] = column_property(
        select(Home.time_zone).where(Home.id == home_id).correlate_except(Home).scalar_subquery(),
        deferred=True,
        expire_on_flush=False,
    )

    # The remaining columns are written only by devices/state.py.
    online: Mapped[bool] = mapped_column(default=False)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    battery: Mapped[int | None]
    bolt: Mapped[Bolt | None]
    mode: Mapped[LockMode] = mapped_column(default="normal")
    jammed: Mapped[bool] = mapped_column(default=False)
    power: Mapped[bool | None]
    # A serialized LockCapabilities.
    capabilities: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    # When bolt or power last changed.
    state_updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    state_version: Mapped[int] = mapped_column(default=0)


# Device rows are locked in id order, after the home's row and before all others, which prevents deadlocks.
DEVICES_FOR_UPDATE_QUERY = (
    select(Device).where(Device.removed_at.is_(None)).order_by(Device.id).with_for_update(key_share=True)
)
