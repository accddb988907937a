from porchlight import signals
from porchlight.bindings.completion import finish_binding


def connect_receivers() -> None:
    signals.command_finished.connect(finish_binding)
