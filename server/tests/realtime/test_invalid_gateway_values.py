"""A message that passes validation and then raises would be sent again after every reconnection."""

import json
from typing import get_args

import pytest
from pydantic import ValidationError

from dev.simulator.device import SimulatedDevice
from porchlight.clock import get_current_time
from porchlight.gateways.connections import open_connection
from porchlight.gateways.dispatch import handle_gateway_messages
from porchlight.unlock_methods.models import UnlockMethod
from porchlight_gateway.protocol.bindings import CommissioningProgressMessage
from porchlight_gateway.protocol.commands import CommandResultMessage
from porchlight_gateway.protocol.connection import BarrierMessage, HeartbeatMessage
from porchlight_gateway.protocol.credentials import CredentialsMessage, EnrollmentProgressMessage
from porchlight_gateway.protocol.events import EventBatchMessage, EventGap, LockEvent, OutboxEntry
from porchlight_gateway.protocol.messages import GatewayMessage, gateway_message_adapter
from porchlight_gateway.protocol.state import DeviceReport, StateMessage
from tests.bindings.support import post_binding
from tests.support.invalid_values import INVALID_VALUES
from tests.unlock_methods.support import MethodClient


@pytest.fixture
def connection(session, factory, home):
    return open_connection(session, factory.gateway_tokens[home.id])


@pytest.fixture
def valid_messages(connection, session, factory, home, owner_client):
    lock = factory.create_lock(home)
    method = session.get(UnlockMethod, MethodClient(owner_client, lock).create_method("card")["id"])
    binding_id = post_binding(owner_client, home).json["id"]
    credential = {"method_id": method.id, "slot": 1, "kind": "card", "window": {}}
    records = [LockEvent(at=get_current_time(), method="card", result="denied"), EventGap()]
    entries = [OutboxEntry(device_id=lock.id, source_id=record.kind, record=record) for record in records]
    return [
        StateMessage(
            reports=[DeviceReport(device_id=lock.id, state=SimulatedDevice(type="lock").get_state())]
        ),
        HeartbeatMessage(reachable_device_ids=[lock.id]),
        BarrierMessage(),
        *(EventBatchMessage(batch_id=1, entries=[entry]) for entry in entries),
        CommandResultMessage(command_id=binding_id, hardware_id="new-device"),
        CommandResultMessage(command_id=method.add_command_id, slot=1),
        CommissioningProgressMessage(command_id=binding_id, stage="connecting"),
        CredentialsMessage(device_id=lock.id, credentials=[credential]),
        EnrollmentProgressMessage(method_id=method.id, completed_scan_count=0, required_scan_count=1),
    ]


def generate_mutations(value):
    """Yield each copy of the JSON `value` in which one node is replaced with an invalid value."""
    yield from INVALID_VALUES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(item))
    elif isinstance(value, list) and value:
        yield from ([mutation] for mutation in generate_mutations(value[0]))


def test_every_message_that_passes_validation_is_handled(session, context, connection, valid_messages):
    handled_types = set()

    for valid_message in valid_messages:
        fields = valid_message.model_dump(mode="json")
        for mutation in [fields, *generate_mutations(fields)]:
            try:
                message = gateway_message_adapter.validate_json(json.dumps(mutation))
            except ValidationError:
                continue
            for reply in handle_gateway_messages(session, context.keyring, connection, [message]):
                reply.model_dump_json()
            session.flush()
            session.rollback()
            handled_types.add(type(message))

    assert handled_types == set(get_args(GatewayMessage))
