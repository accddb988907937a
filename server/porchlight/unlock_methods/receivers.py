"""Keeps methods in step with memberships, devices and command results."""

from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.devices.models import Device
from porchlight.members.models import Membership
from porchlight.permissions import can_hold_method
from porchlight.phone_messages import publish_home_change
from porchlight.unlock_methods.models import IS_LISTED_METHOD, METHODS_FOR_UPDATE_QUERY, UnlockMethod
from porchlight.unlock_methods.results import apply_method_result
from porchlight.unlock_methods.service import delete_method, request_sync


def connect_receivers() -> None:
    signals.membership_changed.connect(_update_held_methods)
    signals.device_removed.connect(_delete_device_methods)
    signals.command_finished.connect(apply_method_result)


def _update_held_methods(session: Session, membership: Membership) -> None:
    query = METHODS_FOR_UPDATE_QUERY.where(
        Device.home_id == membership.home_id,
        UnlockMethod.holder_user_id == membership.user_id,
        UnlockMethod.status != "deleted",
    )
    for method in session.scalars(query).all():
        if can_hold_method(membership, method.device_id):
            request_sync(session, method)
        else:
            delete_method(session, method)
    # `holders` and `canDelete` depend on the membership even if it holds no method.
    publish_home_change(session, membership.home_id, "methods")


def _delete_device_methods(session: Session, device: Device) -> None:
    query = METHODS_FOR_UPDATE_QUERY.where(UnlockMethod.device_id == device.id, IS_LISTED_METHOD)
    for method in session.scalars(query).all():
        delete_method(session, method)
        method.password_hash = None
        # The gateway clears a removed lock without commands.
        method.next_sync_at = None
