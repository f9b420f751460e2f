from datetime import date
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.deadlines.models import Deadline, match_open_deadlines
from dormer.workflows.signals import contract_ended
from tests.time_of_sale.factories import TimeOfSaleItemFactory
from tests.transactions.factories import TransactionFactory
from tests.transactions.queries import list_activity_summaries

CONTRACT_INPUT = {
    "acceptedOn": "2027-01-04",
    "closeDate": "2027-02-26",
    "priceCents": 501_000_00,
    "periods": [{"deadlineType": "inspection", "dayCount": 10}],
}


@pytest.fixture
def transaction(agent):
    return TransactionFactory(owner=agent, city="Edina")


@pytest.fixture
def mark_under_contract(client, transaction):
    return lambda **values: client.post(
        f"/transactions/{transaction.id}/contract", json=CONTRACT_INPUT | values
    )


@pytest.fixture
def change_status(client, transaction):
    return lambda status, **values: client.put(
        f"/transactions/{transaction.id}/status", json={"status": status} | values
    )


def list_open_due_dates():
    statement = select(Deadline.due_at).where(match_open_deadlines()).order_by(Deadline.due_at)
    return [due_at.astimezone(ZoneInfo("America/Chicago")).date() for due_at in db.session.scalars(statement)]


def test_contract_sets_status_dates_and_price(mark_under_contract):
    overview = mark_under_contract().json

    assert [overview[name] for name in ("status", "acceptedOn", "closeDate", "priceCents")] == [
        "under_contract",
        "2027-01-04",
        "2027-02-26",
        501_000_00,
    ]


def test_marking_under_contract_twice_creates_one_timeline(mark_under_contract):
    mark_under_contract()

    assert mark_under_contract().status_code == 200
    assert list_open_due_dates() == [date(2027, 1, 14), date(2027, 2, 26)]


def test_second_contract_with_other_dates_is_refused(mark_under_contract):
    mark_under_contract()

    assert mark_under_contract(closeDate="2027-03-01").json["code"] == "already_under_contract"


def test_moving_dates_moves_the_dependent_deadlines(client, transaction, mark_under_contract):
    mark_under_contract()

    client.put(
        f"/transactions/{transaction.id}/contract-dates",
        json={"acceptedOn": "2027-01-05", "closeDate": "2027-03-05"},
    )

    assert list_open_due_dates() == [date(2027, 1, 15), date(2027, 3, 5)]


@pytest.mark.parametrize("status", ["under_contract", "closed"])
def test_status_that_needs_a_contract_is_refused_without_one(change_status, status):
    assert change_status(status).json["code"] == "invalid_transaction_status"


def test_return_to_active_clears_the_dates_and_restores_the_price(mark_under_contract, change_status):
    mark_under_contract()

    overview = change_status("listing").json

    assert (overview["acceptedOn"], overview["closeDate"], overview["priceCents"]) == (None, None, 492_500_00)


@pytest.mark.parametrize("status", ["listing", "cancelled", "closed"])
def test_leaving_a_contract_leaves_no_open_deadline(mark_under_contract, change_status, status):
    mark_under_contract()

    change_status(status)

    assert list_open_due_dates() == []


def test_ending_a_contract_signals_before_the_dates_are_cleared(mark_under_contract, change_status):
    mark_under_contract()
    close_dates = []

    with contract_ended.connected_to(lambda transaction: close_dates.append(transaction.close_date)):
        change_status("listing")

    assert close_dates == [date(2027, 2, 26)]


def test_closing_records_the_actual_date(mark_under_contract, change_status):
    mark_under_contract()

    assert change_status("closed", closedOn="2027-01-08").json["closeDate"] == "2027-01-08"


@pytest.mark.parametrize("closed_on", ["2027-01-03", "2027-01-12"])
def test_closing_before_acceptance_or_after_today_is_refused(mark_under_contract, change_status, closed_on):
    mark_under_contract()

    assert list(change_status("closed", closedOn=closed_on).json["fields"]) == ["closedOn"]


def test_closing_with_a_required_item_open_changes_nothing(transaction, mark_under_contract, change_status):
    mark_under_contract()
    TimeOfSaleItemFactory(transaction=transaction)

    assert change_status("closed").json["code"] == "required_items_open"
    assert list_open_due_dates() == [date(2027, 1, 14), date(2027, 2, 26)]


def test_confirmed_closing_records_the_open_items(client, transaction, mark_under_contract, change_status):
    mark_under_contract()
    TimeOfSaleItemFactory(transaction=transaction)

    change_status("closed", allowsOpenItems=True)

    assert list_activity_summaries(client, transaction.id)[0] == (
        "Closed the transaction on Monday, January 11, 2027, with items open: Smoke certificate"
    )


def test_optional_and_waived_items_do_not_block_closing(transaction, mark_under_contract, change_status):
    mark_under_contract()
    TimeOfSaleItemFactory(transaction=transaction, required=False)
    TimeOfSaleItemFactory(transaction=transaction, status="waived")

    assert change_status("closed").status_code == 200


def test_expired_certificate_blocks_closing(transaction, mark_under_contract, change_status):
    mark_under_contract()
    TimeOfSaleItemFactory(
        transaction=transaction, status="done", valid_day_count=60, issued_on=date(2026, 11, 1)
    )

    assert change_status("closed").json["code"] == "required_items_open"
