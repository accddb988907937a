from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from porchlight_gateway.storage.command_table import RETENTION_SECONDS
from porchlight_gateway.storage.database import GatewayDatabase

DEADLINE = datetime(2027, 3, 1, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("delay_seconds", "is_new"), [(RETENTION_SECONDS, False), (RETENTION_SECONDS + 1, True)]
)
def test_command_id_is_kept_for_the_retention_time_after_its_deadline(tmp_path, delay_seconds, is_new):
    commands = GatewayDatabase(tmp_path).commands
    command_id = uuid4()
    commands.claim_command(command_id, DEADLINE, now=DEADLINE)

    assert (
        commands.claim_command(command_id, DEADLINE, now=DEADLINE + timedelta(seconds=delay_seconds))
        == is_new
    )
