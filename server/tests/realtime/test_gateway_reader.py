import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest

from porchlight.realtime.gateway_reader import GatewayReader
from porchlight_gateway.protocol.commands import CommandResultMessage
from porchlight_gateway.protocol.events import EventBatchMessage
from porchlight_gateway.protocol.state import StateMessage
from tests.support.waiting import TIMEOUT_SECONDS

STATE = StateMessage(reports=[])
RESULT = CommandResultMessage(command_id=uuid4())
PAIRING_RESULT = CommandResultMessage(command_id=uuid4(), hardware_id="A")
EVENTS = EventBatchMessage(batch_id=1, entries=[])


@pytest.mark.parametrize(
    "expected_groups",
    [
        [[STATE]],
        [[STATE, EVENTS], [RESULT]],
        [[STATE], [STATE, RESULT]],
        [[RESULT], [EVENTS], [STATE]],
        [[STATE], [PAIRING_RESULT]],
    ],
)
def test_only_a_state_report_and_the_next_outcome_share_a_transaction(expected_groups):
    async def receive_groups():
        frames = asyncio.Queue()
        for group in expected_groups:
            for message in group:
                frames.put_nowait(message.model_dump_json())
        reader = GatewayReader(SimpleNamespace(recv=frames.get), uuid4())
        groups = []
        for _ in expected_groups:
            messages = await asyncio.wait_for(reader.receive_group(), TIMEOUT_SECONDS)
            await asyncio.sleep(0)  # Yields to the read-ahead task.
            groups.append(list(messages))
        return groups

    assert asyncio.run(receive_groups()) == expected_groups
