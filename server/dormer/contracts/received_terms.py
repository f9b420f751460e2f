"""The key terms that a listing agent copies from another agent's offer."""

from dataclasses import dataclass, field, replace
from datetime import date, datetime

from marshmallow.validate import Length

from dormer.core.fields import Cents, Email, LongText, Name, Phone
from dormer.offers.terms import (
    BasisPoints,
    Contingencies,
    Contingency,
    ContingencyChoice,
    ContingencyKind,
    DayCount,
    FinancingType,
    OfferAgent,
    OfferParty,
    OfferProperty,
    OfferTerms,
    OtherFinancingType,
)
from dormer.offers.texas_periods import get_fixed_periods
from dormer.transactions.models import Transaction


@dataclass(frozen=True, kw_only=True)
class ContingencyDayCounts:
    """Days after acceptance for each `ContingencyKind`. None means that the offer does not have it."""

    inspection: DayCount | None = None
    lead_paint: DayCount | None = None
    appraisal: DayCount | None = None
    financing: DayCount | None = None
    title: DayCount | None = None
    hoa_review: DayCount | None = None
    insurance: DayCount | None = None
    sale_of_home: DayCount | None = None


@dataclass(frozen=True, kw_only=True)
class ReceivedTerms:
    buyer_names: list[Name] = field(metadata={"validate": Length(1, 8, error="Enter 1 to 8 buyers.")})
    agent_name: Name | None = None
    agent_brokerage_name: Name | None = None
    agent_email: Email | None = None
    agent_phone: Phone | None = None

    price_cents: Cents
    seller_concession_cents: Cents | None = None
    # What the seller is asked to pay the buyer's broker: a rate or an amount.
    compensation_basis_points: BasisPoints | None = None
    compensation_cents: Cents | None = None
    escalation_increment_cents: Cents | None = None
    escalation_cap_cents: Cents | None = None

    earnest_cents: Cents
    earnest_day_count: DayCount | None = None
    option_fee_cents: Cents | None = None
    option_day_count: DayCount | None = None

    financing: FinancingType
    other_financing: OtherFinancingType | None = None
    down_payment_basis_points: BasisPoints | None = None
    down_payment_cents: Cents | None = None

    contingency_day_counts: ContingencyDayCounts = field(default_factory=ContingencyDayCounts)
    close_date: date
    possession_on: date | None = None
    expires_at: datetime | None = None
    additional_terms: LongText | None = None


def build_offer_property(transaction: Transaction, *, has_hoa_review: bool = False) -> OfferProperty:
    return OfferProperty(
        address=transaction.address,
        city=transaction.city,
        state_code=transaction.state_code,
        postal_code=transaction.postal_code,
        county=transaction.county,
        year_built=transaction.year_built,
        has_hoa=has_hoa_review or transaction.has_hoa,
    )


def convert_to_offer_terms(transaction: Transaction, received: ReceivedTerms) -> OfferTerms:
    """Return `received` in the form that the rules, descriptions and timeline of `offers` take."""
    day_counts = received.contingency_day_counts
    terms = OfferTerms(
        buyers=[OfferParty(name=name) for name in received.buyer_names],
        buyer_agent=OfferAgent(
            name=received.agent_name,
            brokerage_name=received.agent_brokerage_name,
            email=received.agent_email,
            phone=received.agent_phone,
        ),
        property=build_offer_property(transaction, has_hoa_review=day_counts.hoa_review is not None),
        price_cents=received.price_cents,
        seller_concession_cents=received.seller_concession_cents,
        compensation_basis_points=received.compensation_basis_points,
        compensation_cents=received.compensation_cents,
        escalation_increment_cents=received.escalation_increment_cents,
        escalation_cap_cents=received.escalation_cap_cents,
        earnest_cents=received.earnest_cents,
        earnest_day_count=received.earnest_day_count,
        option_fee_cents=received.option_fee_cents,
        option_day_count=received.option_day_count,
        financing=received.financing,
        other_financing=received.other_financing,
        down_payment_basis_points=received.down_payment_basis_points,
        down_payment_cents=received.down_payment_cents,
        contingencies=Contingencies(
            **{kind.value: _build_contingency(getattr(day_counts, kind.value)) for kind in ContingencyKind}
        ),
        has_home_to_sell=day_counts.sale_of_home is not None,
        close_date=received.close_date,
        possession_on=received.possession_on,
        expires_at=received.expires_at,
        additional_terms=received.additional_terms,
    )
    # A Texas option period covers these whether or not they were entered.
    covered_contingencies = {
        kind.value: _build_contingency(received.option_day_count)
        for kind, fixed_period in get_fixed_periods(terms).items()
        if fixed_period.period is None
    }
    return replace(terms, contingencies=replace(terms.contingencies, **covered_contingencies))


def _build_contingency(day_count: int | None) -> Contingency:
    choice = ContingencyChoice.INCLUDED if day_count else ContingencyChoice.WAIVED
    return Contingency(choice=choice, day_count=day_count)
