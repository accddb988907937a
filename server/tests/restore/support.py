from sqlalchemy import select

from porchlight import scheduler
from porchlight.devices.models import Device
from porchlight.unlock_methods.models import UnlockMethod
from tests.support.backups import dump_database, restore_database
from tests.support.waiting import wait_until


class RestorableServer:
    """Dumps and restores the database of a live system with at least one lock, and runs the scheduler."""

    def __init__(self, live_system, context, session, session_factory, finish_restore):
        self._system = live_system
        self._context = context
        self._session = session
        self._session_factory = session_factory
        self._finish_restore = finish_restore

    def start_scheduler(self):
        self._scheduler = scheduler.Scheduler(self._context, self._session_factory)
        self._scheduler.start()

    def stop_scheduler(self):
        self._scheduler.stop()

    def add_lock(self):
        lock = self._system.add_lock()
        # An open transaction would block pg_restore.
        self._session.commit()
        return lock

    def create_dump(self):
        self.wait_for_synchronization()
        return dump_database(self._context.settings.database_url)

    def restore_dump(self, dump):
        self.wait_for_synchronization()
        self.stop_scheduler()
        self._system.stop_gateway()
        wait_until(lambda: not self._query_scalar(select(Device.online)))
        restore_database(self._context.settings.database_url, dump)
        self._finish_restore()
        self.start_scheduler()
        self._system.start_gateway()
        self.wait_for_synchronization()

    def wait_for_synchronization(self):
        """Return once the server has the lock's credentials and events, and no method awaits a command."""
        wait_until(lambda: self._query_scalar(select(Device.online)))
        # The socket is ordered, so this report follows that of the credentials.
        lock = self._query_scalar(select(Device))
        self._system.update_simulated_device(lock, battery=lock.battery - 1)
        wait_until(lambda: self._query_scalar(select(Device.battery).filter_by(id=lock.id)) < lock.battery)
        wait_until(lambda: not self._system.call_on_loop(self._system.gateway_database.outbox.read_batch))
        due_methods_query = select(UnlockMethod).where(UnlockMethod.next_sync_at.is_not(None))
        wait_until(lambda: not self._query_scalar(due_methods_query))

    def _query_scalar(self, query):
        with self._session_factory() as session:
            return session.scalar(query)
