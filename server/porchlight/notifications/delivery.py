"""Sends stored alerts. Rows are claimed and committed first, so no lock is held while a sender runs."""

import logging
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.clock import get_current_time
from porchlight.context import ServerContext
from porchlight.homes.models import Home
from porchlight.mail import MailError
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.notifications.models import Alert

PUSH_BATCH_SIZE = 500
# A notification reads as current, so an older alert appears only in the inbox.
MAX_PUSH_AGE = timedelta(minutes=5)
MAIL_RETRY_DELAY = timedelta(minutes=1)
# By then the next day's alert has replaced it.
MAX_MAIL_AGE = timedelta(days=1)

MAIL_BODY = """{title} at {home_name}.

{body}

You get this e-mail once a day while the battery is low.
To stop it, open Porchlight and turn off Low battery under Me > Notifications.
"""

_CLAIM_QUERY = (
    select(Alert, IS_ACTIVE_MEMBERSHIP)
    .join(Membership, Membership.id == Alert.membership_id)
    .with_for_update(of=Alert, skip_locked=True)
)

logger = logging.getLogger(__name__)


def send_pending_pushes(session: Session, context: ServerContext) -> None:
    """Hand each alert to the push sender at most once."""
    query = _CLAIM_QUERY.where(Alert.is_push_pending).order_by(Alert.created_at).limit(PUSH_BATCH_SIZE)
    rows = session.execute(query).all()
    for alert, _ in rows:
        alert.is_push_pending = False
    session.commit()
    for alert, is_member in rows:
        if is_member and get_current_time() - alert.created_at <= MAX_PUSH_AGE:
            try:
                context.push_sender.send(alert.user_id, alert.title, alert.body)
            except Exception:
                logger.exception("Push for alert %s was not sent", alert.id)


def send_pending_mail(session: Session, context: ServerContext) -> None:
    """E-mail the alerts that are due. A failure ends the run, and its alert is retried later."""
    try:
        while _send_next_mail(session, context):
            session.commit()
    except MailError as error:
        logger.warning("Alert e-mail was not sent and is retried in %s: %s", MAIL_RETRY_DELAY, error)


def _send_next_mail(session: Session, context: ServerContext) -> bool:
    """Return False if no alert is due."""
    now = get_current_time()
    row = session.execute(
        _CLAIM_QUERY.add_columns(User.email, Home.name)
        .join(User, User.id == Membership.user_id)
        .join(Home, Home.id == Membership.home_id)
        .where(Alert.mail_due_at <= now)
        .order_by(Alert.mail_due_at)
        .limit(1)
    ).one_or_none()
    if row is None:
        return False
    alert, is_member, email, home_name = row
    if is_member and now - alert.created_at < MAX_MAIL_AGE:
        alert.mail_due_at = now + MAIL_RETRY_DELAY
        session.commit()
        body = MAIL_BODY.format(title=alert.title, body=alert.body, home_name=home_name)
        context.mail_sender.send(email, alert.title, body)
    session.execute(update(Alert).filter_by(id=alert.id).values(mail_due_at=None))
    return True
