"""What a contract that an admin mapped reports about the terms that it cannot print."""

from uuid import uuid4

import pytest

from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.assignments import AssignedValue, FieldAssignment, build_field_map
from dormer.forms.evaluation import MappedForm, evaluate_forms

TWO_BUYERS = {"buyer_names": "Ana and Bo", "buyer_1_name": "Ana", "buyer_2_name": "Bo"}


def list_problems(mapped_value_names, values, printed_term_keys=()):
    purpose = FormPurpose.PURCHASE_CONTRACT
    assignments = [
        FieldAssignment(field_id=f"1:1,{index}", value=AssignedValue(name=name))
        for index, name in enumerate(mapped_value_names)
    ]
    field_map = build_field_map(uuid4(), purpose, assignments, printed_term_keys)
    form = MappedForm(title="Form", purpose=purpose, applicability=FormApplicability(), field_map=field_map)
    problems = evaluate_forms([form], values, {}, {}).problems
    return [(problem.subject, problem.is_blocking) for problem in problems]


@pytest.mark.parametrize(
    ("mapped_value_name", "values", "expected_subject"),
    [
        ("buyer_1_name", TWO_BUYERS, "buyer_2_name"),
        ("escalation_cap", {"escalation_cap": "9.00", "escalation_increment": "1.00"}, "escalation_cap"),
        ("financing_type", {"financing_type": "fha", "loan_amount": "9.00"}, "loan_amount"),
        (
            "compensation_percent",
            {"compensation_percent": "2.5", "compensation_payer": "buyer"},
            "compensation_payer",
        ),
    ],
)
def test_term_that_is_printed_only_in_part_blocks(mapped_value_name, values, expected_subject):
    assert list_problems([mapped_value_name], values) == [(expected_subject, True)]


def test_one_field_can_name_both_buyers():
    assert list_problems(["buyer_names"], TWO_BUYERS) == []


def test_seller_paid_compensation_needs_no_field_for_its_payer():
    values = {"compensation_percent": "2.5", "compensation_payer": "seller"}

    assert list_problems(["compensation_percent"], values) == []


def test_day_count_that_only_the_wording_covers_is_a_warning():
    assert list_problems([], {"inspection_days": "15"}, ["inspection"]) == [("inspection_days", False)]


def test_waiver_of_a_contingency_in_the_wording_is_a_warning():
    assert list_problems([], {"inspection_choice": "waived"}, ["inspection"]) == [
        ("inspection_choice", False)
    ]
