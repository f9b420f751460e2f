from uuid import UUID

from flask import Response

from dormer.company_documents import folders, service
from dormer.company_documents.access import get_visible_company_document, get_visible_folder
from dormer.company_documents.models import CompanyDocument, Folder
from dormer.company_documents.schemas import (
    CompanyDocumentInput,
    CompanyDocumentQuery,
    CompanyDocumentSchema,
    FolderInput,
    FolderSchema,
)
from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.documents.schemas import DocumentNameInput
from dormer.files.responses import send_file_content, send_page_image, send_thumbnail
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.files.service import store_uploaded_parts
from dormer.users.access import STAFF_ROLES, get_current_user, require_role

blueprint = ApiBlueprint("company_documents", __name__)


@blueprint.get("/folders")
@blueprint.returns_page(FolderSchema)
def list_folders() -> Page[Folder]:
    """Return the whole tree that the caller may see, as one page."""
    return Page(folders.list_folders(get_current_user()), next_cursor=None)


@blueprint.post("/folders")
@require_role(*STAFF_ROLES)
@blueprint.body(FolderInput)
@blueprint.returns(FolderSchema, 201)
def create_folder(folder_input: FolderInput) -> Folder:
    return folders.create_folder(get_current_user(), folder_input)


@blueprint.put("/folders/<uuid:folder_id>")
@require_role(*STAFF_ROLES)
@blueprint.body(FolderInput)
@blueprint.returns(FolderSchema)
def update_folder(folder_input: FolderInput, folder_id: UUID) -> Folder:
    user = get_current_user()
    return folders.update_folder(user, get_visible_folder(user, folder_id), folder_input)


@blueprint.delete("/folders/<uuid:folder_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def delete_folder(folder_id: UUID) -> None:
    user = get_current_user()
    folders.delete_folder(user, get_visible_folder(user, folder_id))


@blueprint.post("/folders/<uuid:folder_id>/documents")
@require_role(*STAFF_ROLES)
@blueprint.query(DocumentNameInput)
@blueprint.files(FileUploadSchema)
@blueprint.returns(CompanyDocumentSchema, 201)
def upload_company_document(query: DocumentNameInput, upload: FileUpload, folder_id: UUID) -> CompanyDocument:
    user = get_current_user()
    folder = get_visible_folder(user, folder_id)
    stored_file = store_uploaded_parts(user.brokerage_id, upload["file"])
    return service.add_document(user, folder, query.name, stored_file)


@blueprint.get("/company-documents")
@blueprint.query(CompanyDocumentQuery)
@blueprint.returns_page(CompanyDocumentSchema)
def list_company_documents(query: CompanyDocumentQuery) -> Page[CompanyDocument]:
    return service.list_documents(get_current_user(), query)


@blueprint.put("/company-documents/<uuid:company_document_id>")
@require_role(*STAFF_ROLES)
@blueprint.body(CompanyDocumentInput)
@blueprint.returns(CompanyDocumentSchema)
def update_company_document(
    document_input: CompanyDocumentInput, company_document_id: UUID
) -> CompanyDocument:
    user = get_current_user()
    return service.update_document(
        user, get_visible_company_document(user, company_document_id), document_input
    )


@blueprint.delete("/company-documents/<uuid:company_document_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def delete_company_document(company_document_id: UUID) -> None:
    user = get_current_user()
    service.delete_document(user, get_visible_company_document(user, company_document_id))


@blueprint.get("/company-documents/<uuid:company_document_id>/content")
@blueprint.returns_file()
def get_company_document_content(company_document_id: UUID) -> Response:
    document = get_visible_company_document(get_current_user(), company_document_id)
    return send_file_content(document.file, document.name)


@blueprint.get("/company-documents/<uuid:company_document_id>/thumbnail")
@blueprint.returns_file("image/jpeg")
def get_company_document_thumbnail(company_document_id: UUID) -> Response:
    return send_thumbnail(get_visible_company_document(get_current_user(), company_document_id).file)


@blueprint.get("/company-documents/<uuid:company_document_id>/pages/<int:page_number>")
@blueprint.returns_file("image/jpeg")
def get_company_document_page(company_document_id: UUID, page_number: int) -> Response:
    return send_page_image(
        get_visible_company_document(get_current_user(), company_document_id).file, page_number
    )
