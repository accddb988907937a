"""Starts a reconciliation at each edge of an access window, and repeats one that did not complete."""

import asyncio
from uuid import UUID

from porchlight_gateway.credentials.reconciler import CredentialReconciler
from porchlight_gateway.credentials.window_clock import WindowClock
from porchlight_gateway.driver import DeviceDriver
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.database import GatewayDatabase
from porchlight_gateway.tasks import BackgroundTasks

# Polling, unlike a timer for each edge, also follows a clock that jumps or a host that was suspended.
POLL_INTERVAL_SECONDS = 0.25
RETRY_DELAY_SECONDS = 5


class CredentialMonitor:
    def __init__(
        self,
        driver: DeviceDriver,
        database: GatewayDatabase,
        reconciler: CredentialReconciler,
        clock: WindowClock,
        tasks: BackgroundTasks,
    ) -> None:
        self._driver = driver
        self._database = database
        self._reconciler = reconciler
        self._clock = clock
        self._tasks = tasks
        self._busy_device_ids: set[UUID] = set()

    async def run(self) -> None:
        """Run until cancelled."""
        while True:
            self._clock.save_changed_offset()
            for device_id in self._find_unsynchronized_locks() - self._busy_device_ids:
                binding = self._database.bindings.find_by_device_id(device_id)
                if binding and self._driver.get_state(binding.hardware_id).online:
                    self._busy_device_ids.add(device_id)
                    self._tasks.start_task(self._reconcile_lock(binding))
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _reconcile_lock(self, binding: Binding) -> None:
        try:
            await self._reconciler.reconcile_lock(binding)
        finally:
            delay_seconds = (
                RETRY_DELAY_SECONDS if binding.device_id in self._find_unsynchronized_locks() else 0
            )
            asyncio.get_running_loop().call_later(
                delay_seconds, self._busy_device_ids.discard, binding.device_id
            )

    def _find_unsynchronized_locks(self) -> set[UUID]:
        device_ids = self._database.slots.find_unsynchronized_methods(self._clock.get_time())
        return {
            device_id
            for method_id, device_id in device_ids.items()
            if method_id not in self._reconciler.running_additions[device_id]
        }
