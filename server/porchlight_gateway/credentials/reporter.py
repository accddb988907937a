"""Tells the server which credentials each lock holds."""

import asyncio
from collections.abc import Callable
from uuid import UUID

from porchlight_gateway.protocol.credentials import CredentialsMessage, ReportedCredential
from porchlight_gateway.protocol.messages import GatewayMessage
from porchlight_gateway.storage.slot_table import SlotTable

# The server handles a gateway's messages in order, so a report for each of many changes would delay events.
REPORT_INTERVAL_SECONDS = 1


class CredentialReporter:
    def __init__(self, slots: SlotTable, send_message: Callable[[GatewayMessage], None]) -> None:
        self._slots = slots
        self._send_message = send_message
        self._last_reports: dict[UUID, list[ReportedCredential]] = {}
        self._scheduled_device_ids: set[UUID] = set()
        self._report_scheduled = asyncio.Event()

    async def run(self) -> None:
        """Send the scheduled reports until cancelled."""
        while True:
            await self._report_scheduled.wait()
            self._report_scheduled.clear()
            while self._scheduled_device_ids:
                self.report_credentials(self._scheduled_device_ids.pop())
            await asyncio.sleep(REPORT_INTERVAL_SECONDS)

    def report_credentials(self, device_id: UUID) -> None:
        """Nothing is sent for a lock that was never read, whose empty table says nothing about it."""
        if self._slots.has_inventory(device_id):
            credentials = self._last_reports[device_id] = self._list_credentials(device_id)
            self._send_message(CredentialsMessage(device_id=device_id, credentials=credentials))

    def schedule_report(self, device_id: UUID) -> None:
        self._scheduled_device_ids.add(device_id)
        self._report_scheduled.set()

    def schedule_report_if_changed(self, device_id: UUID) -> None:
        if self._list_credentials(device_id) != self._last_reports.get(device_id):
            self.schedule_report(device_id)

    def _list_credentials(self, device_id: UUID) -> list[ReportedCredential]:
        return [
            ReportedCredential(
                method_id=entry.method_id,
                slot=entry.slot,
                kind=entry.kind,
                window=None if entry.state in ("removing", "unconfirmed") else entry.window,
                is_preexisting=entry.state == "preexisting",
                is_disabled=entry.is_enabled is False,
            )
            for entry in self._slots.list_entries(device_id)
            if entry.slot and entry.kind and entry.state != "adding"
        ]
