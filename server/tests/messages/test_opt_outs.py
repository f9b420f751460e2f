import pytest
from pydantic import SecretStr

from dormer.dnc.lookup import find_dnc_listing


@pytest.fixture
def unsubscribe_path(post_message, sent_emails, settings):
    post_message()
    return sent_emails.pop().headers["List-Unsubscribe"].strip("<>").removeprefix(settings.public_url)


@pytest.fixture
def post_reply(app, settings, anonymous_client, post_message):
    app.extensions["settings"] = settings.model_copy(update={"sms_gateway_token": SecretStr("gateway-token")})
    post_message(channel="sms")
    return lambda text, token="gateway-token": anonymous_client.post(
        "/public/sms-replies",
        json={"phone": "+16125550100", "text": text},
        headers={"Authorization": f"Bearer {token}"},
    )


def test_one_click_unsubscribe_stops_a_queued_email(
    anonymous_client, unsubscribe_path, schedule_message, run_scheduler, sent_emails, list_history
):
    schedule_message()

    anonymous_client.post(unsubscribe_path, data={"List-Unsubscribe": "One-Click"})
    run_scheduler(hours=1)

    assert sent_emails == []
    assert sorted(message["status"] for message in list_history()) == ["failed", "sent"]


def test_opening_the_link_does_not_unsubscribe(anonymous_client, unsubscribe_path, post_message):
    page = anonymous_client.get(unsubscribe_path)

    assert (page.status_code, post_message().status_code) == (200, 201)


def test_client_can_subscribe_again(anonymous_client, unsubscribe_path, post_message):
    anonymous_client.post(unsubscribe_path)

    anonymous_client.post(unsubscribe_path, data={"resubscribe": "true"})

    assert post_message().status_code == 201


def test_truncated_link_is_refused(anonymous_client, unsubscribe_path):
    assert anonymous_client.post(unsubscribe_path[:-4]).status_code == 404


@pytest.mark.parametrize(
    ("text", "is_listed"),
    [
        ("STOP", True),
        ("please stop texting me", True),
        ("End.", True),
        ("Cancel the showing", False),
        ("Thanks", False),
    ],
)
def test_stop_reply_goes_on_the_internal_list(agent, post_reply, text, is_listed):
    post_reply(text)

    assert find_dnc_listing(agent.brokerage_id, "+16125550100").is_listed is is_listed


def test_reply_with_the_wrong_token_is_refused(post_reply):
    assert post_reply("STOP", token="other").status_code == 401
