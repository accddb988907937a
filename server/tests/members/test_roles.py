from uuid import uuid4

import pytest

from porchlight.members.models import Membership
from porchlight.permissions import can_add_method, can_delete_method
from tests.members.support import get_error

ROLE_PAIRS = pytest.mark.parametrize(
    ("actor_role", "target_role", "is_allowed"),
    [
        ("owner", "admin", True),
        ("owner", "member", True),
        ("admin", "owner", False),
        ("admin", "admin", False),
        ("admin", "member", True),
        ("member", "owner", False),
        ("member", "admin", False),
        ("member", "member", False),
    ],
)


def test_list_has_the_active_memberships_in_role_order(create_member, list_members):
    member, admin = create_member(), create_member("admin")
    create_member(status="revoked")

    items = list_members(member.client)

    expected_ids = [str(item.user.id) for item in (create_member("owner"), admin, member)]
    assert [item["userId"] for item in items] == expected_ids
    assert items[0]["displayName"] == "Alex"


@ROLE_PAIRS
def test_list_reports_the_callers_rights(create_member, list_members, actor_role, target_role, is_allowed):
    actor, target = create_member(actor_role), create_member(target_role)

    item = next(item for item in list_members(actor.client) if item["userId"] == str(target.user.id))

    assert (item["canEdit"], item["canRevoke"]) == (is_allowed, is_allowed)
    assert item["canTransferOwnership"] == ((actor_role, target_role) == ("owner", "admin"))


@ROLE_PAIRS
def test_role_change_requires_a_higher_role(session, create_member, actor_role, target_role, is_allowed):
    actor, target = create_member(actor_role), create_member(target_role)
    new_role = "admin" if target_role == "member" else "member"

    response = actor.client.patch(target.path, json={"role": new_role})

    session.expire_all()
    expected = (200, new_role) if is_allowed else (403, target_role)
    assert (response.status_code, target.membership.role) == expected


@ROLE_PAIRS
def test_revocation_requires_a_higher_role(session, create_member, actor_role, target_role, is_allowed):
    actor, target = create_member(actor_role), create_member(target_role)

    response = actor.client.delete(target.path)

    session.expire_all()
    expected = (204, "revoked") if is_allowed else (403, "active")
    assert (response.status_code, target.membership.status) == expected


@ROLE_PAIRS
def test_changing_another_holders_methods_requires_a_higher_role(actor_role, target_role, is_allowed):
    actor, holder = Membership(id=uuid4(), role=actor_role), Membership(id=uuid4(), role=target_role)

    assert (can_add_method(actor, holder), can_delete_method(actor, holder)) == (is_allowed, is_allowed)


@pytest.mark.parametrize(("role", "is_manager"), [("owner", True), ("admin", True), ("member", False)])
def test_rights_for_own_methods_and_methods_without_a_holder(role, is_manager):
    actor = Membership(id=uuid4(), role=role)

    assert (can_add_method(actor, actor), can_delete_method(actor, actor)) == (is_manager, True)
    assert (can_add_method(actor, None), can_delete_method(actor, None)) == (is_manager, is_manager)


def test_member_cannot_promote_themselves(create_member):
    member = create_member()

    assert get_error(member.client.patch(member.path, json={"role": "admin"})) == (403, "manager_required")


@pytest.mark.parametrize("role", ["admin", "member"])
def test_non_owner_can_leave(create_member, role):
    member = create_member(role)

    assert member.client.delete(member.path).status_code == 204
    assert member.client.get("/homes").json["items"] == []


def test_owner_can_neither_leave_nor_demote_themselves(create_member):
    owner = create_member("owner")

    assert get_error(owner.client.delete(owner.path)) == (409, "transfer_required")
    assert get_error(owner.client.patch(owner.path, json={"role": "admin"})) == (409, "transfer_required")


def test_membership_of_another_home_is_not_found(factory, create_member):
    other_owner = factory.create_user()
    factory.create_home(other_owner)

    assert factory.create_client(other_owner).delete(create_member().path).status_code == 404


def test_revoked_membership_cannot_be_edited(owner_client, create_member):
    response = owner_client.patch(create_member(status="revoked").path, json={"role": "admin"})

    assert response.status_code == 404


def test_transfer_makes_the_previous_owner_an_admin(owner_client, create_member):
    admin = create_member("admin")

    response = owner_client.post(f"{admin.path}/transfer-ownership")

    (home,) = owner_client.get("/homes").json["items"]
    assert (response.json["role"], home["role"], home["ownerId"]) == ("owner", "admin", str(admin.user.id))


@pytest.mark.parametrize(
    ("actor_role", "target_fields", "expected_error"),
    [
        ("owner", {"role": "member"}, (409, "admin_required")),
        ("owner", {"role": "owner"}, (409, "admin_required")),
        ("owner", {"role": "admin", "status": "revoked"}, (404, "not_found")),
        ("admin", {"role": "admin"}, (403, "owner_required")),
    ],
)
def test_transfer_needs_the_owner_and_an_active_admin(
    create_member, actor_role, target_fields, expected_error
):
    actor, target = create_member(actor_role), create_member(**target_fields)

    assert get_error(actor.client.post(f"{target.path}/transfer-ownership")) == expected_error
