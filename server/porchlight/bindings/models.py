from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.bindings.failures import BindingErrorCode
from porchlight.database import Entity
from porchlight.homes.models import Home
from porchlight_gateway.protocol.base import DeviceType
from porchlight_gateway.protocol.bindings import CommissioningStage

BindingStatus = Literal["pending", "succeeded", "failed"]


class Binding(Entity):
    """One attempt to add a device. It shares its id with its commission command and its device."""

    __tablename__ = "bindings"

    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id))
    device_type: Mapped[DeviceType]
    setup_code_hash: Mapped[str] = mapped_column(index=True)
    status: Mapped[BindingStatus] = mapped_column(default="pending")
    # The running stage, or the last one that ran.
    stage: Mapped[CommissioningStage] = mapped_column(default="discovering")
    error: Mapped[BindingErrorCode | None]
    # The driver's cursor at commissioning. The events before it belong to a previous home.
    event_cursor: Mapped[str | None]
