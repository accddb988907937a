import asyncio

from porchlight.homes.models import Home
from porchlight.realtime.transactions import TransactionRunner
from tests.support.database import terminate_other_connections, wait_for_blocked_transaction


def test_cancelled_call_returns_only_after_its_transaction(session, session_factory, home):
    session.refresh(home, with_for_update=True)

    def lock_home(service_session):
        service_session.get(Home, home.id, with_for_update=True)

    async def cancel_blocked_call():
        task = asyncio.create_task(TransactionRunner(session_factory).run(lock_home))
        asyncio.get_running_loop().call_soon(task.cancel)
        await asyncio.to_thread(wait_for_blocked_transaction, session)
        has_returned_early = task.done()
        session.commit()
        await asyncio.wait([task])
        return has_returned_early, task.cancelled()

    assert asyncio.run(cancel_blocked_call()) == (False, True)


def test_report_whose_connection_is_dropped_is_stored_on_the_same_socket(live_system, session, factory):
    home = factory.create_home()
    lock = factory.create_lock(home)
    socket = live_system.connect_scripted_gateway(home)
    session.refresh(lock, with_for_update=True)
    report = {"deviceId": lock.id, "state": {"online": True, "battery": 61}}
    socket.send_message({"type": "state", "reports": [report]})
    wait_for_blocked_transaction(session)

    terminate_other_connections(session)

    socket.send_message({"type": "heartbeat", "reachableDeviceIds": []})
    socket.receive_message("heartbeat.ack")
    session.refresh(lock)
    assert lock.battery == 61
