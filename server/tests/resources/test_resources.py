import pytest

from tests.factories import update_record
from tests.resources.factories import ResourceFactory


@pytest.fixture
def staff_client(client_for, staff):
    return client_for(staff)


def list_titles(client):
    return [item["title"] for item in client.get("/resources").json["items"]]


def test_new_resource_goes_last(client, staff_client, staff):
    ResourceFactory(brokerage_id=staff.brokerage_id)

    staff_client.post("/resources", json={"title": "Lockbox", "url": "https://lockbox.example"})

    assert list_titles(client) == ["MLS portal", "Lockbox"]


def test_address_without_a_scheme_gets_https(staff_client):
    response = staff_client.post("/resources", json={"title": "Map", "url": "county.example/map"})

    assert response.json["url"] == "https://county.example/map"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "file:///documents", "not an address"])
def test_address_that_is_not_a_web_page_is_refused(staff_client, url):
    response = staff_client.post("/resources", json={"title": "Map", "url": url})

    assert response.json["fields"] == {"url": "Enter a web address, like example.com."}


def test_reordering_puts_unlisted_resources_last(staff_client, staff):
    first, _, third = (ResourceFactory(brokerage_id=staff.brokerage_id, title=title) for title in "ABC")

    staff_client.put("/resources/order", json={"resourceIds": [str(third.id), str(first.id)]})

    assert list_titles(staff_client) == ["C", "A", "B"]


def test_deleted_resource_leaves_the_list(staff_client, staff):
    staff_client.delete(f"/resources/{ResourceFactory(brokerage_id=staff.brokerage_id).id}")

    assert list_titles(staff_client) == []


def test_resources_are_refused_while_the_feature_is_off(client, agent):
    update_record(agent.brokerage, resources_enabled=False)

    assert client.get("/resources").json["code"] == "feature_disabled"
