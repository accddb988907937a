"""Tells the server which credentials each lock holds."""

from collections.abc import Callable
from uuid import UUID

from porchlight_gateway.protocol.credentials import CredentialsMessage, ReportedCredential
from porchlight_gateway.protocol.messages import GatewayMessage
from porchlight_gateway.storage.slot_table import SlotTable


class CredentialReporter:
    def __init__(self, slots: SlotTable, send_message: Callable[[GatewayMessage], None]) -> None:
        self._slots = slots
        self._send_message = send_message
        self._last_reports: dict[UUID, list[ReportedCredential]] = {}

    def report_credentials(self, device_id: UUID) -> None:
        self._last_reports.pop(device_id, None)
        self.report_changes(device_id)

    def report_changes(self, device_id: UUID) -> None:
        """Nothing is sent for a lock that was never read, whose empty table says nothing about it."""
        credentials = [
            ReportedCredential(
                method_id=entry.method_id,
                slot=entry.slot,
                kind=entry.kind,
                window=None if entry.state in ("removing", "unconfirmed") else entry.window,
                is_preexisting=entry.state == "preexisting",
                is_disabled=entry.is_external and entry.is_enabled is False,
            )
            for entry in self._slots.list_entries(device_id)
            if entry.slot and entry.kind and entry.state != "adding"
        ]
        if credentials != self._last_reports.get(device_id) and self._slots.has_inventory(device_id):
            self._last_reports[device_id] = credentials
            self._send_message(CredentialsMessage(device_id=device_id, credentials=credentials))
