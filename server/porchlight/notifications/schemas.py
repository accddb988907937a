from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from porchlight.notifications.models import AlertKind
from porchlight.schemas import RequestBody, RequestQuery, ResponseModel
from porchlight.unlock_events.schemas import UnlockEventResponse


class AlertPageQuery(RequestQuery):
    limit: int = Field(default=30, ge=1, le=200)
    cursor: UUID | None = None


class MarkAlertsReadBody(RequestBody):
    """Alerts that arrived after `newestAlertId` stay unread."""

    newest_alert_id: UUID


class RegisterTokenBody(RequestBody):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$", repr=False)


class NotificationSettingsResponse(ResponseModel):
    low_battery: bool = True
    denied_attempts: bool = True
    lock_problems: bool = True
    unlocks_by_others: bool = False


class UpdateNotificationSettingsBody(NotificationSettingsResponse, RequestBody):
    """An omitted setting keeps its value."""


class AlertResponse(ResponseModel):
    id: UUID
    home_id: UUID
    device_id: UUID
    kind: AlertKind
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None
    event: UnlockEventResponse | None


class AlertPageResponse(ResponseModel):
    """`unreadCount` covers all pages."""

    items: list[AlertResponse]
    next_cursor: UUID | None
    unread_count: int


class PushNotification(ResponseModel):
    title: str
    body: str


class PushNotificationMessage(ResponseModel):
    """Tells a phone to show a local notification."""

    type: Literal["push.notification"] = "push.notification"
    home_id: None = None
    data: PushNotification


class AlertsChangedMessage(ResponseModel):
    """Tells a phone to fetch its user's inbox, or notification settings, again."""

    type: Literal["alerts.changed", "alerts.settingsChanged"] = "alerts.changed"
    home_id: None = None
    data: None = None


NotificationMessage = PushNotificationMessage | AlertsChangedMessage
