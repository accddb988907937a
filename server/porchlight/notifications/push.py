"""Sends a notification to a user's phones."""

from typing import Protocol
from uuid import UUID

from porchlight.database import SessionFactory
from porchlight.notifications.schemas import PushNotification, PushNotificationMessage
from porchlight.phone_messages import publish_to_user


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str) -> None:
        """Send a notification to each of the user's phones."""


class SocketPushSender:
    """Relays over `/ws`, so it needs no vendor and reaches only the phones that are connected."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory

    def send(self, user_id: UUID, title: str, body: str) -> None:
        message = PushNotificationMessage(data=PushNotification(title=title, body=body))
        with self._session_factory.begin() as session:
            publish_to_user(session, user_id, message)
