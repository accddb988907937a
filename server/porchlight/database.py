"""The declarative base and the database connection options."""

from datetime import datetime
from typing import Any, ClassVar, Literal
from uuid import UUID

from sqlalchemy import URL, DateTime, MetaData, Text, create_engine, exc, make_url
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column, sessionmaker
from uuid_utils.compat import uuid7

from porchlight.clock import get_current_time

# Statement parameters stay out of exception messages, which are logged.
ENGINE_OPTIONS: dict[str, Any] = {
    "pool_pre_ping": True,
    "pool_size": 8,
    "max_overflow": 4,
    "pool_use_lifo": True,
    "hide_parameters": True,
    "connect_args": {"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
}
SESSION_OPTIONS: dict[str, Any] = {"expire_on_commit": False}
# A lost or refused connection, and an exhausted pool.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text, Literal: Text}


class Entity(Base):
    """A row with a time-ordered UUID and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=lambda: uuid7(), sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


def create_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_session_factory(database_url: str) -> SessionFactory:
    return sessionmaker(create_engine(create_engine_url(database_url), **ENGINE_OPTIONS), **SESSION_OPTIONS)
