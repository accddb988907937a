from datetime import datetime

from sqlalchemy.orm import Mapped

from porchlight.database import Entity


class Home(Entity):
    """Its owner is the membership with the role `owner`."""

    __tablename__ = "homes"

    name: Mapped[str]
    time_zone: Mapped[str]
    deleted_at: Mapped[datetime | None]
