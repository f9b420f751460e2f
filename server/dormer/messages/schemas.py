from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from marshmallow import validate

from dormer.core.fields import LongText, Name, Phone, TextField, WebAddress
from dormer.core.pagination import PageQuery
from dormer.messages.content import MessageContent, ReportFigure
from dormer.messages.models import MessageKind
from dormer.notifications.models import OutboxChannel
from dormer.showings.models import ClientInterest

MAX_SELECTION_COUNT = 30
_SELECTION_METADATA = {"validate": validate.Length(max=MAX_SELECTION_COUNT, error="Choose at most {max}.")}


class MessageTextField(TextField):
    max_length = 2000


MessageText = Annotated[str, MessageTextField]


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


@dataclass(frozen=True, kw_only=True)
class ClientMessageInput:
    id: UUID | None = None
    party_id: UUID
    kind: MessageKind
    channel: OutboxChannel
    # A reminder's text, or the agent's note on any other kind.
    note: MessageText | None = None
    # None sends as soon as possible.
    send_at: datetime | None = None
    period_days: int = field(default=7, metadata={"validate": validate.Range(1, 365)})
    # The showing log entries whose feedback an activity report quotes.
    feedback_ids: list[UUID] = field(default_factory=list, metadata=_SELECTION_METADATA)
    vendor_ids: list[UUID] = field(default_factory=list, metadata=_SELECTION_METADATA)
    review_url: WebAddress | None = None


@dataclass(frozen=True, kw_only=True)
class ClientMessageQuery(PageQuery):
    kind: MessageKind | None = None


@dataclass(frozen=True, kw_only=True)
class MessagePreview:
    channel: OutboxChannel
    recipient: str
    content: MessageContent
    # The SMS, or the email's plain text.
    body: str
    send_at: datetime
    is_immediate: bool
    # `send_at` was moved out of the quiet hours.
    is_deferred: bool


@dataclass(frozen=True, kw_only=True)
class ClientMessageOverview:
    id: UUID
    party_id: UUID | None
    party_name: str
    kind: MessageKind
    channel: OutboxChannel
    recipient: str
    content: MessageContent
    body: str
    status: MessageStatus
    send_at: datetime
    failure_explanation: str | None
    # The message may have arrived although it failed.
    is_outcome_unknown: bool
    can_cancel: bool


@dataclass(frozen=True, kw_only=True)
class ChannelAvailability:
    """Why each channel cannot be used for a contact, in the user's words, or None if it can."""

    email_block_explanation: str | None
    sms_block_explanation: str | None


@dataclass(frozen=True)
class OwnReviewLink:
    url: str | None


@dataclass(frozen=True, kw_only=True)
class LoggedShowingInput:
    shown_on: date
    shown_by: Name | None = None
    feedback: MessageText | None = None
    client_interest: ClientInterest | None = None


@dataclass(frozen=True, kw_only=True)
class ShowingLogEntry:
    id: UUID
    shown_on: date
    shown_by: str | None
    feedback: str | None
    client_interest: ClientInterest | None
    # False for a completed showing request.
    is_editable: bool


@dataclass(frozen=True, kw_only=True)
class ShowingLog:
    entries: list[ShowingLogEntry]
    figures: list[ReportFigure]


@dataclass(frozen=True, kw_only=True)
class SmsReplyInput:
    phone: Phone
    text: LongText
