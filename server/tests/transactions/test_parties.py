from dormer.core.clock import get_now
from dormer.transactions.models import PartyRole
from dormer.transactions.parties import add_party_if_missing, list_parties
from dormer.transactions.schemas import PartyInput
from tests.transactions.factories import PartyFactory, TransactionFactory
from tests.transactions.queries import list_activity_summaries


def list_earlier_contact_names(client, **query):
    return [item["name"] for item in client.get("/earlier-contacts", query_string=query).json["items"]]


def test_create_party_normalizes_phone_and_email(client, agent):
    transaction = TransactionFactory(owner=agent)
    body = {"role": "lender", "name": "Ana Ruiz", "phone": "(612) 555-0142", "email": "Ana@Bank.example"}

    party = client.post(f"/transactions/{transaction.id}/parties", json=body).json

    assert (party["phone"], party["email"]) == ("+16125550142", "ana@bank.example")


def test_create_party_rejects_a_short_phone_number(client, agent):
    transaction = TransactionFactory(owner=agent)

    response = client.post(
        f"/transactions/{transaction.id}/parties", json={"role": "buyer", "name": "Ana", "phone": "555"}
    )

    assert response.json["fields"] == {"phone": "Enter a 10-digit number"}


def test_parties_are_listed_in_role_order(client, agent):
    transaction = TransactionFactory(owner=agent)
    PartyFactory(transaction=transaction, role="lender", name="Ana Ruiz")
    PartyFactory(transaction=transaction, role="buyer", name="Zoe Park")

    items = client.get(f"/transactions/{transaction.id}/parties").json["items"]

    assert [item["name"] for item in items] == ["Zoe Park", "Ana Ruiz"]


def test_renaming_a_party_records_both_names(client, agent):
    party = PartyFactory(transaction__owner=agent, name="Jordan Reys")

    client.put(f"/parties/{party.id}", json={"role": "buyer", "name": "Jordan Reyes"})

    assert list_activity_summaries(client, party.transaction_id) == ["Renamed Jordan Reys to Jordan Reyes"]


def test_saving_an_unchanged_party_records_no_activity(client, agent):
    party = PartyFactory(transaction__owner=agent)

    client.put(f"/parties/{party.id}", json={"role": "buyer", "name": "Jordan Reyes"})

    assert list_activity_summaries(client, party.transaction_id) == []


def test_deleted_party_leaves_the_list(client, agent):
    party = PartyFactory(transaction__owner=agent)

    client.delete(f"/parties/{party.id}")

    assert client.get(f"/transactions/{party.transaction_id}/parties").json["items"] == []


def test_add_party_if_missing_fills_only_empty_fields(agent):
    transaction = TransactionFactory(owner=agent)
    PartyFactory(transaction=transaction, email="typed@example.com")
    party_input = PartyInput(
        role=PartyRole.BUYER, name="jordan reyes", email="other@example.com", phone="+16125550142"
    )

    add_party_if_missing(transaction, agent, party_input)

    assert [(party.email, party.phone) for party in list_parties(transaction)] == [
        ("typed@example.com", "+16125550142")
    ]


def test_earlier_contacts_lists_a_repeated_contact_once(client, agent):
    PartyFactory.create_batch(2, transaction__owner=agent, role="lender", name="Ana Ruiz")

    assert list_earlier_contact_names(client) == ["Ana Ruiz"]


def test_earlier_contacts_matches_the_company(client, agent):
    PartyFactory(transaction__owner=agent, name="Ana Ruiz", company="Harbor Mortgage")
    PartyFactory(transaction__owner=agent, name="Zoe Park")

    assert list_earlier_contact_names(client, search="harbor") == ["Ana Ruiz"]


def test_earlier_contacts_excludes_colleagues_and_archived_transactions(client, agent, colleague):
    PartyFactory(transaction__owner=colleague)
    PartyFactory(transaction__owner=agent, transaction__archived_at=get_now())

    assert list_earlier_contact_names(client) == []
