"""Simultaneous requests for one lock."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from porchlight.members.revocation import revoke_membership
from porchlight.permissions import require_membership
from porchlight.unlock_methods.creation import create_method
from porchlight.unlock_methods.schemas import CreateMethodBody
from tests.support.database import wait_for_blocked_transaction
from tests.unlock_methods.support import MethodClient, list_command_types

REQUEST_COUNT = 6
DISTINCT_PASSWORDS = [{"password": f"10000{index}"} for index in range(REQUEST_COUNT)]


def post_simultaneously(factory, owner, lock, bodies):
    """Return the sorted status codes."""
    clients = [MethodClient(factory.create_client(owner), lock) for _ in bodies]
    barrier = Barrier(len(bodies))

    def post_method(client, fields):
        barrier.wait()
        return client.post_method(**fields).status_code

    with ThreadPoolExecutor(len(bodies)) as executor:
        return sorted(executor.map(post_method, clients, bodies))


def test_same_password_is_added_once(session, factory, owner, lock):
    statuses = post_simultaneously(factory, owner, lock, [{}] * REQUEST_COUNT)

    assert statuses == [201] + [409] * (REQUEST_COUNT - 1)
    assert list_command_types(session) == ["add_method"]


def test_lock_never_exceeds_100_methods(factory, owner, lock, methods):
    for slot in range(1, 99):
        factory.create_method(lock, slot=slot)

    statuses = post_simultaneously(factory, owner, lock, DISTINCT_PASSWORDS)

    assert statuses == [201] * 2 + [409] * (REQUEST_COUNT - 2)
    assert sorted(item["slot"] for item in methods.list_methods()) == list(range(1, 101))


def test_one_enrollment_starts(session, factory, owner, lock):
    statuses = post_simultaneously(factory, owner, lock, [{"kind": "fingerprint"}, {"kind": "card"}] * 2)

    assert statuses == [201, 409, 409, 409]
    assert list_command_types(session) == ["add_method"]


def test_simultaneous_passwords_all_open_the_door(factory, owner, door, methods):
    post_simultaneously(factory, owner, door.lock, DISTINCT_PASSWORDS)

    for method in methods.list_methods():
        methods.wait_for_method(method, status="active")
    assert {door.enter_password(fields["password"]) for fields in DISTINCT_PASSWORDS} == {"success"}
    assert len(methods.list_methods()) == REQUEST_COUNT


def test_addition_during_its_holders_revocation_is_refused(session, methods, member, membership):
    revoke_membership(session, membership)
    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(methods.post_method, holder=member)
        wait_for_blocked_transaction(session)
        session.commit()

    assert response.result().status_code == 422
    assert list_command_types(session) == []


def test_revocation_during_an_addition_deletes_the_new_method(
    session, context, owner, owner_client, lock, methods, membership
):
    body = CreateMethodBody(kind="card", label="Fob", holder_user_id=membership.user_id)
    actor = require_membership(session, owner.id, lock.home_id)
    method = create_method(session, context.keyring, lock, actor, body)
    with ThreadPoolExecutor(1) as executor:
        executor.submit(owner_client.delete, f"/memberships/{membership.id}")
        wait_for_blocked_transaction(session)
        session.commit()

    assert methods.get_method(method.id)["status"] == "deleted"
