"""The base model and the enumerations of the gateway protocol."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

PROTOCOL_VERSION = 1

DeviceType = Literal["lock", "switch"]
Bolt = Literal["locked", "unlocked"]
LockMode = Literal["normal", "deadbolt", "alwaysOpen"]
MethodKind = Literal["fingerprint", "password", "card"]


class ProtocolModel(BaseModel):
    # Validation errors are logged, and the input can contain a password.
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, hide_input_in_errors=True
    )
