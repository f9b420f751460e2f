from datetime import timedelta

import pytest

from tests.auth.helpers import PASSWORD, create_member, sign_in_with_code
from tests.factories import update_record


@pytest.fixture
def member(app):
    return create_member()


@pytest.fixture
def post_password(anonymous_client, member):
    return lambda password=PASSWORD, email=member.email: anonymous_client.post(
        "/auth/login", json={"email": email, "password": password}
    )


@pytest.fixture
def post_code(anonymous_client, post_password, sent_emails):
    challenge_id = post_password().json["challengeId"]
    emailed_code = sent_emails[-1].subject[:6]
    return lambda code=emailed_code: anonymous_client.post(
        "/auth/mfa", json={"challengeId": challenge_id, "code": code}
    )


def test_lookup_finds_the_brokerage_in_any_letter_case(anonymous_client, member):
    response = anonymous_client.post("/auth/lookup", json={"email": " Maya@NorthLake.example "})

    assert response.json == {"mode": "password", "brokerageName": "Northlake Realty"}


def test_lookup_answers_404_for_an_unknown_domain(anonymous_client, member):
    assert anonymous_client.post("/auth/lookup", json={"email": "maya@other.example"}).status_code == 404


def test_lookup_answers_404_for_an_inactive_subscription(anonymous_client, member):
    update_record(member.brokerage, subscription_active=False)

    assert anonymous_client.post("/auth/lookup", json={"email": member.email}).status_code == 404


def test_password_and_emailed_code_give_a_working_access_token(anonymous_client, post_code):
    access_token = post_code().json["accessToken"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json["email"] == "maya@northlake.example"


def test_wrong_password_and_unknown_member_get_the_same_answer(post_password):
    assert post_password("wrong").json == post_password(email="nobody@northlake.example").json


def test_eleventh_attempt_is_refused_even_with_the_right_password(post_password):
    for _ in range(10):
        post_password("wrong")

    assert post_password().json["code"] == "too_many_attempts"


def test_lockout_ends_after_fifteen_minutes(post_password, clock):
    for _ in range(11):
        post_password("wrong")
    clock.shift(timedelta(minutes=15))

    assert post_password().status_code == 200


def test_code_works_once(post_code):
    post_code()

    assert post_code().json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(post_code, clock):
    clock.shift(timedelta(minutes=10))

    assert post_code().json["code"] == "code_expired"


def test_code_is_refused_after_five_wrong_guesses(post_code):
    for _ in range(5):
        post_code("wrong")

    assert post_code().json["code"] == "code_expired"


def test_mail_outage_is_reported(post_password, integrations):
    integrations.mail_sender.is_available = False

    assert post_password().json["code"] == "mail_unavailable"


def test_new_challenges_bring_no_new_guesses(anonymous_client, member):
    for _ in range(5):
        sign_in_with_code(anonymous_client, member.email, "wrong")

    response = anonymous_client.post("/auth/login", json={"email": member.email, "password": PASSWORD})

    assert response.json["code"] == "too_many_attempts"


def test_member_deactivated_after_the_password_gets_no_login(member, post_code):
    update_record(member, active=False)

    assert post_code().json["code"] == "invalid_credentials"


def test_deactivated_member_gets_the_answer_for_a_wrong_password(member, post_password):
    update_record(member, active=False)

    assert post_password().json["code"] == "invalid_credentials"
