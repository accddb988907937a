"""The parts of Matter Server's messages that the driver reads."""

from enum import IntEnum

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    JsonValue,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)

from porchlight_gateway.matter.clusters import Cluster
from porchlight_gateway.protocol.base import ProtocolModel


class ServerInfo(BaseModel):
    schema_version: int
    min_supported_schema_version: int
    compressed_fabric_id: int
    controller_node_id: int
    bluetooth_enabled: bool


class Envelope(BaseModel):
    """A response, which has `message_id`, or an event."""

    message_id: str | None = None
    result: JsonValue = None
    # 0 is an error too.
    error_code: int | None = None
    details: str = ""
    # Present if the device refused, and absent after a transport failure.
    status: int | None = None
    reason: str | None = None
    event: str | None = None
    data: JsonValue = None


class NodeDetails(BaseModel):
    node_id: int
    available: bool
    is_bridge: bool
    attributes: dict[str, JsonValue]


class Credential(ProtocolModel):
    model_config = ConfigDict(frozen=True)

    credential_type: int
    credential_index: int


class LockUser(ProtocolModel):
    """The result of `getUser`. A free index has no `user_status`."""

    user_index: int
    user_status: int | None = None
    credentials: list[Credential] | None = None
    creator_fabric_index: int | None = None
    next_user_index: int | None = None


class CredentialStatusResult(ProtocolModel):
    credential_exists: bool


class SetCredentialResult(ProtocolModel):
    status: int
    user_index: int | None = None


class LockEventData(ProtocolModel):
    """The union of the fields of the Door Lock cluster's events."""

    alarm_code: int | None = None
    lock_operation_type: int | None = None
    operation_source: int | None = None
    operation_error: int | None = None
    user_index: int | None = None
    fabric_index: int | None = None
    source_node: int | None = None
    credentials: list[Credential] | None = None
    lock_data_type: int | None = None
    data_operation_type: int | None = None
    data_index: int | None = None


class TimestampType(IntEnum):
    UPTIME = 0
    EPOCH = 1


class NodeEvent(BaseModel):
    node_id: int
    endpoint_id: int
    cluster_id: int
    event_id: int
    # Increases across all clusters of a node, and jumps when the node restarts.
    event_number: int
    priority: int
    timestamp: float
    timestamp_type: int
    data: LockEventData

    @field_validator("data", mode="wrap")
    @classmethod
    def replace_invalid_data(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        """Keep one malformed event, or one of another cluster, from invalidating a whole read."""
        try:
            return validate(value)
        except ValidationError:
            return LockEventData()

    def is_lock_event(self, endpoint_id: int) -> bool:
        return (self.endpoint_id, self.cluster_id) == (endpoint_id, Cluster.DOOR_LOCK)


class ReadResult(BaseModel):
    attributes: dict[str, JsonValue]
    events: list[NodeEvent]


class QrPayload(BaseModel):
    discovery_capabilities: int


class ParsedSetupCode(BaseModel):
    # Empty for a manual code.
    payloads: list[QrPayload] = Field(default_factory=list)


class WifiEntry(BaseModel):
    id: str


class StoredCredentials(BaseModel):
    wifi: list[WifiEntry]
