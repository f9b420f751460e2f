"""Fixtures for tests that go through HTTP to real PostgreSQL and Redis servers."""

import json
import os
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

import flask_migrate
import pytest
import redis
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.settings import DEFAULT_ENVIRONMENT
from dormer.app import create_app
from dormer.core.database import db
from dormer.core.rate_limits import limiter
from dormer.core.settings import Settings
from tests.client import ApiClient
from tests.factories import UserFactory
from tests.fakes import create_test_integrations

# Monday 10:00 AM in Minneapolis.
FROZEN_NOW = datetime(2027, 1, 11, 16, 0, tzinfo=UTC)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    name = f"dormer_test_{uuid4().hex[:12]}"
    server_url = os.environ.get("DATABASE_URL", DEFAULT_ENVIRONMENT["DATABASE_URL"])
    return Settings(
        database_url=replace_database_name(server_url, name),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_ENVIRONMENT["REDIS_URL"]),
        redis_key_prefix=name,
        secret_key=uuid4().hex,
        encryption_key=uuid4().hex,
        public_url="https://api.dormer.example",
        request_rate_limit="100000 per minute",
        sign_in_rate_limit="100000 per minute",
        outbound_allowed_hosts=["127.0.0.1"],
        smtp_host="127.0.0.1",
        mail_from_address="no-reply@dormer.example",
        storage_directory=tmp_path_factory.mktemp("storage"),
    )


@pytest.fixture(scope="session")
def migrated_app(settings):
    create_database_if_missing(settings.database_url)
    app = create_app(settings, create_test_integrations(settings))
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    drop_database(settings.database_url)


@pytest.fixture
def clock():
    """Freeze time at `FROZEN_NOW`. Advance it with `clock.shift(timedelta(...))` or `clock.move_to(...)`."""
    with time_machine.travel(FROZEN_NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def app(migrated_app, settings, clock):
    """The app with empty tables and new fakes. A queued task runs at once."""
    migrated_app.extensions.update(settings=settings, integrations=create_test_integrations(settings))
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        db.session.execute(
            text(";".join(f"DELETE FROM {table.name}" for table in db.metadata.sorted_tables[::-1]))
        )
        db.session.commit()
        limiter.reset()


@pytest.fixture
def integrations(app):
    return app.extensions["integrations"]


@pytest.fixture
def sent_emails(integrations):
    return integrations.mail_sender.sent_emails


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def client_for(app):
    """`client_for(user)` returns a client that is signed in as `user`, wherever the clock moves."""
    return lambda user: ApiClient(app, user)


@pytest.fixture
def agent(app):
    return UserFactory()


@pytest.fixture
def colleague(agent):
    return UserFactory(office=agent.office)


@pytest.fixture
def staff(agent):
    return UserFactory(office=agent.office, role="staff")


@pytest.fixture
def admin(agent):
    return UserFactory(office=agent.office, role="admin")


@pytest.fixture
def client(client_for, agent):
    return client_for(agent)


@pytest.fixture
def record_queries(app):
    """`with record_queries() as statements:` collects the SQL that runs in the block."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(db.engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def read_socket_events(settings):
    """`read_socket_events()` returns `(room, event name)` for each event published since the last call."""
    channel = f"{settings.redis_key_prefix}:socket"
    connection = redis.Redis.from_url(settings.redis_url)
    subscription = connection.pubsub()
    subscription.subscribe(channel)
    subscription.get_message(timeout=5)

    def read_events():
        connection.publish(channel, "end")
        messages = iter(lambda: subscription.get_message(timeout=5)["data"], b"end")
        commands = [json.loads(message) for message in messages]
        return [(command["room"], command["event"]) for command in commands if command["method"] == "emit"]

    yield read_events
    subscription.close()


@pytest.fixture(scope="session")
def samples_directory():
    return Path(os.environ["SAMPLES_DIRECTORY"])
