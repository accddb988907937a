"""Publishes messages to the phone socket. Each feature defines its own messages in its schemas."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.pubsub import Channel, Notification, publish_notification, queue_notifications
from porchlight.schemas import ResponseModel

HomeResource = Literal["home", "rooms", "devices", "members", "invites", "methods", "timers", "events"]


class HomeMessage(ResponseModel):
    """Subclasses add `type` and `data`."""

    home_id: UUID


class HomeChange(ResponseModel):
    resource: HomeResource


class HomeChangedMessage(HomeMessage):
    """Tells a phone to fetch a resource again."""

    type: Literal["home.changed"] = "home.changed"
    data: HomeChange


class HomeRemovedMessage(HomeMessage):
    """Tells a phone that its user is no longer a member of the home."""

    type: Literal["home.removed"] = "home.removed"
    data: None = None


def publish_to_members(session: Session, messages: Sequence[HomeMessage]) -> None:
    """Send each message to those who are active members of its home at the time of the commit."""
    queue_notifications(
        session,
        [
            Notification(Channel.USER_MESSAGE, message.model_dump_json(), home_id=message.home_id)
            for message in messages
        ],
    )


def publish_home_change(session: Session, home_id: UUID, *resources: HomeResource) -> None:
    publish_to_members(
        session,
        [HomeChangedMessage(home_id=home_id, data=HomeChange(resource=resource)) for resource in resources],
    )


def publish_to_user(session: Session, user_id: UUID, message: ResponseModel) -> None:
    publish_notification(session, Channel.USER_MESSAGE, user_id, message.model_dump_json())
