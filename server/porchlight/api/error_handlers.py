"""Turns every failure into `{code, message, fields?}`."""

import logging

from flask import Flask, Response, jsonify, request
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from werkzeug.exceptions import BadRequest, HTTPException, RequestEntityTooLarge

from porchlight.database import DATABASE_UNAVAILABLE_ERRORS
from porchlight.errors import ApiError, InvalidFieldError
from porchlight.schemas import ErrorResponse

MAX_BODY_BYTES = 64 * 1024
MAX_REPORTED_FIELDS = 20

HTTP_ERRORS = {
    404: ("not_found", "There is nothing at this address"),
    405: ("method_not_allowed", "This address does not accept that kind of request"),
    413: ("body_too_large", "The request is larger than 64 KiB"),
    500: ("internal_error", "Something went wrong on our side. Try again."),
}

# Replacements for pydantic's messages, by error type. They are formatted with the error's context.
VALIDATION_MESSAGES = {
    "value_error": "{error}",
    "missing": "This is required",
    "extra_forbidden": "This is not a known field",
    "string_too_long": "Use at most {max_length} characters",
    "model_type": "Send a JSON object",
}

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    # Werkzeug truncates a chunked body at this limit, so the extra byte reveals an oversized one.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.before_request(_parse_body)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.register_error_handler(error_class, _handle_database_error)


def handle_validation_error(error: ValidationError) -> Response:
    fields: dict[str, str] = {}
    for item in error.errors()[:MAX_REPORTED_FIELDS]:
        # A union has an error for each member, and the first is that of the field's own type.
        fields.setdefault(str(item["loc"][0]) if item["loc"] else "body", _format_validation_message(item))
    field, message = next(iter(fields.items()))
    return _create_response(422, "invalid_input", f"{field}: {message}", fields)


def _parse_body() -> None:
    """Reject malformed JSON, which flask-openapi3 would treat as an absent body."""
    body = request.get_data()
    if len(body) > MAX_BODY_BYTES:
        raise RequestEntityTooLarge
    if body:
        try:
            request.get_json(force=True)
        except BadRequest:
            raise InvalidFieldError("body", "The request is not valid JSON", "invalid_json") from None


def _format_validation_message(item: ErrorDetails) -> str:
    context = item.get("ctx", {})
    if item["type"] == "string_too_short" and context["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    template = VALIDATION_MESSAGES.get(item["type"])
    return template.format(**context) if template else item["msg"]


def _handle_api_error(error: ApiError) -> Response:
    return _create_response(error.status, error.code, error.message, error.fields)


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code, message = HTTP_ERRORS.get(status, ("bad_request", "The request could not be read"))
    return _create_response(status, code, message)


def _handle_database_error(error: Exception) -> Response:
    logger.error("Database unavailable: %s", error)
    return _create_response(503, "database_unavailable", "Porchlight is unavailable. Try again in a moment.")


def _create_response(status: int, code: str, message: str, fields: dict[str, str] | None = None) -> Response:
    response = jsonify(ErrorResponse(code=code, message=message, fields=fields).model_dump(exclude_none=True))
    response.status_code = status
    return response
