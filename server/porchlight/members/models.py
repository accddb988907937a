from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import User
from porchlight.database import Entity
from porchlight.homes.models import Home

Role = Literal["owner", "admin", "member"]
AssignableRole = Literal["admin", "member"]
MembershipStatus = Literal["active", "revoked"]


class Membership(Entity):
    """The grants and the access window apply only to the role `member`."""

    __tablename__ = "memberships"
    __table_args__ = (
        Index("uq_memberships_owner", "home_id", unique=True, postgresql_where=text("role = 'owner'")),
        Index(
            "uq_memberships_active_user",
            "user_id",
            "home_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        CheckConstraint("access_start < access_end", name="access_window"),
    )

    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    role: Mapped[Role]
    granted_lock_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    access_start: Mapped[datetime | None]
    access_end: Mapped[datetime | None]
    status: Mapped[MembershipStatus] = mapped_column(default="active")
    revoked_at: Mapped[datetime | None]


# A literal, unlike a bound parameter, lets a prepared statement use the partial index.
IS_ACTIVE_MEMBERSHIP = Membership.status == literal_column("'active'")
