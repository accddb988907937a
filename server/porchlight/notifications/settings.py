"""The kinds of alert that a user receives."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.notifications.models import NotificationSetting
from porchlight.notifications.schemas import (
    AlertsChangedMessage,
    NotificationSettingsResponse,
    UpdateNotificationSettingsBody,
)
from porchlight.phone_messages import publish_to_user


def get_settings(session: Session, user_id: UUID) -> NotificationSettingsResponse:
    rows = session.execute(
        select(NotificationSetting.name, NotificationSetting.enabled).filter_by(user_id=user_id)
    )
    return NotificationSettingsResponse.model_validate({row.name: row.enabled for row in rows})


def update_settings(session: Session, user_id: UUID, changes: UpdateNotificationSettingsBody) -> None:
    for name, enabled in changes.model_dump(by_alias=False, exclude_unset=True).items():
        session.execute(
            insert(NotificationSetting)
            .values(user_id=user_id, name=name, enabled=enabled)
            .on_conflict_do_update(index_elements=["user_id", "name"], set_={"enabled": enabled})
        )
    publish_to_user(session, user_id, AlertsChangedMessage(type="alerts.settingsChanged"))
