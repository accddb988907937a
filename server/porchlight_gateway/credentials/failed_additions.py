"""Decides what happens to the credentials that failed additions may have left on a lock.

One that the gateway created is cleared. One that was enrolled at the lock can be somebody else's, so it
stays `unconfirmed` and is only disabled, which the vendor's app can reverse.
"""

from datetime import datetime, timedelta
from uuid import UUID

from porchlight_gateway.driver import Inventory
from porchlight_gateway.protocol.base import MethodKind
from porchlight_gateway.storage.slot_table import SlotEntry, SlotTable

# The gateway cannot end an enrollment that a person runs at the lock or in the vendor's app.
LATE_ENROLLMENT_PERIOD = timedelta(seconds=60)


def abandon_addition(slots: SlotTable, method_id: UUID, time: datetime) -> None:
    slots.abandon_addition(method_id, enrollment_end=time + LATE_ENROLLMENT_PERIOD)


def resolve_interrupted_addition(
    slots: SlotTable, device_id: UUID, entry: SlotEntry, inventory: Inventory, time: datetime
) -> None:
    other_entries = [other for other in slots.list_entries(device_id) if other.method_id != entry.method_id]
    for slot, credential in _exclude_known_slots(inventory, other_entries).items():
        if entry.slot and (credential.kind, credential.origin) == (entry.kind, "own"):
            slots.begin_removal(entry.method_id, slot)
            return
    abandon_addition(slots, entry.method_id, time)


def resolve_unconfirmed_credentials(
    slots: SlotTable,
    device_id: UUID,
    inventory: Inventory,
    enrolling_kinds: set[MethodKind | None],
    read_time: datetime,
) -> None:
    """`read_time` precedes the read that returned `inventory`."""
    entries = slots.list_entries(device_id)
    abandoned_kinds = {entry.kind for entry in entries if entry.state == "abandoned"}
    for slot, new_credential in _exclude_known_slots(inventory, entries).items():
        if new_credential.origin == "unknown" and new_credential.kind in abandoned_kinds - enrolling_kinds:
            slots.add_unconfirmed_entry(device_id, slot, new_credential.kind)
    for entry in entries:
        credential = entry.find_credential(inventory)
        if entry.state == "unconfirmed" and credential and credential.origin == "own":
            slots.begin_removal(entry.method_id, entry.slot)
        elif entry.state == "abandoned" and not entry.window.contains_time(read_time):
            slots.delete_entry(entry.method_id)


def can_become_external(entry: SlotEntry, inventory: Inventory) -> bool:
    credential = entry.find_credential(inventory)
    if credential is None or credential.origin == "own":
        return False
    return entry.state == "unconfirmed" and entry.is_enabled is False


def _exclude_known_slots(inventory: Inventory, entries: list[SlotEntry]) -> Inventory:
    known_slots = {entry.slot for entry in entries}
    return {slot: credential for slot, credential in inventory.items() if slot not in known_slots}
