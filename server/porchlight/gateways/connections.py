"""The database side of a gateway's socket."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import exists, literal_column, select, update
from sqlalchemy.orm import Session

from porchlight.bindings.models import Binding
from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import list_pending_commands
from porchlight.crypto import hash_token
from porchlight.devices.models import Device
from porchlight.devices.state import mark_gateway_devices_offline
from porchlight.errors import UnauthorizedError
from porchlight.gateways.models import Gateway
from porchlight.restore.models import Restore
from porchlight_gateway.protocol.bindings import BindingsMessage, DeviceBinding


@dataclass(frozen=True)
class GatewayConnection:
    id: UUID
    gateway_id: UUID
    # Already pending at the handshake. A gateway that restarted cannot tell whether it executed them.
    earlier_command_ids: frozenset[UUID]


def open_connection(session: Session, token: str) -> GatewayConnection:
    """Authenticate a gateway and supersede its previous connection."""
    connection_id = uuid4()
    gateway_id = session.scalar(
        update(Gateway)
        .filter_by(token_hash=hash_token(token))
        .values(connection_id=connection_id, last_seen_at=get_current_time())
        .returning(Gateway.id)
    )
    if gateway_id is None:
        raise UnauthorizedError
    command_ids = frozenset(command.id for command in list_pending_commands(session, [gateway_id]))
    return GatewayConnection(connection_id, gateway_id, command_ids)


def renew_connection(session: Session, connection: GatewayConnection) -> None:
    """Record that the connection is alive. Raises UnauthorizedError if it is superseded or revoked."""
    gateway_id = session.scalar(
        update(Gateway)
        .filter_by(id=connection.gateway_id, connection_id=connection.id)
        .values(last_seen_at=get_current_time())
        .returning(Gateway.id)
    )
    if gateway_id is None:
        raise UnauthorizedError


def close_connection(session: Session, connection: GatewayConnection) -> None:
    """Mark the gateway's devices offline, unless a newer connection is open."""
    gateway = session.get_one(Gateway, connection.gateway_id, with_for_update={"key_share": True})
    # After a revocation the id is None, and a report that was in flight may have marked a device online.
    if gateway.connection_id in (connection.id, None):
        gateway.connection_id = None
        mark_gateway_devices_offline(session, gateway.id)


def create_bindings_message(session: Session, gateway_id: UUID) -> BindingsMessage:
    devices = session.execute(
        select(Device.id, Device.hardware_id, Device.removed_at, Binding.event_cursor)
        .outerjoin(Binding, Binding.id == Device.id)
        .where(Device.gateway_id == gateway_id)
    ).all()
    # The gateway may have paired a device although its command expired or its result was rejected.
    abandoned_device_ids = session.scalars(
        select(Command.id).where(
            Command.gateway_id == gateway_id,
            Command.type == literal_column("'commission'"),
            Command.status != "pending",
            ~exists().where(Device.id == Command.id),
        )
    )
    return BindingsMessage(
        bindings=[
            DeviceBinding(
                device_id=device.id, hardware_id=device.hardware_id, event_cursor=device.event_cursor
            )
            for device in devices
            if device.removed_at is None
        ],
        removed_device_ids=[*(device.id for device in devices if device.removed_at), *abandoned_device_ids],
        restore_id=session.scalar(select(Restore.id).order_by(Restore.created_at.desc()).limit(1)),
    )
