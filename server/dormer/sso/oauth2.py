"""The OAuth 2 authorization code flow with PKCE, and identity from a user-info address."""

from collections.abc import Mapping
from typing import Any

import httpx
from authlib.oauth2 import ClientAuth
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri, prepare_token_request
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dormer.core.encryption import decrypt_secret
from dormer.sso.models import SsoConnection, SsoFlow
from dormer.sso.providers import (
    AssertedIdentity,
    SsoError,
    SsoFailure,
    fetch_provider_json,
    get_callback_url,
    parse_identity,
    parse_provider_url,
)


def build_authorization_url(connection: SsoConnection, flow: SsoFlow, *, force_login: bool) -> str:
    return build_grant_url(connection, flow, connection.authorization_url, connection.scope, force_login)


def verify_callback(
    connection: SsoConnection, flow: SsoFlow, parameters: Mapping[str, str]
) -> AssertedIdentity:
    tokens = exchange_code(connection, flow, parameters, connection.token_url)
    profile = fetch_userinfo(connection.userinfo_url, tokens)
    require_verified_email(profile)
    return parse_identity(
        str(connection.token_url),
        profile.get(connection.subject_field or "sub"),
        profile.get(connection.email_field or "email"),
    )


def build_grant_url(
    connection: SsoConnection,
    flow: SsoFlow,
    authorization_url: str | None,
    scope: str | None,
    force_login: bool,
    nonce: str | None = None,
) -> str:
    url: str = prepare_grant_uri(
        str(parse_provider_url(authorization_url)),
        client_id=str(connection.client_id),
        response_type="code",
        redirect_uri=get_callback_url(connection.brokerage_id),
        scope=scope,
        state=str(flow.id),
        code_challenge=create_s256_code_challenge(flow.provider_code_verifier),
        code_challenge_method="S256",
        prompt="login" if force_login else None,
        nonce=nonce,
    )
    return url


def exchange_code(
    connection: SsoConnection, flow: SsoFlow, parameters: Mapping[str, str], token_url: str | None
) -> dict[str, Any]:
    if not parameters.get("code"):
        reason = parameters.get("error_description") or parameters.get("error")
        raise SsoError(SsoFailure.DENIED, f"The provider refused the sign-in: {reason!r}.")
    body = prepare_token_request(
        "authorization_code",
        redirect_uri=get_callback_url(connection.brokerage_id),
        code=parameters["code"],
        code_verifier=flow.provider_code_verifier,
    )
    # HTTP Basic is the one client authentication that every provider has to support (RFC 6749, 2.3.1).
    client = ClientAuth(connection.client_id, decrypt_secret(str(connection.encrypted_client_secret)))
    form_headers = {"Content-Type": "application/x-www-form-urlencoded"}
    url, headers, body = client.prepare("POST", token_url, form_headers, body)
    return fetch_provider_json(httpx.Request("POST", parse_provider_url(url), headers=headers, content=body))


def fetch_userinfo(userinfo_url: str | None, tokens: Mapping[str, Any]) -> dict[str, Any]:
    access_token = tokens.get("access_token")
    if not isinstance(access_token, str):
        raise SsoError(SsoFailure.INVALID_RESPONSE, "The provider sent no access token.")
    headers = {"Authorization": f"Bearer {access_token}", "User-Agent": "Dormer"}
    return fetch_provider_json(httpx.Request("GET", parse_provider_url(userinfo_url), headers=headers))


def require_verified_email(claims: Mapping[str, Any]) -> None:
    """Workforce providers often omit the claim, so only an explicit denial counts."""
    if claims.get("email_verified") in (False, "false"):
        raise SsoError(SsoFailure.INVALID_RESPONSE, "The provider hasn’t verified this email address.")
