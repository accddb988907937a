"""Hands the stand-ins to the server."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.fake_mail import FakeMailSender
from dev.settings import DEV_GATEWAY_TOKEN, DevSettings
from porchlight.context import ServerContext
from porchlight.crypto import hash_token
from porchlight.gateways.models import Gateway


def find_simulator_gateway(session: Session) -> Gateway | None:
    return session.scalar(select(Gateway).filter_by(token_hash=hash_token(DEV_GATEWAY_TOKEN)))


def create_dev_context(settings: DevSettings) -> ServerContext:
    return ServerContext(
        settings=settings,
        mail_sender=FakeMailSender(settings.dev_state_directory),
        find_gateway=lambda session, _home_id: find_simulator_gateway(session),
    )
