"""Connects a device driver to the server."""

import asyncio
from uuid import UUID

from porchlight_gateway.client import ServerClient
from porchlight_gateway.command_executor import CommandExecutor
from porchlight_gateway.commissioner import Commissioner
from porchlight_gateway.credentials.editor import CredentialEditor
from porchlight_gateway.credentials.monitor import CredentialMonitor
from porchlight_gateway.credentials.reconciler import CredentialReconciler
from porchlight_gateway.credentials.reporter import CredentialReporter
from porchlight_gateway.credentials.window_clock import WindowClock
from porchlight_gateway.driver import DeviceDriver
from porchlight_gateway.event_collector import EventCollector
from porchlight_gateway.protocol.bindings import BindingsMessage
from porchlight_gateway.protocol.commands import CommandMessage
from porchlight_gateway.protocol.messages import ServerMessage
from porchlight_gateway.protocol.state import MAX_REPORTS_PER_MESSAGE, DeviceReport, StateMessage
from porchlight_gateway.storage.binding_table import Binding
from porchlight_gateway.storage.database import GatewayDatabase
from porchlight_gateway.tasks import BackgroundTasks

SYNCHRONIZATION_INTERVAL_SECONDS = 300


class Gateway:
    """Implements DriverListener and ClientListener."""

    def __init__(self, server_url: str, token: str, driver: DeviceDriver, database: GatewayDatabase) -> None:
        self._driver = driver
        self._bindings = database.bindings
        self._tasks = BackgroundTasks()
        self._online_device_ids: set[UUID] = set()
        self._client = ServerClient(server_url, token, database.outbox, self)
        self._collector = EventCollector(driver, database, self._client.request_upload)
        slots, send_message = database.slots, self._client.send_message
        self._commissioner = Commissioner(driver, database, self._collector, send_message)
        window_clock = WindowClock(self._client.clock, database.clock)
        self._reporter = CredentialReporter(slots, send_message)
        self._reconciler = CredentialReconciler(driver, slots, self._collector, self._reporter, window_clock)
        self._editor = CredentialEditor(
            driver, slots, self._collector, self._reconciler, self._reporter, window_clock, send_message
        )
        self._monitor = CredentialMonitor(driver, database, self._reconciler, window_clock, self._tasks)
        self._executor = CommandExecutor(
            driver,
            database,
            self._commissioner,
            self._editor,
            self._client.clock,
            send_message,
            self._client.send_low_priority_message,
        )

    async def run(self) -> None:
        """Run until cancelled."""
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._driver.run(self))
                tasks.create_task(self._client.run())
                tasks.create_task(self._monitor.run())
                tasks.create_task(self._reporter.run())
                tasks.create_task(self._synchronize_periodically())
        finally:
            await self._tasks.cancel_tasks()

    def handle_server_message(self, message: ServerMessage) -> None:
        match message:
            case CommandMessage():
                self._tasks.start_task(self._executor.execute_command(message))
            case BindingsMessage():
                self._bindings.apply_message(message)
                bindings = self._bindings.list_bindings()
                self._report_states(bindings)
                self._executor.resend_results()
                for binding in bindings:
                    self._reporter.report_credentials(binding.device_id)
                    self._synchronize_device(binding)

    def list_reachable_device_ids(self) -> list[UUID]:
        return [
            binding.device_id
            for binding in self._bindings.list_bindings()
            if self._driver.get_state(binding.hardware_id).online
        ]

    def handle_state_change(self, hardware_id: str) -> None:
        if binding := self._bindings.find_by_hardware_id(hardware_id):
            self._report_states([binding])
            was_online = binding.device_id in self._online_device_ids
            if self._driver.get_state(hardware_id).online != was_online:
                self._synchronize_device(binding)

    def handle_new_events(self, hardware_id: str) -> None:
        if binding := self._bindings.find_by_hardware_id(hardware_id):
            self._tasks.start_task(self._collector.collect_events(binding.device_id))

    def handle_credentials_change(self, hardware_id: str) -> None:
        if binding := self._bindings.find_by_hardware_id(hardware_id):
            self._synchronize_device(binding)

    def _report_states(self, bindings: list[Binding]) -> None:
        reports = [
            DeviceReport(device_id=binding.device_id, state=self._driver.get_state(binding.hardware_id))
            for binding in bindings
            if not binding.is_removed
        ]
        for start_index in range(0, len(reports), MAX_REPORTS_PER_MESSAGE):
            end_index = start_index + MAX_REPORTS_PER_MESSAGE
            self._client.send_message(StateMessage(reports=reports[start_index:end_index]))

    def _synchronize_device(self, binding: Binding) -> None:
        """Start the work that may have been missed while the device was unreachable."""
        state = self._driver.get_state(binding.hardware_id)
        if not state.online:
            self._online_device_ids.discard(binding.device_id)
            return
        self._online_device_ids.add(binding.device_id)
        if binding.is_removed:
            self._tasks.start_task(self._remove_device(binding))
            return
        self._tasks.start_task(self._collector.collect_events(binding.device_id))
        if state.capabilities and state.capabilities.method_kinds:
            self._tasks.start_task(self._reconciler.reconcile_lock(binding))

    async def _remove_device(self, binding: Binding) -> None:
        await self._editor.remove_all_methods(binding)
        await self._commissioner.decommission_device(binding.device_id)

    async def _synchronize_periodically(self) -> None:
        while True:
            for binding in self._bindings.list_bindings():
                self._synchronize_device(binding)
            await asyncio.sleep(SYNCHRONIZATION_INTERVAL_SECONDS)
