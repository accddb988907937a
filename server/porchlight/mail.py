"""Sends e-mail."""

import re
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from email_validator import EmailNotValidError, validate_email

from porchlight.config import SmtpSettings

SMTP_TIMEOUT_SECONDS = 8
# The enhanced status codes for a bad destination mailbox, domain or syntax (RFC 3463, RFC 7505). A server
# also refuses a recipient for faults of the sender, such as a missing login, but with other codes.
BAD_DESTINATION_STATUS = re.compile(rb"[45]\.1\.(1|2|3|6|10)\b")


class MailError(Exception):
    """The SMTP server was unreachable or rejected the message."""


class InvalidRecipientError(MailError):
    """The SMTP server works, but cannot deliver to the recipient's address."""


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
                self._send_message(connection, to, subject, body)
        except OSError as error:
            raise MailError(f"SMTP server {settings.smtp_host}:{settings.smtp_port}: {error}") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _send_message(self, connection: smtplib.SMTP, to: str, subject: str, body: str) -> None:
        try:
            # With the domain in Punycode, only a non-ASCII local part needs the SMTPUTF8 extension.
            address = validate_email(to, check_deliverability=False).ascii_email or to
            connection.send_message(self._create_message(address, subject, body), to_addrs=[address])
        except (EmailNotValidError, smtplib.SMTPNotSupportedError) as error:
            raise InvalidRecipientError(str(error)) from error
        except smtplib.SMTPRecipientsRefused as error:
            if any(BAD_DESTINATION_STATUS.match(reply) for _, reply in error.recipients.values()):
                raise InvalidRecipientError(str(error)) from error
            raise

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
