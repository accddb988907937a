"""Calls the synchronous services from the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from porchlight.database import SessionFactory

# Busy threads compete with the event loop for the GIL, so more of them delay outgoing commands.
THREAD_COUNT = 3

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class TransactionRunner:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="transaction")

    async def run(
        self,
        service: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call `service` in a worker thread, and return its result after the commit.

        `service` must be idempotent: it is called once more if its database connection is dropped.
        """

        def run_transaction() -> Result:
            with self._session_factory() as session:
                result = service(session, *args, **kwargs)
                session.commit()
                return result

        def run_with_retry() -> Result:
            try:
                return run_transaction()
            except OperationalError as error:
                if not error.connection_invalidated:
                    raise
            return run_transaction()

        transaction = asyncio.get_running_loop().run_in_executor(self._executor, run_with_retry)
        try:
            return await asyncio.shield(transaction)
        except asyncio.CancelledError:
            # A thread cannot be cancelled, and its commit must not follow the caller's clean-up.
            await asyncio.gather(transaction, return_exceptions=True)
            raise
