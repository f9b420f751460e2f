from datetime import timedelta

import pytest

from tests.accounts.software_passkey import USER_PRESENT, SoftwarePasskey
from tests.factories import update_record

ANDROID_FINGERPRINT = ":".join(["FF"] * 32)


@pytest.fixture
def mobile_apps(app, settings):
    app.extensions["settings"] = settings.model_copy(
        update={
            "apple_app_ids": ["ABCDE12345.com.example.dormer"],
            "android_package_name": "com.example.dormer",
            "android_certificate_fingerprints": [ANDROID_FINGERPRINT],
        }
    )


def test_passkey_signs_in_without_a_code(anonymous_client, agent, passkey):
    assert passkey.sign_in(anonymous_client).json["userId"] == str(agent.id)


def test_list_shows_the_new_name_and_last_use(client, anonymous_client, passkey):
    passkey_id = client.get("/auth/passkeys").json["items"][0]["id"]
    passkey.sign_in(anonymous_client)

    client.patch(f"/auth/passkeys/{passkey_id}", json={"name": "Work phone"})

    item = client.get("/auth/passkeys").json["items"][0]
    assert (item["name"], item["lastUsedAt"]) == ("Work phone", "2027-01-11T16:00:00+00:00")


def test_removed_passkey_is_refused(client, anonymous_client, passkey):
    client.delete(f"/auth/passkeys/{client.get('/auth/passkeys').json['items'][0]['id']}")

    assert passkey.sign_in(anonymous_client).json["code"] == "invalid_passkey"


def test_registration_needs_user_verification(client):
    passkey = SoftwarePasskey()
    passkey.flags = USER_PRESENT

    assert passkey.register(client).json["code"] == "invalid_passkey"


def test_sign_in_needs_user_verification(anonymous_client, passkey):
    passkey.flags = USER_PRESENT

    assert passkey.sign_in(anonymous_client).json["code"] == "invalid_passkey"


def test_assertion_from_another_origin_is_refused(anonymous_client, passkey):
    passkey.origin = "https://other.example"

    assert passkey.sign_in(anonymous_client).json["code"] == "invalid_passkey"


def test_assertion_by_another_key_is_refused(anonymous_client, passkey):
    passkey.private_key = SoftwarePasskey().private_key

    assert passkey.sign_in(anonymous_client).json["code"] == "invalid_passkey"


def test_replayed_assertion_is_refused(anonymous_client, passkey):
    body = {"assertion": passkey.create_assertion(anonymous_client)}
    anonymous_client.post("/auth/passkey", json=body)

    assert anonymous_client.post("/auth/passkey", json=body).json["code"] == "invalid_passkey"


def test_challenge_expires_after_five_minutes(anonymous_client, passkey, clock):
    body = {"assertion": passkey.create_assertion(anonymous_client)}
    clock.shift(timedelta(minutes=5))

    assert anonymous_client.post("/auth/passkey", json=body).json["code"] == "invalid_passkey"


def test_falling_sign_count_is_refused(anonymous_client, passkey):
    passkey.sign_count = 5
    passkey.sign_in(anonymous_client)
    passkey.sign_count = 4

    assert passkey.sign_in(anonymous_client).json["code"] == "invalid_passkey"


@pytest.mark.parametrize("field_name", ["credentialId", "clientDataJson", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", ["é", "W10", "e30"])
def test_malformed_assertion_is_refused(anonymous_client, passkey, field_name, value):
    assertion = passkey.create_assertion(anonymous_client) | {field_name: value}

    assert anonymous_client.post("/auth/passkey", json={"assertion": assertion}).status_code == 400


def test_deactivated_member_cannot_use_a_passkey(anonymous_client, agent, passkey):
    update_record(agent, active=False)

    assert passkey.sign_in(anonymous_client).json["code"] == "invalid_credentials"


def test_android_origin_of_a_listed_certificate_is_accepted(anonymous_client, passkey, mobile_apps):
    passkey.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert passkey.sign_in(anonymous_client).status_code == 200


def test_apple_association_names_the_app(anonymous_client, mobile_apps):
    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json == {"webcredentials": {"apps": ["ABCDE12345.com.example.dormer"]}}


def test_android_association_names_the_certificate(anonymous_client, mobile_apps):
    statement = anonymous_client.get("/.well-known/assetlinks.json").json[0]

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"]["sha256_cert_fingerprints"] == [ANDROID_FINGERPRINT]
