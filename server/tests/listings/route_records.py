from tests.files.factories import StoredFileFactory
from tests.listings.factories import ListingDocumentFactory, ListingFactory, MlsConnectionFactory


def create_listing_id(owner):
    return ListingFactory(owner=owner, photo_file_id=StoredFileFactory(brokerage_id=owner.brokerage_id).id).id


BROKERAGE_RECORDS = {
    "listing_id": create_listing_id,
    "listing_document_id": lambda owner: ListingDocumentFactory(listing__owner=owner).id,
    "mls_connection_id": lambda owner: MlsConnectionFactory(brokerage_id=owner.brokerage_id).id,
    "mls_user_id": lambda owner: owner.id,
}
