from datetime import timedelta

import pytest

from tests.factories import update_record
from tests.signatures.signing import build_typed_signature, get_link_path


@pytest.fixture
def send_link(client, signature_request):
    path = f"/signers/{signature_request['signers'][1]['id']}/link"
    return lambda email="sean@example.com": client.post(path, json={"email": email})


@pytest.fixture(params=["used", "declined", "expired", "voided", "archived", "unsubscribed"])
def closed_link_path(request, client, anonymous_client, clock, link_path, signature_request, document, agent):
    close_link = {
        "used": lambda: anonymous_client.post(f"{link_path}/signature", json=build_typed_signature("Sean")),
        "declined": lambda: anonymous_client.post(f"{link_path}/decline", json={}),
        "expired": lambda: clock.shift(timedelta(days=7)),
        "voided": lambda: client.post(f"/signature-requests/{signature_request['id']}/void"),
        "archived": lambda: client.delete(f"/documents/{document.id}"),
        "unsubscribed": lambda: update_record(agent.brokerage, subscription_active=False),
    }[request.param]
    close_link()
    return link_path


def test_an_open_link_shows_every_page(anonymous_client, link_path):
    html = anonymous_client.get(link_path).text

    assert 'alt="Page 2 of 2"' in html
    assert anonymous_client.get(f"{link_path}/pages/2").mimetype == "image/jpeg"


def test_the_agents_message_stays_text(client, anonymous_client, request_body, sent_emails):
    client.post("/signature-requests", json=request_body | {"message": "<b>Page 2</b>"})

    assert "&lt;b&gt;Page 2&lt;/b&gt;" in anonymous_client.get(get_link_path(sent_emails[0])).text


def test_the_agent_sees_that_a_link_was_opened(client, anonymous_client, link_path, signature_request):
    anonymous_client.get(link_path)

    signers = client.get(f"/signature-requests/{signature_request['id']}").json["signers"]

    assert [signer["viewedAt"] for signer in signers] == [None, "2027-01-11T16:00:01+00:00"]


def test_a_closed_link_shows_nothing_of_the_document(anonymous_client, closed_link_path):
    responses = [anonymous_client.get(f"{closed_link_path}{path}") for path in ("", "/pages/1", "/content")]

    assert [response.status_code for response in responses] == [410, 410, 410]
    assert [word for word in ("disclosure", "Hara", "Sean", "<img") if word in responses[0].text] == []


def test_a_closed_link_cannot_sign(anonymous_client, closed_link_path):
    response = anonymous_client.post(f"{closed_link_path}/signature", json=build_typed_signature("Sean"))

    assert response.status_code == 410


def test_an_unknown_link_explains_itself(anonymous_client):
    response = anonymous_client.get("/public/signing/unknown")

    assert (response.status_code, "This link doesn’t work" in response.text) == (404, True)


def test_a_reminder_repeats_and_extends_the_link(anonymous_client, link_path, send_link, sent_emails, clock):
    clock.shift(timedelta(days=6))
    send_link()
    clock.shift(timedelta(days=6))

    assert get_link_path(sent_emails[1]) == link_path
    assert anonymous_client.get(link_path).status_code == 200


def test_a_reminder_does_not_revive_an_expired_link(
    anonymous_client, link_path, send_link, sent_emails, clock
):
    clock.shift(timedelta(days=8))
    send_link()

    assert anonymous_client.get(link_path).status_code == 404
    assert anonymous_client.get(get_link_path(sent_emails[1])).status_code == 200


def test_a_corrected_address_ends_the_first_link(anonymous_client, link_path, send_link, sent_emails):
    send_link("sean.oconnor@example.com")

    assert sent_emails[1].recipient == "sean.oconnor@example.com"
    assert anonymous_client.get(link_path).status_code == 404


def test_an_immediate_reminder_is_refused(send_link):
    assert send_link().json["code"] == "reminder_too_soon"


@pytest.mark.parametrize("asset_name", ["signing.css", "signing.js", "Inter-Regular.ttf"])
def test_the_page_assets_are_served(anonymous_client, asset_name):
    assert anonymous_client.get(f"/public/signing-assets/{asset_name}").status_code == 200
