from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from porchlight.homes.models import Home
from porchlight.homes.schemas import HomeResponse
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.permissions import can_manage_home
from porchlight.phone_messages import publish_home_change

_owner = aliased(Membership)
_HOMES_QUERY = (
    select(Home, Membership, _owner.user_id)
    .join(Membership, Membership.home_id == Home.id)
    .join(_owner, (_owner.home_id == Home.id) & (_owner.role == "owner"))
    .where(Membership.user_id == bindparam("user_id"), IS_ACTIVE_MEMBERSHIP)
    .order_by(Membership.created_at, Membership.id)
)


def list_homes(session: Session, user_id: UUID) -> list[HomeResponse]:
    rows = session.execute(_HOMES_QUERY, {"user_id": user_id})
    return [_serialize_home(home, membership, owner_id) for home, membership, owner_id in rows]


def create_home(session: Session, owner_id: UUID, name: str, time_zone: str) -> HomeResponse:
    home = Home(name=name, time_zone=time_zone)
    session.add(home)
    session.flush()
    membership = Membership(home_id=home.id, user_id=owner_id, role="owner")
    session.add(membership)
    publish_home_change(session, home.id, "home")
    return _serialize_home(home, membership, owner_id)


def _serialize_home(home: Home, membership: Membership, owner_id: UUID) -> HomeResponse:
    return HomeResponse(
        id=home.id,
        name=home.name,
        owner_id=owner_id,
        time_zone=home.time_zone,
        created_at=home.created_at,
        role=membership.role,
        can_manage=can_manage_home(membership),
        access_start=membership.access_start,
        access_end=membership.access_end,
    )
