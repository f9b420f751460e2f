from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.time_of_sale.service import add_pending_document_item, apply_rules, complete_pending_document_item
from tests.deadlines.factories import DeadlineFactory
from tests.documents.factories import TransactionDocumentFactory
from tests.time_of_sale.factories import TimeOfSaleItemFactory
from tests.transactions.factories import TransactionFactory
from tests.transactions.queries import list_activity_summaries, list_checklist_items, list_checklist_labels


@pytest.fixture
def transaction(agent):
    return TransactionFactory(owner=agent, city="Edina", close_date=date(2027, 2, 26))


def update_item(client, item, **values):
    return client.patch(f"/time-of-sale-items/{item.id}", json=values)


def test_added_item_is_due_by_the_closing_date(client, transaction):
    response = client.post(f"/transactions/{transaction.id}/time-of-sale-items", json={"label": "Radon test"})

    assert [(item["label"], item["dueOn"]) for item in response.json["items"]] == [
        ("Radon test", "2027-02-26")
    ]


def test_option_item_is_due_three_days_before_the_option_period_ends(client, transaction):
    option_end = datetime(2027, 1, 21, 23, tzinfo=UTC)
    DeadlineFactory(transaction=transaction, deadline_type="option", due_at=option_end)
    TimeOfSaleItemFactory(transaction=transaction, milestone="before_option_end")

    assert list_checklist_items(client, transaction.id)[0]["dueOn"] == "2027-01-18"


def test_waiving_an_item_is_recorded(client, transaction):
    update_item(client, TimeOfSaleItemFactory(transaction=transaction), status="waived")

    assert list_activity_summaries(client, transaction.id) == ["Waived “Smoke certificate”"]


def test_completing_an_expiring_item_needs_its_issue_date(client, transaction):
    item = TimeOfSaleItemFactory(transaction=transaction, valid_day_count=60)

    assert list(update_item(client, item, status="done").json["fields"]) == ["issuedOn"]


@pytest.mark.parametrize(("issued_on", "expected"), [("2026-12-27", True), ("2026-12-28", False)])
def test_certificate_must_be_valid_on_the_closing_date(client, transaction, issued_on, expected):
    item = TimeOfSaleItemFactory(transaction=transaction, valid_day_count=60)

    response = update_item(client, item, status="done", issuedOn=issued_on)

    assert response.json["items"][0]["expiresBeforeClosing"] is expected


def test_item_shows_its_attached_document(client, transaction):
    document = TransactionDocumentFactory(transaction=transaction, name="Fire marshal letter")

    response = update_item(client, TimeOfSaleItemFactory(transaction=transaction), documentId=document.id)

    assert response.json["items"][0]["documentName"] == "Fire marshal letter"


def test_item_refuses_a_document_of_another_transaction(client, agent, transaction):
    document = TransactionDocumentFactory(transaction__owner=agent)

    response = update_item(client, TimeOfSaleItemFactory(transaction=transaction), documentId=document.id)

    assert response.status_code == 404


def test_item_hides_an_archived_document(client, transaction):
    document = TransactionDocumentFactory(transaction=transaction, archived_at=get_now())
    TimeOfSaleItemFactory(transaction=transaction, document_id=document.id)

    assert list_checklist_items(client, transaction.id)[0]["documentId"] is None


def test_added_item_can_be_deleted(client, transaction):
    item = TimeOfSaleItemFactory(transaction=transaction)

    assert client.delete(f"/time-of-sale-items/{item.id}").json["items"] == []


def test_rule_item_cannot_be_deleted(client, transaction):
    item = TimeOfSaleItemFactory(transaction=transaction, rule_id=uuid4())

    assert client.delete(f"/time-of-sale-items/{item.id}").json["code"] == "item_required_by_rule"


def test_completed_item_stays_when_its_rule_no_longer_applies(client, transaction):
    TimeOfSaleItemFactory(transaction=transaction, rule_id=uuid4(), status="done")

    apply_rules(transaction)
    db.session.commit()

    assert list_checklist_labels(client, transaction.id) == ["Smoke certificate"]


def test_pending_document_item_is_added_once(client, agent, transaction):
    add_pending_document_item(transaction, agent, "Lead disclosure")
    add_pending_document_item(transaction, agent, "Lead disclosure")
    db.session.commit()

    assert list_checklist_labels(client, transaction.id) == ["Lead disclosure"]


def test_pending_document_item_is_completed_by_label(client, agent, transaction):
    add_pending_document_item(transaction, agent, "Lead disclosure")

    complete_pending_document_item(transaction, agent, "Lead disclosure")
    db.session.commit()

    assert list_checklist_items(client, transaction.id)[0]["status"] == "done"
