"""Ends a contract and records what happens to the earnest money."""

from collections.abc import Sequence

from sqlalchemy import select

from dormer.contracts.amendments import list_amendments, mark_withdrawn
from dormer.contracts.contract_schemas import EarnestOutcomeInput, TerminationInput
from dormer.contracts.current_terms import get_open_contract_state
from dormer.contracts.events import publish_contract_change
from dormer.contracts.models import (
    AmendmentStatus,
    EarnestDisposition,
    ReceivedOfferStatus,
    Termination,
    TerminationReason,
)
from dormer.contracts.received_offers import list_received_offers
from dormer.contracts.term_checks import require_date_during_contract
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.errors import InvalidFieldsError
from dormer.core.formatting import format_cents, format_date
from dormer.documents.access import get_transaction_document
from dormer.offers.descriptions import describe_parties
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import PartyRole, Transaction, TransactionSide, TransactionStatus
from dormer.transactions.parties import ROLE_LABELS, list_parties
from dormer.users.models import User
from dormer.workflows.signals import contract_ended
from dormer.workflows.status import change_status

REASON_LABELS = {
    TerminationReason.INSPECTION: "Inspection",
    TerminationReason.FINANCING: "Financing",
    TerminationReason.APPRAISAL: "Appraisal",
    TerminationReason.MUTUAL_AGREEMENT: "Mutual agreement",
    TerminationReason.OTHER: "Other",
}
BUYER_SIDE_ROLES = (PartyRole.BUYER, PartyRole.BUYER_AGENT, PartyRole.LENDER)


def list_terminations(transaction: Transaction) -> Sequence[Termination]:
    statement = select(Termination).filter_by(transaction_id=transaction.id)
    return db.session.scalars(statement.order_by(Termination.created_at.desc())).all()


def terminate_contract(transaction: Transaction, actor: User, termination_input: TerminationInput) -> None:
    lock_record(transaction)
    state = get_open_contract_state(transaction)
    require_date_during_contract(transaction, termination_input.terminated_on, "terminatedOn")
    if termination_input.document_id:
        get_transaction_document(transaction, termination_input.document_id).is_retained = True
    termination = Termination(
        brokerage_id=transaction.brokerage_id,
        transaction_id=transaction.id,
        terminated_on=termination_input.terminated_on,
        reason=termination_input.reason,
        note=termination_input.note or None,
        document_id=termination_input.document_id,
        buyer_names=describe_parties(state.terms.buyers),
        price_cents=transaction.price_cents,
    )
    _apply_earnest_outcome(termination, termination_input)
    insert_record(termination)
    summary = f"Terminated the contract on {format_date(termination.terminated_on)}"
    record_activity(transaction, actor, f"{summary}. {describe_earnest_outcome(termination)}")
    status = TransactionStatus.LISTING if termination_input.returns_to_active else TransactionStatus.CANCELLED
    change_status(transaction, actor, status)


def update_earnest_outcome(termination: Termination, actor: User, outcome: EarnestOutcomeInput) -> None:
    """Correct the record, as when a dispute is settled."""
    _apply_earnest_outcome(termination, outcome)
    summary = f"Updated the termination. {describe_earnest_outcome(termination)}"
    record_activity(termination.transaction, actor, summary)
    publish_contract_change(termination.transaction)


def describe_earnest_outcome(termination: Termination) -> str:
    earnest = f"The {format_cents(termination.earnest_cents)} earnest money"
    seller_share_cents = termination.seller_share_cents or 0
    buyer_share_cents = termination.earnest_cents - seller_share_cents
    return {
        EarnestDisposition.RETURNED_TO_BUYER: f"{earnest} goes back to the buyer.",
        EarnestDisposition.PAID_TO_SELLER: f"{earnest} goes to the seller.",
        EarnestDisposition.SPLIT: (
            f"{earnest} is split: {format_cents(buyer_share_cents)} to the buyer "
            f"and {format_cents(seller_share_cents)} to the seller."
        ),
        EarnestDisposition.DISPUTED: f"{earnest} is disputed and stays with its holder.",
        EarnestDisposition.NOT_DEPOSITED: "No earnest money was deposited.",
    }[termination.earnest_disposition]


@contract_ended.connect
def end_contract_records(transaction: Transaction) -> None:
    """Runs however the contract ends, by termination or by a plain change of status."""
    for amendment in list_amendments(transaction):
        amendment.contract_ended_at = amendment.contract_ended_at or get_now()
        if amendment.status == AmendmentStatus.UNSIGNED:
            mark_withdrawn(amendment)
    for offer in list_received_offers(transaction):
        if offer.status == ReceivedOfferStatus.ACCEPTED:
            offer.status = ReceivedOfferStatus.TERMINATED
    if transaction.side == TransactionSide.SELLER:
        _mark_former_buyer_contacts(transaction)
    publish_contract_change(transaction)


def _mark_former_buyer_contacts(transaction: Transaction) -> None:
    """Keep their details, but out of the roles that the next contract's documents are filled from."""
    for party in list_parties(transaction):
        if party.role in BUYER_SIDE_ROLES:
            party.company = ", ".join(filter(None, [f"Former {ROLE_LABELS[party.role]}", party.company]))
            party.role = PartyRole.OTHER


def _apply_earnest_outcome(termination: Termination, outcome: EarnestOutcomeInput) -> None:
    is_deposited = outcome.earnest_disposition != EarnestDisposition.NOT_DEPOSITED
    is_split = outcome.earnest_disposition == EarnestDisposition.SPLIT
    if is_deposited and not outcome.earnest_cents:
        raise InvalidFieldsError({"earnestCents": "Enter the amount that was deposited."})
    if is_split and not 0 < (outcome.seller_share_cents or 0) < outcome.earnest_cents:
        message = f"Enter an amount above $0 and below {format_cents(outcome.earnest_cents)}."
        raise InvalidFieldsError({"sellerShareCents": message})
    termination.earnest_disposition = outcome.earnest_disposition
    termination.earnest_cents = outcome.earnest_cents if is_deposited else 0
    termination.seller_share_cents = outcome.seller_share_cents if is_split else None
