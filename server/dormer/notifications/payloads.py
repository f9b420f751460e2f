"""The content of an outbox message, as it is stored until delivery."""

from dataclasses import dataclass

from pydantic import TypeAdapter


@dataclass(frozen=True, kw_only=True)
class StoredAttachment:
    """A file that is read from storage at send time."""

    file_name: str
    mime_type: str
    storage_key: str


@dataclass(frozen=True, kw_only=True)
class EmailPayload:
    subject: str
    text: str
    html: str
    sender_name: str
    reply_to: str | None
    headers: dict[str, str]
    attachments: list[StoredAttachment]


EMAIL_PAYLOAD_ADAPTER = TypeAdapter(EmailPayload)
