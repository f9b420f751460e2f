from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.listings.models import Listing
from dormer.offers.models import Offer, OfferDocument, OfferVersion
from dormer.transactions.models import Transaction
from dormer.users.models import Role, User


def select_offers() -> Select[Offer]:
    """Select the offers that are not archived with their transaction, with what a list shows."""
    return (
        select(Offer)
        .outerjoin(Offer.transaction)
        .where(Transaction.archived_at.is_(None))
        .options(
            contains_eager(Offer.transaction),
            joinedload(Offer.listing),
            joinedload(Offer.owner, innerjoin=True),
            selectinload(Offer.versions).immediateload(OfferVersion.offer),
        )
    )


def select_visible_offers(user: User) -> Select[Offer]:
    """Admins see the whole brokerage and everyone else their own."""
    is_admin = user.role == Role.ADMIN
    return select_offers().where(
        Offer.brokerage_id == user.brokerage_id if is_admin else Offer.owner_id == user.id
    )


def load_with_documents(statement: Select[Offer]) -> Select[Offer]:
    return statement.options(
        selectinload(Offer.documents), joinedload(Offer.listing).selectinload(Listing.documents)
    )


def get_visible_offer(user: User, offer_id: UUID, *, lock: bool = False) -> Offer:
    """`lock` serializes the requests that change the offer, its versions or its documents."""
    statement = select_visible_offers(user).where(Offer.id == offer_id)
    return _get_offer(statement, f"offer_id={offer_id}", lock)


def get_visible_offer_without_documents(user: User, offer_id: UUID) -> Offer:
    statement = select_visible_offers(user).where(Offer.id == offer_id)
    return require_found(db.session.scalar(statement), f"offer_id={offer_id}")


def get_visible_version(user: User, offer_version_id: UUID, *, lock: bool = False) -> OfferVersion:
    statement = select_visible_offers(user).where(Offer.versions.any(OfferVersion.id == offer_version_id))
    offer = _get_offer(statement, f"offer_version_id={offer_version_id}", lock)
    return next(version for version in offer.versions if version.id == offer_version_id)


def get_visible_offer_document(
    user: User, offer_document_id: UUID, *, lock: bool = False
) -> tuple[Offer, OfferDocument]:
    statement = select_visible_offers(user).where(Offer.documents.any(OfferDocument.id == offer_document_id))
    offer = _get_offer(statement, f"offer_document_id={offer_document_id}", lock)
    return offer, next(document for document in offer.documents if document.id == offer_document_id)


def _get_offer(statement: Select[Offer], description: str, lock: bool) -> Offer:
    if lock:
        # A statement of its own, so that the joined rows are read after the lock is granted.
        db.session.execute(statement.with_only_columns(Offer.id).with_for_update(of=Offer))
    return require_found(db.session.scalar(load_with_documents(statement)), description)
