"""Creates, lists and cancels invites. For a change, the caller holds `lock_home_access`."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.crypto import Keyring
from porchlight.errors import ConflictError, NotFoundError
from porchlight.invites import codes
from porchlight.invites.models import Invite
from porchlight.invites.schemas import InviteResponse
from porchlight.members.locking import require_membership_for_update
from porchlight.members.models import AssignableRole, Membership
from porchlight.permissions import can_issue_invites, can_read_invite_code
from porchlight.phone_messages import publish_home_change

INVITE_LIFETIME = timedelta(hours=48)


def create_invite(session: Session, keyring: Keyring, creator: Membership, role: AssignableRole) -> Invite:
    invite = None
    while invite is None:
        code = codes.generate_code()
        invite = session.scalar(
            insert(Invite)
            .values(
                home_id=creator.home_id,
                code_hash=codes.hash_code(keyring, code),
                encrypted_code=keyring.encrypt_text(code),
                role=role,
                created_by=creator.user_id,
                expires_at=get_current_time() + INVITE_LIFETIME,
            )
            .on_conflict_do_nothing(index_elements=[Invite.code_hash])
            .returning(Invite)
        )
    publish_home_change(session, creator.home_id, "invites")
    return invite


def list_pending_invites(session: Session, home_id: UUID) -> Sequence[Invite]:
    return session.scalars(
        select(Invite)
        .filter_by(home_id=home_id, used_by=None, cancelled_at=None)
        .where(Invite.expires_at > get_current_time())
        .order_by(Invite.created_at.desc(), Invite.id.desc())
    ).all()


def require_invite_for_update(session: Session, user_id: UUID, invite_id: UUID) -> tuple[Invite, Membership]:
    """Return an invite of one of the user's homes, with the user's membership of that home."""
    home_id = session.scalar(select(Invite.home_id).filter_by(id=invite_id))
    if home_id is None:
        raise NotFoundError("invite")
    actor = require_membership_for_update(session, user_id, home_id, "invite")
    return session.get_one(Invite, invite_id), actor


def cancel_invite(session: Session, invite: Invite) -> None:
    if invite.used_by is not None:
        raise ConflictError("invite_used", "Someone has already joined with this invite")
    invite.cancelled_at = invite.cancelled_at or get_current_time()
    publish_home_change(session, invite.home_id, "invites")


def cancel_unauthorized_invites(session: Session, creator: Membership) -> None:
    """Cancel the invites of a demoted or revoked `creator`. A later promotion does not restore them."""
    if can_issue_invites(creator):
        return
    for invite in list_pending_invites(session, creator.home_id):
        if invite.created_by == creator.user_id:
            cancel_invite(session, invite)


def serialize_invite(keyring: Keyring, actor: Membership, invite: Invite) -> InviteResponse:
    return InviteResponse(
        id=invite.id,
        code=_decrypt_code(keyring, invite) if can_read_invite_code(actor, invite) else None,
        home_id=invite.home_id,
        role=invite.role,
        created_by=invite.created_by,
        expires_at=invite.expires_at,
        used_by=invite.used_by,
    )


def _decrypt_code(keyring: Keyring, invite: Invite) -> str | None:
    """Return None for an invite from before a change of SECRET_KEY."""
    try:
        return keyring.decrypt_text(invite.encrypted_code)
    except InvalidToken:
        return None
