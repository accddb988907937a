"""Reads memberships on behalf of a user."""

from typing import get_args
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight import permissions
from porchlight.auth.models import User
from porchlight.errors import NotFoundError
from porchlight.members.locking import require_membership_for_update
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership, Role
from porchlight.members.schemas import MembershipResponse


def require_actor_and_target(
    session: Session, user_id: UUID, membership_id: UUID, *, for_update: bool = False
) -> tuple[Membership, Membership]:
    """Return the user's membership and the active membership `membership_id` of the same home."""
    query = select(Membership).where(Membership.id == membership_id, IS_ACTIVE_MEMBERSHIP)
    if home_id := session.scalar(query.with_only_columns(Membership.home_id)):
        require_actor = require_membership_for_update if for_update else permissions.require_membership
        actor = require_actor(session, user_id, home_id, "member")
        if target := session.scalar(query):
            return actor, target
    raise NotFoundError("member")


def list_memberships(session: Session, actor: Membership) -> list[MembershipResponse]:
    rows = session.execute(
        select(Membership, User)
        .join(User)
        .where(Membership.home_id == actor.home_id, IS_ACTIVE_MEMBERSHIP)
        .order_by(Membership.created_at, Membership.id)
    )
    items = [_build_response(actor, membership, user) for membership, user in rows]
    return sorted(items, key=lambda item: get_args(Role).index(item.role))


def serialize_membership(session: Session, actor: Membership, target: Membership) -> MembershipResponse:
    return _build_response(actor, target, session.get_one(User, target.user_id))


def _build_response(actor: Membership, target: Membership, user: User) -> MembershipResponse:
    return MembershipResponse(
        id=target.id,
        home_id=target.home_id,
        user_id=target.user_id,
        display_name=user.display_name,
        role=target.role,
        granted_lock_ids=target.granted_lock_ids,
        access_start=target.access_start,
        access_end=target.access_end,
        status=target.status,
        created_at=target.created_at,
        can_edit=permissions.can_edit_membership(actor, target),
        can_revoke=permissions.can_revoke_membership(actor, target),
        can_transfer_ownership=permissions.can_transfer_ownership(actor, target),
    )
