"""Looks up a listing in the member's MLS and keeps the brokerage's copy of it."""

import time
from dataclasses import asdict
from datetime import timedelta

import structlog
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.integrations.mls.client import MLS_TIMEOUT_SECONDS, MlsClient, MlsError, MlsFailure, MlsListing
from dormer.listings.connections import create_client, find_member_connection, record_outcome
from dormer.listings.document_matching import match_documents
from dormer.listings.document_rules import list_document_rules
from dormer.listings.errors import ListingLookupError, LookupFailure
from dormer.listings.media import copy_media
from dormer.listings.models import Listing, ListingDocument, MlsConnection
from dormer.users.models import User

CACHE_LIFETIME = timedelta(minutes=5)
# Downloads stop early enough for the response to reach the phone before its own timeout.
MEDIA_TIMEOUT_SECONDS = MLS_TIMEOUT_SECONDS - 1

logger = structlog.get_logger()


def fetch_listing(user: User, mls_number: str, *, refresh: bool = False) -> Listing:
    """Return the listing with its documents, or raise `ListingLookupError`. `refresh` skips the cache."""
    media_deadline = time.monotonic() + MEDIA_TIMEOUT_SECONDS
    connection = find_member_connection(user)
    if connection is None:
        raise ListingLookupError(LookupFailure.NOT_CONNECTED, f"user_id={user.id} has no MLS connection")
    mls_number = _normalize_mls_number(connection, mls_number)
    cached_listing = db.session.scalar(_select_listing(connection, mls_number))
    if cached_listing and not refresh and cached_listing.cache_expires_at > get_now():
        return cached_listing

    client = create_client(connection)
    mls_listing = _request_listing(client, connection, mls_number)
    listing = _upsert_listing(connection, mls_number, mls_listing)
    _update_media(listing, mls_listing, client, media_deadline)
    if any(document.read_error for document in listing.documents):
        # The next lookup tries those files again.
        listing.cache_expires_at = get_now()
    db.session.flush()
    return listing


def find_cached_listing(user: User, mls_number: str) -> Listing | None:
    """Return the stored copy, however old, without calling the MLS."""
    connection = find_member_connection(user)
    if connection is None:
        return None
    return db.session.scalar(_select_listing(connection, _normalize_mls_number(connection, mls_number)))


def _normalize_mls_number(connection: MlsConnection, mls_number: str) -> str:
    return mls_number.upper().removeprefix(connection.listing_id_prefix or "")


def _select_listing(connection: MlsConnection, mls_number: str) -> Select[Listing]:
    statement = select(Listing).filter_by(connection_id=connection.id, mls_number=mls_number)
    return statement.options(selectinload(Listing.documents))


def _request_listing(client: MlsClient, connection: MlsConnection, mls_number: str) -> MlsListing:
    try:
        mls_listing = client.get_listing(mls_number)
    except MlsError as error:
        logger.warning("mls_lookup_failed", connection_id=str(connection.id), failure=error.failure.value)
        if error.failure == MlsFailure.AMBIGUOUS_LISTING:
            raise ListingLookupError(LookupFailure.AMBIGUOUS, str(error)) from error
        record_outcome(connection, error.failure)
        raise ListingLookupError(LookupFailure.UNAVAILABLE, f"MLS failure={error.failure}") from error
    record_outcome(connection, None)
    if mls_listing is None:
        raise ListingLookupError(LookupFailure.NOT_FOUND, f"no listing has mls_number={mls_number!r}")
    return mls_listing


def _upsert_listing(connection: MlsConnection, mls_number: str, mls_listing: MlsListing) -> Listing:
    """The upsert locks the row, so a concurrent lookup waits and then reuses the copied files."""
    values = {
        **asdict(mls_listing.details),
        "mls_name": connection.name,
        "fetched_at": get_now(),
        "updated_at": get_now(),
        "cache_expires_at": get_now() + CACHE_LIFETIME,
    }
    db.session.execute(
        insert(Listing)
        .values(
            brokerage_id=connection.brokerage_id, connection_id=connection.id, mls_number=mls_number, **values
        )
        .on_conflict_do_update(index_elements=[Listing.connection_id, Listing.mls_number], set_=values)
    )
    statement = _select_listing(connection, mls_number).execution_options(populate_existing=True)
    return db.session.scalars(statement).one()


def _update_media(listing: Listing, mls_listing: MlsListing, client: MlsClient, deadline: float) -> None:
    """Replace the listing's documents and photo, downloading only the files that are not stored yet."""
    matches = match_documents(mls_listing, list_document_rules(listing.brokerage_id))
    documents_by_key = {document.source_key: document for document in listing.documents}
    stored_keys = {document.source_key for document in listing.documents if document.file_id}
    new_media = [match.media for match in matches if match.media and match.source_key not in stored_keys]
    photo = mls_listing.photo
    if photo and photo.key != listing.photo_source_key:
        new_media.append(photo)
    copies = copy_media(client, listing.brokerage_id, new_media, deadline)

    documents = []
    for index, match in enumerate(matches):
        document = documents_by_key.get(match.source_key) or ListingDocument(
            brokerage_id=listing.brokerage_id, source_key=match.source_key, file=None
        )
        document.sort_order, document.title, document.kind = index, match.title, match.kind
        document.is_required, document.reason = match.reason is not None, match.reason
        if match.media and (copy := copies.get(match.media.key)):
            document.file, document.read_error = copy.file, copy.read_error
        documents.append(document)
    listing.documents = documents

    if photo and (photo_copy := copies.get(photo.key)) and photo_copy.file:
        listing.photo_source_key, listing.photo_file_id = photo.key, photo_copy.file.id
