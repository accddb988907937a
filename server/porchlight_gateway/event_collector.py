"""Moves events from the locks to the outbox."""

import asyncio
from collections import defaultdict
from collections.abc import Callable
from uuid import UUID

from porchlight_gateway.driver import DeviceDriver
from porchlight_gateway.protocol.events import LockEvent, LogRecord, OutboxEntry, derive_source_id
from porchlight_gateway.storage.database import GatewayDatabase

READ_TIMEOUT_SECONDS = 30


class EventCollector:
    def __init__(
        self, driver: DeviceDriver, database: GatewayDatabase, request_upload: Callable[[], None]
    ) -> None:
        self._driver = driver
        self._database = database
        self._request_upload = request_upload
        self._mutexes: defaultdict[UUID, asyncio.Lock] = defaultdict(asyncio.Lock)

    async def collect_events(self, device_id: UUID) -> None:
        """Store the lock's outstanding events, each with the id of the method now in its slot."""
        async with self._mutexes[device_id]:
            binding = self._database.bindings.find_by_device_id(device_id)
            if binding is None:
                return
            async with asyncio.timeout(READ_TIMEOUT_SECONDS):
                page = await self._driver.read_events(binding.hardware_id, binding.event_cursor)
            if not page.records and page.cursor == binding.event_cursor:
                return
            method_ids = {
                entry.slot: entry.method_id
                for entry in self._database.slots.list_entries(device_id)
                if entry.slot
            }
            entries = [
                OutboxEntry(
                    device_id=device_id,
                    source_id=derive_source_id(source_id),
                    method_id=_find_method_id(record, method_ids),
                    record=record,
                )
                for source_id, record in page.records.items()
            ]
            self._database.outbox.append_entries(device_id, entries, page.cursor)
            self._request_upload()


def _find_method_id(record: LogRecord, method_ids: dict[int, UUID]) -> UUID | None:
    if isinstance(record, LockEvent) and record.slot is not None:
        return method_ids.get(record.slot)
    return None
