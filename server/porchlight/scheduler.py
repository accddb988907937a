"""The scheduler process. Each job has its own thread, so that a slow job delays no other."""

import logging
import signal
import threading

from porchlight.auth.sessions import delete_expired_sessions
from porchlight.auth.sign_in import delete_expired_codes
from porchlight.commands.service import delete_obsolete_commands, expire_overdue_commands
from porchlight.context import ServerContext
from porchlight.database import SessionFactory, create_session_factory
from porchlight.devices.state import mark_silent_devices_offline
from porchlight.gateways.leases import close_expired_connections
from porchlight.jobs import Job
from porchlight.notifications import jobs as notification_jobs
from porchlight.rate_limits.service import delete_expired_counters
from porchlight.receivers import connect_receivers
from porchlight.timers import jobs as timer_jobs
from porchlight.unlock_methods import jobs as unlock_method_jobs

JOBS = [
    *unlock_method_jobs.JOBS,
    *timer_jobs.JOBS,
    *notification_jobs.JOBS,
    Job("expire-commands", 1, lambda session, _: expire_overdue_commands(session)),
    Job("detect-offline-devices", 5, lambda session, _: mark_silent_devices_offline(session)),
    Job("close-expired-connections", 2, lambda session, _: close_expired_connections(session)),
    Job("delete-expired-codes", 600, lambda session, _: delete_expired_codes(session)),
    Job("delete-expired-sessions", 3600, lambda session, _: delete_expired_sessions(session)),
    Job("delete-expired-counters", 3600, lambda session, _: delete_expired_counters(session)),
    Job("delete-obsolete-commands", 3600, lambda session, _: delete_obsolete_commands(session)),
]

logger = logging.getLogger(__name__)


class Scheduler:
    def __init__(self, context: ServerContext, session_factory: SessionFactory) -> None:
        self._context = context
        self._session_factory = session_factory
        self._stop_requested = threading.Event()
        self._threads = [threading.Thread(target=self._repeat_job, args=[job], name=job.name) for job in JOBS]

    def start(self) -> None:
        connect_receivers()
        for thread in self._threads:
            thread.start()

    def stop(self) -> None:
        """Return after the running jobs have finished."""
        self._stop_requested.set()
        for thread in self._threads:
            thread.join()

    def _repeat_job(self, job: Job) -> None:
        while not self._stop_requested.is_set():
            try:
                with self._session_factory() as session:
                    job.run(session, self._context)
                    session.commit()
            except Exception:
                logger.exception("Job %s failed and runs again in %s s", job.name, job.interval_seconds)
            self._stop_requested.wait(job.interval_seconds)


def run_scheduler(context: ServerContext) -> None:
    """Run until SIGINT or SIGTERM."""
    stop_signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)
    scheduler = Scheduler(context, create_session_factory(context.settings.database_url))
    scheduler.start()
    signal.sigwait(stop_signals)
    scheduler.stop()
