"""Add bindings"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "bindings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("home_id", sa.Uuid(), sa.ForeignKey("homes.id"), nullable=False),
        sa.Column("device_type", sa.Text(), nullable=False),
        sa.Column("setup_code_hash", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("stage", sa.Text(), nullable=False),
        sa.Column("error", sa.Text()),
        sa.Column("event_cursor", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "bindings", ["setup_code_hash"])
