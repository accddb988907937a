from tests.matter_integration.home_api import poll_until


def test_remote_unlock_is_logged_once_with_its_user(lock, virtual_lock):
    response = lock.send_command("unlock")

    assert response.json()["lockState"]["bolt"] == "unlocked"
    assert not virtual_lock.call_operation("isLocked")
    # A duplicate would arrive before this later event.
    virtual_lock.call_operation("unlockFromVendorApp")
    assert lock.wait_for_events(2) == [("remote", "success", "Alex"), ("remote", "success", None)]


def test_lock_and_unlock_alternate_without_a_delay(lock, virtual_lock):
    responses = [lock.send_command(command_name) for command_name in ["unlock", "lock"] * 3]

    assert [response.json()["lockState"]["bolt"] for response in responses] == ["unlocked", "locked"] * 3
    assert virtual_lock.call_operation("isLocked")
    assert lock.wait_for_events(3) == [("remote", "success", "Alex")] * 3


def test_unlock_refused_by_the_lock_is_logged_once(lock, virtual_lock):
    no_remote_operation_mode = 3
    virtual_lock.call_operation("setState", {"doorLock": {"operatingMode": no_remote_operation_mode}})

    assert lock.send_command("unlock").json()["code"] == "refused"

    virtual_lock.call_operation("unlockManually")
    assert lock.wait_for_events(2) == [("remote", "denied", "Alex"), ("manual", "success", None)]


def test_mode_jam_and_battery_are_reported(lock, virtual_lock):
    privacy_mode = 2
    virtual_lock.call_operation(
        "setState", {"doorLock": {"operatingMode": privacy_mode}, "powerSource": {"batPercentRemaining": 30}}
    )
    virtual_lock.call_operation("raiseJamAlarm")

    lock.wait_for_lock_state(mode="deadbolt", jammed=True)
    poll_until(lambda: lock.get_device()["battery"] == 15)


def test_switch_is_toggled(api, virtual_switch, bind_device):
    switch = bind_device(virtual_switch)

    for power in (True, False):
        device = api.request_json("PUT", f"/switches/{switch.id}/power", {"power": power})

        assert (device["switchState"]["power"], virtual_switch.call_operation("getPower")) == (power, power)
