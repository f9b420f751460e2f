from enum import StrEnum

from dormer.core.errors import ApiError


class FileRejection(StrEnum):
    EMPTY = "file_empty"
    TOO_LARGE = "file_too_large"
    UNSUPPORTED_TYPE = "file_type_unsupported"
    DAMAGED = "file_damaged"
    PASSWORD_PROTECTED = "file_password_protected"
    TOO_MANY_PAGES = "file_too_many_pages"
    TOO_MANY_PIXELS = "file_too_many_pixels"
    NOT_AN_IMAGE = "file_not_an_image"


class FileRejectedError(ApiError):
    def __init__(self, rejection: FileRejection, message: str) -> None:
        super().__init__(413 if rejection == FileRejection.TOO_LARGE else 422, rejection.value, message)
