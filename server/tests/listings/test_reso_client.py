import gzip

import httpx
import pytest

from dormer.core.outbound_http import OutboundHttpClient
from dormer.integrations.mls.client import MlsConfiguration, MlsError, MlsVendor
from dormer.integrations.mls.reso_client import ResoClient, create_reso_client_factory

HTTP_CLIENT = OutboundHttpClient(["127.0.0.1"])
RECORD = {"ListingId": "100", "StandardStatus": "Active", "ListPrice": 485000}


def build_configuration(mls, **values):
    return MlsConfiguration(
        **{"vendor": MlsVendor.STANDARD, "base_url": f"{mls.url}/odata", "secret": "secret", **values}
    )


def create_client(mls, timeout_seconds=8, **values):
    return ResoClient(HTTP_CLIENT, build_configuration(mls, **values), timeout_seconds)


def create_oauth_client(mls, **values):
    return create_client(mls, token_url=f"{mls.url}/token", client_id="dormer", **values)


def get_failure(function, *args):
    with pytest.raises(MlsError) as error_info:
        function(*args)
    return error_info.value.failure


@pytest.mark.parametrize(
    ("values", "expected_parameters"),
    [
        ({}, {"$filter": "ListingId eq '100'", "$top": "2", "$expand": "Media"}),
        ({"vendor": MlsVendor.BRIDGE}, {"$filter": "ListingId eq '100'", "$top": "2"}),
        (
            {"vendor": MlsVendor.TRESTLE},
            {"$filter": "ListingId eq '100'", "$top": "2", "$expand": "Media", "PrettyEnums": "true"},
        ),
        (
            {
                "vendor": MlsVendor.MLS_GRID,
                "originating_system_name": "northstar",
                "listing_id_prefix": "NST",
            },
            {
                "$filter": "OriginatingSystemName eq 'northstar' and ListingId eq 'NST100'",
                "$top": "2",
                "$expand": "Media",
            },
        ),
    ],
)
def test_query_follows_the_vendor(mls, values, expected_parameters):
    create_client(mls, **values).get_listing("100")

    assert mls.requests[0].args.to_dict() == expected_parameters


def test_quote_in_the_number_is_doubled(mls):
    create_client(mls).get_listing("1'0")

    assert mls.requests[0].args["$filter"] == "ListingId eq '1''0'"


def test_fixed_token_is_sent_as_a_bearer_token(mls):
    create_client(mls).get_listing("100")

    assert mls.requests[0].headers["Authorization"] == "Bearer secret"


def test_gzip_response_is_read(mls):
    mls.property_responses = [
        (gzip.compress(b'{"value": [{"ListingId": "100", "City": "Edina"}]}'), {"Content-Encoding": "gzip"})
    ]

    assert create_client(mls).get_listing("100").details.city == "Edina"


@pytest.mark.parametrize(
    "records",
    [
        pytest.param([], id="empty"),
        pytest.param([{**RECORD, "MlgCanView": False}], id="not_viewable"),
        pytest.param([{**RECORD, "ListingId": "200"}], id="filter_ignored"),
    ],
)
def test_response_without_a_viewable_match_is_no_listing(mls, records):
    mls.property_responses = [{"value": records}]

    assert create_client(mls).get_listing("100") is None


def test_listing_on_the_market_wins_over_a_closed_one_with_its_number(mls):
    mls.records = [{**RECORD, "StandardStatus": "Closed", "ListPrice": 1000}, RECORD]

    assert create_client(mls).get_listing("100").details.list_price_cents == 485_000_00


def test_two_active_listings_with_one_number_are_ambiguous(mls):
    mls.records = [RECORD, RECORD]

    assert get_failure(create_client(mls).get_listing, "100") == "ambiguous_listing"


def test_trestle_token_request_has_its_scope(mls):
    create_oauth_client(mls, vendor=MlsVendor.TRESTLE).get_listing("100")

    assert mls.requests[0].form.to_dict() == {
        "grant_type": "client_credentials",
        "client_id": "dormer",
        "client_secret": "secret",
        "scope": "api",
    }


def test_access_token_is_reused_between_lookups(mls):
    get_client = create_reso_client_factory(HTTP_CLIENT)

    for _ in range(2):
        get_client(build_configuration(mls, token_url=f"{mls.url}/token", client_id="dormer")).get_listing(
            "100"
        )

    assert len(mls.list_requests("/token")) == 1


def test_expired_access_token_is_replaced(mls):
    mls.token_responses = [{"access_token": "short-lived", "expires_in": 1}]
    client = create_oauth_client(mls)

    client.get_listing("100")
    client.get_listing("100")

    assert mls.requests[-1].headers["Authorization"] == "Bearer token-2"


def test_access_token_is_renewed_only_once_on_401(mls):
    mls.property_responses = [("", 401)] * 3

    failure = get_failure(create_oauth_client(mls).get_listing, "100")

    tokens = [request.headers["Authorization"] for request in mls.list_requests("/odata")]
    assert (failure, tokens) == ("credentials_rejected", ["Bearer token-1", "Bearer token-2"])


def test_429_without_retry_after_is_retried(mls):
    mls.records, mls.property_responses = [RECORD], [("", 429)]

    assert create_client(mls).get_listing("100").details.status == "active"


@pytest.mark.parametrize(
    ("response", "expected_failure"),
    [
        (("", 400), "query_rejected"),
        (("<html>Unauthorized</html>", 401), "credentials_rejected"),
        (("", 403), "access_denied"),
        (("", 404), "resource_not_found"),
        (("", 429, {"Retry-After": "60"}), "rate_limited"),
        (("<html>Oops</html>", 500), "server_error"),
        ("<html>Sign in</html>", "invalid_response"),
        ({"value": "none"}, "invalid_response"),
    ],
)
def test_error_response_names_its_failure(mls, response, expected_failure):
    mls.property_responses = [response]

    assert get_failure(create_client(mls).get_listing, "100") == expected_failure


@pytest.mark.parametrize(
    ("response", "expected_failure"),
    [
        (({"error": "invalid_client"}, 400), "credentials_rejected"),
        (("<html>Not found</html>", 404), "token_endpoint_invalid"),
        ({"access_token": None}, "token_endpoint_invalid"),
    ],
)
def test_token_error_names_its_failure(mls, response, expected_failure):
    mls.token_responses = [response]

    assert get_failure(create_oauth_client(mls).get_listing, "100") == expected_failure


def test_token_and_query_share_one_timeout(mls):
    def delay_response(body):
        return lambda: (mls.stop_event.wait(0.4), body)[1]

    mls.token_responses = [delay_response({"access_token": "slow"})]
    mls.property_responses = [delay_response({"value": [RECORD]})]

    assert get_failure(create_oauth_client(mls, timeout_seconds=0.6).get_listing, "100") == "timeout"


def test_plain_http_host_is_refused_unless_the_operator_allows_it(mls):
    client = ResoClient(OutboundHttpClient([]), build_configuration(mls))

    assert (get_failure(client.get_listing, "100"), mls.requests) == ("forbidden_address", [])


class RecordingHttpClient:
    def send_request(self, request, **_limits):
        self.request = request
        return httpx.Response(200, request=request)


@pytest.mark.parametrize(
    ("vendor", "media_host", "expected_headers"),
    [
        (MlsVendor.MLS_GRID, "media.grid.example", ["user-agent"]),
        (MlsVendor.MLS_GRID, "media.notgrid.example", []),
        (MlsVendor.STANDARD, "api.grid.example", []),
    ],
)
def test_token_goes_only_to_media_hosts_of_mls_grid(vendor, media_host, expected_headers):
    http_client = RecordingHttpClient()
    configuration = MlsConfiguration(vendor=vendor, base_url="https://api.grid.example/v2", secret="secret")

    ResoClient(http_client, configuration).download_media(
        f"https://{media_host}/1", timeout_seconds=1, max_bytes=1
    )

    assert [
        name for name, value in http_client.request.headers.items() if "secret" in value
    ] == expected_headers


def test_connection_check_reports_an_empty_feed(mls):
    assert get_failure(create_client(mls).check_connection) == "empty_feed"


def test_connection_check_reports_a_feed_that_cannot_be_searched_by_number(mls):
    mls.property_responses = [{"value": [RECORD]}, ("", 400)]

    assert get_failure(create_client(mls).check_connection) == "query_rejected"
