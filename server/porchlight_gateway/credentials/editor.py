"""Executes the commands that add a method or change its expected state."""

import asyncio
from collections.abc import Callable, Iterable
from itertools import chain, count
from uuid import UUID

from porchlight_gateway.credentials.failed_additions import abandon_addition
from porchlight_gateway.credentials.reconciler import CredentialReconciler
from porchlight_gateway.credentials.reporter import CredentialReporter
from porchlight_gateway.credentials.window_clock import WindowClock
from porchlight_gateway.driver import DeviceDriver, DeviceError
from porchlight_gateway.event_collector import EventCollector
from porchlight_gateway.protocol.commands import AddMethodAction, SetMethodStateAction
from porchlight_gateway.protocol.credentials import EnrollmentProgressMessage
from porchlight_gateway.protocol.messages import GatewayMessage
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.slot_table import SlotTable


class CredentialEditor:
    """Each command is stored before its first await, so commands take effect in the order of arrival."""

    def __init__(
        self,
        driver: DeviceDriver,
        slots: SlotTable,
        collector: EventCollector,
        reconciler: CredentialReconciler,
        reporter: CredentialReporter,
        clock: WindowClock,
        send_message: Callable[[GatewayMessage], None],
    ) -> None:
        self._driver = driver
        self._slots = slots
        self._collector = collector
        self._reconciler = reconciler
        self._reporter = reporter
        self._clock = clock
        self._send_message = send_message

    async def add_method(self, binding: Binding, action: AddMethodAction) -> int:
        """Return the slot once the credential is on the lock, enabled or disabled as its window requires."""
        self._clock.save_reading()
        self._slots.begin_addition(binding.device_id, action.method_id, action.kind, action.window)
        additions = self._reconciler.running_additions[binding.device_id]
        additions[action.method_id] = asyncio.create_task(self._run_addition(binding, action))
        additions[action.method_id].add_done_callback(lambda _: additions.pop(action.method_id))
        return await additions[action.method_id]

    async def set_method_state(self, binding: Binding, action: SetMethodStateAction) -> None:
        """Store the expected state, and return once the lock has confirmed it."""
        method_id = action.method_id
        if action.confirmed_slot is not None and self._slots.find_entry(method_id) is None:
            if not self._slots.has_inventory(binding.device_id):
                await self._reconciler.reconcile_lock(binding)
            self._slots.claim_slot(binding.device_id, action.confirmed_slot, action.kind, method_id)
        self._store_state(action)
        if action.window is None:
            await self._cancel_additions(binding.device_id, [method_id])
        entry = self._slots.find_entry(method_id)
        if entry and entry.slot is None and action.window is None:
            self._slots.delete_entry(method_id)  # It never reached the lock.
        elif entry:
            await self._reconciler.reconcile_lock(binding)
        elif action.window is not None:
            # The server ignored any report of the method's absence that preceded the addition's result.
            self._reporter.schedule_report(binding.device_id)
        self._require_synchronized(method_id, is_present=action.window is not None)

    async def remove_all_methods(self, binding: Binding) -> None:
        """Clear our credentials from a removed lock, including those still being added."""
        await self._cancel_additions(binding.device_id, self._reconciler.running_additions[binding.device_id])
        if any(not entry.is_external for entry in self._slots.list_entries(binding.device_id)):
            await self._reconciler.reconcile_lock(binding)

    async def _run_addition(self, binding: Binding, action: AddMethodAction) -> int:
        # A retry follows the removal of the attempt that it replaces.
        await self._wait_for_cancelled_additions(binding.device_id)
        await self._reconciler.reconcile_lock(binding)
        reserved_slot = await self._reserve_slot(action)
        try:
            slot = await self._write_credential(binding.hardware_id, reserved_slot, action)
        except DeviceError:
            abandon_addition(self._slots, action.method_id, self._clock.get_time())
            raise
        async with self._reconciler.acquire_mutex(binding.device_id):
            if slot != reserved_slot:
                await self._collector.collect_events(binding.device_id)
            self._slots.assign_slot(binding.device_id, slot, action.method_id)
        try:
            await self._reconciler.reconcile_lock(binding)
            self._require_synchronized(action.method_id, is_present=True)
        except BaseException:
            self._slots.mark_unconfirmed(action.method_id)
            raise
        return slot

    async def _reserve_slot(self, action: AddMethodAction) -> int:
        """Reserve the requested slot, or the first free one if the server's information was out of date."""
        async with self._reconciler.acquire_mutex(action.device_id):
            await self._collector.collect_events(action.device_id)
            used_slots = {entry.slot for entry in self._slots.list_entries(action.device_id)}
            slot = next(slot for slot in chain([action.slot], count(1)) if slot not in used_slots)
            self._slots.reserve_slot(action.method_id, slot)
            return slot

    async def _write_credential(self, hardware_id: str, slot: int, action: AddMethodAction) -> int:
        if action.password is not None:
            # Disabled, so that it opens nothing if the reply is lost and the lock becomes unreachable.
            await self._driver.add_password(hardware_id, slot, action.password, enabled=False)
            return slot

        def report_progress(completed_count: int, required_count: int) -> None:
            self._send_message(
                EnrollmentProgressMessage(
                    method_id=action.method_id,
                    completed_scan_count=completed_count,
                    required_scan_count=required_count,
                )
            )

        return await self._driver.enroll_credential(hardware_id, slot, action.kind, report_progress)

    def _store_state(self, action: SetMethodStateAction) -> None:
        if action.window is not None:
            self._clock.save_reading()
            self._slots.set_window(action.method_id, action.window)
        elif action.confirmed_slot is None:
            self._slots.mark_unconfirmed(action.method_id)
        # The reconciler removes an interrupted addition, after finding the slot that it filled.
        elif (entry := self._slots.find_entry(action.method_id)) and entry.state != "adding":
            self._slots.begin_removal(action.method_id, entry.slot)

    def _require_synchronized(self, method_id: UUID, *, is_present: bool) -> None:
        has_entry = self._slots.find_entry(method_id) is not None
        if has_entry != is_present or method_id in self._slots.find_unsynchronized_methods(
            self._clock.get_time()
        ):
            raise DeviceError("refused")

    async def _cancel_additions(self, device_id: UUID, method_ids: Iterable[UUID]) -> None:
        for method_id in method_ids:
            if task := self._reconciler.running_additions[device_id].get(method_id):
                task.cancel()
        await self._wait_for_cancelled_additions(device_id)

    async def _wait_for_cancelled_additions(self, device_id: UUID) -> None:
        tasks = self._reconciler.running_additions[device_id].values()
        if cancelled_tasks := [task for task in tasks if task.cancelling()]:
            await asyncio.wait(cancelled_tasks)
