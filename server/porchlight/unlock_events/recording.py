"""The only writer of unlock events: inserts them once and publishes the new ones."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.orm import Session

from porchlight.phone_messages import publish_home_change, publish_to_members
from porchlight.unlock_events.schemas import UnlockEventMessage, UnlockEventResponse

# Phones fetch the log again after a larger batch, instead of receiving each event.
MAX_PUBLISHED_EVENTS = 20

INSERT_STATEMENT = text("""
    INSERT INTO unlock_events
    SELECT * FROM json_populate_recordset(NULL::unlock_events, CAST(:events AS json))
    ON CONFLICT DO NOTHING
    RETURNING id
""")


class NewUnlockEvent(UnlockEventResponse):
    """Has a field for each column of UnlockEvent."""

    source_id: str | None
    command_id: UUID | None


_events_adapter = TypeAdapter(list[NewUnlockEvent])


def record_events(session: Session, events: list[NewUnlockEvent]) -> None:
    """Insert `events`, skipping those whose source id or command outcome is already stored."""
    if not events:
        return
    events_json = _events_adapter.dump_json(events, by_alias=False, exclude_none=True).decode()
    inserted_ids = set(session.scalars(INSERT_STATEMENT, {"events": events_json}))
    new_events = [event for event in events if event.id in inserted_ids]
    _publish_events(session, new_events)


def _publish_events(session: Session, events: Sequence[UnlockEventResponse]) -> None:
    if len(events) <= MAX_PUBLISHED_EVENTS:
        publish_to_members(
            session, [UnlockEventMessage(home_id=event.home_id, data=event) for event in events]
        )
        return
    for home_id in {event.home_id for event in events}:
        publish_home_change(session, home_id, "events")
