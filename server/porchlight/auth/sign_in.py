"""Sign-in by e-mailed code."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.auth.models import SignInCode, User
from porchlight.auth.schemas import CODE_LENGTH, MAX_DISPLAY_NAME_LENGTH
from porchlight.clock import get_current_time
from porchlight.context import ServerContext
from porchlight.errors import InvalidFieldError, UnavailableError
from porchlight.mail import InvalidRecipientError, MailError
from porchlight.rate_limits.service import RateLimit, count_attempt, refund_attempt

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
CODE_REQUEST_LIMIT = RateLimit("code-request", timedelta(minutes=15), max_per_account=5, max_per_address=30)
FAILED_SIGN_IN_LIMIT = RateLimit("failed-sign-in", timedelta(hours=1), max_per_account=10, max_per_address=50)

MAIL_SUBJECT = "Your Porchlight sign-in code"
MAIL_BODY = """Your Porchlight code is {code}

It works once, for 10 minutes. Never share it: it gives access to your doors.
If you did not ask for it, you can ignore this e-mail.
"""

logger = logging.getLogger(__name__)


def send_sign_in_code(session: Session, context: ServerContext, email: str, client_address: str) -> None:
    """E-mail a code that replaces the previous one. Known and unknown addresses are treated alike."""
    counter_keys = count_attempt(session, context, CODE_REQUEST_LIMIT, email, client_address)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # Release the connection and the row locks before the SMTP exchange.
    session.commit()
    try:
        context.mail_sender.send(email, MAIL_SUBJECT, MAIL_BODY.format(code=code))
    except InvalidRecipientError:
        message = "We could not send e-mail to this address. Check it, or use another."
        raise InvalidFieldError("email", message, "email_undeliverable") from None
    except MailError as error:
        logger.error("Sign-in code was not sent: %s", error)
        refund_attempt(session, counter_keys)
        session.commit()
        raise UnavailableError("mail_unavailable", "We could not send the e-mail. Try again soon.") from None
    # Stored last, so that a failed request leaves the previous code valid.
    _store_code(session, email, _hash_code(context, email, code))


def verify_sign_in_code(
    session: Session, context: ServerContext, email: str, code: str, client_address: str
) -> User:
    """Consume the code and return the address's user, who is created on the first sign-in."""
    counter_keys = count_attempt(session, context, FAILED_SIGN_IN_LIMIT, email, client_address)
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or not _is_usable(stored_code):
        session.commit()
        raise InvalidFieldError("code", "This code no longer works. Ask for a new one.", "code_expired")
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(context, email, code)):
        stored_code.failed_attempt_count += 1
        session.commit()
        raise InvalidFieldError("code", "That code is not right. Check the latest e-mail.", "wrong_code")
    session.delete(stored_code)
    refund_attempt(session, counter_keys)
    return session.scalar(select(User).filter_by(email=email)) or _create_user(session, email)


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))


def _store_code(session: Session, email: str, code_hash: str) -> None:
    expires_at = get_current_time() + CODE_LIFETIME
    values = {"code_hash": code_hash, "failed_attempt_count": 0, "expires_at": expires_at}
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


def _is_usable(code: SignInCode) -> bool:
    return code.expires_at > get_current_time() and code.failed_attempt_count < MAX_ATTEMPTS_PER_CODE


def _hash_code(context: ServerContext, email: str, code: str) -> str:
    return context.keyring.hash_secret(f"sign-in-code:{email}", code)


def _create_user(session: Session, email: str) -> User:
    local_part = email.rpartition("@")[0]
    user = User(email=email, display_name=local_part[:MAX_DISPLAY_NAME_LENGTH], needs_name=True)
    session.add(user)
    session.flush()
    return user
