"""Turns a message's content into an SMS or an email."""

from flask import render_template

from dormer.core.phone_numbers import format_phone_number
from dormer.messages.content import MessageContent
from dormer.notifications.models import OutboxChannel
from dormer.notifications.payloads import EmailPayload
from dormer.users.models import User


def render_body(sender: User, channel: OutboxChannel, content: MessageContent) -> str:
    signature = f"{sender.name}, {sender.brokerage.name}"
    return _join_blocks(
        f"{content.greeting}\n{content.introduction}",
        "\n".join(f"{figure.label}: {figure.value}" for figure in content.figures),
        *(f'{quote.caption}: "{quote.text}"' for quote in content.quotes),
        *(
            "\n".join([f"{vendor.name} ({vendor.category_label})", *vendor.contact_lines])
            for vendor in content.vendors
        ),
        content.note,
        content.review_url,
        f"{signature}\nReply STOP to opt out." if channel == OutboxChannel.SMS else signature,
    )


def render_email(sender: User, content: MessageContent, unsubscribe_url: str) -> EmailPayload:
    body = render_body(sender, OutboxChannel.EMAIL, content)
    return EmailPayload(
        subject=content.subject,
        text=_join_blocks(body, sender.office.postal_address, f"Unsubscribe: {unsubscribe_url}"),
        html=render_template(
            "messages/client_email.html",
            content=content,
            sender=sender,
            sender_phone=sender.phone and format_phone_number(sender.phone),
            unsubscribe_url=unsubscribe_url,
        ),
        sender_name=sender.name,
        reply_to=sender.email,
        # RFC 8058
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
        attachments=[],
    )


def _join_blocks(*blocks: str | None) -> str:
    return "\n\n".join(block for block in blocks if block)
