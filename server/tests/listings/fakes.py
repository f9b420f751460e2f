import hashlib

from dormer.integrations.mls.client import ListingDetails, MlsError, MlsFailure, MlsListing, MlsMedia
from dormer.integrations.registry import get_integrations
from dormer.listings.connections import find_member_connection
from tests.listings.factories import LISTING_DETAILS, MlsConnectionFactory, MlsMembershipFactory


class FakeMls:
    """Both the client factory and the client of every connection."""

    def __init__(self):
        self.is_available = True
        self.listings_by_number = {}
        self.contents_by_url = {}
        self.requested_numbers = []
        self.downloaded_urls = []

    def __call__(self, _configuration):
        return self

    def check_connection(self):
        if not self.is_available:
            raise MlsError(MlsFailure.UNREACHABLE, "is_available=False")

    def get_listing(self, mls_number):
        self.check_connection()
        self.requested_numbers.append(mls_number)
        return self.listings_by_number.get(mls_number)

    def download_media(self, url, *, timeout_seconds, max_bytes):
        self.downloaded_urls.append(url)
        if self.contents_by_url[url] is None:
            raise MlsError(MlsFailure.TIMEOUT, f"url={url!r} timed out")
        return self.contents_by_url[url]

    def add_media(self, title, content):
        key = hashlib.sha256(title.encode() + (content or b"")).hexdigest()
        url = f"https://media.mls.example/{key}"
        self.contents_by_url[url] = content
        return MlsMedia(key=key, title=title, url=url)


def get_fake_mls():
    return get_integrations().create_mls_client


def connect_mls(user, **connection_values):
    connection = MlsConnectionFactory(brokerage_id=user.brokerage_id, **connection_values)
    MlsMembershipFactory(user_id=user.id, connection_id=connection.id)
    return connection


def publish_listing(user, mls_number="6412087", *, attachments=None, photo=None, **details):
    """Put a listing in the MLS of `user`. `attachments` maps a title to content; None content times out."""
    if find_member_connection(user) is None:
        connect_mls(user)
    fake_mls = get_fake_mls()
    fake_mls.listings_by_number[mls_number] = MlsListing(
        details=ListingDetails(**LISTING_DETAILS | details),
        photo=fake_mls.add_media("Photo", photo) if photo else None,
        documents=[fake_mls.add_media(title, content) for title, content in (attachments or {}).items()],
    )
