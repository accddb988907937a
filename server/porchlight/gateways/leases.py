"""Ends the connections that a realtime process could not close: it was killed, or had no database."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import any_, bindparam, select, update
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.gateways.connections import GatewayConnection
from porchlight.gateways.models import Gateway
from porchlight.gateways.service import disconnect_gateway

LEASE_DURATION = timedelta(seconds=30)
LEASE_RENEWAL_INTERVAL_SECONDS = 10

# A locked row is being renewed or closed by another transaction.
_UNLOCKED_GATEWAYS_QUERY = select(Gateway).with_for_update(key_share=True, skip_locked=True)


def renew_leases(session: Session, connections: Sequence[GatewayConnection]) -> None:
    """Renew those of `connections` that are current, with one statement."""
    gateway_ids = _UNLOCKED_GATEWAYS_QUERY.with_only_columns(Gateway.id).where(
        Gateway.connection_id == any_(bindparam("connection_ids"))
    )
    session.execute(
        update(Gateway).where(Gateway.id.in_(gateway_ids)).values(last_seen_at=get_current_time()),
        {"connection_ids": [connection.id for connection in connections]},
    )


def close_expired_connections(session: Session) -> None:
    """Commits after each gateway, so that a transaction locks its devices once and in id order."""
    query = _UNLOCKED_GATEWAYS_QUERY.where(
        Gateway.connection_id.is_not(None), Gateway.last_seen_at <= get_current_time() - LEASE_DURATION
    )
    while gateway := session.scalar(query.limit(1)):
        disconnect_gateway(session, gateway)
        session.commit()
