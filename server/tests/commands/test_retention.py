from datetime import timedelta

import pytest
from sqlalchemy import func, select

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import delete_obsolete_commands


@pytest.mark.parametrize(
    ("command_type", "status", "age_hours", "expected_count"),
    [
        ("set_power", "succeeded", 25, 0),
        ("add_method", "failed", 25, 0),
        ("set_method_state", "expired", 25, 0),
        ("set_power", "succeeded", 23, 1),
        ("set_power", "pending", 25, 1),
        ("unlock", "expired", 25, 1),
        ("lock", "succeeded", 25, 1),
        ("commission", "expired", 25, 1),
    ],
)
def test_only_old_finished_switch_and_method_commands_are_deleted(
    session, factory, home, command_type, status, age_hours, expected_count
):
    gateway_id = factory.create_lock(home).gateway_id
    deadline = get_current_time() - timedelta(hours=age_hours)
    factory.save_row(Command(gateway_id=gateway_id, type=command_type, status=status, deadline=deadline))

    delete_obsolete_commands(session)

    assert session.scalar(select(func.count(Command.id))) == expected_count
