from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import User
from porchlight.database import Entity
from porchlight.homes.models import Home
from porchlight.members.models import AssignableRole


class Invite(Entity):
    """Rows are never deleted, so an old code is never issued again for another home."""

    __tablename__ = "invites"
    __table_args__ = (CheckConstraint("role IN ('admin', 'member')", name="role"),)

    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    encrypted_code: Mapped[str]
    role: Mapped[AssignableRole]
    created_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    cancelled_at: Mapped[datetime | None]
