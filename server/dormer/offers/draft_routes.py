"""The offer writer. Each change answers with the whole reviewed draft."""

from uuid import UUID

from flask import Response

from dormer.core.api import ApiBlueprint
from dormer.core.errors import require_found
from dormer.files.models import StoredFile
from dormer.files.responses import send_file_content, send_page_image
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.files.service import store_uploaded_parts
from dormer.offers import creation, documents, drafts
from dormer.offers import draft_schemas as schemas
from dormer.offers.access import get_visible_offer, get_visible_offer_document
from dormer.offers.buyers import list_buyer_suggestions
from dormer.offers.draft_schemas import OfferDraft
from dormer.offers.generation import generate_version
from dormer.offers.models import Offer, OfferDocument
from dormer.offers.overviews import describe_version
from dormer.offers.review import review_draft
from dormer.offers.schemas import GenerationResult
from dormer.offers.transaction_sync import complete_pending_document
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("offer_drafts", __name__)


def _lock_editable_offer(offer_id: UUID) -> Offer:
    offer = get_visible_offer(get_current_user(), offer_id, lock=True)
    drafts.require_editable(offer)
    return offer


def _lock_editable_document(offer_document_id: UUID) -> tuple[Offer, OfferDocument]:
    offer, document = get_visible_offer_document(get_current_user(), offer_document_id, lock=True)
    drafts.require_editable(offer)
    return offer, document


def _get_document_file(offer_document_id: UUID) -> tuple[StoredFile, str]:
    _, document = get_visible_offer_document(get_current_user(), offer_document_id)
    return require_found(document.file, f"file of offer_document_id={offer_document_id}"), document.title


@blueprint.post("/offers")
@blueprint.body(schemas.OfferCreationInput)
@blueprint.returns(OfferDraft, 201)
def create_offer(creation_input: schemas.OfferCreationInput) -> OfferDraft:
    return review_draft(creation.create_offer(get_current_user(), creation_input))


@blueprint.get("/offers/buyer-suggestions")
@blueprint.returns(schemas.BuyerSuggestionList)
def list_offer_buyer_suggestions() -> schemas.BuyerSuggestionList:
    return schemas.BuyerSuggestionList(list_buyer_suggestions(get_current_user()))


@blueprint.get("/offers/<uuid:offer_id>/draft")
@blueprint.returns(OfferDraft)
def get_offer_draft(offer_id: UUID) -> OfferDraft:
    return review_draft(get_visible_offer(get_current_user(), offer_id))


@blueprint.put("/offers/<uuid:offer_id>/draft")
@blueprint.body(schemas.OfferDraftInput)
@blueprint.returns(OfferDraft)
def save_offer_draft(draft_input: schemas.OfferDraftInput, offer_id: UUID) -> OfferDraft:
    offer = _lock_editable_offer(offer_id)
    drafts.save_draft(offer, draft_input)
    return review_draft(offer)


@blueprint.post("/offers/<uuid:offer_id>/mls-check")
@blueprint.body(schemas.MlsCheckInput)
@blueprint.returns(OfferDraft)
def check_offer_mls(check_input: schemas.MlsCheckInput, offer_id: UUID) -> OfferDraft:
    offer = _lock_editable_offer(offer_id)
    drafts.check_mls(offer, check_input)
    return review_draft(offer)


@blueprint.post("/offers/<uuid:offer_id>/buyer-prefill")
@blueprint.body(schemas.BuyerSourceInput)
@blueprint.returns(OfferDraft)
def prefill_offer_buyers(source: schemas.BuyerSourceInput, offer_id: UUID) -> OfferDraft:
    offer = _lock_editable_offer(offer_id)
    creation.prefill_from_buyer_source(get_current_user(), offer, source)
    documents.sync_documents(offer)
    return review_draft(offer)


@blueprint.post("/offers/<uuid:offer_id>/versions")
@blueprint.body(schemas.GenerationInput)
@blueprint.returns(GenerationResult, 202)
def generate_offer(generation_input: schemas.GenerationInput, offer_id: UUID) -> GenerationResult:
    offer = _lock_editable_offer(offer_id)
    version = generate_version(offer, get_current_user(), generation_input)
    return GenerationResult(version=describe_version(version) if version else None, draft=review_draft(offer))


@blueprint.post("/offers/<uuid:offer_id>/documents")
@blueprint.query(schemas.AgentDocumentInput)
@blueprint.files(FileUploadSchema)
@blueprint.returns(OfferDraft, 201)
def add_offer_document(
    document_input: schemas.AgentDocumentInput, upload: FileUpload, offer_id: UUID
) -> OfferDraft:
    offer = _lock_editable_offer(offer_id)
    stored_file = store_uploaded_parts(offer.brokerage_id, upload["file"])
    is_buyer_document = document_input.kind != schemas.AgentDocumentKind.OTHER
    documents.add_agent_document(
        offer, document_input.title, stored_file, is_buyer_document=is_buyer_document
    )
    return review_draft(offer)


@blueprint.patch("/offer-documents/<uuid:offer_document_id>")
@blueprint.body(schemas.OfferDocumentChoiceInput)
@blueprint.returns(OfferDraft)
def update_offer_document(choice: schemas.OfferDocumentChoiceInput, offer_document_id: UUID) -> OfferDraft:
    offer, document = _lock_editable_document(offer_document_id)
    if choice.is_removed is not None:
        documents.set_removed(document, choice.is_removed)
    if choice.is_pending_upload is not None:
        documents.set_pending_upload(document, choice.is_pending_upload)
    return review_draft(offer)


@blueprint.post("/offer-documents/<uuid:offer_document_id>/file")
@blueprint.files(FileUploadSchema)
@blueprint.returns(OfferDraft)
def upload_offer_document_file(upload: FileUpload, offer_document_id: UUID) -> OfferDraft:
    offer, document = _lock_editable_document(offer_document_id)
    stored_file = store_uploaded_parts(offer.brokerage_id, upload["file"])
    documents.replace_document_file(document, stored_file)
    if offer.transaction:
        complete_pending_document(offer.transaction, get_current_user(), document.title, stored_file)
    return review_draft(offer)


@blueprint.get("/offer-documents/<uuid:offer_document_id>/content")
@blueprint.returns_file()
def get_offer_document_content(offer_document_id: UUID) -> Response:
    return send_file_content(*_get_document_file(offer_document_id))


@blueprint.get("/offer-documents/<uuid:offer_document_id>/pages/<int:page_number>")
@blueprint.returns_file("image/jpeg")
def get_offer_document_page(offer_document_id: UUID, page_number: int) -> Response:
    stored_file, _ = _get_document_file(offer_document_id)
    return send_page_image(stored_file, page_number)
