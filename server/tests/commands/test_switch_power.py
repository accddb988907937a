from concurrent.futures import ThreadPoolExecutor

from tests.support.waiting import wait_until


def test_member_turns_a_switch_on(live_system, factory, home):
    switch = live_system.add_switch()
    client = factory.create_client(factory.create_member(home))

    response = client.put(f"/switches/{switch.id}/power", json={"power": True})

    assert response.json["switchState"]["power"] is True
    assert live_system.get_simulated_device(switch).power is True


def test_offline_switch_returns_409(live_system, owner_client):
    switch = live_system.add_switch()
    live_system.update_simulated_device(switch, online=False)
    wait_until(lambda: not owner_client.get(f"/devices/{switch.id}").json["online"])

    response = owner_client.put(f"/switches/{switch.id}/power", json={"power": True})

    assert (response.status_code, response.json["message"]) == (409, "This switch is offline")
    assert live_system.get_received_commands(switch) == []


def test_superseded_request_names_the_cause(live_system, factory, owner, owner_client):
    home = factory.create_home(owner)
    socket = live_system.connect_scripted_gateway(home)
    path = f"/switches/{factory.create_switch(home).id}/power"

    with ThreadPoolExecutor() as executor:
        response = executor.submit(owner_client.put, path, json={"power": True})
        command_id = socket.receive_message("command")["id"]
        socket.send_message({"type": "command.result", "commandId": command_id, "error": "superseded"})

    assert response.result().json == {"code": "superseded", "message": "A newer request replaced this one"}


def test_lock_is_not_a_switch(factory, home, owner_client):
    lock = factory.create_lock(home)

    assert owner_client.put(f"/switches/{lock.id}/power", json={"power": True}).status_code == 404
