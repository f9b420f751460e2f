"""The ready maps as data, and their recognition, without the real PDFs."""

from dataclasses import replace

import pytest

from dormer.forms.contract_terms import get_contract_terms
from dormer.forms.editions import find_superseding_edition, load_editions, recognize_edition
from dormer.forms.expressions import list_template_names
from dormer.forms.field_maps import list_mapped_field_ids
from dormer.forms.pdf_fields import FormField, FormFieldType, FormLayout, FormPageSize, PreparedForm
from dormer.forms.questions import find_answer_error, get_options
from dormer.forms.value_catalog import get_value_definitions

EDITIONS = load_editions()
ALL_QUESTIONS = [question for edition in EDITIONS.values() for question in edition.questions]
each_edition = pytest.mark.parametrize("edition", EDITIONS.values(), ids=EDITIONS.keys())


def get_options_by_name(edition):
    options_by_name = {name: value.options for name, value in get_value_definitions(edition.purpose).items()}
    return options_by_name | {question.key: get_options(question) for question in ALL_QUESTIONS}


def list_conditions(edition):
    parts = [*edition.texts, *edition.questions, *edition.checks, *edition.deadlines]
    groups = [part.when for part in parts] + [*edition.checkboxes.values(), *edition.stated_terms.values()]
    return [condition.lstrip("!") for group in groups for condition in group]


def build_texas_contract():
    edition = EDITIONS["texas-20-19"]
    form_fields = [
        FormField(id=field_id, type=FormFieldType.TEXT, page_number=1, left=0, top=0, width=9, height=9)
        for field_id in sorted(list_mapped_field_ids(edition))
    ]
    return PreparedForm(
        b"", FormLayout([FormPageSize(612, 792)] * 12, form_fields), "05-04-2026 TREC NO. 20-19"
    )


@each_edition
def test_map_refers_only_to_known_names(edition):
    templates = [binding.text for binding in edition.texts] + [check.message for check in edition.checks]
    templates += [deadline.day_count for deadline in edition.deadlines]
    names = {name for template in templates for name in list_template_names(template)}
    names |= {name for condition in list_conditions(edition) for name in condition.split("=")[0].split(">")}
    names |= {check.subject for check in edition.checks}

    assert names - get_options_by_name(edition).keys() == set()


@each_edition
def test_map_tests_only_known_options(edition):
    options_by_name = get_options_by_name(edition)
    comparisons = [condition.split("=") for condition in list_conditions(edition) if "=" in condition]

    assert [
        (name, options)
        for name, options in comparisons
        if options_by_name[name] and not set(options.split("|")) <= options_by_name[name].keys()
    ] == []


@each_edition
def test_map_refers_only_to_known_terms(edition):
    term_keys = {term.key for term in get_contract_terms(edition.purpose)}

    assert {*edition.stated_terms, *edition.missing_forms, *edition.remedies} - term_keys == set()


def test_every_deadline_depends_on_an_answer():
    question_keys = {question.key for question in ALL_QUESTIONS}
    deadlines = [deadline for edition in EDITIONS.values() for deadline in edition.deadlines]

    assert [
        item.title for item in deadlines if question_keys.isdisjoint(list_template_names(item.day_count))
    ] == []


def test_question_keys_are_unique_across_maps():
    assert len({question.key for question in ALL_QUESTIONS}) == len(ALL_QUESTIONS)


def test_default_answers_are_valid():
    assert [
        item.key for item in ALL_QUESTIONS if item.default and find_answer_error(item, item.default)
    ] == []


def test_edition_is_recognized_by_its_name_and_field_positions():
    assert recognize_edition(build_texas_contract()) == "texas-20-19"


def test_later_edition_with_the_same_fields_is_not_recognized():
    form = replace(build_texas_contract(), first_page_text="01-01-2028 TREC NO. 20-20")

    assert (recognize_edition(form), find_superseding_edition(form)) == (None, None)


def test_copy_with_a_moved_field_is_not_recognized():
    form = build_texas_contract()
    form.layout.form_fields[0] = replace(form.layout.form_fields[0], id="1:1,1")

    assert recognize_edition(form) is None
