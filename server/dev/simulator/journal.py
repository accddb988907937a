"""Stores a simulated device in a file that survives SIGKILL."""

from pathlib import Path

from pydantic import BaseModel

from dev.simulator.device import SimulatedDevice

MAX_LINE_COUNT = 200


class JournalLine(BaseModel):
    """`device.events` holds only the events that the earlier lines lack."""

    device: SimulatedDevice
    buffered_event_count: int


class DeviceJournal:
    """Appends a line for each change, so that the cost of a save does not grow with the event buffer."""

    def __init__(self, path: Path) -> None:
        self._path = path
        self._save_count = 0
        self._saved_event_count = 0

    def load_device(self) -> SimulatedDevice:
        # Bytes after the last newline belong to an interrupted save, whose change was never reported.
        *complete_lines, _ = self._path.read_bytes().split(b"\n")
        lines = [JournalLine.model_validate_json(line) for line in complete_lines]
        events = [event for line in lines for event in line.device.events]
        device = lines[-1].device
        device.events = events[len(events) - lines[-1].buffered_event_count :]
        return device

    def save_device(self, device: SimulatedDevice) -> None:
        """The first save of a process replaces the file, which also removes an incomplete line."""
        if self._save_count % MAX_LINE_COUNT == 0:
            temporary_path = self._path.with_suffix(".tmp")
            temporary_path.write_bytes(_serialize_line(device, len(device.events)))
            temporary_path.replace(self._path)
        else:
            with self._path.open("ab") as file:
                file.write(_serialize_line(device, device.event_count - self._saved_event_count))
        self._save_count += 1
        self._saved_event_count = device.event_count


def _serialize_line(device: SimulatedDevice, new_event_count: int) -> bytes:
    new_events = device.events[-new_event_count:] if new_event_count else []
    line = JournalLine(
        device=device.model_copy(update={"events": new_events}), buffered_event_count=len(device.events)
    )
    return line.model_dump_json(exclude_computed_fields=True).encode() + b"\n"
