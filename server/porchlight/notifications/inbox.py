"""A user's alerts from all of their current homes, newest first."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, tuple_, update
from sqlalchemy.orm import Session, aliased

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.notifications.models import Alert
from porchlight.notifications.schemas import AlertPageResponse, AlertResponse, AlertsChangedMessage
from porchlight.phone_messages import publish_to_user
from porchlight.unlock_events.models import UnlockEvent

RETENTION_PERIOD = timedelta(days=90)

_event = aliased(UnlockEvent, name="event")
_PAGE_QUERY = (
    select(Alert.id, Alert.device_id, Alert.kind, Alert.title, Alert.body, Alert.created_at, Alert.read_at)
    .add_columns(Membership.home_id, _event)
    .join_from(Alert, Membership)
    .outerjoin(_event, _event.id == Alert.event_id)
    .order_by(Alert.created_at.desc(), Alert.id.desc())
)


def read_page(session: Session, user_id: UUID, cursor: UUID | None, limit: int) -> AlertPageResponse:
    """`cursor` is the id of the previous page's last alert."""
    is_visible = _build_visibility_condition(user_id)
    query = _PAGE_QUERY.where(is_visible).limit(limit + 1)
    if cursor is not None:
        previous_alert = _require_alert(session, user_id, cursor)
        query = query.where(
            tuple_(Alert.created_at, Alert.id) < (previous_alert.created_at, previous_alert.id)
        )
    rows = session.execute(query).all()
    unread_count_query = select(func.count(Alert.id)).where(is_visible, Alert.read_at.is_(None))
    return AlertPageResponse(
        items=[AlertResponse.model_validate(row) for row in rows[:limit]],
        next_cursor=rows[limit - 1].id if len(rows) > limit else None,
        unread_count=session.execute(unread_count_query).scalar_one(),
    )


def mark_alert_read(session: Session, user_id: UUID, alert_id: UUID) -> None:
    _mark_read(session, user_id, Alert.id == _require_alert(session, user_id, alert_id).id)


def mark_alerts_read(session: Session, user_id: UUID, newest_alert_id: UUID) -> None:
    newest_alert = _require_alert(session, user_id, newest_alert_id)
    _mark_read(session, user_id, Alert.created_at <= newest_alert.created_at)


def delete_obsolete_alerts(session: Session) -> None:
    """Delete the alerts that are past the retention period, and those of former members."""
    is_expired = Alert.created_at <= get_current_time() - RETENTION_PERIOD
    session.execute(
        delete(Alert).where(Membership.id == Alert.membership_id, is_expired | ~IS_ACTIVE_MEMBERSHIP)
    )


def _build_visibility_condition(user_id: UUID) -> ColumnElement[bool]:
    membership_ids = select(Membership.id).where(Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
    return (Alert.user_id == user_id) & Alert.membership_id.in_(membership_ids.correlate(None))


def _require_alert(session: Session, user_id: UUID, alert_id: UUID) -> Alert:
    alert = session.get(Alert, alert_id)
    if alert is None or alert.user_id != user_id:
        raise NotFoundError("alert")
    return alert


def _mark_read(session: Session, user_id: UUID, condition: ColumnElement[bool]) -> None:
    session.execute(
        update(Alert)
        .filter_by(user_id=user_id, read_at=None)
        .where(condition)
        .values(read_at=get_current_time())
    )
    publish_to_user(session, user_id, AlertsChangedMessage())
