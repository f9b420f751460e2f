"""SAML 2.0 Web Browser SSO: a redirect to the provider, and a signed response posted back."""

from collections.abc import Mapping
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

import httpx
from onelogin.saml2.auth import OneLogin_Saml2_Auth
from onelogin.saml2.constants import OneLogin_Saml2_Constants
from onelogin.saml2.errors import OneLogin_Saml2_Error, OneLogin_Saml2_ValidationError
from onelogin.saml2.idp_metadata_parser import OneLogin_Saml2_IdPMetadataParser
from onelogin.saml2.response import OneLogin_Saml2_Response
from onelogin.saml2.settings import OneLogin_Saml2_Settings
from onelogin.saml2.xml_utils import OneLogin_Saml2_XML

from dormer.sso.models import SsoConnection, SsoFlow
from dormer.sso.providers import (
    AssertedIdentity,
    SsoError,
    SsoFailure,
    get_callback_url,
    get_saml_entity_id,
    parse_identity,
    parse_provider_url,
    send_provider_request,
)

EMAIL_ATTRIBUTE_NAMES = (
    "email",
    "mail",
    "http://schemas.xmlsoap.org/ws/2005/05/identity/claims/emailaddress",
    "urn:oid:0.9.2342.19200300.100.1.3",
)
REQUEST_ID_XPATH = (
    "/samlp:Response/saml:Assertion/saml:Subject/saml:SubjectConfirmation"
    "/saml:SubjectConfirmationData/@InResponseTo"
)
# lxml reports malformed XML as a SyntaxError.
SAML_ERRORS = (OneLogin_Saml2_Error, OneLogin_Saml2_ValidationError, SyntaxError, ValueError)


def build_authorization_url(connection: SsoConnection, flow: SsoFlow, *, force_login: bool) -> str:
    """Also store the request's ID as the flow's nonce."""
    authentication = OneLogin_Saml2_Auth(_describe_callback(connection), load_settings(connection))
    url: str = authentication.login(return_to=str(flow.id), force_authn=force_login, set_nameid_policy=False)
    flow.nonce = authentication.get_last_request_id()
    return url


def verify_callback(
    connection: SsoConnection, flow: SsoFlow, parameters: Mapping[str, str]
) -> AssertedIdentity:
    settings = load_settings(connection)
    try:
        response = OneLogin_Saml2_Response(settings, parameters.get("SAMLResponse", ""))
        if not response.is_valid(_describe_callback(connection), flow.nonce):
            raise SsoError(SsoFailure.INVALID_RESPONSE, f"The assertion was refused: {response.get_error()}")
        _check_assertion_binding(response, flow)
        attributes = response.get_attributes()
        name_id = response.get_nameid()
    except SAML_ERRORS as error:
        raise SsoError(SsoFailure.INVALID_RESPONSE, f"The assertion couldn’t be read: {error}") from error
    email = next((attributes[name][0] for name in EMAIL_ATTRIBUTE_NAMES if attributes.get(name)), name_id)
    return parse_identity(settings.get_idp_data()["entityId"], name_id, email)


def load_settings(connection: SsoConnection) -> OneLogin_Saml2_Settings:
    """Metadata with an address is read at each sign-in, so the provider can rotate its certificate."""
    metadata = (connection.metadata_xml or "").encode()
    if connection.metadata_url:
        request = httpx.Request("GET", parse_provider_url(connection.metadata_url))
        metadata = send_provider_request(request).content
    try:
        provider = OneLogin_Saml2_IdPMetadataParser.parse(metadata).get("idp", {})
        settings = OneLogin_Saml2_Settings(_describe_service(connection.brokerage_id) | {"idp": provider})
    except SAML_ERRORS as error:
        message = "This isn’t SAML metadata with a redirect sign-in address and a signing certificate."
        raise SsoError(SsoFailure.INVALID_RESPONSE, message) from error
    parse_provider_url(settings.get_idp_sso_url())
    return settings


def build_service_metadata(brokerage_id: UUID) -> str:
    settings = OneLogin_Saml2_Settings(_describe_service(brokerage_id), sp_validation_only=True)
    metadata: str = settings.get_sp_metadata()
    return metadata


def _check_assertion_binding(response: OneLogin_Saml2_Response, flow: SsoFlow) -> None:
    """python3-saml checks the audience and the request ID only where the assertion has them."""
    if not response.get_audiences():
        raise SsoError(SsoFailure.INVALID_RESPONSE, "The assertion names no audience.")
    # The assertion's own copy, because the response around it can be unsigned.
    if flow.nonce not in OneLogin_Saml2_XML.query(response.get_xml_document(), REQUEST_ID_XPATH):
        raise SsoError(SsoFailure.INVALID_RESPONSE, "The assertion doesn’t answer a request from Dormer.")
    if response.get_nameid_format() == OneLogin_Saml2_Constants.NAMEID_TRANSIENT:
        raise SsoError(
            SsoFailure.INVALID_RESPONSE, "The Name ID is transient. Use a persistent or email one."
        )


def _describe_service(brokerage_id: UUID) -> dict[str, Any]:
    return {
        "strict": True,
        "sp": {
            "entityId": get_saml_entity_id(brokerage_id),
            "assertionConsumerService": {"url": get_callback_url(brokerage_id)},
        },
        "security": {
            "rejectDeprecatedAlgorithm": True,
            # Naming a context would make the provider refuse its own multi-factor methods.
            "requestedAuthnContext": False,
            "wantAttributeStatement": False,
            "allowRepeatAttributeName": True,
            "allowSingleLabelDomains": True,
        },
    }


def _describe_callback(connection: SsoConnection) -> dict[str, str]:
    """Describe the request from `PUBLIC_URL`, so that no request header affects validation."""
    url = urlsplit(get_callback_url(connection.brokerage_id))
    return {
        "https": "on" if url.scheme == "https" else "off",
        "http_host": url.netloc,
        "script_name": url.path,
    }
