from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from dormer.core.fields import Email, Secret


class SignInMode(StrEnum):
    PASSWORD = "password"
    SSO = "sso"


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


@dataclass(frozen=True)
class MfaInput:
    challenge_id: UUID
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
