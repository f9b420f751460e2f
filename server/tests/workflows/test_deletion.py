from sqlalchemy import func, select

from dormer.core.database import db
from dormer.transactions.models import Transaction
from tests.deadlines.factories import DeadlineFactory
from tests.documents.factories import TransactionDocumentFactory
from tests.time_of_sale.factories import TimeOfSaleItemFactory
from tests.transactions.factories import PartyFactory, TransactionFactory


def test_delete_removes_a_transaction_with_its_records(client, agent):
    transaction = TransactionFactory(owner=agent)
    for factory in (PartyFactory, DeadlineFactory, TransactionDocumentFactory, TimeOfSaleItemFactory):
        factory(transaction=transaction)

    client.delete(f"/transactions/{transaction.id}")

    assert db.session.scalar(select(func.count(Transaction.id))) == 0


def test_every_reference_to_a_transaction_allows_its_deletion(app):
    blocking_columns = [
        str(foreign_key.parent)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(Transaction.__table__) and foreign_key.ondelete is None
    ]

    assert blocking_columns == []


def test_delete_archives_a_transaction_that_requires_retention(client, client_for, agent, admin):
    transaction = TransactionFactory(owner=agent, requires_retention=True)

    client.delete(f"/transactions/{transaction.id}")

    assert client.get(f"/transactions/{transaction.id}").status_code == 404
    assert client_for(admin).get("/archived-transactions").json["items"][0]["id"] == str(transaction.id)


def test_contract_makes_a_transaction_require_retention(client, agent):
    transaction = TransactionFactory(owner=agent)

    response = client.post(
        f"/transactions/{transaction.id}/contract",
        json={"acceptedOn": "2027-01-04", "closeDate": "2027-02-26"},
    )

    assert response.json["requiresRetention"] is True


def test_restored_transaction_returns_to_its_agent(client, client_for, agent, admin):
    transaction = TransactionFactory(owner=agent, requires_retention=True)
    client.delete(f"/transactions/{transaction.id}")

    client_for(admin).post(f"/archived-transactions/{transaction.id}/restore")

    assert client.get(f"/transactions/{transaction.id}").status_code == 200
