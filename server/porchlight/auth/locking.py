"""Serializes a user's new memberships and the deletion of the account."""

from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.errors import UnauthorizedError


def lock_account(session: Session, user_id: UUID) -> None:
    """Lock the user's row, before any home's. Raises UnauthorizedError if the account is deleted by then."""
    user = session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user.deleted_at is not None:
        raise UnauthorizedError
