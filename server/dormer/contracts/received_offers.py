"""Records the offers that a listing receives."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from dormer.contracts.events import publish_contract_change
from dormer.contracts.models import CONTRACT_STATUSES, ReceivedOffer, ReceivedOfferStatus
from dormer.contracts.received_offer_schemas import OfferDecision, ReceivedOfferInput
from dormer.contracts.received_terms import ReceivedTerms, convert_to_offer_terms
from dormer.contracts.term_checks import CONFLICT_CODES, OMISSION_CODES, find_amount_errors
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.formatting import format_cents
from dormer.documents.access import get_transaction_document
from dormer.offers.descriptions import join_names
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import Transaction, TransactionSide, TransactionStatus
from dormer.transactions.retention import mark_for_retention
from dormer.users.models import User
from dormer.workflows.status import require_status

MAX_OFFER_COUNT = 100
EXPIRY_REMINDER_LEAD = timedelta(hours=3)

DECISION_SUMMARIES = {
    OfferDecision.PENDING: "Reopened the offer from {buyers}",
    OfferDecision.BACKUP: "Kept the offer from {buyers} as a backup",
    OfferDecision.REJECTED: "Rejected the offer from {buyers}",
    OfferDecision.WITHDRAWN: "Recorded that the offer from {buyers} was withdrawn",
}


def list_received_offers(transaction: Transaction) -> Sequence[ReceivedOffer]:
    statement = select(ReceivedOffer).filter_by(transaction_id=transaction.id)
    return db.session.scalars(statement.order_by(ReceivedOffer.created_at, ReceivedOffer.id)).all()


def describe_buyers(offer: ReceivedOffer) -> str:
    return join_names(offer.terms.buyer_names)


def record_received_offer(
    transaction: Transaction, actor: User, offer_input: ReceivedOfferInput
) -> ReceivedOffer:
    lock_record(transaction)
    if transaction.side != TransactionSide.SELLER:
        raise ConflictError("not_a_listing", f"transaction_id={transaction.id} is on the buyer side")
    require_status(transaction, TransactionStatus.LISTING, TransactionStatus.UNDER_CONTRACT)
    if len(list_received_offers(transaction)) >= MAX_OFFER_COUNT:
        raise ConflictError(
            "too_many_offers", f"transaction_id={transaction.id} has {MAX_OFFER_COUNT} offers"
        )

    offer = ReceivedOffer(brokerage_id=transaction.brokerage_id, transaction=transaction)
    _apply_input(offer, offer_input)
    insert_record(offer)
    # Brokers must keep rejected offers too.
    mark_for_retention(transaction.id)
    price = format_cents(offer_input.terms.price_cents)
    _record_change(offer, actor, f"Recorded an offer of {price} from {describe_buyers(offer)}")
    return offer


def update_received_offer(offer: ReceivedOffer, actor: User, offer_input: ReceivedOfferInput) -> None:
    _lock_unaccepted_offer(offer)
    old_price_cents, new_price_cents = offer.terms.price_cents, offer_input.terms.price_cents
    _apply_input(offer, offer_input)
    summary = f"Edited the offer from {describe_buyers(offer)}"
    if old_price_cents != new_price_cents:
        summary += f": {format_cents(old_price_cents)} to {format_cents(new_price_cents)}"
    _record_change(offer, actor, summary)


def record_decision(offer: ReceivedOffer, actor: User, decision: OfferDecision) -> None:
    _lock_unaccepted_offer(offer)
    status = ReceivedOfferStatus(decision.value)
    if offer.status != status:
        offer.status = status
        _record_change(offer, actor, DECISION_SUMMARIES[decision].format(buyers=describe_buyers(offer)))


def delete_received_offer(offer: ReceivedOffer, actor: User) -> None:
    """Delete the key terms. The offer's PDF stays in the transaction's documents."""
    _lock_unaccepted_offer(offer)
    _record_change(offer, actor, f"Deleted the offer from {describe_buyers(offer)}")
    db.session.delete(offer)


def lock_offer(offer: ReceivedOffer) -> None:
    """Lock the listing, which guards all of its offers, and reload the offer's status and terms."""
    lock_record(offer.transaction)
    db.session.refresh(offer, ["status", "terms_json"])


def _lock_unaccepted_offer(offer: ReceivedOffer) -> None:
    lock_offer(offer)
    if offer.status in CONTRACT_STATUSES:
        raise ConflictError("offer_already_accepted", f"received_offer_id={offer.id} is {offer.status}")


def _apply_input(offer: ReceivedOffer, offer_input: ReceivedOfferInput) -> None:
    terms = offer_input.terms
    _validate_terms(offer.transaction, terms)
    if offer_input.document_id and offer_input.document_id != offer.document_id:
        get_transaction_document(offer.transaction, offer_input.document_id).is_retained = True
    offer.document_id = offer_input.document_id
    offer.terms = terms
    remind_at = terms.expires_at - EXPIRY_REMINDER_LEAD if terms.expires_at else None
    offer.remind_at = remind_at if remind_at and remind_at > get_now() else None


def _validate_terms(transaction: Transaction, terms: ReceivedTerms) -> None:
    offer_terms = convert_to_offer_terms(transaction, terms)
    findings = find_amount_errors(transaction, offer_terms, CONFLICT_CODES | OMISSION_CODES)
    if findings:
        raise InvalidFieldsError({f"terms.{finding.field}": finding.message for finding in findings})


def _record_change(offer: ReceivedOffer, actor: User, summary: str) -> None:
    record_activity(offer.transaction, actor, summary)
    publish_contract_change(offer.transaction)
