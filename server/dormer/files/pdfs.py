"""Inspects, merges and rasterizes PDFs. Every function takes bytes and is safe on any thread."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, closing, contextmanager
from io import BytesIO

import pikepdf
import pypdfium2
from gevent.monkey import get_original

from dormer.files.errors import FileRejectedError, FileRejection
from dormer.files.images import encode_jpeg

# Readers accept the header anywhere in the first kilobyte.
HEADER_SEARCH_BYTES = 1024

# PDFium is not thread-safe. The lock is a native one, because native threads take it.
_pdfium_lock = get_original("_thread", "allocate_lock")()


def has_pdf_signature(content: bytes) -> bool:
    return b"%PDF-" in content[:HEADER_SEARCH_BYTES]


@contextmanager
def open_with_pdfium(content: bytes) -> Iterator[pypdfium2.PdfDocument]:
    """The only safe way to use PDFium. Closing the document closes its pages."""
    with _pdfium_lock, closing(pypdfium2.PdfDocument(content)) as document:
        yield document


def count_pdf_pages(content: bytes) -> int:
    """Raise `FileRejectedError` unless both PDF libraries find the same, non-zero number of pages."""
    try:
        with pikepdf.open(BytesIO(content)) as pdf, open_with_pdfium(content) as document:
            page_count, renderable_page_count = len(pdf.pages), len(document)
    except pikepdf.PasswordError as error:
        raise FileRejectedError(FileRejection.PASSWORD_PROTECTED, "PDF has a user password") from error
    except (pikepdf.PdfError, pypdfium2.PdfiumError) as error:
        raise FileRejectedError(FileRejection.DAMAGED, "PDF cannot be parsed") from error
    if page_count == 0 or page_count != renderable_page_count:
        message = f"PDF has page_count={page_count} and renderable_page_count={renderable_page_count}"
        raise FileRejectedError(FileRejection.DAMAGED, message)
    return page_count


def render_pdf_page(content: bytes, page_number: int, max_edge_pixels: int) -> bytes:
    """Return the 1-based page as a JPEG, with the values of its form fields."""
    try:
        with open_with_pdfium(content) as document:
            document.init_forms()
            page = document[page_number - 1]
            with closing(page.render(scale=max_edge_pixels / max(page.get_size()))) as bitmap:
                image = bitmap.to_pil().copy()
    except pypdfium2.PdfiumError as error:
        message = f"page_number={page_number} cannot be rendered"
        raise FileRejectedError(FileRejection.DAMAGED, message) from error
    return encode_jpeg(image)


def flatten_annotations(pdf: pikepdf.Pdf) -> None:
    """Make form values and other annotations part of the pages, where they can no longer be edited."""
    if "/AcroForm" in pdf.Root:
        # qpdf generates ASCII text only, so appearances that the file already has are preferred.
        pdf.Root.AcroForm.NeedAppearances = _has_value_without_appearance(pdf)
        pdf.generate_appearance_streams()
    pdf.flatten_annotations("all")
    # qpdf leaves empty fields that have no appearance, which a viewer would still let anyone fill.
    for page in pdf.pages:
        if "/Annots" in page.obj:
            page.obj.Annots = [item for item in page.obj.Annots.as_list() if not _is_form_widget(item)]


def _is_form_widget(annotation: pikepdf.Object) -> bool:
    return isinstance(annotation, pikepdf.Dictionary) and annotation.get("/Subtype") == pikepdf.Name.Widget


def _has_value_without_appearance(pdf: pikepdf.Pdf) -> bool:
    return any(
        "/AP" not in annotation.obj and pdf.acroform.get_field_for_annotation(annotation).value_as_string
        for page in pdf.pages
        for annotation in pdf.acroform.get_widget_annotations_for_page(page)
    )


def merge_pdfs(contents: Sequence[bytes]) -> bytes:
    """Return the pages of every PDF in order, with form values flattened and encryption removed."""
    with ExitStack() as stack:
        merged_pdf = stack.enter_context(pikepdf.new())
        for content in contents:
            pdf = stack.enter_context(pikepdf.open(BytesIO(content)))
            flatten_annotations(pdf)
            merged_pdf.pages.extend(pdf.pages)
        return save_pdf(merged_pdf)


def save_pdf(pdf: pikepdf.Pdf) -> bytes:
    output = BytesIO()
    pdf.save(output)
    return output.getvalue()
