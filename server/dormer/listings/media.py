"""Copies a listing's photo and documents into storage, because their URLs expire or work only once."""

import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import UUID

from dormer.files.errors import FileRejectedError, FileRejection
from dormer.files.models import StoredFile
from dormer.files.service import store_upload
from dormer.files.validation import MAX_UPLOAD_BYTES
from dormer.integrations.mls.client import MlsClient, MlsError, MlsFailure, MlsMedia

CONCURRENT_DOWNLOAD_COUNT = 4
TOO_LARGE_TEXT = "The MLS’s file is too large to copy."
READ_ERRORS_BY_CAUSE: dict[str, str] = {
    MlsFailure.TIMEOUT: "The MLS took too long to send this file.",
    MlsFailure.RESPONSE_TOO_LARGE: TOO_LARGE_TEXT,
    FileRejection.TOO_MANY_PAGES: TOO_LARGE_TEXT,
    FileRejection.TOO_MANY_PIXELS: TOO_LARGE_TEXT,
    FileRejection.EMPTY: "The MLS’s file is empty.",
    FileRejection.DAMAGED: "The MLS’s file is damaged.",
    FileRejection.PASSWORD_PROTECTED: "The MLS’s file needs a password.",
    FileRejection.UNSUPPORTED_TYPE: "The MLS’s file isn’t a PDF or a picture.",
}
DEFAULT_READ_ERROR = "The MLS didn’t send this file."


@dataclass(frozen=True)
class MediaCopy:
    file: StoredFile | None = None
    # In the user's words.
    read_error: str | None = None


def copy_media(
    client: MlsClient, brokerage_id: UUID, media_items: Sequence[MlsMedia], deadline: float
) -> dict[str, MediaCopy]:
    """Return the outcome for each media key. `deadline` is a `time.monotonic()` value."""

    def download_item(media: MlsMedia) -> bytes:
        if media.url is None:
            raise MlsError(MlsFailure.RESOURCE_NOT_FOUND, f"media key={media.key!r} has no URL")
        timeout_seconds = deadline - time.monotonic()
        return client.download_media(media.url, timeout_seconds=timeout_seconds, max_bytes=MAX_UPLOAD_BYTES)

    copies = {}
    with ThreadPoolExecutor(CONCURRENT_DOWNLOAD_COUNT) as executor:
        downloads = {media.key: executor.submit(download_item, media) for media in media_items}
        for key, download in downloads.items():
            try:
                copies[key] = MediaCopy(file=store_upload(brokerage_id, download.result()))
            except MlsError as error:
                copies[key] = MediaCopy(
                    read_error=READ_ERRORS_BY_CAUSE.get(error.failure, DEFAULT_READ_ERROR)
                )
            except FileRejectedError as error:
                copies[key] = MediaCopy(read_error=READ_ERRORS_BY_CAUSE.get(error.code, DEFAULT_READ_ERROR))
    return copies
