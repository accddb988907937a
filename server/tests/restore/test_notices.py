from datetime import UTC, datetime

from porchlight.mail import MailError


def test_only_owners_and_admins_of_existing_homes_are_notified(
    finish_restore, factory, mail_sender, owner, owner_client, home, membership
):
    admin = factory.create_member(home, "admin")
    factory.create_member(home, "admin", status="revoked")
    owner_client.delete(f"/homes/{factory.create_home(owner).id}")

    finish_restore()

    assert [message["to"] for message in mail_sender.list_messages()] == [owner.email, admin.email]


def test_owner_gets_the_roles_and_windows_of_the_dump(finish_restore, factory, mail_sender, owner, home):
    factory.create_membership(home, factory.create_user(display_name="Sam {0}"), "admin")
    factory.create_member(
        home,
        access_start=datetime(2040, 2, 5, 14, tzinfo=UTC),
        access_end=datetime(2040, 7, 7, 9, tzinfo=UTC),
    )

    finish_restore()

    (message,) = mail_sender.list_messages(owner.email)
    assert "- Sam {0}: admin\n" in message["body"]
    assert "- Maya: member from 5 February 2040, 15:00 until 7 July 2040, 11:00\n" in message["body"]


def test_admin_is_told_who_owns_the_home_in_the_dump(finish_restore, factory, mail_sender, home):
    admin = factory.create_member(home, "admin")

    finish_restore()

    (message,) = mail_sender.list_messages(admin.email)
    assert "the owner is Alex" in message["body"]


def test_unsent_notice_is_printed_and_prevents_nothing_else(
    finish_restore, monkeypatch, factory, mail_sender, owner, owner_client, home
):
    admin = factory.create_member(home, "admin")
    send_mail = mail_sender.send

    def reject_owner_mail(to, subject, body):
        if to == owner.email:
            raise MailError("mailbox unavailable")
        send_mail(to, subject, body)

    monkeypatch.setattr(mail_sender, "send", reject_owner_mail)

    output = finish_restore(expected_exit_code=1)

    assert f"To: {owner.email}" in output
    assert "- Maya: admin" in output
    assert len(mail_sender.list_messages(admin.email)) == 1
    assert owner_client.get("/homes").status_code == 401
