"""Ends a binding when its commission command ends."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.bindings.failures import ERROR_MESSAGES, BindingErrorCode
from porchlight.bindings.models import Binding
from porchlight.bindings.service import find_code_conflict
from porchlight.commands.models import Command
from porchlight.devices.models import Device
from porchlight.gateways.service import publish_gateway_change
from porchlight.homes.models import Home
from porchlight.phone_messages import publish_home_change
from porchlight_gateway.protocol.base import DeviceType
from porchlight_gateway.protocol.commands import CommandResultMessage

DEFAULT_DEVICE_NAMES: dict[DeviceType, str] = {"lock": "Door lock", "switch": "Light switch"}


def finish_binding(session: Session, command: Command, result: CommandResultMessage | None) -> None:
    if command.type != "commission":
        return
    binding = session.get_one(Binding, command.id)
    if command.status == "succeeded" and result is not None and result.hardware_id is not None:
        binding.event_cursor = result.event_cursor
        binding.error = _create_device(session, binding, command, result.hardware_id)
    else:
        binding.error = _diagnose_failure(session, binding, command)
    binding.status = "failed" if binding.error else "succeeded"
    # The gateway then reports the new device, or unpairs one that has no row.
    publish_gateway_change(session, command.gateway_id)


def _create_device(
    session: Session, binding: Binding, command: Command, hardware_id: str
) -> BindingErrorCode | None:
    """Insert the device without a room, or return why it cannot be added."""
    # The row lock orders this insertion and a concurrent deletion of the home.
    home = session.get_one(Home, binding.home_id, with_for_update={"read": True})
    if home.deleted_at is not None:
        return "refused"
    device_id = session.scalar(
        insert(Device)
        .values(
            id=binding.id,
            home_id=home.id,
            gateway_id=command.gateway_id,
            type=binding.device_type,
            name=DEFAULT_DEVICE_NAMES[binding.device_type],
            hardware_id=hardware_id,
        )
        .on_conflict_do_nothing(index_elements=[Device.hardware_id], index_where=Device.removed_at.is_(None))
        .returning(Device.id)
    )
    if device_id is None:
        bound_home_id = session.scalar(
            select(Device.home_id).filter_by(hardware_id=hardware_id, removed_at=None)
        )
        return "already_in_home" if bound_home_id == home.id else "already_bound"
    publish_home_change(session, home.id, "devices")
    return None


def _diagnose_failure(session: Session, binding: Binding, command: Command) -> BindingErrorCode:
    # A device that a concurrent binding took is no longer discoverable, which hides the real cause.
    if conflict := find_code_conflict(session, binding.home_id, binding.setup_code_hash):
        return conflict
    if command.status == "expired":
        return "timeout"
    if command.error == "already_bound":
        # The gateway has the hardware, but does not know in which of its homes.
        home_ids = session.scalars(
            select(Device.home_id).distinct().filter_by(gateway_id=command.gateway_id, removed_at=None)
        ).all()
        return "already_in_home" if home_ids == [binding.home_id] else "already_bound"
    return next((code for code in ERROR_MESSAGES if code == command.error), "refused")
