"""Idempotency keys, with which a client repeats a request whose response it did not receive."""

from typing import Annotated
from uuid import UUID, uuid5

from pydantic import Field
from uuid_utils.compat import uuid7

RequestId = Annotated[
    str | None,
    Field(
        pattern=r"^[!-~]{1,100}$", description="A repeated request with the same id gets the first outcome."
    ),
]


def derive_resource_id(parent_id: UUID, request_id: str | None) -> UUID:
    """Return an id for a new resource, which is the same for each repetition of `request_id`."""
    return uuid7() if request_id is None else uuid5(parent_id, request_id)
