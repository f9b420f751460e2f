"""JPEG images of a file's pages, rendered on first use and then kept in storage."""

from dormer.core.errors import NotFoundError
from dormer.files.images import resize_image
from dormer.files.models import PDF_MIME_TYPE, StoredFile
from dormer.files.pdfs import render_pdf_page
from dormer.files.thread_pool import run_in_thread
from dormer.integrations.registry import get_integrations

# 180 pixels an inch on a letter page, which keeps fine print legible when zoomed.
PAGE_EDGE_PIXELS = 1980
THUMBNAIL_EDGE_PIXELS = 480


def read_page_image(stored_file: StoredFile, page_number: int, max_edge_pixels: int) -> bytes:
    if not 1 <= page_number <= stored_file.page_count:
        raise NotFoundError(f"page_number={page_number} is outside page_count={stored_file.page_count}")
    storage = get_integrations().storage
    image_key = _get_image_key(stored_file, page_number, max_edge_pixels)
    try:
        return storage.read_object(image_key)
    except FileNotFoundError:
        content = storage.read_object(stored_file.storage_key)
    if stored_file.mime_type == PDF_MIME_TYPE:
        image = run_in_thread(render_pdf_page, content, page_number, max_edge_pixels)
    else:
        image = run_in_thread(resize_image, content, max_edge_pixels)
    storage.write_object(image_key, image)
    return image


def list_image_keys(stored_file: StoredFile) -> list[str]:
    """Return every storage key that can hold an image of `stored_file`."""
    page_numbers = range(1, stored_file.page_count + 1)
    page_keys = [_get_image_key(stored_file, page_number, PAGE_EDGE_PIXELS) for page_number in page_numbers]
    return [*page_keys, _get_image_key(stored_file, 1, THUMBNAIL_EDGE_PIXELS)]


def _get_image_key(stored_file: StoredFile, page_number: int, max_edge_pixels: int) -> str:
    return f"{stored_file.storage_key}.page-{page_number}-{max_edge_pixels}.jpg"
