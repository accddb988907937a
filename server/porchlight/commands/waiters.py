"""Lets a request thread wait for the end of a command without holding a database connection."""

import asyncio
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.commands.models import Command
from porchlight.commands.service import refresh_command
from porchlight.pubsub import Channel, listen_for_notifications

MAX_WAITING_REQUESTS = 224


class WaiterRegistry:
    """The waiting requests of one API worker."""

    def __init__(self, database_url: str, capacity: int = MAX_WAITING_REQUESTS) -> None:
        self._capacity = threading.Semaphore(capacity)
        self._mutex = threading.Lock()
        self._command_ids: dict[threading.Event, str] = {}
        listener = listen_for_notifications(
            database_url,
            [Channel.COMMAND_FINISHED],
            on_notification=lambda _channel, command_id, _body: self._wake_waiters(command_id),
            on_connect=self._wake_waiters,
        )
        loop = asyncio.new_event_loop()
        self._listener_task = loop.create_task(listener)
        self._listener_task.add_done_callback(lambda _task: loop.stop())
        self._listener_thread = threading.Thread(target=loop.run_forever, name="listener", daemon=True)
        self._listener_thread.start()

    def close(self) -> None:
        loop = self._listener_task.get_loop()
        loop.call_soon_threadsafe(self._listener_task.cancel)
        self._listener_thread.join()
        loop.close()

    @contextmanager
    def reserve_capacity(self) -> Iterator[bool]:
        """Yield whether this request may wait."""
        is_reserved = self._capacity.acquire(blocking=False)
        try:
            yield is_reserved
        finally:
            if is_reserved:
                self._capacity.release()

    def commit_and_wait(self, session: Session, command: Command) -> None:
        """Commit the transaction that inserted or locked `command`, and return once it has ended."""
        # Registering before the commit guarantees that the notification cannot be missed.
        with self._register_waiter(command) as wake_event:
            session.commit()
            while command.status == "pending":
                wake_event.wait((command.deadline - get_current_time()).total_seconds())
                wake_event.clear()
                refresh_command(session, command)
                session.commit()

    @contextmanager
    def _register_waiter(self, command: Command) -> Iterator[threading.Event]:
        wake_event = threading.Event()
        with self._mutex:
            self._command_ids[wake_event] = str(command.id)
        try:
            yield wake_event
        finally:
            with self._mutex:
                del self._command_ids[wake_event]

    def _wake_waiters(self, command_id: str | None = None) -> None:
        """Wake the waiters of `command_id`, or all waiters if it is None."""
        with self._mutex:
            for wake_event, awaited_id in self._command_ids.items():
                if command_id in (None, awaited_id):
                    wake_event.set()
