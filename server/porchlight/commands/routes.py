import logging
from typing import cast
from uuid import UUID

from flask import current_app

from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_context, get_current_user_id, get_request_time, get_session
from porchlight.commands.device_control import BoltRequest, request_bolt_command, request_power_command
from porchlight.commands.models import Command
from porchlight.commands.outcomes import create_command_error, create_no_response_error, require_success
from porchlight.commands.schemas import BoltCommandBody, SetPowerBody
from porchlight.commands.waiters import WaiterRegistry
from porchlight.database import DATABASE_UNAVAILABLE_ERRORS
from porchlight.devices.models import Device
from porchlight.devices.schemas import DeviceResponse
from porchlight.devices.serializers import serialize_device
from porchlight.members.models import Membership
from porchlight.permissions import require_device
from porchlight.schemas import IdPath
from porchlight_gateway.protocol.commands import LockAction, UnlockAction

blueprint = create_blueprint("commands")
logger = logging.getLogger(__name__)


@blueprint.post("/devices/<uuid:id>/unlock", responses={200: DeviceResponse})
def unlock_device(path: IdPath, body: BoltCommandBody) -> DeviceResponse:
    """Unlock, and wait up to 10 s for the lock's event. Every outcome is logged. The body is optional."""
    return _move_bolt(path.id, UnlockAction(device_id=path.id), body)


@blueprint.post("/devices/<uuid:id>/lock", responses={200: DeviceResponse})
def lock_device(path: IdPath, body: BoltCommandBody) -> DeviceResponse:
    """Lock, and wait up to 10 s for the lock. The body is optional."""
    return _move_bolt(path.id, LockAction(device_id=path.id), body)


@blueprint.put("/switches/<uuid:id>/power", responses={200: DeviceResponse})
def set_power(path: IdPath, body: SetPowerBody) -> DeviceResponse:
    """Turn a switch on or off, and wait up to 10 s for it."""
    session = get_session()
    switch, membership = require_device(session, get_current_user_id(), path.id, "switch")
    with _get_waiter_registry().reserve_capacity() as is_reserved:
        if not is_reserved:
            raise create_command_error("server_busy", "switch")
        command = request_power_command(session, get_context().keyring, switch, membership, power=body.power)
        return _wait_for_device(command, switch, membership)


def _move_bolt(lock_id: UUID, action: UnlockAction | LockAction, body: BoltCommandBody) -> DeviceResponse:
    session = get_session()
    lock, membership = require_device(session, get_current_user_id(), lock_id, "lock", for_update=True)
    with _get_waiter_registry().reserve_capacity() as is_reserved:
        request = BoltRequest(
            lock=lock,
            membership=membership,
            action=action,
            request_id=body.request_id,
            received_at=get_request_time(),
            expires_at=body.expires_at,
            is_server_busy=not is_reserved,
        )
        command = request_bolt_command(session, get_context().keyring, request)
        return _wait_for_device(command, lock, membership)


def _wait_for_device(command: Command, device: Device, membership: Membership) -> DeviceResponse:
    session = get_session()
    # A failed transaction expires the loaded attributes.
    device_type = device.type
    try:
        _get_waiter_registry().commit_and_wait(session, command)
        require_success(command, device_type)
        session.refresh(device)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        # The command may have executed, so the response must not be a refusal.
        logger.error("Outcome of a command could not be read: %s", error)
        raise create_no_response_error(device_type) from None
    return serialize_device(device, membership)


def _get_waiter_registry() -> WaiterRegistry:
    return cast(WaiterRegistry, current_app.extensions["waiter_registry"])
