from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import Base, TenantRecord
from dormer.users.models import User


class LoginSession(TenantRecord):
    """One signed-in device. Every token names its session, so revoking it takes effect at once."""

    __tablename__ = "login_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str | None]
    # The generation of the newest refresh token that was presented.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LoginChallenge(TenantRecord):
    """A sign-in whose password was accepted and that awaits its second factor."""

    __tablename__ = "login_challenges"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LoginThrottle(Base):
    """Sign-in attempts per email address, member or not, so that a lockout reveals no account."""

    __tablename__ = "login_throttles"

    email: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    window_ends_at: Mapped[datetime] = mapped_column(index=True)
