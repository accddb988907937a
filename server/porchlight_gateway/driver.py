"""The interface between the gateway and a device protocol."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from porchlight_gateway.protocol.base import DeviceType, MethodKind
from porchlight_gateway.protocol.bindings import CommissioningStage
from porchlight_gateway.protocol.commands import CommissionAction, DeviceErrorCode
from porchlight_gateway.protocol.events import LogRecord
from porchlight_gateway.protocol.state import DeviceState

# `own`: a command of this gateway created the credential. `foreign`: no addition of ours can have created it.
# `unknown`: it was enrolled at the lock, which does not say whether that was for `enroll_credential`.
CredentialOrigin = Literal["own", "foreign", "unknown"]


class DeviceError(Exception):
    """The operation definitely had no effect. A driver raises TimeoutError for an unknown outcome."""

    def __init__(self, code: DeviceErrorCode) -> None:
        super().__init__(code)
        self.code: DeviceErrorCode = code


@dataclass(frozen=True)
class EventPage:
    """Records by source id, oldest first, and the opaque cursor that follows the last of them."""

    records: dict[str, LogRecord]
    cursor: str


@dataclass(frozen=True)
class CommissionedDevice:
    hardware_id: str
    # None when the device is neither a lock nor a switch.
    device_type: DeviceType | None
    # Follows the device's existing events, which belong to a previous home.
    event_cursor: str | None


@dataclass(frozen=True)
class StoredCredential:
    kind: MethodKind
    is_enabled: bool
    origin: CredentialOrigin


# The credentials of one lock, by slot.
Inventory = dict[int, StoredCredential]


class DriverListener(Protocol):
    """Callbacks that a driver invokes on the gateway's event loop."""

    def handle_state_change(self, hardware_id: str) -> None:
        """The result of `get_state` changed."""

    def handle_new_events(self, hardware_id: str) -> None:
        """`read_events` may return new records."""

    def handle_credentials_change(self, hardware_id: str) -> None:
        """A credential was added, removed, enabled or disabled at the lock, or by another controller."""


class DeviceDriver(Protocol):
    """Coroutines may raise DeviceError or TimeoutError, and are cancelled at a command's deadline."""

    async def run(self, listener: DriverListener) -> None:
        """Maintain the connection to the devices and report to `listener` until cancelled."""

    def get_state(self, hardware_id: str) -> DeviceState:
        """Return the cached state. An unknown device is offline."""

    async def probe_device(self, hardware_id: str) -> DeviceState:
        """Read the state from the device itself. The gateway checks the deadline again afterwards."""

    async def unlock_bolt(self, hardware_id: str, command_id: UUID, remaining_seconds: float) -> None:
        """Send one unlock that cannot execute after `remaining_seconds`, directly after `probe_device`.

        Returning confirms nothing. Only the lock's event does, and no other event may carry `command_id`.
        """

    async def lock_bolt(self, hardware_id: str, remaining_seconds: float) -> None:
        """Send one lock command that cannot execute after `remaining_seconds`."""

    async def set_power(self, hardware_id: str, power: bool) -> None:
        """Switch the load on or off, after any command that a cancelled call has left in progress."""

    async def read_events(self, hardware_id: str, cursor: str | None) -> EventPage:
        """Return all records after `cursor`, with a gap for any that the lock has discarded.

        A repeated read must give the same source ids. A switch has no records.
        """

    async def commission_device(
        self, action: CommissionAction, report_stage: Callable[[CommissioningStage], None]
    ) -> CommissionedDevice:
        """Pair with a device. After a failure or cancellation the device must remain unpaired."""

    async def remove_device(self, hardware_id: str) -> None:
        """Unpair the device, so that it can be commissioned again."""

    async def list_credentials(self, hardware_id: str) -> Inventory:
        """Return every occupied slot, from 1 to the capacity, including those of other controllers.

        A credential keeps its slot, and one that replaces it at the lock must get a different slot.
        """

    async def add_password(self, hardware_id: str, slot: int, password: str, *, enabled: bool) -> None:
        """Store a password in a free slot."""

    async def enroll_credential(
        self,
        hardware_id: str,
        slot: int,
        kind: MethodKind,
        report_progress: Callable[[int, int], None],
    ) -> int:
        """Wait for a fingerprint or card and return its slot, which the lock may choose instead of `slot`.

        `report_progress` takes the completed and the required scan count. Cancellation ends the enrollment.
        """

    async def set_credential_enabled(self, hardware_id: str, slot: int, *, enabled: bool) -> None:
        """Enable or disable a credential without removing it."""

    async def clear_credential(self, hardware_id: str, slot: int) -> None:
        """Remove a credential. Clearing a free slot succeeds."""
