import time

TIMEOUT_SECONDS = 20


def wait_until(get_value, timeout_seconds=TIMEOUT_SECONDS):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition was still false after {timeout_seconds} s"
        time.sleep(0.01)
    return value
