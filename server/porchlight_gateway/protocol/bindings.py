"""Messages that say which physical devices belong to which device ids."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight_gateway.protocol.base import ProtocolModel

HardwareId = Annotated[str, Field(pattern=r"^[ -~]{1,100}$")]
CommissioningStage = Literal["discovering", "connecting", "configuring"]


class DeviceBinding(ProtocolModel):
    device_id: UUID
    hardware_id: HardwareId
    # The cursor at commissioning. A gateway without its own resumes here, after a previous home's events.
    event_cursor: str | None = None


class BindingsMessage(ProtocolModel):
    """All bindings of the gateway, sent after `welcome` and after each change.

    Removals are explicit, so that a server restored from an older backup decommissions nothing.
    """

    type: Literal["bindings"] = "bindings"
    bindings: list[DeviceBinding]
    removed_device_ids: list[UUID]
    # The latest restore of the server's database. A gateway resends its retained entries when it changes.
    restore_id: UUID | None = None


class CommissioningProgressMessage(ProtocolModel):
    type: Literal["commissioning.progress"] = "commissioning.progress"
    command_id: UUID
    stage: CommissioningStage
