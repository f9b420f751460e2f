"""Offers, their versions and their negotiation."""

from uuid import UUID

from flask import Response

from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.errors import require_found
from dormer.core.pagination import Page
from dormer.files.models import StoredFile
from dormer.files.responses import send_file_content, send_page_image
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.files.service import store_uploaded_parts
from dormer.offers import acceptance, drafts, negotiation, overviews, schemas, sending
from dormer.offers.access import get_visible_offer, get_visible_offer_without_documents, get_visible_version
from dormer.offers.models import OfferVersion
from dormer.offers.overviews import describe_offer, describe_version
from dormer.offers.schemas import OfferDetail, OfferVersionDetail
from dormer.offers.version_history import get_version_title
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("offers", __name__)

EXPIRED_LINK_TEXT = "This link no longer works. Ask the agent who sent it for a new one."


def _lock_version(offer_version_id: UUID) -> OfferVersion:
    return get_visible_version(get_current_user(), offer_version_id, lock=True)


def _get_packet_file(version: OfferVersion) -> StoredFile:
    return require_found(version.packet_file, f"file of offer_version_id={version.id}")


@blueprint.get("/offers")
@blueprint.query(schemas.OfferQuery)
@blueprint.returns_page(schemas.OfferSummary)
def list_offers(query: schemas.OfferQuery) -> Page[schemas.OfferSummary]:
    return overviews.list_offers(get_current_user(), query)


@blueprint.get("/offers/counts")
@blueprint.returns(schemas.OfferCounts)
def count_offers() -> schemas.OfferCounts:
    return overviews.count_offers(get_current_user())


@blueprint.get("/offers/<uuid:offer_id>")
@blueprint.returns(OfferDetail)
def get_offer(offer_id: UUID) -> OfferDetail:
    return describe_offer(get_visible_offer_without_documents(get_current_user(), offer_id))


@blueprint.delete("/offers/<uuid:offer_id>")
@blueprint.returns_nothing()
def delete_offer(offer_id: UUID) -> None:
    drafts.delete_offer(get_visible_offer(get_current_user(), offer_id, lock=True))


@blueprint.post("/offers/<uuid:offer_id>/counters")
@blueprint.body(schemas.CounterInput)
@blueprint.returns(OfferDetail, 201)
def record_offer_counter(counter_input: schemas.CounterInput, offer_id: UUID) -> OfferDetail:
    offer = get_visible_offer(get_current_user(), offer_id, lock=True)
    negotiation.record_counter(offer, get_current_user(), counter_input)
    return describe_offer(offer)


@blueprint.put("/offers/<uuid:offer_id>/outcome")
@blueprint.body(schemas.OfferOutcomeInput)
@blueprint.returns(OfferDetail)
def end_offer(outcome_input: schemas.OfferOutcomeInput, offer_id: UUID) -> OfferDetail:
    offer = get_visible_offer(get_current_user(), offer_id, lock=True)
    negotiation.end_offer(offer, get_current_user(), outcome_input.outcome)
    return describe_offer(offer)


@blueprint.get("/offer-versions/<uuid:offer_version_id>")
@blueprint.returns(OfferVersionDetail)
def get_offer_version(offer_version_id: UUID) -> OfferVersionDetail:
    return describe_version(get_visible_version(get_current_user(), offer_version_id))


@blueprint.get("/offer-versions/<uuid:offer_version_id>/content")
@blueprint.returns_file()
def get_offer_version_content(offer_version_id: UUID) -> Response:
    version = get_visible_version(get_current_user(), offer_version_id)
    return send_file_content(_get_packet_file(version), get_version_title(version))


@blueprint.get("/offer-versions/<uuid:offer_version_id>/pages/<int:page_number>")
@blueprint.returns_file("image/jpeg")
def get_offer_version_page(offer_version_id: UUID, page_number: int) -> Response:
    return send_page_image(
        _get_packet_file(get_visible_version(get_current_user(), offer_version_id)), page_number
    )


@blueprint.put("/offer-versions/<uuid:offer_version_id>/attachment")
@blueprint.returns(OfferDetail)
def attach_offer_version(offer_version_id: UUID) -> OfferDetail:
    version = _lock_version(offer_version_id)
    negotiation.attach_packet(version, get_current_user())
    return describe_offer(version.offer)


@blueprint.post("/offer-versions/<uuid:offer_version_id>/emails")
@blueprint.body(schemas.OfferEmailInput)
@blueprint.returns(OfferDetail, 202)
def email_offer_version(email_input: schemas.OfferEmailInput, offer_version_id: UUID) -> OfferDetail:
    version = _lock_version(offer_version_id)
    sending.send_version(version, get_current_user(), email_input)
    return describe_offer(version.offer)


@blueprint.put("/offer-versions/<uuid:offer_version_id>/sent")
@blueprint.returns(OfferDetail)
def mark_offer_version_sent(offer_version_id: UUID) -> OfferDetail:
    version = _lock_version(offer_version_id)
    negotiation.mark_sent(version, get_current_user())
    return describe_offer(version.offer)


@blueprint.post("/offer-versions/<uuid:offer_version_id>/counter-file")
@blueprint.files(FileUploadSchema)
@blueprint.returns(OfferDetail)
def upload_offer_counter_file(upload: FileUpload, offer_version_id: UUID) -> OfferDetail:
    version = _lock_version(offer_version_id)
    stored_file = store_uploaded_parts(version.brokerage_id, upload["file"])
    negotiation.store_counter_file(version, get_current_user(), stored_file)
    return describe_offer(version.offer)


@blueprint.post("/offer-versions/<uuid:offer_version_id>/executed-copy")
@blueprint.files(FileUploadSchema)
@blueprint.returns(OfferDetail)
def upload_offer_executed_copy(upload: FileUpload, offer_version_id: UUID) -> OfferDetail:
    version = _lock_version(offer_version_id)
    stored_file = store_uploaded_parts(version.brokerage_id, upload["file"])
    acceptance.store_executed_copy(version, get_current_user(), stored_file)
    return describe_offer(version.offer)


@blueprint.post("/offer-versions/<uuid:offer_version_id>/acceptance-preview")
@blueprint.body(schemas.OfferAcceptanceInput)
@blueprint.returns(schemas.OfferAcceptancePreview)
def preview_offer_acceptance(
    acceptance_input: schemas.OfferAcceptanceInput, offer_version_id: UUID
) -> schemas.OfferAcceptancePreview:
    return acceptance.preview_acceptance(
        get_visible_version(get_current_user(), offer_version_id), acceptance_input
    )


@blueprint.put("/offer-versions/<uuid:offer_version_id>/acceptance")
@blueprint.body(schemas.OfferAcceptanceInput)
@blueprint.returns(OfferDetail)
def accept_offer_version(
    acceptance_input: schemas.OfferAcceptanceInput, offer_version_id: UUID
) -> OfferDetail:
    version = _lock_version(offer_version_id)
    acceptance.accept_version(version, get_current_user(), acceptance_input)
    return describe_offer(version.offer)


@blueprint.get("/public/offer-packets/<packet_token>")
@allow_anonymous
@blueprint.returns_file()
def download_offer_packet(packet_token: str) -> Response:
    version = sending.find_linked_version(packet_token)
    if version is None:
        return Response(EXPIRED_LINK_TEXT, 404, mimetype="text/plain")
    return send_file_content(_get_packet_file(version), get_version_title(version))
