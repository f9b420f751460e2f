from datetime import timedelta

import pytest

from dev.identity_provider.saml import build_response_xml
from tests.sso.helpers import (
    EMAIL,
    create_saml_assertion,
    parse_query,
    post_saml_response,
    request_code,
    start_sign_in,
)

REFUSAL = {"error": "sso_invalid_response"}


@pytest.fixture(autouse=True)
def saml(enforce_sso):
    enforce_sso("saml")


@pytest.fixture
def authorization_url(anonymous_client):
    return start_sign_in(anonymous_client).json["authorizationUrl"]


@pytest.fixture
def response_xml(authorization_url):
    return build_response_xml(create_saml_assertion(authorization_url))


@pytest.fixture
def post_response(anonymous_client, authorization_url):
    return lambda xml, url=authorization_url: post_saml_response(anonymous_client, url, xml)


@pytest.mark.parametrize(
    ("changes", "expected_cause"),
    [
        ({"lifetime": timedelta(minutes=-10)}, "expired"),
        ({"audience": "https://other.example/metadata"}, "not a valid audience"),
        ({"audience": None}, "names no audience"),
        ({"issuer": "https://other.example/metadata"}, "Invalid issuer"),
        ({"recipient": "https://other.example/callback"}, "was received at"),
        ({"request_id": None}, "doesn’t answer a request"),
        ({"signing_key_name": "other"}, "Signature validation failed"),
        ({"signing_key_name": None}, "No Signature"),
        ({"name_id_format": "transient"}, "transient"),
    ],
)
def test_invalid_assertion_is_refused(anonymous_client, read_last_error, changes, expected_cause):
    assert request_code(anonymous_client, **changes) == REFUSAL
    assert expected_cause in read_last_error()


def test_tampered_assertion_is_refused(post_response, response_xml, admin, read_last_error):
    response = post_response(response_xml.replace(EMAIL, admin.email))

    assert parse_query(response.location) == REFUSAL
    assert "Signature validation failed" in read_last_error()


def test_assertion_is_refused_a_second_time(post_response, response_xml):
    post_response(response_xml)

    assert post_response(response_xml).status_code == 400


def test_assertion_replayed_into_a_new_flow_is_refused(
    anonymous_client, authorization_url, post_response, response_xml
):
    post_response(response_xml)
    new_url = start_sign_in(anonymous_client).json["authorizationUrl"]
    old_request_id, new_request_id = (
        create_saml_assertion(url).request_id for url in (authorization_url, new_url)
    )

    response = post_response(response_xml.replace(old_request_id, new_request_id, 1), new_url)

    assert parse_query(response.location) == REFUSAL


def test_provider_initiated_sign_in_is_refused(anonymous_client, agent):
    response = anonymous_client.post(
        f"/auth/sso/{agent.brokerage_id}/callback", data={"SAMLResponse": "PGEvPg=="}
    )

    assert (response.status_code, "Start from the Dormer app" in response.text) == (400, True)


@pytest.mark.parametrize("xml", ["", "not xml", "<a/>", '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'])
def test_malformed_response_is_refused(post_response, xml):
    assert parse_query(post_response(xml).location) == REFUSAL


def test_name_id_serves_as_the_email_when_there_is_no_attribute(authorization_url, post_response):
    assertion = create_saml_assertion(authorization_url, email=None, name_id=EMAIL)

    assert "code" in parse_query(post_response(build_response_xml(assertion)).location)


def test_service_metadata_names_the_callback(anonymous_client, agent):
    metadata = anonymous_client.get(f"/auth/sso/{agent.brokerage_id}/metadata").text

    assert f'Location="https://api.dormer.example/auth/sso/{agent.brokerage_id}/callback"' in metadata
