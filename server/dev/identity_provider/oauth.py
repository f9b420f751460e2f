"""An OIDC and OAuth 2 provider that signs tokens for whichever email is typed.

It checks the client secret, the redirect URI and PKCE, and accepts each code once.
"""

import secrets
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Blueprint, Response, abort, request
from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.identity_provider.keys import get_signing_key
from dev.identity_provider.pages import render_form
from dormer.core.api import allow_anonymous
from dormer.core.clock import get_now

CLIENT_ID = "dormer"
CLIENT_SECRET = "dormer-dev-client-secret"
SIGNING_KEY_NAME = "oidc"
TOKEN_LIFETIME_SECONDS = 300

blueprint = Blueprint("oauth_provider", __name__, url_prefix="/dev/oauth")


@dataclass(frozen=True)
class Authorization:
    query: Mapping[str, str]
    email: str
    # Replace claims of the ID token and of the user info. None removes a claim.
    id_token_overrides: Mapping[str, Any] = field(default_factory=dict)
    userinfo_overrides: Mapping[str, Any] = field(default_factory=dict)
    signing_key_name: str = SIGNING_KEY_NAME


_authorizations_by_code: dict[str, Authorization] = {}
_authorizations_by_access_token: dict[str, Authorization] = {}


def issue_code(authorization: Authorization) -> str:
    """Return the client's redirect URI with a new code."""
    code = secrets.token_urlsafe()
    _authorizations_by_code[code] = authorization
    query = authorization.query
    url: str = add_params_to_uri(query["redirect_uri"], [("code", code), ("state", query["state"])])
    return url


@blueprint.get("/.well-known/openid-configuration")
@allow_anonymous
def get_configuration() -> dict[str, str]:
    issuer = _get_issuer()
    return {
        "issuer": issuer,
        "authorization_endpoint": f"{issuer}/authorize",
        "token_endpoint": f"{issuer}/token",
        "userinfo_endpoint": f"{issuer}/userinfo",
        "jwks_uri": f"{issuer}/keys",
    }


@blueprint.get("/keys")
@allow_anonymous
def get_keys() -> dict[str, object]:
    return {"keys": [_load_key(SIGNING_KEY_NAME).as_dict(private=False, kid=SIGNING_KEY_NAME)]}


@blueprint.get("/authorize")
@allow_anonymous
def show_sign_in_form() -> Response:
    return render_form()


@blueprint.post("/authorize")
@allow_anonymous
def sign_in() -> Response:
    location = issue_code(Authorization(request.args.to_dict(), request.form["email"]))
    return Response(status=303, headers={"Location": location})


@blueprint.post("/token")
@allow_anonymous
def issue_tokens() -> dict[str, str]:
    client = request.authorization
    if client is None or (client.username, client.password) != (CLIENT_ID, CLIENT_SECRET):
        abort(401)
    authorization = _authorizations_by_code.pop(request.form["code"], None)
    if (
        authorization is None
        or authorization.query["redirect_uri"] != request.form["redirect_uri"]
        or authorization.query["code_challenge"] != create_s256_code_challenge(request.form["code_verifier"])
    ):
        abort(400)
    access_token = secrets.token_urlsafe()
    _authorizations_by_access_token[access_token] = authorization
    tokens = {"token_type": "Bearer", "access_token": access_token}
    if "openid" in authorization.query.get("scope", "").split():
        tokens["id_token"] = _sign_id_token(authorization)
    return tokens


@blueprint.get("/userinfo")
@allow_anonymous
def get_userinfo() -> dict[str, Any]:
    access_token = request.authorization.token if request.authorization else None
    authorization = _authorizations_by_access_token.get(access_token or "") or abort(401)
    return _build_claims(authorization, authorization.userinfo_overrides)


def _sign_id_token(authorization: Authorization) -> str:
    now = int(get_now().timestamp())
    token_claims = {
        "iss": _get_issuer(),
        "aud": authorization.query["client_id"],
        "nonce": authorization.query.get("nonce"),
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
    }
    claims = _build_claims(authorization, {**token_claims, **authorization.id_token_overrides})
    header = {"alg": "RS256", "kid": SIGNING_KEY_NAME}
    return jwt.encode(header, claims, _load_key(authorization.signing_key_name))


def _build_claims(authorization: Authorization, overrides: Mapping[str, Any]) -> dict[str, Any]:
    claims = {"sub": f"id-{authorization.email}", "email": authorization.email, **overrides}
    return {name: value for name, value in claims.items() if value is not None}


def _load_key(name: str) -> RSAKey:
    return RSAKey.import_key(get_signing_key(name).private_key_pem)


def _get_issuer() -> str:
    return f"{request.host_url.rstrip('/')}{blueprint.url_prefix}"
