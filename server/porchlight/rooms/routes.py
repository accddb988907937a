from uuid import UUID

from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.errors import NotFoundError
from porchlight.homes.locking import require_locked_home
from porchlight.permissions import require_manager, require_visible_home
from porchlight.rooms import service
from porchlight.rooms.models import Room
from porchlight.rooms.schemas import CreateRoomBody, RoomListResponse, RoomResponse, UpdateRoomBody
from porchlight.schemas import IdPath

blueprint = create_blueprint("rooms")


@blueprint.get("/homes/<uuid:id>/rooms", responses={200: RoomListResponse})
def list_rooms(path: IdPath) -> RoomListResponse:
    """List a home's rooms in display order."""
    session = get_session()
    require_visible_home(session, get_current_user_id(), path.id)
    return RoomListResponse(items=service.list_rooms(session, path.id))


@blueprint.post("/homes/<uuid:id>/rooms", responses={201: RoomResponse})
def create_room(path: IdPath, body: CreateRoomBody) -> tuple[RoomResponse, int]:
    """Add a room after the home's other rooms."""
    session = get_session()
    home, membership = require_locked_home(session, get_current_user_id(), path.id)
    require_manager(membership)
    return RoomResponse.model_validate(service.create_room(session, home.id, body.name)), 201


@blueprint.patch("/rooms/<uuid:id>", responses={200: RoomResponse})
def update_room(path: IdPath, body: UpdateRoomBody) -> RoomResponse:
    """Rename or reorder a room."""
    room = _require_managed_room(path.id)
    service.update_room(get_session(), room, body)
    return RoomResponse.model_validate(room)


@blueprint.delete("/rooms/<uuid:id>", responses={204: None})
def delete_room(path: IdPath) -> NoContent:
    """Delete a room. Its devices become unassigned."""
    service.delete_room(get_session(), _require_managed_room(path.id))
    return NO_CONTENT


def _require_managed_room(room_id: UUID) -> Room:
    """Return a room that the user may change, as it is once its home is locked."""
    session = get_session()
    if room := session.get(Room, room_id):
        _, membership = require_locked_home(session, get_current_user_id(), room.home_id, "room")
        require_manager(membership)
        room = session.get(Room, room_id, populate_existing=True)
    if room is None:
        raise NotFoundError("room")
    return room
