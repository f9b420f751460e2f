from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from marshmallow import fields, validate

from dormer.accounts.models import AccountLinkPurpose
from dormer.auth.models import SignInMethod
from dormer.auth.schemas import PasskeyAssertionInput
from dormer.core.fields import Name, NameField, PhoneField, Secret
from dormer.core.schemas import RequestSchema, ResponseSchema

MAX_SPECIALTY_COUNT = 10


class ProfilePatchSchema(RequestSchema):
    name = NameField()
    phone = PhoneField(allow_none=True)
    specialties = fields.List(
        NameField(),
        validate=validate.Length(max=MAX_SPECIALTY_COUNT, error="List at most {max} specialties."),
    )
    license_number = NameField(allow_none=True)
    mls_member_id = NameField(allow_none=True)
    emergency_contact_name = NameField(allow_none=True)
    emergency_contact_phone = PhoneField(allow_none=True)


class ProfilePatch(TypedDict, total=False):
    name: str
    phone: str | None
    specialties: list[str]
    license_number: str | None
    mls_member_id: str | None
    emergency_contact_name: str | None
    emergency_contact_phone: str | None


@dataclass(frozen=True)
class SecurityFactors:
    """What a member holds besides their password and mailbox."""

    has_authenticator: bool
    passkey_count: int
    recovery_code_count: int


class PasskeySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    created_at = fields.DateTime()
    last_used_at = fields.DateTime(allow_none=True)


@dataclass(frozen=True)
class PasskeyNameInput:
    name: Name


@dataclass(frozen=True)
class SignedInDevice:
    id: UUID
    device_name: str | None
    sign_in_method: SignInMethod
    signed_in_at: datetime
    last_active_at: datetime
    is_current: bool


@dataclass(frozen=True)
class AuthenticatorSetup:
    secret: str
    provisioning_uri: str
    qr_code_svg: str


@dataclass(frozen=True)
class AuthenticatorCodeInput:
    code: str


@dataclass(frozen=True)
class RecoveryCodeSet:
    codes: list[str]


@dataclass(frozen=True)
class PasswordChangeInput:
    password: Secret


@dataclass(frozen=True)
class AccountLinkInput:
    token: str


@dataclass(frozen=True)
class AccountLinkDetails:
    purpose: AccountLinkPurpose
    name: str
    email: str
    brokerage_name: str
    factors: SecurityFactors


@dataclass(frozen=True)
class LinkPasswordInput:
    token: str
    password: Secret
    # A password reset needs one of these two: an authenticator or recovery code, or a passkey.
    code: str | None = None
    assertion: PasskeyAssertionInput | None = None
    device_name: str | None = None
