import pytest

from porchlight.phone_messages import publish_home_change
from tests.members.support import get_error


@pytest.fixture
def admin(create_member):
    return create_member("admin")


def get_statuses(session, *rows):
    session.expire_all()
    return [row.status for row in rows]


def test_revoked_admin_cannot_unlock(live_system, owner_client, admin):
    lock = live_system.add_lock()

    owner_client.delete(admin.path)

    assert admin.client.post(f"/devices/{lock.id}/unlock").status_code == 404
    assert "unlock" not in live_system.get_received_commands(lock)


def test_open_socket_gets_the_removal_and_nothing_more(
    live_system, session, factory, home, owner_client, admin
):
    other_home = factory.create_home(admin.user)
    phone = live_system.connect_phone(admin.client.token)

    owner_client.delete(admin.path)
    publish_home_change(session, home.id, "rooms")
    publish_home_change(session, other_home.id, "rooms")
    session.commit()

    assert phone.receive_message() == {"type": "home.removed", "homeId": str(home.id), "data": None}
    assert phone.receive_message()["homeId"] == str(other_home.id)


def test_revocation_deletes_held_methods_in_that_home_only(session, factory, owner_client, admin, lock):
    method = factory.create_method(lock, admin.user)
    other_method = factory.create_method(factory.create_lock(factory.create_home(admin.user)), admin.user)

    owner_client.delete(admin.path)

    assert get_statuses(session, method, other_method) == ["deleted", "active"]


def test_leaving_deletes_held_methods(session, factory, admin, lock):
    method = factory.create_method(lock, admin.user)

    admin.client.delete(admin.path)

    assert get_statuses(session, method, admin.membership) == ["deleted", "revoked"]


def test_method_list_separates_held_methods_from_created_passwords(factory, owner, owner_client, admin, lock):
    creator = {"created_by_user_id": admin.user.id}
    factory.create_method(lock, admin.user, label="Own", **creator)
    factory.create_method(lock, label="Cleaner", slot=2, **creator)
    factory.create_method(lock, owner, label="For Alex", slot=3, **creator)
    factory.create_method(lock, kind="fingerprint", slot=4, **creator)
    factory.create_method(lock, status="deleted", slot=5, **creator)
    factory.create_method(lock, slot=6, created_by_user_id=owner.id)
    factory.create_method(factory.create_lock(factory.create_home(admin.user)), **creator)

    response = owner_client.get(f"{admin.path}/methods")

    labels = {name: [method["label"] for method in methods] for name, methods in response.json.items()}
    assert labels == {"heldMethods": ["Own"], "createdPasswords": ["Cleaner", "For Alex"]}


def test_member_sees_only_their_own_methods(factory, create_member, admin, lock):
    member = create_member()
    factory.create_method(lock, created_by_user_id=member.user.id)

    assert member.client.get(f"{member.path}/methods").json["createdPasswords"] == []
    assert member.client.get(f"{admin.path}/methods").status_code == 403


def test_only_selected_passwords_are_deleted(session, factory, owner_client, admin, lock):
    selected, kept = (
        factory.create_method(lock, slot=slot, created_by_user_id=admin.user.id) for slot in (1, 2)
    )

    owner_client.delete(admin.path, json={"deleteMethodIds": [selected.id]})

    assert get_statuses(session, selected, kept, admin.membership) == ["deleted", "active", "revoked"]


def test_selected_password_that_is_already_deleted_is_ignored(factory, owner_client, admin, lock):
    password = factory.create_method(lock, status="deleted", created_by_user_id=admin.user.id)

    assert owner_client.delete(admin.path, json={"deleteMethodIds": [password.id]}).status_code == 204


def test_invalid_selection_changes_nothing(session, factory, owner_client, admin, lock):
    password = factory.create_method(lock, created_by_user_id=admin.user.id)
    other_lock = factory.create_lock(factory.create_home(admin.user))
    other_password = factory.create_method(other_lock, created_by_user_id=admin.user.id)

    response = owner_client.delete(admin.path, json={"deleteMethodIds": [password.id, other_password.id]})

    assert (response.status_code, list(response.json["fields"])) == (422, ["deleteMethodIds"])
    assert get_statuses(session, password, other_password, admin.membership) == ["active"] * 3


def test_leaving_admin_cannot_delete_the_owners_password(session, factory, owner, admin, lock):
    password = factory.create_method(lock, owner, created_by_user_id=admin.user.id)

    response = admin.client.delete(admin.path, json={"deleteMethodIds": [password.id]})

    assert get_error(response) == (403, "owner_required")
    assert get_statuses(session, password) == ["active"]
