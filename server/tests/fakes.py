from dataclasses import replace

from dormer.integrations.mail import MailDeliveryError
from dormer.production import create_integrations
from tests.listings.fakes import FakeMls


class RecordingMailSender:
    def __init__(self):
        self.sent_emails = []
        self.is_available = True

    def send_email(self, email):
        if not self.is_available:
            raise MailDeliveryError("is_available=False")
        self.sent_emails.append(email)


class RecordingSmsSender:
    def __init__(self):
        self.sent_messages = []
        self.error = None

    def send_sms(self, sms):
        if self.error:
            raise self.error
        self.sent_messages.append(sms)


def create_test_integrations(settings):
    return replace(
        create_integrations(settings),
        mail_sender=RecordingMailSender(),
        create_mls_client=FakeMls(),
        sms_sender=RecordingSmsSender(),
    )
