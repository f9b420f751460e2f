from datetime import timedelta

import pytest

from tests.accounts.software_passkey import SoftwarePasskey
from tests.auth.helpers import post_password
from tests.factories import EmailDomainFactory, UserFactory, update_record
from tests.sso.helpers import (
    EMAIL,
    PROTOCOLS,
    authorize_oauth,
    exchange_code,
    parse_query,
    request_code,
    sign_in,
    start_sign_in,
)


@pytest.fixture(params=PROTOCOLS)
def any_protocol(request, enforce_sso):
    enforce_sso(request.param)


@pytest.fixture
def oidc(enforce_sso):
    enforce_sso("oidc")


@pytest.fixture
def passkey(client_for, agent, oidc):
    software_passkey = SoftwarePasskey()
    software_passkey.register(client_for(agent))
    return software_passkey


@pytest.fixture
def callback_url(anonymous_client, oidc):
    return authorize_oauth(start_sign_in(anonymous_client).json["authorizationUrl"])


def test_member_signs_in_at_the_provider(anonymous_client, agent, any_protocol):
    assert sign_in(anonymous_client).json["userId"] == str(agent.id)


def test_email_of_another_brokerage_is_refused(anonymous_client, any_protocol):
    outsider = UserFactory(email="owner@riverbend.example")
    EmailDomainFactory(domain="riverbend.example", brokerage_id=outsider.brokerage_id)

    assert request_code(anonymous_client, outsider.email) == {"error": "sso_not_a_member"}


def test_person_who_was_never_invited_is_refused(anonymous_client, oidc):
    assert request_code(anonymous_client, "stranger@northlake.example") == {"error": "sso_not_a_member"}


def test_deactivated_member_is_refused(anonymous_client, agent, oidc):
    update_record(agent, active=False)

    assert request_code(anonymous_client) == {"error": "sso_not_a_member"}


def test_known_subject_stays_the_same_member_under_a_new_email(anonymous_client, agent, oidc):
    sign_in(anonymous_client)

    result = request_code(anonymous_client, id_token_overrides={"email": "maya.olson@northlake.example"})

    assert exchange_code(anonymous_client, result["code"]).json["userId"] == str(agent.id)


def test_new_subject_does_not_inherit_a_members_email(anonymous_client, oidc):
    sign_in(anonymous_client)

    assert request_code(anonymous_client, id_token_overrides={"sub": "new"}) == {"error": "sso_not_a_member"}


def test_lookup_names_single_sign_on(anonymous_client, oidc):
    assert anonymous_client.post("/auth/lookup", json={"email": EMAIL}).json["mode"] == "sso"


def test_password_is_refused(anonymous_client, oidc):
    assert post_password(anonymous_client, EMAIL).json["code"] == "sso_required"


def test_password_reset_sends_nothing(anonymous_client, oidc, sent_emails):
    anonymous_client.post("/auth/password-resets", json={"email": EMAIL})

    assert sent_emails == []


def test_passkey_alone_is_refused(anonymous_client, passkey):
    assert passkey.sign_in(anonymous_client).json["code"] == "sso_required"


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (24, 403)])
def test_passkey_renews_a_sign_in_for_one_day(anonymous_client, passkey, clock, age_hours, expected_status):
    sign_in(anonymous_client)
    clock.shift(timedelta(hours=age_hours))

    assert passkey.sign_in(anonymous_client).status_code == expected_status


def test_passkey_login_ends_seven_days_after_the_provider_sign_in(anonymous_client, passkey, clock):
    sign_in(anonymous_client)
    clock.shift(timedelta(hours=12))
    refresh_token = passkey.sign_in(anonymous_client).json["refreshToken"]
    clock.shift(timedelta(days=6, hours=12))

    assert anonymous_client.post("/auth/refresh", json={"refreshToken": refresh_token}).status_code == 401


def test_code_works_once(anonymous_client, oidc):
    code = request_code(anonymous_client)["code"]
    exchange_code(anonymous_client, code)

    assert exchange_code(anonymous_client, code).json["code"] == "sso_code_invalid"


def test_code_expires_after_sixty_seconds(anonymous_client, oidc, clock):
    code = request_code(anonymous_client)["code"]
    clock.shift(timedelta(seconds=60))

    assert exchange_code(anonymous_client, code).json["code"] == "sso_code_invalid"


@pytest.mark.parametrize("code_verifier", ["another-verifier", "é"])
def test_code_needs_the_verifier_of_the_app_that_started(anonymous_client, oidc, code_verifier):
    code = request_code(anonymous_client)["code"]

    assert exchange_code(anonymous_client, code, code_verifier).json["code"] == "sso_code_invalid"


def test_redirect_outside_the_app_is_refused(anonymous_client, oidc):
    assert (
        "redirectUri" in start_sign_in(anonymous_client, redirectUri="https://other.example/").json["fields"]
    )


def test_forced_login_asks_the_provider_for_credentials(anonymous_client, oidc):
    authorization_url = start_sign_in(anonymous_client, forceLogin=True).json["authorizationUrl"]

    assert parse_query(authorization_url)["prompt"] == "login"


def test_replayed_callback_is_refused(anonymous_client, callback_url):
    anonymous_client.get(callback_url)

    assert anonymous_client.get(callback_url).status_code == 400


def test_callback_after_ten_minutes_is_refused(anonymous_client, callback_url, clock):
    clock.shift(timedelta(minutes=10))

    assert anonymous_client.get(callback_url).status_code == 400


def test_callback_at_another_brokerages_address_is_refused(anonymous_client, agent, callback_url):
    other_url = callback_url.replace(str(agent.brokerage_id), str(UserFactory().brokerage_id))

    assert anonymous_client.get(other_url).status_code == 400


def test_refusal_by_the_provider_returns_to_the_app(anonymous_client, callback_url):
    response = anonymous_client.get(callback_url.replace("code=", "error="))

    assert response.location == "dormer://sso?error=sso_denied"
