from sqlalchemy import func, update
from sqlalchemy.orm import Session

from porchlight import signals
from porchlight.devices.models import Device
from porchlight.invites.service import cancel_unauthorized_invites
from porchlight.members.models import Membership
from porchlight.phone_messages import publish_home_change


def connect_receivers() -> None:
    signals.device_removed.connect(_delete_lock_grants)
    signals.membership_changed.connect(cancel_unauthorized_invites)


def _delete_lock_grants(session: Session, device: Device) -> None:
    """Sends no `membership_changed`, because nobody's access to a remaining lock changes."""
    if device.type != "lock":
        return
    session.execute(
        update(Membership)
        .where(Membership.home_id == device.home_id, Membership.granted_lock_ids.contains([device.id]))
        .values(granted_lock_ids=func.array_remove(Membership.granted_lock_ids, device.id))
    )
    publish_home_change(session, device.home_id, "members")
