from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import Base, Entity


class User(Entity):
    __tablename__ = "users"

    # Lower case. None once the account is deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    # True while display_name is still derived from the e-mail address.
    needs_name: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Entity):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    last_used_at: Mapped[datetime]
