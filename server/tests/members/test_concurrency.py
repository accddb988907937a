from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial

import pytest
from sqlalchemy import text

from porchlight import signals
from porchlight.clock import get_current_time
from porchlight.invites.redemption import INVITE_GUESS_LIMIT
from tests.members.support import redeem_code
from tests.support.waiting import wait_until


def count_blocked_transactions(session):
    session.execute(text("SELECT pg_stat_clear_snapshot()"))
    return session.scalar(
        text("""
            SELECT count(*) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'
        """)
    )


@contextmanager
def block_requests(session, row, *requests):
    """Lock `row` until every request waits for it. The yielded list gets their sorted statuses on exit."""
    statuses = []
    session.refresh(row, with_for_update=True)
    with ThreadPoolExecutor(len(requests)) as executor:
        futures = [executor.submit(request) for request in requests]
        try:
            wait_until(lambda: count_blocked_transactions(session) == len(requests))
            yield statuses
        finally:
            session.commit()
    statuses.extend(sorted(future.result().status_code for future in futures))


@pytest.fixture
def send_simultaneously(session, home):
    def send_simultaneously(*requests):
        with block_requests(session, home, *requests) as statuses:
            pass
        return statuses

    return send_simultaneously


def test_one_invite_is_redeemed_once(factory, create_invite, send_simultaneously, list_members):
    code = create_invite()["code"]
    clients = [factory.create_client(factory.create_user()) for _ in range(5)]
    for index, client in enumerate(clients):
        # The rate limit's row lock would serialize requests from one address.
        client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"

    statuses = send_simultaneously(*[partial(redeem_code, client, code) for client in clients])

    assert (statuses, len(list_members())) == ([200, 409, 409, 409, 409], 2)


def test_one_user_with_two_invites_joins_once(create_invite, invitee_client, send_simultaneously):
    requests = [partial(redeem_code, invitee_client, create_invite()["code"]) for _ in range(2)]

    assert send_simultaneously(*requests) == [200, 409]


def test_simultaneous_transfers_leave_one_owner(
    owner_client, create_member, send_simultaneously, list_members
):
    paths = [f"{create_member('admin').path}/transfer-ownership" for _ in range(3)]

    statuses = send_simultaneously(*[partial(owner_client.post, path) for path in paths])

    assert statuses == [200, 403, 403]
    assert [member["role"] for member in list_members()] == ["owner", "admin", "admin", "admin"]


def test_transfer_to_an_admin_who_leaves_meanwhile_is_refused(session, home, owner_client, create_member):
    admin = create_member("admin")
    request = partial(owner_client.post, f"{admin.path}/transfer-ownership")

    with block_requests(session, home, request) as statuses:
        admin.membership.status = "revoked"

    assert statuses == [404]


@pytest.mark.parametrize(
    ("field", "value", "expected_status"), [("role", "member", 403), ("status", "revoked", 404)]
)
def test_rights_are_rechecked_under_the_lock(session, home, create_member, field, value, expected_status):
    admin, member = create_member("admin"), create_member()
    requests = [
        partial(admin.client.patch, member.path, json={"role": "admin"}),
        partial(admin.client.delete, member.path),
        partial(admin.client.post, "/invites", json={"homeId": home.id, "role": "admin"}),
    ]

    with block_requests(session, home, *requests) as statuses:
        setattr(admin.membership, field, value)

    assert statuses == [expected_status] * 3


def test_lock_that_is_removed_meanwhile_is_not_granted(session, owner_client, create_member, lock):
    request = partial(owner_client.put, f"{create_member().path}/grants/{lock.id}")

    with block_requests(session, lock, request) as statuses:
        lock.removed_at = get_current_time()
        signals.device_removed.send(session, lock)

    assert statuses == [422]


def test_simultaneous_guesses_do_not_exceed_the_limit(invitee_client):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(partial(redeem_code, invitee_client), ["000000"] * 20))

    assert sum(response.status_code == 404 for response in responses) == INVITE_GUESS_LIMIT.max_per_account
