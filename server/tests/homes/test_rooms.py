import pytest

from porchlight.homes.locking import lock_home
from porchlight.rooms import service
from porchlight.rooms.schemas import MAX_ROOMS_PER_HOME


@pytest.fixture
def rooms(factory, home):
    names = ["Hallway", "Office", "Kitchen"]
    return {name: factory.create_room(home, name, sort_order) for sort_order, name in enumerate(names)}


def create_room(client, home, name):
    return client.post(f"/homes/{home.id}/rooms", json={"name": name})


def list_room_names(client, home):
    return [room["name"] for room in client.get(f"/homes/{home.id}/rooms").json["items"]]


def test_new_room_is_last_after_a_deletion(owner_client, home, rooms):
    owner_client.delete(f"/rooms/{rooms['Hallway'].id}")

    response = create_room(owner_client, home, "  Living   room ")

    assert (response.status_code, response.json["sortOrder"]) == (201, 2)
    assert list_room_names(owner_client, home) == ["Office", "Kitchen", "Living room"]


@pytest.mark.parametrize(
    ("existing_name", "typed_name"),
    [
        ("Office", " office "),
        ("Café", "CAFE\u0301"),
        ("Straße", "STRASSE"),
        ("Office", "Of\u200dfice\u200e"),
        ("Room 1", "Room \uff11"),
        ("Ana's room", "Ana\u2019s room"),
        ("\u2764", "\u2764\ufe0f"),
    ],
)
def test_equivalent_name_returns_409(owner_client, home, existing_name, typed_name):
    create_room(owner_client, home, existing_name)

    response = create_room(owner_client, home, typed_name)

    assert response.status_code == 409
    assert response.json["fields"] == {"name": f"You already have a room called {existing_name}"}


def test_concurrent_equivalent_name_returns_409(session, owner_client, home, send_during_transaction):
    lock_home(session, home.id)
    service.create_room(session, home.id, "Office")

    response = send_during_transaction(create_room, owner_client, home, " office ")

    assert (response.status_code, response.json["code"]) == (409, "room_name_taken")
    assert list_room_names(owner_client, home) == ["Office"]


def test_two_homes_can_have_the_same_room_name(factory, owner_client, home):
    factory.create_room(factory.create_home(), "Office")

    assert create_room(owner_client, home, "Office").status_code == 201


@pytest.mark.parametrize("name", ["", "  ", "x" * 31, "a\x00b", " UNASSIGNED ", "Unassigned\u200b", None, 7])
def test_invalid_name_returns_422(owner_client, home, name):
    response = create_room(owner_client, home, name)

    assert (response.status_code, list(response.json["fields"])) == (422, ["name"])


def test_room_over_the_limit_returns_409(factory, owner_client, home):
    for index in range(MAX_ROOMS_PER_HOME - 1):
        factory.create_room(home, f"Room {index}", index)

    assert create_room(owner_client, home, "Attic").status_code == 201
    assert create_room(owner_client, home, "Cellar").json["code"] == "room_limit_reached"


def test_rename_may_change_only_the_case(owner_client, rooms):
    response = owner_client.patch(f"/rooms/{rooms['Office'].id}", json={"name": "OFFICE"})

    assert (response.json["name"], response.json["sortOrder"]) == ("OFFICE", 1)


def test_rename_to_another_rooms_name_returns_409(owner_client, rooms):
    assert owner_client.patch(f"/rooms/{rooms['Kitchen'].id}", json={"name": "office"}).status_code == 409


@pytest.mark.parametrize(
    ("name", "sort_order", "expected_names"),
    [
        ("Kitchen", 0, ["Kitchen", "Hallway", "Office"]),
        ("Hallway", 1, ["Office", "Hallway", "Kitchen"]),
        ("Hallway", 9, ["Office", "Kitchen", "Hallway"]),
    ],
)
def test_sort_order_moves_the_room(owner_client, home, rooms, name, sort_order, expected_names):
    owner_client.patch(f"/rooms/{rooms[name].id}", json={"sortOrder": sort_order})

    assert list_room_names(owner_client, home) == expected_names


@pytest.mark.parametrize(
    "body",
    [{"name": None}, {"sortOrder": None}, {"sortOrder": -1}, {"sortOrder": 10**30}, {"sortOrder": True}],
)
def test_invalid_update_returns_422(owner_client, rooms, body):
    response = owner_client.patch(f"/rooms/{rooms['Office'].id}", json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, list(body))


def test_deleting_a_room_unassigns_only_its_devices(factory, owner_client, home, rooms):
    factory.create_lock(home, room_id=rooms["Hallway"].id)
    factory.create_switch(home, room_id=rooms["Hallway"].id)
    factory.create_switch(home, room_id=rooms["Office"].id)

    assert owner_client.delete(f"/rooms/{rooms['Hallway'].id}").status_code == 204

    devices = owner_client.get(f"/homes/{home.id}/devices").json["items"]
    assert [device["roomId"] for device in devices] == [None, None, str(rooms["Office"].id)]


def test_rename_during_the_rooms_deletion_returns_404(
    session, owner_client, home, rooms, send_during_transaction
):
    lock_home(session, home.id)
    service.delete_room(session, rooms["Office"])

    response = send_during_transaction(
        owner_client.patch, f"/rooms/{rooms['Office'].id}", json={"name": "Study"}
    )

    assert response.status_code == 404
