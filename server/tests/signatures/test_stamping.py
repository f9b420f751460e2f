from io import BytesIO

import pikepdf
import pytest
from PIL import ImageChops

from dormer.files.pdfs import merge_pdfs, render_pdf_page, save_pdf
from dormer.files.signer_positions import PositionKind, SignerPosition, SignerRole
from dormer.signatures.marks import Mark, MarkPoint
from dormer.signatures.stamping import Stamp, stamp_pdf
from tests.files.contents import make_form_pdf, open_image

POSITION = SignerPosition(
    kind=PositionKind.SIGNATURE,
    signer_role=SignerRole.BUYER,
    signer_index=0,
    page_number=1,
    left=0.6,
    top=0.2,
    width=0.3,
    height=0.05,
)
DRAWN_MARK = Mark(strokes=[[MarkPoint(10, 60), MarkPoint(60, 10), MarkPoint(200, 50)]])


def make_blank_pdf(**page_entries):
    with pikepdf.new() as pdf:
        page = pdf.add_blank_page()
        for name, value in page_entries.items():
            page.obj[f"/{name}"] = value
        return save_pdf(pdf)


def assert_ink_starts_in_position(content):
    assert_marks_start_in_position(open_image(render_pdf_page(content, 1, 1000)).convert("L"))


def assert_marks_start_in_position(image):
    left, top, right, bottom = image.point(lambda level: 255 * (level < 200)).getbbox()
    assert 0.6 <= left / image.width < 0.62
    assert right / image.width <= 0.905
    assert 0.198 <= top / image.height < bottom / image.height <= 0.252


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_a_drawn_mark_is_where_the_rotated_page_shows_its_position(rotation):
    assert_ink_starts_in_position(stamp_pdf(make_blank_pdf(Rotate=rotation), [Stamp(POSITION, DRAWN_MARK)]))


@pytest.mark.parametrize(
    "page_entries",
    [
        {"CropBox": [100, 50, 500, 600]},
        {"CropBox": [100, 50, 500, 600], "Rotate": 90},
        {"CropBox": [-50, -50, 900, 900]},
        {"MediaBox": [-306, -396, 306, 396]},
        {"TrimBox": [100, 100, 300, 300]},
        {"UserUnit": 2},
    ],
)
def test_positions_are_relative_to_the_visible_area(page_entries):
    assert_ink_starts_in_position(stamp_pdf(make_blank_pdf(**page_entries), [Stamp(POSITION, DRAWN_MARK)]))


def test_a_long_typed_name_shrinks_to_fit():
    mark = Mark(text="Maximiliana Featherstonehaugh-Villanueva, Trustee")

    assert_ink_starts_in_position(stamp_pdf(make_blank_pdf(), [Stamp(POSITION, mark)]))


def test_form_fields_cannot_be_edited_after_signing():
    content = stamp_pdf(make_form_pdf("Ada Seller"), [Stamp(POSITION, DRAWN_MARK)])

    with pikepdf.open(BytesIO(content)) as pdf:
        assert list(pdf.pages[0].get("/Annots", [])) == []


@pytest.mark.samples
@pytest.mark.parametrize(
    "path",
    [
        "uploads/epa_lead_encrypted_empty_password.pdf",
        "uploads/hud1_acroform.pdf",
        "uploads/scanned_ccitt.pdf",
        "forms/colorado-cbs1-contract.pdf",
        "forms/texas-20-19-contract.pdf",
    ],
)
def test_signing_a_real_pdf_changes_only_the_position(samples_directory, path):
    content = (samples_directory / path).read_bytes()
    flattened_page, signed_page = (
        open_image(render_pdf_page(version, 1, 1000)).convert("L")
        for version in (merge_pdfs([content]), stamp_pdf(content, [Stamp(POSITION, DRAWN_MARK)]))
    )

    assert_marks_start_in_position(ImageChops.invert(ImageChops.difference(flattened_page, signed_page)))
