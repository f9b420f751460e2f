"""Which of an offer's versions is which."""

from dormer.core.database import db
from dormer.core.errors import ConflictError
from dormer.offers.models import Offer, OfferSide, OfferStatus, OfferVersion, PacketStatus
from dormer.offers.terms import OfferTerms
from dormer.signatures.models import SubjectType
from dormer.signatures.service import void_open_requests


def list_ready_versions(offer: Offer) -> list[OfferVersion]:
    return [version for version in offer.versions if version.packet_status == PacketStatus.READY]


def find_latest_version(offer: Offer) -> OfferVersion | None:
    return next(reversed(list_ready_versions(offer)), None)


def find_last_exchanged_version(offer: Offer) -> OfferVersion | None:
    """Return the last version that both sides have seen."""
    return next((version for version in reversed(offer.versions) if version.exchanged_at), None)


def find_current_version(offer: Offer) -> OfferVersion | None:
    """Return the accepted version, or else the buyers' standing offer, even while a counter is open."""
    versions = list_ready_versions(offer)[::-1]
    if offer.accepted_version_number is not None:
        return next(version for version in versions if version.number == offer.accepted_version_number)
    buyer_versions = [version for version in versions if version.author_side == OfferSide.BUYER]
    sent_versions = [version for version in buyer_versions if version.exchanged_at]
    candidates = buyer_versions if offer.status == OfferStatus.GENERATED else sent_versions or buyer_versions
    return next(iter(candidates), None)


def find_open_counter(offer: Offer) -> OfferVersion | None:
    """Return the seller's counter that the buyers have not answered."""
    version = find_last_exchanged_version(offer)
    is_answerable = offer.status in (OfferStatus.COUNTERED, OfferStatus.EXPIRED)
    return version if is_answerable and version and version.author_side == OfferSide.SELLER else None


def list_acceptable_versions(offer: Offer) -> list[OfferVersion]:
    """Return the last exchanged version and a later one that may have gone out some other way.

    The likelier one is first: the later one, if it was written after the exchanged one had ended.
    """
    candidates = [find_last_exchanged_version(offer), find_latest_version(offer)]
    if offer.status == OfferStatus.GENERATED:
        candidates.reverse()
    return list(dict.fromkeys(version for version in candidates if version))


def require_acceptable(version: OfferVersion) -> None:
    if version not in list_acceptable_versions(version.offer):
        raise ConflictError(
            "version_superseded", f"offer_version_id={version.id} was replaced by a later one"
        )


def get_buyer_terms(offer: Offer) -> OfferTerms:
    """Return the terms that the buyers last put forward, or their draft."""
    versions = [version for version in list_ready_versions(offer) if version.author_side == OfferSide.BUYER]
    return versions[-1].terms if versions else offer.terms


def get_version_title(version: OfferVersion) -> str:
    if version.author_side == OfferSide.SELLER:
        name = "Seller’s counter"
    else:
        name = "Summary of terms" if version.is_summary else "Offer"
    return f"{name}, {version.terms.property.address}, version {version.number}"


def get_next_version_number(offer: Offer) -> int:
    """A version whose packet failed gives up its number."""
    numbers = [version.number for version in offer.versions if version.packet_status != PacketStatus.FAILED]
    return max(numbers, default=0) + 1


def append_version(offer: Offer, version: OfferVersion) -> None:
    """Number `version` and store it, in place of any that failed."""
    if any(existing.packet_status == PacketStatus.PENDING for existing in offer.versions):
        raise ConflictError("packet_pending", f"offer_id={offer.id} has a packet that is being built")
    void_signature_requests(offer)
    offer.versions = list_ready_versions(offer)
    db.session.flush()
    version.brokerage_id, version.number = offer.brokerage_id, get_next_version_number(offer)
    offer.versions.append(version)
    db.session.flush()


def void_signature_requests(offer: Offer) -> None:
    """End the open signature requests of every version but the accepted one."""
    for version in offer.versions:
        if version.number != offer.accepted_version_number:
            void_open_requests(SubjectType.OFFER, version.id)


def find_previous_version(version: OfferVersion) -> OfferVersion | None:
    """Return the version that `version` answers or revises: the last exchanged one, if there is any."""
    earlier_versions = [other for other in version.offer.versions if other.number < version.number]
    exchanged_versions = [other for other in earlier_versions if other.exchanged_at]
    return next(reversed(exchanged_versions or earlier_versions), None)
