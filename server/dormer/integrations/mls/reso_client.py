"""The production `MlsClient`: the RESO Web API (OData 4), with each vendor's differences."""

import time
from functools import lru_cache, partial

from dormer.core.outbound_http import OutboundHttpClient
from dormer.integrations.mls.client import (
    MLS_TIMEOUT_SECONDS,
    ListingStatus,
    MlsClientFactory,
    MlsConfiguration,
    MlsError,
    MlsFailure,
    MlsListing,
    MlsVendor,
)
from dormer.integrations.mls.reso_records import ResoRecord, is_viewable, parse_listing, parse_status
from dormer.integrations.mls.reso_transport import ResoTransport
from dormer.integrations.mls.reso_values import parse_text

MAX_CACHED_CLIENT_COUNT = 1000
# More than one, because `ListingId` is not unique in a feed that merges several MLSs.
MAX_MATCH_COUNT = 2
OFF_MARKET_STATUSES = (
    ListingStatus.CLOSED,
    ListingStatus.WITHDRAWN,
    ListingStatus.EXPIRED,
    ListingStatus.CANCELED,
)


class ResoClient:
    def __init__(
        self,
        http_client: OutboundHttpClient,
        configuration: MlsConfiguration,
        timeout_seconds: float = MLS_TIMEOUT_SECONDS,
    ) -> None:
        self._configuration = configuration
        self._transport = ResoTransport(http_client, configuration)
        self._timeout_seconds = timeout_seconds

    def get_listing(self, mls_number: str) -> MlsListing | None:
        prefix = self._configuration.listing_id_prefix or ""
        listing_id = prefix + mls_number.removeprefix(prefix)
        records = self._query_properties(listing_id, time.monotonic() + self._timeout_seconds)
        # A server that ignores `$filter` must not put another property into an offer.
        matches = [
            record
            for record in records
            if is_viewable(record)
            and (parse_text(record.get("ListingId")) or "").upper() == listing_id.upper()
        ]
        if len(matches) > 1:
            matches = [
                record for record in matches if parse_status(record) not in OFF_MARKET_STATUSES
            ] or matches
        if len(matches) > 1:
            raise MlsError(MlsFailure.AMBIGUOUS_LISTING, f"several listings have ListingId={listing_id!r}")
        return parse_listing(matches[0]) if matches else None

    def download_media(self, url: str, *, timeout_seconds: float, max_bytes: int) -> bytes:
        return self._transport.get_media(url, time.monotonic() + timeout_seconds, max_bytes)

    def check_connection(self) -> None:
        deadline = time.monotonic() + self._timeout_seconds
        records = self._query_properties(None, deadline)
        if not records:
            raise MlsError(MlsFailure.EMPTY_FEED, "the Property resource has no records")
        # Broker-only feeds can be replicated but refuse a filter on `ListingId`.
        self._query_properties(parse_text(records[0].get("ListingId")) or "0", deadline)

    def _query_properties(self, listing_id: str | None, deadline: float) -> list[ResoRecord]:
        body = self._transport.get_resource("Property", self._build_parameters(listing_id), deadline)
        records = body.get("value") if isinstance(body, dict) else None
        if not isinstance(records, list) or not all(isinstance(record, dict) for record in records):
            raise MlsError(MlsFailure.INVALID_RESPONSE, "response has no OData `value` array")
        return records

    def _build_parameters(self, listing_id: str | None) -> dict[str, str]:
        """There is no `$select`, because a field that the MLS lacks would be a 400."""
        filter_values = {
            "OriginatingSystemName": self._configuration.originating_system_name,
            "ListingId": listing_id,
        }
        conditions = [f"{name} eq {_quote_literal(value)}" for name, value in filter_values.items() if value]
        parameters = {"$top": str(MAX_MATCH_COUNT)}
        if conditions:
            parameters["$filter"] = " and ".join(conditions)
        # Bridge sends media inline and refuses to expand it.
        if self._configuration.vendor != MlsVendor.BRIDGE:
            parameters["$expand"] = "Media"
        if self._configuration.vendor == MlsVendor.TRESTLE:
            parameters["PrettyEnums"] = "true"
        return parameters


def _quote_literal(value: str) -> str:
    return "'" + value.replace("'", "''") + "'"


def create_reso_client_factory(http_client: OutboundHttpClient) -> MlsClientFactory:
    """Return one client for each configuration, so that its access token outlives a request."""
    return lru_cache(maxsize=MAX_CACHED_CLIENT_COUNT)(partial(ResoClient, http_client))
