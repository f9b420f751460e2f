import pytest

from dormer.forms.applicability import FormApplicability, FormPurpose, is_applicable
from dormer.forms.evaluation import MappedForm, evaluate_forms
from dormer.forms.field_maps import FieldMap, MapCheck, TextBinding
from dormer.forms.questions import AnswerType, Question

DAYS_QUESTION = Question(key="survey_days", label="Days for the survey", type=AnswerType.DAYS, default="10")
DAYS_BINDING = TextBinding(fields="1:1,1", text="{survey_days} days", otherwise="N/A")


def build_form(purpose=FormPurpose.ADDENDUM, **map_parts):
    return MappedForm(
        title="Form", purpose=purpose, applicability=FormApplicability(), field_map=FieldMap(**map_parts)
    )


def print_texts(form, values=None, answers=None, office_defaults=None):
    evaluation = evaluate_forms([form], values or {}, answers or {}, office_defaults or {})
    return [field_text.text for field_text in evaluation.contents[0].texts]


def list_problems(forms, values=None, answers=None):
    problems = evaluate_forms(forms, values or {}, answers or {}, {}).problems
    return [(problem.code, problem.subject) for problem in problems]


@pytest.mark.parametrize(
    ("answers", "office_defaults", "expected_text"),
    [
        ({}, {}, "10 days"),
        ({}, {"survey_days": "12"}, "12 days"),
        ({"survey_days": "5"}, {"survey_days": "12"}, "5 days"),
        ({"survey_days": ""}, {"survey_days": "12"}, "N/A"),
    ],
)
def test_answer_overrides_the_office_which_overrides_the_map(answers, office_defaults, expected_text):
    form = build_form(questions=[DAYS_QUESTION], texts=[DAYS_BINDING])

    assert print_texts(form, {}, answers, office_defaults) == [expected_text]


def test_office_default_does_not_answer_a_fact_about_one_offer():
    question = Question(key="has_funds", label="Funds?", type=AnswerType.YES_NO, allows_office_default=False)

    evaluation = evaluate_forms([build_form(questions=[question])], {}, {}, {"has_funds": "yes"})

    assert [problem.code for problem in evaluation.problems] == ["form_question_unanswered"]


def test_answer_to_a_question_that_no_longer_applies_is_not_printed():
    question = Question(key="survey_days", label="Days", type=AnswerType.DAYS, when=["has_well=yes"])
    form = build_form(questions=[question], texts=[DAYS_BINDING])

    assert print_texts(form, {"has_well": "no"}, {"survey_days": "5"}) == ["N/A"]


def test_answer_cannot_replace_a_value():
    form = build_form(texts=[TextBinding(fields="1:1,1", text="{price}")])

    assert print_texts(form, {"price": "500,000.00"}, {"price": "1.00"}) == ["500,000.00"]


def test_braces_in_a_value_stay_text():
    form = build_form(texts=[TextBinding(fields="1:1,1", text="{additional_terms}")])

    assert print_texts(form, {"additional_terms": "{price}", "price": "1.00"}) == ["{price}"]


def test_template_adds_day_counts():
    form = build_form(
        questions=[DAYS_QUESTION], texts=[TextBinding(fields="1:1,1", text="{title_days+survey_days}")]
    )

    assert print_texts(form, {"title_days": "7"}) == ["17"]


@pytest.mark.parametrize(
    ("answer_type", "answer", "expected_text"),
    [("amount", "150050", "1,500.50"), ("percent", "1000", "10"), ("date", "2027-02-01", "February 1, 2027")],
)
def test_answers_print_in_the_form_style(answer_type, answer, expected_text):
    question = Question(key="item", label="Item", type=AnswerType(answer_type))
    form = build_form(questions=[question], texts=[TextBinding(fields="1:1,1", text="{item}")])

    assert print_texts(form, {}, {"item": answer}) == [expected_text]


@pytest.mark.parametrize(
    ("answer_type", "answer"),
    [
        ("days", "0"),
        ("days", "366"),
        ("days", "²"),
        ("amount", "$5"),
        ("date", "2027-02-30"),
        ("yes_no", "yes,no"),
    ],
)
def test_invalid_answer_is_a_problem(answer_type, answer):
    form = build_form(questions=[Question(key="item", label="Item", type=AnswerType(answer_type))])

    assert list_problems([form], {}, {"item": answer}) == [("form_answer_invalid", "item")]


@pytest.mark.parametrize(("title_days", "expected_count"), [("9", 1), ("10", 0)])
def test_check_compares_day_counts_as_numbers(title_days, expected_count):
    check = MapCheck(subject="survey_days", when=["survey_days>title_days"], message="Too late.")
    form = build_form(questions=[DAYS_QUESTION], checks=[check])

    assert len(list_problems([form], {"title_days": title_days})) == expected_count


def test_text_that_the_font_cannot_draw_is_a_problem():
    form = build_form(texts=[TextBinding(fields="1:1,1", text="{buyer_names}")])

    assert list_problems([form], {"buyer_names": "王 Wei"}) == [("form_text_unprintable", "buyer_names")]


def test_term_without_a_field_names_the_missing_form():
    contract = build_form(FormPurpose.PURCHASE_CONTRACT, missing_forms={"escalation": "the escalation rider"})

    (problem,) = evaluate_forms([contract], {"escalation_cap": "505,000.00"}, {}, {}).problems

    assert problem.message.startswith(
        "The form can’t state the escalation clause. That needs the escalation rider."
    )


def test_addendum_states_a_term_for_the_contract():
    addendum = build_form(texts=[TextBinding(fields="1:1,1", text="{escalation_cap}")])

    assert (
        list_problems([build_form(FormPurpose.PURCHASE_CONTRACT), addendum], {"escalation_cap": "1.00"}) == []
    )


def test_field_whose_condition_fails_does_not_state_its_term():
    binding = TextBinding(fields="1:1,1", text="{escalation_cap}", when=["has_well=yes"], otherwise="N/A")
    contract = build_form(FormPurpose.PURCHASE_CONTRACT, texts=[binding])

    assert list_problems([contract], {"escalation_cap": "1.00"}) == [("form_missing", "escalation_cap")]


@pytest.mark.parametrize(
    ("conditions", "values", "is_expected"),
    [
        ({"state_codes": ["TX"]}, {"state_code": "TX"}, True),
        ({"state_codes": ["TX"]}, {"state_code": "CO"}, False),
        ({"property_types": ["single_family"]}, {"property_type": "condominium"}, False),
        ({"financing_types": ["fha", "va"]}, {"financing_type": "va"}, True),
        ({"financing_types": ["fha", "va"]}, {"financing_type": "cash"}, False),
        ({"has_hoa": True}, {"has_hoa": "yes"}, True),
        ({"has_hoa": True}, {"has_hoa": "no"}, False),
        ({"built_before_year": 1978}, {"year_built": "1977"}, True),
        ({"built_before_year": 1978}, {"year_built": "1978"}, False),
        ({"built_before_year": 1978}, {"year_built": ""}, True),
    ],
)
def test_applicability(conditions, values, is_expected):
    assert is_applicable(FormApplicability(**conditions), values) is is_expected
