"""`flask --app dev.main dev ...`"""

import json
from datetime import timedelta

import click
import flask_migrate
import psycopg
import redis
from flask import current_app
from flask.cli import AppGroup
from sqlalchemy import make_url, select

from dev.databases import create_database_if_missing, drop_database
from dev.seed.brokerages import PASSWORD, PRIMARY_DOMAIN
from dev.seed.main import seed_development_data
from dormer.auth.sessions import start_login_session
from dormer.auth.tokens import TokenKind, decode_token, encode_token
from dormer.brokerages.models import Brokerage
from dormer.core.database import commit_session, db
from dormer.core.settings import get_settings
from dormer.users.models import Role, User

DEV_TOKEN_LIFETIME = timedelta(hours=12)

command_group = AppGroup("dev", help="Development commands.")


@command_group.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--seed/--no-seed", default=True, help="Add the sample brokerages to an empty database.")
def prepare_database(reset: bool, seed: bool) -> None:
    """Create, migrate and seed the database, as far as needed."""
    settings = get_settings()
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        address = make_url(settings.redis_url)
        raise click.ClickException(f"Cannot reach Redis at {address}: start it, or set REDIS_URL.") from error
    try:
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        address = make_url(settings.database_url).set(drivername="postgresql")
        raise click.ClickException(
            f"Cannot use PostgreSQL at {address}: start it, or set DATABASE_URL (its role needs CREATEDB)."
        ) from error
    flask_migrate.upgrade()
    if seed and db.session.scalar(select(Brokerage.id).limit(1)) is None:
        seed_development_data()
        commit_session()


@command_group.command("logins")
def print_logins() -> None:
    """Print the test logins."""
    for role in Role:
        click.echo(f"  {role:<6} {role}@{PRIMARY_DOMAIN}  password: {PASSWORD}")


@command_group.command("token")
@click.argument("role", type=click.Choice([role.value for role in Role]))
def print_access_token(role: str) -> None:
    """Print an access token of the seeded member with ROLE."""
    user = db.session.scalars(select(User).filter_by(email=f"{role}@{PRIMARY_DOMAIN}")).one()
    claims = decode_token(TokenKind.ACCESS, start_login_session(user, "Command line").access_token)
    commit_session()
    click.echo(encode_token(TokenKind.ACCESS, claims, DEV_TOKEN_LIFETIME))


@command_group.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    api = current_app.extensions["flask-smorest"]["apis"][""]["ext_obj"]
    click.echo(json.dumps(api.spec.to_dict(), indent=2, ensure_ascii=False))
