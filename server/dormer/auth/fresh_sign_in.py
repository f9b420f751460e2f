"""Changes to factors need a recent sign-in, so that an unlocked phone is not enough to take an account."""

from datetime import timedelta

from dormer.auth.authentication import get_current_login_session
from dormer.auth.sessions import get_active_login_session
from dormer.auth.tokens import TokenKind, decode_token
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.errors import ApiError

FRESH_SIGN_IN_WINDOW = timedelta(minutes=10)


def require_fresh_sign_in() -> None:
    authenticated_at = get_current_login_session().authenticated_at
    if get_now() - authenticated_at >= FRESH_SIGN_IN_WINDOW:
        message = f"authenticated_at={authenticated_at.isoformat()} is older than {FRESH_SIGN_IN_WINDOW}"
        raise ApiError(403, "fresh_sign_in_required", message)


def adopt_fresh_sign_in(refresh_token: str) -> None:
    """Move the sign-in behind `refresh_token` onto the current login, and delete the login it started.

    Any sign-in method thereby serves as reauthentication, and the device keeps its tokens and socket.
    """
    current_session = get_current_login_session()
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    new_session = get_active_login_session(claims.login_session_id, lock=True)
    if new_session.user_id != current_session.user_id or new_session.id == current_session.id:
        raise ApiError(403, "wrong_member", "refresh_token is not a second login of the current member")
    current_session.authenticated_at = new_session.authenticated_at
    db.session.delete(new_session)
