import asyncio
from collections import Counter

import pytest

from porchlight_gateway.driver import DeviceError
from tests.matter.payloads import LOCK_ID
from tests.support.waiting import TIMEOUT_SECONDS


class RecordingListener:
    """Counts the callbacks by hardware id."""

    def __init__(self):
        self.state_changes = Counter()
        self.event_notifications = Counter()
        self.credential_changes = Counter()

    def handle_state_change(self, hardware_id):
        self.state_changes[hardware_id] += 1

    def handle_new_events(self, hardware_id):
        self.event_notifications[hardware_id] += 1

    def handle_credentials_change(self, hardware_id):
        self.credential_changes[hardware_id] += 1


async def wait_for_condition(get_value):
    """Poll `get_value` on the event loop, which owns the driver and the scripted server."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not get_value():  # noqa: ASYNC110
            await asyncio.sleep(0.001)


async def cancel_after_request(server, request_name, coroutine):
    """Cancel `coroutine`, as a deadline does, once it has sent `request_name`."""
    request_count = len(server.list_arguments(request_name))
    task = asyncio.create_task(coroutine)
    await wait_for_condition(lambda: len(server.list_arguments(request_name)) > request_count)
    task.cancel()
    await asyncio.wait([task])


async def read_records(driver, cursor=None):
    return list((await driver.read_events(LOCK_ID, cursor)).records.values())


async def list_kinds(driver):
    return {slot: credential.kind for slot, credential in (await driver.list_credentials(LOCK_ID)).items()}


def expect_device_error(code):
    return pytest.raises(DeviceError, match=f"^{code}$")
