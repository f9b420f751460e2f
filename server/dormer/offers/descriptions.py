"""Terms in the words that users read. The summary PDF, the app and the list of changes share them."""

from dataclasses import dataclass

import humps

from dormer.core.formatting import format_cents, format_date, format_instant
from dormer.files.pdf_rendering import format_basis_points
from dormer.offers.amounts import calculate_amounts
from dormer.offers.terms import (
    CompensationPayer,
    ContingencyChoice,
    ContingencyKind,
    EntityType,
    FinancingType,
    OfferAgent,
    OfferParty,
    OfferProperty,
    OfferTerms,
    OtherFinancingType,
    TitleVesting,
    get_contingency,
    is_financed,
    is_year_built_known,
    list_applicable_contingencies,
)
from dormer.offers.texas_periods import get_fixed_periods

CONTINGENCY_LABELS = {
    ContingencyKind.INSPECTION: "Inspection",
    ContingencyKind.LEAD_PAINT: "Lead-paint assessment",
    ContingencyKind.APPRAISAL: "Appraisal",
    ContingencyKind.FINANCING: "Loan commitment",
    ContingencyKind.TITLE: "Title review",
    ContingencyKind.HOA_REVIEW: "HOA review",
    ContingencyKind.INSURANCE: "Insurance",
    ContingencyKind.SALE_OF_HOME: "Sale of the buyer’s home",
}
FINANCING_LABELS: dict[FinancingType | OtherFinancingType, str] = {
    FinancingType.CASH: "Cash",
    FinancingType.CONVENTIONAL: "Conventional loan",
    FinancingType.FHA: "FHA loan",
    FinancingType.VA: "VA loan",
    FinancingType.OTHER: "Other loan",
    OtherFinancingType.USDA: "USDA loan",
    OtherFinancingType.SELLER_FINANCING: "Seller financing",
    OtherFinancingType.ASSUMPTION: "Loan assumption",
}
VESTING_LABELS = {
    TitleVesting.SOLE_OWNER: "Sole owner",
    TitleVesting.JOINT_TENANTS: "Joint tenants",
    TitleVesting.TENANTS_IN_COMMON: "Tenants in common",
}
PAYER_LABELS = {
    CompensationPayer.SELLER: "the seller",
    CompensationPayer.LISTING_BROKER: "the listing broker",
    CompensationPayer.BUYER: "the buyer",
}
YES_NO_LABELS = {True: "Yes", False: "No", None: None}


@dataclass(frozen=True)
class TermLine:
    # The term's camelCase path in `OfferTerms`.
    field: str
    label: str
    # None when the offer does not have this term.
    text: str | None


def format_day_count(day_count: int) -> str:
    return "1 day" if day_count == 1 else f"{day_count} days"


def join_names(names: list[str]) -> str:
    return " and ".join([", ".join(names[:-1]), names[-1]]) if len(names) > 1 else "".join(names)


def describe_parties(parties: list[OfferParty]) -> str:
    return join_names(
        [
            party.name if party.entity_type == EntityType.PERSON else f"{party.name} (a {party.entity_type})"
            for party in parties
            if party.name
        ]
    )


def describe_address(offer_property: OfferProperty) -> str:
    region = " ".join(filter(None, [offer_property.state_code, offer_property.postal_code]))
    return ", ".join(filter(None, [offer_property.address, offer_property.city, region]))


def describe_agent(agent: OfferAgent) -> str:
    def append_license(name: str | None, license_number: str | None) -> str | None:
        return f"{name} (license {license_number})" if name and license_number else name

    parts = [
        append_license(agent.name, agent.license_number),
        append_license(agent.brokerage_name, agent.brokerage_license_number),
    ]
    return ", ".join(filter(None, parts))


def describe_financing(terms: OfferTerms) -> str | None:
    if terms.financing == FinancingType.OTHER and terms.other_financing:
        return FINANCING_LABELS[terms.other_financing]
    return FINANCING_LABELS[terms.financing] if terms.financing else None


def describe_terms(terms: OfferTerms, timezone: str) -> list[TermLine]:
    """Return the same lines in the same order for any `terms`, so that two results can be zipped."""
    return [
        *_describe_price(terms),
        *_describe_payment(terms),
        *(describe_contingency(terms, kind) for kind in ContingencyKind),
        *_describe_dates(terms, timezone),
        *_describe_people(terms),
        *_describe_property(terms.property),
        TermLine("additionalTerms", "Additional terms", terms.additional_terms or None),
    ]


def _format_optional_cents(amount_cents: int | None) -> str | None:
    return format_cents(amount_cents) if amount_cents else None


def _describe_price(terms: OfferTerms) -> list[TermLine]:
    escalation = compensation = None
    if terms.escalation_increment_cents and terms.escalation_cap_cents:
        escalation = (
            f"{format_cents(terms.escalation_increment_cents)} over other offers, "
            f"up to {format_cents(terms.escalation_cap_cents)}"
        )
    if terms.compensation_cents:
        compensation = format_cents(terms.compensation_cents)
    elif terms.compensation_basis_points:
        compensation = f"{format_basis_points(terms.compensation_basis_points)} of the price"
    return [
        TermLine("priceCents", "Price", _format_optional_cents(terms.price_cents)),
        TermLine("escalationCapCents", "Escalation", escalation),
        TermLine(
            "sellerConcessionCents",
            "Seller pays toward closing costs",
            _format_optional_cents(terms.seller_concession_cents),
        ),
        TermLine(
            "compensationBasisPoints",
            "Buyer’s broker",
            compensation and f"{compensation}, paid by {PAYER_LABELS[terms.compensation_payer]}",
        ),
    ]


def _describe_payment(terms: OfferTerms) -> list[TermLine]:
    amounts = calculate_amounts(terms)
    earnest_due = option = down_payment = loan = loan_term = rate_cap = None
    if terms.earnest_cents and terms.earnest_day_count:
        earnest_due = f"{format_day_count(terms.earnest_day_count)} after acceptance"
    if terms.option_fee_cents and terms.option_day_count:
        option = f"{format_day_count(terms.option_day_count)} for {format_cents(terms.option_fee_cents)}"
    if is_financed(terms):
        down_payment, loan = format_cents(amounts.down_payment_cents), format_cents(amounts.loan_cents)
        loan_term = f"{terms.loan_term_years} years" if terms.loan_term_years else None
        rate_cap = format_basis_points(terms.rate_cap_basis_points) if terms.rate_cap_basis_points else None
    return [
        TermLine("earnestCents", "Earnest money", _format_optional_cents(terms.earnest_cents)),
        TermLine("earnestDayCount", "Earnest money due", earnest_due),
        TermLine("earnestHolder", "Earnest money held by", terms.earnest_holder or None),
        TermLine("optionFeeCents", "Option period", option),
        TermLine("financing", "Financing", describe_financing(terms)),
        TermLine("downPaymentCents", "Down payment", down_payment),
        TermLine("loanCents", "Loan", loan),
        TermLine("loanTermYears", "Loan term", loan_term),
        TermLine("rateCapBasisPoints", "Highest interest rate", rate_cap),
    ]


def describe_contingency(terms: OfferTerms, kind: ContingencyKind) -> TermLine:
    contingency = get_contingency(terms, kind)
    text = None
    if kind in list_applicable_contingencies(terms):
        if contingency.choice == ContingencyChoice.WAIVED:
            text = "Waived"
        elif contingency.choice == ContingencyChoice.INCLUDED and contingency.day_count:
            fixed_period = get_fixed_periods(terms).get(kind)
            text = (
                fixed_period.text
                if fixed_period
                else f"{format_day_count(contingency.day_count)} after acceptance"
            )
    return TermLine(get_contingency_field(kind), CONTINGENCY_LABELS[kind], text)


def get_contingency_field(kind: ContingencyKind) -> str:
    return f"contingencies.{humps.camelize(kind.value)}"


def _describe_dates(terms: OfferTerms, timezone: str) -> list[TermLine]:
    return [
        TermLine("closeDate", "Closing", format_date(terms.close_date) if terms.close_date else None),
        TermLine(
            "possessionOn",
            "Possession",
            format_date(terms.possession_on) if terms.possession_on else "At closing",
        ),
        TermLine(
            "expiresAt", "Expires", format_instant(terms.expires_at, timezone) if terms.expires_at else None
        ),
    ]


def _describe_people(terms: OfferTerms) -> list[TermLine]:
    home_to_sell = terms.home_to_sell_address if terms.has_home_to_sell else None
    return [
        TermLine("buyers", "Buyer", describe_parties(terms.buyers) or None),
        TermLine(
            "titleVesting", "Title taken as", terms.title_vesting and VESTING_LABELS[terms.title_vesting]
        ),
        TermLine("homeToSellAddress", "Buyer’s home to sell", home_to_sell or None),
        TermLine("sellers", "Seller", describe_parties(terms.sellers) or None),
        TermLine("buyerAgent", "Buyer’s agent", describe_agent(terms.buyer_agent) or None),
        TermLine("listingAgent", "Listing agent", describe_agent(terms.listing_agent) or None),
    ]


def _describe_property(offer_property: OfferProperty) -> list[TermLine]:
    year_built = offer_property.year_built
    return [
        TermLine("property.address", "Address", describe_address(offer_property) or None),
        TermLine("property.county", "County", offer_property.county or None),
        TermLine("property.parcelNumber", "Parcel number", offer_property.parcel_number or None),
        TermLine("property.legalDescription", "Legal description", offer_property.legal_description or None),
        TermLine(
            "property.yearBuilt", "Year built", str(year_built) if is_year_built_known(year_built) else None
        ),
        TermLine("property.hasHoa", "Homeowners association", YES_NO_LABELS[offer_property.has_hoa]),
        TermLine("property.hasWell", "Well", YES_NO_LABELS[offer_property.has_well]),
        TermLine("property.hasSeptic", "Septic system", YES_NO_LABELS[offer_property.has_septic]),
        TermLine("property.inclusions", "Included", offer_property.inclusions or None),
        TermLine("property.exclusions", "Excluded", offer_property.exclusions or None),
    ]
