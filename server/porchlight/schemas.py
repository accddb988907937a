"""Base models and field types of the HTTP API."""

import re
import unicodedata
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

from porchlight.unicode_text import fold_code, simplify_text

MIN_YEAR = 2000
MAX_YEAR = 2199
# Line-breaking hints, and bidirectional controls, which reorder the text that surrounds a name. Other
# invisible characters stay, because emoji and some scripts need joiners and variation selectors.
LAYOUT_CONTROL = re.compile("[\u00ad\u200b\u2060\ufeff\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ResponseModel(ApiModel):
    model_config = ConfigDict(from_attributes=True)


class RequestBody(ApiModel):
    """A validator's ValueError message is shown to the user."""

    # A misspelled optional field, such as a deadline, must not be ignored.
    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def replace_missing_body(cls, body: object) -> object:
        return {} if body is None else body


class RequestQuery(ApiModel):
    @classmethod
    @cache
    def model_json_schema(cls, **options: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cache the schema, which flask-openapi3 requests for every query string that it parses."""
        return super().model_json_schema(**options)


class IdPath(BaseModel):
    id: UUID


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def normalize_name(value: object) -> object:
    """Compose accents and collapse whitespace. A name without a visible character becomes empty."""
    if not isinstance(value, str):
        return value
    name = " ".join(unicodedata.normalize("NFC", LAYOUT_CONTROL.sub("", value)).split())
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("Use letters, numbers, punctuation or emoji")
    return name if simplify_text(name) else ""


# Usage: Annotated[str, Field(min_length=1, max_length=30), NormalizedName]
NormalizedName = BeforeValidator(normalize_name)


def normalize_code(value: object) -> object:
    """Remove the spaces and dashes of a typed code, and convert it to upper-case ASCII where possible."""
    return fold_code(value).replace("-", "") if isinstance(value, str) else value


NormalizedCode = BeforeValidator(normalize_code)


def require_supported_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}")
    return value


SupportedYear = AfterValidator(require_supported_year)
