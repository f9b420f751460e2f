from datetime import timedelta

import pyotp
import pytest
from sqlalchemy import text

from dormer.core.database import db
from tests.auth.helpers import post_password, sign_in_with_code


@pytest.fixture
def sign_in(anonymous_client, agent):
    return lambda code: sign_in_with_code(anonymous_client, agent.email, code)


def test_provisioning_uri_holds_the_copyable_key(client):
    setup = client.post("/auth/authenticator").json

    totp = pyotp.parse_uri(setup["provisioningUri"])

    assert (totp.secret, totp.issuer, totp.name) == (setup["secret"], "Dormer", "maya@northlake.example")


def test_unconfirmed_authenticator_is_no_factor(client, sign_in):
    secret = client.post("/auth/authenticator").json["secret"]

    assert sign_in(pyotp.TOTP(secret).now()).json["code"] == "invalid_code"


def test_confirmation_refuses_a_wrong_code(client):
    client.post("/auth/authenticator")

    assert "code" in client.post("/auth/authenticator/confirmation", json={"code": "wrong"}).json["fields"]


def test_confirmation_returns_ten_recovery_codes(client):
    totp = pyotp.TOTP(client.post("/auth/authenticator").json["secret"])

    response = client.post("/auth/authenticator/confirmation", json={"code": totp.now()})

    assert len(set(response.json["codes"])) == 10


def test_second_setup_leaves_the_authenticator_in_use(client, totp):
    assert client.post("/auth/authenticator").json["code"] == "authenticator_exists"


def test_member_with_an_authenticator_is_emailed_no_code(anonymous_client, agent, totp, sent_emails):
    sent_emails.clear()

    response = post_password(anonymous_client, agent.email)

    assert (response.json["method"], sent_emails) == ("authenticator", [])


def test_authenticator_code_signs_in(totp, sign_in):
    assert sign_in(totp.now()).status_code == 200


def test_authenticator_code_works_once(totp, sign_in):
    sign_in(totp.now())

    assert sign_in(totp.now()).json["code"] == "invalid_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(30, 200), (60, 401)])
def test_authenticator_code_lasts_one_more_step(totp, sign_in, clock, age_seconds, expected_status):
    code = totp.now()
    clock.shift(timedelta(seconds=age_seconds))

    assert sign_in(code).status_code == expected_status


def test_removing_the_authenticator_returns_to_emailed_codes(client, anonymous_client, agent, totp):
    client.delete("/auth/authenticator")

    assert post_password(anonymous_client, agent.email).json["method"] == "email"


def test_recovery_code_signs_in_however_it_is_typed(recovery_codes, sign_in):
    assert sign_in(recovery_codes[0].lower().replace("-", " ")).status_code == 200


def test_recovery_code_works_once(recovery_codes, sign_in):
    sign_in(recovery_codes[0])

    assert sign_in(recovery_codes[0]).json["code"] == "invalid_code"


def test_new_recovery_codes_void_the_old_ones(client, recovery_codes, sign_in):
    client.post("/auth/recovery-codes")

    assert sign_in(recovery_codes[0]).json["code"] == "invalid_code"


def test_recovery_code_of_a_colleague_is_refused(client_for, colleague, sign_in):
    codes = client_for(colleague).post("/auth/recovery-codes").json["codes"]

    assert sign_in(codes[0]).json["code"] == "invalid_code"


def test_database_holds_neither_secret_nor_recovery_code(totp, recovery_codes):
    rows = db.session.scalars(
        text("SELECT t::text FROM authenticators t UNION SELECT t::text FROM recovery_codes t")
    ).all()

    assert len(rows) == 11
    assert [row for row in rows if totp.secret in row or recovery_codes[0].replace("-", "") in row] == []
