"""Observes and interrupts the other connections to the test database."""

from sqlalchemy import text

from porchlight.database import Base
from tests.support.waiting import wait_until

OTHER_CONNECTIONS = """
    pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()
"""


def wait_for_blocked_transaction(session):
    """Return once another transaction is waiting for a lock that `session` holds."""
    query = text(
        f"SELECT count(*) FROM {OTHER_CONNECTIONS} AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )

    def count_blocked_transactions():
        session.execute(text("SELECT pg_stat_clear_snapshot()"))
        return session.scalar(query)

    wait_until(count_blocked_transactions)


def terminate_other_connections(session):
    """Signal every backend before waiting for any, so that no client recovers onto one that is yet to end."""
    pids = set(session.scalars(text(f"SELECT pid, pg_terminate_backend(pid) FROM {OTHER_CONNECTIONS}")))

    def list_running_pids():
        session.execute(text("SELECT pg_stat_clear_snapshot()"))
        return session.scalars(text(f"SELECT pid FROM {OTHER_CONNECTIONS}")).all()

    wait_until(lambda: pids.isdisjoint(list_running_pids()))
    session.commit()


def read_all_rows(connection):
    """Return the table name and the text of every row."""
    queries = [f"SELECT '{table}', CAST({table} AS text) FROM {table}" for table in Base.metadata.tables]
    return set(connection.execute(text(" UNION ALL ".join(queries))))
