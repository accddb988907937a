"""Past alerts. They are already delivered, and their cooldowns have ended."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select, update

from dev.seed.demo_home import DemoHome
from porchlight.clock import get_current_time
from porchlight.notifications.causes import describe_event, describe_jam, describe_outage
from porchlight.notifications.models import Alert
from porchlight.notifications.recording import record_alerts
from porchlight.unlock_events.models import UnlockEvent
from porchlight.unlock_events.schemas import UnlockEventResponse

DENIED_ATTEMPT_COUNT = 4
UNREAD_ALERT_COUNT = 2


def seed_alerts(demo: DemoHome) -> None:
    now = get_current_time()
    gate = demo.devices["Garden gate"]
    outage_time = now - timedelta(hours=26, minutes=13)
    denied_events = demo.session.scalars(
        select(UnlockEvent)
        .filter_by(home_id=demo.home.id, result="denied")
        .where(UnlockEvent.at < now - timedelta(hours=1))
        .order_by(UnlockEvent.at.desc())
        .limit(DENIED_ATTEMPT_COUNT)
    )
    causes = [
        describe_jam(gate, now - timedelta(hours=24, minutes=41)),
        replace(describe_outage(gate, outage_time), occurred_at=outage_time),
        *(describe_event(UnlockEventResponse.model_validate(event)) for event in denied_events),
    ]
    causes.sort(key=lambda cause: cause.occurred_at)
    for cause in causes:
        record_alerts(demo.session, [cause], cause.occurred_at)

    update_alerts = update(Alert).where(Alert.device_id.in_(device.id for device in demo.devices.values()))
    demo.session.execute(update_alerts.values(is_push_pending=False))
    first_unread_time = causes[-UNREAD_ALERT_COUNT].occurred_at
    demo.session.execute(update_alerts.where(Alert.created_at < first_unread_time).values(read_at=now))
