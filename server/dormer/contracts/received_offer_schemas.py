from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from marshmallow import fields

from dormer.contracts.models import ReceivedOfferStatus
from dormer.contracts.received_terms import ReceivedTerms
from dormer.contracts.transaction_context import TransactionContext
from dormer.core.fields import Cents
from dormer.core.schemas import ResponseSchema
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.timeline_schemas import TimelinePreview
from dormer.offers.descriptions import TermLine
from dormer.offers.models import PacketStatus
from dormer.offers.terms import BasisPoints


@dataclass(frozen=True, kw_only=True)
class ReceivedOfferInput:
    terms: ReceivedTerms
    # The offer's PDF, already uploaded to the transaction.
    document_id: UUID | None = None


class OfferDecision(StrEnum):
    """The `ReceivedOfferStatus` values that can be set directly."""

    PENDING = "pending"
    BACKUP = "backup"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


@dataclass(frozen=True)
class OfferDecisionInput:
    status: OfferDecision


@dataclass(frozen=True, kw_only=True)
class ReceivedAcceptanceInput:
    accepted_on: date
    # After any escalation or counter.
    price_cents: Cents
    close_date: date
    # None means at closing.
    possession_on: date | None = None
    signed_document_id: UUID | None = None
    # How the signed form counts days, such as Colorado's weekend checkbox.
    form_override: CountingOverride | None = None
    # The listing's other open offers are rejected.
    backup_offer_ids: list[UUID] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class ReceivedAcceptancePreview:
    net_cents: int
    warnings: list[str]
    timeline: TimelinePreview


@dataclass(frozen=True, kw_only=True)
class SellerCosts:
    listing_fee_basis_points: BasisPoints | None = None
    # Transfer taxes, title and settlement fees.
    closing_cost_basis_points: BasisPoints | None = None
    mortgage_payoff_cents: Cents | None = None
    other_cost_cents: Cents | None = None


@dataclass(frozen=True)
class SellerDeduction:
    label: str
    amount_cents: int


@dataclass(frozen=True, kw_only=True)
class ReceivedOfferDetail:
    id: UUID
    status: ReceivedOfferStatus
    is_expired: bool
    buyer_label: str
    financing_label: str
    terms: ReceivedTerms
    term_lines: list[TermLine]
    deductions: list[SellerDeduction]
    net_cents: int
    warnings: list[str]
    document_id: UUID | None
    created_at: datetime


@dataclass(frozen=True)
class ComparisonCell:
    text: str
    # Better for the seller than at least one other offer, and no worse than any.
    is_best: bool = False


@dataclass(frozen=True)
class ComparisonRow:
    label: str
    # One for each of `OfferComparison.offer_ids`.
    cells: list[ComparisonCell]
    is_total: bool = False


@dataclass(frozen=True)
class ComparisonSection:
    title: str
    rows: list[ComparisonRow]


@dataclass(frozen=True, kw_only=True)
class OfferComparison:
    summary: str
    # Says what the estimated net leaves out.
    net_note: str
    offer_ids: list[UUID]
    sections: list[ComparisonSection]


@dataclass(frozen=True, kw_only=True)
class ReceivedOfferOverview:
    transaction: TransactionContext
    # Accepted, pending, backup and then ended offers, each by estimated net.
    offers: list[ReceivedOfferDetail]
    comparison: OfferComparison
    seller_costs: SellerCosts
    is_lead_paint_regulated: bool


class ComparisonExportSchema(ResponseSchema):
    id = fields.UUID()
    pdf_status = fields.Enum(PacketStatus)
    document_id = fields.UUID(allow_none=True)
