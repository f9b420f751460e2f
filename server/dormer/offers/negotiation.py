"""What happens between generating an offer and accepting it: sending, counters, rejection, withdrawal."""

from dataclasses import replace
from uuid import UUID, uuid4

from dormer.core.clock import get_now, get_today
from dormer.core.errors import ConflictError, InvalidFieldsError, require_found
from dormer.core.formatting import format_cents
from dormer.files.models import StoredFile
from dormer.offers import version_history as history
from dormer.offers.buyers import find_buyer_agreement
from dormer.offers.changes import list_term_changes
from dormer.offers.compliance.checks import check_negotiated_terms
from dormer.offers.compliance.findings import Finding, FindingSeverity
from dormer.offers.defaults import calculate_default_expiry, get_office_defaults
from dormer.offers.documents import sync_documents
from dormer.offers.drafts import require_editable
from dormer.offers.events import publish_offer_change
from dormer.offers.generation import require_no_errors
from dormer.offers.models import (
    AWAITING_ANSWER_STATUSES,
    Offer,
    OfferSide,
    OfferStatus,
    OfferVersion,
    PacketStatus,
)
from dormer.offers.periods import get_office_id
from dormer.offers.review import build_context
from dormer.offers.schemas import CounterInput, OfferOutcome
from dormer.offers.terms import OfferTerms
from dormer.offers.transaction_sync import attach_file_once
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.transactions.retention import mark_for_retention
from dormer.users.models import User
from dormer.workflows.status import require_status

OUTCOME_SUMMARIES = {
    OfferOutcome.REJECTED: "Recorded that the seller rejected the offer",
    OfferOutcome.WITHDRAWN: "Withdrew the offer",
}


def get_transaction(offer: Offer) -> Transaction:
    if offer.transaction is None:
        raise ConflictError("offer_not_generated", f"offer_id={offer.id} has no version")
    return offer.transaction


def get_negotiable_transaction(offer: Offer) -> Transaction:
    require_editable(offer)
    transaction = get_transaction(offer)
    require_status(transaction, TransactionStatus.LISTING)
    return transaction


def find_sendable_version(offer: Offer) -> OfferVersion | None:
    version = history.find_latest_version(offer)
    is_open = offer.status in (OfferStatus.GENERATED, OfferStatus.EXPIRED, *AWAITING_ANSWER_STATUSES)
    return version if is_open and version and version.author_side == OfferSide.BUYER else None


def mark_sent(version: OfferVersion, actor: User, recipient_email: str | None = None) -> None:
    """Record that `version` went to the other side, by Dormer's email or by other means."""
    offer = version.offer
    transaction = get_negotiable_transaction(offer)
    if version is not find_sendable_version(offer):
        raise ConflictError("version_superseded", f"offer_version_id={version.id} is not the one to send")
    if recipient_email or version.exchanged_at is None:
        recipient = f" to {recipient_email}" if recipient_email else ""
        record_activity(transaction, actor, f"Sent version {version.number} of the offer{recipient}")
    if version.exchanged_at is None:
        _await_answer(version, OfferStatus.SENT)
    attach_packet(version, actor)
    publish_offer_change(offer)


def attach_packet(version: OfferVersion, actor: User) -> None:
    if version.packet_file is None:
        raise ConflictError("packet_not_ready", f"offer_version_id={version.id} has no file")
    attach_file_once(
        get_transaction(version.offer),
        version.packet_file,
        history.get_version_title(version),
        actor,
        is_retained=version.exchanged_at is not None,
    )


def _await_answer(version: OfferVersion, status: OfferStatus) -> None:
    offer = version.offer
    version.exchanged_at = get_now()
    offer.status, offer.expires_at, offer.expiry_reminded_at = status, version.terms.expires_at, None
    mark_for_retention(get_transaction(offer).id)


def check_terms(offer: Offer, terms: OfferTerms) -> list[Finding]:
    return check_negotiated_terms(build_context(offer, terms, find_buyer_agreement(offer, terms)))


def list_term_warnings(offer: Offer, terms: OfferTerms) -> list[Finding]:
    return [finding for finding in check_terms(offer, terms) if finding.severity == FindingSeverity.WARNING]


def record_counter(offer: Offer, actor: User, counter_input: CounterInput) -> None:
    """Store the seller's terms as a version, and start the buyers' answer from them."""
    transaction = get_negotiable_transaction(offer)
    answered_version = _find_answered_version(offer, counter_input.answered_version_id)
    if answered_version and answered_version.exchanged_at is None:
        mark_sent(answered_version, actor)
    previous_version = history.find_last_exchanged_version(offer)
    if previous_version is None:
        raise ConflictError("offer_not_sent", f"offer_id={offer.id} has no version that was sent")
    terms = counter_input.terms
    require_no_errors(check_terms(offer, terms), field_prefix="terms.")
    if not list_term_changes(
        replace(previous_version.terms, expires_at=terms.expires_at), terms, offer.timezone
    ):
        raise InvalidFieldsError({"terms.priceCents": "Enter at least one term that the seller changed."})

    version = OfferVersion(
        id=counter_input.id or uuid4(),
        author_side=OfferSide.SELLER,
        created_by_id=actor.id,
        terms=terms,
        packet_status=PacketStatus.READY,
    )
    history.append_version(offer, version)
    _await_answer(version, OfferStatus.COUNTERED)
    defaults = get_office_defaults(get_office_id(offer))
    answer_expires_at = calculate_default_expiry(defaults, get_today(offer.timezone), offer.timezone)
    offer.terms = replace(terms, expires_at=answer_expires_at)
    offer.draft_revision += 1
    sync_documents(offer)
    record_activity(
        transaction, actor, f"Recorded the seller’s counter at {format_cents(terms.price_cents or 0)}"
    )
    publish_offer_change(offer)


def _find_answered_version(offer: Offer, version_id: UUID | None) -> OfferVersion | None:
    if version_id is None:
        return next(iter(history.list_acceptable_versions(offer)), None)
    versions_by_id = {version.id: version for version in offer.versions}
    version = require_found(versions_by_id.get(version_id), f"answered_version_id={version_id}")
    history.require_acceptable(version)
    return version


def store_counter_file(version: OfferVersion, actor: User, stored_file: StoredFile) -> None:
    if version.author_side != OfferSide.SELLER or version.file is not None:
        raise ConflictError("version_has_file", f"offer_version_id={version.id} already has its file")
    version.file = stored_file
    attach_packet(version, actor)


def end_offer(offer: Offer, actor: User, outcome: OfferOutcome) -> None:
    require_editable(offer)
    transaction, status = get_transaction(offer), OfferStatus(outcome.value)
    if offer.status != status:
        offer.status = status
        history.void_signature_requests(offer)
        record_activity(transaction, actor, OUTCOME_SUMMARIES[outcome])
        publish_offer_change(offer)
