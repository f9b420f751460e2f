"""OpenID Connect. Discovery and keys are read at each sign-in, so the provider can rotate them freely."""

from collections.abc import Mapping
from typing import Any

import httpx
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from dormer.sso.models import SsoConnection, SsoFlow
from dormer.sso.oauth2 import build_grant_url, exchange_code, fetch_userinfo, require_verified_email
from dormer.sso.providers import (
    AssertedIdentity,
    SsoError,
    SsoFailure,
    fetch_provider_json,
    parse_identity,
    parse_provider_url,
)

SCOPE = "openid email"
SIGNING_ALGORITHMS = ["RS256", "PS256", "ES256"]
CLOCK_SKEW_SECONDS = 60


def build_authorization_url(connection: SsoConnection, flow: SsoFlow, *, force_login: bool) -> str:
    authorization_url = fetch_configuration(connection).get("authorization_endpoint")
    return build_grant_url(connection, flow, authorization_url, SCOPE, force_login, flow.nonce)


def verify_callback(
    connection: SsoConnection, flow: SsoFlow, parameters: Mapping[str, str]
) -> AssertedIdentity:
    configuration = fetch_configuration(connection)
    tokens = exchange_code(connection, flow, parameters, configuration.get("token_endpoint"))
    claims = _verify_id_token(connection, flow, configuration, tokens)
    subject = claims["sub"]
    # In the code flow a provider may give the email only at its user-info address (OIDC Core, 5.4).
    if "email" not in claims:
        claims = fetch_userinfo(configuration.get("userinfo_endpoint"), tokens)
        if claims.get("sub") != subject:
            raise SsoError(
                SsoFailure.INVALID_RESPONSE, "The user info is for another user than the ID token."
            )
    require_verified_email(claims)
    return parse_identity(configuration["issuer"], subject, claims.get("email"))


def fetch_configuration(connection: SsoConnection) -> dict[str, Any]:
    issuer_url = str(connection.issuer_url).rstrip("/")
    discovery_url = parse_provider_url(f"{issuer_url}/.well-known/openid-configuration")
    configuration = fetch_provider_json(httpx.Request("GET", discovery_url))
    issuer = configuration.get("issuer")
    if str(issuer).rstrip("/") != issuer_url:
        raise SsoError(SsoFailure.INVALID_RESPONSE, f"The provider gives its issuer as {issuer!r}.")
    return configuration


def _verify_id_token(
    connection: SsoConnection, flow: SsoFlow, configuration: Mapping[str, Any], tokens: Mapping[str, Any]
) -> dict[str, Any]:
    keys = fetch_provider_json(httpx.Request("GET", parse_provider_url(configuration.get("jwks_uri"))))
    try:
        key_set = KeySet.import_key_set({"keys": keys.get("keys", [])})
        token = jwt.decode(str(tokens.get("id_token")), key_set, SIGNING_ALGORITHMS)
        CodeIDToken(
            token.claims,
            token.header,
            {"iss": {"essential": True, "value": configuration["issuer"]}},
            {
                "nonce": flow.nonce,
                "client_id": connection.client_id,
                "access_token": tokens.get("access_token"),
            },
        ).validate(leeway=CLOCK_SKEW_SECONDS)
    except (JoseError, ValueError) as error:
        raise SsoError(SsoFailure.INVALID_RESPONSE, f"The ID token was refused: {error}") from error
    return token.claims
