"""Routes a gateway's message to the service that handles it."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from porchlight.bindings.progress import record_binding_stage
from porchlight.clock import get_current_time
from porchlight.commands.service import apply_command_result
from porchlight.crypto import Keyring
from porchlight.devices.state import apply_heartbeat, apply_reports
from porchlight.gateways.connections import GatewayConnection, renew_connection
from porchlight.restore.suspension import mask_suspended_windows
from porchlight.unlock_events.ingestion import ingest_batch
from porchlight.unlock_methods.inventory import apply_credentials_report
from porchlight.unlock_methods.results import record_enrollment_progress
from porchlight.unlock_methods.synchronization import send_state_after_addition
from porchlight_gateway.protocol.bindings import CommissioningProgressMessage
from porchlight_gateway.protocol.commands import CommandResultMessage
from porchlight_gateway.protocol.connection import (
    BarrierAckMessage,
    BarrierMessage,
    HeartbeatAckMessage,
    HeartbeatMessage,
)
from porchlight_gateway.protocol.credentials import CredentialsMessage, EnrollmentProgressMessage
from porchlight_gateway.protocol.events import EventAckMessage, EventBatchMessage
from porchlight_gateway.protocol.messages import GatewayMessage, ServerMessage
from porchlight_gateway.protocol.state import StateMessage


def handle_gateway_messages(
    session: Session, keyring: Keyring, connection: GatewayConnection, messages: Iterable[GatewayMessage]
) -> list[ServerMessage]:
    """Apply `messages` and return the replies, which the caller must send only after the commit."""
    replies = [_handle_message(session, keyring, connection, message) for message in messages]
    return [reply for reply in replies if reply is not None]


def _handle_message(
    session: Session, keyring: Keyring, connection: GatewayConnection, message: GatewayMessage
) -> ServerMessage | None:
    gateway_id = connection.gateway_id
    match message:
        case StateMessage():
            apply_reports(session, gateway_id, message.reports)
            # Writing now overlaps with the gateway's outbox write, so the event can join this transaction.
            session.flush()
        case CommandResultMessage():
            command = apply_command_result(session, gateway_id, message)
            if command is not None and command.type == "add_method":
                send_state_after_addition(session, keyring, command)
        case EnrollmentProgressMessage():
            record_enrollment_progress(session, gateway_id, message)
        case CredentialsMessage():
            apply_credentials_report(session, gateway_id, mask_suspended_windows(session, message))
        case CommissioningProgressMessage():
            record_binding_stage(session, gateway_id, message)
        case EventBatchMessage():
            ingest_batch(session, gateway_id, message)
            return EventAckMessage(batch_id=message.batch_id)
        case HeartbeatMessage():
            renew_connection(session, connection)
            apply_heartbeat(session, gateway_id, message.reachable_device_ids)
            return HeartbeatAckMessage(server_time=get_current_time())
        case BarrierMessage():
            return BarrierAckMessage()
    return None
