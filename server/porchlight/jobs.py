"""The definition of a periodic job."""

from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session

from porchlight.context import ServerContext


@dataclass(frozen=True)
class Job:
    """The scheduler commits after `run` returns. Several schedulers may run a job at the same time."""

    name: str
    interval_seconds: float
    run: Callable[[Session, ServerContext], object]
