"""Unlock events and gaps, sent in acknowledged batches."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, JsonValue

from porchlight_gateway.protocol.base import ProtocolModel

MAX_ENTRIES_PER_BATCH = 500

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
    source_id: str = Field(pattern=r"^[!-~]{1,100}$")
    # The unlock method that occupied the event's slot.
    method_id: UUID | None = None
    # A record that is not a valid LogRecord remains plain JSON, and the server stores a gap for it.
    record: LogRecord | JsonValue = Field(union_mode="left_to_right")


class EventBatchMessage(ProtocolModel):
    """Each entry is an OutboxEntry, validated separately so that it cannot block the others."""

    type: Literal["events"] = "events"
    batch_id: int
    entries: list[Annotated[OutboxEntry | JsonValue, Field(union_mode="left_to_right")]] = Field(
        max_length=MAX_ENTRIES_PER_BATCH
    )


class EventAckMessage(ProtocolModel):
    """Sent after the batch is committed."""

    type: Literal["events.ack"] = "events.ack"
    batch_id: int
