"""Requests and responses of the offer writer."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from dormer.core.fields import Name
from dormer.forms.schemas import FormQuestionnaire
from dormer.integrations.mls.client import ListingStatus
from dormer.listings.schemas import MlsNumber
from dormer.offers.amounts import OfferAmounts
from dormer.offers.compliance.findings import Finding
from dormer.offers.defaults import OfferDefaults
from dormer.offers.models import MlsCheckStatus, OfferDocumentSource, OfferStatus
from dormer.offers.terms import ContingencyKind, FinancingType, OfferTerms


@dataclass(frozen=True, kw_only=True)
class BuyerSourceInput:
    buyer_agreement_id: UUID | None = None
    source_offer_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class OfferCreationInput(BuyerSourceInput):
    """With `source_offer_id`, the new offer has that one's terms for another home."""

    id: UUID | None = None
    transaction_id: UUID | None = None
    mls_number: MlsNumber | None = None


@dataclass(frozen=True, kw_only=True)
class OfferDraftInput:
    terms: OfferTerms
    draft_revision: int


@dataclass(frozen=True, kw_only=True)
class MlsCheckInput:
    # Adds or corrects the number of an offer that has no listing yet.
    mls_number: MlsNumber | None = None


class AgentDocumentKind(StrEnum):
    PRE_APPROVAL = "pre_approval"
    PROOF_OF_FUNDS = "proof_of_funds"
    OTHER = "other"


@dataclass(frozen=True, kw_only=True)
class AgentDocumentInput:
    title: Name
    kind: AgentDocumentKind = AgentDocumentKind.OTHER


@dataclass(frozen=True, kw_only=True)
class OfferDocumentChoiceInput:
    is_removed: bool | None = None
    is_pending_upload: bool | None = None


@dataclass(frozen=True, kw_only=True)
class GenerationInput:
    id: UUID | None = None
    acknowledged_warning_codes: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class BuyerSuggestion:
    names: list[str]
    description: str
    buyer_agreement_id: UUID | None = None
    source_offer_id: UUID | None = None


@dataclass(frozen=True)
class BuyerSuggestionList:
    items: list[BuyerSuggestion]


@dataclass(frozen=True, kw_only=True)
class OfferListing:
    id: UUID
    status: ListingStatus
    list_price_cents: int | None
    days_on_market: int | None
    has_photo: bool


@dataclass(frozen=True, kw_only=True)
class PeriodEnd:
    """When a period would end if the seller accepted today."""

    due_on: date
    explanation: str
    # "a Saturday" or a holiday's name.
    non_business_day_label: str | None


@dataclass(frozen=True, kw_only=True)
class ApplicableContingency:
    kind: ContingencyKind
    # Its camelCase path in `OfferTerms`.
    field: str
    label: str
    is_waivable: bool
    # Set when the state's form fixes the period, so that the agent enters no days.
    fixed_period_text: str | None
    # None unless the contingency is included for a number of days.
    period_end: PeriodEnd | None


@dataclass(frozen=True, kw_only=True)
class FinancingOption:
    financing: FinancingType
    label: str
    down_payment_basis_points: int


@dataclass(frozen=True, kw_only=True)
class OfferDocumentRow:
    id: UUID
    source: OfferDocumentSource
    title: str
    reason: str
    is_required: bool
    is_removed: bool
    is_pending_upload: bool
    lacks_file: bool
    read_error: str | None
    file_id: UUID | None
    mime_type: str | None
    page_count: int | None
    # The wording of a built-in clause, which has no file.
    clause_text: str | None


@dataclass(frozen=True, kw_only=True)
class MatchedBuyerAgreement:
    id: UUID
    is_signed: bool
    compensation_basis_points: int | None
    compensation_cents: int | None


@dataclass(frozen=True, kw_only=True)
class OfferDraft:
    """The draft with everything that the writer shows, so that the app holds no rules."""

    id: UUID
    status: OfferStatus
    transaction_id: UUID | None
    draft_revision: int
    next_version_number: int
    timezone: str
    terms: OfferTerms

    mls_number: str | None
    mls_check_status: MlsCheckStatus
    listing: OfferListing | None
    buyer_agreement: MatchedBuyerAgreement | None
    defaults: OfferDefaults

    amounts: OfferAmounts
    suggested_earnest_cents: int | None
    earnest_period_end: PeriodEnd | None
    option_period_end: PeriodEnd | None
    has_option_period: bool
    allows_escalation: bool
    financing_options: list[FinancingOption]
    financing_label: str | None
    contingencies: list[ApplicableContingency]
    closing_day_label: str | None
    documents: list[OfferDocumentRow]

    findings: list[Finding]
    passed_check_labels: list[str]
    # Why the packet will hold a summary of terms in place of a contract.
    summary_reason: str | None
    form_questionnaire: FormQuestionnaire
    updated_at: datetime
