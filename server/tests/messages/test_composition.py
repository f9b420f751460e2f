from datetime import UTC, datetime

import pytest

from tests.factories import update_record
from tests.showings.factories import ShowingRequestFactory
from tests.transactions.factories import PartyFactory
from tests.vendors.factories import VendorFactory


@pytest.fixture
def log_path(listing):
    return f"/transactions/{listing.id}/showing-log"


def test_email_identifies_the_agent_and_the_office(post_message, sent_emails, agent):
    post_message()

    [email] = sent_emails
    assert (email.recipient, email.sender_name, email.reply_to) == (
        "ellen@mail.example",
        agent.name,
        agent.email,
    )
    assert "3100 Lakeview Parkway" in email.html
    assert email.headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_markup_in_a_note_stays_text(post_message, sent_emails):
    post_message(note="<b>Keys</b>")

    assert "&lt;b&gt;Keys&lt;/b&gt;" in sent_emails[0].html


def test_sent_text_equals_its_preview(post_message, sent_texts):
    preview = post_message("message-previews", channel="sms").json

    post_message(channel="sms")

    assert [text.text for text in sent_texts] == [preview["body"]]


def test_report_counts_logged_and_requested_showings(client, agent, listing, log_path, post_message):
    client.post(log_path, json={"shownOn": "2027-01-05"})
    client.post(log_path, json={"shownOn": "2027-01-04"})
    for status in ("completed", "cancelled"):
        window_start = datetime(2027, 1, 9, 18, tzinfo=UTC)
        ShowingRequestFactory(
            requester=agent, transaction_id=listing.id, status=status, window_start=window_start
        )

    content = post_message("message-previews", kind="activity_report").json["content"]

    assert [figure["value"] for figure in content["figures"]] == [2, 3, 20]


def test_report_quotes_only_selected_feedback(client, log_path, post_message, sent_emails):
    client.post(log_path, json={"shownOn": "2027-01-10", "feedback": "Loved the porch"})
    client.post(log_path, json={"shownOn": "2027-01-09", "feedback": "Smells of cats"})
    newest_entry = client.get(log_path).json["entries"][0]

    post_message(kind="activity_report", feedbackIds=[newest_entry["id"]])

    assert "Loved the porch" in sent_emails[0].html
    assert "cats" not in sent_emails[0].html + sent_emails[0].text


def test_future_showing_is_refused(client, log_path):
    assert list(client.post(log_path, json={"shownOn": "2027-01-12"}).json["fields"]) == ["shownOn"]


def test_vendor_list_omits_hidden_vendors_and_other_brokerages(agent, post_message):
    vendors = [
        VendorFactory(creator=agent, name="Shown"),
        VendorFactory(creator=agent, hidden=True),
        VendorFactory(),
    ]

    response = post_message(kind="vendor_list", vendorIds=[str(vendor.id) for vendor in vendors])

    assert [vendor["name"] for vendor in response.json["content"]["vendors"]] == ["Shown"]


def test_review_request_needs_a_closed_transaction(post_message):
    assert post_message(kind="review_request", reviewUrl="reviews.example").json["code"] == "not_closed"


def test_review_request_saves_the_link_of_the_agent(client, listing, post_message):
    update_record(listing, status="closed")

    post_message(kind="review_request", reviewUrl="reviews.example/maya")

    assert client.get("/me/review-link").json == {"url": "https://reviews.example/maya"}


def test_contact_of_another_transaction_is_refused(post_message):
    assert post_message(partyId=str(PartyFactory(email="a@mail.example").id)).status_code == 404


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"note": " "}, "note"),
        ({"sendAt": "2027-01-11T15:00:00Z"}, "sendAt"),
        ({"channel": "sms", "note": "x" * 1600}, "channel"),
        ({"kind": "vendor_list"}, "vendorIds"),
    ],
)
def test_invalid_message_names_its_field(post_message, changes, field_name):
    assert list(post_message(**changes).json["fields"]) == [field_name]


def test_missing_address_is_explained(client, seller):
    update_record(seller, email=None)

    assert client.get(f"/parties/{seller.id}/message-channels").json == {
        "emailBlockExplanation": "This contact has no email address.",
        "smsBlockExplanation": None,
    }
