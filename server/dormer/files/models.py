from sqlalchemy.orm import Mapped

from dormer.core.database import TenantRecord

PDF_MIME_TYPE = "application/pdf"
JPEG_MIME_TYPE = "image/jpeg"
PNG_MIME_TYPE = "image/png"


class StoredFile(TenantRecord):
    """Immutable content. The record that references a file decides who may read it."""

    __tablename__ = "stored_files"

    storage_key: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    # 1 for an image, and 0 for a type that has no page images.
    page_count: Mapped[int]
    sha256: Mapped[str]
