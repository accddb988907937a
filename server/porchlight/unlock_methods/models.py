from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import User
from porchlight.database import Entity
from porchlight.devices.models import Device
from porchlight_gateway.protocol.base import MethodKind

MethodStatus = Literal["pending", "active", "failed", "deleted"]


class UnlockMethod(Entity):
    """The holder never changes and the row is never deleted, so a late event names the right person."""

    __tablename__ = "unlock_methods"

    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id), index=True)
    kind: Mapped[MethodKind]
    label: Mapped[str]
    holder_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    slot: Mapped[int]
    status: Mapped[MethodStatus]
