import pytest

from dev.simulator.device import EVENT_BUFFER_SIZE, SimulatedDevice
from dev.simulator.journal import MAX_LINE_COUNT, DeviceJournal


@pytest.fixture
def path(tmp_path):
    return tmp_path / "lock.jsonl"


def save_attempts(journal, lock, attempt_counts):
    for attempt_count in attempt_counts:
        for _ in range(attempt_count):
            lock.attempt_unlock("key")
        journal.save_device(lock)


@pytest.mark.parametrize(
    "attempt_counts",
    [[0], [1, 0, 2], [1, EVENT_BUFFER_SIZE + 1, 1], [1] * (MAX_LINE_COUNT + 2)],
    ids=["empty", "appended", "overflowed", "compacted"],
)
def test_loaded_device_equals_the_saved_one(path, attempt_counts):
    lock = SimulatedDevice(type="lock", online=False)

    save_attempts(DeviceJournal(path), lock, attempt_counts)

    assert DeviceJournal(path).load_device() == lock


def test_interrupted_save_affects_neither_earlier_nor_later_events(path):
    save_attempts(DeviceJournal(path), SimulatedDevice(type="lock"), [1, 1, 1])
    path.write_bytes(path.read_bytes()[:-10])
    journal = DeviceJournal(path)

    save_attempts(journal, journal.load_device(), [1, 1])

    lock = DeviceJournal(path).load_device()
    assert (lock.event_count, len(lock.events)) == (4, 4)
