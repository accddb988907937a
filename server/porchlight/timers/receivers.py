from porchlight import signals
from porchlight.timers.results import record_power_result
from porchlight.timers.service import delete_device_timers


def connect_receivers() -> None:
    signals.command_finished.connect(record_power_result)
    signals.device_removed.connect(delete_device_timers)
