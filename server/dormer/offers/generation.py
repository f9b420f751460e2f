"""Fixes the draft as a new version, whose packet the worker then builds."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from uuid import uuid4

from dormer.core.background import enqueue_after_commit
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.offers.buyers import find_buyer_agreement
from dormer.offers.compliance.findings import Finding, FindingSeverity
from dormer.offers.documents import PACKET_DOCUMENTS_ADAPTER, list_packet_documents, sync_documents
from dormer.offers.draft_schemas import GenerationInput
from dormer.offers.listing_prefill import refresh_listing
from dormer.offers.models import Offer, OfferSide, OfferVersion, PacketStatus
from dormer.offers.packet_tasks import build_packet
from dormer.offers.review import check_draft
from dormer.offers.state_forms import load_offer_forms
from dormer.offers.transaction_sync import sync_transaction, track_pending_document
from dormer.offers.version_history import append_version
from dormer.transactions.activity import record_activity
from dormer.transactions.models import TransactionStatus
from dormer.users.models import User
from dormer.workflows.status import require_status


def generate_version(offer: Offer, actor: User, generation_input: GenerationInput) -> OfferVersion | None:
    """Return None if the listing has changed in a way that the agent must review first."""
    if offer.transaction:
        require_status(offer.transaction, TransactionStatus.LISTING)
    acknowledged_codes = generation_input.acknowledged_warning_codes
    agreement = find_buyer_agreement(offer, offer.terms)
    form_set = load_offer_forms(offer, offer.terms, agreement)
    require_cleared(check_draft(offer, agreement, form_set).findings, acknowledged_codes)
    if offer.listing:
        refresh_listing(offer)
        sync_documents(offer)
        form_set = load_offer_forms(offer, offer.terms, agreement)
    findings = check_draft(offer, agreement, form_set).findings
    if any(
        finding.severity == FindingSeverity.ERROR or finding.code not in acknowledged_codes
        for finding in findings
    ):
        return None

    offer.terms = replace(offer.terms, form_answers=form_set.resolved_answers)
    transaction = sync_transaction(offer, actor)
    documents = list_packet_documents(offer)
    version = OfferVersion(
        id=generation_input.id or uuid4(),
        author_side=OfferSide.BUYER,
        created_by_id=actor.id,
        terms_json=offer.terms_json,
        documents_json=PACKET_DOCUMENTS_ADAPTER.dump_python(documents, mode="json"),
        acknowledged_warnings=[finding.message for finding in findings],
        packet_status=PacketStatus.PENDING,
    )
    append_version(offer, version)
    record_activity(transaction, actor, f"Generated version {version.number} of the offer")
    for document in documents:
        if document.file_id is None:
            track_pending_document(transaction, actor, document.title)
    enqueue_after_commit(build_packet, version.id)
    return version


def require_no_errors(findings: Sequence[Finding], field_prefix: str = "") -> None:
    errors = [finding for finding in findings if finding.severity == FindingSeverity.ERROR]
    if errors:
        raise InvalidFieldsError({f"{field_prefix}{finding.field}": finding.message for finding in errors})


def require_cleared(findings: Sequence[Finding], acknowledged_codes: Collection[str]) -> None:
    require_no_errors(findings)
    if codes := [finding.code for finding in findings if finding.code not in acknowledged_codes]:
        raise ConflictError("warnings_unacknowledged", f"unacknowledged warning codes: {', '.join(codes)}")
