from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.database import wait_for_blocked_transaction


@pytest.fixture
def send_during_transaction(session):
    """Return a function that starts a request, commits `session` once it blocks, and returns its response."""

    def send_blocked_request(send_request, *args, **kwargs):
        session.flush()
        with ThreadPoolExecutor() as executor:
            future = executor.submit(send_request, *args, **kwargs)
            try:
                wait_for_blocked_transaction(session)
            finally:
                session.commit()
            return future.result()

    return send_blocked_request
