from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, literal_column, select, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import User
from porchlight.database import Entity
from porchlight.devices.models import Device
from porchlight_gateway.protocol.base import MethodKind

MethodStatus = Literal["pending", "active", "failed", "deleted"]
FailureReason = Literal[
    "timeout", "offline", "duplicate_credential", "slot_occupied", "unsupported", "refused", "removed_at_lock"
]

LIVE_STATUSES: tuple[MethodStatus, ...] = ("pending", "active")
CONFIRMATION_TIMEOUT = timedelta(seconds=60)


class UnlockMethod(Entity):
    """The holder never changes and the row is never deleted, so a late event names the right person."""

    __tablename__ = "unlock_methods"
    __table_args__ = (
        Index(None, "next_sync_at", postgresql_where=text("next_sync_at IS NOT NULL")),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
    )

    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id), index=True)
    kind: Mapped[MethodKind]
    label: Mapped[str]
    holder_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    created_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    slot: Mapped[int]
    status: Mapped[MethodStatus]
    failure_reason: Mapped[FailureReason | None]
    # Keyed for the lock, and erased once the password has left it.
    password_hash: Mapped[str | None]
    # Added at the lock or by another controller.
    is_external: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Has been active at some time.
    is_confirmed: Mapped[bool] = mapped_column(default=False, server_default="false")
    # True unless the credential is known to be absent from the lock.
    is_on_lock: Mapped[bool] = mapped_column(default=True, server_default="true")
    # As in the gateway's latest report.
    is_disabled: Mapped[bool] = mapped_column(default=False, server_default="false")

    add_command_id: Mapped[UUID | None]
    completed_scan_count: Mapped[int] = mapped_column(default=0, server_default="0")
    required_scan_count: Mapped[int | None]

    # The latest command that carries the current expected state.
    sync_command_id: Mapped[UUID | None]
    sync_attempt_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # None once the lock has confirmed the expected state.
    next_sync_at: Mapped[datetime | None]

    @property
    def confirmation_deadline(self) -> datetime:
        return self.created_at + CONFIRMATION_TIMEOUT

    @hybrid_property
    def has_reservation(self) -> bool:
        """Whether the method's slot and password are unavailable to a new method.

        Deleting a method that was never active frees both at once, so that a retry does not have to wait.
        The gateway completes the removal before it starts the retry.
        """
        return self.is_on_lock & (self.is_confirmed | (self.status != "deleted"))


# A literal, unlike a bound parameter, lets a prepared statement use the partial index.
IS_PENDING_METHOD = UnlockMethod.status == literal_column("'pending'")
IS_LISTED_METHOD = (UnlockMethod.status != "deleted") | UnlockMethod.is_on_lock

# Method rows are locked in id order, and after device, membership and command rows.
METHODS_FOR_UPDATE_QUERY = (
    select(UnlockMethod)
    .join(Device)
    .order_by(UnlockMethod.id)
    .with_for_update(of=UnlockMethod, key_share=True)
    .execution_options(populate_existing=True)
)
