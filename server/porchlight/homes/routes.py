from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_current_user, get_session
from porchlight.homes import service
from porchlight.homes.schemas import CreateHomeBody, HomeListResponse, HomeResponse

blueprint = create_blueprint("homes")


@blueprint.get("/homes", responses={200: HomeListResponse})
def list_homes() -> HomeListResponse:
    """List the user's homes in the order in which the user joined them."""
    return HomeListResponse(items=service.list_homes(get_session(), get_current_user().id))


@blueprint.post("/homes", responses={201: HomeResponse})
def create_home(body: CreateHomeBody) -> tuple[HomeResponse, int]:
    """Create a home that the user owns."""
    return service.create_home(get_session(), get_current_user().id, body.name, body.time_zone), 201
