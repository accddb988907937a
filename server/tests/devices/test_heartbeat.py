from porchlight.devices.state import apply_heartbeat


def send_heartbeat(session, gateway_id, devices):
    apply_heartbeat(session, gateway_id, [device.id for device in devices])
    session.commit()
    session.expire_all()


def test_heartbeat_brings_only_the_listed_devices_online(session, factory, home):
    listed_lock = factory.create_lock(home, online=False)
    unlisted_lock = factory.create_lock(home, online=False)

    send_heartbeat(session, listed_lock.gateway_id, [listed_lock])

    assert (listed_lock.online, unlisted_lock.online) == (True, False)


def test_heartbeat_ignores_a_device_of_another_gateway(session, factory, home):
    own_lock = factory.create_lock(home)
    other_lock = factory.create_lock(factory.create_home(), online=False)
    last_seen_at = other_lock.last_seen_at

    send_heartbeat(session, own_lock.gateway_id, [own_lock, other_lock])

    assert (other_lock.online, other_lock.last_seen_at) == (False, last_seen_at)
