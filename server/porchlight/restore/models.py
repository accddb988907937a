from datetime import datetime

from sqlalchemy.orm import Mapped

from porchlight.database import Entity


class Restore(Entity):
    """The changes between `dumped_at` and `created_at` are lost."""

    __tablename__ = "restores"

    # A lower bound of the dump's time.
    dumped_at: Mapped[datetime]
