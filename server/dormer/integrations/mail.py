"""Outgoing email over SMTP."""

import smtplib
import ssl
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from email.headerregistry import Address
from typing import Protocol

import flask_mail

from dormer.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class EmailAttachment:
    file_name: str
    mime_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class OutgoingEmail:
    recipient: str
    subject: str
    text: str
    html: str
    sender_name: str = "Dormer"
    reply_to: str | None = None
    headers: Mapping[str, str] = field(default_factory=dict)
    attachments: Sequence[EmailAttachment] = ()


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or did not accept the message."""


class MailSender(Protocol):
    def send_email(self, email: OutgoingEmail) -> None:
        """Raise `MailDeliveryError` unless the message was accepted."""


class SmtpMailSender:
    """Flask-Mail builds the message. Its own connection has no timeout and verifies no certificate."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_email(self, email: OutgoingEmail) -> None:
        from_address = self._settings.mail_from_address
        message = flask_mail.Message(
            subject=" ".join(email.subject.split()),
            # `Address` quotes the name; Flask-Mail does not, and a comma would split it.
            sender=str(Address(" ".join(email.sender_name.split()), addr_spec=from_address)),
            recipients=[email.recipient],
            reply_to=email.reply_to,
            body=email.text,
            html=email.html,
            extra_headers=dict(email.headers),
        )
        for attachment in email.attachments:
            message.attach(attachment.file_name, attachment.mime_type, attachment.content)
        try:
            with self._connect() as connection:
                connection.sendmail(from_address, [email.recipient], message.as_bytes())
        except (OSError, UnicodeError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error

    def _connect(self) -> smtplib.SMTP:
        settings = self._settings
        connection: smtplib.SMTP
        if settings.smtp_security == "tls":
            connection = smtplib.SMTP_SSL(
                settings.smtp_host,
                settings.smtp_port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            connection = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return connection
