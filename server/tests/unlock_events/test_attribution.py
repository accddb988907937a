from datetime import timedelta
from uuid import uuid4

import pytest

from porchlight.commands.service import build_command, expire_overdue_commands
from porchlight_gateway.protocol.commands import UnlockAction
from tests.unlock_events.support import HOUR, NOW, build_event, get_values


@pytest.fixture
def password(factory, owner, lock):
    return factory.create_method(lock, owner)


@pytest.fixture
def command(context, factory, owner, lock):
    action, deadline = UnlockAction(device_id=lock.id), NOW + timedelta(seconds=10)
    return factory.save_row(
        build_command(context.keyring, lock.gateway_id, action, deadline, user_id=owner.id)
    )


def test_event_keeps_the_names_as_they_were(
    session, factory, home, owner, ingest_entries, lock, password, log
):
    room = factory.create_room(home)
    lock.room_id = room.id
    session.commit()
    ingest_entries(build_event(lock, method="password", method_id=password.id))

    owner.display_name = lock.name = room.name = password.label = "Renamed"
    session.commit()

    (event,) = log.list_events()
    names = [event[field] for field in ("actorName", "methodLabel", "deviceName", "roomName")]
    assert names == ["Alex", "Door code", "Front door", "Hallway"]


def test_late_event_names_the_holder_of_a_deleted_method(factory, home, ingest_entries, lock, password, log):
    former_member = factory.create_member(home, status="revoked")
    deleted_method = factory.create_method(lock, former_member, slot=password.slot, status="deleted")

    ingest_entries(build_event(lock, method="password", method_id=deleted_method.id, slot=password.slot))

    assert get_values(log.list_events(), "actorUserId") == [str(former_member.id)]


def test_method_without_a_holder_gives_only_its_label(factory, ingest_entries, lock, log):
    method = factory.create_method(lock, label="Cleaner")

    ingest_entries(build_event(lock, method="password", method_id=method.id))

    (event,) = log.list_events()
    assert (event["actorName"], event["methodLabel"]) == (None, "Cleaner")


@pytest.mark.parametrize("method", ["key", "inside", "manual", "other", "remote", "card"])
def test_slot_of_another_kind_names_nobody(ingest_entries, lock, password, log, method):
    ingest_entries(build_event(lock, method=method, method_id=password.id))

    (event,) = log.list_events()
    assert (event["actorUserId"], event["methodId"]) == (None, None)


def test_unknown_method_id_names_nobody(ingest_entries, lock, password, log):
    ingest_entries(build_event(lock, method="password", method_id=uuid4(), slot=password.slot))

    assert get_values(log.list_events(), "actorName") == [None]


def test_method_or_command_of_another_lock_names_nobody(ingest_entries, other_lock, password, command, log):
    ingest_entries(
        build_event(other_lock, method="password", method_id=password.id),
        build_event(other_lock, method="remote", commandId=command.id),
    )

    assert get_values(log.list_events(), "actorName") == [None, None]


@pytest.mark.parametrize(
    ("reason", "expected_name"), [("invalid_credential", None), ("credential_disabled", "Alex")]
)
def test_denial_names_only_the_holder_of_a_recognized_credential(
    ingest_entries, lock, password, log, reason, expected_name
):
    ingest_entries(build_event(lock, NOW, "password", "denied", password.id, reason=reason))

    assert get_values(log.list_events(), "actorName") == [expected_name]


def test_late_confirmation_follows_the_unconfirmed_event_despite_a_slow_lock_clock(
    frozen_clock, session, ingest_entries, lock, command, log
):
    frozen_clock.shift(HOUR)
    expire_overdue_commands(session)
    session.commit()

    ingest_entries(build_event(lock, NOW - timedelta(seconds=20), "remote", commandId=command.id))

    events = log.list_events()
    assert get_values(events, "result") == ["success", "unconfirmed"]
    assert get_values(events, "actorName") == ["Alex", "Alex"]


@pytest.mark.parametrize("reason", ["deadbolt", "jammed", "refused"])
def test_denied_remote_unlock_is_one_event_with_the_locks_reason(
    session, ingest_entries, lock, command, log, reason
):
    ingest_entries(build_event(lock, NOW, "remote", "denied", reason=reason, commandId=command.id))

    session.refresh(command)
    assert (command.status, command.error) == ("failed", reason)
    assert get_values(log.list_events(), "reason") == [reason]


def test_redelivered_confirmation_is_one_event(ingest_entries, lock, command, log):
    entry = build_event(lock, method="remote", commandId=command.id)

    ingest_entries(entry, entry)
    ingest_entries(entry)

    assert get_values(log.list_events(), "actorName") == ["Alex"]


def test_further_unlocks_that_cite_one_command_are_kept_and_name_nobody(ingest_entries, lock, command, log):
    entries = [build_event(lock, method="remote", commandId=command.id) for _ in range(3)]

    ingest_entries(*entries[:2])
    ingest_entries(entries[2])

    assert get_values(log.list_events(), "actorName") == [None, None, "Alex"]
