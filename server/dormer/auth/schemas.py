from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from dormer.core.fields import Email, Name, Secret


class SignInMode(StrEnum):
    PASSWORD = "password"
    SSO = "sso"


class MfaMethod(StrEnum):
    EMAIL = "email"
    AUTHENTICATOR = "authenticator"


@dataclass(frozen=True)
class LookupInput:
    email: Email


@dataclass(frozen=True)
class Lookup:
    mode: SignInMode
    brokerage_name: str


@dataclass(frozen=True)
class LoginInput:
    email: Email
    password: Secret


@dataclass(frozen=True)
class MfaChallenge:
    challenge_id: UUID
    method: MfaMethod
    has_recovery_codes: bool


@dataclass(frozen=True)
class MfaInput:
    challenge_id: UUID
    # A code of the challenge's method, or a recovery code.
    code: str
    device_name: str | None = None


@dataclass(frozen=True)
class RefreshInput:
    refresh_token: Secret


@dataclass(frozen=True)
class TokenPair:
    user_id: UUID
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class PasskeyRequestOptions:
    """Binary values of this and the following types are in base64url."""

    challenge_id: UUID
    challenge: str
    rp_id: str


@dataclass(frozen=True)
class PasskeyCreationOptions(PasskeyRequestOptions):
    user_handle: str
    user_name: str
    user_display_name: str
    # COSE algorithm identifiers, in order of preference.
    algorithms: list[int]
    excluded_credential_ids: list[str]


@dataclass(frozen=True)
class PasskeyAttestationInput:
    challenge_id: UUID
    name: Name
    credential_id: Secret
    client_data_json: Secret
    attestation_object: Secret


@dataclass(frozen=True)
class PasskeyAssertionInput:
    challenge_id: UUID
    credential_id: Secret
    client_data_json: Secret
    authenticator_data: Secret
    signature: Secret


@dataclass(frozen=True)
class PasskeySignInInput:
    assertion: PasskeyAssertionInput
    device_name: str | None = None
