from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from porchlight.auth.locking import lock_account
from porchlight.clock import get_current_time
from porchlight.devices.service import remove_home_devices
from porchlight.errors import ConflictError, NotFoundError
from porchlight.homes.models import Home
from porchlight.homes.schemas import HomeResponse, UpdateHomeBody
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.members.revocation import revoke_membership
from porchlight.permissions import can_manage_home
from porchlight.phone_messages import publish_home_change
from porchlight.request_ids import derive_resource_id

MAX_OWNED_HOMES = 20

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


def create_home(
    session: Session, owner_id: UUID, name: str, time_zone: str, request_id: str | None = None
) -> HomeResponse:
    lock_account(session, owner_id)
    home_id = derive_resource_id(owner_id, request_id)
    if session.get(Home, home_id):
        return _get_created_home(session, owner_id, home_id)
    _enforce_home_limit(session, owner_id)
    home = Home(id=home_id, name=name, time_zone=time_zone)
    session.add(home)
    session.flush()
    membership = Membership(home_id=home.id, user_id=owner_id, role="owner")
    session.add(membership)
    publish_home_change(session, home.id, "home")
    return _serialize_home(home, membership, owner_id)


def update_home(session: Session, home: Home, membership: Membership, body: UpdateHomeBody) -> HomeResponse:
    home.name = body.name or home.name
    home.time_zone = body.time_zone or home.time_zone
    publish_home_change(session, home.id, "home")
    owner_id = session.scalars(select(Membership.user_id).filter_by(home_id=home.id, role="owner")).one()
    return _serialize_home(home, membership, owner_id)


def delete_home(session: Session, home: Home) -> None:
    """Soft-delete a locked home. Its gateway stays registered, because it must still unpair the devices."""
    home.deleted_at = get_current_time()
    remove_home_devices(session, home.id)
    memberships = select(Membership).where(Membership.home_id == home.id, IS_ACTIVE_MEMBERSHIP)
    for membership in session.scalars(memberships).all():
        revoke_membership(session, membership)


def _get_created_home(session: Session, user_id: UUID, home_id: UUID) -> HomeResponse:
    """The user may have left or deleted the home since the first request."""
    for home in list_homes(session, user_id):
        if home.id == home_id:
            return home
    raise NotFoundError("home")


def _enforce_home_limit(session: Session, owner_id: UUID) -> None:
    if sum(home.role == "owner" for home in list_homes(session, owner_id)) >= MAX_OWNED_HOMES:
        raise ConflictError(
            "home_limit_reached", f"You can own up to {MAX_OWNED_HOMES} homes. Delete one to create another."
        )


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
