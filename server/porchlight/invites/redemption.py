"""Exchanges an invite code for a membership."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.auth.locking import lock_account
from porchlight.clock import get_current_time
from porchlight.context import ServerContext
from porchlight.errors import ApiError, ConflictError
from porchlight.homes.models import Home
from porchlight.invites.codes import hash_code
from porchlight.invites.models import Invite
from porchlight.members.locking import lock_home_access
from porchlight.members.models import Membership
from porchlight.members.service import publish_access_change
from porchlight.phone_messages import publish_home_change
from porchlight.rate_limits.service import RateLimit, count_attempt, refund_attempt

INVITE_GUESS_LIMIT = RateLimit("invite-guess", timedelta(hours=1), max_per_account=10, max_per_address=30)


class UnknownInviteError(ApiError):
    status = 404

    def __init__(self) -> None:
        super().__init__("invite_not_found", "No invite has this code. Check it and try again.")


def redeem_invite(
    session: Session, context: ServerContext, user_id: UUID, code: str, client_address: str
) -> Membership:
    """Only an unknown `code` counts as a guess. A refused invite stays usable by someone else."""
    counter_keys = count_attempt(session, context, INVITE_GUESS_LIMIT, str(user_id), client_address)
    invite = session.scalar(select(Invite).filter_by(code_hash=hash_code(context.keyring, code)))
    if invite is None:
        session.commit()
        raise UnknownInviteError
    refund_attempt(session, counter_keys)

    lock_account(session, user_id)
    lock_home_access(session, invite.home_id)
    session.refresh(invite)
    _require_redeemable(session, invite, user_id)

    invite.used_by = user_id
    membership = Membership(home_id=invite.home_id, user_id=user_id, role=invite.role)
    session.add(membership)
    session.flush()
    publish_access_change(session, membership)
    publish_home_change(session, invite.home_id, "invites")
    return membership


def _require_redeemable(session: Session, invite: Invite, user_id: UUID) -> None:
    memberships = session.scalars(select(Membership).filter_by(home_id=invite.home_id, user_id=user_id)).all()
    if any(membership.status == "active" for membership in memberships):
        raise ConflictError("already_member", "You are already a member of this home.")
    if invite.used_by is not None:
        raise ConflictError("invite_used", "This code has already been used. Ask for a new one.")
    if invite.cancelled_at is not None or session.get_one(Home, invite.home_id).deleted_at is not None:
        raise ConflictError("invite_cancelled", "This invite was cancelled. Ask for a new one.")
    if invite.expires_at <= get_current_time():
        raise ConflictError("invite_expired", "This code has expired. Ask for a new one.")
    if any(
        membership.revoked_at and membership.revoked_at >= invite.created_at for membership in memberships
    ):
        raise ConflictError(
            "invite_predates_revocation", "This code is from before you left the home. Ask for a new one."
        )
