"""What a compliance rule receives and what it reports."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from dormer.forms.form_sets import FormSet
from dormer.offers.terms import OfferTerms


class FindingSeverity(StrEnum):
    # Blocks generation.
    ERROR = "error"
    # The agent acknowledges it to generate.
    WARNING = "warning"


class OfferStep(StrEnum):
    PROPERTY = "property"
    BUYERS = "buyers"
    PRICE = "price"
    EARNEST = "earnest"
    FINANCING = "financing"
    CONTINGENCIES = "contingencies"
    DATES = "dates"
    DOCUMENTS = "documents"


@dataclass(frozen=True)
class Finding:
    severity: FindingSeverity
    code: str
    step: OfferStep
    # A camelCase path in `OfferTerms`, or `documents.<id>`.
    field: str
    message: str
    source: str | None = None


@dataclass(frozen=True, kw_only=True)
class AgreedCompensation:
    """What the buyers' written agreement says their broker earns."""

    basis_points: int | None
    amount_cents: int | None
    is_signed: bool


@dataclass(frozen=True, kw_only=True)
class ListingState:
    # None while the listing is active.
    inactive_status_label: str | None
    list_price_cents: int | None
    initial_list_price_cents: int | None
    # Labels of the property facts that the MLS has changed since the draft began.
    changed_fact_labels: Sequence[str]


@dataclass(frozen=True, kw_only=True)
class DocumentProblem:
    field: str
    title: str
    is_unreadable: bool


@dataclass(frozen=True, kw_only=True)
class ComplianceContext:
    terms: OfferTerms
    now: datetime
    timezone: str
    # None when the MLS was not checked.
    listing: ListingState | None = None
    agreed_compensation: AgreedCompensation | None = None
    document_problems: Sequence[DocumentProblem] = ()
    # The buyers whose earlier offer or agreement prefilled this one.
    prefill_buyer_names: Sequence[str] = ()
    # The packet's documents that are about the buyers, such as a pre-approval letter.
    buyer_document_titles: Sequence[str] = ()
    # "a Saturday" or a holiday's name, if closing falls on one.
    closing_day_label: str | None = None
    form_set: FormSet | None = None

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()


Rule = Callable[[ComplianceContext], Iterator[Finding]]


def create_error(code: str, step: OfferStep, field: str, message: str, source: str | None = None) -> Finding:
    return Finding(FindingSeverity.ERROR, code, step, field, message, source)


def create_warning(
    code: str, step: OfferStep, field: str, message: str, source: str | None = None
) -> Finding:
    return Finding(FindingSeverity.WARNING, code, step, field, message, source)
