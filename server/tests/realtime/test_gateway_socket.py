from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from porchlight.commands.service import build_command
from porchlight.devices.state import apply_reports
from porchlight.gateways.cli import gateway_cli
from porchlight.gateways.connections import close_connection, open_connection
from porchlight.gateways.service import find_home_gateway, publish_gateway_change, revoke_gateway
from porchlight_gateway.protocol.commands import UnlockAction
from porchlight_gateway.protocol.state import DeviceReport
from tests.support.database import wait_for_blocked_transaction


@pytest.fixture
def other_home(factory, owner):
    return factory.create_home(owner, name="Cabin")


def test_devices_go_offline_when_the_gateway_disconnects(live_system, owner_client):
    live_system.add_lock()
    phone = live_system.connect_phone(owner_client.token)

    live_system.stop_gateway()

    assert phone.receive_message("device.online")["data"]["online"] is False


def test_new_connection_closes_the_previous_one(live_system, other_home):
    first_socket = live_system.connect_scripted_gateway(other_home)

    live_system.connect_scripted_gateway(other_home)

    assert first_socket.receive_close_code() == 1000


def test_closing_a_superseded_connection_keeps_devices_online(session, factory, home):
    lock = factory.create_lock(home)
    superseded_connection = open_connection(session, factory.gateway_tokens[home.id])
    open_connection(session, factory.gateway_tokens[home.id])

    close_connection(session, superseded_connection)

    assert lock.online is True


def test_closing_a_revoked_connection_overrides_its_last_report(session, factory, home):
    lock = factory.create_lock(home)
    connection = open_connection(session, factory.gateway_tokens[home.id])
    revoke_gateway(session, find_home_gateway(session, home.id))
    apply_reports(session, lock.gateway_id, [DeviceReport(device_id=lock.id, state={"online": True})])

    close_connection(session, connection)

    assert lock.online is False


def test_buffered_reports_of_a_superseded_connection_are_discarded(live_system, session, factory, other_home):
    def report_battery(socket, battery):
        report = {"deviceId": lock.id, "state": {"online": True, "battery": battery}}
        socket.send_message({"type": "state", "reports": [report]})

    lock = factory.create_lock(other_home)
    phone = live_system.connect_phone(factory.create_token(factory.create_member(other_home)))
    superseded_socket = live_system.connect_scripted_gateway(other_home)
    session.refresh(lock, with_for_update=True)
    report_battery(superseded_socket, 90)
    report_battery(superseded_socket, 80)
    wait_for_blocked_transaction(session)
    current_socket = live_system.connect_scripted_gateway(other_home)
    session.commit()
    phone.receive_message("lock.state")

    report_battery(current_socket, 70)

    assert phone.receive_message("lock.state")["data"]["battery"] == 70


def test_earlier_command_is_not_resent_when_the_api_clock_is_ahead(live_system, context, factory, other_home):
    lock = factory.create_lock(other_home)
    api_time = get_current_time() + timedelta(minutes=1)
    command = build_command(context.keyring, lock.gateway_id, UnlockAction(device_id=lock.id), api_time)
    command.created_at = api_time
    factory.save_row(command)
    socket = live_system.connect_scripted_gateway(other_home)

    publish_gateway_change(factory.session, lock.gateway_id)
    factory.session.commit()

    assert socket.receive_message()["type"] == "bindings"


@pytest.mark.parametrize(("protocol_version", "expected_close_code"), [(1, 4401), (99, 1008)])
def test_invalid_hello_closes_the_socket(live_system, protocol_version, expected_close_code):
    socket = live_system.open_socket("/gateway/ws")

    socket.send_message({"type": "hello", "protocolVersion": protocol_version, "token": "unknown"})

    assert socket.receive_close_code() == expected_close_code


def test_malformed_message_does_not_end_the_connection(live_system, other_home):
    socket = live_system.connect_scripted_gateway(other_home)

    socket.connection.send("{")
    socket.send_message({"type": "heartbeat", "reachableDeviceIds": []})

    assert socket.receive_message()["type"] == "heartbeat.ack"


def test_revoke_command_closes_the_socket(live_system, app, owner, other_home):
    socket = live_system.connect_scripted_gateway(other_home)

    app.test_cli_runner().invoke(gateway_cli, ["revoke", owner.email, "--home-id", str(other_home.id)])

    assert socket.receive_close_code() == 4401


def test_gateway_of_a_deleted_home_is_listed_until_it_is_revoked(app, owner_client, home):
    runner = app.test_cli_runner()
    owner_client.delete(f"/homes/{home.id}")
    assert runner.invoke(gateway_cli, ["list"]).stdout == f"{home.id}  {home.name} (deleted)\n"

    runner.invoke(gateway_cli, ["revoke", "--home-id", str(home.id)])

    assert runner.invoke(gateway_cli, ["list"]).stdout == ""


def test_revoke_command_does_not_deadlock_with_an_unlock(session, context, app, factory, owner, home):
    lock = factory.create_lock(home)
    action = UnlockAction(device_id=lock.id)
    session.refresh(lock, with_for_update=True)

    with ThreadPoolExecutor() as executor:
        revocation = executor.submit(app.test_cli_runner().invoke, gateway_cli, ["revoke", owner.email])
        wait_for_blocked_transaction(session)
        factory.save_row(build_command(context.keyring, lock.gateway_id, action, get_current_time()))

    assert revocation.result().exit_code == 0


def test_register_command_prints_a_working_token(session, app, factory, owner, home):
    result = app.test_cli_runner().invoke(gateway_cli, ["register", owner.email.upper()])

    connection = open_connection(session, result.stdout.strip())

    assert connection.gateway_id == factory.create_lock(home).gateway_id


def test_register_command_lists_the_homes_when_the_owner_has_several(app, owner, home, other_home):
    result = app.test_cli_runner().invoke(gateway_cli, ["register", owner.email])

    assert result.exit_code == 1
    assert f"{other_home.id}  Cabin" in result.stderr
