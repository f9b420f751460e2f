"""The contract as the app shows it: terms in force, amendments and past terminations."""

from collections.abc import Sequence

from dormer.addresses.states import MANDATORY_FORM_STATE_NAMES
from dormer.contracts.amendments import list_amendments
from dormer.contracts.contract_schemas import (
    AmendableDeadline,
    AmendmentDetail,
    ContractOverview,
    CurrentContract,
    TerminationDetail,
)
from dormer.contracts.current_terms import NON_AMENDABLE_TYPES, ContractState, find_contract_state
from dormer.contracts.models import Amendment, AmendmentStatus, ReceivedOfferStatus, Termination
from dormer.contracts.received_offers import list_received_offers
from dormer.contracts.termination import REASON_LABELS, describe_earnest_outcome, list_terminations
from dormer.contracts.transaction_context import build_transaction_context
from dormer.core.formatting import format_cents, format_date
from dormer.deadlines.models import Deadline
from dormer.offers.descriptions import CONTINGENCY_LABELS, TermLine, describe_terms, join_names
from dormer.offers.terms import list_waived_contingencies
from dormer.transactions.models import Transaction, TransactionStatus

# Periods are left out: amendments move them, so their dates come from the timeline.
LEADING_TERM_FIELDS = {
    "priceCents",
    "sellerConcessionCents",
    "compensationBasisPoints",
    "earnestCents",
    "earnestHolder",
    "financing",
    "downPaymentCents",
    "loanCents",
}
TRAILING_TERM_FIELDS = {"buyers", "sellers", "additionalTerms"}


def build_contract_overview(transaction: Transaction) -> ContractOverview:
    state = find_contract_state(transaction)
    amendments = list_amendments(transaction)
    current_amendments = [amendment for amendment in amendments[::-1] if amendment.contract_ended_at is None]
    return ContractOverview(
        transaction=build_transaction_context(transaction),
        contract=_describe_contract(state, current_amendments) if state else None,
        amendments=[describe_amendment(amendment) for amendment in amendments],
        terminations=[_describe_termination(termination) for termination in list_terminations(transaction)],
        backup_offer_count=sum(
            offer.status == ReceivedOfferStatus.BACKUP for offer in list_received_offers(transaction)
        ),
    )


def describe_amendment(amendment: Amendment) -> AmendmentDetail:
    file = amendment.file
    return AmendmentDetail(
        id=amendment.id,
        title=amendment.title,
        status=amendment.status,
        source=amendment.source,
        terms=amendment.terms,
        signed_on=amendment.signed_on,
        is_contract_ended=amendment.contract_ended_at is not None,
        pdf_status=amendment.pdf_status,
        file_id=file.id if file else None,
        mime_type=file.mime_type if file else None,
        page_count=file.page_count if file else None,
        created_at=amendment.created_at,
    )


def _describe_contract(state: ContractState, amendments: Sequence[Amendment]) -> CurrentContract:
    transaction = state.transaction
    signed_amendments = [amendment for amendment in amendments if amendment.status == AmendmentStatus.SIGNED]
    return CurrentContract(
        summary=_summarize_contract(state, amendments),
        price_cents=transaction.price_cents,
        seller_concession_cents=state.terms.seller_concession_cents,
        earnest_cents=state.terms.earnest_cents,
        accepted_on=state.accepted_on,
        close_date=state.close_date,
        possession_on=state.terms.possession_on,
        term_lines=[line for line in _list_term_lines(state, signed_amendments) if line.text],
        amendable_deadlines=[
            AmendableDeadline(id=deadline.id, title=deadline.title, due_on=state.get_due_date(deadline))
            for deadline in state.list_amendable_deadlines()
        ],
        mandatory_form_state_name=MANDATORY_FORM_STATE_NAMES.get(transaction.state_code),
    )


def _summarize_contract(state: ContractState, amendments: Sequence[Amendment]) -> str:
    price, close_date = format_cents(state.transaction.price_cents), state.close_date
    if state.transaction.status == TransactionStatus.CLOSED:
        return f"Closed at {price} on {close_date:%B} {close_date.day}."
    summary = f"{price}, closing {close_date:%B} {close_date.day}."
    unsigned_titles = [item.title for item in amendments if item.status == AmendmentStatus.UNSIGNED]
    if not unsigned_titles:
        return f"{summary} Nothing is waiting for a signature."
    verb = "is" if len(unsigned_titles) == 1 else "are"
    return f"{summary} {join_names(unsigned_titles)} {verb} not signed yet."


def _list_term_lines(state: ContractState, signed_amendments: Sequence[Amendment]) -> list[TermLine]:
    terms = state.terms
    lines = describe_terms(terms, state.transaction.timezone)
    waived_labels = [CONTINGENCY_LABELS[kind] for kind in list_waived_contingencies(terms)]
    return [
        *(line for line in lines if line.field in LEADING_TERM_FIELDS),
        TermLine("acceptedOn", "Accepted", format_date(state.accepted_on)),
        *(
            _describe_deadline(state, item)
            for item in state.deadlines
            if item.deadline_type not in NON_AMENDABLE_TYPES
        ),
        TermLine("closeDate", "Closing", format_date(state.close_date)),
        TermLine(
            "possessionOn", "Possession", format_date(terms.possession_on) if terms.possession_on else None
        ),
        TermLine("contingencies", "Not contingent on", join_names(waived_labels)),
        *(line for line in lines if line.field in TRAILING_TERM_FIELDS),
        *(line for amendment in signed_amendments for line in _list_added_terms(amendment)),
    ]


def _describe_deadline(state: ContractState, deadline: Deadline) -> TermLine:
    due_on = state.get_due_date(deadline)
    return TermLine(
        f"deadlines.{deadline.id}", deadline.title, format_date(due_on) if due_on else "Waiting for document"
    )


def _list_added_terms(amendment: Amendment) -> list[TermLine]:
    return [
        TermLine(f"{amendment.id}.repairs", f"Repairs, from {amendment.title}", amendment.terms.repairs),
        TermLine(f"{amendment.id}.otherTerms", f"Terms from {amendment.title}", amendment.terms.other_terms),
    ]


def _describe_termination(termination: Termination) -> TerminationDetail:
    return TerminationDetail(
        id=termination.id,
        terminated_on=termination.terminated_on,
        reason_label=REASON_LABELS[termination.reason],
        note=termination.note,
        buyer_names=termination.buyer_names,
        price_cents=termination.price_cents,
        earnest_disposition=termination.earnest_disposition,
        earnest_cents=termination.earnest_cents,
        seller_share_cents=termination.seller_share_cents,
        earnest_summary=describe_earnest_outcome(termination),
        document_id=termination.document_id,
    )
