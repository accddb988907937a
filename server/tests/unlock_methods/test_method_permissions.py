"""Who sees, adds and deletes which methods."""

import pytest

from tests.unlock_methods.support import MethodClient, list_command_types


@pytest.fixture
def users(factory, home, owner, lock, member, membership):
    return {
        "owner": owner,
        "admin": factory.create_member(home, "admin"),
        "other admin": factory.create_member(home, "admin"),
        "member": member,
        "member without grant": factory.create_member(home),
        "revoked member": factory.create_member(home, status="revoked", granted_lock_ids=[lock.id]),
        "non-member": factory.create_user(),
        None: None,
    }


@pytest.fixture
def create_client(factory, lock, users):
    return lambda name: MethodClient(factory.create_client(users[name]), lock)


@pytest.mark.parametrize(
    ("actor", "holder", "expected_status"),
    [
        ("owner", "admin", 201),
        ("admin", "admin", 201),
        ("admin", "member", 201),
        ("admin", None, 201),
        ("admin", "owner", 403),
        ("admin", "other admin", 403),
        ("member", "member", 403),
        ("member", None, 403),
        ("revoked member", None, 404),
        ("non-member", None, 404),
        ("owner", "member without grant", 422),
        ("owner", "revoked member", 422),
        ("owner", "non-member", 422),
    ],
)
def test_permission_to_add(session, create_client, users, actor, holder, expected_status):
    response = create_client(actor).post_method(holder=users[holder])

    assert response.status_code == expected_status
    assert list_command_types(session) == (["add_method"] if expected_status == 201 else [])


@pytest.mark.parametrize(
    ("actor", "holder", "expected_status"),
    [
        ("owner", "admin", 204),
        ("admin", "admin", 204),
        ("admin", "member", 204),
        ("admin", None, 204),
        ("member", "member", 204),
        ("admin", "owner", 403),
        ("admin", "other admin", 403),
        ("member", "owner", 403),
        ("member", None, 403),
        ("revoked member", "revoked member", 404),
        ("non-member", None, 404),
    ],
)
def test_permission_to_delete(session, factory, lock, create_client, users, actor, holder, expected_status):
    method = factory.create_method(lock, users[holder])

    response = create_client(actor).delete_method(method.id)

    assert response.status_code == expected_status
    assert list_command_types(session) == (["set_method_state"] if expected_status == 204 else [])


@pytest.mark.parametrize(
    ("actor", "expected_items"),
    [
        ("owner", {"owner": True, "member": True, "None": True}),
        ("admin", {"owner": False, "member": True, "None": True}),
        ("member", {"member": True}),
        ("member without grant", {}),
    ],
)
def test_list_shows_what_the_caller_may_see_and_delete(
    factory, lock, create_client, users, actor, expected_items
):
    for slot, holder in enumerate(["owner", "member", None], start=1):
        factory.create_method(lock, users[holder], label=str(holder), slot=slot)

    items = create_client(actor).list_methods()

    assert {item["label"]: item["canDelete"] for item in items} == expected_items


@pytest.mark.parametrize(
    ("actor", "expected_holders"),
    [("owner", ["owner", "admin", "other admin", "member"]), ("admin", ["admin", "member"]), ("member", [])],
)
def test_holders_are_those_for_whom_the_caller_may_add(create_client, users, actor, expected_holders):
    holders = create_client(actor).get_list()["holders"]

    assert {holder["userId"] for holder in holders} == {str(users[name].id) for name in expected_holders}
