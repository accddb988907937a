"""The only creator of alerts: selects the recipients of each cause and deduplicates, in one statement."""

from collections.abc import Sequence
from datetime import datetime

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from porchlight.notifications.causes import AlertCause
from porchlight.notifications.models import AlertKind, SettingName
from porchlight.notifications.schemas import AlertsChangedMessage, NotificationSettingsResponse
from porchlight.phone_messages import publish_to_user

_SETTING_NAMES: dict[AlertKind, SettingName] = {
    "low_battery": "low_battery",
    "denied_attempt": "denied_attempts",
    "lock_offline": "lock_problems",
    "lock_jammed": "lock_problems",
    "unlocked": "unlocks_by_others",
}
_DEFAULT_SETTINGS = NotificationSettingsResponse().model_dump(by_alias=False)

# The upsert returns a row only if the previous cooldown has ended. Its row lock makes a concurrent
# transaction wait and then see the new cooldown. ORDER BY gives all writers the same lock order.
# OFFSET 0 keeps an index lookup for each cause: the planner assumes 100 causes and would scan memberships.
_INSERT_STATEMENT = text("""
    WITH candidate AS (
        SELECT *, row_number() OVER (PARTITION BY membership_id, device_id, kind ORDER BY occurred_at) = 1
            AS is_first
        FROM json_to_recordset(CAST(:causes AS json)) AS cause (
            kind text, home_id uuid, device_id uuid, event_id uuid, actor_user_id uuid, title text, body text,
            occurred_at timestamptz, cooldown_ends_at timestamptz, setting_name text, setting_default boolean
        ), LATERAL (
            SELECT id AS membership_id, user_id
            FROM memberships
            WHERE home_id = cause.home_id AND status = 'active'
                AND user_id IS DISTINCT FROM cause.actor_user_id
                AND (cause.kind <> 'low_battery' OR role IN ('owner', 'admin'))
                AND coalesce((
                    SELECT enabled FROM notification_settings
                    WHERE user_id = memberships.user_id AND name = cause.setting_name
                ), cause.setting_default)
            OFFSET 0
        ) AS recipient
    ), new_cooldown AS (
        INSERT INTO alert_cooldowns AS stored (membership_id, device_id, kind, starts_at, ends_at)
        SELECT membership_id, device_id, kind, occurred_at, cooldown_ends_at
        FROM candidate
        WHERE cooldown_ends_at IS NOT NULL AND is_first
        ORDER BY membership_id, device_id, kind
        ON CONFLICT (membership_id, device_id, kind) DO UPDATE
            SET starts_at = excluded.starts_at, ends_at = excluded.ends_at
            WHERE stored.ends_at <= excluded.starts_at
        RETURNING membership_id, device_id, kind
    )
    INSERT INTO alerts (
        id, created_at, membership_id, user_id, device_id, event_id, kind, title, body,
        is_push_pending, mail_due_at
    )
    SELECT gen_random_uuid(), :now, membership_id, user_id, device_id, event_id, kind, title, body,
        true, CASE kind WHEN 'low_battery' THEN :now END
    FROM candidate
    WHERE cooldown_ends_at IS NULL OR (is_first AND (membership_id, device_id, kind) IN (TABLE new_cooldown))
    RETURNING user_id
""")


def record_alerts(session: Session, causes: Sequence[AlertCause], now: datetime) -> None:
    """Store an alert for each recipient of each cause. The scheduler sends its push and its e-mail."""
    if not causes:
        return
    causes_json = to_json([_serialize_cause(cause) for cause in causes]).decode()
    for user_id in set(session.scalars(_INSERT_STATEMENT, {"causes": causes_json, "now": now})):
        publish_to_user(session, user_id, AlertsChangedMessage())


def _serialize_cause(cause: AlertCause) -> dict[str, object]:
    setting_name = _SETTING_NAMES[cause.kind]
    return {**vars(cause), "setting_name": setting_name, "setting_default": _DEFAULT_SETTINGS[setting_name]}
