"""HTTP requests to addresses that an admin typed or a feed supplied.

Such an address must be HTTPS and must not resolve to a private network, unless the operator lists its
host in `OUTBOUND_ALLOWED_HOSTS`. Each request has a time limit and a size limit.
"""

import ipaddress
import socket
import ssl
import time
from collections.abc import Callable, Collection, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

import httpx

MAX_REDIRECT_COUNT = 5
DEFAULT_MAX_RESPONSE_BYTES = 5 * 1024 * 1024


class OutboundFailure(StrEnum):
    FORBIDDEN_ADDRESS = "forbidden_address"
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    RESPONSE_TOO_LARGE = "response_too_large"


class OutboundError(Exception):
    def __init__(self, failure: OutboundFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


def resolve_host_with_dns(host: str) -> list[str]:
    return [str(address[4][0]) for address in socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)]


@cache
def _get_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


@dataclass(frozen=True)
class OutboundHttpClient:
    allowed_hosts: Collection[str]
    resolve_host: Callable[[str], Sequence[str]] = resolve_host_with_dns

    def send_request(
        self,
        request: httpx.Request,
        *,
        timeout_seconds: float,
        max_response_bytes: int = DEFAULT_MAX_RESPONSE_BYTES,
    ) -> httpx.Response:
        """Return the response of any status, read whole. Only a GET follows redirects."""
        deadline = time.monotonic() + timeout_seconds
        for _ in range(MAX_REDIRECT_COUNT + 1):
            response = self._send_once(request, deadline, max_response_bytes)
            if request.method != "GET" or not response.has_redirect_location:
                return response
            request = _build_redirect_request(request, response.headers["Location"])
        raise OutboundError(OutboundFailure.UNREACHABLE, f"more than {MAX_REDIRECT_COUNT} redirects")

    def resolve_permitted_address(self, url: httpx.URL) -> str:
        """Return the IP address or allowed host to connect to for `url`, or raise `OutboundError`."""
        if url.host in self.allowed_hosts and url.scheme in ("http", "https"):
            return url.host
        if url.scheme != "https" or not url.host:
            raise OutboundError(OutboundFailure.FORBIDDEN_ADDRESS, f"scheme={url.scheme!r} is not https")
        try:
            addresses = self.resolve_host(url.host)
        except (OSError, UnicodeError) as error:
            raise OutboundError(OutboundFailure.UNREACHABLE, f"host={url.host!r} does not resolve") from error
        if not all(ipaddress.ip_address(address).is_global for address in addresses):
            raise OutboundError(OutboundFailure.FORBIDDEN_ADDRESS, f"host={url.host!r} is not public")
        return addresses[0]

    def _send_once(self, request: httpx.Request, deadline: float, max_response_bytes: int) -> httpx.Response:
        host = request.url.host
        # Connecting to the checked address keeps a second DNS answer from pointing elsewhere.
        pinned_url = request.url.copy_with(host=self.resolve_permitted_address(request.url))
        body = bytearray()
        try:
            with (
                httpx.Client(verify=_get_ssl_context(), trust_env=False) as client,
                client.stream(
                    request.method,
                    pinned_url,
                    headers=request.headers,
                    content=request.read(),
                    timeout=_get_remaining_seconds(deadline),
                    extensions={"sni_hostname": host},
                ) as response,
            ):
                for chunk in response.iter_bytes():
                    _get_remaining_seconds(deadline)
                    body += chunk
                    if len(body) > max_response_bytes:
                        message = f"response from host={host!r} exceeds {max_response_bytes} bytes"
                        raise OutboundError(OutboundFailure.RESPONSE_TOO_LARGE, message)
        except httpx.TimeoutException as error:
            raise OutboundError(OutboundFailure.TIMEOUT, f"host={host!r} timed out") from error
        except httpx.HTTPError as error:
            message = f"request to host={host!r} failed: {type(error).__name__}"
            raise OutboundError(OutboundFailure.UNREACHABLE, message) from error
        headers = _omit_headers(response.headers, "content-encoding", "content-length", "transfer-encoding")
        return httpx.Response(response.status_code, headers=headers, content=bytes(body), request=request)


def _get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise OutboundError(OutboundFailure.TIMEOUT, "timeout_seconds elapsed")
    return remaining_seconds


def _omit_headers(headers: Mapping[str, str], *names: str) -> dict[str, str]:
    return {name: value for name, value in headers.items() if name.lower() not in names}


def _build_redirect_request(request: httpx.Request, location: str) -> httpx.Request:
    """Follow `location`. Any header can carry a credential, so none is sent to another origin."""
    try:
        url = request.url.join(location)
    except httpx.InvalidURL as error:
        raise OutboundError(OutboundFailure.UNREACHABLE, "redirect has an invalid Location") from error
    is_same_origin = (url.scheme, url.netloc) == (request.url.scheme, request.url.netloc)
    return httpx.Request("GET", url, headers=request.headers if is_same_origin else None)
