"""Socket.IO events. Redis relays them, so any API process or worker can reach any socket."""

from collections.abc import Mapping
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from gevent import monkey

from dormer.core.database import run_after_commit
from dormer.core.settings import Settings

socketio = SocketIO()


def init_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socket",
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        # Sockets authenticate with an access token and never with a cookie, so the origin proves nothing.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_login_room(login_session_id: UUID) -> str:
    return f"login:{login_session_id}"


def emit_to_user(user_id: UUID, event_name: str, payload: Mapping[str, str] | None = None) -> None:
    """Send `event_name` to every device of the user, after commit. `payload` holds IDs and no content."""
    run_after_commit(lambda: socketio.emit(event_name, dict(payload or {}), to=get_user_room(user_id)))


def end_login_sockets(login_session_id: UUID) -> None:
    """After commit, tell the login's sockets that it ended and remove them from its room."""
    room = get_login_room(login_session_id)
    run_after_commit(lambda: socketio.emit("login:ended", {}, to=room))
    run_after_commit(lambda: socketio.close_room(room))
