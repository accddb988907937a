"""Rules that hold for every request that changes a home, its rooms or its devices."""

from types import SimpleNamespace

import pytest

from porchlight.homes.locking import lock_home

CHANGES = [
    ("PATCH", "/homes/{home.id}", "home"),
    ("POST", "/homes/{home.id}/rooms", "rooms"),
    ("PATCH", "/rooms/{room.id}", "rooms"),
    ("DELETE", "/rooms/{room.id}", "rooms"),
    ("PATCH", "/devices/{device.id}", "devices"),
    ("DELETE", "/devices/{device.id}", "devices"),
]


@pytest.fixture(params=CHANGES, ids=lambda change: " ".join(change[:2]))
def change(request, factory, home):
    method, path_template, resource = request.param
    path = path_template.format(home=home, room=factory.create_room(home), device=factory.create_lock(home))
    body = None if method == "DELETE" else {"name": "Attic"}
    return SimpleNamespace(
        send_request=lambda client: client.open(path, method=method, json=body), resource=resource
    )


def test_admin_may_make_the_change(factory, home, change):
    client = factory.create_client(factory.create_member(home, "admin"))

    assert change.send_request(client).status_code in (200, 201, 204)


def test_member_gets_403(factory, home, change):
    assert change.send_request(factory.create_client(factory.create_member(home))).status_code == 403


def test_admin_of_another_home_gets_404(factory, change):
    client = factory.create_client(factory.create_member(factory.create_home(), "admin"))

    assert change.send_request(client).status_code == 404


def test_admin_demoted_during_the_request_gets_403(session, factory, home, change, send_during_transaction):
    admin = factory.create_user()
    membership = factory.create_membership(home, admin, "admin")
    client = factory.create_client(admin)
    lock_home(session, home.id)
    membership.role = "member"

    assert send_during_transaction(change.send_request, client).status_code == 403


def test_change_reaches_a_members_phone(live_system, factory, owner_client, home, change):
    phone = live_system.connect_phone(factory.create_token(factory.create_member(home)))

    change.send_request(owner_client)

    while (message := phone.receive_message("home.changed"))["data"]["resource"] != change.resource:
        pass
    assert message["homeId"] == str(home.id)
