"""What the binding routes check before a command is issued."""

import pytest
from sqlalchemy import func, select

from porchlight.bindings.routes import SETUP_CODE_LIMIT
from porchlight.bindings.schemas import CreateBindingBody
from porchlight.bindings.service import BINDING_TIMEOUT, start_binding
from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.gateways.connections import open_connection
from porchlight.gateways.service import find_home_gateway, revoke_gateway
from porchlight.homes.locking import require_locked_home
from tests.bindings.support import MANUAL_CODE, QR_CODE, post_binding, validate_code


@pytest.fixture(autouse=True)
def gateway(session, factory, home):
    """The home's gateway, marked as connected. Nothing executes its commands."""
    open_connection(session, factory.gateway_tokens[home.id])
    session.commit()
    return find_home_gateway(session, home.id)


def count_commands(session):
    return session.scalar(select(func.count()).select_from(Command))


def get_gateway_status(client, home):
    return client.get(f"/homes/{home.id}/gateway").json["status"]


def test_valid_code_is_described_without_its_passcode(owner_client, home):
    response = validate_code(owner_client, home, QR_CODE)

    assert response.json == {"shortDiscriminator": 15, "vendorId": 65521, "productId": 32769}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"setupCode": "https://example.com"}, "setupCode"),
        ({"setupCode": "1" * 1001}, "setupCode"),
        ({"setupCode": None}, "setupCode"),
        ({"type": "kettle"}, "type"),
        ({"wifiSsid": ""}, "wifiSsid"),
        ({"wifiSsid": "🏠" * 9, "wifiPassword": "secret"}, "wifiSsid"),
        ({"wifiSsid": "Home", "wifiPassword": "é" * 33}, "wifiPassword"),
        ({"wifiPassword": "secret"}, "wifiPassword"),
    ],
)
def test_invalid_input_names_its_field(owner_client, home, session, fields, expected_field):
    response = post_binding(owner_client, home, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert count_commands(session) == 0


@pytest.mark.parametrize("send_request", [validate_code, post_binding])
def test_only_a_manager_of_the_home_submits_codes(factory, home, other, session, send_request):
    member_client = factory.create_client(factory.create_member(home))

    assert send_request(member_client, home, QR_CODE).status_code == 403
    assert send_request(other.client, home, QR_CODE).status_code == 404
    assert count_commands(session) == 0


def test_only_a_manager_of_the_home_reads_a_binding(owner_client, factory, home, other):
    path = f"/bindings/{post_binding(owner_client, home).json['id']}"

    assert factory.create_client(factory.create_member(home, "admin")).get(path).status_code == 200
    assert factory.create_client(factory.create_member(home)).get(path).status_code == 403
    assert other.client.get(path).status_code == 404


def test_rejected_codes_count_toward_one_limit_for_both_routes(owner_client, home, session):
    for _ in range(SETUP_CODE_LIMIT.max_per_account):
        assert validate_code(owner_client, home, "123").status_code == 422

    assert validate_code(owner_client, home, QR_CODE).status_code == 429
    assert post_binding(owner_client, home).status_code == 429
    assert count_commands(session) == 0


def test_repeated_request_starts_no_second_binding(owner_client, home, session):
    post_binding(owner_client, home, QR_CODE)

    assert post_binding(owner_client, home, MANUAL_CODE).json["code"] == "binding_in_progress"
    assert count_commands(session) == 1


def test_simultaneous_request_starts_no_second_binding(
    session, context, owner, owner_client, home, send_during_transaction
):
    _, membership = require_locked_home(session, owner.id, home.id)
    start_binding(session, context, membership, CreateBindingBody(type="lock", setup_code=QR_CODE))

    response = send_during_transaction(post_binding, owner_client, home)

    assert (response.status_code, count_commands(session)) == (409, 1)


def test_overdue_binding_does_not_block_a_retry(owner_client, home, time_machine):
    post_binding(owner_client, home)
    time_machine.move_to(get_current_time() + BINDING_TIMEOUT)

    assert post_binding(owner_client, home).status_code == 202


def test_binding_is_refused_while_the_gateway_is_disconnected(owner_client, home, gateway, session):
    gateway.connection_id = None
    session.commit()

    response = post_binding(owner_client, home)

    assert (response.status_code, response.json["code"]) == (409, "no_gateway")
    assert get_gateway_status(owner_client, home) == "disconnected"
    assert count_commands(session) == 0


def test_revoked_gateway_is_unregistered(owner_client, home, gateway, session):
    revoke_gateway(session, gateway)
    session.commit()

    assert get_gateway_status(owner_client, home) == "unregistered"


def test_gateway_status_of_another_home_is_not_found(home, other):
    assert other.client.get(f"/homes/{home.id}/gateway").status_code == 404
