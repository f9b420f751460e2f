"""Builds packets in the worker."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dormer.core.background import background_task, enqueue_after_commit, periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.files.errors import FileRejectedError
from dormer.files.models import PDF_MIME_TYPE, StoredFile
from dormer.files.service import read_file_as_pdf, store_generated_file
from dormer.files.signer_positions import serialize_positions
from dormer.offers.access import select_offers
from dormer.offers.agreement import Agreement, FormsChangedError, render_agreement
from dormer.offers.documents import PACKET_DOCUMENTS_ADAPTER
from dormer.offers.events import publish_offer_change
from dormer.offers.models import LOST_STATUSES, Offer, OfferSide, OfferStatus, OfferVersion, PacketStatus
from dormer.offers.packet import Cover, Packet, PacketPart, UnreadablePartError, assemble_packet
from dormer.offers.periods import COUNTING_RULES_ADAPTER
from dormer.offers.version_history import find_last_exchanged_version

RETRY_DELAY = timedelta(seconds=30)
BUILD_TIMEOUT = timedelta(minutes=5)


@background_task
def build_packet(offer_version_id: UUID) -> None:
    claim = select(OfferVersion.offer_id).filter_by(id=offer_version_id, packet_status=PacketStatus.PENDING)
    offer_id = db.session.scalar(claim.with_for_update(skip_locked=True))
    offer = db.session.scalar(select_offers().where(Offer.id == offer_id))
    if offer is None:
        return
    version = next(version for version in offer.versions if version.id == offer_version_id)
    try:
        packet, agreement = render_packet(version)
    except UnreadablePartError as error:
        version.packet_status = PacketStatus.FAILED
        version.failure_message = f"“{error.title}” couldn’t be read. Upload another copy and generate again."
    except FormsChangedError:
        version.packet_status = PacketStatus.FAILED
        version.failure_message = (
            "An admin has just changed the forms. Review the offer and generate it again."
        )
    else:
        version.file = store_generated_file(offer.brokerage_id, packet.content, PDF_MIME_TYPE)
        version.signer_positions_json = serialize_positions(packet.signer_positions)
        version.is_summary = agreement.is_summary
        version.counting_rules_json = COUNTING_RULES_ADAPTER.dump_python(
            agreement.counting_rules, mode="json"
        )
        version.packet_status = PacketStatus.READY
        # The agent may have changed the status while the packet was rendered.
        db.session.refresh(offer, ["status"], with_for_update=True)
        if offer.status in (OfferStatus.DRAFT, *LOST_STATUSES):
            offer.status = OfferStatus.GENERATED
    publish_offer_change(offer)


def render_packet(version: OfferVersion) -> tuple[Packet, Agreement]:
    offer, terms = version.offer, version.terms
    documents = PACKET_DOCUMENTS_ADAPTER.validate_python(version.documents_json)
    attachments = [_read_attachment(item.title, item.file_id) for item in documents if item.file_id]
    agreement = render_agreement(offer, terms, version.number)
    previous_version = find_last_exchanged_version(offer)
    if agreement.is_summary:
        heading = "Proposed terms (not a contract)"
    elif previous_version and previous_version.author_side == OfferSide.SELLER:
        heading = "Buyer’s counteroffer"
    else:
        heading = "Offer to purchase"
    cover = Cover(
        heading=heading,
        terms=terms,
        timezone=offer.timezone,
        mls_number=offer.mls_number,
        pending_titles=[document.title for document in documents if document.file_id is None],
        previous_terms=previous_version.terms if previous_version else None,
    )
    return assemble_packet(cover, [*agreement.parts, *attachments]), agreement


def _read_attachment(title: str, file_id: UUID) -> PacketPart:
    stored_file = db.session.get(StoredFile, file_id)
    if stored_file is None:
        raise UnreadablePartError(title)
    try:
        return PacketPart(title, read_file_as_pdf(stored_file))
    except (FileNotFoundError, FileRejectedError) as error:
        raise UnreadablePartError(title) from error


@periodic_task(RETRY_DELAY)
def retry_pending_packets() -> None:
    """Queue the packets whose task was lost or crashed, and give up on them after `BUILD_TIMEOUT`."""
    versions = db.session.scalars(
        select(OfferVersion)
        .where(
            OfferVersion.packet_status == PacketStatus.PENDING,
            OfferVersion.created_at < get_now() - RETRY_DELAY,
        )
        .with_for_update(of=OfferVersion, skip_locked=True)
    )
    for version in versions.all():
        if version.created_at > get_now() - BUILD_TIMEOUT:
            enqueue_after_commit(build_packet, version.id)
        else:
            version.packet_status = PacketStatus.FAILED
            version.failure_message = "The PDF couldn’t be built. Your draft is saved, so try again."
            publish_offer_change(db.session.get_one(Offer, version.offer_id))
