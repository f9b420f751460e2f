"""Requests and responses about an offer once it is written: its versions and its negotiation."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from dormer.core.fields import Cents, Email, LongText
from dormer.core.pagination import PageQuery
from dormer.deadlines.timeline_schemas import TimelinePreview
from dormer.notifications.models import OutboxStatus
from dormer.offers.changes import TermChange
from dormer.offers.compliance.findings import Finding
from dormer.offers.descriptions import TermLine
from dormer.offers.draft_schemas import OfferDraft
from dormer.offers.models import OfferSide, OfferStatus, PacketStatus
from dormer.offers.terms import ContingencyKind, FinancingType, OfferTerms


class OfferGroup(StrEnum):
    # Not sent yet.
    DRAFTS = "drafts"
    AWAITING_ANSWER = "awaiting_answer"
    ACCEPTED = "accepted"
    ENDED = "ended"


@dataclass(frozen=True, kw_only=True)
class OfferQuery(PageQuery):
    group: OfferGroup | None = None
    transaction_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class OfferCounts:
    drafts: int
    awaiting_answer: int
    accepted: int
    ended: int


@dataclass(frozen=True, kw_only=True)
class OfferSummary:
    """The figures are the current terms: the contract's, the buyers' standing offer, or the draft."""

    id: UUID
    status: OfferStatus
    # Who has to answer.
    turn: OfferSide | None
    owner_id: UUID
    owner_name: str
    transaction_id: UUID | None
    timezone: str
    address: str | None
    city: str | None
    mls_number: str | None
    listing_id: UUID | None
    has_photo: bool
    buyers: list[str]
    price_cents: int | None
    earnest_cents: int | None
    financing: FinancingType | None
    contingencies: list[ContingencyKind]
    close_date: date | None
    # Of the seller's counter, while one is open.
    expires_at: datetime | None
    counter_price_cents: int | None
    accepted_on: date | None
    updated_at: datetime


@dataclass(frozen=True, kw_only=True)
class OfferVersionDetail:
    id: UUID
    offer_id: UUID
    number: int
    title: str
    author_side: OfferSide
    created_at: datetime
    terms: OfferTerms
    # The contingencies that apply and whose periods a counter can change.
    negotiable_contingencies: list[TermLine]
    # Since the version that it answers or revises.
    changes: list[TermChange]
    acknowledged_warnings: list[str]
    packet_status: PacketStatus
    failure_message: str | None
    is_summary: bool
    file_id: UUID | None
    mime_type: str | None
    page_count: int | None
    is_signed: bool
    has_executed_copy: bool
    is_attached: bool
    exchanged_at: datetime | None
    recipient_email: str | None
    delivery_status: OutboxStatus | None


@dataclass(frozen=True, kw_only=True)
class OfferDetail(OfferSummary):
    current_term_lines: list[TermLine]
    current_version_id: UUID | None
    open_counter_id: UUID | None
    counter_warnings: list[Finding]
    # The latest version, if the buyers wrote it and can still send it.
    sendable_version_id: UUID | None
    # The first is the likelier one, and the base of a counter.
    acceptable_version_ids: list[UUID]
    # Oldest first.
    versions: list[OfferVersionDetail]
    # Edits that no version has yet.
    draft_changes: list[TermChange]
    is_editable: bool
    is_deletable: bool
    listing_agent_name: str | None
    listing_agent_email: str | None
    # After a loss, while the transaction has no other open offer.
    can_cancel_transaction: bool
    # After acceptance: the same buyers' offers to withdraw.
    other_open_offers: list[OfferSummary]


@dataclass(frozen=True, kw_only=True)
class GenerationResult:
    # None if the listing changed: `draft` then has new findings to review.
    version: OfferVersionDetail | None
    draft: OfferDraft


@dataclass(frozen=True, kw_only=True)
class OfferEmailInput:
    recipient_email: Email
    cover_note: LongText = ""


@dataclass(frozen=True, kw_only=True)
class CounterInput:
    id: UUID | None = None
    terms: OfferTerms
    # One of `OfferDetail.acceptable_version_ids`. None means the first.
    answered_version_id: UUID | None = None


class OfferOutcome(StrEnum):
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


@dataclass(frozen=True, kw_only=True)
class OfferOutcomeInput:
    outcome: OfferOutcome


@dataclass(frozen=True, kw_only=True)
class OfferAcceptanceInput:
    # The effective date: the day that the last party signed, which may be before today.
    accepted_on: date
    final_price_cents: Cents
    acknowledged_warning_codes: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class OfferAcceptancePreview:
    timeline: TimelinePreview
    warnings: list[Finding]


@dataclass(frozen=True, kw_only=True)
class PurchaseAgreementStatus:
    """The built-in agreement, filled with sample values, and its approval."""

    wording_version: int
    page_count: int
    approved_at: datetime | None
    approved_by_name: str | None
