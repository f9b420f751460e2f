"""What a client message says, independent of its channel. The app's preview draws the same structure."""

from dataclasses import dataclass, field
from uuid import UUID

from pydantic import TypeAdapter


@dataclass(frozen=True)
class ReportFigure:
    value: int
    label: str


@dataclass(frozen=True)
class FeedbackQuote:
    text: str
    caption: str


@dataclass(frozen=True, kw_only=True)
class SharedVendor:
    id: UUID
    name: str
    category_label: str
    contact_lines: list[str]


@dataclass(frozen=True, kw_only=True)
class MessageContent:
    subject: str
    heading: str
    greeting: str
    introduction: str
    figures: list[ReportFigure] = field(default_factory=list)
    quotes: list[FeedbackQuote] = field(default_factory=list)
    vendors: list[SharedVendor] = field(default_factory=list)
    note: str | None = None
    review_url: str | None = None


MESSAGE_CONTENT_ADAPTER = TypeAdapter(MessageContent)
