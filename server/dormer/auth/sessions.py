"""Login sessions: starting one, rotating its refresh token, and ending it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from dormer.auth.models import LoginSession, SignInMethod
from dormer.auth.schemas import TokenPair
from dormer.auth.throttle import reset_sign_in_attempts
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
# Counted from the last sign-in at the identity provider, which bounds how long a removed member stays in.
SSO_SESSION_LIFETIME = timedelta(days=7)

SIGN_IN_SUMMARIES = {
    SignInMethod.PASSWORD: "Signed in with a password",
    SignInMethod.PASSKEY: "Signed in with a passkey",
    SignInMethod.SSO: "Signed in with single sign-on",
}


class SsoRequiredError(ApiError):
    def __init__(self, brokerage_id: UUID) -> None:
        super().__init__(403, "sso_required", f"brokerage_id={brokerage_id} enforces single sign-on")


def complete_sign_in(user: User, device_name: str | None, method: SignInMethod) -> TokenPair:
    """Start a login for `user`, whose factors the caller has verified."""
    if not user.active:
        raise ApiError(401, "invalid_credentials", f"user_id={user.id} is deactivated")
    require_active_subscription(user)
    user.last_signed_in_at = get_now()
    reset_sign_in_attempts(user.email)
    record_audit_event(
        user.brokerage_id, user.id, "auth.signed_in", SIGN_IN_SUMMARIES[method], device_name=device_name
    )
    return start_login_session(user, device_name, method)


def commit_failed_sign_in(user: User, summary: str) -> None:
    """Commit now, because the error response that follows rolls the request back."""
    record_audit_event(user.brokerage_id, user.id, "auth.sign_in_failed", summary)
    commit_session()


def start_login_session(
    user: User, device_name: str | None, method: SignInMethod = SignInMethod.PASSWORD
) -> TokenPair:
    login_session = LoginSession(
        brokerage_id=user.brokerage_id,
        user_id=user.id,
        device_name=device_name,
        sign_in_method=method,
        expires_at=calculate_session_expiry(user),
    )
    return _issue_tokens(insert_record(login_session))


def calculate_session_expiry(user: User) -> datetime:
    if user.brokerage.sso_enforced and user.sso_signed_in_at is not None:
        return user.sso_signed_in_at + SSO_SESSION_LIFETIME
    return get_now() + SESSION_LIFETIME


def match_active_login_sessions() -> ColumnElement[bool]:
    return and_(LoginSession.revoked_at.is_(None), LoginSession.expires_at > get_now())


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


def require_password_mode(user: User) -> None:
    if user.brokerage.sso_enforced:
        raise SsoRequiredError(user.brokerage_id)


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
    login_session.last_refreshed_at = get_now()
    return _issue_tokens(login_session)


def sign_out(refresh_token: str) -> None:
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    revoke_login_session(get_active_login_session(claims.login_session_id))


def revoke_login_session(login_session: LoginSession) -> None:
    login_session.revoked_at = get_now()
    end_login_sockets(login_session.id)


def revoke_login_sessions(*conditions: ColumnElement[bool]) -> None:
    """End every active login that matches all of `conditions`."""
    for login_session in db.session.scalars(
        select(LoginSession).where(match_active_login_sessions(), *conditions)
    ):
        revoke_login_session(login_session)


def _issue_tokens(login_session: LoginSession) -> TokenPair:
    claims = TokenClaims(login_session.id, login_session.refresh_generation + 1)
    return TokenPair(
        user_id=login_session.user_id,
        access_token=encode_token(TokenKind.ACCESS, claims, ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(TokenKind.REFRESH, claims, SESSION_LIFETIME),
    )
