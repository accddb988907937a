import pytest
from sqlalchemy import select

from porchlight.members.models import Membership
from tests.members.support import SignedInMember


@pytest.fixture
def create_member(factory, session, home, owner, owner_client):
    """Return a new member of `home`, or its existing owner for the role `owner`."""

    def create_member(role="member", **fields):
        if role == "owner":
            membership = session.scalar(select(Membership).filter_by(home_id=home.id, user_id=owner.id))
            return SignedInMember(owner, membership, owner_client)
        user = factory.create_user()
        membership = factory.create_membership(home, user, role, **fields)
        return SignedInMember(user, membership, factory.create_client(user))

    return create_member


@pytest.fixture
def lock(factory, home):
    return factory.create_lock(home)


@pytest.fixture
def list_members(owner_client, home):
    return lambda client=owner_client: client.get(f"/homes/{home.id}/members").json["items"]


@pytest.fixture
def create_invite(owner_client, home):
    def create_invite(client=owner_client, role="member"):
        response = client.post("/invites", json={"homeId": home.id, "role": role})
        assert response.status_code == 201
        return response.json

    return create_invite


@pytest.fixture
def invitee_client(factory):
    return factory.create_client(factory.create_user(display_name="Ana"))
