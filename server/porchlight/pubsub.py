"""Notifications between the server's processes, over PostgreSQL's LISTEN and NOTIFY.

A notification is delivered when its transaction commits. It has a key that selects the recipient and
an optional body, together under 8,000 bytes.
"""

import logging
import threading
from collections.abc import Callable, Iterable, Sequence
from enum import StrEnum

import psycopg
from psycopg import sql
from sqlalchemy import text
from sqlalchemy.orm import Session

from porchlight.database import create_libpq_url

POLL_INTERVAL_SECONDS = 0.25

NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

logger = logging.getLogger(__name__)


class Channel(StrEnum):
    USER_MESSAGE = "user_message"  # key: user id; body: a phone socket message
    SESSION_ENDED = "session_ended"  # key: session token hash
    COMMAND_ISSUED = "command_issued"  # key: gateway id; body: the encrypted command message
    COMMAND_FINISHED = "command_finished"  # key: command id
    GATEWAY_CHANGED = "gateway_changed"  # key: gateway id


def publish_notification(session: Session, channel: Channel, key: object, body: str = "") -> None:
    publish_notifications(session, channel, [(key, body)])


def publish_notifications(
    session: Session, channel: Channel, notifications: Iterable[tuple[object, str]]
) -> None:
    """Publish (key, body) pairs with one statement."""
    if payloads := [f"{key} {body}" for key, body in notifications]:
        session.execute(NOTIFY_STATEMENT, {"channel": channel.value, "payloads": payloads})


class NotificationListener(threading.Thread):
    """Holds a process's LISTEN connection and invokes the callbacks on its own thread.

    Notifications are lost while it is disconnected, so `on_connect` must re-read any awaited state.
    """

    def __init__(
        self,
        database_url: str,
        channels: Sequence[Channel],
        on_notification: Callable[[Channel, str, str], object],
        on_connect: Callable[[], object],
    ) -> None:
        super().__init__(name="notification-listener", daemon=True)
        self._libpq_url = create_libpq_url(database_url)
        self._channels = channels
        self._on_notification = on_notification
        self._on_connect = on_connect
        self._stop_requested = threading.Event()

    def stop(self) -> None:
        self._stop_requested.set()
        self.join()

    def run(self) -> None:
        while not self._stop_requested.is_set():
            try:
                self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", error)
                self._stop_requested.wait(POLL_INTERVAL_SECONDS)

    def _receive_notifications(self) -> None:
        with psycopg.connect(
            self._libpq_url, autocommit=True, connect_timeout=5, keepalives_idle=10, keepalives_interval=2
        ) as connection:
            for channel in self._channels:
                connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            self._on_connect()
            while not self._stop_requested.is_set():
                for notification in connection.notifies(timeout=POLL_INTERVAL_SECONDS):
                    key, _, body = notification.payload.partition(" ")
                    self._on_notification(Channel(notification.channel), key, body)
