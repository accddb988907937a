from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.context import ServerContext
from porchlight.jobs import Job
from porchlight.notifications.delivery import send_pending_mail, send_pending_pushes
from porchlight.notifications.inbox import delete_obsolete_alerts
from porchlight.notifications.lock_checks import record_battery_reminders, record_outage_alerts

RECONNECTION_GRACE_PERIOD = timedelta(minutes=1)


class OutageCheck:
    """After the server's own downtime every lock is offline, so gateways first get time to reconnect."""

    def __init__(self) -> None:
        self._first_run_at: datetime | None = None

    def __call__(self, session: Session, _context: ServerContext) -> None:
        now = get_current_time()
        self._first_run_at = self._first_run_at or now
        if now - self._first_run_at >= RECONNECTION_GRACE_PERIOD:
            record_outage_alerts(session)


JOBS = [
    Job("send-alert-pushes", 0.5, send_pending_pushes),
    Job("send-alert-mail", 2, send_pending_mail),
    Job("record-outage-alerts", 10, OutageCheck()),
    Job("record-battery-reminders", 60, lambda session, _: record_battery_reminders(session)),
    Job("delete-obsolete-alerts", 3600, lambda session, _: delete_obsolete_alerts(session)),
]
