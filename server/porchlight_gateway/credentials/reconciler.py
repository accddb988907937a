"""Compares a lock's credentials with the slot table, and corrects whichever is out of date."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from porchlight_gateway.credentials.failed_additions import (
    can_become_external,
    resolve_interrupted_addition,
    resolve_unconfirmed_credentials,
)
from porchlight_gateway.credentials.reporter import CredentialReporter
from porchlight_gateway.credentials.window_clock import WindowClock
from porchlight_gateway.driver import DeviceDriver, DeviceError, Inventory
from porchlight_gateway.event_collector import EventCollector
from porchlight_gateway.protocol.base import MethodKind
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.slot_table import SlotTable

LIST_TIMEOUT_SECONDS = 60
CHANGE_TIMEOUT_SECONDS = 20
EARLY_COLLECTION_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class CredentialReconciler:
    """A reconciliation can be cancelled or crash at any step, and the next one completes it."""

    def __init__(
        self,
        driver: DeviceDriver,
        slots: SlotTable,
        collector: EventCollector,
        reporter: CredentialReporter,
        clock: WindowClock,
    ) -> None:
        self._mutexes: defaultdict[UUID, asyncio.Lock] = defaultdict(asyncio.Lock)
        # By device id and method id. Any other entry in the state `adding` was interrupted.
        self.running_additions: defaultdict[UUID, dict[UUID, asyncio.Task[int]]] = defaultdict(dict)
        self._driver = driver
        self._slots = slots
        self._collector = collector
        self._reporter = reporter
        self._clock = clock

    @asynccontextmanager
    async def acquire_mutex(self, device_id: UUID) -> AsyncIterator[None]:
        """Held by a reconciliation, and by an addition while it changes its slot."""
        async with self._mutexes[device_id]:
            # One holder for each iteration of the event loop, so that a backlog of them delays no unlock.
            await asyncio.sleep(0)
            yield

    async def reconcile_lock(self, binding: Binding) -> None:
        """A change that the lock does not confirm raises nothing: its entry remains unsynchronized."""
        async with self.acquire_mutex(binding.device_id):
            await self._run_reconciliation(binding)

    async def _run_reconciliation(self, binding: Binding) -> None:
        device_id = binding.device_id
        # An addition that ends during the read may be missing from its result.
        running_ids = set(self.running_additions[device_id])
        entries = [
            entry for entry in self._slots.list_entries(device_id) if entry.method_id not in running_ids
        ]
        read_time = self._clock.get_time()
        async with asyncio.timeout(LIST_TIMEOUT_SECONDS):
            inventory = dict(await self._driver.list_credentials(binding.hardware_id))
        for entry in entries:
            if entry.state == "adding":
                resolve_interrupted_addition(self._slots, device_id, entry, inventory, read_time)
            elif entry.state == "present" and binding.is_removed:
                self._slots.begin_removal(entry.method_id, entry.slot)
        # A new credential of such a kind may be the result of the running enrollment.
        enrolling_kinds = {entry.kind for entry in self._slots.list_entries(device_id) if entry.is_enrolling}
        resolve_unconfirmed_credentials(self._slots, device_id, inventory, enrolling_kinds, read_time)
        self._record_enabled_states(device_id, inventory)
        try:
            await self._clear_credentials(binding, inventory)
            await self._apply_enabled_states(binding, inventory)
            await self._update_table(binding, inventory, enrolling_kinds)
        finally:
            self._reporter.schedule_report_if_changed(device_id)

    def _record_enabled_states(self, device_id: UUID, inventory: Inventory) -> None:
        """Another app can enable or disable any credential."""
        for entry in self._slots.list_entries(device_id):
            credential = entry.find_credential(inventory)
            if credential and entry.state != "adding" and credential.is_enabled != entry.is_enabled:
                self._slots.set_enabled(entry.method_id, is_enabled=credential.is_enabled)

    async def _clear_credentials(self, binding: Binding, inventory: Inventory) -> None:
        slots = [
            entry.slot
            for entry in self._slots.list_entries(binding.device_id)
            if entry.slot and entry.state == "removing" and entry.find_credential(inventory)
        ]
        if not slots:
            return
        # An unreadable log must not keep a credential working. Its entry outlives its last event either way.
        async with _tolerate_failure(binding, "Reading events", EARLY_COLLECTION_TIMEOUT_SECONDS):
            await self._collector.collect_events(binding.device_id)
        for slot in slots:
            async with _tolerate_failure(binding, f"Clearing slot {slot}", CHANGE_TIMEOUT_SECONDS):
                await self._driver.clear_credential(binding.hardware_id, slot)
                del inventory[slot]

    async def _apply_enabled_states(self, binding: Binding, inventory: Inventory) -> None:
        for method_id, device_id in self._slots.find_unsynchronized_methods(self._clock.get_time()).items():
            # A command may have changed the entry while the lock handled the previous one.
            entry = self._slots.find_entry(method_id) if device_id == binding.device_id else None
            if not (entry and entry.slot and entry.find_credential(inventory)):
                continue
            is_enabled = entry.state == "present" and entry.window.contains_time(self._clock.get_time())
            if entry.state not in ("present", "unconfirmed") or is_enabled == entry.is_enabled:
                continue
            self._clock.save_reading()
            self._slots.set_enabled(method_id, is_enabled=None)
            async with _tolerate_failure(binding, f"Updating slot {entry.slot}", CHANGE_TIMEOUT_SECONDS):
                await self._driver.set_credential_enabled(binding.hardware_id, entry.slot, enabled=is_enabled)
                self._slots.set_enabled(method_id, is_enabled=is_enabled)

    async def _update_table(
        self, binding: Binding, inventory: Inventory, enrolling_kinds: set[MethodKind | None]
    ) -> None:
        """Delete the entries that left the lock and add its unknown credentials, after collecting events."""
        device_id = binding.device_id
        entries = self._slots.list_entries(device_id)
        absent_entries = [
            entry
            for entry in entries
            if entry.state not in ("adding", "abandoned") and not entry.find_credential(inventory)
        ]
        disabled_entries = [entry for entry in entries if can_become_external(entry, inventory)]
        known_credentials = {(entry.slot, entry.kind) for entry in entries}
        new_credentials = {
            slot: credential
            for slot, credential in inventory.items()
            if (slot, credential.kind) not in known_credentials and credential.kind not in enrolling_kinds
        }
        if absent_entries or disabled_entries or new_credentials:
            await self._collector.collect_events(device_id)
        for entry in absent_entries:
            self._slots.delete_entry(entry.method_id)
        for entry in disabled_entries:
            self._slots.mark_external(entry.method_id)
        if not binding.is_removed and (new_credentials or not self._slots.has_inventory(device_id)):
            self._slots.record_inventory(device_id, new_credentials)
        if disabled_entries or new_credentials:
            # The server must receive a new method id before an event that carries it.
            self._reporter.report_credentials(device_id)


@asynccontextmanager
async def _tolerate_failure(binding: Binding, operation: str, timeout_seconds: float) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except (DeviceError, TimeoutError) as error:
        logger.warning("%s of lock %s failed: %r", operation, binding.device_id, error)
