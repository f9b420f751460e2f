from datetime import timedelta

import pytest

from tests.auth.helpers import get_me, start_login
from tests.factories import update_record


@pytest.fixture
def tokens(agent):
    return start_login(agent)


@pytest.fixture
def refresh(anonymous_client):
    return lambda refresh_token: anonymous_client.post("/auth/refresh", json={"refreshToken": refresh_token})


@pytest.fixture
def sign_out(anonymous_client, tokens):
    return lambda: anonymous_client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})


def test_access_token_expires_after_fifteen_minutes(anonymous_client, tokens, clock):
    clock.shift(timedelta(minutes=15))

    assert get_me(anonymous_client, tokens.access_token).status_code == 401


def test_refresh_gives_a_working_access_token(anonymous_client, tokens, refresh, clock):
    clock.shift(timedelta(days=29))

    access_token = refresh(tokens.refresh_token).json["accessToken"]

    assert get_me(anonymous_client, access_token).status_code == 200


def test_login_ends_after_thirty_days_despite_refreshing(tokens, refresh, clock):
    clock.shift(timedelta(days=29))
    successor = refresh(tokens.refresh_token).json["refreshToken"]
    clock.shift(timedelta(days=1))

    assert refresh(successor).json["code"] == "unauthenticated"


def test_refresh_token_still_works_after_a_lost_response(tokens, refresh):
    refresh(tokens.refresh_token)

    successor = refresh(tokens.refresh_token).json["refreshToken"]

    assert refresh(successor).status_code == 200


def test_reusing_a_superseded_refresh_token_ends_the_login(anonymous_client, tokens, refresh):
    newest_tokens = refresh(refresh(tokens.refresh_token).json["refreshToken"]).json

    assert refresh(tokens.refresh_token).status_code == 401
    assert refresh(newest_tokens["refreshToken"]).status_code == 401
    assert get_me(anonymous_client, newest_tokens["accessToken"]).status_code == 401


def test_reuse_leaves_other_devices_signed_in(agent, tokens, refresh):
    other_tokens = start_login(agent)
    refresh(refresh(tokens.refresh_token).json["refreshToken"])

    refresh(tokens.refresh_token)

    assert refresh(other_tokens.refresh_token).status_code == 200


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_me(anonymous_client, tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(tokens, refresh):
    assert refresh(tokens.access_token).status_code == 401


def test_token_with_another_tokens_signature_is_refused(anonymous_client, tokens):
    unsigned_part = tokens.access_token.rpartition(".")[0]
    signature = tokens.refresh_token.rpartition(".")[2]

    assert get_me(anonymous_client, f"{unsigned_part}.{signature}").status_code == 401


def test_sign_out_ends_both_tokens_at_once(anonymous_client, tokens, refresh, sign_out):
    sign_out()

    assert get_me(anonymous_client, tokens.access_token).status_code == 401
    assert refresh(tokens.refresh_token).status_code == 401


def test_inactive_subscription_refuses_both_tokens(anonymous_client, agent, tokens, refresh):
    update_record(agent.brokerage, subscription_active=False)

    assert get_me(anonymous_client, tokens.access_token).json["code"] == "subscription_inactive"
    assert refresh(tokens.refresh_token).json["code"] == "subscription_inactive"


def test_inactive_subscription_allows_sign_out(agent, sign_out):
    update_record(agent.brokerage, subscription_active=False)

    assert sign_out().status_code == 204


def test_deactivated_member_is_refused_with_both_tokens(anonymous_client, agent, tokens, refresh):
    update_record(agent, active=False)

    assert get_me(anonymous_client, tokens.access_token).status_code == 401
    assert refresh(tokens.refresh_token).status_code == 401
