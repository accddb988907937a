"""Index the unlock log by series, and add its histograms"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(None, "unlock_event_gaps", ["home_id", "end_at"])
    op.create_index(None, "unlock_events", ["home_id", "at", "id"])
    op.create_table(
        "unlock_event_series",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("scope_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
    )
    op.create_table(
        "unlock_event_histograms",
        sa.Column("series_id", sa.Uuid(), primary_key=True),
        sa.Column("utc_date", sa.Date(), primary_key=True),
        sa.Column("cumulative_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
    )
    for scope in ("device", "home"):
        key = f"{scope}_id::text || method || result || coalesce(actor_user_id::text, ''::text)"
        series_id = sa.Computed(f"md5({key})::uuid", persisted=True)
        op.add_column("unlock_events", sa.Column(f"{scope}_series_id", sa.Uuid(), series_id, nullable=False))
        op.create_index(None, "unlock_events", [f"{scope}_series_id", "at", "id"])
        _backfill_scope(scope)


def _backfill_scope(scope: str) -> None:
    op.execute(f"""
        INSERT INTO unlock_event_series
        SELECT DISTINCT {scope}_series_id, {scope}_id, method, result, actor_user_id FROM unlock_events
    """)
    op.execute(f"""
        INSERT INTO unlock_event_histograms
        SELECT series_id, utc_date, array_agg(event_count ORDER BY bucket)
        FROM (
            SELECT {scope}_series_id AS series_id, utc_time::date AS utc_date, bucket,
                count(*) FILTER (WHERE extract(epoch FROM utc_time::time) < bucket * 900) AS event_count
            FROM unlock_events, timezone('UTC', at) AS utc_time, generate_series(0, 96) AS bucket
            GROUP BY series_id, utc_date, bucket
        ) AS bucket_count
        GROUP BY series_id, utc_date
    """)
