"""Session tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from porchlight.auth.models import AuthSession, User
from porchlight.clock import get_current_time
from porchlight.crypto import generate_token, hash_token
from porchlight.errors import UnauthorizedError
from porchlight.pubsub import Channel, publish_notifications

SESSION_IDLE_LIFETIME = timedelta(days=90)
# last_used_at is written at most this often, which keeps most requests read-only.
LAST_USE_RESOLUTION = timedelta(hours=1)

_USER_QUERY = (
    select(User.id, AuthSession.last_used_at)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.token_hash == bindparam("token_hash"), User.deleted_at.is_(None))
)


def create_session_token(session: Session, user_id: UUID) -> str:
    token = generate_token()
    session.add(AuthSession(user_id=user_id, token_hash=hash_token(token), last_used_at=get_current_time()))
    return token


def authenticate_token(session: Session, token: str) -> UUID:
    """Return the token's user id or raise UnauthorizedError. Commits when it extends the session."""
    now = get_current_time()
    token_hash = hash_token(token)
    row = session.connection().execute(_USER_QUERY, {"token_hash": token_hash}).one_or_none()
    if row is None or now - row.last_used_at >= SESSION_IDLE_LIFETIME:
        raise UnauthorizedError
    user_id, last_used_at = row
    if now - last_used_at >= LAST_USE_RESOLUTION:
        session.execute(update(AuthSession).filter_by(token_hash=token_hash).values(last_used_at=now))
        session.commit()
    return user_id


def end_session(session: Session, token: str) -> None:
    _end_sessions(session, AuthSession.token_hash == hash_token(token))


def end_other_sessions(session: Session, user_id: UUID, current_token: str) -> int:
    """Return the number of sessions that ended."""
    is_other_session = AuthSession.token_hash != hash_token(current_token)
    return _end_sessions(session, (AuthSession.user_id == user_id) & is_other_session)


def end_all_sessions(session: Session, user_id: UUID) -> None:
    _end_sessions(session, AuthSession.user_id == user_id)


def delete_expired_sessions(session: Session) -> None:
    _end_sessions(session, AuthSession.last_used_at <= get_current_time() - SESSION_IDLE_LIFETIME)


def _end_sessions(session: Session, condition: ColumnElement[bool]) -> int:
    """Delete the matching sessions, close their sockets and return their number."""
    token_hashes = session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.token_hash)
    ).all()
    publish_notifications(session, Channel.SESSION_ENDED, [(token_hash, "") for token_hash in token_hashes])
    return len(token_hashes)
