import pytest


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b"[" * 5000, b'{"name": "\\ud800"}', b'{"name": NaN}'], ids=len
)
def test_malformed_json_returns_422(owner_client, body):
    response = owner_client.post("/homes", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_json")


def test_body_over_64_kib_returns_413(owner_client):
    response = owner_client.post("/homes", json={"name": "x" * 65_536})

    assert (response.status_code, response.json["code"]) == (413, "body_too_large")


def test_validation_error_names_each_field(owner_client):
    response = owner_client.post("/homes", json={"name": "x" * 41})

    assert response.json["fields"] == {"name": "Use at most 40 characters", "timeZone": "This is required"}


def test_invalid_optional_field_gets_the_message_of_its_type(owner_client, home):
    response = owner_client.patch(f"/homes/{home.id}", json={"name": "x" * 41, "timeZone": "Mars"})

    assert response.json["fields"] == {
        "name": "Use at most 40 characters",
        "timeZone": "Choose a time zone such as Europe/Berlin",
    }


@pytest.mark.parametrize("path", ["/unknown", "/devices/not-a-uuid"])
def test_unknown_path_returns_the_error_format(owner_client, path):
    response = owner_client.get(path)

    assert (response.status_code, sorted(response.json)) == (404, ["code", "message"])
