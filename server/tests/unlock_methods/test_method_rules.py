"""What `POST /devices/:id/methods` accepts and refuses."""

from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.simulator.device import LOCK_CAPABILITIES
from porchlight.commands.models import Command
from porchlight.unlock_methods import routes
from porchlight.unlock_methods.creation import hash_password
from porchlight.unlock_methods.models import UnlockMethod
from tests.unlock_methods.support import PASSWORD, MethodClient, list_command_types


def set_capabilities(session, lock, **fields):
    lock.capabilities = LOCK_CAPABILITIES.model_copy(update=fields).model_dump()
    session.commit()


def test_new_method_is_pending_and_records_its_creator(session, methods, owner, member, membership):
    method = methods.create_method(holder=member, label="  Maya's   code ")

    assert (method["status"], method["label"], method["holderName"]) == ("pending", "Maya's code", "Maya")
    assert session.scalar(select(UnlockMethod.created_by_user_id)) == owner.id
    assert list_command_types(session) == ["add_method"]


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"password": "12345"}, "password"),
        ({"password": "12345678901"}, "password"),
        ({"password": "12345a"}, "password"),
        ({"password": "123456\0"}, "password"),
        ({"password": 123456}, "password"),
        ({"password": None}, "password"),
        ({"kind": "card", "password": "123456"}, "password"),
        ({"kind": "face"}, "kind"),
        ({"label": " "}, "label"),
        ({"label": "a\0"}, "label"),
        ({"label": "a" * 31}, "label"),
        ({"holderUserId": "Maya"}, "holderUserId"),
    ],
)
def test_invalid_input_names_its_field(session, methods, fields, invalid_field):
    response = methods.post_method(**fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [invalid_field])
    assert list_command_types(session) == []


@pytest.mark.parametrize("typed_password", [PASSWORD, " 012 345 ", "012-345", "\uff1012345"])
def test_duplicate_password_is_refused_without_naming_its_holder(session, methods, owner, typed_password):
    methods.create_method(holder=owner)

    response = methods.post_method(password=typed_password)

    assert response.status_code == 409
    assert response.json["fields"] == {"password": "This password is already on this lock"}
    assert list_command_types(session) == ["add_method"]


def test_leading_zero_makes_a_different_password(methods):
    methods.create_method(password="012345")

    assert methods.post_method(password="0012345").status_code == 201


def test_same_password_on_another_lock_has_another_hash(session, factory, home, owner_client, methods):
    methods.create_method()
    MethodClient(owner_client, factory.create_lock(home)).create_method()

    assert len(set(session.scalars(select(UnlockMethod.password_hash)))) == 2


def test_password_is_encrypted_and_erased_when_its_command_ends(session, methods):
    response = methods.post_method(password="9081726354")
    message_query = select(Command.encrypted_message).filter_by(type="add_method")
    assert "9081726354" not in response.text + session.scalar(message_query)

    methods.delete_method(response.json["id"])

    assert session.scalar(message_query) is None


def test_slot_and_password_stay_reserved_until_the_removal_is_confirmed(factory, context, lock, methods):
    method = factory.create_method(lock, password_hash=hash_password(context.keyring, lock.id, PASSWORD))

    methods.delete_method(method.id)

    assert methods.post_method().json["code"] == "duplicate_password"
    assert methods.create_method(password="777777")["slot"] == 2


def test_offline_lock_gets_no_command(session, lock, methods):
    lock.online = False
    session.commit()

    response = methods.post_method()

    assert (response.status_code, response.json["code"]) == (409, "offline")
    assert list_command_types(session) == []


def test_lock_has_one_enrollment_at_a_time_but_accepts_a_password(session, methods):
    methods.create_method("fingerprint")

    assert methods.post_method("card").json["code"] == "enrollment_in_progress"
    assert list_command_types(session) == ["add_method"]
    assert methods.post_method("password").status_code == 201


def test_limits_are_the_narrower_of_the_specification_and_the_lock(session, factory, lock, methods):
    set_capabilities(
        session,
        lock,
        method_kinds=["password", "card"],
        local_enrollment_kinds=["card"],
        method_capacity=250,
        min_password_length=4,
        max_password_length=8,
    )
    factory.create_method(lock)

    assert methods.get_list()["limits"] == {
        "kinds": ["password", "card"],
        "localEnrollmentKinds": ["card"],
        "capacity": 100,
        "usedCount": 1,
        "minPasswordLength": 6,
        "maxPasswordLength": 8,
    }


@pytest.mark.parametrize(
    ("capabilities", "expected_message"),
    [
        ({"min_password_length": 7, "max_password_length": 8}, "Use 7 to 8 digits"),
        ({"min_password_length": 8, "max_password_length": 8}, "Use 8 digits"),
        ({"min_password_length": 4, "max_password_length": 4}, "This lock doesn't offer passwords"),
        ({"method_kinds": ["card"]}, "This lock doesn't offer passwords"),
        ({"method_capacity": 2}, "This lock holds at most 2 unlock methods. Delete one first."),
    ],
)
def test_locks_own_limit_is_enforced(session, factory, lock, methods, capabilities, expected_message):
    set_capabilities(session, lock, **capabilities)
    factory.create_method(lock, slot=1)
    factory.create_method(lock, slot=2, is_external=True)

    assert methods.post_method().json["message"] == expected_message
    assert list_command_types(session) == []


def test_search_for_a_password_is_rate_limited(session, methods, lock, monkeypatch):
    monkeypatch.setattr(routes, "PASSWORD_LIMIT", replace(routes.PASSWORD_LIMIT, max_per_account=3))
    methods.create_method()
    lock.online = False
    session.commit()

    codes = [methods.post_method(password=guess).json["code"] for guess in ("111111", "222222", PASSWORD)]

    assert codes == ["offline", "offline", "rate_limited"]
    assert list_command_types(session) == ["add_method"]
