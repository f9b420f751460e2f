"""Checks an amendment against the terms in force and works out what it changes."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date
from typing import TypeVar

from dormer.contracts.contract_schemas import AmendmentInput
from dormer.contracts.current_terms import ContractState
from dormer.contracts.models import AmendedDeadline, AmendedTerms, Amendment
from dormer.contracts.term_checks import require_consistent_amounts
from dormer.core.errors import ApiError, InvalidFieldsError
from dormer.core.formatting import format_cents, format_date
from dormer.offers.changes import TermChange
from dormer.offers.terms import OfferTerms

T = TypeVar("T")

# Free text adds to the contract, so several amendments can each have some.
ADDITIVE_FIELDS = {"repairs", "otherTerms"}


def build_amended_terms(
    state: ContractState, amendment_input: AmendmentInput, unsigned_amendments: Sequence[Amendment]
) -> AmendedTerms:
    close_date = _omit_unchanged(amendment_input.close_date, state.close_date)
    final_close_date = close_date or state.close_date
    if final_close_date < state.accepted_on:
        raise InvalidFieldsError({"closeDate": "Closing can’t be before acceptance."})
    current_concession_cents = state.terms.seller_concession_cents or 0
    amended = AmendedTerms(
        price_cents=_omit_unchanged(amendment_input.price_cents, state.terms.price_cents),
        seller_concession_cents=_omit_unchanged(
            amendment_input.seller_concession_cents, current_concession_cents
        ),
        close_date=close_date,
        possession_on=_resolve_possession_date(state, amendment_input.possession_on, final_close_date),
        deadlines=list(_resolve_deadlines(state, amendment_input, final_close_date)),
        repairs=amendment_input.repairs or None,
        other_terms=amendment_input.other_terms or None,
        changes=[],
    )
    require_consistent_amounts(state.transaction, apply_amended_terms(state.terms, amended))
    changes = list(_describe_changes(state, amended))
    if not changes:
        raise ApiError(422, "amendment_empty", "the amendment changes no term")
    _require_no_overlap(changes, unsigned_amendments)
    return replace(amended, changes=changes)


def apply_amended_terms(terms: OfferTerms, amended: AmendedTerms) -> OfferTerms:
    return replace(
        terms,
        price_cents=terms.price_cents if amended.price_cents is None else amended.price_cents,
        seller_concession_cents=(
            terms.seller_concession_cents
            if amended.seller_concession_cents is None
            else amended.seller_concession_cents
        ),
        close_date=amended.close_date or terms.close_date,
        possession_on=amended.possession_on or terms.possession_on,
    )


def _omit_unchanged(new_value: T | None, current_value: T | None) -> T | None:
    return None if new_value == current_value else new_value


def _resolve_possession_date(
    state: ContractState, requested_on: date | None, close_date: date
) -> date | None:
    """Without `requested_on`, possession keeps its distance from closing."""
    current_on = state.terms.possession_on
    if requested_on and requested_on < state.accepted_on:
        raise InvalidFieldsError({"possessionOn": "Possession can’t be before acceptance."})
    if current_on is None:
        return _omit_unchanged(requested_on, close_date)
    if close_date == state.close_date:
        return _omit_unchanged(requested_on, current_on)
    return requested_on or current_on + (close_date - state.close_date)


def _resolve_deadlines(
    state: ContractState, amendment_input: AmendmentInput, close_date: date
) -> Iterator[AmendedDeadline]:
    deadlines_by_id = {deadline.id: deadline for deadline in state.list_amendable_deadlines()}
    for date_input in amendment_input.deadlines:
        field = f"deadlines.{date_input.deadline_id}"
        deadline = deadlines_by_id.pop(date_input.deadline_id, None)
        if deadline is None:
            raise InvalidFieldsError({field: "This deadline is no longer open."})
        if not state.accepted_on <= date_input.due_on <= close_date:
            raise InvalidFieldsError({field: "Choose a date between acceptance and closing."})
        if date_input.due_on != state.get_due_date(deadline):
            yield AmendedDeadline(
                deadline_id=deadline.id,
                deadline_type=deadline.deadline_type,
                title=deadline.title,
                due_on=date_input.due_on,
            )


def _describe_changes(state: ContractState, amended: AmendedTerms) -> Iterator[TermChange]:
    """An empty `old_text` means that no earlier value is on record."""
    terms = state.terms
    if amended.price_cents is not None:
        old_price = format_cents(state.transaction.price_cents)
        yield TermChange("priceCents", "Price", old_price, format_cents(amended.price_cents))
    if amended.seller_concession_cents is not None:
        old_credit = format_cents(terms.seller_concession_cents) if terms.seller_concession_cents else ""
        new_credit = format_cents(amended.seller_concession_cents)
        yield TermChange("sellerConcessionCents", "Seller’s total credit", old_credit, new_credit)
    if amended.close_date:
        yield _describe_date_change("closeDate", "Closing", state.close_date, amended.close_date)
    if amended.possession_on:
        yield _describe_date_change("possessionOn", "Possession", terms.possession_on, amended.possession_on)
    due_dates_by_id = {deadline.id: state.get_due_date(deadline) for deadline in state.deadlines}
    for deadline in amended.deadlines:
        old_date = due_dates_by_id[deadline.deadline_id]
        yield _describe_date_change(
            f"deadlines.{deadline.deadline_id}", deadline.title, old_date, deadline.due_on
        )
    if amended.repairs:
        yield TermChange("repairs", "Repairs", "", amended.repairs)
    if amended.other_terms:
        yield TermChange("otherTerms", "Other terms", "", amended.other_terms)


def _describe_date_change(field: str, label: str, old_date: date | None, new_date: date) -> TermChange:
    return TermChange(field, label, format_date(old_date) if old_date else "", format_date(new_date))


def _require_no_overlap(changes: Sequence[TermChange], unsigned_amendments: Sequence[Amendment]) -> None:
    """If two unsigned amendments changed one term, its value would depend on the order of signing."""
    fields = {change.field for change in changes} - ADDITIVE_FIELDS
    errors = {
        change.field: f"{amendment.title} already changes this. Revise or withdraw it first."
        for amendment in unsigned_amendments
        for change in amendment.terms.changes
        if change.field in fields
    }
    if errors:
        raise InvalidFieldsError(errors)
