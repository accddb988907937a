"""Sends e-mail."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from porchlight.config import SmtpSettings

SMTP_TIMEOUT_SECONDS = 8


class MailError(Exception):
    """The SMTP server was unreachable or rejected the message."""


class MailSender(Protocol):
    def send(self, to: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailError."""


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send(self, to: str, subject: str, body: str) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.smtp_username:
                    connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                connection.send_message(self._create_message(to, subject, body), to_addrs=[to])
        except OSError as error:
            raise MailError(f"SMTP server {settings.smtp_host}:{settings.smtp_port}: {error}") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _create_message(self, to: str, subject: str, body: str) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.smtp_from)
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = to
        # The header parser decodes RFC 2047 encoded words, which could turn a user's text into line breaks.
        message["Subject"] = " ".join(subject.replace("=?", "= ?").split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body, cte="quoted-printable")
        return message
