from enum import StrEnum

from dormer.core.errors import ApiError


class LookupFailure(StrEnum):
    NOT_FOUND = "listing_not_found"
    AMBIGUOUS = "listing_ambiguous"
    NOT_CONNECTED = "mls_not_connected"
    UNAVAILABLE = "mls_unavailable"


STATUSES_BY_FAILURE = {
    LookupFailure.NOT_FOUND: 404,
    LookupFailure.AMBIGUOUS: 409,
    LookupFailure.NOT_CONNECTED: 409,
    LookupFailure.UNAVAILABLE: 503,
}


class ListingLookupError(ApiError):
    """Raised before anything is written, so a caller can catch it and continue without the listing."""

    def __init__(self, failure: LookupFailure, message: str) -> None:
        super().__init__(STATUSES_BY_FAILURE[failure], failure.value, message)
        self.failure = failure
