from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.supervisor import find_free_ports
from porchlight.config import SmtpSettings
from porchlight.mail import MailError, SmtpMailSender


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_ports(1)[0])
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
