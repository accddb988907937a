"""Maps slots to Matter credentials, for the present and for events that are not yet collected.

A Matter index cannot serve as a slot. Another controller can add a credential to one of our users, or
clear ours and reuse its index, and the gateway would then attribute or clear a stranger's credential.
"""

from pydantic import BaseModel, Field

from porchlight_gateway.driver import CredentialOrigin, Inventory, StoredCredential
from porchlight_gateway.matter.clusters import (
    WILDCARD_INDEX,
    CredentialType,
    DataOperation,
    LockDataType,
    UserStatus,
)
from porchlight_gateway.matter.messages import Credential, LockEventData, LockUser, NodeEvent
from porchlight_gateway.protocol.base import MethodKind

METHOD_KINDS: dict[int, MethodKind] = {
    CredentialType.PIN: "password",
    CredentialType.RFID: "card",
    CredentialType.FINGERPRINT: "fingerprint",
    CredentialType.FINGER_VEIN: "fingerprint",
}
CREDENTIAL_TYPES: dict[int | None, CredentialType] = {
    LockDataType.PIN: CredentialType.PIN,
    LockDataType.RFID: CredentialType.RFID,
    LockDataType.FINGERPRINT: CredentialType.FINGERPRINT,
    LockDataType.FINGER_VEIN: CredentialType.FINGER_VEIN,
}


class SlotEntry(BaseModel):
    """One credential, which existed from `start_event_number` until before `end_event_number`."""

    credential: Credential
    # None until the lock confirms a credential that the driver sent.
    user_index: int | None = None
    # Set if the driver created the user.
    creator_fabric_index: int | None = None
    # The status of its user, and whether that user has other credentials.
    is_enabled: bool = True
    has_shared_user: bool = False
    slot: int | None = None
    start_event_number: int
    end_event_number: int | None = None

    @property
    def kind(self) -> MethodKind:
        return METHOD_KINDS[self.credential.credential_type]

    @property
    def origin(self) -> CredentialOrigin:
        if self.creator_fabric_index is not None:
            return "own"
        return "foreign" if self.kind == "password" or self.has_shared_user else "unknown"

    def apply_user(self, user: LockUser) -> None:
        self.user_index = user.user_index
        self.is_enabled = user.user_status != UserStatus.DISABLED
        self.has_shared_user = user.credentials != [self.credential]

    def is_held_by(self, user: LockUser) -> bool:
        return (
            self.credential in (user.credentials or [])
            and self.user_index in (None, user.user_index)
            and self.creator_fabric_index in (None, user.creator_fabric_index)
        )

    def is_replaced_by(self, change: LockEventData) -> bool:
        """`change` is a LockUserChange that adds or clears."""
        if change.lock_data_type == LockDataType.USER:
            return change.user_index is not None and change.user_index in (self.user_index, WILDCARD_INDEX)
        has_same_type = CREDENTIAL_TYPES.get(change.lock_data_type) == self.credential.credential_type
        return has_same_type and change.data_index in (self.credential.credential_index, WILDCARD_INDEX)

    def matches_operation(self, event: NodeEvent) -> bool:
        """A lock may name the credential, the user or both."""
        operation = event.data
        has_ended = self.end_event_number is not None and event.event_number >= self.end_event_number
        if has_ended or event.event_number < self.start_event_number:
            return False
        if not operation.credentials:
            return operation.user_index is not None and operation.user_index == self.user_index
        user_indexes = {operation.user_index, self.user_index} - {None}
        return self.credential in operation.credentials and len(user_indexes) <= 1

    def mark_removed(self, event_number: int) -> None:
        if self.end_event_number is None or event_number < self.end_event_number:
            self.end_event_number = event_number


class SlotMap(BaseModel):
    entries: list[SlotEntry] = Field(default_factory=list)
    # The first missing event since the last `apply_users`. It may have replaced any credential.
    missing_event_number: int | None = None

    def list_current_entries(self) -> list[SlotEntry]:
        return [entry for entry in self.entries if entry.end_event_number is None]

    def find_current_entry(self, slot: int) -> SlotEntry | None:
        return next((entry for entry in self.list_current_entries() if entry.slot == slot), None)

    def build_inventory(self) -> Inventory:
        return {
            entry.slot: StoredCredential(entry.kind, entry.is_enabled, entry.origin)
            for entry in self.list_current_entries()
            if entry.slot
        }

    def set_user_enabled(self, user_index: int, *, is_enabled: bool) -> None:
        for entry in self.list_current_entries():
            if entry.user_index == user_index:
                entry.is_enabled = is_enabled

    def matches_disabled_entry(self, event: NodeEvent) -> bool:
        return any(not entry.is_enabled and entry.matches_operation(event) for entry in self.entries)

    def find_event_slot(self, event: NodeEvent, method: str) -> int | None:
        """Return the slot of the only credential that can have caused `event`."""
        if self.missing_event_number is not None and event.event_number > self.missing_event_number:
            return None
        slots = [
            entry.slot for entry in self.entries if entry.kind == method and entry.matches_operation(event)
        ]
        return slots[0] if len(slots) == 1 else None

    def apply_foreign_change(self, event: NodeEvent) -> None:
        """Apply a LockUserChange of the lock itself or of another controller."""
        change = event.data
        # A password that its holder changed at the keypad keeps its slot, and so can still be revoked.
        if change.data_operation_type not in (DataOperation.ADD, DataOperation.CLEAR):
            return
        for entry in self.list_current_entries():
            if entry.is_replaced_by(change):
                entry.mark_removed(event.event_number)
        credential_type = CREDENTIAL_TYPES.get(change.lock_data_type)
        if change.data_operation_type == DataOperation.ADD and credential_type and change.data_index:
            self.entries.append(
                SlotEntry(
                    credential=Credential(
                        credential_type=credential_type, credential_index=change.data_index
                    ),
                    user_index=change.user_index,
                    start_event_number=event.event_number,
                )
            )

    def apply_users(self, users: list[LockUser], next_event_number: int) -> None:
        """Make the current entries equal to the credentials of `users`, which are all users of the lock."""
        holders = {credential: user for user in users for credential in user.credentials or []}
        for entry in self.list_current_entries():
            holder = holders.get(entry.credential)
            if holder is not None and entry.is_held_by(holder):
                entry.apply_user(holders.pop(entry.credential))
            else:
                entry.mark_removed(next_event_number)
        if self.missing_event_number is not None:
            for entry in self.entries:
                if entry.end_event_number is not None:
                    entry.mark_removed(self.missing_event_number)
            self.missing_event_number = None
        for credential, user in holders.items():
            if credential.credential_type in METHOD_KINDS:
                entry = SlotEntry(credential=credential, start_event_number=next_event_number)
                entry.apply_user(user)
                self.entries.append(entry)

    def assign_free_slots(self, capacity: int) -> None:
        """Number from `capacity` downwards, away from the slots that the gateway takes next."""
        free_slots = sorted(set(range(1, capacity + 1)) - {entry.slot for entry in self.entries})
        for entry in self.list_current_entries():
            if entry.slot is None and free_slots:
                entry.slot = free_slots.pop()

    def discard_removed_entries(self, uncollected_event_number: int) -> None:
        """Release the slots of removed credentials whose events have all been collected."""
        self.entries = [
            entry
            for entry in self.entries
            if entry.end_event_number is None or entry.end_event_number > uncollected_event_number
        ]
