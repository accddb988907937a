from datetime import timedelta
from unittest.mock import Mock

import pytest

from porchlight import signals
from porchlight.clock import get_current_time
from tests.members.support import get_error


def get_restriction(member, lock):
    return member.client.get(f"/devices/{lock.id}").json["unlockRestriction"]


def test_granted_member_can_unlock(live_system, owner_client, create_member):
    lock, member = live_system.add_lock(), create_member()

    response = owner_client.patch(member.path, json={"grantedLockIds": [lock.id, lock.id]})

    assert response.json["grantedLockIds"] == [str(lock.id)]
    assert member.client.post(f"/devices/{lock.id}/unlock").status_code == 200


def test_deleted_grant_refuses_the_next_unlock(live_system, owner_client, create_member):
    lock = live_system.add_lock()
    member = create_member(granted_lock_ids=[lock.id])

    owner_client.delete(f"{member.path}/grants/{lock.id}")

    assert member.client.post(f"/devices/{lock.id}/unlock").status_code == 403
    assert "unlock" not in live_system.get_received_commands(lock)


def test_adding_a_grant_keeps_the_others(factory, home, owner_client, create_member, lock):
    member, second_lock = create_member(granted_lock_ids=[lock.id]), factory.create_lock(home)

    response = owner_client.put(f"{member.path}/grants/{second_lock.id}")

    assert response.json["grantedLockIds"] == [str(lock.id), str(second_lock.id)]


def test_member_cannot_grant_themselves_a_lock(create_member, lock):
    member = create_member()

    assert member.client.put(f"{member.path}/grants/{lock.id}").status_code == 403


def test_only_current_locks_of_the_home_can_be_granted(factory, home, owner_client, create_member):
    member = create_member()
    devices = [
        factory.create_switch(home),
        factory.create_lock(home, removed_at=get_current_time()),
        factory.create_lock(factory.create_home()),
    ]

    responses = [owner_client.patch(member.path, json={"grantedLockIds": [device.id]}) for device in devices]

    assert [list(response.json["fields"]) for response in responses] == [["grantedLockIds"]] * 3


@pytest.mark.parametrize(
    ("field", "offset_hours", "expected_restriction"),
    [
        ("accessStart", 1, "access_not_started"),
        ("accessStart", -1, None),
        ("accessEnd", 1, None),
        ("accessEnd", -1, "access_ended"),
    ],
)
def test_window_limits_access(owner_client, create_member, lock, field, offset_hours, expected_restriction):
    member = create_member(granted_lock_ids=[lock.id])

    owner_client.patch(member.path, json={field: get_current_time() + timedelta(hours=offset_hours)})

    assert get_restriction(member, lock) == expected_restriction


def test_null_clears_a_limit_and_an_omitted_field_keeps_it(owner_client, create_member):
    member = create_member(access_start=get_current_time())
    owner_client.patch(member.path, json={"accessEnd": "2099-01-31T18:00:00+01:00"})

    membership = owner_client.patch(member.path, json={"accessStart": None}).json

    assert (membership["accessStart"], membership["accessEnd"]) == (None, "2099-01-31T17:00:00Z")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("role", "owner"),
        ("role", None),
        ("grantedLockIds", None),
        ("grantedLockIds", ["front door"]),
        ("accessStart", "0001-01-01T00:00:00+14:00"),
        ("accessStart", "2030-02-01T00:00:00Z"),
        ("accessEnd", "2029-12-31T00:00:00Z"),
        ("accessEnd", "2030-03-01T00:00:00"),
        ("accessEnd", "9999-12-31T23:59:59-12:00"),
        ("accessEnd", "2200-01-01T00:00:00Z"),
        ("status", "active"),
    ],
)
def test_invalid_change_names_its_field(owner_client, create_member, field, value):
    member = create_member(access_start="2030-01-01T00:00:00Z", access_end="2030-02-01T00:00:00Z")

    response = owner_client.patch(member.path, json={field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_access_can_end_in_the_last_supported_year(owner_client, create_member):
    response = owner_client.patch(create_member().path, json={"accessEnd": "2199-12-31T12:00:00+01:00"})

    assert response.json["accessEnd"] == "2199-12-31T11:00:00Z"


def test_restriction_of_an_admin_is_refused(owner_client, create_member, lock):
    admin = create_member("admin")

    assert owner_client.patch(admin.path, json={"accessEnd": get_current_time()}).status_code == 422
    assert get_error(owner_client.delete(f"{admin.path}/grants/{lock.id}")) == (409, "unrestricted_role")


def test_demotion_restores_no_earlier_grant(owner_client, create_member, lock):
    member = create_member(granted_lock_ids=[lock.id])

    owner_client.patch(member.path, json={"role": "admin"})
    owner_client.patch(member.path, json={"role": "member"})

    assert get_restriction(member, lock) == "no_grant"


def test_device_removal_deletes_its_grants(session, factory, home, create_member, list_members, lock):
    second_lock = factory.create_lock(home)
    create_member(granted_lock_ids=[lock.id, second_lock.id])

    signals.device_removed.send(session, lock)
    session.commit()

    assert list_members()[1]["grantedLockIds"] == [str(second_lock.id)]


def test_each_effective_change_sends_one_signal(monkeypatch, owner_client, create_member, lock):
    member = create_member()
    monkeypatch.setattr(signals, "membership_changed", Mock())

    for body in [{"grantedLockIds": [lock.id]}, {"accessEnd": "2030-01-01T00:00:00Z"}, {"role": "admin"}]:
        signals.membership_changed.reset_mock()
        owner_client.patch(member.path, json=body)
        owner_client.patch(member.path, json=body)

        signals.membership_changed.send.assert_called_once()


def test_change_reaches_the_members_phone(live_system, owner_client, create_member):
    member = create_member()
    phone = live_system.connect_phone(member.client.token)

    owner_client.patch(member.path, json={"role": "admin"})

    resources = set()
    while "members" not in resources:
        resources.add(phone.receive_message("home.changed")["data"]["resource"])
    assert resources >= {"home", "devices"}
