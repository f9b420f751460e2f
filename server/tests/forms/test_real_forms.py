"""The ready maps on the agencies' PDFs. Offer and agreement tests read them against their wording."""

import pytest

from dormer.forms.editions import find_superseding_edition, load_editions, recognize_edition
from dormer.forms.evaluation import FieldText, FormContent, MappedForm
from dormer.forms.filling import fill_form
from dormer.forms.pdf_fields import prepare_form
from tests.forms.reading import read_fields

pytestmark = pytest.mark.samples

FILE_STEMS_BY_EDITION_KEY = {
    "colorado-bc60-2026": "colorado-bc60-buyer-agreement",
    "colorado-cbs1-2026": "colorado-cbs1-contract",
    "texas-20-19": "texas-20-19-contract",
    "texas-36-11": "texas-36-11-hoa-addendum",
    "texas-40-11": "texas-40-11-financing-addendum",
    "texas-56-0": "texas-56-0-lead-addendum",
}


@pytest.fixture
def prepare_sample(samples_directory):
    return lambda file_stem: prepare_form((samples_directory / "forms" / f"{file_stem}.pdf").read_bytes())


@pytest.mark.parametrize("edition_key", load_editions())
def test_edition_is_recognized(prepare_sample, edition_key):
    prepared = prepare_sample(FILE_STEMS_BY_EDITION_KEY[edition_key])

    assert (recognize_edition(prepared), find_superseding_edition(prepared)) == (edition_key, None)


def test_superseded_texas_contract_gets_no_map(prepare_sample):
    prepared = prepare_sample("texas-20-18-contract-superseded")

    assert (recognize_edition(prepared), find_superseding_edition(prepared)) == (None, "texas-20-19")


def test_form_with_scripts_is_an_ordinary_unknown_form(samples_directory):
    prepared = prepare_form((samples_directory / "uploads" / "hud1_acroform.pdf").read_bytes())

    assert (recognize_edition(prepared), len(prepared.layout.form_fields)) == (None, 378)
    assert b"/JavaScript" not in prepared.flattened_content


@pytest.mark.parametrize("edition_key", load_editions())
def test_every_mapped_field_shows_its_own_distinct_value(prepare_sample, edition_key):
    edition, prepared = load_editions()[edition_key], prepare_sample(FILE_STEMS_BY_EDITION_KEY[edition_key])
    text_field_ids = dict.fromkeys(
        field_id for binding in edition.texts for field_id in binding.fields.split()
    )
    expected_texts = {field_id: str(100 + index) for index, field_id in enumerate(text_field_ids)}
    content = FormContent(
        [FieldText([field_id], text, "", []) for field_id, text in expected_texts.items()],
        list(edition.checkboxes),
    )
    form = MappedForm(
        title="", purpose=edition.purpose, applicability=edition.applicability, field_map=edition
    )

    filled = fill_form(form, prepared.flattened_content, prepared.layout, content, {}, "")

    entries = read_fields(filled.content, prepared.layout.form_fields)
    assert entries == expected_texts | dict.fromkeys(edition.checkboxes, "X")
