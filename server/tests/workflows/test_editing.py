from datetime import date, timedelta

import pytest

from dormer.core.database import db
from dormer.transactions.retention import mark_for_retention
from tests.listings.fakes import get_fake_mls, publish_listing
from tests.transactions.factories import TransactionFactory
from tests.transactions.queries import list_activity_summaries, list_checklist_labels


@pytest.fixture
def edit(client, clock):
    """`edit(base, **values)` patches the transaction a second later, based on the response body `base`."""

    def edit_transaction(base, **values):
        clock.shift(timedelta(seconds=1))
        return client.patch(f"/transactions/{base['id']}", json={"updatedAt": base["updatedAt"]} | values)

    return edit_transaction


@pytest.fixture
def create(client, agent):
    def create_transaction(**values):
        transaction = TransactionFactory(owner=agent, address="4128 Linden Avenue", **values)
        return client.get(f"/transactions/{transaction.id}").json

    return create_transaction


def test_edit_records_the_old_and_new_price(client, create, edit):
    transaction = create()

    edit(transaction, priceCents=485_000_00)

    assert list_activity_summaries(client, transaction["id"]) == [
        "Changed the price from $492,500 to $485,000"
    ]


def test_edit_based_on_an_old_version_keeps_the_servers_value(client, create, edit):
    transaction = create()
    edit(transaction, priceCents=485_000_00)

    response = edit(transaction, priceCents=470_000_00)

    assert (response.status_code, response.json["code"]) == (409, "edit_conflict")
    assert client.get(f"/transactions/{transaction['id']}").json["priceCents"] == 485_000_00


def test_consecutive_edits_do_not_conflict(create, edit):
    edited_transaction = edit(create(), priceCents=485_000_00).json

    assert edit(edited_transaction, city="Edina").status_code == 200


def test_marking_for_retention_does_not_conflict_with_an_edit(create, edit, clock):
    transaction = create()
    clock.shift(timedelta(seconds=1))
    mark_for_retention(transaction["id"])
    db.session.commit()

    assert edit(transaction, city="Edina").status_code == 200


def test_adding_a_contact_does_not_conflict_with_an_edit(client, create, edit, clock):
    transaction = create()
    clock.shift(timedelta(seconds=1))
    client.post(f"/transactions/{transaction['id']}/parties", json={"role": "buyer", "name": "Jordan Reyes"})

    assert edit(transaction, city="Edina").status_code == 200


def test_changing_the_zip_code_replaces_the_county_that_it_implied(create, edit):
    transaction = create(postal_code="55410", county="Hennepin")

    assert edit(transaction, postalCode="55105").json["county"] == "Ramsey"


def test_changing_the_state_changes_the_time_zone(create, edit):
    assert edit(create(), stateCode="WA").json["timezone"] == "America/Los_Angeles"


@pytest.mark.parametrize(
    ("name", "value"), [("stateCode", "OK"), ("side", "seller"), ("postalCode", "79901")]
)
def test_contract_rejects_a_change_that_would_alter_its_deadlines(create, edit, name, value):
    transaction = create(status="under_contract", accepted_on=date(2027, 1, 4), state_code="TX")

    assert list(edit(transaction, **{name: value}).json["fields"]) == [name]


def test_changing_the_city_replaces_untouched_time_of_sale_items(client, create, edit):
    transaction = edit(create(city="Edina"), city="Minneapolis").json

    edit(transaction, city="Oakland", stateCode="CA")

    assert list_checklist_labels(client, transaction["id"]) == ["Sewer lateral certificate"]


def test_changing_the_mls_number_replaces_listing_facts_and_keeps_typed_ones(agent, create, edit):
    publish_listing(
        agent, mls_number="1000001", address="4128 Linden Avenue", year_built=1926, bedroom_count=3
    )
    publish_listing(
        agent, mls_number="1000002", address="4128 Linden Avenue", year_built=1999, bedroom_count=2
    )
    transaction = edit(create(bedroom_count=5), mlsNumber="1000001").json

    edited_transaction = edit(transaction, mlsNumber="1000002").json

    assert (edited_transaction["yearBuilt"], edited_transaction["bedroomCount"]) == (1999, 5)


def test_sending_the_same_mls_number_retries_a_failed_lookup(agent, create, edit):
    publish_listing(agent, mls_number="1000001", address="4128 Linden Avenue", year_built=1926)
    get_fake_mls().is_available = False
    transaction = edit(create(), mlsNumber="1000001").json
    get_fake_mls().is_available = True

    assert edit(transaction, mlsNumber="1000001").json["yearBuilt"] == 1926
