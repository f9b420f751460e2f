from dataclasses import dataclass, field
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from marshmallow import fields, validate

from dormer.accounts.schemas import SecurityFactors
from dormer.core.fields import Email, EmailField, Name, NameField, Phone
from dormer.core.pagination import PageQuery
from dormer.core.schemas import RequestSchema, ResponseSchema, get_response_schema
from dormer.users.models import EmergencyContact, MemberStatus, Role

MAX_INVITATION_COUNT = 2000


@dataclass(frozen=True, kw_only=True)
class ManagedMemberQuery(PageQuery):
    search: str = ""
    status: MemberStatus | None = None


class ManagedMemberSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    email = fields.String()
    phone = fields.String(allow_none=True)
    license_number = fields.String(allow_none=True)
    role = fields.Enum(Role)
    status = fields.Enum(MemberStatus)
    office_id = fields.UUID()
    office_name = fields.String(attribute="office.name")
    photo_file_id = fields.UUID(allow_none=True)
    emergency_contact = fields.Nested(
        get_response_schema(EmergencyContact), attribute="shared_emergency_contact", allow_none=True
    )
    last_signed_in_at = fields.DateTime(allow_none=True)


@dataclass(frozen=True)
class OpenWorkCounts:
    transaction_count: int
    offer_count: int
    buyer_agreement_count: int


@dataclass(frozen=True)
class MemberAccountSummary:
    factors: SecurityFactors
    open_work: OpenWorkCounts


@dataclass(frozen=True, kw_only=True)
class Invitation:
    name: Name
    email: Email
    office_id: UUID
    role: Role = Role.AGENT
    phone: Phone | None = None
    license_number: Name | None = None


@dataclass(frozen=True)
class InvitationBatchInput:
    invitations: list[Invitation] = field(metadata={"validate": validate.Length(1, MAX_INVITATION_COUNT)})


@dataclass(frozen=True)
class InvitationBatchResult:
    invited_count: int


class MemberPatchSchema(RequestSchema):
    name = NameField()
    email = EmailField()
    role = fields.Enum(Role)
    office_id = fields.UUID()


class MemberPatch(TypedDict, total=False):
    name: str
    email: str
    role: Role
    office_id: UUID


@dataclass(frozen=True)
class DeactivationInput:
    # The member who takes over the open work. Without one it stays, and only admins see it.
    successor_id: UUID | None = None


@dataclass(frozen=True)
class ReassignmentInput:
    successor_id: UUID


class ImportRowOutcome(StrEnum):
    READY = "ready"
    ALREADY_MEMBER = "already_member"
    INVALID = "invalid"


@dataclass(frozen=True, kw_only=True)
class MemberImportRow:
    # As the spreadsheet numbers it.
    row_number: int
    name: str
    email: str
    outcome: ImportRowOutcome
    problems: list[str] = field(default_factory=list)
    # Set when the row is ready.
    invitation: Invitation | None = None


@dataclass(frozen=True)
class MemberImportPreview:
    rows: list[MemberImportRow]
    ignored_columns: list[str]
