"""The memory and the behaviour of one simulated device."""

import random
import secrets
from datetime import timedelta
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from dev.simulator.setup_codes import encode_manual_code, encode_qr_code
from porchlight.clock import get_current_time
from porchlight_gateway.driver import CredentialOrigin, EventPage, Inventory, StoredCredential
from porchlight_gateway.protocol.base import Bolt, DeviceType, LockMode, MethodKind, ProtocolModel
from porchlight_gateway.protocol.events import EventGap, EventMethod, LockDenialReason, LockEvent, LogRecord
from porchlight_gateway.protocol.state import DeviceState, LockCapabilities

EVENT_BUFFER_SIZE = 500
COMMAND_HISTORY_SIZE = 200
PRODUCT_IDS: dict[DeviceType, int] = {"lock": 0x8001, "switch": 0x8002}
LOCK_CAPABILITIES = LockCapabilities(
    method_kinds=["fingerprint", "password", "card"],
    local_enrollment_kinds=[],
    method_capacity=100,
    min_password_length=6,
    max_password_length=10,
)


class Credential(ProtocolModel):
    kind: MethodKind
    password: str | None = None
    enabled: bool = True
    # Created by a command of the gateway.
    is_own: bool = False


class ReceivedCommand(ProtocolModel):
    type: str


class SimulatedDevice(ProtocolModel):
    type: DeviceType
    hardware_id: str = Field(default_factory=lambda: f"SIM-{secrets.token_hex(5).upper()}")
    discriminator: int = Field(default_factory=lambda: random.randrange(4096))
    # No passcode that Matter forbids lies in this range.
    passcode: int = Field(default_factory=lambda: random.randrange(22_222_223, 33_333_333))
    commissioned: bool = False
    wifi_ssid: str | None = None
    wifi_password: str | None = None

    online: bool = True
    battery: int | None = 100
    bolt: Bolt | None = "locked"
    mode: LockMode = "normal"
    jammed: bool = False
    power: bool = False
    capabilities: LockCapabilities = LOCK_CAPABILITIES

    clock_offset_seconds: float = 0
    command_delay_ms: int = 0
    reply_delay_ms: int = 0
    drop_replies: bool = False

    credentials: dict[int, Credential] = Field(default_factory=dict)
    commands: list[ReceivedCommand] = Field(default_factory=list)
    # The latest of event_count events. log_id keeps source ids unique if the state directory is deleted.
    events: list[LockEvent] = Field(default_factory=list)
    event_count: int = 0
    log_id: str = Field(default_factory=lambda: secrets.token_hex(4))

    @computed_field  # type: ignore[prop-decorator]
    @property
    def setup_code(self) -> str:
        return encode_qr_code(PRODUCT_IDS[self.type], self.discriminator, self.passcode)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def manual_code(self) -> str:
        return encode_manual_code(self.discriminator, self.passcode)

    def get_state(self) -> DeviceState:
        online = self.online and self.commissioned
        if self.type == "switch":
            return DeviceState(online=online, power=self.power)
        return DeviceState(
            online=online,
            battery=self.battery,
            bolt=self.bolt,
            mode=self.mode,
            jammed=self.jammed,
            capabilities=self.capabilities,
        )

    def record_command(self, command_type: str) -> None:
        self.commands = [*self.commands, ReceivedCommand(type=command_type)][-COMMAND_HISTORY_SIZE:]

    def add_local_credential(self, credential: Credential) -> int:
        """Store a credential in a slot of the lock's choice, which is the last free one."""
        slot = max(set(range(1, self.capabilities.method_capacity + 1)) - set(self.credentials))
        self.credentials[slot] = credential
        return slot

    def build_inventory(self) -> Inventory:
        return {
            slot: StoredCredential(credential.kind, credential.enabled, self._get_origin(credential))
            for slot, credential in self.credentials.items()
        }

    def attempt_unlock(
        self,
        method: EventMethod,
        *,
        password: str | None = None,
        slot: int | None = None,
        command_id: UUID | None = None,
    ) -> Literal["success", "denied"]:
        """Check the credential, move the bolt and record the event."""
        matching_slot = self._find_matching_slot(method, password, slot)
        reason = self._find_denial_reason(method, matching_slot)
        if reason is None:
            self.bolt = "unlocked"
        event = LockEvent(
            at=get_current_time() + timedelta(seconds=self.clock_offset_seconds),
            method=method,
            result="denied" if reason else "success",
            reason=reason,
            slot=matching_slot,
            command_id=command_id,
        )
        self.events.append(event)
        self.event_count += 1
        # An online lock is read between attempts, so a burst of them does not overflow its buffer.
        if not self.online:
            del self.events[:-EVENT_BUFFER_SIZE]
        return event.result

    def read_events(self, cursor: str | None) -> EventPage:
        """The cursor is the number of the next unread event."""
        unread_number = int(cursor or 0)
        oldest_number = self.event_count - len(self.events)
        records: dict[str, LogRecord] = {}
        if unread_number < oldest_number:
            gap = EventGap(end_at=self.events[0].at, lost_event_count=oldest_number - unread_number)
            records[f"{self.log_id}:gap:{unread_number}"] = gap
        for number in range(max(unread_number, oldest_number), self.event_count):
            records[f"{self.log_id}:{number}"] = self.events[number - oldest_number]
        del self.events[:-EVENT_BUFFER_SIZE]
        return EventPage(records, str(self.event_count))

    def _get_origin(self, credential: Credential) -> CredentialOrigin:
        if credential.is_own:
            return "own"
        return "unknown" if credential.kind in self.capabilities.local_enrollment_kinds else "foreign"

    def _find_matching_slot(self, method: EventMethod, password: str | None, slot: int | None) -> int | None:
        for stored_slot, credential in self.credentials.items():
            is_match = stored_slot == slot if password is None else credential.password == password
            if credential.kind == method and is_match:
                return stored_slot
        return None

    def _find_denial_reason(self, method: EventMethod, slot: int | None) -> LockDenialReason | None:
        if method in ("key", "inside", "manual"):
            return None
        if method in ("fingerprint", "password", "card"):
            if slot is None:
                return "invalid_credential"
            if not self.credentials[slot].enabled:
                return "credential_disabled"
        if self.mode == "deadbolt":
            return "deadbolt"
        return "jammed" if self.jammed else None
