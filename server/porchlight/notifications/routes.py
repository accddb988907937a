from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_bearer_token, get_current_user_id, get_session
from porchlight.notifications import inbox, push_tokens, settings
from porchlight.notifications.schemas import (
    AlertPageQuery,
    AlertPageResponse,
    MarkAlertsReadBody,
    NotificationSettingsResponse,
    RegisterTokenBody,
    UpdateNotificationSettingsBody,
)
from porchlight.schemas import IdPath

blueprint = create_blueprint("notifications")


@blueprint.get("/alerts", responses={200: AlertPageResponse})
def list_alerts(query: AlertPageQuery) -> AlertPageResponse:
    """List the user's alerts from all of their homes, newest first."""
    return inbox.read_page(get_session(), get_current_user_id(), query.cursor, query.limit)


@blueprint.post("/alerts/<uuid:id>/read", responses={204: None})
def mark_alert_read(path: IdPath) -> NoContent:
    """Mark one alert as read."""
    inbox.mark_alert_read(get_session(), get_current_user_id(), path.id)
    return NO_CONTENT


@blueprint.post("/alerts/read", responses={204: None})
def mark_alerts_read(body: MarkAlertsReadBody) -> NoContent:
    """Mark an alert and all earlier ones as read."""
    inbox.mark_alerts_read(get_session(), get_current_user_id(), body.newest_alert_id)
    return NO_CONTENT


@blueprint.get("/me/notification-settings", responses={200: NotificationSettingsResponse})
def get_notification_settings() -> NotificationSettingsResponse:
    """Get the kinds of alert that the user receives."""
    return settings.get_settings(get_session(), get_current_user_id())


@blueprint.patch("/me/notification-settings", responses={200: NotificationSettingsResponse})
def update_notification_settings(body: UpdateNotificationSettingsBody) -> NotificationSettingsResponse:
    """Turn kinds of alert on or off, for all of the user's homes and phones."""
    session, user_id = get_session(), get_current_user_id()
    settings.update_settings(session, user_id, body)
    return settings.get_settings(session, user_id)


@blueprint.put("/me/push-token", responses={204: None})
def register_token(body: RegisterTokenBody) -> NoContent:
    """Register this phone's push token for as long as its session lasts."""
    push_tokens.register_token(get_session(), get_bearer_token(), body.token)
    return NO_CONTENT
