"""Accepting one of a listing's offers."""

from dataclasses import replace
from zoneinfo import ZoneInfo

from dormer.contracts.events import publish_contract_change
from dormer.contracts.models import ACCEPTABLE_STATUSES, ReceivedOffer, ReceivedOfferStatus
from dormer.contracts.net_proceeds import calculate_net_cents, get_seller_costs
from dormer.contracts.received_offer_schemas import (
    OfferDecision,
    ReceivedAcceptanceInput,
    ReceivedAcceptancePreview,
)
from dormer.contracts.received_offers import (
    describe_buyers,
    list_received_offers,
    lock_offer,
    record_decision,
)
from dormer.contracts.received_terms import ReceivedTerms, convert_to_offer_terms
from dormer.contracts.term_checks import (
    list_concession_warnings,
    list_possession_warnings,
    require_consistent_amounts,
)
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.formatting import format_cents, format_date
from dormer.documents.access import get_transaction_document
from dormer.offers.acceptance import EXECUTED_COPY_TITLE
from dormer.offers.contract_terms import preview_timeline, put_under_contract
from dormer.offers.descriptions import CONTINGENCY_LABELS, join_names
from dormer.offers.terms import ContingencyKind, OfferTerms, list_waived_contingencies
from dormer.offers.transaction_sync import track_pending_document
from dormer.transactions.activity import record_activity
from dormer.transactions.models import TransactionStatus
from dormer.users.models import User
from dormer.workflows.status import require_status

# Most offers have these, so a missing one may have been overlooked when the terms were typed in.
USUAL_CONTINGENCIES = {
    ContingencyKind.INSPECTION,
    ContingencyKind.LEAD_PAINT,
    ContingencyKind.APPRAISAL,
    ContingencyKind.FINANCING,
    ContingencyKind.HOA_REVIEW,
}


def preview_acceptance(
    offer: ReceivedOffer, acceptance: ReceivedAcceptanceInput
) -> ReceivedAcceptancePreview:
    transaction = offer.transaction
    terms = _validate_acceptance(offer, acceptance)
    return ReceivedAcceptancePreview(
        net_cents=calculate_net_cents(terms, get_seller_costs(transaction)),
        warnings=[*_list_warnings(offer, acceptance, terms), *list_concession_warnings(transaction, terms)],
        timeline=preview_timeline(transaction, terms, acceptance.accepted_on, acceptance.form_override),
    )


def accept_received_offer(offer: ReceivedOffer, actor: User, acceptance: ReceivedAcceptanceInput) -> None:
    """Put the listing under contract on the offer's terms. Repeating the call changes nothing."""
    lock_offer(offer)
    transaction = offer.transaction
    final_terms = _build_final_terms(offer, acceptance)
    is_repeat = offer.terms == final_terms and transaction.accepted_on == acceptance.accepted_on
    if offer.status == ReceivedOfferStatus.ACCEPTED and is_repeat:
        return
    terms = _validate_acceptance(offer, acceptance)
    if acceptance.signed_document_id:
        get_transaction_document(transaction, acceptance.signed_document_id).is_retained = True
        offer.document_id = acceptance.signed_document_id
    else:
        track_pending_document(transaction, actor, EXECUTED_COPY_TITLE)

    _decide_other_offers(offer, actor, acceptance)
    record_activity(transaction, actor, f"Accepted the offer from {describe_buyers(offer)}")
    put_under_contract(actor, transaction, terms, acceptance.accepted_on, acceptance.form_override)
    offer.terms = final_terms
    offer.status = ReceivedOfferStatus.ACCEPTED
    publish_contract_change(transaction)


def _build_final_terms(offer: ReceivedOffer, acceptance: ReceivedAcceptanceInput) -> ReceivedTerms:
    return replace(
        offer.terms,
        price_cents=acceptance.price_cents,
        close_date=acceptance.close_date,
        possession_on=acceptance.possession_on,
        escalation_increment_cents=None,
        escalation_cap_cents=None,
        expires_at=None,
    )


def _validate_acceptance(offer: ReceivedOffer, acceptance: ReceivedAcceptanceInput) -> OfferTerms:
    """Return the terms that acceptance would put in force."""
    transaction = offer.transaction
    require_status(transaction, TransactionStatus.LISTING)
    if offer.status not in ACCEPTABLE_STATUSES:
        raise ConflictError("offer_not_open", f"received_offer_id={offer.id} is {offer.status}")
    terms = convert_to_offer_terms(transaction, _build_final_terms(offer, acceptance))
    require_consistent_amounts(transaction, terms)
    return terms


def _list_warnings(offer: ReceivedOffer, acceptance: ReceivedAcceptanceInput, terms: OfferTerms) -> list[str]:
    offered = offer.terms
    warnings = []
    if offered.expires_at and offer.status == ReceivedOfferStatus.PENDING:
        expiry_date = offered.expires_at.astimezone(ZoneInfo(offer.transaction.timezone)).date()
        if expiry_date < acceptance.accepted_on:
            warnings.append(
                f"This offer expired on {format_date(expiry_date)}. Confirm that the buyer renewed it."
            )
    highest_price_cents = offered.escalation_cap_cents or offered.price_cents
    if not offered.price_cents <= acceptance.price_cents <= highest_price_cents:
        warnings.append(
            f"{format_cents(acceptance.price_cents)} isn’t what the buyer offered. It needs a signed counter."
        )
    warnings += list_possession_warnings(acceptance.possession_on, acceptance.close_date)
    missing_kinds = [kind for kind in list_waived_contingencies(terms) if kind in USUAL_CONTINGENCIES]
    if missing_kinds:
        labels = join_names([CONTINGENCY_LABELS[kind] for kind in missing_kinds])
        warnings.append(f"No deadline is set for {labels}. If the offer has one, edit the offer first.")
    return warnings


def _decide_other_offers(offer: ReceivedOffer, actor: User, acceptance: ReceivedAcceptanceInput) -> None:
    other_offers = [
        other
        for other in list_received_offers(offer.transaction)
        if other.id != offer.id and other.status in ACCEPTABLE_STATUSES
    ]
    if not set(acceptance.backup_offer_ids) <= {other.id for other in other_offers}:
        raise InvalidFieldsError({"backupOfferIds": "One of these offers is no longer open."})
    for other in other_offers:
        is_backup = other.id in acceptance.backup_offer_ids
        record_decision(other, actor, OfferDecision.BACKUP if is_backup else OfferDecision.REJECTED)
