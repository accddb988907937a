from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from porchlight.clock import get_current_time
from porchlight.rate_limits.models import RateLimitCounter
from porchlight.rate_limits.service import delete_expired_counters, refund_attempt
from tests.support.database import wait_for_blocked_transaction


def create_expired_counters(factory, *keys):
    for key in keys:
        factory.save_row(RateLimitCounter(key=key, attempt_count=1, expires_at=get_current_time()))


def test_clean_up_does_not_wait_for_a_counter_in_use(session, session_factory, factory):
    create_expired_counters(factory, "a", "b")
    session.get(RateLimitCounter, "b", with_for_update=True)

    with session_factory.begin() as scheduler_session:
        scheduler_session.execute(text("SET LOCAL lock_timeout = '1s'"))
        delete_expired_counters(scheduler_session)

    assert session.scalars(select(RateLimitCounter.key)).all() == ["b"]


def test_refund_locks_counters_in_the_given_order(session, session_factory, factory):
    def refund_counters():
        with session_factory.begin() as request_session:
            refund_attempt(request_session, ["b", "a"])

    create_expired_counters(factory, "a", "b")
    session.get(RateLimitCounter, "b", with_for_update=True)
    with ThreadPoolExecutor() as executor:
        executor.submit(refund_counters)
        wait_for_blocked_transaction(session)
        lockable_keys = set(session.scalars(select(RateLimitCounter.key).with_for_update(skip_locked=True)))
        session.rollback()

    assert "a" in lockable_keys
