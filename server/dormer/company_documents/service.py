from dormer.company_documents.access import get_visible_folder, select_visible_documents
from dormer.company_documents.models import CompanyDocument, Folder
from dormer.company_documents.schemas import CompanyDocumentInput, CompanyDocumentQuery
from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.files.models import StoredFile
from dormer.files.service import delete_file_if_unreferenced
from dormer.users.models import User


def list_documents(user: User, query: CompanyDocumentQuery) -> Page[CompanyDocument]:
    statement = select_visible_documents(user).where(match_search_terms(CompanyDocument.name, query.search))
    if query.folder_id:
        statement = statement.where(CompanyDocument.folder_id == query.folder_id)
    return paginate(statement, [CompanyDocument.name, CompanyDocument.id], query.cursor)


def add_document(user: User, folder: Folder, name: str, stored_file: StoredFile) -> CompanyDocument:
    record_audit_event(
        user.brokerage_id, user.id, "company_document.added", f"Added “{name}” to {folder.name}"
    )
    return insert_record(
        CompanyDocument(brokerage_id=user.brokerage_id, folder_id=folder.id, name=name, file=stored_file)
    )


def update_document(
    user: User, document: CompanyDocument, document_input: CompanyDocumentInput
) -> CompanyDocument:
    folder = get_visible_folder(user, document_input.folder_id)
    if folder.id != document.folder_id:
        summary = f"Moved “{document.name}” to {folder.name}"
        record_audit_event(user.brokerage_id, user.id, "company_document.moved", summary)
    document.name, document.folder_id = document_input.name, folder.id
    return document


def delete_document(user: User, document: CompanyDocument) -> None:
    record_audit_event(user.brokerage_id, user.id, "company_document.deleted", f"Deleted “{document.name}”")
    db.session.delete(document)
    delete_file_if_unreferenced(document.file)
