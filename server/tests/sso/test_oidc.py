import pytest

from tests.conftest import FROZEN_NOW
from tests.sso.helpers import request_code

REFUSAL = {"error": "sso_invalid_response"}


@pytest.fixture(autouse=True)
def oidc(enforce_sso):
    enforce_sso("oidc")


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"exp": int(FROZEN_NOW.timestamp()) - 61}, "expired"),
        ({"aud": "another-client"}, "aud"),
        ({"iss": "https://other.example"}, "iss"),
        ({"nonce": "nonce-of-an-earlier-sign-in"}, "nonce"),
        ({"nonce": None}, "nonce"),
        ({"sub": None}, "sub"),
        ({"email_verified": False}, "hasn’t verified"),
    ],
)
def test_id_token_with_a_wrong_claim_is_refused(anonymous_client, read_last_error, overrides, expected_cause):
    assert request_code(anonymous_client, id_token_overrides=overrides) == REFUSAL
    assert expected_cause in read_last_error()


def test_id_token_signed_by_another_key_is_refused(anonymous_client, read_last_error):
    assert request_code(anonymous_client, signing_key_name="other") == REFUSAL
    assert "signature" in read_last_error()


def test_email_is_read_from_user_info_when_the_id_token_has_none(anonymous_client):
    assert "code" in request_code(anonymous_client, id_token_overrides={"email": None})


def test_user_info_of_another_subject_is_refused(anonymous_client):
    options = {"id_token_overrides": {"email": None}, "userinfo_overrides": {"sub": "other"}}

    assert request_code(anonymous_client, **options) == REFUSAL
