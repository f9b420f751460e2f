"""A SAML identity provider that signs an assertion for whichever email is typed."""

import base64
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from flask import Blueprint, Response, request, url_for
from onelogin.saml2.utils import OneLogin_Saml2_Utils
from onelogin.saml2.xml_utils import OneLogin_Saml2_XML

from dev.identity_provider.keys import get_signing_key
from dev.identity_provider.pages import render_form, templates
from dormer.core.api import allow_anonymous
from dormer.core.clock import get_now

SIGNING_KEY_NAME = "saml"
INSTANT_FORMAT = "%Y-%m-%dT%H:%M:%SZ"

blueprint = Blueprint("saml_provider", __name__, url_prefix="/dev/saml")


@dataclass(frozen=True, kw_only=True)
class SamlAssertion:
    issuer: str
    audience: str | None
    recipient: str
    request_id: str | None
    name_id: str
    email: str | None
    name_id_format: str = "persistent"
    lifetime: timedelta = timedelta(minutes=5)
    signing_key_name: str | None = SIGNING_KEY_NAME


def create_assertion(issuer: str, query: Mapping[str, str], email: str) -> SamlAssertion:
    """Answer the `SAMLRequest` in `query`."""
    xml = OneLogin_Saml2_Utils.decode_base64_and_inflate(query["SAMLRequest"])
    authentication_request = OneLogin_Saml2_XML.to_etree(xml)
    return SamlAssertion(
        issuer=issuer,
        audience=OneLogin_Saml2_XML.query(authentication_request, "saml:Issuer")[0].text,
        recipient=authentication_request.get("AssertionConsumerServiceURL"),
        request_id=authentication_request.get("ID"),
        name_id=f"id-{email}",
        email=email,
    )


def build_response_xml(assertion: SamlAssertion) -> str:
    """Sign the assertion and not the response around it, as Microsoft Entra ID does."""
    values = {
        "assertion": assertion,
        "now": get_now().strftime(INSTANT_FORMAT),
        "expiry": (get_now() + assertion.lifetime).strftime(INSTANT_FORMAT),
    }
    xml = templates.get_template("assertion.xml").render(values, id=OneLogin_Saml2_Utils.generate_unique_id())
    if assertion.signing_key_name:
        key = get_signing_key(assertion.signing_key_name)
        xml = OneLogin_Saml2_Utils.add_sign(xml, key.private_key_pem, key.certificate_pem).decode()
    return templates.get_template("response.xml").render(
        values, id=OneLogin_Saml2_Utils.generate_unique_id(), signed_assertion=xml
    )


def build_callback_form(query: Mapping[str, str], response_xml: str) -> dict[str, str]:
    return {
        "RelayState": query["RelayState"],
        "SAMLResponse": base64.b64encode(response_xml.encode()).decode(),
    }


@blueprint.get("/metadata")
@allow_anonymous
def get_metadata() -> Response:
    certificate = OneLogin_Saml2_Utils.format_cert(get_signing_key(SIGNING_KEY_NAME).certificate_pem, False)
    xml = templates.get_template("metadata.xml").render(
        base_url=request.base_url.removesuffix("/metadata"), certificate=certificate
    )
    return Response(xml, mimetype="application/samlmetadata+xml")


@blueprint.get("/sign-in")
@allow_anonymous
def show_sign_in_form() -> Response:
    return render_form()


@blueprint.post("/sign-in")
@allow_anonymous
def sign_in() -> Response:
    assertion = create_assertion(
        url_for(".get_metadata", _external=True), request.args, request.form["email"]
    )
    return render_form(assertion.recipient, build_callback_form(request.args, build_response_xml(assertion)))
