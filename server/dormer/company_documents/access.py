from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from dormer.company_documents.models import CompanyDocument, Folder
from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.users.models import User


def match_visible_folders(user: User) -> ColumnElement[bool]:
    return and_(Folder.brokerage_id == user.brokerage_id, Folder.effective_roles.contains([user.role.value]))


def get_visible_folder(user: User, folder_id: UUID) -> Folder:
    statement = select(Folder).where(Folder.id == folder_id, match_visible_folders(user))
    return require_found(db.session.scalar(statement), f"folder_id={folder_id}")


def select_visible_documents(user: User) -> Select[CompanyDocument]:
    statement = select(CompanyDocument).filter_by(brokerage_id=user.brokerage_id)
    return statement.join(Folder).where(match_visible_folders(user))


def get_visible_company_document(user: User, company_document_id: UUID) -> CompanyDocument:
    statement = select_visible_documents(user).where(CompanyDocument.id == company_document_id)
    return require_found(db.session.scalar(statement), f"company_document_id={company_document_id}")
