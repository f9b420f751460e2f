"""Real files either display or are refused with their cause."""

import pytest

from dormer.files.pdfs import merge_pdfs, render_pdf_page
from tests.files.contents import open_image

pytestmark = pytest.mark.samples

# Page count, and the size of the first page's image.
EXPECTED_DISPLAY = {
    "epa_lead_disclosure_9600-040.pdf": (2, (1530, 1980)),
    "epa_lead_encrypted_empty_password.pdf": (2, (1530, 1980)),
    "exif_orientation_6.jpg": (1, (1800, 1200)),
    "hud1_acroform.pdf": (3, (1203, 1980)),
    "iphone8plus_rotated.heic": (1, (1485, 1980)),
    "scanned_ccitt.pdf": (1, (1530, 1980)),
}
EXPECTED_REFUSALS = {"needs_password.pdf": "file_password_protected"}


@pytest.fixture
def read_sample(samples_directory):
    return lambda file_name: (samples_directory / "uploads" / file_name).read_bytes()


def has_visible_content(image):
    darkest_level, lightest_level = image.convert("L").getextrema()
    return lightest_level - darkest_level > 128


def test_every_sample_has_an_expectation(samples_directory):
    file_names = {path.name for path in (samples_directory / "uploads").iterdir()}

    assert file_names == EXPECTED_DISPLAY.keys() | EXPECTED_REFUSALS.keys()


@pytest.mark.parametrize("file_name", EXPECTED_DISPLAY)
def test_sample_displays_every_page(client, upload, read_sample, file_name):
    document = upload(read_sample(file_name)).json

    pages = [
        open_image(client.get(f"/documents/{document['id']}/pages/{page_number}").data)
        for page_number in range(1, document["file"]["pageCount"] + 1)
    ]

    assert (len(pages), pages[0].size) == EXPECTED_DISPLAY[file_name]
    assert all(has_visible_content(page) for page in pages)


@pytest.mark.parametrize(("file_name", "expected_code"), EXPECTED_REFUSALS.items())
def test_sample_is_refused_with_its_cause(upload, read_sample, file_name, expected_code):
    assert upload(read_sample(file_name)).json["code"] == expected_code


@pytest.mark.parametrize("file_name", [name for name in EXPECTED_DISPLAY if name.endswith(".pdf")])
def test_sample_pdf_still_displays_after_merging(read_sample, file_name):
    merged_content = merge_pdfs([read_sample(file_name)])

    assert has_visible_content(open_image(render_pdf_page(merged_content, 1, 800)))
