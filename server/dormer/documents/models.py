from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.files.models import StoredFile


class TransactionDocument(TenantRecord):
    __tablename__ = "transaction_documents"
    __table_args__ = (Index(None, "transaction_id", "created_at", "id"),)

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id", ondelete="CASCADE"))
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    name: Mapped[str]
    uploaded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The name at the time of the upload.
    uploaded_by_name: Mapped[str]
    # The document was sent or signed. Brokers must keep those, so deleting it only archives it.
    is_retained: Mapped[bool] = mapped_column(default=False)
    archived_at: Mapped[datetime | None]

    # Loaded with every document: each use shows or reads its file.
    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)
