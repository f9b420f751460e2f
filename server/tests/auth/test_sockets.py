"""The sockets are held by another process than the one that emits events and ends logins."""

import os
import subprocess
import sys
from queue import Queue

import pytest
import redis
import socketio

from dormer.auth.models import LoginSession
from dormer.auth.sessions import revoke_login_sessions
from dormer.brokerages.service import set_subscription
from dormer.core.database import commit_session
from dormer.core.realtime import emit_to_user
from tests.auth.helpers import start_login
from tests.factories import UserFactory, update_record

TIMEOUT_SECONDS = 30
SERVER_DISCONNECT = ("disconnect", "server disconnect")


@pytest.fixture
def clock():
    """Leave time running, because the other process checks tokens against the real clock."""


@pytest.fixture(scope="module")
def server_url(migrated_app, settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM_ADDRESS": settings.mail_from_address,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
    }
    command = [sys.executable, "-m", "tests.auth.socket_server"]
    with subprocess.Popen(command, env=os.environ | environment, stdout=subprocess.PIPE) as process:
        yield f"http://127.0.0.1:{int(process.stdout.readline())}"
        process.terminate()


@pytest.fixture
def connect(app, server_url, settings):
    """`connect(access_token)` returns a queue of the `(event name, payload)` pairs that the socket gets."""
    clients = []

    def connect_socket(access_token):
        events = Queue()
        client = socketio.Client(reconnection=False, handle_sigint=False)
        clients.append(client)
        client.on("connect", lambda: events.put(("connect", None)))
        client.on("connect_error", lambda error: events.put(("connect_error", error["message"])))
        client.on("disconnect", lambda reason: events.put(("disconnect", reason)))
        client.on("*", lambda event_name, payload: events.put((event_name, payload)))
        client.connect(server_url, auth={"accessToken": access_token}, transports=["websocket"], wait=False)
        return events

    yield connect_socket
    for client in clients:
        client.disconnect()


@pytest.fixture
def open_socket(connect, settings):
    def open_connected_socket(access_token):
        events = connect(access_token)
        assert read_event(events) == ("connect", None)
        # The server subscribes to Redis in the background on its first connection.
        connection = redis.Redis.from_url(settings.redis_url)
        channel = f"{settings.redis_key_prefix}:socket"
        assert any(connection.pubsub_numsub(channel)[0][1] for _ in range(100_000))
        return events

    return open_connected_socket


def read_event(events):
    return events.get(timeout=TIMEOUT_SECONDS)


def read_last_events(events):
    """The client handles `login:ended` on a thread of its own, so the two arrive in either order."""
    return sorted([read_event(events), read_event(events)])


def emit_marker(user):
    emit_to_user(user.id, "marker", {"name": user.name})
    commit_session()


def test_socket_without_a_valid_token_is_refused(connect):
    assert read_event(connect("invalid")) == ("connect_error", "unauthenticated")


def test_socket_of_an_inactive_subscription_is_refused(connect, agent):
    update_record(agent.brokerage, subscription_active=False)

    assert read_event(connect(start_login(agent).access_token)) == ("connect_error", "subscription_inactive")


def test_socket_of_a_deactivated_member_is_refused(connect, agent):
    update_record(agent, active=False)

    assert read_event(connect(start_login(agent).access_token)) == ("connect_error", "unauthenticated")


def test_socket_gets_only_its_own_members_events(open_socket, agent, colleague):
    events = open_socket(start_login(agent).access_token)

    emit_marker(colleague)
    emit_marker(agent)

    assert read_event(events) == ("marker", {"name": agent.name})


def test_sign_out_disconnects_only_that_device(open_socket, anonymous_client, agent):
    tokens = start_login(agent)
    events = open_socket(tokens.access_token)
    other_device_events = open_socket(start_login(agent).access_token)

    anonymous_client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})
    emit_marker(agent)

    assert read_last_events(events) == [SERVER_DISCONNECT, ("login:ended", {})]
    assert read_event(other_device_events) == ("marker", {"name": agent.name})


def test_ending_a_members_logins_disconnects_every_device(open_socket, agent):
    devices = [open_socket(start_login(agent).access_token) for _ in range(2)]

    revoke_login_sessions(LoginSession.user_id == agent.id)
    commit_session()

    assert [read_last_events(events)[0] for events in devices] == [SERVER_DISCONNECT, SERVER_DISCONNECT]


def test_ending_a_subscription_disconnects_only_that_brokerage(open_socket, agent):
    outsider = UserFactory()
    events = open_socket(start_login(agent).access_token)
    outsider_events = open_socket(start_login(outsider).access_token)

    set_subscription(agent.brokerage, is_active=False)
    emit_marker(outsider)

    assert read_last_events(events) == [SERVER_DISCONNECT, ("login:ended", {})]
    assert read_event(outsider_events) == ("marker", {"name": outsider.name})
