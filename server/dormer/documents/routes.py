from uuid import UUID

from flask import Response

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.documents import service
from dormer.documents.access import get_visible_document
from dormer.documents.models import TransactionDocument
from dormer.documents.schemas import DocumentNameInput, DocumentQuery, TransactionDocumentSchema
from dormer.files.responses import send_file_content, send_page_image, send_thumbnail
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("documents", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/documents")
@blueprint.query(DocumentQuery)
@blueprint.returns_page(TransactionDocumentSchema)
def list_transaction_documents(query: DocumentQuery, transaction_id: UUID) -> Page[TransactionDocument]:
    user = get_current_user()
    return service.list_documents(user, get_visible_transaction(user, transaction_id), query)


@blueprint.post("/transactions/<uuid:transaction_id>/documents")
@blueprint.query(DocumentNameInput)
@blueprint.files(FileUploadSchema)
@blueprint.returns(TransactionDocumentSchema, 201)
def upload_transaction_document(
    query: DocumentNameInput, upload: FileUpload, transaction_id: UUID
) -> TransactionDocument:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    return service.upload_document(transaction, user, upload["file"], query.name)


@blueprint.get("/documents/<uuid:document_id>")
@blueprint.returns(TransactionDocumentSchema)
def get_transaction_document(document_id: UUID) -> TransactionDocument:
    return get_visible_document(get_current_user(), document_id)


@blueprint.patch("/documents/<uuid:document_id>")
@blueprint.body(DocumentNameInput)
@blueprint.returns(TransactionDocumentSchema)
def rename_transaction_document(name_input: DocumentNameInput, document_id: UUID) -> TransactionDocument:
    user = get_current_user()
    return service.rename_document(get_visible_document(user, document_id), user, name_input.name)


@blueprint.delete("/documents/<uuid:document_id>")
@blueprint.returns_nothing()
def delete_transaction_document(document_id: UUID) -> None:
    """Delete the document, or archive it if it was sent or signed."""
    user = get_current_user()
    service.delete_document(get_visible_document(user, document_id), user)


@blueprint.post("/documents/<uuid:document_id>/restore")
@require_role(Role.ADMIN)
@blueprint.returns(TransactionDocumentSchema)
def restore_transaction_document(document_id: UUID) -> TransactionDocument:
    user = get_current_user()
    return service.restore_document(get_visible_document(user, document_id), user)


@blueprint.get("/documents/<uuid:document_id>/content")
@blueprint.returns_file()
def get_document_content(document_id: UUID) -> Response:
    document = get_visible_document(get_current_user(), document_id)
    return send_file_content(document.file, document.name)


@blueprint.get("/documents/<uuid:document_id>/pages/<int:page_number>")
@blueprint.returns_file("image/jpeg")
def get_document_page(document_id: UUID, page_number: int) -> Response:
    return send_page_image(get_visible_document(get_current_user(), document_id).file, page_number)


@blueprint.get("/documents/<uuid:document_id>/thumbnail")
@blueprint.returns_file("image/jpeg")
def get_document_thumbnail(document_id: UUID) -> Response:
    return send_thumbnail(get_visible_document(get_current_user(), document_id).file)
