"""Runs the migrations on the caller's database, or on DATABASE_URL for the `alembic` command."""

import os
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from porchlight.database import Base, create_engine_url

# The application imports every model, which completes Base.metadata for `alembic revision --autogenerate`.
import_module("porchlight.app")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(create_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
