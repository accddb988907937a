"""Registers and revokes gateways."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.crypto import generate_token, hash_token
from porchlight.devices.state import mark_gateway_devices_offline
from porchlight.gateways.models import Gateway
from porchlight.pubsub import Channel, publish_notification


def find_home_gateway(session: Session, home_id: UUID) -> Gateway | None:
    return session.scalar(select(Gateway).filter_by(home_id=home_id))


def register_gateway(session: Session, home_id: UUID) -> str:
    """Return a new token for the home's gateway. It replaces an earlier token and keeps the devices."""
    token = generate_token()
    if gateway := find_home_gateway(session, home_id):
        revoke_gateway(session, gateway)
        gateway.token_hash = hash_token(token)
    else:
        session.add(Gateway(home_id=home_id, token_hash=hash_token(token)))
    return token


def revoke_gateway(session: Session, gateway: Gateway) -> None:
    disconnect_gateway(session, gateway)
    # Updating a unique column blocks the insertion of commands, so it must follow the wait for device rows.
    gateway.token_hash = None


def disconnect_gateway(session: Session, gateway: Gateway) -> None:
    """Mark the gateway's devices offline. On commit, its socket closes if it is still open."""
    gateway.connection_id = None
    mark_gateway_devices_offline(session, gateway.id)
    publish_gateway_change(session, gateway.id)


def publish_gateway_change(session: Session, gateway_id: UUID) -> None:
    """On commit, send the gateway its bindings and close any socket that is no longer its current one."""
    publish_notification(session, Channel.GATEWAY_CHANGED, gateway_id)
