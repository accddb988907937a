from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import User
from porchlight.database import Entity
from porchlight.devices.models import Device
from porchlight.gateways.models import Gateway
from porchlight.permissions import UnlockRestriction
from porchlight_gateway.protocol.commands import DeviceErrorCode

# A failed command had no effect. The effect of an expired command is unknown.
CommandStatus = Literal["pending", "succeeded", "failed", "expired"]
CommandError = Literal[DeviceErrorCode, UnlockRestriction, "request_id_reused", "server_busy"]

METHOD_COMMAND_TYPES = ("add_method", "set_method_state")


class Command(Entity):
    __tablename__ = "commands"
    __table_args__ = (
        UniqueConstraint("device_id", "request_id", "user_id"),
        Index(
            "uq_commands_pending_bolt",
            "device_id",
            unique=True,
            postgresql_where=text("status = 'pending' AND type IN ('unlock', 'lock')"),
        ),
        Index("ix_commands_pending_deadline", "deadline", postgresql_where=text("status = 'pending'")),
        Index("ix_commands_commission", "gateway_id", postgresql_where=text("type = 'commission'")),
    )

    gateway_id: Mapped[UUID] = mapped_column(ForeignKey(Gateway.id))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey(Device.id))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    # The client's idempotency key.
    request_id: Mapped[str | None]
    # The type of the CommandAction.
    type: Mapped[str]
    deadline: Mapped[datetime]
    status: Mapped[CommandStatus]
    error: Mapped[CommandError | None]
    # The CommandMessage, which can contain a password. Erased when the command ends.
    encrypted_message: Mapped[str | None]


# Literals, unlike bound parameters, let a prepared statement use the partial indexes.
IS_PENDING_COMMAND = Command.status == literal_column("'pending'")
IS_BOLT_COMMAND = Command.type.in_([literal_column("'unlock'"), literal_column("'lock'")])
