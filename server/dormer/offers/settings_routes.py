"""An office's offer defaults, and the brokerage's approval of the built-in agreement."""

from io import BytesIO
from uuid import UUID

from flask import Response, send_file

from dormer.core.api import ApiBlueprint
from dormer.core.audit import record_audit_event
from dormer.core.errors import NotFoundError
from dormer.files.models import JPEG_MIME_TYPE, PDF_MIME_TYPE
from dormer.files.page_images import PAGE_EDGE_PIXELS
from dormer.files.pdfs import count_pdf_pages, render_pdf_page
from dormer.files.thread_pool import run_in_thread
from dormer.offers import approvals
from dormer.offers.defaults import OfferDefaults, get_office_defaults, save_office_defaults
from dormer.offers.sample_agreement import render_sample_agreement
from dormer.offers.schemas import PurchaseAgreementStatus
from dormer.users.access import STAFF_ROLES, get_current_user, get_visible_office, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("offer_settings", __name__)


@blueprint.get("/offices/<uuid:office_id>/offer-defaults")
@require_role(*STAFF_ROLES)
@blueprint.returns(OfferDefaults)
def get_offer_defaults(office_id: UUID) -> OfferDefaults:
    return get_office_defaults(get_visible_office(get_current_user(), office_id).id)


@blueprint.put("/offices/<uuid:office_id>/offer-defaults")
@require_role(*STAFF_ROLES)
@blueprint.body(OfferDefaults)
@blueprint.returns(OfferDefaults)
def save_offer_defaults(defaults: OfferDefaults, office_id: UUID) -> OfferDefaults:
    user = get_current_user()
    office = get_visible_office(user, office_id)
    save_office_defaults(office, defaults)
    summary = f"Changed the offer defaults of {office.name}"
    record_audit_event(user.brokerage_id, user.id, "offers.save_defaults", summary, office_id=str(office.id))
    return defaults


def _count_sample_pages() -> int:
    return run_in_thread(count_pdf_pages, run_in_thread(render_sample_agreement))


def _get_agreement_status() -> PurchaseAgreementStatus:
    approval = approvals.find_approval(get_current_user().brokerage_id)
    return PurchaseAgreementStatus(
        wording_version=approvals.AGREEMENT_WORDING_VERSION,
        page_count=_count_sample_pages(),
        approved_at=approval.created_at if approval else None,
        approved_by_name=approval.approved_by.name if approval else None,
    )


@blueprint.get("/purchase-agreement")
@require_role(Role.ADMIN)
@blueprint.returns(PurchaseAgreementStatus)
def get_purchase_agreement() -> PurchaseAgreementStatus:
    return _get_agreement_status()


@blueprint.get("/purchase-agreement/content")
@require_role(Role.ADMIN)
@blueprint.returns_file(PDF_MIME_TYPE)
def get_purchase_agreement_content() -> Response:
    content = BytesIO(run_in_thread(render_sample_agreement))
    return send_file(content, PDF_MIME_TYPE, as_attachment=True, download_name="Purchase agreement.pdf")


@blueprint.get("/purchase-agreement/pages/<int:page_number>")
@require_role(Role.ADMIN)
@blueprint.returns_file(JPEG_MIME_TYPE)
def get_purchase_agreement_page(page_number: int) -> Response:
    if not 1 <= page_number <= _count_sample_pages():
        raise NotFoundError(f"page_number={page_number} not found")
    image = run_in_thread(render_pdf_page, render_sample_agreement(), page_number, PAGE_EDGE_PIXELS)
    return Response(image, mimetype=JPEG_MIME_TYPE)


@blueprint.put("/purchase-agreement/approval")
@require_role(Role.ADMIN)
@blueprint.returns(PurchaseAgreementStatus)
def approve_purchase_agreement() -> PurchaseAgreementStatus:
    approvals.approve_agreement(get_current_user())
    return _get_agreement_status()


@blueprint.delete("/purchase-agreement/approval")
@require_role(Role.ADMIN)
@blueprint.returns(PurchaseAgreementStatus)
def revoke_purchase_agreement_approval() -> PurchaseAgreementStatus:
    approvals.revoke_approval(get_current_user())
    return _get_agreement_status()
