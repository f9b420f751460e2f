"""Decides from its bytes whether an upload is acceptable, and what to store for it."""

from collections.abc import Sequence
from dataclasses import dataclass

from dormer.files.errors import FileRejectedError, FileRejection
from dormer.files.images import convert_image_to_pdf, has_image_signature, normalize_image
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.pdfs import count_pdf_pages, has_pdf_signature, merge_pdfs

MAX_UPLOAD_BYTES = 25 * 1024 * 1024
MAX_PAGE_COUNT = 500
MAX_COMBINED_IMAGE_COUNT = 30


@dataclass(frozen=True)
class ValidatedFile:
    content: bytes
    mime_type: str
    page_count: int


def validate_upload(content: bytes) -> ValidatedFile:
    """A PDF is kept byte for byte, because it can carry a digital signature."""
    _check_size(len(content))
    if has_image_signature(content):
        return ValidatedFile(*normalize_image(content), page_count=1)
    if not has_pdf_signature(content):
        raise FileRejectedError(FileRejection.UNSUPPORTED_TYPE, "content is not a PDF, JPEG, PNG or HEIC")
    page_count = count_pdf_pages(content)
    _check_page_count(page_count, MAX_PAGE_COUNT)
    return ValidatedFile(content, PDF_MIME_TYPE, page_count)


def combine_image_uploads(contents: Sequence[bytes]) -> ValidatedFile:
    """Return one PDF with a page for each image, in order."""
    _check_size(sum(len(content) for content in contents))
    _check_page_count(len(contents), MAX_COMBINED_IMAGE_COUNT)
    for index, content in enumerate(contents):
        if not has_image_signature(content):
            raise FileRejectedError(FileRejection.NOT_AN_IMAGE, f"part index={index} is not an image")
    content = merge_pdfs([convert_image_to_pdf(content) for content in contents])
    return ValidatedFile(content, PDF_MIME_TYPE, len(contents))


def _check_size(size_bytes: int) -> None:
    if size_bytes == 0:
        raise FileRejectedError(FileRejection.EMPTY, "size_bytes=0")
    if size_bytes > MAX_UPLOAD_BYTES:
        message = f"size_bytes={size_bytes} exceeds {MAX_UPLOAD_BYTES}"
        raise FileRejectedError(FileRejection.TOO_LARGE, message)


def _check_page_count(page_count: int, max_page_count: int) -> None:
    if page_count > max_page_count:
        message = f"page_count={page_count} exceeds {max_page_count}"
        raise FileRejectedError(FileRejection.TOO_MANY_PAGES, message)
