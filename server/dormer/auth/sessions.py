"""Login sessions: starting one, rotating its refresh token, and ending it."""

from datetime import timedelta
from uuid import UUID

from dormer.auth.models import LoginSession
from dormer.auth.schemas import TokenPair
from dormer.auth.tokens import (
    ACCESS_TOKEN_LIFETIME,
    TokenClaims,
    TokenKind,
    UnauthenticatedError,
    decode_token,
    encode_token,
)
from dormer.core.audit import record_audit_event
from dormer.core.clock import get_now
from dormer.core.database import commit_session, db, insert_record
from dormer.core.errors import ApiError
from dormer.core.realtime import end_login_sockets
from dormer.users.models import User

SESSION_LIFETIME = timedelta(days=30)


def start_login_session(user: User, device_name: str | None) -> TokenPair:
    login_session = LoginSession(
        brokerage_id=user.brokerage_id,
        user_id=user.id,
        device_name=device_name,
        expires_at=get_now() + SESSION_LIFETIME,
    )
    return _issue_tokens(insert_record(login_session))


def get_active_login_session(login_session_id: UUID, *, lock: bool = False) -> LoginSession:
    login_session = db.session.get(
        LoginSession, login_session_id, with_for_update={"of": LoginSession} if lock else None
    )
    if (
        login_session is None
        or login_session.revoked_at is not None
        or login_session.expires_at <= get_now()
        or not login_session.user.active
    ):
        raise UnauthenticatedError(f"login_session_id={login_session_id} has ended")
    return login_session


def require_active_subscription(user: User) -> None:
    if not user.brokerage.subscription_active:
        raise ApiError(403, "subscription_inactive", f"brokerage_id={user.brokerage_id} has no subscription")


def rotate_refresh_token(refresh_token: str) -> TokenPair:
    """Exchange a refresh token for its successor.

    A token stays valid until its successor is first used, so a lost response never ends a login.
    An older token is proof of a copy, and ends the login.
    """
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    login_session = get_active_login_session(claims.login_session_id, lock=True)
    user = login_session.user
    if claims.generation < login_session.refresh_generation:
        revoke_login_session(login_session)
        summary = "Was signed out because an old sign-in token was used again"
        record_audit_event(user.brokerage_id, user.id, "auth.refresh_token_reused", summary)
        commit_session()
        raise UnauthenticatedError(f"refresh token generation={claims.generation} was superseded")
    require_active_subscription(user)
    login_session.refresh_generation = claims.generation
    return _issue_tokens(login_session)


def sign_out(refresh_token: str) -> None:
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    revoke_login_session(get_active_login_session(claims.login_session_id))


def revoke_login_session(login_session: LoginSession) -> None:
    login_session.revoked_at = get_now()
    end_login_sockets(login_session.id)


def _issue_tokens(login_session: LoginSession) -> TokenPair:
    claims = TokenClaims(login_session.id, login_session.refresh_generation + 1)
    return TokenPair(
        user_id=login_session.user_id,
        access_token=encode_token(TokenKind.ACCESS, claims, ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(TokenKind.REFRESH, claims, SESSION_LIFETIME),
    )
