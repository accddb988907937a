import pytest
from pydantic_core import to_json

from porchlight.gateways.service import find_home_gateway
from porchlight.unlock_events.ingestion import ingest_batch
from porchlight_gateway.protocol.events import EventBatchMessage
from tests.unlock_events.support import BOUND_AT, NOW, LogClient


@pytest.fixture
def frozen_clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def lock(frozen_clock, factory, home):
    """A lock without a simulated device. The server's clock stands at NOW."""
    return factory.create_lock(home, created_at=BOUND_AT)


@pytest.fixture
def other_lock(factory, home):
    return factory.create_lock(home, name="Garden gate", created_at=BOUND_AT)


@pytest.fixture
def log(owner_client, home):
    return LogClient(owner_client, f"/homes/{home.id}/events")


@pytest.fixture
def ingest_entries(session, session_factory, home):
    """Commit entries as one batch from the gateway of `home`, or from `gateway_id`."""
    home_gateway_id = find_home_gateway(session, home.id).id

    def ingest_entries(*entries, gateway_id=home_gateway_id):
        batch = EventBatchMessage.model_validate_json(to_json({"batchId": 1, "entries": entries}))
        with session_factory.begin() as batch_session:
            ingest_batch(batch_session, gateway_id, batch)

    return ingest_entries
