from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from marshmallow.validate import Length

from dormer.contracts.models import (
    AmendedTerms,
    AmendmentSource,
    AmendmentStatus,
    EarnestDisposition,
    TerminationReason,
)
from dormer.contracts.transaction_context import TransactionContext
from dormer.core.fields import Cents, LongText
from dormer.deadlines.timeline_schemas import TimelinePreview
from dormer.offers.changes import TermChange
from dormer.offers.descriptions import TermLine
from dormer.offers.models import PacketStatus


@dataclass(frozen=True, kw_only=True)
class DeadlineDateInput:
    deadline_id: UUID
    due_on: date


@dataclass(frozen=True, kw_only=True)
class AmendmentInput:
    """None, or the value already in force, leaves a term as it is."""

    price_cents: Cents | None = None
    # The seller's whole credit, which replaces any earlier one.
    seller_concession_cents: Cents | None = None
    close_date: date | None = None
    possession_on: date | None = None
    deadlines: list[DeadlineDateInput] = field(default_factory=list, metadata={"validate": Length(max=50)})
    repairs: LongText | None = None
    other_terms: LongText | None = None
    # An amendment written elsewhere and uploaded to the transaction. Without one, Dormer generates the PDF.
    document_id: UUID | None = None
    # The unsigned amendment that this one revises.
    replaces_amendment_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class AmendmentPreview:
    changes: list[TermChange]
    warnings: list[str]
    # The other deadlines that a new closing date affects.
    timeline: TimelinePreview


@dataclass(frozen=True, kw_only=True)
class AmendmentSigningInput:
    signed_on: date
    signed_document_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class AmendmentDetail:
    id: UUID
    title: str
    status: AmendmentStatus
    source: AmendmentSource
    terms: AmendedTerms
    signed_on: date | None
    is_contract_ended: bool
    pdf_status: PacketStatus
    # None until the PDF is ready.
    file_id: UUID | None
    mime_type: str | None
    page_count: int | None
    created_at: datetime


@dataclass(frozen=True, kw_only=True)
class EarnestOutcomeInput:
    earnest_disposition: EarnestDisposition
    earnest_cents: Cents = 0
    seller_share_cents: Cents | None = None


@dataclass(frozen=True, kw_only=True)
class TerminationInput(EarnestOutcomeInput):
    terminated_on: date
    reason: TerminationReason
    note: LongText | None = None
    document_id: UUID | None = None
    # False cancels the transaction.
    returns_to_active: bool


@dataclass(frozen=True, kw_only=True)
class TerminationDetail:
    id: UUID
    terminated_on: date
    reason_label: str
    note: str | None
    buyer_names: str
    price_cents: int
    earnest_disposition: EarnestDisposition
    earnest_cents: int
    seller_share_cents: int | None
    earnest_summary: str
    document_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class AmendableDeadline:
    id: UUID
    title: str
    # None while it waits for a document.
    due_on: date | None


@dataclass(frozen=True, kw_only=True)
class CurrentContract:
    summary: str
    price_cents: int
    seller_concession_cents: int | None
    earnest_cents: int | None
    accepted_on: date
    close_date: date
    possession_on: date | None
    term_lines: list[TermLine]
    amendable_deadlines: list[AmendableDeadline]
    # The state that mandates its own amendment form, if this one does.
    mandatory_form_state_name: str | None


@dataclass(frozen=True, kw_only=True)
class ContractOverview:
    transaction: TransactionContext
    # None unless the transaction is under contract or closed.
    contract: CurrentContract | None
    # Newest first, those of ended contracts included.
    amendments: list[AmendmentDetail]
    terminations: list[TerminationDetail]
    backup_offer_count: int
