"""Stores the tokens with which a vendor's PushSender addresses phones."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.auth.models import AuthSession
from porchlight.crypto import hash_token
from porchlight.errors import UnauthorizedError
from porchlight.notifications.models import PushToken


def register_token(session: Session, session_token: str, push_token: str) -> None:
    """Make `push_token` the session's only push token, taking it from any earlier session of the phone."""
    auth_session_id = session.scalar(
        select(AuthSession.id).filter_by(token_hash=hash_token(session_token)).with_for_update(key_share=True)
    )
    if auth_session_id is None:
        raise UnauthorizedError
    session.execute(delete(PushToken).filter_by(auth_session_id=auth_session_id))
    session.execute(
        insert(PushToken)
        .values(token=push_token, auth_session_id=auth_session_id)
        .on_conflict_do_update(index_elements=[PushToken.token], set_={"auth_session_id": auth_session_id})
    )
