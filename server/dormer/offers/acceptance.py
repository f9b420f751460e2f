"""Records that both sides signed one version, which puts the transaction under contract."""

from dataclasses import replace
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.formatting import format_cents, format_date
from dormer.files.models import StoredFile
from dormer.files.service import delete_file_if_unreferenced
from dormer.offers import contract_terms
from dormer.offers.compliance.findings import Finding, OfferStep, create_warning
from dormer.offers.descriptions import join_names
from dormer.offers.documents import list_documents
from dormer.offers.events import publish_offer_change
from dormer.offers.generation import require_cleared
from dormer.offers.models import Offer, OfferStatus, OfferVersion
from dormer.offers.negotiation import (
    attach_packet,
    get_negotiable_transaction,
    get_transaction,
    list_term_warnings,
)
from dormer.offers.periods import find_stated_override
from dormer.offers.schemas import OfferAcceptanceInput, OfferAcceptancePreview
from dormer.offers.terms import OfferTerms
from dormer.offers.transaction_sync import (
    attach_file_once,
    complete_pending_document,
    is_document_outstanding,
    track_pending_document,
)
from dormer.offers.version_history import require_acceptable, void_signature_requests
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction
from dormer.users.models import User
from dormer.workflows.signals import contract_ended

EXECUTED_COPY_TITLE = "Signed purchase agreement"


def preview_acceptance(version: OfferVersion, acceptance: OfferAcceptanceInput) -> OfferAcceptancePreview:
    transaction = get_negotiable_transaction(version.offer)
    terms = _get_final_terms(version, acceptance)
    return OfferAcceptancePreview(
        timeline=contract_terms.preview_timeline(
            transaction, terms, acceptance.accepted_on, find_stated_override(version)
        ),
        warnings=_list_warnings(version, terms, acceptance),
    )


def accept_version(version: OfferVersion, actor: User, acceptance: OfferAcceptanceInput) -> None:
    """Accepting the same version on the same date again changes nothing."""
    offer = version.offer
    recorded_acceptance = (offer.status, offer.accepted_version_number, offer.accepted_on)
    if recorded_acceptance == (OfferStatus.ACCEPTED, version.number, acceptance.accepted_on):
        return
    transaction = get_negotiable_transaction(offer)
    terms = _get_final_terms(version, acceptance)
    warnings = _list_warnings(version, terms, acceptance)
    contract_terms.put_under_contract(
        actor, transaction, terms, acceptance.accepted_on, find_stated_override(version)
    )
    require_cleared(warnings, acceptance.acknowledged_warning_codes)

    offer.status = OfferStatus.ACCEPTED
    offer.accepted_version_number, offer.accepted_on = version.number, acceptance.accepted_on
    version.exchanged_at = version.exchanged_at or version.created_at
    for warning in warnings:
        record_activity(transaction, actor, f"Acknowledged at acceptance: {warning.message}")
    void_signature_requests(offer)
    _file_documents(version, transaction, actor)
    publish_offer_change(offer)


def store_executed_copy(version: OfferVersion, actor: User, stored_file: StoredFile) -> None:
    """Keep the copy that both sides signed. It can be replaced until the acceptance is recorded."""
    offer, replaced_file = version.offer, version.executed_file
    is_accepted = offer.accepted_version_number == version.number
    if not is_accepted:
        get_negotiable_transaction(offer)
        require_acceptable(version)
    elif replaced_file:
        raise ConflictError(
            "version_has_file", f"offer_version_id={version.id} already has its executed copy"
        )
    version.executed_file = stored_file
    if replaced_file:
        delete_file_if_unreferenced(replaced_file)
    if is_accepted:
        complete_pending_document(get_transaction(offer), actor, EXECUTED_COPY_TITLE, stored_file)
        attach_file_once(get_transaction(offer), stored_file, EXECUTED_COPY_TITLE, actor, is_retained=True)


def _get_final_terms(version: OfferVersion, acceptance: OfferAcceptanceInput) -> OfferTerms:
    require_acceptable(version)
    terms = version.terms
    price_cents = terms.price_cents or 0
    if terms.escalation_cap_cents:
        if not price_cents <= acceptance.final_price_cents <= terms.escalation_cap_cents:
            cap_text = format_cents(terms.escalation_cap_cents)
            message = f"Enter a price from {format_cents(price_cents)} to {cap_text}."
            raise InvalidFieldsError({"finalPriceCents": message})
    elif acceptance.final_price_cents != price_cents:
        message = (
            f"This version is for {format_cents(price_cents)}. Record a different price as a counter first."
        )
        raise InvalidFieldsError({"finalPriceCents": message})
    return replace(terms, price_cents=acceptance.final_price_cents)


def _list_warnings(
    version: OfferVersion, terms: OfferTerms, acceptance: OfferAcceptanceInput
) -> list[Finding]:
    """Leave out what the agent acknowledged, in the same words, when generating a version."""
    offer, timezone = version.offer, ZoneInfo(version.offer.timezone)
    acknowledged_messages = {message for other in offer.versions for message in other.acknowledged_warnings}
    negotiated_terms = replace(terms, escalation_increment_cents=None, escalation_cap_cents=None)
    warnings = [
        warning
        for warning in list_term_warnings(offer, negotiated_terms)
        if warning.message not in acknowledged_messages
    ]
    if terms.expires_at and acceptance.accepted_on > (
        expires_on := terms.expires_at.astimezone(timezone).date()
    ):
        message = (
            f"This version expired on {format_date(expires_on)}. Check the day that the last party signed."
        )
        warnings.append(create_warning("accepted_after_expiry", OfferStep.DATES, "acceptedOn", message))
    if acceptance.accepted_on < (written_on := offer.versions[0].created_at.astimezone(timezone).date()):
        message = f"The offer was written later, on {format_date(written_on)}. Check the effective date."
        warnings.append(create_warning("accepted_before_offer", OfferStep.DATES, "acceptedOn", message))
    pending_titles = [
        document.title
        for document in list_documents(offer)
        if document.is_required and document.is_pending_upload
        if is_document_outstanding(get_transaction(offer), document.title)
    ]
    if pending_titles:
        message = f"Still to follow: {join_names(pending_titles)}. The transaction’s checklist keeps track."
        warnings.append(create_warning("documents_pending", OfferStep.DOCUMENTS, "documents", message))
    return warnings


def _file_documents(version: OfferVersion, transaction: Transaction, actor: User) -> None:
    if version.executed_file:
        attach_file_once(transaction, version.executed_file, EXECUTED_COPY_TITLE, actor, is_retained=True)
    else:
        track_pending_document(transaction, actor, EXECUTED_COPY_TITLE)
    if version.packet_file:
        attach_packet(version, actor)
    for document in list_documents(version.offer):
        if document.file and not document.is_removed:
            attach_file_once(transaction, document.file, document.title, actor, is_retained=True)


@contract_ended.connect
def terminate_accepted_offer(transaction: Transaction) -> None:
    contract_terms.delete_contract_terms(transaction)
    statement = select(Offer).filter_by(transaction_id=transaction.id, status=OfferStatus.ACCEPTED)
    for offer in db.session.scalars(statement):
        offer.status = OfferStatus.TERMINATED
        publish_offer_change(offer)
