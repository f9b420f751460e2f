"""Passkeys and devices are their member's alone: not even an admin reaches one by its ID."""

from uuid import UUID

from sqlalchemy import Select, select

from dormer.auth.models import LoginSession, Passkey
from dormer.auth.sessions import match_active_login_sessions
from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.users.models import User


def select_own_passkeys(user: User) -> Select[Passkey]:
    return select(Passkey).filter_by(user_id=user.id)


def get_own_passkey(user: User, passkey_id: UUID) -> Passkey:
    statement = select_own_passkeys(user).filter_by(id=passkey_id)
    return require_found(db.session.scalar(statement), f"passkey_id={passkey_id}")


def select_own_login_sessions(user: User) -> Select[LoginSession]:
    return select(LoginSession).filter_by(user_id=user.id).where(match_active_login_sessions())


def get_own_login_session(user: User, login_session_id: UUID) -> LoginSession:
    statement = select_own_login_sessions(user).filter_by(id=login_session_id)
    return require_found(db.session.scalar(statement), f"login_session_id={login_session_id}")
