"""Emails a packet to the listing agent, as an attachment or as a link that expires."""

from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.email_templates import EmailContent, EmailLink
from dormer.core.errors import ConflictError, require_found
from dormer.core.formatting import format_cents, format_date, format_instant
from dormer.core.settings import get_settings
from dormer.files.file_names import build_file_name
from dormer.notifications.outbox import queue_email
from dormer.notifications.payloads import StoredAttachment
from dormer.offers.access import select_offers
from dormer.offers.descriptions import describe_address, describe_parties
from dormer.offers.models import Offer, OfferStatus, OfferVersion
from dormer.offers.negotiation import mark_sent
from dormer.offers.schemas import OfferEmailInput
from dormer.offers.terms import OfferTerms
from dormer.offers.version_history import get_version_title
from dormer.users.models import User

# Base64 adds a third, and many mail servers refuse a message above 20 MB.
MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024
LINK_LIFETIME = timedelta(days=7)


def send_version(version: OfferVersion, actor: User, email_input: OfferEmailInput) -> None:
    offer, terms = version.offer, version.terms
    mark_sent(version, actor, email_input.recipient_email)
    if terms.expires_at and terms.expires_at <= get_now():
        raise ConflictError("version_expired", f"offer_version_id={version.id} expired at {terms.expires_at}")
    packet_file = require_found(version.packet_file, f"file of offer_version_id={version.id}")
    attachment = StoredAttachment(
        file_name=build_file_name(get_version_title(version), packet_file.mime_type),
        mime_type=packet_file.mime_type,
        storage_key=packet_file.storage_key,
    )
    is_link = packet_file.size_bytes > MAX_ATTACHMENT_BYTES
    subject = f"{'Proposed terms for' if version.is_summary else 'Offer on'} {terms.property.address}"
    note_lines = [line for line in email_input.cover_note.splitlines() if line.strip()]
    content = EmailContent(
        heading=subject,
        paragraphs=[*note_lines, _describe_offer(terms, offer.timezone)],
        link=EmailLink("Download the PDF", _create_link(version)) if is_link else None,
        footnote=f"The PDF is too large to attach. The link works for {LINK_LIFETIME.days} days."
        if is_link
        else None,
    )
    version.recipient_email = email_input.recipient_email
    version.outbox_message = queue_email(
        offer.brokerage_id,
        email_input.recipient_email,
        subject,
        content,
        sender=offer.owner,
        attachments=[] if is_link else [attachment],
        transaction_id=offer.transaction_id,
    )


def _describe_offer(terms: OfferTerms, timezone: str) -> str:
    sentences = [
        f"From {describe_parties(terms.buyers)}: {format_cents(terms.price_cents or 0)} "
        f"for {describe_address(terms.property)}.",
        f"Closing is {format_date(terms.close_date)}." if terms.close_date else None,
        f"Please answer by {format_instant(terms.expires_at, timezone)}." if terms.expires_at else None,
    ]
    return " ".join(filter(None, sentences))


def _get_link_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt="offer-packet-link")


def _create_link(version: OfferVersion) -> str:
    return f"{get_settings().public_url}/public/offer-packets/{_get_link_serializer().dumps(str(version.id))}"


def find_linked_version(packet_token: str) -> OfferVersion | None:
    """Return None if the link is invalid or has expired, or if the offer was withdrawn."""
    try:
        version_id = UUID(
            _get_link_serializer().loads(packet_token, max_age=int(LINK_LIFETIME.total_seconds()))
        )
    except BadData:
        return None
    statement = select_offers().where(
        Offer.versions.any(OfferVersion.id == version_id), Offer.status != OfferStatus.WITHDRAWN
    )
    offer = db.session.scalar(statement)
    return next(version for version in offer.versions if version.id == version_id) if offer else None
