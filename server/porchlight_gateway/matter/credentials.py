"""Lists and changes a lock's credentials. Each of our methods has a Matter user to itself."""

import asyncio
import logging
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from porchlight_gateway.driver import DeviceError, Inventory
from porchlight_gateway.matter import user_commands
from porchlight_gateway.matter.clusters import CredentialType, LockAttribute
from porchlight_gateway.matter.lock_node import LockNode
from porchlight_gateway.matter.messages import Credential, LockUser
from porchlight_gateway.matter.slot_map import SlotEntry
from porchlight_gateway.protocol.base import MethodKind

# A scan costs a battery lock one request for each user. It catches changes that the lock did not report.
USER_SCAN_INTERVAL_SECONDS = 3600
ENROLLMENT_POLL_INTERVAL_SECONDS = 5
VERIFICATION_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


class CredentialManager:
    def __init__(self, node: LockNode) -> None:
        self._node = node
        self._slot_map = node.record.slot_map
        self._mutex = asyncio.Lock()
        self._next_scan_time = time.monotonic()

    async def list_credentials(self) -> Inventory:
        async with self._synchronize_slot_map():
            self._slot_map.assign_free_slots(self._node.attributes.build_capabilities().method_capacity)
            # After the assignment, so that a slot is listed as free before another credential gets it.
            self._slot_map.discard_removed_entries(self._node.uncollected_event_number)
            return self._slot_map.build_inventory()

    async def verify_slots(self) -> None:
        """Scan the users if events are missing. Without a scan, the events after them have no slot."""
        if self._slot_map.missing_event_number is None or not self._slot_map.entries:
            return
        # A scan that the lock refuses or answers slowly must not block its log.
        with suppress(DeviceError, TimeoutError):
            async with asyncio.timeout(VERIFICATION_TIMEOUT_SECONDS), self._synchronize_slot_map():
                pass
        self._node.require_online()

    async def add_password(self, slot: int, password: str, *, enabled: bool) -> None:
        node = self._node
        async with self._synchronize_slot_map():
            self._require_free_slot(slot)
            credential = await self._find_free_pin_credential()
            # The event that freed the index must be applied before the entry exists.
            await node.refresh_state()
            entry = SlotEntry(
                credential=credential,
                creator_fabric_index=node.fabric_index,
                is_enabled=enabled,
                slot=slot,
                start_event_number=node.record.next_event_number,
            )
            # Saved first, so that a password whose response is lost can still be found and cleared.
            self._slot_map.entries.append(entry)
            node.save_record()
            try:
                entry.user_index = await user_commands.add_pin_user(
                    node, credential, password, enabled=enabled
                )
            except DeviceError:
                self._slot_map.entries.remove(entry)
                raise

    async def wait_for_enrollment(self, slot: int, kind: MethodKind) -> int:
        """Return the slot of the first credential of `kind` that someone enrolls at the lock."""
        node = self._node
        node.user_scan_requested.set()
        async with self._synchronize_slot_map():
            self._require_free_slot(slot)
            initial_entries = self._slot_map.list_current_entries()
        logger.info("Waiting for a %s to be enrolled at node %d", kind, node.node_id)
        while True:
            await self._wait_for_next_scan()
            async with self._synchronize_slot_map():
                for entry in self._slot_map.list_current_entries():
                    if entry.kind == kind and entry not in initial_entries:
                        return await self._accept_enrollment(entry, slot)

    async def set_credential_enabled(self, slot: int, *, enabled: bool) -> None:
        async with self._synchronize_slot_map():
            entry = self._slot_map.find_current_entry(slot)
            holder = await self._find_holder(entry) if entry else None
            if holder is None:
                raise DeviceError("refused")
            await user_commands.set_user_enabled(self._node, holder, enabled=enabled)
            self._slot_map.set_user_enabled(holder.user_index, is_enabled=enabled)

    async def clear_credential(self, slot: int) -> None:
        node = self._node
        async with self._synchronize_slot_map():
            entry = self._slot_map.find_current_entry(slot)
            if entry is None or (holder := await self._find_holder(entry)) is None:
                return
            # clearUser would also remove the credentials that another controller gave the user.
            await user_commands.clear_credential(node, entry.credential)
            with suppress(DeviceError, TimeoutError):
                await user_commands.clear_own_user_if_empty(node, holder.user_index)
                await node.refresh_state()
            entry.mark_removed(node.record.next_event_number)

    @asynccontextmanager
    async def _synchronize_slot_map(self) -> AsyncIterator[None]:
        """Give the body exclusive use of a slot map that matches the lock, and save it afterwards."""
        node = self._node
        async with self._mutex:
            await node.wait_for_unanswered_commands()
            if time.monotonic() >= self._next_scan_time:
                node.user_scan_requested.set()
            await node.refresh_state()
            try:
                while node.user_scan_requested.is_set():
                    await self._scan_users()
                yield
            except BaseException:
                node.user_scan_requested.set()
                raise
            finally:
                node.save_record()

    async def _scan_users(self) -> None:
        """Apply the lock's users to the slot map, unless they changed during the scan."""
        node = self._node
        node.user_scan_requested.clear()
        users = await user_commands.list_users(node)
        await node.refresh_state()
        if not node.user_scan_requested.is_set():
            self._slot_map.apply_users(users, node.record.next_event_number)
            self._next_scan_time = time.monotonic() + USER_SCAN_INTERVAL_SECONDS

    async def _find_holder(self, entry: SlotEntry) -> LockUser | None:
        """Ask the lock for the user of `entry`, and mark the entry removed if it no longer matches."""
        if entry.user_index is None:
            raise DeviceError("refused")
        user = await user_commands.get_user(self._node, entry.user_index)
        if entry.is_held_by(user):
            entry.apply_user(user)
            return user
        entry.mark_removed(self._node.record.next_event_number)
        self._node.user_scan_requested.set()
        return None

    async def _find_free_pin_credential(self) -> Credential:
        known_credentials = {entry.credential for entry in self._slot_map.list_current_entries()}
        pin_capacity = self._node.attributes.get_lock_attribute(LockAttribute.PIN_CAPACITY) or 0
        for index in range(1, pin_capacity + 1):
            credential = Credential(credential_type=CredentialType.PIN, credential_index=index)
            if credential not in known_credentials and await user_commands.is_index_free(
                self._node, credential
            ):
                return credential
        raise DeviceError("refused")

    async def _wait_for_next_scan(self) -> None:
        """A cancellation requests a scan too, which finds what was enrolled since the last one."""
        try:
            with suppress(TimeoutError):
                async with asyncio.timeout(ENROLLMENT_POLL_INTERVAL_SECONDS):
                    await self._node.user_scan_requested.wait()
        finally:
            self._node.user_scan_requested.set()

    async def _accept_enrollment(self, entry: SlotEntry, slot: int) -> int:
        holder = await self._find_holder(entry)
        # An access window for this credential would also disable and enable the user's other ones.
        if holder is None or entry.has_shared_user:
            raise DeviceError("refused")
        if entry.slot is None:
            self._require_free_slot(slot)
            entry.slot = slot
        return entry.slot

    def _require_free_slot(self, slot: int) -> None:
        if self._slot_map.find_current_entry(slot) is not None:
            raise DeviceError("slot_occupied")
