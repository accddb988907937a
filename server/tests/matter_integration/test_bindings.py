from dev.simulator.setup_codes import encode_qr_code


def test_qr_code_binds_a_lock_with_its_state_and_limits(lock):
    device = lock.get_device()
    limits = lock.get_method_list()["limits"]

    assert (device["battery"], device["lockState"]["bolt"]) == (90, "locked")
    assert device["hardwareId"].startswith("FFF1-8001-VIRTUAL-")
    assert (limits["capacity"], limits["maxPasswordLength"]) == (10, 8)
    assert limits["localEnrollmentKinds"] == ["fingerprint", "card"]


def test_wrong_passcode_fails_as_wrong_setup_code(api, virtual_lock):
    setup_code = encode_qr_code(0x8001, virtual_lock.options["discriminator"], 30303030)

    assert api.bind_device("lock", setup_code)["error"]["code"] == "wrong_setup_code"


def test_device_of_the_wrong_type_is_left_unpaired(api, virtual_lock):
    binding = api.bind_device("switch", virtual_lock.pairing_codes["qrPairingCode"])

    assert binding["error"]["code"] == "wrong_device_type"
    virtual_lock.wait_for_factory_reset()


def test_removed_lock_is_bound_again_without_its_history(api, bind_device, lock, virtual_lock):
    virtual_lock.call_operation("unlockManually")
    lock.wait_for_events(1)

    api.request_json("DELETE", lock.path)
    virtual_lock.wait_for_factory_reset()
    rebound_lock = bind_device(virtual_lock)
    virtual_lock.attempt_unlock("000000")

    assert rebound_lock.wait_for_events(1) == [("password", "denied", None)]


def test_matter_server_opens_no_tcp_port(api, deployment):
    assert deployment.get_matter_server_process().net_connections("tcp") == []
