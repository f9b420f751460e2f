import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.listings.models import MlsConnection
from tests.factories import UserFactory
from tests.files.contents import make_pdf
from tests.listings.factories import MlsConnectionFactory
from tests.listings.fakes import connect_mls, publish_listing
from tests.listings.loopback_mls import connect_loopback_mls

CONNECTION = {"name": "Lakes MLS", "vendor": "standard", "baseUrl": "https://api.mls.example/odata"}
SURVEY_RULE = {"title": "Survey", "kind": "other", "keywords": ["survey"], "isEnabled": True}


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


def create_connection(admin_client, **overrides):
    return admin_client.post("/mls/connections", json={**CONNECTION, "secret": "top-secret", **overrides})


def test_secret_is_neither_returned_nor_stored_in_plain_text(admin_client):
    response = create_connection(admin_client)

    assert response.status_code == 201
    assert "top-secret" not in response.text + db.session.scalar(select(MlsConnection.encrypted_secret))


@pytest.mark.parametrize(
    ("overrides", "expected_field_names"),
    [
        ({"secret": None}, ["secret"]),
        ({"secret": "two words"}, ["secret"]),
        ({"baseUrl": "api.mls.example"}, ["baseUrl"]),
        ({"baseUrl": "https://api.mls.example/odata?access_token=1"}, ["baseUrl"]),
        ({"vendor": "trestle"}, ["clientId", "tokenUrl"]),
        ({"clientId": "dormer"}, ["tokenUrl"]),
        ({"vendor": "mls_grid"}, ["originatingSystemName"]),
    ],
)
def test_incomplete_connection_is_rejected(admin_client, overrides, expected_field_names):
    assert sorted(create_connection(admin_client, **overrides).json["fields"]) == expected_field_names


def test_second_connection_needs_its_own_name(admin_client):
    create_connection(admin_client)

    assert create_connection(admin_client).json["fields"] == {"name": "Another connection has this name."}


def test_edit_without_a_secret_keeps_the_stored_one(app, admin, admin_client, mls):
    connection = connect_loopback_mls(app, admin, mls)

    admin_client.put(f"/mls/connections/{connection.id}", json={**CONNECTION, "baseUrl": connection.base_url})
    admin_client.post(f"/mls/connections/{connection.id}/test")

    assert mls.requests[0].headers["Authorization"] == "Bearer secret"


def test_new_address_needs_the_secret_again(admin_client):
    connection_id = create_connection(admin_client).json["id"]

    response = admin_client.put(
        f"/mls/connections/{connection_id}", json={**CONNECTION, "baseUrl": "https://b.example"}
    )

    assert response.json["fields"] == {"secret": "Enter it again, because the address changed."}


@pytest.mark.parametrize(
    ("responses", "expected_failure"), [([], None), ([("", 401)], "credentials_rejected")]
)
def test_connection_test_records_its_result(app, admin, admin_client, mls, responses, expected_failure):
    connection = connect_loopback_mls(app, admin, mls)
    mls.records, mls.property_responses = [{"ListingId": "100"}], list(responses)

    admin_client.post(f"/mls/connections/{connection.id}/test")

    [item] = admin_client.get("/mls/connections").json["items"]
    assert (item["testedAt"], item["testFailure"]) == ("2027-01-11T16:00:00+00:00", expected_failure)


def test_deleting_a_connection_keeps_its_listings(client, agent, admin_client):
    connection = connect_mls(agent)
    publish_listing(agent)
    listing_id = client.get("/listings/lookup?mlsNumber=6412087").json["id"]

    admin_client.delete(f"/mls/connections/{connection.id}")

    assert client.get(f"/listings/{listing_id}").status_code == 200
    assert client.get("/listings/lookup?mlsNumber=6412087").json["code"] == "mls_not_connected"


def test_linking_a_member_sets_their_member_id(admin, admin_client):
    agent = UserFactory(office=admin.office, name="Maya Olson")
    connection = MlsConnectionFactory(brokerage_id=agent.brokerage_id)

    admin_client.put(
        f"/mls/members/{agent.id}", json={"connectionId": str(connection.id), "mlsMemberId": "506"}
    )

    [member] = admin_client.get("/mls/members?search=maya").json["items"]
    assert (member["connectionId"], member["mlsMemberId"]) == (str(connection.id), "506")


def test_unlinked_member_cannot_look_up(client, agent, admin_client):
    publish_listing(agent)

    admin_client.put(f"/mls/members/{agent.id}", json={})

    assert client.get("/listings/lookup?mlsNumber=6412087").json["code"] == "mls_not_connected"


def test_member_cannot_be_linked_to_a_connection_of_another_brokerage(agent, admin_client):
    body = {"connectionId": str(MlsConnectionFactory().id)}

    assert admin_client.put(f"/mls/members/{agent.id}", json=body).status_code == 404


def test_linking_everyone_skips_linked_inactive_and_foreign_members(agent, colleague, admin_client):
    connect_mls(agent)
    UserFactory(office=agent.office, active=False)
    UserFactory()
    connection = MlsConnectionFactory(brokerage_id=agent.brokerage_id)

    assert admin_client.post(f"/mls/connections/{connection.id}/members").json["memberCount"] == 2


def test_new_rule_applies_to_a_cached_listing(client, agent, admin_client):
    publish_listing(agent, attachments={"Land survey": make_pdf()})
    client.get("/listings/lookup?mlsNumber=6412087")

    admin_client.put("/mls/document-rules", json={"rules": [SURVEY_RULE]})

    assert client.get("/listings/lookup?mlsNumber=6412087").json["documents"][0]["isRequired"] is True


def test_rules_of_one_brokerage_leave_another_on_the_defaults(admin_client, client_for):
    admin_client.put("/mls/document-rules", json={"rules": [SURVEY_RULE]})

    rules = client_for(UserFactory(role="admin")).get("/mls/document-rules").json["rules"]

    assert rules[0]["title"] == "Lead-based paint disclosure"


def test_rule_needs_a_keyword(admin_client):
    response = admin_client.put("/mls/document-rules", json={"rules": [{**SURVEY_RULE, "keywords": []}]})

    assert response.json["fields"] == {"rules.0.keywords": "Enter between 1 and 20 phrases."}
