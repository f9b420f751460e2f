"""`flask --app dormer.wsgi brokerage ...`: what an operator does for a brokerage."""

from collections.abc import Callable

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import select

from dormer.accounts.links import send_invitation
from dormer.admin.members import reset_sign_in
from dormer.admin.schemas import TimezoneField
from dormer.brokerages.models import Brokerage, EmailDomain, Office
from dormer.brokerages.service import find_brokerage_by_email, get_email_domain, set_subscription
from dormer.core.audit import record_audit_event
from dormer.core.database import commit_session, db, insert_record
from dormer.core.fields import EmailField, NameField, StateCodeField, TextField
from dormer.sso.connections import lift_sso_enforcement
from dormer.users.models import Role, User

command_group = AppGroup("brokerage", help="Create brokerages and restore their access.")


def _create_parser(field: TextField) -> Callable[[str], str]:
    """Validate an argument by the API's own rule for it."""

    def parse_text(text: str) -> str:
        try:
            return field.deserialize(text)
        except ValidationError as error:
            raise click.BadParameter(f"{text!r}: {error.messages[0]}") from error

    return parse_text


def _parse_domain(text: str) -> str:
    try:
        email = EmailField().deserialize(f"user@{text.removeprefix('@')}")
    except ValidationError as error:
        raise click.BadParameter(f"{text!r} is not a domain such as example.com") from error
    return get_email_domain(email)


def _get_brokerage(domain: str) -> Brokerage:
    brokerage = find_brokerage_by_email(f"@{domain.lower()}")
    if brokerage is None:
        raise click.ClickException(f"no brokerage has domain={domain!r}")
    return brokerage


def _add_domain(brokerage: Brokerage, domain: str) -> None:
    if owner := find_brokerage_by_email(f"@{domain}"):
        raise click.ClickException(f"domain={domain!r} already belongs to {owner.name}")
    insert_record(EmailDomain(domain=domain, brokerage_id=brokerage.id))


@command_group.command("create")
@click.option("--name", required=True, type=_create_parser(NameField()), help="The firm's name.")
@click.option("--domain", "domains", required=True, multiple=True, type=_parse_domain, help="Repeatable.")
@click.option("--admin-name", required=True, type=_create_parser(NameField()))
@click.option("--admin-email", required=True, type=_create_parser(EmailField()))
@click.option(
    "--state", "state_code", required=True, type=_create_parser(StateCodeField()), help="Such as MN."
)
@click.option(
    "--timezone", required=True, type=_create_parser(TimezoneField()), help="Such as America/Chicago."
)
def create_brokerage(
    name: str, domains: tuple[str, ...], admin_name: str, admin_email: str, state_code: str, timezone: str
) -> None:
    """Create a brokerage with a first office, and email its first admin an invitation."""
    if get_email_domain(admin_email) not in domains:
        raise click.ClickException(f"admin_email={admin_email!r} is not in domains={list(domains)}")
    brokerage = insert_record(Brokerage(name=name))
    for domain in dict.fromkeys(domains):
        _add_domain(brokerage, domain)
    office = Office(brokerage_id=brokerage.id, name="Main office", timezone=timezone, state_code=state_code)
    admin = User(brokerage=brokerage, office=office, role=Role.ADMIN, name=admin_name, email=admin_email)
    send_invitation(insert_record(admin), inviter=None)
    record_audit_event(brokerage.id, None, "brokerage.created", f"Created {name} and invited {admin_name}")
    commit_session()
    click.echo(f"Created {name}. An invitation is queued for {admin_email}.")


@command_group.command("add-domain")
@click.argument("domain")
@click.argument("new_domain", type=_parse_domain)
def add_domain(domain: str, new_domain: str) -> None:
    """Give the brokerage that has DOMAIN the email domain NEW_DOMAIN too."""
    brokerage = _get_brokerage(domain)
    _add_domain(brokerage, new_domain)
    record_audit_event(brokerage.id, None, "brokerage.domain_added", f"Added the email domain {new_domain}")
    commit_session()
    click.echo(f"{brokerage.name} now has {new_domain}.")


@command_group.command("subscription")
@click.argument("domain")
@click.argument("state", type=click.Choice(["on", "off"]))
def switch_subscription(domain: str, state: str) -> None:
    """Switch the subscription of the brokerage that has DOMAIN. Its data is kept."""
    brokerage = _get_brokerage(domain)
    set_subscription(brokerage, is_active=state == "on")
    record_audit_event(brokerage.id, None, "brokerage.subscription_set", f"Turned {state} the subscription")
    commit_session()
    click.echo(f"The subscription of {brokerage.name} is {state}.")


@command_group.command("reset-admin")
@click.argument("email", type=_create_parser(EmailField()))
def reset_admin(email: str) -> None:
    """Remove the factors and logins of the admin with EMAIL, and invite them again."""
    admin = db.session.scalar(select(User).filter_by(email=email, role=Role.ADMIN, active=True))
    if admin is None:
        raise click.ClickException(f"no active admin has email={email!r}")
    reset_sign_in(None, admin)
    commit_session()
    click.echo(f"Reset {admin.name}. An invitation is queued for {email}.")


@command_group.command("disable-sso")
@click.argument("domain")
def disable_sso(domain: str) -> None:
    """Stop enforcing single sign-on for the brokerage that has DOMAIN. Its settings are kept."""
    brokerage = _get_brokerage(domain)
    lift_sso_enforcement(brokerage, actor_id=None)
    commit_session()
    click.echo(f"{brokerage.name} signs in with passwords. Run reset-admin for an admin who has none.")
