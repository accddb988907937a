import pytest

from porchlight import signals
from porchlight.devices.service import remove_device
from porchlight.homes.locking import lock_home
from porchlight.rooms.service import delete_room
from tests.support.waiting import wait_until


@pytest.fixture
def room(factory, home):
    return factory.create_room(home)


@pytest.fixture
def lock(factory, home, room):
    return factory.create_lock(home, room_id=room.id)


def update_device(client, device, **body):
    return client.patch(f"/devices/{device.id}", json=body)


def test_rename_keeps_the_room(owner_client, lock, room):
    update_device(owner_client, lock, name="  Back   door 🚪 ")

    device = owner_client.get(f"/devices/{lock.id}").json
    assert (device["name"], device["roomId"]) == ("Back door 🚪", str(room.id))


def test_move_keeps_the_name(factory, owner_client, home, lock):
    office = factory.create_room(home, "Office")

    device = update_device(owner_client, lock, roomId=str(office.id)).json

    assert (device["name"], device["roomId"]) == ("Front door", str(office.id))


def test_null_room_id_unassigns_the_device(owner_client, lock):
    assert update_device(owner_client, lock, roomId=None).json["roomId"] is None


def test_move_to_a_room_of_the_users_other_home_returns_404(factory, owner, owner_client, lock):
    other_room = factory.create_room(factory.create_home(owner))

    assert update_device(owner_client, lock, roomId=str(other_room.id)).status_code == 404


def test_move_during_the_rooms_deletion_returns_404(
    session, factory, owner_client, home, room, send_during_transaction
):
    switch = factory.create_switch(home)
    lock_home(session, home.id)
    delete_room(session, room)

    response = send_during_transaction(update_device, owner_client, switch, roomId=str(room.id))

    assert (response.status_code, response.json["message"]) == (404, "This room is no longer available")


@pytest.mark.parametrize("body", [{"name": None}, {"name": " "}, {"name": "x" * 31}, {"roomId": "office"}])
def test_invalid_update_returns_422(owner_client, lock, body):
    response = update_device(owner_client, lock, **body)

    assert (response.status_code, list(response.json["fields"])) == (422, list(body))


def test_removal_sends_device_removed(owner_client, lock, monkeypatch):
    removed_ids = []
    monkeypatch.setattr(signals, "device_removed", signals.Signal())
    signals.device_removed.connect(lambda _session, device: removed_ids.append(device.id))

    assert owner_client.delete(f"/devices/{lock.id}").status_code == 204
    assert removed_ids == [lock.id]


def test_concurrent_removal_returns_404(session, owner_client, home, lock, send_during_transaction):
    lock_home(session, home.id)
    remove_device(session, lock)

    assert send_during_transaction(owner_client.delete, f"/devices/{lock.id}").status_code == 404


def test_removed_lock_is_unpaired_and_cannot_be_unlocked(live_system, owner_client, home):
    lock = live_system.add_lock()

    owner_client.delete(f"/devices/{lock.id}")

    assert owner_client.get(f"/homes/{home.id}/devices").json == {"items": []}
    assert owner_client.post(f"/devices/{lock.id}/unlock").status_code == 404
    wait_until(lambda: not live_system.get_simulated_device(lock).commissioned)
    assert "unlock" not in live_system.get_received_commands(lock)


def test_home_keeps_the_events_of_a_renamed_and_removed_lock(live_system, owner_client, home):
    lock = live_system.add_lock()
    owner_client.post(f"/devices/{lock.id}/unlock")

    update_device(owner_client, lock, name="Old door")
    owner_client.delete(f"/devices/{lock.id}")

    events = owner_client.get(f"/homes/{home.id}/events").json["items"]
    assert [event["deviceName"] for event in events] == ["Front door"]
