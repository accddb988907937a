"""Hands the stand-ins to the server."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.fake_mail import FakeMailSender
from dev.fake_push import FakePushSender
from dev.settings import DEV_GATEWAY_TOKEN, DevSettings
from porchlight.context import ServerContext
from porchlight.crypto import hash_token
from porchlight.database import create_session_factory
from porchlight.gateways.models import Gateway
from porchlight.notifications.push import SocketPushSender


def find_simulator_gateway(session: Session) -> Gateway | None:
    return session.scalar(select(Gateway).filter_by(token_hash=hash_token(DEV_GATEWAY_TOKEN)))


def create_dev_context(settings: DevSettings) -> ServerContext:
    socket_push_sender = SocketPushSender(create_session_factory(settings.database_url))
    return ServerContext(
        settings=settings,
        mail_sender=FakeMailSender(settings.dev_state_directory),
        push_sender=FakePushSender(settings.dev_state_directory, relay=socket_push_sender),
        find_gateway=lambda session, _home_id: find_simulator_gateway(session),
    )
