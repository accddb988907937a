import pytest

from porchlight.homes.locking import lock_home
from porchlight.homes.service import MAX_OWNED_HOMES, create_home, delete_home
from tests.support.waiting import wait_until

NEW_HOME = {"name": "Cabin", "timeZone": "UTC"}


def test_rename_by_an_admin_keeps_the_owner_and_time_zone(factory, owner, home):
    client = factory.create_client(factory.create_member(home, "admin"))

    body = client.patch(f"/homes/{home.id}", json={"name": " Town  house "}).json

    assert (body["name"], body["timeZone"], body["ownerId"]) == ("Town house", "Europe/Berlin", str(owner.id))


def test_time_zone_change_keeps_the_name(owner_client, home):
    owner_client.patch(f"/homes/{home.id}", json={"timeZone": "asia/tokyo"})

    (body,) = owner_client.get("/homes").json["items"]
    assert (body["name"], body["timeZone"]) == ("Flat", "Asia/Tokyo")


@pytest.mark.parametrize(
    "body", [{"name": None}, {"name": "x" * 41}, {"timeZone": None}, {"timeZone": "Munich"}, {"ownerId": "1"}]
)
def test_invalid_update_returns_422(owner_client, home, body):
    response = owner_client.patch(f"/homes/{home.id}", json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, list(body))


def test_admin_cannot_delete_the_home(factory, home):
    client = factory.create_client(factory.create_member(home, "admin"))

    assert client.delete(f"/homes/{home.id}").json["code"] == "owner_required"


def test_deletion_ends_every_membership_of_that_home_only(factory, owner, owner_client, home):
    other_home = factory.create_home(owner)
    member_client = factory.create_client(factory.create_member(home))

    assert owner_client.delete(f"/homes/{home.id}").status_code == 204

    assert [item["id"] for item in owner_client.get("/homes").json["items"]] == [str(other_home.id)]
    assert member_client.get(f"/homes/{home.id}/events").status_code == 404


def test_deletion_unpairs_every_device(live_system, owner_client, home):
    devices = [live_system.add_lock(), live_system.add_switch()]

    owner_client.delete(f"/homes/{home.id}")

    assert wait_until(
        lambda: not any(live_system.get_simulated_device(device).commissioned for device in devices)
    )


def test_deletion_reaches_a_members_phone(live_system, factory, owner_client, home):
    phone = live_system.connect_phone(factory.create_token(factory.create_member(home)))

    owner_client.delete(f"/homes/{home.id}")

    assert phone.receive_message("home.removed")["homeId"] == str(home.id)


def test_change_during_the_homes_deletion_returns_404(session, owner_client, home, send_during_transaction):
    delete_home(session, lock_home(session, home.id))

    response = send_during_transaction(owner_client.post, f"/homes/{home.id}/rooms", json={"name": "Office"})

    assert response.status_code == 404


def test_concurrent_home_over_the_limit_returns_409(session, owner, owner_client, send_during_transaction):
    for index in range(MAX_OWNED_HOMES):
        create_home(session, owner.id, f"Home {index}", "UTC")

    response = send_during_transaction(owner_client.post, "/homes", json=NEW_HOME)

    assert (response.status_code, response.json["code"]) == (409, "home_limit_reached")


def test_deleted_home_does_not_count_toward_the_limit(factory, owner, owner_client):
    homes = [factory.create_home(owner) for _ in range(MAX_OWNED_HOMES)]

    owner_client.delete(f"/homes/{homes[0].id}")

    assert owner_client.post("/homes", json=NEW_HOME).status_code == 201
