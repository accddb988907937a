from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import User
from porchlight.database import Base

Guide = Literal["bind", "room", "timer"]


class CompletedGuide(Base):
    """A guide that the user has seen, or whose task the user has done."""

    __tablename__ = "completed_guides"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    guide: Mapped[Guide] = mapped_column(primary_key=True)
