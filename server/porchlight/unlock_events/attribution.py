"""Resolves the ids in a gateway's events to locks, people and labels. It uses no clock."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.commands.models import Command
from porchlight.devices.models import Device
from porchlight.rooms.models import Room
from porchlight.unlock_events.models import UnlockEvent
from porchlight.unlock_methods.models import UnlockMethod
from porchlight_gateway.protocol.events import LockEvent, OutboxEntry

_LOCKS_QUERY = (
    select(Device.id, Device.home_id, Device.name, Room.name, Device.created_at)
    .outerjoin(Room, Room.id == Device.room_id)
    .where(Device.id == any_(bindparam("ids")), Device.gateway_id == bindparam("gateway_id"))
    .where(Device.type == "lock")
)
_METHODS_QUERY = (
    select(UnlockMethod, User.display_name)
    .outerjoin(User, User.id == UnlockMethod.holder_user_id)
    .where(UnlockMethod.id == any_(bindparam("ids")))
)
# A batch rarely cites more than one command, and for one id PostgreSQL reuses a primary key plan.
_COMMAND_QUERY = (
    select(Command, User.display_name)
    .join(User, User.id == Command.user_id)
    .where(Command.id == bindparam("id"), Command.type == "unlock")
    .where(~exists().where(UnlockEvent.command_id == Command.id, UnlockEvent.result == "success"))
    .with_for_update(of=Command, key_share=True)
)


class LockSnapshot(NamedTuple):
    id: UUID
    home_id: UUID
    name: str
    room_name: str | None
    bound_at: datetime


class Attribution(NamedTuple):
    actor_user_id: UUID | None = None
    actor_name: str | None = None
    method_id: UUID | None = None
    method_label: str | None = None
    command: Command | None = None


NO_ATTRIBUTION = Attribution()


def load_locks(session: Session, gateway_id: UUID, device_ids: set[UUID]) -> dict[UUID, LockSnapshot]:
    """Return those of `device_ids` that are locks bound through the gateway, removed ones included."""
    rows = session.execute(_LOCKS_QUERY, {"ids": list(device_ids), "gateway_id": gateway_id})
    return {row.id: LockSnapshot(*row) for row in rows}


class AttributionIndex:
    """The methods and unlock commands that a batch refers to. The command rows are locked."""

    def __init__(self, session: Session, entries: Sequence[OutboxEntry]) -> None:
        # The key includes the lock and the event method, so an id that contradicts either names nobody.
        self._attributions: dict[tuple[UUID | None, str, UUID | None], Attribution] = {}
        events = [entry.record for entry in entries if isinstance(entry.record, LockEvent)]
        if method_ids := list({entry.method_id for entry in entries if entry.method_id}):
            for method, holder_name in session.execute(_METHODS_QUERY, {"ids": method_ids}):
                attribution = Attribution(method.holder_user_id, holder_name, method.id, method.label)
                self._attributions[method.device_id, method.kind, method.id] = attribution
        for command_id in sorted({event.command_id for event in events if event.command_id}):
            for command, user_name in session.execute(_COMMAND_QUERY, {"id": command_id}):
                attribution = Attribution(command.user_id, user_name, command=command)
                self._attributions[command.device_id, "remote", command.id] = attribution

    def attribute_event(self, entry: OutboxEntry, event: LockEvent) -> Attribution:
        """Call this in the batch's order: a command accounts only for the first unlock that cites it."""
        if event.method != "remote":
            # A credential that the lock did not recognize is nobody's, whichever slot the lock reports.
            method_id = None if event.reason == "invalid_credential" else entry.method_id
            return self._attributions.get((entry.device_id, event.method, method_id), NO_ATTRIBUTION)
        key = (entry.device_id, "remote", event.command_id)
        if event.result == "success":
            return self._attributions.pop(key, NO_ATTRIBUTION)
        return self._attributions.get(key, NO_ATTRIBUTION)
