from uuid import UUID

from flask import Response

from dormer.buyer_agreements import service
from dormer.buyer_agreements.access import get_visible_buyer_agreement
from dormer.buyer_agreements.models import BuyerAgreement
from dormer.buyer_agreements.schemas import BuyerAgreementInput, BuyerAgreementQuery, BuyerAgreementSchema
from dormer.buyer_agreements.tasks import build_buyer_agreement_pdf
from dormer.core.api import ApiBlueprint
from dormer.core.background import enqueue_after_commit
from dormer.core.errors import require_found
from dormer.core.pagination import Page
from dormer.files.models import JPEG_MIME_TYPE
from dormer.files.responses import send_file_content, send_page_image
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("buyer_agreements", __name__)


@blueprint.get("/buyer-agreements")
@blueprint.query(BuyerAgreementQuery)
@blueprint.returns_page(BuyerAgreementSchema)
def list_buyer_agreements(query: BuyerAgreementQuery) -> Page[BuyerAgreement]:
    return service.list_buyer_agreements(get_current_user(), query)


@blueprint.post("/buyer-agreements")
@blueprint.body(BuyerAgreementInput)
@blueprint.returns(BuyerAgreementSchema, 201)
def create_buyer_agreement(agreement_input: BuyerAgreementInput) -> BuyerAgreement:
    agreement = service.create_buyer_agreement(get_current_user(), agreement_input)
    enqueue_after_commit(build_buyer_agreement_pdf, agreement.id)
    return agreement


@blueprint.get("/buyer-agreements/<uuid:buyer_agreement_id>")
@blueprint.returns(BuyerAgreementSchema)
def get_buyer_agreement(buyer_agreement_id: UUID) -> BuyerAgreement:
    return get_visible_buyer_agreement(get_current_user(), buyer_agreement_id)


@blueprint.put("/buyer-agreements/<uuid:buyer_agreement_id>")
@blueprint.body(BuyerAgreementInput)
@blueprint.returns(BuyerAgreementSchema)
def update_buyer_agreement(agreement_input: BuyerAgreementInput, buyer_agreement_id: UUID) -> BuyerAgreement:
    agreement = get_visible_buyer_agreement(get_current_user(), buyer_agreement_id, for_update=True)
    service.update_buyer_agreement(agreement, agreement_input)
    enqueue_after_commit(build_buyer_agreement_pdf, agreement.id)
    return agreement


@blueprint.post("/buyer-agreements/<uuid:buyer_agreement_id>/cancel")
@blueprint.returns(BuyerAgreementSchema)
def cancel_buyer_agreement(buyer_agreement_id: UUID) -> BuyerAgreement:
    agreement = get_visible_buyer_agreement(get_current_user(), buyer_agreement_id, for_update=True)
    service.cancel_buyer_agreement(agreement)
    return agreement


@blueprint.delete("/buyer-agreements/<uuid:buyer_agreement_id>")
@blueprint.returns_nothing()
def delete_buyer_agreement(buyer_agreement_id: UUID) -> None:
    agreement = get_visible_buyer_agreement(get_current_user(), buyer_agreement_id, for_update=True)
    service.delete_buyer_agreement(agreement)


@blueprint.get("/buyer-agreements/<uuid:buyer_agreement_id>/content")
@blueprint.returns_file()
def get_buyer_agreement_content(buyer_agreement_id: UUID) -> Response:
    agreement = get_visible_buyer_agreement(get_current_user(), buyer_agreement_id)
    return send_file_content(require_found(agreement.current_file, "file"), agreement.title)


@blueprint.get("/buyer-agreements/<uuid:buyer_agreement_id>/pages/<int:page_number>")
@blueprint.returns_file(JPEG_MIME_TYPE)
def get_buyer_agreement_page(buyer_agreement_id: UUID, page_number: int) -> Response:
    agreement = get_visible_buyer_agreement(get_current_user(), buyer_agreement_id)
    return send_page_image(require_found(agreement.current_file, "file"), page_number)
