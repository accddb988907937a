from typing import Literal

from sqlalchemy import select

from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_session
from porchlight.schemas import ResponseModel

blueprint = create_blueprint("health", is_public=True)


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> HealthResponse:
    """Check that the API can reach its database."""
    get_session().execute(select(1))
    return HealthResponse(status="ok")
