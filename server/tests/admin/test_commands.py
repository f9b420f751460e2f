import shlex

import pytest
from sqlalchemy import func, select

from dormer.brokerages.models import Brokerage
from dormer.core.database import db
from dormer.sso.models import SsoConnection
from tests.accounts.helpers import read_link_token, set_password_from_link
from tests.factories import update_record

CREATE_COMMAND = (
    "create --name 'Riverbend Homes' --domain Riverbend.example --admin-name 'Ana Ruiz' "
    "--admin-email ana@riverbend.example --state tx --timezone America/Chicago"
)


@pytest.fixture
def run_command(app):
    def run(command):
        with app.app_context():
            return app.test_cli_runner().invoke(args=["brokerage", *shlex.split(command)])

    return run


@pytest.fixture
def look_up(anonymous_client):
    return lambda email: anonymous_client.post("/auth/lookup", json={"email": email})


def test_first_admin_of_a_new_brokerage_signs_in_to_an_open_checklist(
    run_command, anonymous_client, sent_emails
):
    run_command(CREATE_COMMAND)

    access_token = set_password_from_link(anonymous_client, read_link_token(sent_emails[-1])).json[
        "accessToken"
    ]

    progress = anonymous_client.get("/admin/setup", headers={"Authorization": f"Bearer {access_token}"}).json
    assert set(progress.values()) == {False}


@pytest.mark.parametrize(
    ("option", "expected_text"),
    [
        ("--domain northlake.example", "already belongs to Northlake Realty"),
        ("--domain https://riverbend.example", "is not a domain"),
        ("--admin-email ana@other.example", "is not in domains"),
        ("--timezone Central", "Choose a time zone"),
    ],
)
def test_invalid_option_creates_nothing(run_command, agent, option, expected_text):
    result = run_command(f"{CREATE_COMMAND} {option}")

    assert expected_text in result.output
    assert db.session.scalar(select(func.count(Brokerage.id))) == 1


def test_added_domain_finds_the_brokerage(run_command, agent, look_up):
    run_command("add-domain northlake.example northlakehomes.example")

    assert look_up("maya@northlakehomes.example").json["brokerageName"] == "Northlake Realty"


def test_subscription_switches_existing_logins_off_and_on(run_command, client):
    run_command("subscription northlake.example off")
    assert client.get("/me").json["code"] == "subscription_inactive"

    run_command("subscription northlake.example on")

    assert client.get("/me").status_code == 200


def test_unknown_domain_is_reported(run_command):
    result = run_command("subscription other.example off")

    assert (result.exit_code, result.output) == (1, "Error: no brokerage has domain='other.example'\n")


def test_reset_admin_emails_a_working_link(run_command, admin, anonymous_client, sent_emails):
    run_command(f"reset-admin {admin.email}")

    response = set_password_from_link(anonymous_client, read_link_token(sent_emails[-1]))

    assert response.json["userId"] == str(admin.id)


def test_reset_admin_refuses_an_agent(run_command, agent):
    assert "no active admin" in run_command(f"reset-admin {agent.email}").output


def test_disable_sso_ends_a_lockout(run_command, agent, look_up):
    db.session.add(SsoConnection(brokerage_id=agent.brokerage_id, protocol="oidc"))
    update_record(agent.brokerage, sso_enforced=True)

    run_command("disable-sso northlake.example")

    assert look_up(agent.email).json["mode"] == "password"
