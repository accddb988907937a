"""The Flask subclass: one transaction a request, and pydantic models as return values."""

from typing import Any

from flask import Response, request
from flask.json.provider import JSONProvider
from flask.typing import ResponseReturnValue
from flask_openapi3.openapi import OpenAPI
from pydantic import BaseModel
from pydantic_core import from_json, to_json

from porchlight.api.request import get_session


class PydanticJsonProvider(JSONProvider):
    """Unlike the json module, its parser rejects lone surrogates, NaN and excessive nesting."""

    def dumps(self, obj: object, **kwargs: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return from_json(s, allow_inf_nan=False)


class Application(OpenAPI):
    json_provider_class = PydanticJsonProvider

    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        # Otherwise a path with an empty parameter, such as /alerts//read, redirects to another route.
        self.url_map.merge_slashes = False

    def dispatch_request(self) -> ResponseReturnValue:
        """Commit after a route returns. After an exception, closing the session rolls back."""
        return_value = super().dispatch_request()
        get_session().commit()
        return return_value

    def log_exception(self, exc_info: Any) -> None:  # noqa: ANN401
        """Log the URL rule instead of the path, which can contain an invite code."""
        self.logger.error("Exception on %s %s", request.method, request.url_rule, exc_info=exc_info)

    def make_response(self, rv: Any) -> Response:  # noqa: ANN401
        """Also accept `model` and `(model, status)`."""
        match rv:
            case BaseModel():
                rv = self.json.response(rv)
            case (BaseModel() as model, int() as status):
                rv = self.json.response(model), status
        return super().make_response(rv)
