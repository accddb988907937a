from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.auth.models import AuthSession, User
from porchlight.database import Base, Entity
from porchlight.devices.models import Device
from porchlight.members.models import Membership

AlertKind = Literal["low_battery", "denied_attempt", "lock_offline", "lock_jammed", "unlocked"]
SettingName = Literal["low_battery", "denied_attempts", "lock_problems", "unlocks_by_others"]


class Alert(Entity):
    """One recipient's copy of an alert. It is visible only while its membership is active."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_alerts_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_alerts_pending_push", "created_at", postgresql_where=text("is_push_pending")),
        Index("ix_alerts_pending_mail", "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    membership_id: Mapped[UUID] = mapped_column(ForeignKey(Membership.id))
    # A copy of the membership's user_id, so that one index orders the alerts of all of a user's homes.
    user_id: Mapped[UUID]
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id))
    event_id: Mapped[UUID | None]
    kind: Mapped[AlertKind]
    title: Mapped[str]
    body: Mapped[str]
    read_at: Mapped[datetime | None]
    is_push_pending: Mapped[bool]
    # The time of the next attempt to e-mail the alert. None if no e-mail is outstanding.
    mail_due_at: Mapped[datetime | None]


class AlertCooldown(Base):
    """The period in which further causes of a kind at a lock raise no alert for a recipient."""

    __tablename__ = "alert_cooldowns"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey(Membership.id), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id), primary_key=True)
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]


class NotificationSetting(Base):
    """Exists only for a setting that the user has changed."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    name: Mapped[SettingName] = mapped_column(primary_key=True)
    enabled: Mapped[bool]


class PushToken(Base):
    """A phone's APNs or FCM token. It is deleted with the session that registered it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True)
