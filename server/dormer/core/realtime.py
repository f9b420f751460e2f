"""Socket.IO events. Redis relays them, so any API process or worker can reach any socket."""

from collections.abc import Mapping
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from gevent import monkey
from socketio import RedisManager

from dormer.core.database import run_after_commit
from dormer.core.settings import Settings

socketio = SocketIO()


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]  # python-socketio is untyped
    """Closing a room disconnects its sockets. Each process does so for the sockets that it holds."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


def init_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        client_manager=DisconnectingRedisManager(settings.redis_url, f"{settings.redis_key_prefix}:socket"),
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        # Sockets authenticate with an access token and never with a cookie, so the origin proves nothing.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_login_room(login_session_id: UUID) -> str:
    return f"login:{login_session_id}"


def get_brokerage_room(brokerage_id: UUID) -> str:
    return f"brokerage:{brokerage_id}"


def emit_to_user(user_id: UUID, event_name: str, payload: Mapping[str, str] | None = None) -> None:
    """Send `event_name` to every device of the user, after commit. `payload` holds IDs and no content."""
    run_after_commit(lambda: socketio.emit(event_name, dict(payload or {}), to=get_user_room(user_id)))


def emit_to_brokerage(brokerage_id: UUID, event_name: str) -> None:
    """Send `event_name` to every device of every member, after commit."""
    run_after_commit(lambda: socketio.emit(event_name, {}, to=get_brokerage_room(brokerage_id)))


def end_login_sockets(login_session_id: UUID) -> None:
    """After commit, send `login:ended` to the login's sockets and disconnect them."""
    _disconnect_room(get_login_room(login_session_id))


def end_brokerage_sockets(brokerage_id: UUID) -> None:
    """After commit, send `login:ended` to every socket of the brokerage and disconnect them."""
    _disconnect_room(get_brokerage_room(brokerage_id))


def _disconnect_room(room: str) -> None:
    run_after_commit(lambda: socketio.emit("login:ended", {}, to=room))
    run_after_commit(lambda: socketio.close_room(room))
