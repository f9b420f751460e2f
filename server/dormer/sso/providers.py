"""What the three protocols share: their result, their errors, and requests to the provider."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

import httpx

from dormer.core.outbound_http import OutboundError, OutboundFailure
from dormer.core.settings import get_settings
from dormer.integrations.registry import get_integrations

PROVIDER_TIMEOUT_SECONDS = 8
MAX_PROVIDER_RESPONSE_BYTES = 1024 * 1024


class SsoFailure(StrEnum):
    """Reaches the app as an error code."""

    PROVIDER_UNAVAILABLE = "sso_provider_unavailable"
    DENIED = "sso_denied"
    INVALID_RESPONSE = "sso_invalid_response"
    NOT_A_MEMBER = "sso_not_a_member"
    WRONG_MEMBER = "wrong_member"


class SsoError(Exception):
    """Admins read the message, as the connection's last error."""

    def __init__(self, failure: SsoFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


@dataclass(frozen=True)
class AssertedIdentity:
    issuer: str
    subject: str
    email: str


def parse_identity(issuer: str, subject: object, email: object) -> AssertedIdentity:
    if not isinstance(subject, str | int) or subject == "" or not str(subject).isprintable():
        raise SsoError(SsoFailure.INVALID_RESPONSE, "The provider sent no user ID.")
    if not isinstance(email, str) or "@" not in email or not email.isprintable():
        raise SsoError(SsoFailure.INVALID_RESPONSE, "The provider sent no email address.")
    return AssertedIdentity(issuer, str(subject), email.strip().lower())


def get_callback_url(brokerage_id: UUID) -> str:
    """One address per brokerage keeps a provider from relaying another's response (RFC 9700, 4.4.2.2)."""
    return f"{get_settings().public_url}/auth/sso/{brokerage_id}/callback"


def get_saml_entity_id(brokerage_id: UUID) -> str:
    return f"{get_settings().public_url}/auth/sso/{brokerage_id}/metadata"


def parse_provider_url(url: object) -> httpx.URL:
    """Accept HTTPS only, unless the operator allows the host."""
    try:
        parsed_url = httpx.URL(str(url))
    except httpx.InvalidURL as error:
        raise SsoError(SsoFailure.PROVIDER_UNAVAILABLE, f"{url!r} isn’t a web address.") from error
    schemes = ("http", "https") if parsed_url.host in get_settings().outbound_allowed_hosts else ("https",)
    if parsed_url.scheme not in schemes or not parsed_url.host:
        raise SsoError(SsoFailure.PROVIDER_UNAVAILABLE, "The address has to start with https://.")
    return parsed_url


def send_provider_request(request: httpx.Request) -> httpx.Response:
    host = request.url.host
    try:
        response = get_integrations().http_client.send_request(
            request, timeout_seconds=PROVIDER_TIMEOUT_SECONDS, max_response_bytes=MAX_PROVIDER_RESPONSE_BYTES
        )
    except OutboundError as error:
        is_forbidden = error.failure == OutboundFailure.FORBIDDEN_ADDRESS
        message = f"{host} isn’t a public address." if is_forbidden else f"{host} didn’t answer."
        raise SsoError(SsoFailure.PROVIDER_UNAVAILABLE, message) from error
    if not response.is_success:
        message = f"{host}{request.url.path} answered with error {response.status_code}."
        raise SsoError(SsoFailure.PROVIDER_UNAVAILABLE, message)
    return response


def fetch_provider_json(request: httpx.Request) -> dict[str, Any]:
    request.headers["Accept"] = "application/json"
    message = f"{request.url.host}{request.url.path} didn’t answer with a JSON object."
    try:
        document = send_provider_request(request).json()
    except ValueError as error:
        raise SsoError(SsoFailure.INVALID_RESPONSE, message) from error
    if not isinstance(document, dict):
        raise SsoError(SsoFailure.INVALID_RESPONSE, message)
    return document
