"""Unlock events and gaps, sent in acknowledged batches."""

import hashlib
import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field, JsonValue

from porchlight_gateway.protocol.base import ProtocolModel

MAX_ENTRIES_PER_BATCH = 1000
SOURCE_ID_PATTERN = r"^[!-~]{1,100}$"

EventMethod = Literal["remote", "fingerprint", "password", "card", "key", "inside", "manual", "other"]
LockDenialReason = Literal["invalid_credential", "credential_disabled", "deadbolt", "jammed", "refused"]


class LockEvent(ProtocolModel):
    """An unlock attempt as the lock recorded it. `at` is the lock's clock, if it has one."""

    kind: Literal["event"] = "event"
    at: AwareDatetime | None
    method: EventMethod
    result: Literal["success", "denied"]
    reason: LockDenialReason | None = None
    slot: int | None = None
    command_id: UUID | None = None


class EventGap(ProtocolModel):
    """A time range whose events the driver knows to be lost. None means unknown."""

    kind: Literal["gap"] = "gap"
    start_at: AwareDatetime | None = None
    end_at: AwareDatetime | None = None
    lost_event_count: int | None = Field(default=None, ge=1, lt=2**31)


LogRecord = Annotated[LockEvent | EventGap, Field(discriminator="kind")]


class OutboxEntry(ProtocolModel):
    device_id: UUID
    # Unique for the device and identical on every delivery.
    source_id: str = Field(pattern=SOURCE_ID_PATTERN)
    # The unlock method that occupied the event's slot.
    method_id: UUID | None = None
    record: LogRecord
    # Only on an entry that is resent after a restore: the server time of its first acknowledgement.
    acknowledged_at: AwareDatetime | None = Field(default=None, exclude_if=lambda value: value is None)


class InvalidEntry(ProtocolModel):
    """Names a device but is not a valid OutboxEntry. The server stores a gap for it."""

    model_config = ConfigDict(extra="allow")

    device_id: UUID
    # Excluded, because the gap's source id is derived from the serialized entry.
    acknowledged_at: JsonValue = Field(default=None, exclude=True)


BatchEntry = Annotated[OutboxEntry | InvalidEntry | JsonValue, Field(union_mode="left_to_right")]


class EventBatchMessage(ProtocolModel):
    """Each entry is an OutboxEntry, validated separately so that it cannot block the others."""

    type: Literal["events"] = "events"
    batch_id: int
    entries: list[BatchEntry] = Field(max_length=MAX_ENTRIES_PER_BATCH)


class EventAckMessage(ProtocolModel):
    """Sent after the batch is committed."""

    type: Literal["events.ack"] = "events.ack"
    batch_id: int


def derive_source_id(key: str) -> str:
    """Return `key` if it is a valid source id, and otherwise its hash."""
    if re.fullmatch(SOURCE_ID_PATTERN, key):
        return key
    return f"sha256:{hashlib.sha256(key.encode(errors='surrogatepass')).hexdigest()}"
