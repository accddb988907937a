from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.homes import service
from porchlight.homes.locking import require_locked_home
from porchlight.homes.schemas import CreateHomeBody, HomeListResponse, HomeResponse, UpdateHomeBody
from porchlight.permissions import require_manager, require_owner
from porchlight.schemas import IdPath

blueprint = create_blueprint("homes")


@blueprint.get("/homes", responses={200: HomeListResponse})
def list_homes() -> HomeListResponse:
    """List the user's homes in the order in which the user joined them."""
    return HomeListResponse(items=service.list_homes(get_session(), get_current_user_id()))


@blueprint.post("/homes", responses={201: HomeResponse})
def create_home(body: CreateHomeBody) -> tuple[HomeResponse, int]:
    """Create a home that the user owns."""
    home = service.create_home(
        get_session(), get_current_user_id(), body.name, body.time_zone, body.request_id
    )
    return home, 201


@blueprint.patch("/homes/<uuid:id>", responses={200: HomeResponse})
def update_home(path: IdPath, body: UpdateHomeBody) -> HomeResponse:
    """Rename a home or change its time zone. Existing timers keep their own time zones."""
    session = get_session()
    home, membership = require_locked_home(session, get_current_user_id(), path.id)
    require_manager(membership)
    return service.update_home(session, home, membership, body)


@blueprint.delete("/homes/<uuid:id>", responses={204: None})
def delete_home(path: IdPath) -> NoContent:
    """Remove a home's devices and end all of its memberships."""
    session = get_session()
    home, membership = require_locked_home(session, get_current_user_id(), path.id)
    require_owner(membership)
    service.delete_home(session, home)
    return NO_CONTENT
