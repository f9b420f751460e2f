import pytest

from tests.factories import UserFactory, update_record
from tests.vendors.factories import VendorFactory

VENDOR_BODY = {"name": "Ace Plumbing", "category": "plumbing", "phone": "612-555-0151"}


@pytest.fixture
def vendor(colleague):
    return VendorFactory(creator=colleague)


def list_names(client, **query):
    return [item["name"] for item in client.get("/vendors", query_string=query).json["items"]]


def test_new_vendor_has_no_average(client):
    vendor = client.post("/vendors", json=VENDOR_BODY).json

    assert (vendor["phone"], vendor["averageStars"], vendor["reviewCount"]) == ("+16125550151", None, 0)


def test_vendor_needs_a_contact_detail(client):
    response = client.post("/vendors", json={"name": "Ace", "category": "other"})

    assert list(response.json["fields"]) == ["phone"]


@pytest.mark.parametrize("query", [{"search": "sum"}, {"search": "roofing"}, {"category": "roofing"}])
def test_list_filters_by_name_or_category(client, agent, vendor, query):
    VendorFactory(creator=agent, name="Summit", category="roofing")

    assert list_names(client, **query) == ["Summit"]


def test_list_continues_after_the_first_page(client, agent):
    for index in range(26):
        VendorFactory(creator=agent, name=f"Vendor {index:02}")

    assert list_names(client, cursor=client.get("/vendors").json["nextCursor"]) == ["Vendor 25"]


@pytest.mark.parametrize(
    ("changes", "duplicate_count"),
    [({"name": "birch plumbing, LLC"}, 1), ({"phone": "(612) 555-0150"}, 1), ({}, 0)],
)
def test_duplicate_check_matches_similar_name_or_same_phone(client, vendor, changes, duplicate_count):
    response = client.post("/vendors/duplicate-checks", json=VENDOR_BODY | changes)

    assert len(response.json["items"]) == duplicate_count


def test_second_review_replaces_the_first(client, vendor):
    client.put(f"/vendors/{vendor.id}/review", json={"stars": 5, "text": "Quick"})

    client.put(f"/vendors/{vendor.id}/review", json={"stars": 2, "text": "Late"})

    reviews = client.get(f"/vendors/{vendor.id}/reviews").json["items"]
    assert [(review["stars"], review["text"]) for review in reviews] == [(2, "Late")]


def test_average_rounds_half_up_to_one_decimal(client, client_for, agent, vendor):
    for stars in (5, 4, 4, 4):
        client_for(UserFactory(office=agent.office)).put(
            f"/vendors/{vendor.id}/review", json={"stars": stars}
        )

    detail = client.get(f"/vendors/{vendor.id}").json

    assert (detail["vendor"]["averageStars"], detail["starCounts"]) == (4.3, [0, 0, 0, 3, 1])


@pytest.mark.parametrize(
    "review", [{"stars": 0}, {"stars": 6}, {"stars": 4.5}, {"stars": 4, "text": "x" * 1001}]
)
def test_invalid_review_is_refused(client, vendor, review):
    assert client.put(f"/vendors/{vendor.id}/review", json=review).status_code == 422


def test_deleting_a_review_keeps_those_of_colleagues(client, client_for, colleague, vendor):
    client_for(colleague).put(f"/vendors/{vendor.id}/review", json={"stars": 5})
    client.put(f"/vendors/{vendor.id}/review", json={"stars": 1})

    client.delete(f"/vendors/{vendor.id}/review")

    assert client.get(f"/vendors/{vendor.id}").json["vendor"]["averageStars"] == 5


def test_agent_cannot_edit_the_vendor_of_a_colleague(client, vendor):
    assert client.put(f"/vendors/{vendor.id}", json=VENDOR_BODY).status_code == 403


def test_hidden_vendor_reaches_no_agent(client, client_for, staff, vendor):
    client_for(staff).put(f"/vendors/{vendor.id}/visibility", json={"hidden": True})

    duplicates = client.post("/vendors/duplicate-checks", json=VENDOR_BODY | {"name": vendor.name})
    assert list_names(client) == list_names(client, hidden=True) == duplicates.json["items"] == []
    assert client.get(f"/vendors/{vendor.id}").status_code == 404
    assert sum(item["vendorCount"] for item in client.get("/vendors/categories").json["items"]) == 0


def test_staff_list_hidden_vendors(client_for, staff):
    VendorFactory(creator=staff, hidden=True)

    assert list_names(client_for(staff), hidden=True) == ["Birch Plumbing"]


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_disabled_feature_is_refused(client, agent, method):
    update_record(agent.brokerage, vendors_enabled=False)

    assert client.open("/vendors", method=method, json=VENDOR_BODY).json["code"] == "feature_disabled"
