"""Prints the OpenAPI document: `python -m porchlight.api.openapi`."""

import json
import sys
from typing import Any

from pydantic.json_schema import models_json_schema

from porchlight.app import create_unconfigured_app
from porchlight.realtime.schemas import AuthMessage, PhoneMessage


def create_openapi_document() -> dict[str, Any]:
    """Describe the routes, and add the phone socket's messages to the component schemas."""
    document = create_unconfigured_app().api_doc
    _, socket_schemas = models_json_schema(
        [(AuthMessage, "validation"), (PhoneMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_openapi_document(), indent=2) + "\n")
