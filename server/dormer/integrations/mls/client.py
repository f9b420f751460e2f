"""What the server needs from an MLS, whichever vendor hosts it."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Protocol

# One budget covers the token, the query and any retry.
MLS_TIMEOUT_SECONDS = 8


class MlsVendor(StrEnum):
    STANDARD = "standard"
    BRIDGE = "bridge"
    TRESTLE = "trestle"
    MLS_GRID = "mls_grid"
    SPARK = "spark"


@dataclass(frozen=True, kw_only=True)
class MlsConfiguration:
    vendor: MlsVendor
    base_url: str
    # The OAuth2 client secret if `token_url` is set, and a fixed bearer token otherwise.
    secret: str = field(repr=False)
    token_url: str | None = None
    client_id: str | None = None
    originating_system_name: str | None = None
    listing_id_prefix: str | None = None


class ListingStatus(StrEnum):
    ACTIVE = "active"
    ACTIVE_UNDER_CONTRACT = "active_under_contract"
    COMING_SOON = "coming_soon"
    PENDING = "pending"
    CLOSED = "closed"
    HOLD = "hold"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"
    CANCELED = "canceled"
    UNKNOWN = "unknown"


@dataclass(frozen=True, kw_only=True)
class ListingDetails:
    """None is a value that the MLS omits or withholds."""

    status: ListingStatus = ListingStatus.UNKNOWN
    address: str | None = None
    city: str | None = None
    state_code: str | None = None
    postal_code: str | None = None
    county: str | None = None
    latitude: float | None = None
    longitude: float | None = None
    list_price_cents: int | None = None
    parcel_number: str | None = None
    legal_description: str | None = None
    inclusions: str | None = None
    exclusions: str | None = None
    owner_name: str | None = None
    listing_terms: list[str] = field(default_factory=list)
    property_sub_type: str | None = None
    year_built: int | None = None
    has_hoa: bool | None = None
    has_well: bool | None = None
    has_septic: bool | None = None
    sewer: list[str] = field(default_factory=list)
    water_source: list[str] = field(default_factory=list)
    disclosures: list[str] = field(default_factory=list)
    documents_available: list[str] = field(default_factory=list)
    bedroom_count: int | None = None
    bathroom_count: int | None = None
    living_area_square_feet: int | None = None
    days_on_market: int | None = None
    on_market_on: date | None = None
    list_agent_name: str | None = None
    list_agent_email: str | None = None
    list_agent_phone: str | None = None
    list_agent_license_number: str | None = None
    list_office_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class MlsMedia:
    # Identifies one version of the file across fetches, which `url` does not.
    key: str
    title: str
    url: str | None


@dataclass(frozen=True, kw_only=True)
class MlsListing:
    details: ListingDetails
    photo: MlsMedia | None = None
    documents: list[MlsMedia] = field(default_factory=list)


class MlsFailure(StrEnum):
    FORBIDDEN_ADDRESS = "forbidden_address"
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    CREDENTIALS_REJECTED = "credentials_rejected"
    TOKEN_ENDPOINT_INVALID = "token_endpoint_invalid"
    ACCESS_DENIED = "access_denied"
    RESOURCE_NOT_FOUND = "resource_not_found"
    QUERY_REJECTED = "query_rejected"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    INVALID_RESPONSE = "invalid_response"
    RESPONSE_TOO_LARGE = "response_too_large"
    EMPTY_FEED = "empty_feed"
    AMBIGUOUS_LISTING = "ambiguous_listing"


class MlsError(Exception):
    def __init__(self, failure: MlsFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


class MlsClient(Protocol):
    """Each method raises `MlsError` when the MLS fails."""

    def get_listing(self, mls_number: str) -> MlsListing | None:
        """Return None if no viewable listing has `mls_number`. Takes at most `MLS_TIMEOUT_SECONDS`."""

    def download_media(self, url: str, *, timeout_seconds: float, max_bytes: int) -> bytes:
        """Safe to call from several threads."""

    def check_connection(self) -> None:
        """Run the queries that a lookup depends on."""


MlsClientFactory = Callable[[MlsConfiguration], MlsClient]
