import pytest

from tests.factories import OfficeFactory, UserFactory, update_record

REFERRAL = {"clientName": "June Takahashi", "clientPhone": "952-555-0171", "note": "Likes old houses."}


@pytest.fixture
def member(agent):
    return UserFactory(
        office=OfficeFactory(brokerage_id=agent.brokerage_id, name="Summit office"),
        name="Linh O’Nguyễn",
        email="lnh@northlake.example",
        phone="+16125550142",
        specialties=["Lakefront", "Condos"],
        emergency_contact_name="Minh Tran",
        emergency_contact_phone="+16515550199",
    )


def search_names(client, search_text):
    return [
        item["name"] for item in client.post("/roster/search", json={"search": search_text}).json["items"]
    ]


@pytest.mark.parametrize(
    "search_text", ["o'nguyen", "Nguyễn", "summit", "(612) 555-0142", "lnh@", "condo linh"]
)
def test_search_finds_a_member(search_text, client, member):
    assert search_names(client, search_text) == ["Linh O’Nguyễn"]


def test_search_does_not_match_an_emergency_contact(client, member):
    assert search_names(client, "Minh") == []


def test_search_does_not_find_another_brokerage(client):
    UserFactory(name="Linh Outsider")

    assert search_names(client, "Linh") == []


def test_list_is_filtered_by_office(client, member):
    items = client.get(f"/roster?officeId={member.office_id}").json["items"]

    assert [(item["name"], item["officeName"]) for item in items] == [("Linh O’Nguyễn", "Summit office")]


def test_deactivated_member_is_left_out(client, member):
    update_record(member, active=False)

    assert client.get("/roster/summary").json == {"memberCount": 1}
    assert client.get(f"/roster/{member.id}").status_code == 404


def test_profile_has_no_emergency_contact_while_the_feature_is_off(client, member):
    assert client.get(f"/roster/{member.id}").json["emergencyContact"] is None


def test_profile_has_the_emergency_contact_while_the_feature_is_on(client, member):
    update_record(member.brokerage, emergency_contacts_enabled=True)

    assert client.get(f"/roster/{member.id}").json["emergencyContact"] == {
        "name": "Minh Tran",
        "phone": "+16515550199",
    }


def test_referral_emails_the_details_and_the_note(client, member, sent_emails):
    client.post(f"/roster/{member.id}/referrals", json=REFERRAL)

    [email] = sent_emails
    assert email.recipient == "lnh@northlake.example"
    assert "Reach them at (952) 555-0171. Likes old houses." in email.text


def test_referral_is_listed_only_for_its_sender_and_recipient(client, client_for, agent, member, colleague):
    client.post(f"/roster/{member.id}/referrals", json=REFERRAL)

    counts = [len(client_for(user).get("/referrals").json["items"]) for user in (agent, member, colleague)]

    assert counts == [1, 1, 0]


def test_referral_needs_a_phone_or_an_email(client, member):
    response = client.post(f"/roster/{member.id}/referrals", json={"clientName": "June Takahashi"})

    assert response.json["fields"] == {"clientPhone": "Add a phone number or an email."}


def test_referral_to_oneself_is_refused(client, agent):
    assert client.post(f"/roster/{agent.id}/referrals", json=REFERRAL).json["code"] == "self_referral"
