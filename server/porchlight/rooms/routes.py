from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_current_user, get_session
from porchlight.permissions import require_membership
from porchlight.rooms import service
from porchlight.rooms.schemas import RoomListResponse
from porchlight.schemas import IdPath

blueprint = create_blueprint("rooms")


@blueprint.get("/homes/<uuid:id>/rooms", responses={200: RoomListResponse})
def list_rooms(path: IdPath) -> RoomListResponse:
    """List a home's rooms in display order."""
    session = get_session()
    require_membership(session, get_current_user().id, path.id)
    return RoomListResponse(items=service.list_rooms(session, path.id))
