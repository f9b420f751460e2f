"""Authenticated HTTP requests to a RESO Web API, within a deadline."""

import time
from collections.abc import Mapping
from dataclasses import dataclass, field

import httpx

from dormer.core.outbound_http import DEFAULT_MAX_RESPONSE_BYTES, OutboundError, OutboundHttpClient
from dormer.integrations.mls.client import MlsConfiguration, MlsError, MlsFailure, MlsVendor
from dormer.integrations.mls.reso_values import parse_integer

# MLS Grid allows two requests a second, and a 429 may lack `Retry-After`.
DEFAULT_RETRY_DELAY_SECONDS = 0.5
RETRYABLE_STATUSES = (429, 502, 503, 504)
DEFAULT_TOKEN_LIFETIME_SECONDS = 3600
TOKEN_EXPIRY_MARGIN_SECONDS = 60
FAILURES_BY_STATUS = {
    400: MlsFailure.QUERY_REJECTED,
    401: MlsFailure.CREDENTIALS_REJECTED,
    403: MlsFailure.ACCESS_DENIED,
    404: MlsFailure.RESOURCE_NOT_FOUND,
    429: MlsFailure.RATE_LIMITED,
}


@dataclass(frozen=True)
class _AccessToken:
    value: str = field(repr=False)
    expires_at: float


class ResoTransport:
    """Each `deadline` is a `time.monotonic()` value."""

    def __init__(self, http_client: OutboundHttpClient, configuration: MlsConfiguration) -> None:
        self._http_client = http_client
        self._configuration = configuration
        self._access_token: _AccessToken | None = None

    def get_resource(self, name: str, parameters: Mapping[str, str], deadline: float) -> object:
        """Return the JSON of the OData resource `name`. An OAuth2 token is renewed once on a 401."""
        url = httpx.URL(f"{self._configuration.base_url.rstrip('/')}/{name}", params=parameters)
        # OData servers do not all read `+` as a space.
        url = url.copy_with(query=url.query.replace(b"+", b"%20"))
        response = self._send_with_retry(self._build_api_request(url, deadline), deadline)
        if response.status_code == 401 and self._configuration.token_url:
            self._access_token = None
            response = self._send_with_retry(self._build_api_request(url, deadline), deadline)
        return _parse_json(_require_success(response))

    def get_media(self, url: str, deadline: float, max_bytes: int) -> bytes:
        try:
            request = httpx.Request("GET", url)
        except httpx.InvalidURL as error:
            raise MlsError(MlsFailure.INVALID_RESPONSE, "MediaURL is not a URL") from error
        if self._configuration.vendor == MlsVendor.MLS_GRID and self._is_vendor_host(request.url.host):
            request.headers["User-Agent"] = self._get_bearer_token(deadline)
        return _require_success(self._send_with_retry(request, deadline, max_bytes)).content

    def _is_vendor_host(self, host: str) -> bool:
        """Media comes from the API's host or a sibling: `media.mlsgrid.com` for `api.mlsgrid.com`."""
        api_host = httpx.URL(self._configuration.base_url).host
        parent_domain = api_host.partition(".")[2]
        return host == api_host or ("." in parent_domain and host.endswith(f".{parent_domain}"))

    def _build_api_request(self, url: httpx.URL, deadline: float) -> httpx.Request:
        headers = {
            "Authorization": f"Bearer {self._get_bearer_token(deadline)}",
            "Accept": "application/json",
            # MLS Grid refuses a request that does not accept gzip.
            "Accept-Encoding": "gzip",
        }
        return httpx.Request("GET", url, headers=headers)

    def _get_bearer_token(self, deadline: float) -> str:
        if not self._configuration.token_url:
            return self._configuration.secret
        if self._access_token is None or self._access_token.expires_at <= time.monotonic():
            self._access_token = self._request_access_token(self._configuration.token_url, deadline)
        return self._access_token.value

    def _request_access_token(self, token_url: str, deadline: float) -> _AccessToken:
        form = {
            "grant_type": "client_credentials",
            "client_id": self._configuration.client_id,
            "client_secret": self._configuration.secret,
        }
        if self._configuration.vendor == MlsVendor.TRESTLE:
            form["scope"] = "api"
        response = self._send_with_retry(httpx.Request("POST", token_url, data=form), deadline)
        # RFC 6749 section 5.2: `invalid_client` is a 400 or a 401.
        if response.status_code in (400, 401):
            raise MlsError(MlsFailure.CREDENTIALS_REJECTED, "token_url rejected client_id or secret")
        if response.status_code in RETRYABLE_STATUSES:
            _require_success(response)
        try:
            body = response.json()
            token = body["access_token"]
        except (ValueError, KeyError, TypeError):
            token = None
        if not isinstance(token, str):
            raise MlsError(MlsFailure.TOKEN_ENDPOINT_INVALID, "token_url sent no access_token")
        lifetime_seconds = parse_integer(body.get("expires_in")) or DEFAULT_TOKEN_LIFETIME_SECONDS
        return _AccessToken(token, time.monotonic() + lifetime_seconds - TOKEN_EXPIRY_MARGIN_SECONDS)

    def _send_with_retry(
        self, request: httpx.Request, deadline: float, max_bytes: int = DEFAULT_MAX_RESPONSE_BYTES
    ) -> httpx.Response:
        response = self._send(request, deadline, max_bytes)
        if response.status_code not in RETRYABLE_STATUSES:
            return response
        delay_seconds = parse_integer(response.headers.get("Retry-After")) or DEFAULT_RETRY_DELAY_SECONDS
        if time.monotonic() + delay_seconds >= deadline:
            return response
        time.sleep(delay_seconds)
        return self._send(request, deadline, max_bytes)

    def _send(self, request: httpx.Request, deadline: float, max_bytes: int) -> httpx.Response:
        try:
            return self._http_client.send_request(
                request, timeout_seconds=deadline - time.monotonic(), max_response_bytes=max_bytes
            )
        except OutboundError as error:
            raise MlsError(MlsFailure(error.failure.value), str(error)) from error


def _require_success(response: httpx.Response) -> httpx.Response:
    """Error bodies are optional and may be HTML, so only the status is read."""
    if response.is_success:
        return response
    failure = FAILURES_BY_STATUS.get(response.status_code, MlsFailure.SERVER_ERROR)
    raise MlsError(failure, f"host={response.request.url.host!r} answered status={response.status_code}")


def _parse_json(response: httpx.Response) -> object:
    try:
        return response.json()
    except ValueError as error:
        raise MlsError(MlsFailure.INVALID_RESPONSE, "response body is not JSON") from error
