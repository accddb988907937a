"""Base models and field types of the HTTP API."""

import unicodedata
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2199
# Bidirectional embeddings, overrides and isolates reorder the text that surrounds a name.
BIDIRECTIONAL_CONTROLS = dict.fromkeys([*range(0x202A, 0x202F), *range(0x2066, 0x206A)])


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
    name = " ".join(unicodedata.normalize("NFC", value).translate(BIDIRECTIONAL_CONTROLS).split())
    categories = {unicodedata.category(character) for character in name}
    if "Cc" in categories:
        raise ValueError("Use letters, numbers, punctuation or emoji")
    return name if categories - {"Cf", "Zs"} else ""


# Usage: Annotated[str, Field(min_length=1, max_length=30), NormalizedName]
NormalizedName = BeforeValidator(normalize_name)


def normalize_code(value: object) -> object:
    """Remove the spaces and dashes of a typed code, and convert it to upper-case ASCII where possible."""
    if not isinstance(value, str):
        return value
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", value).upper()
        if not character.isspace() and unicodedata.category(character) not in ("Pd", "Cf")
    )


NormalizedCode = BeforeValidator(normalize_code)


def require_supported_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}")
    return value


SupportedYear = AfterValidator(require_supported_year)
