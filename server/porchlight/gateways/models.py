from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import Entity
from porchlight.homes.models import Home


class Gateway(Entity):
    __tablename__ = "gateways"

    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id), unique=True)
    # None while the gateway is revoked.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Identifies the current socket. None while disconnected.
    connection_id: Mapped[UUID | None]
    last_seen_at: Mapped[datetime | None]
