from datetime import timedelta

import pytest

from tests.auth.helpers import get_me, start_login


@pytest.fixture
def stale_client(client, passkey, clock):
    clock.shift(timedelta(minutes=10))
    return client


def reauthenticate(client, tokens):
    return client.post("/auth/reauthentication", json={"refreshToken": tokens.refresh_token})


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/auth/password", {"password": "maple syrup on the porch"}),
        ("POST", "/auth/authenticator", None),
        ("POST", "/auth/authenticator/confirmation", {"code": "123456"}),
        ("DELETE", "/auth/authenticator", None),
        ("POST", "/auth/recovery-codes", None),
        ("POST", "/auth/passkeys/options", None),
    ],
)
def test_factor_change_needs_a_sign_in_within_ten_minutes(stale_client, method, path, body):
    assert stale_client.open(path, method=method, json=body).json["code"] == "fresh_sign_in_required"


def test_removing_a_passkey_needs_a_fresh_sign_in(stale_client):
    passkey_id = stale_client.get("/auth/passkeys").json["items"][0]["id"]

    assert stale_client.delete(f"/auth/passkeys/{passkey_id}").json["code"] == "fresh_sign_in_required"


def test_reauthentication_allows_a_factor_change(stale_client, agent):
    reauthenticate(stale_client, start_login(agent))

    assert stale_client.post("/auth/recovery-codes").status_code == 201


def test_reauthentication_leaves_no_second_login(stale_client, anonymous_client, agent):
    tokens = start_login(agent)

    reauthenticate(stale_client, tokens)

    assert get_me(anonymous_client, tokens.access_token).status_code == 401


def test_sign_in_of_a_colleague_is_no_reauthentication(stale_client, colleague):
    assert reauthenticate(stale_client, start_login(colleague)).json["code"] == "wrong_member"


def test_old_sign_in_is_no_reauthentication(client, agent, clock):
    tokens = start_login(agent)
    clock.shift(timedelta(minutes=10))

    reauthenticate(client, tokens)

    assert client.post("/auth/recovery-codes").json["code"] == "fresh_sign_in_required"
