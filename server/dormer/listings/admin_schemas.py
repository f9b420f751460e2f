from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import httpx
from marshmallow import ValidationError, fields, validate

from dormer.core.fields import Name, TextField
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.integrations.mls.client import MlsFailure, MlsVendor
from dormer.listings.document_matching import DocumentRule


class EndpointUrlField(TextField):
    def normalize_text(self, text: str) -> str:
        error = ValidationError("Enter the whole address, starting with https://.")
        try:
            url = httpx.URL(text)
        except httpx.InvalidURL as cause:
            raise error from cause
        if url.scheme not in ("http", "https") or not url.host:
            raise error
        if url.userinfo or url.query or url.fragment:
            raise ValidationError("Leave out any password, and everything from the ? or # on.")
        return text.rstrip("/")


class CredentialField(TextField):
    """Travels in an HTTP header, which carries only printable ASCII."""

    max_length = 4096

    def normalize_text(self, text: str) -> str:
        return validate.Regexp(r"[!-~]+\Z", error="Paste it again, without spaces or line breaks.")(text)


EndpointUrl = Annotated[str, EndpointUrlField]


@dataclass(frozen=True, kw_only=True)
class MlsConnectionInput:
    name: Name
    vendor: MlsVendor
    base_url: EndpointUrl
    # None keeps the stored secret.
    secret: Annotated[str, CredentialField] | None = None
    token_url: EndpointUrl | None = None
    client_id: Name | None = None
    originating_system_name: Name | None = None
    listing_id_prefix: Name | None = None


class MlsConnectionSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    vendor = fields.Enum(MlsVendor)
    base_url = fields.String()
    token_url = fields.String(allow_none=True)
    client_id = fields.String(allow_none=True)
    originating_system_name = fields.String(allow_none=True)
    listing_id_prefix = fields.String(allow_none=True)
    tested_at = fields.DateTime(allow_none=True)
    test_failure = fields.Enum(MlsFailure, allow_none=True)
    member_count = fields.Integer()


@dataclass(frozen=True, kw_only=True)
class MlsMemberQuery(PageQuery):
    search: str = ""


@dataclass(frozen=True, kw_only=True)
class MlsMemberInput:
    # None unlinks the member.
    connection_id: UUID | None = None
    mls_member_id: Name | None = None


@dataclass(frozen=True, kw_only=True)
class MlsMember:
    id: UUID
    name: str
    office_name: str
    connection_id: UUID | None
    mls_member_id: str | None


@dataclass(frozen=True, kw_only=True)
class DocumentRuleList:
    rules: list[DocumentRule]
