from io import BytesIO

import pikepdf
import pytest

from dev.sample_forms import draw_form
from dormer.files.pdfs import save_pdf
from dormer.files.signer_positions import PositionKind, SignerRole
from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.evaluation import FieldText, FormContent, MappedForm
from dormer.forms.field_maps import FieldMap, SignerBinding
from dormer.forms.filling import fill_form
from dormer.forms.pdf_fields import prepare_form
from tests.files.contents import encrypt_pdf, make_form_pdf
from tests.forms.reading import read_fields, read_pages

SAMPLE = draw_form(
    "Form", ["Name [name:200] Days [days:24] [box] Box", "[line_2:200]", "Sign [signature:200]"]
)
FIELD_IDS = SAMPLE.field_ids_by_name
LONG_TEXT = " ".join(f"word{index}" for index in range(2000))


def fill(texts=None, checked_names=(), buyer_names=(), content=SAMPLE.content):
    """`texts` maps space-separated field names to their text."""
    prepared = prepare_form(content)
    signer = SignerBinding(
        fields=FIELD_IDS["signature"], role=SignerRole.BUYER, index=0, kind=PositionKind.SIGNATURE
    )
    form = MappedForm(
        title="Form",
        purpose=FormPurpose.ADDENDUM,
        applicability=FormApplicability(),
        field_map=FieldMap(signers=[signer]),
    )
    form_content = FormContent(
        [
            FieldText([FIELD_IDS[name] for name in names.split()], text, "Remarks", [])
            for names, text in (texts or {}).items()
        ],
        [FIELD_IDS[name] for name in checked_names],
    )
    signer_names = {SignerRole.BUYER: buyer_names}
    return fill_form(
        form, prepared.flattened_content, prepared.layout, form_content, signer_names, "1 Elm Row"
    )


def read_named_fields(filled):
    entries = read_fields(filled.content, prepare_form(SAMPLE.content).layout.form_fields)
    return {name: entries[field_id] for name, field_id in FIELD_IDS.items() if field_id in entries}


def test_each_entry_lands_in_its_own_field():
    filled = fill({"name": "Linh", "days": "10"}, ["box"])

    assert read_named_fields(filled) == {"name": "Linh", "days": "10", "box": "X"}


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("Nguyễn", "Nguyễn"), ("Nguye\u0302\u0303n", "Nguyễn"), ("O'Connor (Jr.) \\", "O'Connor (Jr.) \\")],
)
def test_names_print_with_their_accents_and_punctuation(typed_name, expected_name):
    assert read_named_fields(fill({"name": typed_name})) == {"name": expected_name}


def test_output_has_no_form_fields():
    with pikepdf.open(BytesIO(fill({"name": "Linh"}).content)) as pdf:
        assert ("/AcroForm" in pdf.Root, "/Annots" in pdf.pages[0]) == (False, False)


def test_output_embeds_the_font():
    with pikepdf.open(BytesIO(fill({"name": "Nguyễn"}).content)) as pdf:
        descriptors = [
            item for item in pdf.objects if isinstance(item, pikepdf.Dictionary) and "/FontFile2" in item
        ]
        assert ["Inter" in str(descriptor.FontName) for descriptor in descriptors] == [True]


def test_text_that_is_slightly_too_long_shrinks_without_an_added_page():
    text = "Alexandria Montgomery-Featherstonehaugh and Bo Li"

    filled = fill({"name": text})

    assert (read_named_fields(filled), len(read_pages(filled.content))) == ({"name": text}, 1)


def test_text_flows_into_the_next_line():
    entries = read_named_fields(fill({"name line_2": "first line\nsecond line"}))

    assert entries == {"name": "first line", "line_2": "second line"}


def test_text_that_does_not_fit_ends_with_a_reference():
    entry = read_named_fields(fill({"name": LONG_TEXT}))["name"]

    assert entry == "word0 word1 word2 word3 word4… (see added page, item 1)"


def test_added_pages_hold_every_word():
    added_text = " ".join(read_pages(fill({"name": LONG_TEXT}).content)[1:])

    assert [word for word in added_text.split() if word.startswith("word")] == LONG_TEXT.split()


def test_a_number_is_never_printed_in_part():
    filled = fill({"days": "1,250,000.00"})

    assert read_named_fields(filled) == {"days": "Item 1"}
    assert "Item 1. Remarks (page 1) 1,250,000.00" in read_pages(filled.content)[1]


def test_a_word_wider_than_the_page_is_broken_across_lines():
    added_text = read_pages(fill({"name": "z" * 500}).content)[1]

    assert added_text.count("z") == 500


def test_signer_position_is_the_box_of_its_field():
    (position,) = fill(buyer_names=["Linh"]).signer_positions

    box = (position.left * 612, position.top * 792, position.width * 612, position.height * 792)
    assert (position.page_number, box) == (1, pytest.approx((77, 161, 200, 15)))


def test_buyer_without_a_signature_line_signs_on_an_added_page():
    filled = fill(buyer_names=["Linh", "Sean"])

    assert [(item.signer_index, item.kind, item.page_number) for item in filled.signer_positions] == [
        (0, "signature", 1),
        (1, "signature", 2),
        (1, "date", 2),
    ]


def test_flattened_copy_drops_what_was_typed_into_the_upload():
    prepared = prepare_form(make_form_pdf("An earlier client"))

    assert (len(prepared.layout.form_fields), read_pages(prepared.flattened_content)) == (1, [""])


def test_form_encrypted_with_an_empty_password_is_filled():
    filled = fill({"name": "Linh"}, content=encrypt_pdf(SAMPLE.content, ""))

    assert read_named_fields(filled) == {"name": "Linh"}


@pytest.mark.parametrize(
    ("rotation", "expected_id"), [(90, "1:670,83"), (180, "1:329,670"), (270, "1:107,329")]
)
def test_text_lands_in_its_field_on_a_rotated_page(rotation, expected_id):
    with pikepdf.open(BytesIO(SAMPLE.content)) as pdf:
        pdf.pages[0].Rotate = rotation
        prepared = prepare_form(save_pdf(pdf))
    form = MappedForm(
        title="Form", purpose=FormPurpose.ADDENDUM, applicability=FormApplicability(), field_map=FieldMap()
    )
    content = FormContent([FieldText([expected_id], "7", "Days", [])], [])

    filled = fill_form(form, prepared.flattened_content, prepared.layout, content, {}, "")

    assert read_fields(filled.content, prepared.layout.form_fields) == {expected_id: "7"}
