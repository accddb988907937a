from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.supervisor import find_free_ports
from porchlight.config import SmtpSettings
from porchlight.mail import InvalidRecipientError, MailError, SmtpMailSender


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_ports(1)[0], enable_SMTPUTF8=False
    )
    controller.start()
    yield controller
    controller.stop()


def create_sender(port, **fields):
    sender_address = "Porchlight <hello@example.com>"
    return SmtpMailSender(
        SmtpSettings(smtp_host="127.0.0.1", smtp_port=port, smtp_from=sender_address, **fields)
    )


def test_message_arrives_with_its_accents(smtp_server):
    create_sender(smtp_server.port, smtp_security="none").send("ana@example.com", "Entrée", "Café 🏠")

    (message,) = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == ("ana@example.com", "Entrée")
    assert message.get_content().strip() == "Café 🏠"


@pytest.mark.parametrize("subject", ["Door\r\nX-Injected: 1", "=?utf-8?q?Door=0D=0AX-Injected:_1?="])
def test_subject_cannot_add_a_header(smtp_server, subject):
    create_sender(smtp_server.port, smtp_security="none").send("ana@example.com", subject, "Body")

    assert "X-Injected" not in smtp_server.handler.messages[0]


def test_default_security_refuses_a_server_without_tls(smtp_server):
    with pytest.raises(MailError):
        create_sender(smtp_server.port).send("ana@example.com", "Subject", "Body")

    assert smtp_server.handler.messages == []


def test_international_domain_is_sent_without_smtputf8(smtp_server):
    create_sender(smtp_server.port, smtp_security="none").send("ana@bücher.example.com", "Subject", "Body")

    assert smtp_server.handler.messages[0]["To"] == "ana@xn--bcher-kva.example.com"


def test_non_ascii_local_part_is_an_invalid_recipient_without_smtputf8(smtp_server):
    with pytest.raises(InvalidRecipientError):
        create_sender(smtp_server.port, smtp_security="none").send("josé@example.com", "Subject", "Body")


@pytest.mark.parametrize(
    ("reply", "expected_class"),
    [
        ("550 5.1.1 No such user", InvalidRecipientError),
        ("450 4.1.2 Domain not found", InvalidRecipientError),
        ("554 5.7.1 Relay access denied", MailError),
        ("451 Try again later", MailError),
    ],
)
def test_refused_recipient_is_invalid_only_for_a_destination_status(smtp_server, reply, expected_class):
    smtp_server.handler.recipient_reply = reply

    with pytest.raises(MailError) as error:
        create_sender(smtp_server.port, smtp_security="none").send("ana@example.com", "Subject", "Body")

    assert error.type is expected_class
