"""Signed access and refresh tokens. The audience claim keeps one kind from passing as the other."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from dormer.core.clock import get_now
from dormer.core.errors import ApiError
from dormer.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


@dataclass(frozen=True)
class TokenClaims:
    login_session_id: UUID
    generation: int = 0


class UnauthenticatedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "unauthenticated", message)


def encode_token(kind: TokenKind, claims: TokenClaims, lifetime: timedelta) -> str:
    payload = {
        "aud": kind.value,
        "sid": str(claims.login_session_id),
        "gen": claims.generation,
        "exp": get_now() + lifetime,
    }
    return jwt.encode(payload, _get_signing_key(), ALGORITHM)


def decode_token(kind: TokenKind, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, _get_signing_key(), algorithms=[ALGORITHM], audience=kind.value)
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthenticatedError(f"{kind} token is missing, invalid or expired") from error
    return TokenClaims(UUID(payload["sid"]), payload["gen"])


def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)
