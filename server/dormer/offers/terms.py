"""The terms of an offer. A draft may leave any of them empty; `compliance` decides what is missing."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any

from marshmallow import fields, validate
from pydantic import TypeAdapter

from dormer.core.fields import Cents, LongText, StateCode

# 42 U.S.C. 4852d covers housing built before this year.
LEAD_PAINT_BAN_YEAR = 1978
PLAUSIBLE_YEARS_BUILT = range(1600, 2100)


class BoundedIntegerField(fields.Integer):
    value_range: validate.Range

    def __init__(self, **options: Any) -> None:
        super().__init__(strict=True, **options)
        self.validators.append(self.value_range)


class BasisPointsField(BoundedIntegerField):
    value_range = validate.Range(0, 10_000, error="Enter a percentage between 0 and 100.")


class DayCountField(BoundedIntegerField):
    value_range = validate.Range(0, 365, error="Enter a number of days up to 365.")


class YearField(BoundedIntegerField):
    value_range = validate.Range(0, 9999, error="Enter a four-digit year.")


class LoanTermField(BoundedIntegerField):
    value_range = validate.Range(1, 50, error="Enter a term between 1 and 50 years.")


# Hundredths of a percent: 250 is 2.5%.
BasisPoints = Annotated[int, BasisPointsField]
DayCount = Annotated[int, DayCountField]


class EntityType(StrEnum):
    PERSON = "person"
    TRUST = "trust"
    COMPANY = "company"


class TitleVesting(StrEnum):
    SOLE_OWNER = "sole_owner"
    JOINT_TENANTS = "joint_tenants"
    TENANTS_IN_COMMON = "tenants_in_common"


class PropertyKind(StrEnum):
    SINGLE_FAMILY = "single_family"
    TOWNHOUSE = "townhouse"
    CONDOMINIUM = "condominium"
    MULTI_FAMILY = "multi_family"
    LAND = "land"
    OTHER = "other"


class FinancingType(StrEnum):
    CASH = "cash"
    CONVENTIONAL = "conventional"
    FHA = "fha"
    VA = "va"
    OTHER = "other"


class OtherFinancingType(StrEnum):
    USDA = "usda"
    SELLER_FINANCING = "seller_financing"
    ASSUMPTION = "assumption"


class CompensationPayer(StrEnum):
    SELLER = "seller"
    LISTING_BROKER = "listing_broker"
    BUYER = "buyer"


class ContingencyChoice(StrEnum):
    INCLUDED = "included"
    WAIVED = "waived"


class ContingencyKind(StrEnum):
    """Each value is also a field name of `Contingencies`."""

    INSPECTION = "inspection"
    LEAD_PAINT = "lead_paint"
    APPRAISAL = "appraisal"
    FINANCING = "financing"
    TITLE = "title"
    HOA_REVIEW = "hoa_review"
    INSURANCE = "insurance"
    SALE_OF_HOME = "sale_of_home"


@dataclass(frozen=True, kw_only=True)
class OfferParty:
    name: str = ""
    entity_type: EntityType = EntityType.PERSON
    # The person who signs for a trust or company.
    signer_name: str | None = None
    email: str | None = None
    phone: str | None = None
    mailing_address: str | None = None


@dataclass(frozen=True, kw_only=True)
class OfferAgent:
    name: str | None = None
    license_number: str | None = None
    email: str | None = None
    phone: str | None = None
    brokerage_name: str | None = None
    brokerage_license_number: str | None = None


@dataclass(frozen=True, kw_only=True)
class OfferProperty:
    # The street line, with its unit.
    address: str | None = None
    city: str | None = None
    state_code: StateCode | None = None
    postal_code: str | None = None
    county: str | None = None
    parcel_number: str | None = None
    legal_description: LongText | None = None
    kind: PropertyKind | None = None
    year_built: Annotated[int, YearField] | None = None
    # None means unknown.
    has_hoa: bool | None = None
    has_well: bool | None = None
    has_septic: bool | None = None
    inclusions: LongText | None = None
    exclusions: LongText | None = None


@dataclass(frozen=True, kw_only=True)
class Contingency:
    # None means undecided, which blocks generation: a waiver is never an omission.
    choice: ContingencyChoice | None = None
    # Days after acceptance.
    day_count: DayCount | None = None


@dataclass(frozen=True, kw_only=True)
class Contingencies:
    inspection: Contingency = field(default_factory=Contingency)
    lead_paint: Contingency = field(default_factory=Contingency)
    appraisal: Contingency = field(default_factory=Contingency)
    financing: Contingency = field(default_factory=Contingency)
    title: Contingency = field(default_factory=Contingency)
    hoa_review: Contingency = field(default_factory=Contingency)
    insurance: Contingency = field(default_factory=Contingency)
    sale_of_home: Contingency = field(default_factory=Contingency)


@dataclass(frozen=True, kw_only=True)
class OfferTerms:
    buyers: list[OfferParty] = field(default_factory=list)
    sellers: list[OfferParty] = field(default_factory=list)
    # None leaves it for the buyer to direct before closing.
    title_vesting: TitleVesting | None = None
    buyer_agent: OfferAgent = field(default_factory=OfferAgent)
    listing_agent: OfferAgent = field(default_factory=OfferAgent)
    property: OfferProperty = field(default_factory=OfferProperty)

    price_cents: Cents | None = None
    seller_concession_cents: Cents | None = None
    # Buyer-broker compensation is a rate or an amount, never both.
    compensation_basis_points: BasisPoints | None = None
    compensation_cents: Cents | None = None
    compensation_payer: CompensationPayer = CompensationPayer.SELLER
    escalation_increment_cents: Cents | None = None
    escalation_cap_cents: Cents | None = None

    earnest_cents: Cents | None = None
    earnest_holder: str | None = None
    # Days after acceptance.
    earnest_day_count: DayCount | None = None
    # Texas only.
    option_fee_cents: Cents | None = None
    option_day_count: DayCount | None = None

    financing: FinancingType | None = None
    other_financing: OtherFinancingType | None = None
    # The down payment is a rate or an amount, never both.
    down_payment_basis_points: BasisPoints | None = None
    down_payment_cents: Cents | None = None
    loan_term_years: Annotated[int, LoanTermField] | None = None
    rate_cap_basis_points: BasisPoints | None = None

    contingencies: Contingencies = field(default_factory=Contingencies)
    has_home_to_sell: bool = False
    home_to_sell_address: str | None = None

    close_date: date | None = None
    # None means at closing.
    possession_on: date | None = None
    expires_at: datetime | None = None

    additional_terms: LongText | None = None
    # Answers to a state form's own questions, by question key.
    form_answers: dict[str, LongText] = field(default_factory=dict)


_TERMS_ADAPTER = TypeAdapter(OfferTerms)


def serialize_terms(terms: OfferTerms) -> dict[str, Any]:
    """Return the value for a JSONB column."""
    terms_json: dict[str, Any] = _TERMS_ADAPTER.dump_python(terms, mode="json")
    return terms_json


def parse_terms(terms_json: dict[str, Any]) -> OfferTerms:
    return _TERMS_ADAPTER.validate_python(terms_json)


def is_financed(terms: OfferTerms) -> bool:
    return terms.financing not in (None, FinancingType.CASH)


def is_year_built_known(year_built: int | None) -> bool:
    """MLS feeds send 0, 1 or 9999 for an unknown year."""
    return year_built in PLAUSIBLE_YEARS_BUILT


def is_lead_paint_regulated(offer_property: OfferProperty) -> bool:
    """Housing built before 1978, or in an unknown year (40 CFR 745.107)."""
    if offer_property.kind == PropertyKind.LAND:
        return False
    year_built = offer_property.year_built
    return year_built is None or not is_year_built_known(year_built) or year_built < LEAD_PAINT_BAN_YEAR


def get_contingency(terms: OfferTerms, kind: ContingencyKind) -> Contingency:
    contingency: Contingency = getattr(terms.contingencies, kind.value)
    return contingency


def list_applicable_contingencies(terms: OfferTerms) -> list[ContingencyKind]:
    """Return the kinds that this purchase must include or waive. Stored values of the others are ignored."""
    conditions = {
        ContingencyKind.LEAD_PAINT: is_lead_paint_regulated(terms.property),
        ContingencyKind.FINANCING: is_financed(terms),
        ContingencyKind.HOA_REVIEW: terms.property.has_hoa is True,
        ContingencyKind.SALE_OF_HOME: terms.has_home_to_sell,
    }
    return [kind for kind in ContingencyKind if conditions.get(kind, True)]


def list_waived_contingencies(terms: OfferTerms) -> list[ContingencyKind]:
    return [
        kind
        for kind in list_applicable_contingencies(terms)
        if get_contingency(terms, kind).choice == ContingencyChoice.WAIVED
    ]


def get_contingency_day_counts(terms: OfferTerms) -> dict[ContingencyKind, int]:
    """Return the days after acceptance of each contingency that applies and is included."""
    contingencies = {kind: get_contingency(terms, kind) for kind in list_applicable_contingencies(terms)}
    return {
        kind: contingency.day_count
        for kind, contingency in contingencies.items()
        if contingency.choice == ContingencyChoice.INCLUDED and contingency.day_count
    }


def normalize_names(names: Iterable[str]) -> set[str]:
    """Return the non-blank `names` in a form that ignores case and spacing, for matching people."""
    return {" ".join(name.casefold().split()) for name in names if name.strip()}
