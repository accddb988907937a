"""Reads a lock's event buffer from a cursor and maps it to log records."""

from datetime import UTC, datetime, timedelta

from pydantic import BaseModel

from porchlight_gateway.driver import EventPage
from porchlight_gateway.matter.clusters import (
    CRITICAL_EVENT_PRIORITY,
    START_UP_EVENT_ID,
    Cluster,
    CredentialType,
    LockEventId,
    OperationErrorCode,
    OperationSource,
    OperationType,
    RootPath,
)
from porchlight_gateway.matter.credentials import CredentialManager
from porchlight_gateway.matter.lock_node import LockNode
from porchlight_gateway.matter.messages import LockEventData, NodeEvent, ReadResult, TimestampType
from porchlight_gateway.matter.slot_map import METHOD_KINDS
from porchlight_gateway.protocol.events import EventGap, EventMethod, LockDenialReason, LockEvent, LogRecord

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)
METHODS: dict[int | None, EventMethod] = {
    OperationSource.MANUAL: "manual",
    OperationSource.PROPRIETARY_REMOTE: "remote",
    OperationSource.KEYPAD: "password",
    OperationSource.REMOTE: "remote",
    OperationSource.RFID: "card",
    OperationSource.BIOMETRIC: "fingerprint",
}
DENIAL_REASONS: dict[int | None, LockDenialReason] = {
    OperationErrorCode.INVALID_CREDENTIAL: "invalid_credential",
    OperationErrorCode.DISABLED_USER: "credential_disabled",
}


class EventCursor(BaseModel):
    node_key: str
    next_event_number: int = 0
    # A read starts here, at a collected event, whose presence shows that no later one was discarded.
    overlap_event_number: int = 0


class EventReader:
    def __init__(self, node: LockNode, credentials: CredentialManager) -> None:
        self._node = node
        self._credentials = credentials
        self._last_read_at: datetime | None = None

    async def read_page(self, encoded_cursor: str | None) -> EventPage:
        node = self._node
        cursor = EventCursor.model_validate_json(encoded_cursor) if encoded_cursor else None
        if cursor is None or cursor.node_key != node.key:
            cursor = EventCursor(node_key=node.key)
        started_at = datetime.now(UTC)
        result = await node.read_events(cursor.overlap_event_number)
        times = _compute_event_times(result)
        new_events = [event for event in result.events if event.event_number >= cursor.next_event_number]
        # A verification can scan every user, which must not delay the confirmation of a remote unlock.
        if any(self._is_credential_use(event) for event in new_events):
            await self._credentials.verify_slots()

        records: dict[str, LogRecord] = {}
        gap_end_number = _find_gap_end_number(result.events, cursor)
        unlatch: NodeEvent | None = None
        for event in result.events:
            event_number = event.event_number
            if event_number == gap_end_number:
                gap = EventGap(start_at=self._last_read_at, end_at=times[event_number])
                records[f"{node.key}:gap:{cursor.next_event_number}"] = gap
            if not event.is_lock_event(node.attributes.endpoint_id):
                continue
            is_new = event_number >= cursor.next_event_number and not _is_end_of_unlatch(event, unlatch)
            if is_new and (record := self._map_event(event, times[event_number])):
                records[f"{node.key}:{event_number}"] = record
            if event.event_id == LockEventId.OPERATION:
                unlatch = event if event.data.lock_operation_type == OperationType.UNLATCH else None

        _advance_cursor(cursor, result.events, unlatch)
        node.uncollected_event_number = cursor.next_event_number
        self._last_read_at = started_at
        return EventPage(records, cursor.model_dump_json())

    def _is_credential_use(self, event: NodeEvent) -> bool:
        is_lock_event = event.is_lock_event(self._node.attributes.endpoint_id)
        return is_lock_event and _map_method(event.data) in METHOD_KINDS.values()

    def _map_event(self, event: NodeEvent, at: datetime | None) -> LogRecord | None:
        """Return None for an event that is not an unlock attempt."""
        reason: LockDenialReason | None
        match event.event_id, event.data.lock_operation_type:
            case LockEventId.OPERATION | LockEventId.OPERATION_ERROR, None:
                return EventGap(end_at=at, lost_event_count=1)
            case (
                LockEventId.OPERATION,
                OperationType.UNLOCK | OperationType.UNLATCH | OperationType.FORCED_USER,
            ):
                reason = None
            case LockEventId.OPERATION, OperationType.NON_ACCESS_USER:
                reason = "refused"
            case LockEventId.OPERATION_ERROR, OperationType.UNLOCK:
                reason = DENIAL_REASONS.get(event.data.operation_error, "refused")
            case _:
                return None
        method = _map_method(event.data)
        sent_unlock = self._node.find_sent_unlock(event)
        return LockEvent(
            at=at,
            method=method,
            result="denied" if reason else "success",
            reason=reason,
            slot=self._node.record.slot_map.find_event_slot(event, method),
            command_id=sent_unlock.command_id if sent_unlock else None,
        )


def _map_method(operation: LockEventData) -> EventMethod:
    if any(credential.credential_type == CredentialType.FACE for credential in operation.credentials or []):
        return "other"
    return METHODS.get(operation.operation_source, "other")


def _is_end_of_unlatch(event: NodeEvent, unlatch: NodeEvent | None) -> bool:
    """A lock that pulls its latch records Unlatch and then Unlock for one operation."""
    if unlatch is None or event.event_id != LockEventId.OPERATION:
        return False
    return event.data.model_dump() == unlatch.data.model_dump() | {"lockOperationType": OperationType.UNLOCK}


def _find_gap_end_number(events: list[NodeEvent], cursor: EventCursor) -> int | None:
    """Return the number of the event after the last possible loss, from an overflow or a restart.

    Unlock attempts are critical events, which a buffer discards oldest first. While a collected critical
    event remains, skipped numbers are therefore events of lower priority, or those of other fabrics.
    """
    if cursor.next_event_number == 0:
        return None
    expected_number = cursor.next_event_number
    gap_end_number = None
    for event in events:
        if event.event_number < cursor.next_event_number:
            if event.priority == CRITICAL_EVENT_PRIORITY:
                return None
            continue
        if event.event_number > expected_number:
            gap_end_number = event.event_number
        expected_number = event.event_number + 1
    return gap_end_number


def _advance_cursor(cursor: EventCursor, events: list[NodeEvent], unlatch: NodeEvent | None) -> None:
    """The overlap includes the last critical event, and an `unlatch` whose Unlock is still to come."""
    if not events:
        return
    critical_events = [event for event in events if event.priority == CRITICAL_EVENT_PRIORITY]
    cursor.next_event_number = max(cursor.next_event_number, events[-1].event_number + 1)
    cursor.overlap_event_number = (critical_events or events)[-1].event_number
    if unlatch is not None:
        cursor.overlap_event_number = min(cursor.overlap_event_number, unlatch.event_number)


def _compute_event_times(result: ReadResult) -> dict[int, datetime | None]:
    """Return each event's time by its number. An uptime from before the last restart gives None."""
    origins: dict[int, datetime] = {TimestampType.EPOCH: UNIX_EPOCH}
    uptime_seconds = result.attributes.get(RootPath.UPTIME_SECONDS)
    if isinstance(uptime_seconds, int) and (boot_time := _add_seconds(datetime.now(UTC), -uptime_seconds)):
        origins[TimestampType.UPTIME] = boot_time
    times = {}
    for event in reversed(result.events):
        origin = origins.get(event.timestamp_type)
        times[event.event_number] = _add_seconds(origin, event.timestamp / 1000) if origin else None
        if (event.cluster_id, event.event_id) == (Cluster.BASIC_INFORMATION, START_UP_EVENT_ID):
            origins.pop(TimestampType.UPTIME, None)
    return times


def _add_seconds(origin: datetime, seconds: float) -> datetime | None:
    try:
        return origin + timedelta(seconds=seconds)
    except OverflowError:
        return None
