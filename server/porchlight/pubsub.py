"""Notifications between the server's processes, over PostgreSQL's LISTEN and NOTIFY.

A notification is delivered when its transaction commits. It has a key that selects the recipient and
an optional body, together under 8,000 bytes. Publishing only queues it and runs no statement.
"""

import asyncio
import logging
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID
from weakref import WeakKeyDictionary

import psycopg
from psycopg import sql
from pydantic_core import to_json
from sqlalchemy import event, text
from sqlalchemy.orm import Session, SessionTransaction

from porchlight.database import create_libpq_url

RECONNECT_DELAY_SECONDS = 0.25

# Members are resolved for each notification, so a revoked member's open socket receives nothing more.
NOTIFY_STATEMENT = text("""
    SELECT pg_notify(channel, coalesce(key, CAST(user_id AS text)) || ' ' || body)
    FROM ROWS FROM (
        json_to_recordset(CAST(:notifications AS json)) AS (channel text, body text, key text, home_id uuid)
    ) WITH ORDINALITY AS notification
    LEFT JOIN LATERAL unnest(ARRAY(
        SELECT user_id FROM memberships WHERE home_id = notification.home_id AND status = 'active'
    )) AS user_id ON true
    WHERE key IS NOT NULL OR user_id IS NOT NULL
    ORDER BY ordinality
""")

logger = logging.getLogger(__name__)


class Channel(StrEnum):
    USER_MESSAGE = "user_message"  # key: user id; body: a phone socket message
    SESSION_ENDED = "session_ended"  # key: session token hash
    COMMAND_ISSUED = "command_issued"  # key: gateway id; body: the encrypted command message
    COMMAND_FINISHED = "command_finished"  # key: command id
    GATEWAY_CHANGED = "gateway_changed"  # key: gateway id


@dataclass(frozen=True)
class Notification:
    """Has either a `key`, or a `home_id` that expands to the user id of each active member."""

    channel: Channel
    body: str
    key: str | None = None
    home_id: UUID | None = None


# The queue of a transaction or savepoint that rolls back is discarded with it.
_queues: WeakKeyDictionary[SessionTransaction, list[Notification]] = WeakKeyDictionary()


def publish_notification(session: Session, channel: Channel, key: object, body: str = "") -> None:
    publish_notifications(session, channel, [(key, body)])


def publish_notifications(
    session: Session, channel: Channel, notifications: Iterable[tuple[object, str]]
) -> None:
    """Publish (key, body) pairs."""
    queue_notifications(session, [Notification(channel, body, key=str(key)) for key, body in notifications])


def queue_notifications(session: Session, notifications: Iterable[Notification]) -> None:
    _queues.setdefault(_get_transaction(session), []).extend(notifications)


@event.listens_for(Session, "before_commit")
def _send_queued_notifications(session: Session) -> None:
    """Send all of the transaction's notifications with one statement."""
    if notifications := _queues.pop(_get_transaction(session), None):
        session.execute(NOTIFY_STATEMENT, {"notifications": to_json(notifications).decode()})


def _get_transaction(session: Session) -> SessionTransaction:
    return session.get_nested_transaction() or session.get_transaction() or session.begin()


async def listen_for_notifications(
    database_url: str,
    channels: Sequence[Channel],
    on_notification: Callable[[Channel, str, str], object],
    on_connect: Callable[[], object],
) -> None:
    """Hold a process's LISTEN connection until cancelled.

    Notifications are lost while it is disconnected, so `on_connect` must re-read any awaited state.
    """
    libpq_url = create_libpq_url(database_url)
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                libpq_url, autocommit=True, connect_timeout=5, keepalives_idle=10, keepalives_interval=2
            ) as connection:
                for channel in channels:
                    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                on_connect()
                async for notification in connection.notifies():
                    key, _, body = notification.payload.partition(" ")
                    try:
                        on_notification(Channel(notification.channel), key, body)
                    except Exception:
                        logger.exception("Notification on channel %s was not handled", notification.channel)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
