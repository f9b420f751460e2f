import email
import email.policy
import socket
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller

from dormer.integrations.mail import EmailAttachment, MailDeliveryError, OutgoingEmail, SmtpMailSender

EMAIL = OutgoingEmail(
    recipient="agent@listing.example", subject="Offer", text="Attached", html="<p>Attached</p>"
)


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd names the hook
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
def deliver_email(app, settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()

    def deliver(outgoing_email, smtp_security="none"):
        smtp_settings = settings.model_copy(update={"smtp_port": port, "smtp_security": smtp_security})
        SmtpMailSender(smtp_settings).send_email(outgoing_email)
        return controller.handler.messages[0]

    yield deliver
    controller.stop()


def test_sender_name_keeps_its_accents_and_punctuation(deliver_email):
    message = deliver_email(replace(EMAIL, sender_name="Linh Nguyễn, O'Connor Realty"))

    assert message["From"].addresses[0].display_name == "Linh Nguyễn, O'Connor Realty"


def test_line_break_in_a_subject_adds_no_header(deliver_email):
    message = deliver_email(replace(EMAIL, subject="Offer\r\nBcc: other@listing.example"))

    assert message["Subject"] == "Offer Bcc: other@listing.example"


def test_attachment_arrives_whole(deliver_email):
    attachment = EmailAttachment("12 O'Connor Street.pdf", "application/pdf", b"%PDF-1.7")

    [part] = deliver_email(replace(EMAIL, attachments=[attachment])).iter_attachments()

    assert (part.get_filename(), part.get_content()) == ("12 O'Connor Street.pdf", b"%PDF-1.7")


def test_server_without_starttls_gets_no_message(deliver_email):
    with pytest.raises(MailDeliveryError):
        deliver_email(EMAIL, smtp_security="starttls")
