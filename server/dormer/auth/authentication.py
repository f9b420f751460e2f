"""Identifies the caller of each request and socket."""

from flask import current_app, g, request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from dormer.auth.models import LoginSession
from dormer.auth.sessions import get_active_login_session, require_active_subscription
from dormer.auth.tokens import TokenKind, decode_token
from dormer.core.api import is_anonymous_allowed
from dormer.core.errors import ApiError
from dormer.core.realtime import get_brokerage_room, get_login_room, get_user_room
from dormer.users.access import get_allowed_roles


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if is_anonymous_allowed(view):
        return
    access_token = request.authorization.token if request.authorization else None
    g.login_session = _authenticate_access_token(access_token or "")
    g.user = g.login_session.user
    g.user_id = str(g.user.id)
    if g.user.role not in get_allowed_roles(view):
        raise ApiError(403, "forbidden", f"role={g.user.role} may not call {request.endpoint}")


def authenticate_socket(credentials: object = None) -> None:
    """Admit a socket that sends `{accessToken}` to the rooms of its brokerage, user and login."""
    access_token = credentials.get("accessToken") if isinstance(credentials, dict) else None
    try:
        login_session = _authenticate_access_token(str(access_token))
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    join_room(get_brokerage_room(login_session.brokerage_id))
    join_room(get_user_room(login_session.user_id))
    join_room(get_login_room(login_session.id))


def get_current_login_session() -> LoginSession:
    login_session: LoginSession = g.login_session
    return login_session


def _authenticate_access_token(access_token: str) -> LoginSession:
    login_session = get_active_login_session(decode_token(TokenKind.ACCESS, access_token).login_session_id)
    require_active_subscription(login_session.user)
    return login_session
