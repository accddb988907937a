"""The restore procedure of docs/deployment.md, with a gateway that keeps running."""

from tests.faults.cluster import COMMANDS
from tests.support.backups import dump_database, restore_database
from tests.support.mail import extract_sign_in_code
from tests.support.waiting import wait_until

SERVER_PROCESS_NAMES = [name for name in COMMANDS if name != "gateway"]


def restore_server(cluster, dump):
    for name in SERVER_PROCESS_NAMES:
        cluster.stop_process(name)
    try:
        restore_database(cluster.database_url, dump)
        cluster.run_command("migrate")
        cluster.run_command("finish-restore")
    finally:
        for name in SERVER_PROCESS_NAMES:
            cluster.start_process(name)
        cluster.wait_until_ready()


def sign_in(api, smtp_server, email):
    api.post("/auth/code", json={"email": email}).raise_for_status()
    code = extract_sign_in_code(smtp_server.list_bodies(email)[-1])
    token = api.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
    api.headers["Authorization"] = f"Bearer {token}"


def test_owner_is_notified_and_finds_the_unlocks_since_the_dump(cluster, smtp_server, api, door):
    email = api.get("/me").json()["email"]
    dump = dump_database(cluster.database_url)
    door.attempt_unlock(method="password", password="000000")
    door.request_unlock().raise_for_status()

    restore_server(cluster, dump)

    assert "restored from a backup" in "".join(smtp_server.list_bodies(email))
    assert door.request_unlock().status_code == 401
    sign_in(api, smtp_server, email)
    assert wait_until(lambda: door.list_new_results() == ["denied", "success"])
    assert door.count_received_unlocks() == 1
