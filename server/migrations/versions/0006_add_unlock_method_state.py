"""Add unlock method state"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    with op.batch_alter_table("unlock_methods") as table:
        table.add_column(sa.Column("created_by_user_id", sa.Uuid(), sa.ForeignKey("users.id")))
        table.add_column(sa.Column("password_hash", sa.Text()))
        table.add_column(sa.Column("failure_reason", sa.Text()))
        table.add_column(sa.Column("is_external", sa.Boolean(), nullable=False, server_default="false"))
        table.add_column(sa.Column("is_confirmed", sa.Boolean(), nullable=False, server_default="false"))
        table.add_column(sa.Column("is_on_lock", sa.Boolean(), nullable=False, server_default="true"))
        table.add_column(sa.Column("is_disabled", sa.Boolean(), nullable=False, server_default="false"))
        table.add_column(sa.Column("completed_scan_count", sa.Integer(), nullable=False, server_default="0"))
        table.add_column(sa.Column("required_scan_count", sa.Integer()))
        table.add_column(sa.Column("add_command_id", sa.Uuid()))
        table.add_column(sa.Column("sync_command_id", sa.Uuid()))
        table.add_column(sa.Column("sync_attempt_count", sa.Integer(), nullable=False, server_default="0"))
        table.add_column(sa.Column("next_sync_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE unlock_methods SET is_confirmed = status = 'active', is_on_lock = status = 'active'")
    _create_partial_index("unlock_methods", ["next_sync_at"], "next_sync_at IS NOT NULL")
    _create_partial_index("unlock_methods", ["created_at"], "status = 'pending'")
    _create_partial_index(
        "unlock_events", ["method_id", "at"], "method_id IS NOT NULL AND result = 'success'"
    )


def _create_partial_index(table_name: str, column_names: list[str], condition: str) -> None:
    op.create_index(None, table_name, column_names, postgresql_where=sa.text(condition))
