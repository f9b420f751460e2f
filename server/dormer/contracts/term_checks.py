"""The offer writer's compliance rules, as far as they apply to terms that Dormer did not write."""

from dataclasses import replace
from datetime import date

from dormer.buyer_agreements.models import BuyerAgreement
from dormer.core.clock import get_now, get_today
from dormer.core.errors import InvalidFieldsError
from dormer.offers.buyers import get_agreed_compensation
from dormer.offers.compliance import money_rules
from dormer.offers.compliance.findings import ComplianceContext, Finding, Rule
from dormer.offers.terms import OfferTerms
from dormer.transactions.models import Transaction

AMOUNT_RULES: list[Rule] = [
    money_rules.check_price,
    money_rules.check_escalation,
    money_rules.check_earnest_money,
    money_rules.check_option_period,
    money_rules.check_financing,
    money_rules.check_compensation,
]
# Amounts that contradict each other.
CONFLICT_CODES = {"price_missing", "concession_above_price", "earnest_above_price", "down_payment_too_high"}
# Blanks that would drop a deadline or distort the comparison.
OMISSION_CODES = {
    "escalation_incomplete",
    "escalation_cap_too_low",
    "earnest_due_missing",
    "option_days_missing",
    "down_payment_missing",
    "compensation_ambiguous",
}


def find_amount_errors(transaction: Transaction, terms: OfferTerms, codes: set[str]) -> list[Finding]:
    context = _build_context(transaction, terms)
    return [finding for rule in AMOUNT_RULES for finding in rule(context) if finding.code in codes]


def require_consistent_amounts(transaction: Transaction, terms: OfferTerms) -> None:
    """For a request that can change only the price and the seller's credit."""
    errors = {
        "sellerConcessionCents" if finding.field == "sellerConcessionCents" else "priceCents": finding.message
        for finding in find_amount_errors(transaction, terms, CONFLICT_CODES)
    }
    if errors:
        raise InvalidFieldsError(errors)


def list_concession_warnings(transaction: Transaction, terms: OfferTerms) -> list[str]:
    context = _build_context(transaction, terms)
    return [finding.message for finding in money_rules.check_concession_cap(context)]


def list_compensation_warnings(
    transaction: Transaction, terms: OfferTerms, agreement: BuyerAgreement | None
) -> list[str]:
    context = replace(
        _build_context(transaction, terms), agreed_compensation=get_agreed_compensation(agreement)
    )
    return [finding.message for finding in money_rules.check_compensation(context)]


def list_possession_warnings(possession_on: date | None, close_date: date) -> list[str]:
    is_early = possession_on is not None and possession_on < close_date
    return ["The buyer would take possession before closing."] if is_early else []


def require_date_during_contract(transaction: Transaction, day: date, field: str) -> None:
    if day > get_today(transaction.timezone):
        raise InvalidFieldsError({field: "This can’t be in the future."})
    if transaction.accepted_on and day < transaction.accepted_on:
        raise InvalidFieldsError({field: "This can’t be before acceptance."})


def _build_context(transaction: Transaction, terms: OfferTerms) -> ComplianceContext:
    return ComplianceContext(terms=terms, now=get_now(), timezone=transaction.timezone)
