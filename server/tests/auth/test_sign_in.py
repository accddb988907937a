from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from porchlight.auth.models import SignInCode
from porchlight.clock import get_current_time
from porchlight.mail import InvalidRecipientError, MailError
from tests.support.mail import extract_sign_in_code

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(anonymous_client, mail_sender):
    def request_code(email=EMAIL):
        assert anonymous_client.post("/auth/code", json={"email": email}).status_code == 200
        return extract_sign_in_code(mail_sender.list_messages()[-1]["body"])

    return request_code


@pytest.fixture
def verify_code(app):
    return lambda code, email=EMAIL: app.test_client().post(
        "/auth/verify", json={"email": email, "code": code}
    )


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_returns_a_working_token(anonymous_client, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_new_account_needs_a_name(request_code, verify_code):
    assert verify_code(request_code()).json["user"]["needsName"] is True


@pytest.mark.parametrize(
    "typed_email",
    [" Ana@Example.COM ", "\u202aana@example.com\u202c", "\uff41na@example.com", "ana\uff20example\uff0ecom"],
)
def test_equivalent_email_reaches_the_same_account(factory, request_code, verify_code, typed_email):
    user = factory.create_user(email=EMAIL)

    response = verify_code(request_code(typed_email), "ANA@example.com")

    assert response.json["user"]["id"] == str(user.id)


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}\u00a0{}\n", "{}\u2013{}"])
def test_code_is_accepted_with_separators(request_code, verify_code, template):
    code = request_code()

    assert verify_code(template.format(code[:3], code[3:])).status_code == 200


def test_reply_is_identical_for_known_and_unknown_addresses(anonymous_client, owner):
    known = anonymous_client.post("/auth/code", json={"email": owner.email})
    unknown = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(verify_code, [request_code()] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert verify_code(code).json["code"] == "code_expired"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(request_code, verify_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(create_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_resending_does_not_reset_the_failed_attempt_limit(request_code, verify_code):
    for _ in range(2):
        wrong_code = create_wrong_code(request_code())
        for _ in range(5):
            verify_code(wrong_code)

    assert verify_code(request_code()).status_code == 429


def test_sixth_code_request_for_an_account_returns_429(anonymous_client):
    statuses = [anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_code_request_limit_ends_with_its_window(anonymous_client, request_code, time_machine):
    for _ in range(5):
        request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code == 200


def test_forwarded_header_does_not_evade_the_address_limit(anonymous_client):
    responses = [
        anonymous_client.post(
            "/auth/code",
            json={"email": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(31)
    ]

    assert [response.status_code for response in responses] == [200] * 30 + [429]


def test_code_is_stored_as_a_keyed_hash(session, context, request_code):
    code = request_code()

    expected_hash = context.keyring.hash_secret(f"sign-in-code:{EMAIL}", code)
    assert session.scalar(select(SignInCode.code_hash)) == expected_hash


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@",
        "ana@example.com\nBcc: bo@example.com",
        "a\x00@b.com",
        "=?utf-8?q?a=0d=0ab?=@example.com",
    ],
)
def test_invalid_email_returns_422_for_that_field(anonymous_client, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_mail_failure_returns_503_without_using_up_the_limit(anonymous_client, mail_sender):
    mail_sender.send = Mock(side_effect=MailError)

    statuses = {anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code for _ in range(6)}

    assert statuses == {503}


def test_mail_failure_leaves_the_previous_code_valid(
    anonymous_client, mail_sender, request_code, verify_code
):
    code = request_code()
    mail_sender.send = Mock(side_effect=MailError)

    anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(code).status_code == 200


def test_undeliverable_address_returns_422_and_is_counted(anonymous_client, mail_sender):
    mail_sender.send = Mock(side_effect=InvalidRecipientError)

    responses = [anonymous_client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [422] * 5 + [429]
    assert list(responses[0].json["fields"]) == ["email"]
