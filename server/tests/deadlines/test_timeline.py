from dataclasses import replace
from datetime import UTC, date, datetime, time

import pytest
from sqlalchemy import select

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.listing_tasks import create_listing_tasks
from dormer.deadlines.models import Deadline, DeadlineAnchor, DeadlineType, match_open_deadlines
from dormer.deadlines.periods import CLOSING_DISCLOSURE_PERIOD
from dormer.deadlines.scheduling import get_local_date
from dormer.deadlines.timeline import (
    cancel_timeline,
    complete_timeline,
    create_timeline,
    move_timeline,
    set_deadline_date,
)
from dormer.deadlines.timeline_schemas import ContractDates, TimelineInput, TimelinePeriod
from tests.deadlines.factories import DeadlineFactory, OfficeCountingRuleFactory
from tests.factories import update_record
from tests.transactions.factories import TransactionFactory

TIMELINE_INPUT = TimelineInput(
    accepted_on=date(2027, 1, 11),
    close_date=date(2027, 2, 26),
    periods=[
        TimelinePeriod(deadline_type=DeadlineType.EARNEST_MONEY, day_count=3),
        TimelinePeriod(deadline_type=DeadlineType.INSPECTION, day_count=10),
        CLOSING_DISCLOSURE_PERIOD,
    ],
)
ORIGINAL_DUE_DATES = [
    ("Earnest money", "2027-01-14"),
    ("Inspection ends", "2027-01-21"),
    ("Closing Disclosure", "2027-02-23"),
    ("Closing", "2027-02-26"),
]
TWO_DAYS_LATER = ContractDates(accepted_on=date(2027, 1, 13), close_date=date(2027, 2, 26))
PREVIEW_BODY = {"acceptedOn": "2027-01-11", "closeDate": "2027-02-26"}


def list_open_due_dates(transaction):
    statement = select(Deadline).filter_by(transaction_id=transaction.id).where(match_open_deadlines())
    deadlines = db.session.scalars(statement.order_by(Deadline.due_at))
    return [(item.title, str(get_local_date(item.due_at, transaction.timezone))) for item in deadlines]


def get_deadline(title):
    return db.session.scalars(select(Deadline).filter_by(title=title)).one()


def post_preview(client, transaction, **body):
    return client.post(f"/transactions/{transaction.id}/timeline/preview", json=PREVIEW_BODY | body).json


def test_create_timeline_counts_each_period_and_adds_closing(transaction):
    create_timeline(transaction, TIMELINE_INPUT)

    assert list_open_due_dates(transaction) == ORIGINAL_DUE_DATES


def test_create_timeline_twice_changes_nothing(transaction):
    create_timeline(transaction, TIMELINE_INPUT)

    create_timeline(transaction, replace(TIMELINE_INPUT, accepted_on=date(2027, 1, 12)))

    assert list_open_due_dates(transaction) == ORIGINAL_DUE_DATES


def test_closing_time_is_in_the_zone_of_the_property(agent):
    transaction = TransactionFactory(owner=agent, state_code="CO", timezone="America/Denver")

    create_timeline(transaction, replace(TIMELINE_INPUT, closing_time=time(10)))

    assert get_deadline("Closing").due_at == datetime(2027, 2, 26, 17, tzinfo=UTC)


def test_delayed_closing_moves_only_what_counts_from_closing(transaction):
    create_timeline(transaction, TIMELINE_INPUT)

    move_timeline(transaction, ContractDates(accepted_on=date(2027, 1, 11), close_date=date(2027, 3, 11)))

    assert list_open_due_dates(transaction) == [
        ("Earnest money", "2027-01-14"),
        ("Inspection ends", "2027-01-21"),
        ("Closing Disclosure", "2027-03-08"),
        ("Closing", "2027-03-11"),
    ]


@pytest.mark.parametrize(
    "values", [{"manually_edited": True}, {"done_at": datetime(2027, 1, 11, tzinfo=UTC)}]
)
def test_move_skips_a_done_or_manually_edited_deadline(transaction, values):
    create_timeline(transaction, TIMELINE_INPUT)
    update_record(get_deadline("Inspection ends"), **values)

    move_timeline(transaction, TWO_DAYS_LATER)

    assert get_deadline("Inspection ends").due_at == datetime(2027, 1, 22, 5, 59, tzinfo=UTC)


def test_move_keeps_the_rule_of_the_signed_form(transaction):
    create_timeline(transaction, replace(TIMELINE_INPUT, form_override=CountingOverride(rolls_forward=True)))

    move_timeline(transaction, TWO_DAYS_LATER)

    assert ("Inspection ends", "2027-01-25") in list_open_due_dates(transaction)


def test_move_ignores_an_office_rule_made_after_acceptance(transaction, agent):
    create_timeline(transaction, TIMELINE_INPUT)
    OfficeCountingRuleFactory(office=agent.office, rolls_forward=True)

    move_timeline(transaction, TWO_DAYS_LATER)

    assert ("Inspection ends", "2027-01-23") in list_open_due_dates(transaction)


def test_amended_period_replaces_a_manually_edited_date(transaction):
    create_timeline(transaction, TIMELINE_INPUT)
    update_record(get_deadline("Inspection ends"), manually_edited=True)

    move_timeline(
        transaction, TIMELINE_INPUT, [TimelinePeriod(deadline_type=DeadlineType.INSPECTION, day_count=14)]
    )

    assert list_open_due_dates(transaction)[1:3] == [
        ("Inspection ends", "2027-01-25"),
        ("Closing Disclosure", "2027-02-23"),
    ]


def test_amendment_adds_a_period_that_the_timeline_lacks(transaction):
    create_timeline(transaction, TIMELINE_INPUT)

    move_timeline(
        transaction, TIMELINE_INPUT, [TimelinePeriod(deadline_type=DeadlineType.APPRAISAL, day_count=17)]
    )

    assert ("Appraisal", "2027-01-28") in list_open_due_dates(transaction)


def test_fixed_date_keeps_its_cutoff_through_a_later_move(transaction):
    create_timeline(transaction, TIMELINE_INPUT)
    set_deadline_date(transaction, get_deadline("Inspection ends"), date(2027, 1, 27), "Set by amendment 1.")

    move_timeline(transaction, TWO_DAYS_LATER)

    assert get_deadline("Inspection ends").due_at == datetime(2027, 1, 28, 5, 59, tzinfo=UTC)


def test_cancel_timeline_keeps_deadlines_outside_the_contract(transaction):
    DeadlineFactory(transaction=transaction)
    create_timeline(transaction, TIMELINE_INPUT)

    cancel_timeline(transaction)

    assert list_open_due_dates(transaction) == [("Order home warranty", "2027-01-22")]


def test_backup_contract_gets_a_new_timeline(transaction):
    create_timeline(transaction, TIMELINE_INPUT)
    update_record(get_deadline("Earnest money"), done_at=get_now())
    cancel_timeline(transaction)

    create_timeline(transaction, TIMELINE_INPUT)

    assert list_open_due_dates(transaction) == ORIGINAL_DUE_DATES


def test_closing_leaves_later_possession_open(agent):
    transaction = TransactionFactory(owner=agent, close_date=date(2027, 2, 26))
    possession = TimelinePeriod(
        deadline_type=DeadlineType.POSSESSION, day_count=5, anchor=DeadlineAnchor.CLOSING
    )
    create_timeline(transaction, replace(TIMELINE_INPUT, periods=[*TIMELINE_INPUT.periods, possession]))

    complete_timeline(transaction)

    assert list_open_due_dates(transaction) == [("Possession", "2027-03-03")]


def test_preview_writes_nothing(client, transaction):
    post_preview(client, transaction)

    assert list_open_due_dates(transaction) == []


def test_preview_lists_a_period_that_waits_for_a_document_last(client, transaction):
    period = {
        "deadlineType": "hoa_review",
        "dayCount": 10,
        "anchor": "document",
        "documentName": "HOA documents",
    }

    entry = post_preview(client, transaction, periods=[period])["entries"][-1]

    assert (entry["dueOn"], entry["explanation"]) == (
        None,
        "10 calendar days after receiving the HOA documents.",
    )


def test_preview_warns_of_a_deadline_after_closing(client, transaction):
    preview = post_preview(client, transaction, periods=[{"deadlineType": "financing", "dayCount": 50}])

    assert preview["entries"][-1]["warning"] == "This falls after closing."


def test_preview_warns_of_closing_on_a_weekend(client, transaction):
    preview = post_preview(client, transaction, closeDate="2027-02-27")

    assert preview["entries"][0]["warning"] == "Closing falls on a Saturday."


def test_preview_rejects_closing_before_acceptance(client, transaction):
    response = post_preview(client, transaction, closeDate="2027-01-10")

    assert response["fields"] == {"closeDate": "Closing can’t be before acceptance."}


def test_move_preview_shows_old_and_new_dates(client, transaction):
    create_timeline(transaction, TIMELINE_INPUT)
    update_record(get_deadline("Earnest money"), done_at=get_now())

    body = PREVIEW_BODY | {"acceptedOn": "2027-01-12"}
    preview = client.post(f"/transactions/{transaction.id}/timeline/move-preview", json=body).json

    assert [(entry["change"], entry["previousDueOn"], entry["dueOn"]) for entry in preview["entries"]] == [
        ("skipped_done", "2027-01-14", "2027-01-14"),
        ("moved", "2027-01-21", "2027-01-22"),
        ("unchanged", "2027-02-23", "2027-02-23"),
        ("unchanged", "2027-02-26", "2027-02-26"),
    ]


def test_texas_defaults_have_an_option_period_instead_of_inspection(client, agent):
    transaction = TransactionFactory(owner=agent, state_code="TX", year_built=2004)

    periods = client.get(f"/transactions/{transaction.id}/timeline/defaults").json["periods"]

    assert [(period["deadlineType"], period["dayCount"]) for period in periods if period["isUsual"]] == [
        ("earnest_money", 3),
        ("option_fee", 3),
        ("option", 10),
        ("appraisal", -3),
        ("financing", 25),
        ("closing_disclosure", -3),
        ("walkthrough", -1),
    ]


def test_new_listing_gets_its_usual_tasks_once(agent):
    transaction = TransactionFactory(owner=agent, side="seller")

    create_listing_tasks(transaction)
    create_listing_tasks(transaction)

    assert list_open_due_dates(transaction) == [
        ("Seller disclosures", "2027-01-14"),
        ("City inspection", "2027-01-16"),
        ("Photos", "2027-01-18"),
        ("Live on the MLS", "2027-01-21"),
        ("Weekly seller report", "2027-01-28"),
        ("Listing expires", "2027-07-10"),
    ]


def test_listing_on_the_market_gets_no_pre_market_tasks(agent):
    transaction = TransactionFactory(owner=agent, side="seller", on_market_on=date(2027, 1, 1))

    create_listing_tasks(transaction)

    assert list_open_due_dates(transaction) == [
        ("Weekly seller report", "2027-01-18"),
        ("Listing expires", "2027-06-30"),
    ]


def test_buyer_side_gets_no_listing_tasks(transaction):
    create_listing_tasks(transaction)

    assert list_open_due_dates(transaction) == []
