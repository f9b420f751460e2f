from datetime import timedelta

import pytest

from dormer.accounts.links import send_invitation
from dormer.core.database import commit_session
from tests.accounts.helpers import NEW_PASSWORD, read_link_token, set_password_from_link
from tests.accounts.software_passkey import SoftwarePasskey
from tests.auth.helpers import get_me, post_password, start_login
from tests.factories import UserFactory


@pytest.fixture
def request_reset(anonymous_client, agent):
    return lambda email=agent.email: anonymous_client.post("/auth/password-resets", json={"email": email})


@pytest.fixture
def start_reset(anonymous_client, request_reset, sent_emails):
    """`start_reset()` emails a link and returns a function that submits it."""

    def start():
        request_reset()
        token = read_link_token(sent_emails[-1])
        return lambda **values: set_password_from_link(anonymous_client, token, **values)

    return start


@pytest.fixture
def invitee(agent):
    user = UserFactory(office=agent.office)
    send_invitation(user, agent)
    commit_session()
    return user


def test_changed_password_replaces_the_old_one(client, anonymous_client, agent):
    client.put("/auth/password", json={"password": NEW_PASSWORD})

    assert post_password(anonymous_client, agent.email).status_code == 401
    assert post_password(anonymous_client, agent.email, NEW_PASSWORD).status_code == 200


def test_password_change_signs_out_only_other_devices(client, anonymous_client, agent):
    other_tokens = start_login(agent)

    client.put("/auth/password", json={"password": NEW_PASSWORD})

    assert get_me(anonymous_client, other_tokens.access_token).status_code == 401
    assert client.get("/me").status_code == 200


def test_password_change_is_emailed_to_the_member(client, sent_emails):
    client.put("/auth/password", json={"password": NEW_PASSWORD})

    assert "Changed the password." in sent_emails[-1].text


def test_short_password_is_refused(client):
    response = client.put("/auth/password", json={"password": "k9#vQ2!xLm4"})

    assert response.json["fields"] == {"password": "Use at least 12 characters."}


@pytest.mark.parametrize("password", ["password123456", "qwertyuiopasdf", "northlakerealty"])
def test_guessable_password_is_refused(client, password):
    assert (
        "too easy to guess"
        in client.put("/auth/password", json={"password": password}).json["fields"]["password"]
    )


def test_long_password_is_kept_whole(client, anonymous_client, agent):
    password = NEW_PASSWORD * 5
    client.put("/auth/password", json={"password": password})

    assert post_password(anonymous_client, agent.email, password[:-1]).status_code == 401
    assert post_password(anonymous_client, agent.email, password).status_code == 200


def test_reset_request_does_not_reveal_an_account(request_reset):
    assert [request_reset().status_code, request_reset("nobody@northlake.example").status_code] == [204, 204]


def test_reset_emails_are_a_minute_apart(request_reset, sent_emails):
    request_reset()
    request_reset()

    assert len(sent_emails) == 1


def test_link_page_hands_the_token_to_the_app(anonymous_client):
    page = anonymous_client.get("/public/account-links/abc").text

    assert 'href="dormer://account-link?token=abc"' in page


def test_reset_link_alone_is_refused(start_reset):
    assert "code" in start_reset()().json["fields"]


def test_emailed_sign_in_code_does_not_complete_a_reset(anonymous_client, agent, start_reset, sent_emails):
    submit = start_reset()
    post_password(anonymous_client, agent.email)

    assert "code" in submit(code=sent_emails[-1].subject[:6]).json["fields"]


def test_reset_with_an_authenticator_code_sets_the_password(anonymous_client, agent, totp, start_reset):
    start_reset()(code=totp.now())

    assert post_password(anonymous_client, agent.email, NEW_PASSWORD).status_code == 200


def test_reset_with_a_passkey_signs_in(anonymous_client, passkey, start_reset):
    assert start_reset()(assertion=passkey.create_assertion(anonymous_client)).status_code == 200


def test_reset_with_a_colleagues_passkey_is_refused(anonymous_client, client_for, colleague, start_reset):
    passkey = SoftwarePasskey()
    passkey.register(client_for(colleague))

    response = start_reset()(assertion=passkey.create_assertion(anonymous_client))

    assert response.json["code"] == "invalid_passkey"


def test_reset_signs_out_every_device(client, recovery_codes, start_reset):
    start_reset()(code=recovery_codes[0])

    assert client.get("/me").status_code == 401


def test_refused_password_does_not_use_up_the_recovery_code(recovery_codes, start_reset):
    submit = start_reset()
    submit(code=recovery_codes[0], password="short")

    assert submit(code=recovery_codes[0]).status_code == 200


def test_reset_link_works_once(recovery_codes, start_reset):
    submit = start_reset()
    submit(code=recovery_codes[0])

    assert submit(code=recovery_codes[1]).json["code"] == "link_expired"


def test_reset_link_expires_after_thirty_minutes(recovery_codes, start_reset, clock):
    submit = start_reset()
    clock.shift(timedelta(minutes=30))

    assert submit(code=recovery_codes[0]).json["code"] == "link_expired"


def test_reset_is_refused_after_ten_wrong_codes(recovery_codes, start_reset):
    submit = start_reset()
    for _ in range(10):
        submit(code="wrong")

    assert submit(code=recovery_codes[0]).json["code"] == "too_many_attempts"


def test_invitation_link_signs_the_new_member_in(anonymous_client, invitee, sent_emails):
    response = set_password_from_link(anonymous_client, read_link_token(sent_emails[-1]))

    assert response.json["userId"] == str(invitee.id)


def test_invitation_expires_after_seven_days(anonymous_client, invitee, sent_emails, clock):
    clock.shift(timedelta(days=7))

    response = set_password_from_link(anonymous_client, read_link_token(sent_emails[-1]))

    assert response.json["code"] == "link_expired"


def test_invited_member_who_asks_for_a_reset_is_invited_again(
    anonymous_client, invitee, request_reset, sent_emails, clock
):
    clock.shift(timedelta(days=8))
    request_reset(invitee.email)

    link_input = {"token": read_link_token(sent_emails[-1])}

    assert (
        anonymous_client.post("/auth/account-links/lookup", json=link_input).json["purpose"] == "invitation"
    )
