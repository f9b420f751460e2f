"""The terms in force on a transaction, and the one way to put it under contract from `OfferTerms`."""

from dataclasses import replace
from datetime import date

from sqlalchemy import select

from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.core.formatting import format_cents, format_date
from dormer.deadlines import timeline
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import DeadlineType
from dormer.deadlines.scheduling import get_local_date
from dormer.deadlines.timeline_schemas import TimelineInput, TimelinePreview
from dormer.forms.timelines import find_counting_override, list_form_periods
from dormer.offers.descriptions import TermLine, describe_terms, get_contingency_field
from dormer.offers.form_values import build_period_values
from dormer.offers.models import ContractTerms
from dormer.offers.periods import list_timeline_periods
from dormer.offers.terms import ContingencyKind, OfferTerms
from dormer.offers.transaction_sync import add_parties
from dormer.transactions.models import Transaction
from dormer.users.models import User
from dormer.workflows import contract_dates

TERM_FIELDS_BY_DEADLINE_TYPE = {
    DeadlineType.EARNEST_MONEY: "earnestDayCount",
    DeadlineType.OPTION: "optionFeeCents",
    **{DeadlineType(kind.value): get_contingency_field(kind) for kind in ContingencyKind},
}


def preview_timeline(
    transaction: Transaction,
    terms: OfferTerms,
    accepted_on: date,
    form_override: CountingOverride | None = None,
) -> TimelinePreview:
    return timeline.preview_timeline(
        transaction, _build_timeline_input(transaction, terms, accepted_on, form_override)
    )


def put_under_contract(
    user: User,
    transaction: Transaction,
    terms: OfferTerms,
    accepted_on: date,
    form_override: CountingOverride | None = None,
) -> None:
    """Set the price, dates, parties, time-of-sale items and deadlines. `terms` holds the final price."""
    timeline_input = _build_timeline_input(transaction, terms, accepted_on, form_override)
    contract_dates.put_under_contract(transaction, user, timeline_input, terms.price_cents)
    add_parties(transaction, user, terms)
    save_contract_terms(
        transaction, replace(terms, escalation_increment_cents=None, escalation_cap_cents=None)
    )


def find_contract_terms(transaction: Transaction) -> OfferTerms | None:
    """The price and closing date come from the transaction, where they can also be changed."""
    record = _find_record(transaction)
    return overlay_transaction(record.terms, transaction) if record else None


def overlay_transaction(terms: OfferTerms, transaction: Transaction) -> OfferTerms:
    """Return `terms` with the transaction's price and closing date. Possession moves with closing."""
    possession_on = terms.possession_on
    if possession_on and terms.close_date and transaction.close_date:
        possession_on += transaction.close_date - terms.close_date
    return replace(
        terms,
        price_cents=transaction.price_cents,
        close_date=transaction.close_date,
        possession_on=possession_on,
    )


def describe_contract_terms(terms: OfferTerms, transaction: Transaction) -> list[TermLine]:
    """Give each period as its date on the timeline, because amendments change dates and not day counts."""
    texts_by_field = {}
    for deadline in timeline.list_timeline_deadlines(transaction):
        field = TERM_FIELDS_BY_DEADLINE_TYPE.get(deadline.deadline_type)
        if field and (due_on := get_local_date(deadline.due_at, transaction.timezone)):
            texts_by_field[field] = _describe_due_date(terms, deadline.deadline_type, due_on)
    return [
        replace(line, text=texts_by_field.get(line.field, line.text))
        for line in describe_terms(terms, transaction.timezone)
    ]


def _describe_due_date(terms: OfferTerms, deadline_type: DeadlineType, due_on: date) -> str:
    if deadline_type == DeadlineType.EARNEST_MONEY:
        return format_date(due_on)
    if deadline_type == DeadlineType.OPTION and terms.option_fee_cents:
        return f"Until {format_date(due_on)}, for {format_cents(terms.option_fee_cents)}"
    return f"Until {format_date(due_on)}"


def save_contract_terms(transaction: Transaction, terms: OfferTerms) -> None:
    record = _find_record(transaction) or ContractTerms(
        brokerage_id=transaction.brokerage_id, transaction_id=transaction.id
    )
    record.terms = terms
    db.session.add(record)


def delete_contract_terms(transaction: Transaction) -> None:
    if record := _find_record(transaction):
        db.session.delete(record)


def _find_record(transaction: Transaction) -> ContractTerms | None:
    return db.session.scalar(select(ContractTerms).filter_by(transaction_id=transaction.id))


def _build_timeline_input(
    transaction: Transaction, terms: OfferTerms, accepted_on: date, form_override: CountingOverride | None
) -> TimelineInput:
    if accepted_on > get_today(transaction.timezone):
        raise InvalidFieldsError({"acceptedOn": "The effective date can’t be in the future."})
    if terms.close_date is None:
        raise InvalidFieldsError({"closeDate": "Choose a closing date."})
    if accepted_on > terms.close_date:
        raise InvalidFieldsError({"acceptedOn": "The effective date can’t be after closing."})
    return TimelineInput(
        accepted_on=accepted_on,
        close_date=terms.close_date,
        periods=list_timeline_periods(terms)
        + list_form_periods(build_period_values(terms), terms.form_answers),
        form_override=form_override or find_counting_override(terms.form_answers),
    )
