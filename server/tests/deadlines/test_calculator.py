from datetime import time

import pytest

from tests.deadlines.factories import OfficeCountingRuleFactory


@pytest.fixture
def calculate(client):
    def post_calculation(state_code, deadline_type, anchor_on, day_count, **options):
        body = {
            "stateCode": state_code,
            "deadlineType": deadline_type,
            "anchorOn": anchor_on,
            "dayCount": day_count,
        }
        return client.post("/deadlines/calculate", json=body | options).json

    return post_calculation


@pytest.mark.parametrize(
    ("state_code", "deadline_type", "anchor_on", "day_count", "expected_due_on"),
    [
        ("TX", "option", "2014-07-01", 10, "2014-07-11"),
        ("TX", "option", "2026-10-21", 10, "2026-10-31"),
        ("TX", "earnest_money", "2026-10-21", 3, "2026-10-26"),
        ("FL", "earnest_money", "2013-02-04", 3, "2013-02-07"),
        ("WA", "inspection", "2027-03-01", 5, "2027-03-08"),
        ("CO", "inspection", "2027-03-03", 3, "2027-03-06"),
        ("MN", "closing_disclosure", "2027-03-11", -3, "2027-03-08"),
    ],
)
def test_published_examples(calculate, state_code, deadline_type, anchor_on, day_count, expected_due_on):
    assert calculate(state_code, deadline_type, anchor_on, day_count)["dueOn"] == expected_due_on


@pytest.mark.parametrize(
    ("state_code", "deadline_type", "anchor_on", "day_count", "expected_due_on"),
    [
        pytest.param("MN", "inspection", "2027-03-03", 3, "2027-03-06", id="default Saturday stays"),
        pytest.param("TX", "earnest_money", "2026-10-09", 3, "2026-10-12", id="Texas Columbus Day"),
        pytest.param("TX", "option_fee", "2026-11-23", 3, "2026-11-30", id="Texas Thanksgiving Friday"),
        pytest.param("TX", "earnest_money", "2027-02-27", 3, "2027-03-02", id="Texas Independence Day"),
        pytest.param("TX", "earnest_money", "2026-06-30", 3, "2026-07-03", id="Texas observed holiday"),
        pytest.param("FL", "inspection", "2027-01-06", 10, "2027-01-19", id="Florida weekend and holiday"),
        pytest.param("FL", "offer_expiry", "2027-03-03", 3, "2027-03-06", id="Florida time to accept"),
        pytest.param("FL", "walkthrough", "2027-03-08", -1, "2027-03-07", id="backward count stays"),
        pytest.param("WA", "inspection", "2027-03-01", 6, "2027-03-08", id="Washington calendar days"),
        pytest.param("WA", "inspection", "2026-11-24", 2, "2026-11-30", id="Washington Thanksgiving Friday"),
        pytest.param("WA", "possession", "2027-03-04", 2, "2027-03-06", id="Washington possession"),
        pytest.param("CA", "earnest_money", "2027-03-04", 3, "2027-03-09", id="California deposit"),
        pytest.param("CA", "inspection", "2027-03-03", 17, "2027-03-20", id="California contingency"),
        pytest.param("CA", "seller_disclosures", "2027-03-06", 7, "2027-03-15", id="California required act"),
        pytest.param("MN", "closing_disclosure", "2027-03-09", -3, "2027-03-05", id="disclosure Saturday"),
        pytest.param("TX", "closing_disclosure", "2026-10-14", -3, "2026-10-09", id="disclosure holiday"),
    ],
)
def test_state_presets(calculate, state_code, deadline_type, anchor_on, day_count, expected_due_on):
    assert calculate(state_code, deadline_type, anchor_on, day_count)["dueOn"] == expected_due_on


@pytest.mark.parametrize(
    ("state_code", "deadline_type", "anchor_on", "expected_due_at"),
    [
        ("TX", "option", "2026-10-21", "2026-10-31T22:00:00+00:00"),
        ("TX", "option", "2026-10-22", "2026-11-01T23:00:00+00:00"),
        ("WA", "inspection", "2027-03-01", "2027-03-12T05:00:00+00:00"),
        ("CO", "inspection", "2027-03-01", "2027-03-12T06:59:00+00:00"),
    ],
)
def test_cutoff_is_in_the_local_time_of_the_state(
    calculate, state_code, deadline_type, anchor_on, expected_due_at
):
    assert calculate(state_code, deadline_type, anchor_on, 10)["dueAt"] == expected_due_at


def test_checked_colorado_box_rolls_a_saturday_forward(calculate):
    due_date = calculate("CO", "inspection", "2027-03-03", 3, formOverride={"rollsForward": True})

    assert due_date["dueOn"] == "2027-03-08"


@pytest.mark.parametrize(
    ("deadline_type", "expected_due_at"),
    [("inspection", "2027-03-05T00:00:00+00:00"), ("earnest_money", "2027-03-05T06:59:00+00:00")],
)
def test_stated_colorado_time_covers_only_contingencies(calculate, deadline_type, expected_due_at):
    due_date = calculate("CO", deadline_type, "2027-03-01", 3, formOverride={"endTime": "17:00"})

    assert due_date["dueAt"] == expected_due_at


def test_explanation_states_how_the_date_was_counted(calculate):
    assert calculate("TX", "earnest_money", "2026-10-21", 3)["explanation"] == (
        "3 calendar days after Wednesday, October 21, 2026. "
        "The last day is a Saturday, so it moves to Monday."
    )


def test_office_override_replaces_the_preset(calculate, agent):
    OfficeCountingRuleFactory(office=agent.office, rolls_forward=True, end_time=time(17))

    assert calculate("MN", "inspection", "2027-03-03", 3)["dueAt"] == "2027-03-08T23:00:00+00:00"


def test_office_override_applies_only_to_its_state(calculate, agent):
    OfficeCountingRuleFactory(office=agent.office, rolls_forward=True)

    assert calculate("WI", "inspection", "2027-03-03", 3)["dueOn"] == "2027-03-06"


def test_signed_form_replaces_the_office_override(calculate, agent):
    OfficeCountingRuleFactory(office=agent.office, rolls_forward=True)

    due_date = calculate("MN", "inspection", "2027-03-03", 3, formOverride={"rollsForward": False})

    assert due_date["dueOn"] == "2027-03-06"


def test_office_override_cannot_extend_the_texas_option_period(calculate, agent):
    OfficeCountingRuleFactory(office=agent.office, state_code="TX", rolls_forward=True, end_time=time(23))

    assert calculate("TX", "option", "2026-10-21", 10)["dueAt"] == "2026-10-31T22:00:00+00:00"


def test_calculate_names_each_invalid_field(calculate):
    assert calculate("ZZ", "inspection", "2027-03-03", 10_000)["fields"] == {
        "stateCode": "Enter a two-letter state, like MN.",
        "dayCount": "Enter at most 730 days.",
    }
