"""Connects every feature's signal receivers. Each process calls this at start-up."""

from porchlight import signals
from porchlight.bindings import receivers as binding_receivers
from porchlight.members import receivers as member_receivers
from porchlight.notifications import receivers as notification_receivers
from porchlight.timers import receivers as timer_receivers
from porchlight.unlock_events.remote_attempts import record_failed_unlock
from porchlight.unlock_methods import receivers as unlock_method_receivers


def connect_receivers() -> None:
    signals.command_finished.connect(record_failed_unlock)
    binding_receivers.connect_receivers()
    member_receivers.connect_receivers()
    unlock_method_receivers.connect_receivers()
    timer_receivers.connect_receivers()
    notification_receivers.connect_receivers()
