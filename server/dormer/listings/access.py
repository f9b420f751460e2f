from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.files.models import StoredFile
from dormer.listings.models import Listing, ListingDocument, MlsConnection
from dormer.users.models import User


def get_visible_listing(user: User, listing_id: UUID) -> Listing:
    statement = (
        select(Listing)
        .filter_by(id=listing_id, brokerage_id=user.brokerage_id)
        .options(selectinload(Listing.documents))
    )
    return require_found(db.session.scalar(statement), f"listing_id={listing_id}")


def get_visible_listing_photo(user: User, listing_id: UUID) -> StoredFile:
    statement = (
        select(StoredFile)
        .join(Listing, Listing.photo_file_id == StoredFile.id)
        .where(Listing.id == listing_id, Listing.brokerage_id == user.brokerage_id)
    )
    return require_found(db.session.scalar(statement), f"photo of listing_id={listing_id}")


def get_visible_listing_document(user: User, listing_document_id: UUID) -> ListingDocument:
    statement = select(ListingDocument).filter_by(id=listing_document_id, brokerage_id=user.brokerage_id)
    return require_found(db.session.scalar(statement), f"listing_document_id={listing_document_id}")


def get_visible_connection(user: User, mls_connection_id: UUID) -> MlsConnection:
    statement = select(MlsConnection).filter_by(id=mls_connection_id, brokerage_id=user.brokerage_id)
    return require_found(db.session.scalar(statement), f"mls_connection_id={mls_connection_id}")
