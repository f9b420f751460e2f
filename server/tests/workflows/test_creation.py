import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.deadlines.models import Deadline
from tests.listings.fakes import get_fake_mls, publish_listing
from tests.transactions.factories import TransactionFactory
from tests.transactions.queries import list_checklist_labels

TRANSACTION_INPUT = {"address": "4128 Linden Avenue", "side": "buyer", "priceCents": 492_500_00}


@pytest.fixture(autouse=True)
def _publish_listing(agent):
    publish_listing(
        agent,
        mls_number="6412087",
        address="4128 Linden Ave",
        city="Minneapolis",
        state_code="MN",
        list_price_cents=499_000_00,
        year_built=1926,
        list_agent_name="Dana Whitfield",
    )


def create_transaction(client, **values):
    return client.post("/transactions", json=TRANSACTION_INPUT | values)


def list_party_names(client, transaction):
    return [party["name"] for party in client.get(f"/transactions/{transaction['id']}/parties").json["items"]]


def test_created_transaction_appears_in_the_list(client):
    transaction = create_transaction(client).json

    assert client.get("/transactions").json["items"] == [transaction]


def test_create_never_overwrites_an_existing_id(client):
    response = create_transaction(client, id=str(TransactionFactory().id))

    assert (response.status_code, response.json["code"]) == (409, "already_exists")


def test_create_names_each_invalid_field(client):
    response = create_transaction(client, address=" ", priceCents=0, postalCode="554")

    assert response.json["fields"] == {
        "address": "This can’t be blank.",
        "priceCents": "Enter a price above $0.",
        "postalCode": "Enter a 5-digit ZIP code.",
    }


def test_listing_fills_unknown_values(client):
    transaction = create_transaction(client, mlsNumber="6412087").json

    assert (transaction["city"], transaction["yearBuilt"]) == ("Minneapolis", 1926)


def test_listing_never_overwrites_typed_values(client):
    transaction = create_transaction(client, mlsNumber="6412087", city="Edina").json

    assert (transaction["address"], transaction["city"], transaction["priceCents"]) == (
        "4128 Linden Avenue",
        "Edina",
        492_500_00,
    )


def test_listing_of_another_house_number_fills_nothing(client):
    transaction = create_transaction(client, mlsNumber="6412087", address="905 Alder Court").json

    assert (transaction["listingId"], transaction["yearBuilt"]) == (None, None)


def test_unreachable_mls_does_not_block_creation(client):
    get_fake_mls().is_available = False

    transaction = create_transaction(client, mlsNumber="6412087").json

    assert (transaction["mlsNumber"], transaction["listingId"]) == ("6412087", None)


@pytest.mark.parametrize(("side", "expected_names"), [("buyer", ["Dana Whitfield"]), ("seller", [])])
def test_listing_agent_is_a_contact_on_the_buyer_side_only(client, side, expected_names):
    transaction = create_transaction(client, mlsNumber="6412087", side=side).json

    assert list_party_names(client, transaction) == expected_names


def test_zip_code_sets_the_state_and_time_zone(client):
    transaction = create_transaction(client, postalCode="80205").json

    assert (transaction["stateCode"], transaction["timezone"]) == ("CO", "America/Denver")


def test_new_listing_gets_its_usual_tasks(client):
    create_transaction(client, side="seller")

    assert "Live on the MLS" in db.session.scalars(select(Deadline.title)).all()


def test_new_transaction_gets_the_time_of_sale_items_of_its_city(client):
    transaction = create_transaction(client, city="Saint Paul").json

    assert list_checklist_labels(client, transaction["id"]) == ["Truth-in-housing evaluation report"]
