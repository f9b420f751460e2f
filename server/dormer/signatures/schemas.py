from dataclasses import dataclass, field
from uuid import UUID

from marshmallow import fields
from marshmallow.validate import Length

from dormer.core.fields import Email
from dormer.core.schemas import ResponseSchema, get_response_schema
from dormer.files.schemas import StoredFileSchema
from dormer.files.signer_positions import SignerPosition, SignerRole
from dormer.signatures.consent import CONSENT_DETAILS, CONSENT_STATEMENT
from dormer.signatures.marks import Mark
from dormer.signatures.models import SignatureRequestStatus, SignerStatus, SigningMethod, SubjectType
from dormer.signatures.subjects import SubjectSigner


@dataclass(frozen=True, kw_only=True)
class SubjectQuery:
    subject_type: SubjectType
    subject_id: UUID


@dataclass(frozen=True, kw_only=True)
class SubjectVersionQuery(SubjectQuery):
    # The file that the agent was looking at, which must still be the current one.
    file_id: UUID


@dataclass(frozen=True, kw_only=True)
class SignerInput:
    """`role`, `index` and `name` identify one of the subject's signers."""

    role: SignerRole
    index: int
    name: str
    email: Email | None = None
    method: SigningMethod


@dataclass(frozen=True, kw_only=True)
class SignatureRequestInput(SubjectVersionQuery):
    signers: list[SignerInput] = field(metadata={"validate": Length(1, 20, error="Choose who signs.")})
    # In addition to the positions that the subject's PDF already has.
    added_positions: list[SignerPosition] = field(
        default_factory=list, metadata={"validate": Length(max=2000)}
    )
    message: str | None = None


@dataclass(frozen=True, kw_only=True)
class SigningLinkInput:
    email: Email


@dataclass(frozen=True, kw_only=True)
class SignatureInput:
    has_consented: bool
    signature: Mark | None = None
    initials: Mark | None = None


@dataclass(frozen=True, kw_only=True)
class DeclineSigningInput:
    reason: str | None = None


class SignerSchema(ResponseSchema):
    id = fields.UUID()
    role = fields.Enum(SignerRole)
    name = fields.String()
    email = fields.String(allow_none=True)
    method = fields.Enum(SigningMethod)
    status = fields.Enum(SignerStatus)
    positions = fields.List(fields.Nested(get_response_schema(SignerPosition)))
    link_sent_at = fields.DateTime(allow_none=True)
    is_link_expired = fields.Boolean()
    viewed_at = fields.DateTime(allow_none=True)
    answered_at = fields.DateTime(allow_none=True)
    decline_reason = fields.String(allow_none=True)


class SignatureRequestSchema(ResponseSchema):
    id = fields.UUID()
    subject_type = fields.Enum(SubjectType)
    subject_id = fields.UUID()
    title = fields.String()
    timezone = fields.String()
    status = fields.Enum(SignatureRequestStatus)
    # The signed file once there is one, and until then the file to sign.
    file = fields.Nested(StoredFileSchema)
    is_signed_elsewhere = fields.Boolean()
    signers = fields.List(fields.Nested(SignerSchema))
    consent_statement = fields.String(dump_default=CONSENT_STATEMENT)
    consent_details = fields.String(dump_default=CONSENT_DETAILS)
    completed_at = fields.DateTime(allow_none=True)


class SignatureSubjectSchema(ResponseSchema):
    title = fields.String()
    file = fields.Nested(StoredFileSchema, allow_none=True)
    signers = fields.List(fields.Nested(get_response_schema(SubjectSigner)))
    positions = fields.List(fields.Nested(get_response_schema(SignerPosition)))
    unavailable_reason = fields.String(allow_none=True)
    upload_only_reason = fields.String(allow_none=True)


class SigningStateSchema(ResponseSchema):
    subject = fields.Nested(SignatureSubjectSchema)
    latest_request = fields.Nested(SignatureRequestSchema, allow_none=True)


class SignatureRequestListSchema(ResponseSchema):
    items = fields.List(fields.Nested(SignatureRequestSchema))
