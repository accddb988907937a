from dataclasses import replace
from unittest.mock import Mock

import pytest

from porchlight.mail import MailError
from porchlight.notifications.delivery import (
    MAIL_RETRY_DELAY,
    MAX_MAIL_AGE,
    send_pending_mail,
    send_pending_pushes,
)
from porchlight.notifications.push import SocketPushSender
from tests.notifications.support import list_kinds


@pytest.fixture
def deliver_alerts(run_transaction, context):
    def deliver_alerts(**senders):
        run_transaction(send_pending_mail, replace(context, **senders))
        run_transaction(send_pending_pushes, replace(context, **senders))

    return deliver_alerts


def test_battery_alert_is_pushed_and_mailed_once(
    owner, lock, report_state, deliver_alerts, push_sender, mail_sender, frozen_clock
):
    report_state(lock, battery=15)

    deliver_alerts()
    frozen_clock.shift(MAIL_RETRY_DELAY)
    deliver_alerts()

    (push,) = push_sender.list_notifications()
    (mail,) = mail_sender.list_messages()
    assert (push["userId"], push["title"]) == (str(owner.id), "Front door battery is low")
    assert mail["to"] == owner.email
    assert mail["body"].startswith("Front door battery is low at Flat.\n\n15% left.")


def test_other_kinds_are_not_mailed(lock, report_state, deliver_alerts, push_sender, mail_sender):
    report_state(lock, jammed=True)

    deliver_alerts()

    assert (len(push_sender.list_notifications()), mail_sender.list_messages()) == (1, [])


def test_smtp_outage_delays_only_the_mail(
    lock, report_state, deliver_alerts, push_sender, mail_sender, frozen_clock
):
    report_state(lock, battery=15)

    deliver_alerts(mail_sender=Mock(send=Mock(side_effect=MailError)))
    assert len(push_sender.list_notifications()) == 1
    frozen_clock.shift(MAIL_RETRY_DELAY)
    deliver_alerts()

    assert len(mail_sender.list_messages()) == 1


def test_rejected_address_does_not_block_other_mail(admin, lock, report_state, deliver_alerts, mail_sender):
    report_state(lock, battery=15)
    failing_sender = Mock(send=Mock(side_effect=MailError))

    deliver_alerts(mail_sender=failing_sender)
    deliver_alerts()

    (mail,) = mail_sender.list_messages()
    assert mail["to"] != failing_sender.send.call_args.args[0]


def test_failed_push_does_not_block_other_pushes(admin, lock, report_state, deliver_alerts):
    report_state(lock, battery=15)
    sender = Mock(send=Mock(side_effect=[OSError, None]))

    deliver_alerts(push_sender=sender)

    assert sender.send.call_count == 2


@pytest.mark.parametrize("sender_name", ["mail_sender", "push_sender"])
def test_second_scheduler_skips_an_alert_that_is_being_sent(lock, report_state, deliver_alerts, sender_name):
    report_state(lock, battery=15)
    second_sender = Mock()
    first_sender = Mock(send=Mock(side_effect=lambda *_: deliver_alerts(**{sender_name: second_sender})))

    deliver_alerts(**{sender_name: first_sender})

    assert (first_sender.send.call_count, second_sender.send.call_count) == (1, 0)


def test_revoked_member_receives_no_pending_alert(
    owner, lock, revoke_admin, report_state, deliver_alerts, push_sender, mail_sender
):
    report_state(lock, battery=15)
    revoke_admin()

    deliver_alerts()

    assert [push["userId"] for push in push_sender.list_notifications()] == [str(owner.id)]
    assert [mail["to"] for mail in mail_sender.list_messages()] == [owner.email]


def test_outdated_alert_appears_only_in_the_inbox(
    lock, report_state, deliver_alerts, push_sender, mail_sender, owner_client, frozen_clock
):
    report_state(lock, battery=15)
    frozen_clock.shift(MAX_MAIL_AGE)

    deliver_alerts()

    assert push_sender.list_notifications() == mail_sender.list_messages() == []
    assert list_kinds(owner_client) == ["low_battery"]


def test_production_sender_relays_over_the_phone_socket(
    live_system, session_factory, deliver_alerts, owner_client
):
    phone = live_system.connect_phone(owner_client.token)
    live_system.add_lock(battery=15)
    phone.receive_message("alerts.changed")

    deliver_alerts(push_sender=SocketPushSender(session_factory))

    assert phone.receive_message("push.notification")["data"] == {
        "title": "Front door battery is low",
        "body": "15% left. Replace the batteries soon.",
    }
