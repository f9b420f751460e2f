from dataclasses import dataclass
from typing import Annotated

from marshmallow import fields

from dormer.core.fields import Email, TextField
from dormer.core.schemas import ResponseSchema
from dormer.sso.models import SsoProtocol


class MetadataField(TextField):
    max_length = 200_000


@dataclass(frozen=True, kw_only=True)
class SsoFlowInput:
    # Starts with one of `APP_LINK_PREFIXES`.
    redirect_uri: str
    # The S256 challenge of the verifier that the app sends with the code.
    code_challenge: str
    # Ask the provider for credentials even if the browser is signed in there.
    force_login: bool = False


@dataclass(frozen=True, kw_only=True)
class SsoStartInput(SsoFlowInput):
    email: Email


@dataclass(frozen=True)
class SsoRedirect:
    authorization_url: str


@dataclass(frozen=True)
class SsoExchangeInput:
    code: str
    code_verifier: str
    device_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class SsoConnectionInput:
    protocol: SsoProtocol
    client_id: str | None = None
    # Omit to keep the stored secret, which is allowed while the provider's addresses stay the same.
    client_secret: str | None = None
    issuer_url: str | None = None
    authorization_url: str | None = None
    token_url: str | None = None
    userinfo_url: str | None = None
    scope: str | None = None
    subject_field: str | None = None
    email_field: str | None = None
    metadata_url: str | None = None
    metadata_xml: Annotated[str, MetadataField] | None = None


@dataclass(frozen=True)
class SsoEnforcementInput:
    is_enforced: bool


class SsoConnectionSchema(ResponseSchema):
    protocol = fields.Enum(SsoProtocol)
    client_id = fields.String(allow_none=True)
    has_client_secret = fields.Boolean()
    issuer_url = fields.String(allow_none=True)
    authorization_url = fields.String(allow_none=True)
    token_url = fields.String(allow_none=True)
    userinfo_url = fields.String(allow_none=True)
    scope = fields.String(allow_none=True)
    subject_field = fields.String(allow_none=True)
    email_field = fields.String(allow_none=True)
    metadata_url = fields.String(allow_none=True)
    metadata_xml = fields.String(allow_none=True)
    tested_at = fields.DateTime(allow_none=True)
    last_success_at = fields.DateTime(allow_none=True)
    last_error_at = fields.DateTime(allow_none=True)
    last_error = fields.String(allow_none=True)


class SsoSettingsSchema(ResponseSchema):
    is_enforced = fields.Boolean()
    # The OAuth redirect URI, and the SAML assertion consumer service.
    callback_url = fields.String()
    saml_entity_id = fields.String()
    connection = fields.Nested(SsoConnectionSchema, allow_none=True)
