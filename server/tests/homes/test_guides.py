def list_completed_guides(client):
    return [item["guide"] for item in client.get("/me/guides").json["items"] if item["completed"]]


def test_new_account_has_completed_no_guide(owner_client):
    expected_items = [{"guide": guide, "completed": False} for guide in ("bind", "room", "timer")]

    assert owner_client.get("/me/guides").json["items"] == expected_items


def test_completion_can_be_repeated(owner_client):
    owner_client.post("/me/guides/room/complete")

    assert owner_client.post("/me/guides/room/complete").json == {"guide": "room", "completed": True}


def test_progress_belongs_to_the_account(factory, owner, owner_client):
    owner_client.post("/me/guides/bind/complete")

    assert list_completed_guides(factory.create_client(owner)) == ["bind"]
    assert list_completed_guides(factory.create_client(factory.create_user())) == []


def test_reset_affects_only_that_account(factory, owner_client):
    other_client = factory.create_client(factory.create_user())
    for client in (owner_client, other_client):
        client.post("/me/guides/timer/complete")

    owner_client.delete("/me/guides")

    assert list_completed_guides(owner_client) == []
    assert list_completed_guides(other_client) == ["timer"]


def test_unknown_guide_returns_422(owner_client):
    assert list(owner_client.post("/me/guides/tour/complete").json["fields"]) == ["guide"]
