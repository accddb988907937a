"""A node with a Door Lock cluster. Every read applies the lock's new events to its record."""

import asyncio

from pydantic import JsonValue

from porchlight_gateway.matter.clusters import (
    JAM_ALARM_CODE,
    LockAttribute,
    LockEventId,
    LockState,
    OperationSource,
    OperationType,
    RootPath,
)
from porchlight_gateway.matter.messages import NodeDetails, NodeEvent, ReadResult
from porchlight_gateway.matter.node import MatterNode, NodeContext
from porchlight_gateway.matter.store import SentUnlock
from porchlight_gateway.protocol.state import DeviceState

# Locks also report NotFullyLocked while the motor runs.
BOLT_TRAVEL_TIMEOUT_SECONDS = 10


class LockNode(MatterNode):
    def __init__(self, key: str, details: NodeDetails, context: NodeContext) -> None:
        super().__init__(key, details, context)
        # The number of the first event that the gateway has not collected.
        self.uncollected_event_number = 0
        # Set while the slot map may differ from the lock's users.
        self.user_scan_requested = asyncio.Event()
        self._bolt_travel_timer: asyncio.TimerHandle | None = None
        self._is_bolt_stalled = False

    @property
    def fabric_index(self) -> int | None:
        """The lock's index for our fabric, which differs from `fabric_index` in the server info."""
        return self.attributes.get_integer(RootPath.CURRENT_FABRIC_INDEX)

    def get_state(self) -> DeviceState:
        jammed = self.record.has_jam_alarm or self._is_bolt_stalled
        return self.attributes.build_lock_state(online=self.is_online, jammed=jammed)

    def apply_attributes(self, values: dict[str, JsonValue]) -> None:
        previous_lock_state = self.attributes.get_lock_attribute(LockAttribute.LOCK_STATE)
        self.attributes.values.update(values)
        lock_state = self.attributes.get_lock_attribute(LockAttribute.LOCK_STATE)
        if lock_state == LockState.LOCKED and previous_lock_state != LockState.LOCKED:
            self.record.has_jam_alarm = False
            self.save_record()
        self._track_bolt_travel(is_traveling=lock_state == LockState.NOT_FULLY_LOCKED)
        self.report_state()

    def announce_event(self, event: NodeEvent) -> None:
        """Prompt a read. Pushed events can be lost or repeated, so their content is never stored."""
        if not event.is_lock_event(self.attributes.endpoint_id):
            return
        if event.event_number >= self.record.next_event_number and self._is_foreign_change(event):
            self.user_scan_requested.set()
        if event.event_number >= self.uncollected_event_number:
            self.request_event_collection()

    def request_event_collection(self) -> None:
        if self.is_registered:
            self._context.listener.handle_new_events(self.record.hardware_id)

    def find_sent_unlock(self, event: NodeEvent) -> SentUnlock | None:
        """Return the command that caused `event`. Another controller's unlock has none."""
        is_unlock = event.data.lock_operation_type in (OperationType.UNLOCK, OperationType.UNLATCH)
        if is_unlock and self._is_own_event(event):
            return self.record.find_sent_unlock(event.event_number)
        return None

    async def close(self) -> None:
        self._track_bolt_travel(is_traveling=False)
        await super().close()

    async def refresh_state(self) -> None:
        result = await self.read_events(self.record.next_event_number)
        if any(event.event_number >= self.uncollected_event_number for event in result.events):
            self.request_event_collection()

    async def read_events(self, start_event_number: int) -> ReadResult:
        """Read the state, and the events of all clusters from `start_event_number`, oldest first."""
        event_min = min(start_event_number, self.record.next_event_number)
        result = await self._read_node(event_paths=[{"path": "*/*/*"}], event_min=event_min)
        result.events.sort(key=lambda event: event.event_number)
        new_events = [event for event in result.events if event.event_number >= self.record.next_event_number]
        if new_events:
            self._apply_events(new_events)
        return result

    def _apply_events(self, events: list[NodeEvent]) -> None:
        lock_events = [event for event in events if event.is_lock_event(self.attributes.endpoint_id)]
        for event in lock_events:
            self._apply_lock_event(event)
        missing_number = _find_missing_number(events, self.record.next_event_number)
        if self.record.slot_map.missing_event_number is None:
            self.record.slot_map.missing_event_number = missing_number
        self.record.next_event_number = events[-1].event_number + 1
        self.save_record()
        self.report_state()
        if missing_number is not None or any(self._requires_user_scan(event) for event in lock_events):
            self.user_scan_requested.set()
            if self.is_registered:
                self._context.listener.handle_credentials_change(self.record.hardware_id)

    def _apply_lock_event(self, event: NodeEvent) -> None:
        if event.event_id == LockEventId.ALARM and event.data.alarm_code == JAM_ALARM_CODE:
            self.record.has_jam_alarm = True
        elif event.event_id == LockEventId.OPERATION:
            self.record.has_jam_alarm = False
        elif self._is_foreign_change(event):
            self.record.slot_map.apply_foreign_change(event)
        if sent_unlock := self.find_sent_unlock(event):
            sent_unlock.is_resolved = True

    def _requires_user_scan(self, event: NodeEvent) -> bool:
        """An operation by a disabled credential reveals a change that the lock did not report."""
        if event.event_id == LockEventId.OPERATION:
            return self.record.slot_map.matches_disabled_entry(event)
        return self._is_foreign_change(event)

    def _is_foreign_change(self, event: NodeEvent) -> bool:
        return event.event_id == LockEventId.USER_CHANGE and not self._is_own_event(event)

    def _is_own_event(self, event: NodeEvent) -> bool:
        # Every Matter Server has the same node id by default, so the fabric must match too.
        return (
            event.data.operation_source == OperationSource.REMOTE
            and event.data.source_node == self._context.connection.server_info.controller_node_id
            and event.data.fabric_index is not None
            and event.data.fabric_index == self.fabric_index
        )

    def _track_bolt_travel(self, *, is_traveling: bool) -> None:
        if is_traveling and self._bolt_travel_timer is None:
            loop = asyncio.get_running_loop()
            self._bolt_travel_timer = loop.call_later(BOLT_TRAVEL_TIMEOUT_SECONDS, self._mark_bolt_stalled)
        elif not is_traveling and self._bolt_travel_timer is not None:
            self._bolt_travel_timer.cancel()
            self._bolt_travel_timer = None
            self._is_bolt_stalled = False

    def _mark_bolt_stalled(self) -> None:
        self._is_bolt_stalled = True
        self.report_state()


def _find_missing_number(events: list[NodeEvent], start_event_number: int) -> int | None:
    expected_events = enumerate(events, start_event_number)
    return next((number for number, event in expected_events if event.event_number != number), None)
