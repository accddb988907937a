"""The only writer of unlock events: inserts them once and publishes the new ones."""

from collections.abc import Container, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.phone_messages import publish_home_change, publish_to_members
from porchlight.unlock_events.models import BUCKET_DURATION, BUCKETS_PER_DAY
from porchlight.unlock_events.schemas import UnlockEventMessage, UnlockEventResponse

# Phones fetch the log again after a larger batch, instead of receiving each event.
MAX_PUBLISHED_EVENTS = 20


class NewUnlockEvent(UnlockEventResponse):
    """Has a field for each column of UnlockEvent that the database does not generate."""

    source_id: str | None
    command_id: UUID | None


_events_adapter = TypeAdapter(list[NewUnlockEvent])
_COLUMN_NAMES = ", ".join(NewUnlockEvent.model_fields)

# Inserts the events and adds the new ones to their series and histograms. ORDER BY gives concurrent
# writers the same lock order. width_bucket(x, sorted_array) is the number of elements up to x.
_INSERT_STATEMENT = text(f"""
    WITH new_event AS (
        INSERT INTO unlock_events ({_COLUMN_NAMES})
        SELECT {_COLUMN_NAMES} FROM json_populate_recordset(NULL::unlock_events, CAST(:events AS json))
        ON CONFLICT DO NOTHING
        RETURNING *
    ), series_event AS (
        SELECT series_id, scope_id, method, result, actor_user_id, at AT TIME ZONE 'UTC' AS utc_time
        FROM new_event,
            LATERAL (VALUES (device_series_id, device_id), (home_series_id, home_id))
                AS series (series_id, scope_id)
    ), new_series AS (
        INSERT INTO unlock_event_series (id, scope_id, method, result, actor_user_id)
        SELECT DISTINCT series_id, scope_id, method, result, actor_user_id
        FROM series_event
        ORDER BY series_id
        ON CONFLICT DO NOTHING
    ), series_date AS (
        SELECT series_id, utc_time::date AS utc_date, array_agg(bucket ORDER BY bucket) AS buckets
        FROM (
            SELECT *, 1 + floor(date_part('epoch', utc_time::time))::int / {BUCKET_DURATION.seconds} AS bucket
            FROM series_event
        ) AS bucketed_event
        GROUP BY series_id, utc_date
    ), new_histogram AS (
        INSERT INTO unlock_event_histograms AS stored (series_id, utc_date, cumulative_counts)
        SELECT series_id, utc_date, ARRAY(SELECT width_bucket(generate_series(0, {BUCKETS_PER_DAY}), buckets))
        FROM series_date
        ORDER BY series_id, utc_date
        ON CONFLICT (series_id, utc_date) DO UPDATE SET cumulative_counts =
            ARRAY(SELECT unnest(stored.cumulative_counts) + unnest(excluded.cumulative_counts))
    )
    SELECT id FROM new_event
""")


def record_events(session: Session, events: list[NewUnlockEvent], resent_ids: Container[UUID] = ()) -> None:
    """Insert `events`, skipping those whose source id or command outcome is already stored.

    `events_recorded` omits `resent_ids`, the events that were first stored before a restore.
    """
    if not events:
        return
    events_json = _events_adapter.dump_json(events, by_alias=False, exclude_none=True).decode()
    inserted_ids = set(session.scalars(_INSERT_STATEMENT, {"events": events_json}).all())
    new_events = [event for event in events if event.id in inserted_ids]
    _publish_events(session, new_events)
    signals.events_recorded.send(session, [event for event in new_events if event.id not in resent_ids])


def _publish_events(session: Session, events: Sequence[UnlockEventResponse]) -> None:
    if len(events) <= MAX_PUBLISHED_EVENTS:
        publish_to_members(
            session, [UnlockEventMessage(home_id=event.home_id, data=event) for event in events]
        )
        return
    for home_id in {event.home_id for event in events}:
        publish_home_change(session, home_id, "events")
