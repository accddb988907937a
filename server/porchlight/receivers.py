"""Connects every feature's signal receivers. Each process calls this at start-up."""

from porchlight import signals
from porchlight.unlock_events.remote_attempts import record_failed_unlock


def connect_receivers() -> None:
    signals.command_finished.connect(record_failed_unlock)
