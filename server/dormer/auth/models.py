from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.clock import get_now
from dormer.core.database import Base, Record, TenantRecord
from dormer.users.models import User


class SignInMethod(StrEnum):
    PASSWORD = "password"
    PASSKEY = "passkey"
    SSO = "sso"


class LoginSession(TenantRecord):
    """One signed-in device. Every token names its session, so revoking it takes effect at once."""

    __tablename__ = "login_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str | None]
    sign_in_method: Mapped[SignInMethod] = mapped_column(default=SignInMethod.PASSWORD)
    # When the member last presented their factors on this device.
    authenticated_at: Mapped[datetime] = mapped_column(default=get_now)
    last_refreshed_at: Mapped[datetime] = mapped_column(default=get_now)
    # The generation of the newest refresh token that was presented.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LoginChallenge(TenantRecord):
    """A sign-in whose password was accepted and that awaits its second factor."""

    __tablename__ = "login_challenges"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # None when the member has an authenticator, and no code was emailed.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LoginThrottle(Base):
    """Sign-in attempts per email address, member or not, so that a lockout reveals no account."""

    __tablename__ = "login_throttles"

    email: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    window_ends_at: Mapped[datetime] = mapped_column(index=True)


class Authenticator(TenantRecord):
    """A member's TOTP secret (RFC 6238). It counts as a factor once a first code confirms it."""

    __tablename__ = "authenticators"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    encrypted_secret: Mapped[str]
    confirmed_at: Mapped[datetime | None]
    # Only a code of a later time step is accepted, so that each code works once.
    last_time_step: Mapped[int] = mapped_column(BigInteger, default=0)


class RecoveryCode(TenantRecord):
    __tablename__ = "recovery_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    code_hash: Mapped[str]


class Passkey(TenantRecord):
    __tablename__ = "passkeys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    last_used_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class PasskeyChallenge(Record):
    __tablename__ = "passkey_challenges"

    # Set for a registration. A sign-in learns its member from the credential.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
