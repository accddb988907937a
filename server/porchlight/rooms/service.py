"""Functions that change rooms require the lock on their home's row."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.devices.service import unassign_room_devices
from porchlight.errors import ConflictError, InvalidFieldError
from porchlight.phone_messages import publish_home_change
from porchlight.rooms.models import Room
from porchlight.rooms.schemas import MAX_ROOMS_PER_HOME, UpdateRoomBody
from porchlight.unicode_text import fold_name

# The app lists the devices that have no room under this name.
RESERVED_FOLDED_NAME = "unassigned"


def list_rooms(session: Session, home_id: UUID) -> Sequence[Room]:
    return session.scalars(select(Room).filter_by(home_id=home_id).order_by(Room.sort_order, Room.id)).all()


def create_room(session: Session, home_id: UUID, name: str) -> Room:
    rooms = list_rooms(session, home_id)
    _require_available_name(name, rooms)
    if len(rooms) >= MAX_ROOMS_PER_HOME:
        raise ConflictError("room_limit_reached", f"A home can have up to {MAX_ROOMS_PER_HOME} rooms")
    room = Room(home_id=home_id, name=name)
    _renumber_rooms([*rooms, room])
    session.add(room)
    session.flush()
    publish_home_change(session, home_id, "rooms")
    return room


def update_room(session: Session, room: Room, body: UpdateRoomBody) -> None:
    other_rooms = _list_other_rooms(session, room)
    if body.name is not None:
        _require_available_name(body.name, other_rooms)
        room.name = body.name
    if body.sort_order is not None:
        _renumber_rooms([*other_rooms[: body.sort_order], room, *other_rooms[body.sort_order :]])
    publish_home_change(session, room.home_id, "rooms")


def delete_room(session: Session, room: Room) -> None:
    unassign_room_devices(session, room)
    _renumber_rooms(_list_other_rooms(session, room))
    session.delete(room)
    publish_home_change(session, room.home_id, "rooms")


def _list_other_rooms(session: Session, room: Room) -> list[Room]:
    return [other_room for other_room in list_rooms(session, room.home_id) if other_room is not room]


def _renumber_rooms(rooms: Sequence[Room]) -> None:
    for index, room in enumerate(rooms):
        room.sort_order = index


def _require_available_name(name: str, other_rooms: Sequence[Room]) -> None:
    folded_name = fold_name(name)
    if folded_name == RESERVED_FOLDED_NAME:
        raise InvalidFieldError("name", "Unassigned is for devices without a room. Choose another name.")
    for room in other_rooms:
        if room.folded_name == folded_name:
            message = f"You already have a room called {room.name}"
            raise ConflictError("room_name_taken", message, {"name": message})
