from datetime import timedelta

import httpx
import pytest

from dev.identity_provider.oauth import CLIENT_SECRET
from tests.factories import UserFactory
from tests.sso.helpers import EMAIL, FLOW_INPUT, start_sign_in, visit_provider


@pytest.fixture
def set_enforcement(admin_client):
    return lambda is_enforced: admin_client.put("/admin/sso/enforcement", json={"isEnforced": is_enforced})


def test_values_for_the_provider_are_shown_before_any_setup(admin_client, admin):
    base_url = f"https://api.dormer.example/auth/sso/{admin.brokerage_id}"

    assert admin_client.get("/admin/sso").json == {
        "isEnforced": False,
        "callbackUrl": f"{base_url}/callback",
        "samlEntityId": f"{base_url}/metadata",
        "connection": None,
    }


def test_client_secret_is_never_returned(save_connection):
    response = save_connection("oidc")

    assert response.json["connection"]["hasClientSecret"]
    assert CLIENT_SECRET not in response.text


def test_saving_names_each_missing_field(admin_client):
    response = admin_client.put("/admin/sso/connection", json={"protocol": "oidc"})

    assert set(response.json["fields"]) == {"issuerUrl", "clientId", "clientSecret"}


def test_address_without_https_is_refused(save_connection):
    response = save_connection("oauth2", token_url="http://login.example/token")

    assert response.json["fields"] == {"tokenUrl": "The address has to start with https://."}


def test_issuer_without_discovery_is_refused(save_connection, provider_origin):
    assert "error 404" in save_connection("oidc", issuer_url=provider_origin).json["fields"]["issuerUrl"]


@pytest.mark.parametrize("metadata_xml", ["<html/>", "not xml"])
def test_invalid_metadata_is_refused(save_connection, metadata_xml):
    assert (
        "metadataXml" in save_connection("saml", metadata_url=None, metadata_xml=metadata_xml).json["fields"]
    )


def test_pasted_metadata_passes_a_test(save_connection, run_test_sign_in, provider_origin):
    metadata_xml = httpx.get(f"{provider_origin}/dev/saml/metadata", trust_env=False).text
    save_connection(
        "saml", metadata_url=None, metadata_xml=f'<?xml version="1.0" encoding="UTF-8"?>{metadata_xml}'
    )

    assert run_test_sign_in() == {"test": "passed"}


def test_oauth_reads_the_configured_fields(admin_client, anonymous_client, admin, save_connection):
    save_connection("oauth2", subject_field="id", email_field="mail")
    authorization_url = admin_client.post("/admin/sso/test", json=FLOW_INPUT).json["authorizationUrl"]
    profile = {"sub": None, "email": None, "id": 583231, "mail": admin.email.upper()}

    assert visit_provider(anonymous_client, authorization_url, userinfo_overrides=profile) == {
        "test": "passed"
    }


def test_omitted_secret_is_kept_for_the_same_provider(save_connection, run_test_sign_in):
    save_connection("oidc")

    save_connection("oidc", client_secret=None)

    assert run_test_sign_in() == {"test": "passed"}


def test_stored_secret_is_not_kept_for_a_new_address(save_connection, provider_origin):
    save_connection("oauth2")

    response = save_connection("oauth2", client_secret=None, token_url=f"{provider_origin}/other")

    assert "clientSecret" in response.json["fields"]


def test_wrong_secret_is_shown_as_the_last_error(save_connection, run_test_sign_in, read_last_error):
    save_connection("oidc", client_secret="wrong")

    run_test_sign_in()

    assert read_last_error() == "127.0.0.1/dev/oauth/token answered with error 401."


def test_untested_connection_cannot_be_enforced(save_connection, set_enforcement):
    save_connection("oidc")

    assert set_enforcement(True).json["code"] == "sso_not_tested"


def test_test_as_another_member_does_not_pass(save_connection, run_test_sign_in):
    save_connection("oidc")

    assert run_test_sign_in(EMAIL) == {"error": "wrong_member"}


def test_only_the_admin_who_tested_can_enforce(client_for, admin, save_connection, run_test_sign_in):
    save_connection("oidc")
    run_test_sign_in()
    other_client = client_for(UserFactory(office=admin.office, role="admin"))

    assert (
        other_client.put("/admin/sso/enforcement", json={"isEnforced": True}).json["code"] == "sso_not_tested"
    )


def test_changed_settings_need_a_new_test(save_connection, run_test_sign_in, set_enforcement):
    save_connection("oidc")
    run_test_sign_in()

    save_connection("saml")

    assert set_enforcement(True).json["code"] == "sso_not_tested"


def test_members_cannot_use_a_connection_before_it_is_enforced(anonymous_client, save_connection):
    save_connection("oidc")

    assert start_sign_in(anonymous_client).json["code"] == "sso_not_configured"


def test_enforcing_signs_out_everyone_but_the_admin(client, admin_client, enforce_sso):
    enforce_sso("oidc")

    assert (client.get("/me").status_code, admin_client.get("/me").status_code) == (401, 200)


def test_enforced_connection_cannot_change(enforce_sso, save_connection):
    enforce_sso("oidc")

    assert save_connection("saml").json["code"] == "sso_enforced"


def test_turning_it_off_brings_passwords_back(anonymous_client, enforce_sso, set_enforcement):
    enforce_sso("oidc")

    set_enforcement(False)

    assert anonymous_client.post("/auth/lookup", json={"email": EMAIL}).json["mode"] == "password"


def test_changing_the_connection_needs_a_fresh_sign_in(save_connection, clock):
    clock.shift(timedelta(minutes=10))

    assert save_connection("oidc").json["code"] == "fresh_sign_in_required"
