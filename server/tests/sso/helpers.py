"""Plays the app and the browser in a sign-in. The provider itself is reached over loopback."""

from dataclasses import replace
from urllib.parse import parse_qsl, urlsplit

from dev.identity_provider import oauth, saml

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
FLOW_INPUT = {"redirectUri": "dormer://sso", "codeChallenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"}
EMAIL = "maya@northlake.example"
PROTOCOLS = ["oidc", "oauth2", "saml"]


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_sign_in(client, **values):
    return client.post("/auth/sso/start", json=FLOW_INPUT | {"email": EMAIL} | values)


def authorize_oauth(authorization_url, email=EMAIL, **options):
    """Return the callback URL that the provider redirects to."""
    return oauth.issue_code(oauth.Authorization(parse_query(authorization_url), email, **options))


def create_saml_assertion(authorization_url, email=EMAIL, **changes):
    issuer = authorization_url.partition("/sign-in")[0] + "/metadata"
    return replace(saml.create_assertion(issuer, parse_query(authorization_url), email), **changes)


def post_saml_response(client, authorization_url, response_xml):
    form = saml.build_callback_form(parse_query(authorization_url), response_xml)
    return client.post(create_saml_assertion(authorization_url).recipient, data=form)


def visit_provider(client, authorization_url, email=EMAIL, **options):
    """Sign in at the provider, and return the parameters of the link back to the app."""
    if "SAMLRequest" in authorization_url:
        response_xml = saml.build_response_xml(create_saml_assertion(authorization_url, email, **options))
        response = post_saml_response(client, authorization_url, response_xml)
    else:
        response = client.get(authorize_oauth(authorization_url, email, **options))
    return parse_query(response.location)


def request_code(client, email=EMAIL, **options):
    return visit_provider(client, start_sign_in(client).json["authorizationUrl"], email, **options)


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/sso/exchange", json={"code": code, "codeVerifier": code_verifier})


def sign_in(client):
    return exchange_code(client, request_code(client)["code"])
