"""Rules about price, earnest money, financing and broker compensation."""

from collections.abc import Iterator

from dormer.core.formatting import format_cents
from dormer.files.pdf_rendering import format_basis_points
from dormer.offers.amounts import apply_basis_points, calculate_amounts, calculate_compensation_cents
from dormer.offers.compliance.findings import (
    AgreedCompensation,
    ComplianceContext,
    Finding,
    OfferStep,
    create_error,
    create_warning,
)
from dormer.offers.terms import FinancingType, OfferTerms, OtherFinancingType, is_financed

PRICE, EARNEST, FINANCING = OfferStep.PRICE, OfferStep.EARNEST, OfferStep.FINANCING
NAR_SOURCE = "NAR practice changes, August 17, 2024"
TEXAS_SOURCE = "22 TAC 537.11"
FHA_MIN_DOWN_PAYMENT_BASIS_POINTS = 350


def check_price(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if not terms.price_cents:
        yield create_error("price_missing", PRICE, "priceCents", "Enter a price above $0.")
    elif (terms.seller_concession_cents or 0) >= terms.price_cents:
        message = "The seller’s contribution must be less than the price."
        yield create_error("concession_above_price", PRICE, "sellerConcessionCents", message)


def check_escalation(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if not terms.escalation_increment_cents and not terms.escalation_cap_cents:
        return
    if terms.property.state_code == "TX":
        message = "Texas agents may not draft an escalation clause. Remove it, or have an attorney write one."
        yield create_error("escalation_not_allowed", PRICE, "escalationCapCents", message, TEXAS_SOURCE)
    elif not terms.escalation_increment_cents:
        message = "Enter how much to beat another offer by."
        yield create_error("escalation_incomplete", PRICE, "escalationIncrementCents", message)
    elif (terms.escalation_cap_cents or 0) <= (terms.price_cents or 0):
        message = "The escalation limit must be above the offer price."
        yield create_error("escalation_cap_too_low", PRICE, "escalationCapCents", message)


def check_earnest_money(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if terms.earnest_cents is None:
        yield create_error("earnest_missing", EARNEST, "earnestCents", "Enter the earnest money, or $0.")
    if not terms.earnest_cents:
        return
    if terms.price_cents and terms.earnest_cents > terms.price_cents:
        message = "Earnest money can’t be more than the price."
        yield create_error("earnest_above_price", EARNEST, "earnestCents", message)
    if not terms.earnest_day_count:
        yield create_error("earnest_due_missing", EARNEST, "earnestDayCount", "Enter when it is due.")
    if not terms.earnest_holder:
        yield create_error("earnest_holder_missing", EARNEST, "earnestHolder", "Enter who will hold it.")


def check_option_period(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if terms.property.state_code != "TX":
        if terms.option_fee_cents or terms.option_day_count:
            message = "An option period applies only in Texas. Remove it."
            yield create_error("option_outside_texas", EARNEST, "optionFeeCents", message)
    elif terms.option_fee_cents and not terms.option_day_count:
        yield create_error(
            "option_days_missing", EARNEST, "optionDayCount", "Enter the option period’s days."
        )
    elif not terms.option_fee_cents:
        message = "Without an option fee, the buyer has no unrestricted right to terminate."
        yield create_warning("option_fee_missing", EARNEST, "optionFeeCents", message, "TREC contract, ¶5")


def check_financing(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if terms.financing is None:
        yield create_error("financing_missing", FINANCING, "financing", "Choose how they will pay.")
    if not is_financed(terms):
        return
    if terms.financing == FinancingType.OTHER and terms.other_financing is None:
        yield create_error("financing_missing", FINANCING, "otherFinancing", "Choose the kind of financing.")
    if not terms.loan_term_years:
        yield create_error("loan_term_missing", FINANCING, "loanTermYears", "Enter the loan’s term.")

    amounts = calculate_amounts(terms)
    field = "downPaymentBasisPoints" if terms.down_payment_cents is None else "downPaymentCents"
    fha_minimum_cents = apply_basis_points(amounts.price_cents, FHA_MIN_DOWN_PAYMENT_BASIS_POINTS)
    if (terms.down_payment_cents is None) == (terms.down_payment_basis_points is None):
        message = "Enter the down payment, either as a percentage or in dollars."
        yield create_error("down_payment_missing", FINANCING, field, message)
    elif amounts.price_cents and not amounts.loan_cents:
        message = "The down payment covers the whole price. Lower it, or choose cash."
        yield create_error("down_payment_too_high", FINANCING, field, message)
    elif terms.financing == FinancingType.FHA and amounts.down_payment_cents < fha_minimum_cents:
        message = f"An FHA loan needs at least 3.5% down, which is {format_cents(fha_minimum_cents)}."
        yield create_warning("fha_down_payment_low", FINANCING, field, message, "HUD Handbook 4000.1")


def get_concession_cap_basis_points(terms: OfferTerms) -> int | None:
    """Return the loan program's limit on seller contributions, or None if it has none."""
    amounts = calculate_amounts(terms)
    match terms.financing:
        case FinancingType.CONVENTIONAL if amounts.loan_cents * 100 > amounts.price_cents * 90:
            return 300
        case FinancingType.CONVENTIONAL if amounts.loan_cents * 100 > amounts.price_cents * 75:
            return 600
        case FinancingType.CONVENTIONAL:
            return 900
        case FinancingType.FHA:
            return 600
        case FinancingType.OTHER if terms.other_financing == OtherFinancingType.USDA:
            return 600
        case FinancingType.VA:
            return 400
    return None


def calculate_concession_excess_cents(terms: OfferTerms) -> int:
    cap_basis_points = get_concession_cap_basis_points(terms)
    if cap_basis_points is None or not terms.price_cents:
        return 0
    return max(
        (terms.seller_concession_cents or 0) - apply_basis_points(terms.price_cents, cap_basis_points), 0
    )


def check_concession_cap(context: ComplianceContext) -> Iterator[Finding]:
    cap_basis_points = get_concession_cap_basis_points(context.terms)
    if cap_basis_points and (excess_cents := calculate_concession_excess_cents(context.terms)):
        message = (
            f"The seller’s contribution is {format_cents(excess_cents)} over this loan’s limit of "
            f"{format_basis_points(cap_basis_points)}. The buyer would lose the excess."
        )
        source = "Fannie Mae, FHA, VA and USDA guides"
        yield create_warning("concession_above_cap", PRICE, "sellerConcessionCents", message, source)


def check_buyer_agreement(context: ComplianceContext) -> Iterator[Finding]:
    agreed = context.agreed_compensation
    if agreed is None:
        message = "There is no current written buyer agreement with these buyers."
        yield create_warning("buyer_agreement_missing", OfferStep.BUYERS, "buyers", message, NAR_SOURCE)
    elif not agreed.is_signed:
        message = "The buyer agreement with these buyers isn’t signed yet."
        yield create_warning("buyer_agreement_unsigned", OfferStep.BUYERS, "buyers", message, NAR_SOURCE)


def _calculate_agreed_cents(terms: OfferTerms, agreed: AgreedCompensation) -> int:
    return calculate_compensation_cents(terms.price_cents or 0, agreed.basis_points, agreed.amount_cents)


def check_compensation(context: ComplianceContext) -> Iterator[Finding]:
    terms, agreed = context.terms, context.agreed_compensation
    field = "compensationBasisPoints" if terms.compensation_cents is None else "compensationCents"
    if terms.compensation_cents is not None and terms.compensation_basis_points is not None:
        message = "Enter the broker’s pay either as a percentage or in dollars."
        yield create_error("compensation_ambiguous", PRICE, field, message)
        return
    if agreed is None:
        return
    amounts, agreed_cents = calculate_amounts(terms), _calculate_agreed_cents(terms, agreed)
    if amounts.compensation_cents > agreed_cents:
        message = (
            f"This pays you {format_cents(amounts.compensation_cents - agreed_cents)} more than the buyer "
            "agreement allows from any source."
        )
        yield create_warning("compensation_above_agreement", PRICE, field, message, NAR_SOURCE)
    elif amounts.seller_paid_compensation_cents < agreed_cents:
        message = (
            f"The buyer will owe {format_cents(agreed_cents - amounts.seller_paid_compensation_cents)} of "
            "your compensation. Confirm that you have told them in writing."
        )
        yield create_warning("compensation_shortfall", PRICE, field, message, "Colorado BC60 §7.3.1")
