from io import BytesIO

import pdfplumber
import pytest
from PIL import ExifTags, Image

from dormer.core.database import commit_session
from dormer.files.errors import FileRejectedError
from dormer.files.file_names import build_file_name
from dormer.files.pdfs import merge_pdfs
from dormer.files.service import delete_file_if_unreferenced, read_file, read_file_as_pdf, store_upload
from dormer.files.validation import MAX_UPLOAD_BYTES
from tests.documents.factories import TransactionDocumentFactory
from tests.files.contents import encrypt_pdf, make_form_pdf, make_image, make_pdf, open_image
from tests.files.factories import StoredFileFactory


@pytest.fixture
def upload(agent):
    return lambda content: store_upload(agent.brokerage_id, content)


def test_pdf_is_stored_unchanged(upload):
    content = make_pdf(page_count=3)

    stored_file = upload(content)

    assert (stored_file.mime_type, stored_file.page_count) == ("application/pdf", 3)
    assert read_file(stored_file) == content


def test_storage_key_starts_with_the_brokerage(upload, agent):
    assert upload(make_pdf()).storage_key.startswith(f"{agent.brokerage_id}/")


def test_pdf_with_an_empty_password_is_accepted(upload):
    assert upload(encrypt_pdf(make_pdf(), "")).page_count == 1


@pytest.mark.parametrize(
    ("image_format", "expected_mime_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/jpeg")],
)
def test_image_type_is_detected_from_the_bytes(upload, image_format, expected_mime_type):
    assert upload(make_image(image_format)).mime_type == expected_mime_type


def test_image_is_turned_upright(upload):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored_file = upload(make_image(size=(120, 80), exif=exif))

    assert open_image(read_file(stored_file)).size == (80, 120)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_gps_tags_are_dropped(upload, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (44.0, 58.0, 0.0)}

    stored_file = upload(make_image(image_format, exif=exif.tobytes()))

    assert dict(open_image(read_file(stored_file)).getexif()) == {}


def test_16_bit_greyscale_keeps_its_tones(upload):
    stored_file = upload(make_image("PNG", mode="I;16", color=0x4000))

    assert open_image(read_file(stored_file)).getpixel((0, 0)) == (64, 64, 64)


@pytest.mark.parametrize(
    ("make_content", "expected_code"),
    [
        (lambda: b"", "file_empty"),
        (lambda: make_pdf().ljust(MAX_UPLOAD_BYTES + 1), "file_too_large"),
        (lambda: b"PK\x03\x04 word/document.xml", "file_type_unsupported"),
        (lambda: make_image("GIF"), "file_type_unsupported"),
        (lambda: make_pdf()[:200], "file_damaged"),
        (lambda: make_image()[:-40], "file_damaged"),
        (lambda: make_image("PNG")[:60], "file_damaged"),
        (lambda: make_image("HEIF")[:-20], "file_damaged"),
        (lambda: encrypt_pdf(make_pdf(), "secret"), "file_password_protected"),
        (lambda: make_pdf(page_count=501), "file_too_many_pages"),
        (lambda: make_image("PNG", size=(9000, 8000), mode="1", color=1), "file_too_many_pixels"),
    ],
)
def test_rejection_names_its_cause(upload, make_content, expected_code):
    with pytest.raises(FileRejectedError) as rejection:
        upload(make_content())

    assert rejection.value.code == expected_code


def test_image_reads_as_a_page_with_its_aspect_ratio(upload):
    content = read_file_as_pdf(upload(make_image(size=(200, 100))))

    with pdfplumber.open(BytesIO(content)) as pdf:
        assert [(round(page.width), round(page.height)) for page in pdf.pages] == [(792, 396)]


def test_merging_keeps_form_values_of_equally_named_fields():
    content = merge_pdfs([make_form_pdf("Ada Seller"), make_form_pdf("Bo Seller")])

    with pdfplumber.open(BytesIO(content)) as pdf:
        assert [page.extract_text() for page in pdf.pages] == ["Ada Seller", "Bo Seller"]


def test_unreferenced_file_is_deleted_from_storage(app):
    stored_file = StoredFileFactory()

    delete_file_if_unreferenced(stored_file)
    commit_session()

    with pytest.raises(FileNotFoundError):
        read_file(stored_file)


def test_referenced_file_is_kept(app):
    stored_file = TransactionDocumentFactory().file

    delete_file_if_unreferenced(stored_file)
    commit_session()

    assert read_file(stored_file) == make_pdf()


@pytest.mark.parametrize(
    ("name", "expected_file_name"),
    [
        ("O'Connor’s offer", "O'Connor’s offer.pdf"),
        ("scan.JPG", "scan.pdf"),
        ("202 1/2 King St.", "202 1 2 King St.pdf"),
        ("../..", "Document.pdf"),
    ],
)
def test_file_name_is_portable(name, expected_file_name):
    assert build_file_name(name, "application/pdf") == expected_file_name
