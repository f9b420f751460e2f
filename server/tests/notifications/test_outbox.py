from datetime import timedelta

import pytest

from dormer.core.clock import get_now
from dormer.core.database import commit_session, db, rollback_session
from dormer.core.email_templates import EmailContent, EmailLink
from dormer.integrations.sms import SmsOutcomeUnknownError
from dormer.notifications.delivery import deliver_outbox_message
from dormer.notifications.outbox import cancel_queued_messages, queue_email, queue_sms
from dormer.notifications.payloads import StoredAttachment
from dormer.notifications.tasks import dispatch_outbox
from tests.transactions.factories import TransactionFactory

CONTENT = EmailContent(heading="Sign", paragraphs=[], link=EmailLink("Open", "https://x.example/secret"))
ATTACHMENT = StoredAttachment(file_name="Offer.pdf", mime_type="application/pdf", storage_key="outbox/offer")


def send_email(agent, **options):
    message = queue_email(agent.brokerage_id, "pat@client.example", "Your offer", CONTENT, **options)
    commit_session()
    db.session.refresh(message)
    return message


def get_next_hour():
    return get_now() + timedelta(hours=1)


def test_email_carries_the_senders_name_reply_to_and_headers(agent, sent_emails):
    send_email(agent, sender=agent, headers={"Auto-Submitted": "no"})

    [email] = sent_emails
    assert (email.sender_name, email.reply_to) == (agent.name, agent.email)
    assert email.headers == {"Auto-Submitted": "no"}


def test_rolled_back_email_is_not_sent(agent, sent_emails):
    queue_email(agent.brokerage_id, "pat@client.example", "Your offer", CONTENT)
    rollback_session()

    dispatch_outbox()

    assert sent_emails == []


def test_sent_message_keeps_no_content(agent):
    message = send_email(agent)

    assert (message.status, message.encrypted_payload) == ("sent", None)


def test_queued_content_is_encrypted(agent):
    assert "secret" not in send_email(agent, due_at=get_next_hour()).encrypted_payload


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 0), (60, 1)])
def test_scheduled_email_waits_for_its_due_time(agent, clock, sent_emails, elapsed_minutes, expected_count):
    send_email(agent, due_at=get_next_hour())
    clock.shift(timedelta(minutes=elapsed_minutes))

    dispatch_outbox()

    assert len(sent_emails) == expected_count


def test_repeated_delivery_sends_once(agent, sent_emails):
    deliver_outbox_message(send_email(agent).id)

    assert len(sent_emails) == 1


def test_attachment_is_read_from_storage(agent, integrations, sent_emails):
    integrations.storage.write_object(ATTACHMENT.storage_key, b"%PDF")

    send_email(agent, attachments=[ATTACHMENT])

    assert [(file.file_name, file.content) for file in sent_emails[0].attachments] == [("Offer.pdf", b"%PDF")]


def test_email_with_a_deleted_attachment_fails(agent, integrations):
    integrations.storage.delete_object(ATTACHMENT.storage_key)

    assert send_email(agent, attachments=[ATTACHMENT]).failure == "attachment_missing"


def test_sender_is_told_of_a_failure(client, agent, integrations):
    integrations.mail_sender.is_available = False

    send_email(agent, sender=agent)

    [notification] = client.get("/notifications").json["items"]
    assert notification["title"] == "Your email to pat@client.example wasn’t sent"


def test_message_interrupted_while_sending_fails_and_is_not_resent(agent, clock, integrations, monkeypatch):
    def stop_worker(_email):
        raise SystemExit

    message = send_email(agent, due_at=get_next_hour())
    clock.shift(timedelta(hours=1))
    with monkeypatch.context() as patch:
        patch.setattr(integrations.mail_sender, "send_email", stop_worker)
        with pytest.raises(SystemExit):
            deliver_outbox_message(message.id)
    clock.shift(timedelta(minutes=11))

    dispatch_outbox()

    db.session.refresh(message)
    assert (message.status, message.failure) == ("failed", "outcome_unknown")
    assert integrations.mail_sender.sent_emails == []


def test_cancelling_affects_only_that_transactions_messages(agent):
    messages = [
        send_email(agent, due_at=get_next_hour(), transaction_id=transaction.id)
        for transaction in TransactionFactory.create_batch(2, owner=agent)
    ]

    cancel_queued_messages(messages[0].transaction_id)

    assert [message.status for message in messages] == ["cancelled", "queued"]


def test_sms_timeout_has_an_unknown_outcome(agent, integrations):
    integrations.sms_sender.error = SmsOutcomeUnknownError("timed out")

    message = queue_sms(agent.brokerage_id, "+16125550142", "Hello")
    commit_session()

    db.session.refresh(message)
    assert (message.status, message.failure) == ("failed", "outcome_unknown")
