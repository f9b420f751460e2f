from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.files.models import StoredFile


class Folder(TenantRecord):
    __tablename__ = "folders"
    __table_args__ = (Index(None, "brokerage_id", "name"),)

    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("folders.id"), index=True)
    name: Mapped[str]
    # None inherits the parent's roles.
    allowed_roles: Mapped[list[str] | None]
    # The roles that this folder and all of its ancestors allow. `folders.py` keeps it current.
    effective_roles: Mapped[list[str]]


class CompanyDocument(TenantRecord):
    __tablename__ = "company_documents"
    __table_args__ = (Index(None, "folder_id", "name", "id"), Index(None, "brokerage_id", "name", "id"))

    folder_id: Mapped[UUID] = mapped_column(ForeignKey("folders.id"))
    name: Mapped[str]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)
