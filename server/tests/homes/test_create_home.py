import pytest


def create_home(client, name="Flat", time_zone="Europe/Berlin"):
    return client.post("/homes", json={"name": name, "timeZone": time_zone})


def test_creator_owns_the_home(owner, owner_client):
    create_home(owner_client)

    (home,) = owner_client.get("/homes").json["items"]
    assert (home["name"], home["ownerId"], home["role"]) == ("Flat", str(owner.id), "owner")


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Beach   house ", "Beach house"),
        ("Cafe\u0301", "Café"),
        ("🏠" * 40, "🏠" * 40),
        ("'; --", "'; --"),
        ("\ufeff\u200b Flat\u200e", "Flat"),
        ("👩\u200d🍳 ❤\ufe0f", "👩\u200d🍳 ❤\ufe0f"),
    ],
)
def test_name_is_normalized(owner_client, typed_name, expected_name):
    assert create_home(owner_client, typed_name).json["name"] == expected_name


@pytest.mark.parametrize(
    "name", ["", "   ", "\u200b", "\u3164", "\u2800 \ufe0f", "x" * 41, "a\x00b", 7, None]
)
def test_invalid_name_returns_422(owner_client, name):
    assert list(create_home(owner_client, name).json["fields"]) == ["name"]


@pytest.mark.parametrize(
    ("typed_zone", "expected_zone"),
    [("Asia/Calcutta", "Asia/Calcutta"), (" america/new york ", "America/New_York"), ("\u200eUTC", "UTC")],
)
def test_time_zone_is_normalized(owner_client, typed_zone, expected_zone):
    assert create_home(owner_client, time_zone=typed_zone).json["timeZone"] == expected_zone


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../etc/passwd", "localtime", "Europe"])
def test_unknown_time_zone_returns_422(owner_client, time_zone):
    assert list(create_home(owner_client, time_zone=time_zone).json["fields"]) == ["timeZone"]


def test_revoked_member_does_not_see_the_home(factory, home):
    client = factory.create_client(factory.create_member(home, status="revoked"))

    assert client.get("/homes").json == {"items": []}


REPEATABLE_BODY = {"name": "Cabin", "timeZone": "UTC", "requestId": "first"}


def test_repeated_request_returns_the_first_home(owner_client):
    first_home = owner_client.post("/homes", json=REPEATABLE_BODY).json

    assert owner_client.post("/homes", json=REPEATABLE_BODY).json == first_home
    assert owner_client.get("/homes").json["items"] == [first_home]


def test_same_request_id_of_another_user_creates_another_home(factory, owner_client):
    first_home = owner_client.post("/homes", json=REPEATABLE_BODY).json

    response = factory.create_client(factory.create_user()).post("/homes", json=REPEATABLE_BODY)

    assert response.json["id"] != first_home["id"]


def test_repeated_request_does_not_restore_a_deleted_home(owner_client):
    home_id = owner_client.post("/homes", json=REPEATABLE_BODY).json["id"]
    owner_client.delete(f"/homes/{home_id}")

    assert owner_client.post("/homes", json=REPEATABLE_BODY).status_code == 404
