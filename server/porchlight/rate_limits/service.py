import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.context import ServerContext
from porchlight.errors import RateLimitError
from porchlight.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    window: timedelta
    max_per_account: int
    max_per_address: int


def count_attempt(
    session: Session, context: ServerContext, limit: RateLimit, account: str, client_address: str
) -> list[str]:
    """Count an attempt, or raise RateLimitError. Returns the counter keys for `refund_attempt`.

    The counters stay locked until the transaction ends, which serializes concurrent attempts. A caller
    that raises for a failed attempt must commit first, or the rollback uncounts it.
    """
    max_per_address = limit.max_per_address * context.settings.address_limit_multiplier
    max_counts = {
        context.keyring.hash_secret(f"{limit.name}:address", client_address): max_per_address,
        context.keyring.hash_secret(f"{limit.name}:account", account): limit.max_per_account,
    }
    for key, max_count in max_counts.items():
        _increment_counter(session, key, max_count, limit.window)
    return list(max_counts)


def refund_attempt(session: Session, keys: list[str]) -> None:
    """Uncount a successful attempt, for a limit that applies to failures only."""
    # One statement for each key locks the rows in the order of `count_attempt`, which prevents a deadlock.
    for key in keys:
        session.execute(
            update(RateLimitCounter)
            .filter_by(key=key)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


def delete_expired_counters(session: Session) -> None:
    """Skips locked counters, because waiting for one can deadlock with `count_attempt`."""
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys)))


def _increment_counter(session: Session, key: str, max_count: int, window: timedelta) -> None:
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    if attempt_count > max_count:
        minute_count = math.ceil((expires_at - now) / timedelta(minutes=1))
        delay = "a minute" if minute_count == 1 else f"{minute_count} minutes"
        raise RateLimitError("rate_limited", f"Too many attempts. Try again in {delay}.")
