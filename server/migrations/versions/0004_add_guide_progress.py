"""Add guide progress"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "completed_guides",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("guide", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_completed_guides_user_id")),
        sa.PrimaryKeyConstraint("user_id", "guide", name=op.f("pk_completed_guides")),
    )
