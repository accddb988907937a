"""Creates blueprints with the API's authentication and OpenAPI conventions."""

from flask import g, request
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag
from pydantic.alias_generators import to_camel

from porchlight.api.request import get_bearer_token, get_session
from porchlight.auth.sessions import authenticate_token
from porchlight.schemas import ErrorResponse

NoContent = tuple[str, int]
NO_CONTENT: NoContent = ("", 204)


def create_blueprint(name: str, *, is_public: bool = False) -> APIBlueprint:
    """Unless `is_public`, every route requires a session token, checked before its input."""
    blueprint = APIBlueprint(
        name,
        __name__,
        abp_tags=[Tag(name=name)],
        abp_security=None if is_public else [{"bearer": []}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda name, path, method: to_camel(name),
    )
    if not is_public:
        blueprint.before_request(_authenticate_request)
    return blueprint


def _authenticate_request() -> None:
    # Flask answers OPTIONS itself, without calling the route.
    if request.method != "OPTIONS":
        g.user_id = authenticate_token(get_session(), get_bearer_token())
