"""What the agent should know before writing an amendment."""

from dormer.buyer_agreements.service import list_buyer_agreements_on
from dormer.contracts.amendment_terms import apply_amended_terms
from dormer.contracts.current_terms import ContractState
from dormer.contracts.models import AmendedTerms
from dormer.contracts.term_checks import (
    list_compensation_warnings,
    list_concession_warnings,
    list_possession_warnings,
)
from dormer.deadlines.business_days import is_weekend_or_holiday
from dormer.deadlines.calculator import describe_non_business_day
from dormer.offers.buyers import match_buyer_agreement
from dormer.offers.terms import FinancingType, OfferTerms
from dormer.transactions.models import TransactionSide

# HUD Handbook 4000.1.
FHA_PRICE_WARNING = "With an FHA loan, a higher price needs a new amendatory clause that states it."


def list_amended_term_warnings(state: ContractState, amended: AmendedTerms) -> list[str]:
    transaction, terms = state.transaction, apply_amended_terms(state.terms, amended)
    warnings = []
    if amended.price_cents is not None or amended.seller_concession_cents is not None:
        warnings += list_concession_warnings(transaction, terms)
    if amended.price_cents is not None:
        warnings += _list_buyer_agreement_warnings(state, terms)
        if terms.financing == FinancingType.FHA and amended.price_cents > transaction.price_cents:
            warnings.append(FHA_PRICE_WARNING)
    if amended.close_date and is_weekend_or_holiday(amended.close_date, transaction.state_code):
        warnings.append(
            f"Closing falls on {describe_non_business_day(amended.close_date, transaction.state_code)}."
        )
    return warnings + list_possession_warnings(amended.possession_on, amended.close_date or state.close_date)


def list_blank_name_warnings(state: ContractState) -> list[str]:
    return [
        f"No {role} is in Contacts, so the {role}’s name will be blank."
        for role, parties in (("buyer", state.buyers), ("seller", state.sellers))
        if not parties
    ]


def _list_buyer_agreement_warnings(state: ContractState, terms: OfferTerms) -> list[str]:
    """The agreement that was current at acceptance covers the purchase until it closes."""
    transaction = state.transaction
    # A contract that was entered without an offer has no financing, and no compensation to compare.
    if transaction.side != TransactionSide.BUYER or terms.financing is None:
        return []
    agreements = list_buyer_agreements_on(transaction.owner_id, state.accepted_on)
    return list_compensation_warnings(transaction, terms, match_buyer_agreement(agreements, terms))
