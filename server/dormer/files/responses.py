"""Responses for the routes of a record that has a file. The route checks access first."""

from io import BytesIO

from flask import Response, request, send_file

from dormer.files.file_names import build_file_name
from dormer.files.models import JPEG_MIME_TYPE, StoredFile
from dormer.files.page_images import PAGE_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, read_page_image
from dormer.files.service import read_file


def send_file_content(stored_file: StoredFile, file_name: str) -> Response:
    """Send the file as a download. `file_name` is any text; the extension is added here."""
    download_name = build_file_name(file_name, stored_file.mime_type)
    content = BytesIO(read_file(stored_file))
    response = send_file(content, stored_file.mime_type, as_attachment=True, download_name=download_name)
    response.headers["Cache-Control"] = "no-store"
    return response


def send_page_image(stored_file: StoredFile, page_number: int) -> Response:
    """Send the 1-based page as a JPEG."""
    return _send_image(stored_file, page_number, PAGE_EDGE_PIXELS)


def send_thumbnail(stored_file: StoredFile) -> Response:
    """Send the first page as a small JPEG."""
    return _send_image(stored_file, 1, THUMBNAIL_EDGE_PIXELS)


def _send_image(stored_file: StoredFile, page_number: int, max_edge_pixels: int) -> Response:
    etag = f"{stored_file.sha256}-{page_number}-{max_edge_pixels}"
    if etag in request.if_none_match:
        response = Response(status=304)
    else:
        response = Response(
            read_page_image(stored_file, page_number, max_edge_pixels), mimetype=JPEG_MIME_TYPE
        )
    response.set_etag(etag)
    # A record's file can be replaced and access can end, so a cache has to revalidate.
    response.headers["Cache-Control"] = "private, no-cache"
    return response
