"""Rules about contingencies and dates."""

from collections.abc import Iterator
from datetime import timedelta

from dormer.offers.compliance.findings import (
    ComplianceContext,
    Finding,
    OfferStep,
    create_error,
    create_warning,
)
from dormer.offers.descriptions import CONTINGENCY_LABELS, get_contingency_field, join_names
from dormer.offers.terms import (
    ContingencyChoice,
    ContingencyKind,
    FinancingType,
    OfferTerms,
    get_contingency,
    get_contingency_day_counts,
    list_applicable_contingencies,
    list_waived_contingencies,
)
from dormer.offers.texas_periods import get_fixed_periods

CONTINGENCIES, DATES = OfferStep.CONTINGENCIES, OfferStep.DATES
APPRAISAL_PROTECTION_SOURCES = {
    FinancingType.FHA: "HUD Handbook 4000.1",
    FinancingType.VA: "38 CFR 36.4303(k)",
}


def is_waivable(terms: OfferTerms, kind: ContingencyKind) -> bool:
    return kind != ContingencyKind.APPRAISAL or terms.financing not in APPRAISAL_PROTECTION_SOURCES


def check_contingency_choices(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    for kind in list_applicable_contingencies(terms):
        contingency, field = get_contingency(terms, kind), get_contingency_field(kind)
        label = CONTINGENCY_LABELS[kind]
        if contingency.choice is None:
            message = f"{label}: choose whether to keep or waive it."
            yield create_error("contingency_undecided", CONTINGENCIES, f"{field}.choice", message)
        elif contingency.choice == ContingencyChoice.INCLUDED and not contingency.day_count:
            message = f"{label}: enter the number of days."
            yield create_error("contingency_days_missing", CONTINGENCIES, f"{field}.dayCount", message)
    if ContingencyKind.SALE_OF_HOME in get_contingency_day_counts(terms) and not terms.home_to_sell_address:
        message = "Enter the address of the home that the buyer must sell."
        yield create_error("home_to_sell_missing", CONTINGENCIES, "homeToSellAddress", message)


def check_waivers(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    for kind in list_waived_contingencies(terms):
        field = f"{get_contingency_field(kind)}.choice"
        if terms.financing and not is_waivable(terms, kind):
            message = f"Appraisal protection can’t be waived with {terms.financing.upper()} financing."
            source = APPRAISAL_PROTECTION_SOURCES[terms.financing]
            yield create_error("appraisal_not_waivable", CONTINGENCIES, field, message, source)
        elif kind == ContingencyKind.LEAD_PAINT:
            message = "The buyer gives up the federal 10-day period to test for lead paint."
            yield create_warning("lead_paint_waived", CONTINGENCIES, field, message, "40 CFR 745.110")
        else:
            message = (
                f"{CONTINGENCY_LABELS[kind]} is waived. Backing out over it puts the earnest money at risk."
            )
            yield create_warning(f"{kind}_waived", CONTINGENCIES, field, message)


def check_closing(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if terms.close_date is None:
        yield create_error("close_date_missing", DATES, "closeDate", "Choose a closing date.")
        return
    if terms.close_date <= context.get_local_date(context.now):
        yield create_error("close_date_not_future", DATES, "closeDate", "Closing must be after today.")
        return
    if context.closing_day_label:
        message = f"Closing falls on {context.closing_day_label}, when lenders and title companies are shut."
        yield create_warning("closing_not_business_day", DATES, "closeDate", message)
    if terms.possession_on and terms.possession_on < terms.close_date:
        message = "The buyer would move in before closing, which needs its own occupancy agreement."
        yield create_warning("possession_before_closing", DATES, "possessionOn", message)


def check_expiry(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if terms.expires_at is None:
        yield create_error("expiry_missing", DATES, "expiresAt", "Choose when the offer expires.")
    elif terms.expires_at <= context.now:
        yield create_error("expiry_not_future", DATES, "expiresAt", "The expiry must be in the future.")
    elif terms.close_date and context.get_local_date(terms.expires_at) > terms.close_date:
        yield create_error(
            "expiry_after_closing", DATES, "expiresAt", "The offer must expire before closing."
        )


def check_deadlines_before_closing(context: ComplianceContext) -> Iterator[Finding]:
    """Counts from the last day on which the seller can accept."""
    terms = context.terms
    if terms.close_date is None or terms.close_date <= context.get_local_date(context.now):
        return
    last_acceptance_date = context.get_local_date(max(terms.expires_at or context.now, context.now))
    late_kinds = [
        kind
        for kind, day_count in get_contingency_day_counts(terms).items()
        if kind not in get_fixed_periods(terms)
        and last_acceptance_date + timedelta(days=day_count) > terms.close_date
    ]
    if late_kinds:
        labels = join_names([CONTINGENCY_LABELS[kind] for kind in late_kinds])
        message = f"{labels} could end after closing. Shorten the period or close later."
        field = f"{get_contingency_field(late_kinds[0])}.dayCount"
        yield create_warning("deadline_after_closing", CONTINGENCIES, field, message)
