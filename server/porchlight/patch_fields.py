"""The type of a PATCH body's field that may be omitted but not cleared."""

from typing import Annotated, TypeVar

from pydantic import BeforeValidator
from pydantic.json_schema import SkipJsonSchema

Value = TypeVar("Value")


def _reject_null(value: object) -> object:
    if value is None:
        raise ValueError("This is required")
    return value


# Usage: `name: Omittable[RoomName] = None`. Defaults are not validated, so None means omitted.
Omittable = Annotated[Value | SkipJsonSchema[None], BeforeValidator(_reject_null)]
