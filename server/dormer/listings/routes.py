from uuid import UUID

from flask import Response

from dormer.core.api import ApiBlueprint
from dormer.core.errors import require_found
from dormer.files.models import JPEG_MIME_TYPE
from dormer.files.responses import send_file_content, send_page_image, send_thumbnail
from dormer.listings import service
from dormer.listings.access import (
    get_visible_listing,
    get_visible_listing_document,
    get_visible_listing_photo,
)
from dormer.listings.models import Listing
from dormer.listings.schemas import ListingLookupQuery, ListingSchema
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("listings", __name__)


@blueprint.get("/listings/lookup")
@blueprint.query(ListingLookupQuery)
@blueprint.returns(ListingSchema)
def lookup_listing(query: ListingLookupQuery) -> Listing:
    return service.fetch_listing(get_current_user(), query.mls_number, refresh=query.refresh)


@blueprint.get("/listings/<uuid:listing_id>")
@blueprint.returns(ListingSchema)
def get_listing(listing_id: UUID) -> Listing:
    return get_visible_listing(get_current_user(), listing_id)


@blueprint.get("/listings/<uuid:listing_id>/photo")
@blueprint.returns_file(JPEG_MIME_TYPE)
def get_listing_photo(listing_id: UUID) -> Response:
    return send_thumbnail(get_visible_listing_photo(get_current_user(), listing_id))


@blueprint.get("/listing-documents/<uuid:listing_document_id>/content")
@blueprint.returns_file()
def get_listing_document_content(listing_document_id: UUID) -> Response:
    document = get_visible_listing_document(get_current_user(), listing_document_id)
    return send_file_content(require_found(document.file, "file"), document.title)


@blueprint.get("/listing-documents/<uuid:listing_document_id>/pages/<int:page_number>")
@blueprint.returns_file(JPEG_MIME_TYPE)
def get_listing_document_page(listing_document_id: UUID, page_number: int) -> Response:
    document = get_visible_listing_document(get_current_user(), listing_document_id)
    return send_page_image(require_found(document.file, "file"), page_number)
