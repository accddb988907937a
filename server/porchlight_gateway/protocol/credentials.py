"""Access windows, and the report of the credentials on a lock."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from porchlight_gateway.protocol.base import MethodKind, ProtocolModel

Slot = Annotated[int, Field(ge=1, lt=2**31)]
ScanCount = Annotated[int, Field(ge=0, le=100)]


class AccessWindow(ProtocolModel):
    """When a credential opens the door, in server time. `end` is excluded, and None is unbounded."""

    start: AwareDatetime | None = None
    end: AwareDatetime | None = None

    def contains_time(self, time: datetime) -> bool:
        return (self.start is None or self.start <= time) and (self.end is None or time < self.end)


class ReportedCredential(ProtocolModel):
    # The gateway generates the id of a credential that it did not add.
    method_id: UUID
    slot: Slot
    kind: MethodKind
    # None while the gateway is removing the credential.
    window: AccessWindow | None
    # Found by the gateway's first read of the lock, so it may be ours from before a loss of state.
    is_preexisting: bool = False
    # The lock has confirmed that the credential is disabled.
    is_disabled: bool = False


class CredentialsMessage(ProtocolModel):
    """All credentials of one lock, sent after `bindings` and after each change."""

    type: Literal["credentials"] = "credentials"
    device_id: UUID
    credentials: list[ReportedCredential] = Field(fail_fast=True)


class EnrollmentProgressMessage(ProtocolModel):
    type: Literal["enrollment.progress"] = "enrollment.progress"
    method_id: UUID
    completed_scan_count: ScanCount
    required_scan_count: ScanCount
