"""The buyers sign one version of an offer: their own packet, or the seller's counter to accept it."""

from datetime import datetime
from uuid import UUID

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.files.models import StoredFile
from dormer.files.signer_positions import SignerPosition, SignerRole, parse_positions
from dormer.offers.access import get_visible_version
from dormer.offers.events import publish_offer_change
from dormer.offers.models import Offer, OfferStatus, OfferVersion
from dormer.offers.terms import EntityType, OfferParty
from dormer.offers.version_history import get_next_version_number, get_version_title
from dormer.signatures.models import SubjectType
from dormer.signatures.subjects import SignatureSubject, SubjectSigner, register_subject_type
from dormer.transactions.models import TransactionStatus
from dormer.users.models import User

ENDED_STATUSES = (OfferStatus.REJECTED, OfferStatus.WITHDRAWN, OfferStatus.TERMINATED)
SUMMARY_REASON = "This is a summary and not a contract. Have the contract signed, then upload it here."


def load_offer_subject(user: User, offer_version_id: UUID) -> SignatureSubject:
    version = get_visible_version(user, offer_version_id)
    positions = parse_positions(version.signer_positions_json)
    return SignatureSubject(
        title=get_version_title(version),
        file=version.file,
        transaction=version.offer.transaction,
        signers=_list_signers(version, positions),
        positions=positions,
        link_path=f"/offers/{version.offer_id}",
        unavailable_reason=_find_unavailable_reason(version),
        upload_only_reason=SUMMARY_REASON if version.is_summary else None,
    )


def lock_offer_subject(user: User, offer_version_id: UUID) -> None:
    get_visible_version(user, offer_version_id, lock=True)


def store_signed_packet(offer_version_id: UUID, signed_file: StoredFile, signed_at: datetime) -> None:
    version = db.session.get_one(OfferVersion, offer_version_id)
    version.signed_file, version.signed_at = signed_file, signed_at
    publish_offer_change(db.session.get_one(Offer, version.offer_id))


def _list_signers(version: OfferVersion, positions: list[SignerPosition]) -> list[SubjectSigner]:
    """The agent has to sign only where the packet has a line for them. Sellers sign with their own agent."""
    buyers = [
        SubjectSigner(
            role=SignerRole.BUYER,
            index=index,
            name=_get_signer_name(buyer),
            email=buyer.email or None,
            is_required=True,
        )
        for index, buyer in enumerate(version.terms.buyers)
    ]
    # Whoever the packet names signs its agent's line, also after the offer was reassigned.
    named_agent, owner = version.terms.buyer_agent, version.offer.owner
    name, email = (named_agent.name, named_agent.email) if named_agent.name else (owner.name, owner.email)
    has_agent_line = any(
        (position.signer_role, position.signer_index) == (SignerRole.AGENT, 0) for position in positions
    )
    agent = SubjectSigner(
        role=SignerRole.AGENT, index=0, name=name, email=email or None, is_required=has_agent_line
    )
    return [*buyers, agent]


def _get_signer_name(buyer: OfferParty) -> str:
    is_represented = buyer.entity_type != EntityType.PERSON and buyer.signer_name
    return f"{buyer.signer_name} for {buyer.name}" if is_represented else buyer.name


def _find_unavailable_reason(version: OfferVersion) -> str | None:
    offer, expires_at = version.offer, version.terms.expires_at
    if version.signed_file or version.executed_file:
        return "This version has been signed."
    if offer.status in ENDED_STATUSES or (
        offer.transaction and offer.transaction.status == TransactionStatus.CANCELLED
    ):
        return "This offer has ended."
    if offer.accepted_version_number is not None:
        return None if offer.accepted_version_number == version.number else "Another version was accepted."
    if get_next_version_number(offer) > version.number + 1:
        return "A newer version replaces this one."
    if expires_at and expires_at <= get_now():
        return "This version has expired. Revise the offer with a new expiry to get it signed."
    return None


register_subject_type(SubjectType.OFFER, load_offer_subject, store_signed_packet, lock_offer_subject)
