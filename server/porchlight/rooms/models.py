from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from porchlight.database import Entity
from porchlight.homes.models import Home
from porchlight.unicode_text import fold_name


class Room(Entity):
    __tablename__ = "rooms"
    __table_args__ = (UniqueConstraint("home_id", "folded_name"),)

    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id))
    name: Mapped[str]
    # Folded in Python, because PostgreSQL's lower() depends on the database's locale.
    folded_name: Mapped[str]
    sort_order: Mapped[int]

    @validates("name")
    def update_folded_name(self, _key: str, name: str) -> str:
        self.folded_name = fold_name(name)
        return name
