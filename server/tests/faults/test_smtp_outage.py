from sqlalchemy import update

from porchlight.auth.sign_in import CODE_REQUEST_LIMIT
from porchlight.notifications.delivery import MAIL_RETRY_DELAY
from porchlight.notifications.models import Alert
from tests.support.mail import extract_sign_in_code
from tests.support.waiting import wait_until

EMAIL = "robin@example.com"


def test_failed_code_requests_do_not_prevent_a_later_sign_in(smtp_server, api):
    with smtp_server.refuse_connections():
        for _ in range(CODE_REQUEST_LIMIT.max_per_account + 1):
            response = api.post("/auth/code", json={"email": EMAIL})
            assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")

    api.post("/auth/code", json={"email": EMAIL})

    (mail_body,) = smtp_server.list_bodies(EMAIL)
    assert api.post("/auth/verify", json={"email": EMAIL, "code": extract_sign_in_code(mail_body)}).is_success


def test_battery_alert_is_pushed_during_an_outage_and_mailed_after_it(
    cluster, smtp_server, session, api, door, connect_phone
):
    phone = connect_phone()
    read_scheduler_log = cluster.follow_log("scheduler")
    with smtp_server.refuse_connections():
        door.update_lock(battery=9)
        assert phone.receive_message("push.notification")["data"]["title"] == "Front door battery is low"
        wait_until(lambda: "e-mail was not sent" in read_scheduler_log())

    session.execute(update(Alert).values(mail_due_at=Alert.mail_due_at - MAIL_RETRY_DELAY))
    session.commit()

    email = api.get("/me").json()["email"]
    (mail_body,) = wait_until(lambda: smtp_server.list_bodies(email))
    assert mail_body.startswith("Front door battery is low")
