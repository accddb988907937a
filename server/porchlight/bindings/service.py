"""Starts bindings and reads their state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.bindings.failures import ERROR_MESSAGES, BindingErrorCode, create_binding_error
from porchlight.bindings.models import Binding
from porchlight.bindings.schemas import (
    BindingErrorResponse,
    BindingResponse,
    CreateBindingBody,
    GatewayStatus,
)
from porchlight.bindings.setup_codes import SetupCode, hash_setup_code, parse_setup_code
from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import build_command, issue_commands, refresh_command
from porchlight.context import ServerContext
from porchlight.crypto import Keyring
from porchlight.devices.models import Device
from porchlight.errors import NotFoundError
from porchlight.gateways.models import Gateway
from porchlight.members.models import Membership
from porchlight.permissions import require_manager, require_membership
from porchlight_gateway.protocol.commands import CommissionAction

BINDING_TIMEOUT = timedelta(minutes=2)


def get_gateway_status(gateway: Gateway | None) -> GatewayStatus:
    if gateway is None or gateway.token_hash is None:
        return "unregistered"
    return "disconnected" if gateway.connection_id is None else "connected"


def require_unbound_code(session: Session, keyring: Keyring, home_id: UUID, text: str) -> SetupCode:
    code = parse_setup_code(text)
    if conflict := find_code_conflict(session, home_id, hash_setup_code(keyring, code)):
        raise create_binding_error(conflict)
    return code


def find_code_conflict(session: Session, home_id: UUID, setup_code_hash: str) -> BindingErrorCode | None:
    """Return an error code if a device that was bound with this setup code is still in a home."""
    bound_home_id = session.scalar(
        select(Device.home_id)
        .join(Binding, Binding.id == Device.id)
        .where(Binding.setup_code_hash == setup_code_hash, Device.removed_at.is_(None))
    )
    if bound_home_id is None:
        return None
    return "already_in_home" if bound_home_id == home_id else "already_bound"


def start_binding(
    session: Session, context: ServerContext, membership: Membership, body: CreateBindingBody
) -> Binding:
    home_id = membership.home_id
    code = require_unbound_code(session, context.keyring, home_id, body.setup_code)
    setup_code_hash = hash_setup_code(context.keyring, code)
    gateway = context.find_gateway(session, home_id)
    if gateway is None or get_gateway_status(gateway) != "connected":
        raise create_binding_error("no_gateway")
    if _has_pending_binding(session, home_id, setup_code_hash):
        raise create_binding_error("binding_in_progress")

    action = CommissionAction(
        device_type=body.type,
        setup_code=code.text,
        wifi_ssid=body.wifi_ssid,
        wifi_password=body.wifi_password,
    )
    deadline = get_current_time() + BINDING_TIMEOUT
    command = build_command(context.keyring, gateway.id, action, deadline, user_id=membership.user_id)
    issue_commands(session, [command])
    binding = Binding(id=command.id, home_id=home_id, device_type=body.type, setup_code_hash=setup_code_hash)
    session.add(binding)
    session.flush()
    return binding


def require_binding(session: Session, user_id: UUID, binding_id: UUID) -> Binding:
    """Return a binding of a home that the user manages. One that is pending after its deadline fails now."""
    binding = session.get(Binding, binding_id)
    if binding is None:
        raise NotFoundError("device setup")
    require_manager(require_membership(session, user_id, binding.home_id, "device setup"))
    if binding.status == "pending":
        refresh_command(session, session.get_one(Command, binding.id))
    return binding


def serialize_binding(binding: Binding) -> BindingResponse:
    code = binding.error
    return BindingResponse(
        id=binding.id,
        status=binding.status,
        stage=binding.stage,
        device_id=binding.id if binding.status == "succeeded" else None,
        error=BindingErrorResponse(code=code, message=ERROR_MESSAGES[code]) if code else None,
    )


def _has_pending_binding(session: Session, home_id: UUID, setup_code_hash: str) -> bool:
    """Another home's attempt does not count, so that an attempt never reserves a device."""
    query = (
        select(Binding.id)
        .filter_by(home_id=home_id, setup_code_hash=setup_code_hash, status="pending")
        .join(Command, Command.id == Binding.id)
        .where(Command.deadline > get_current_time())
    )
    return session.scalar(query) is not None
