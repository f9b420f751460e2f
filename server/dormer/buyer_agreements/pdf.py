"""The PDF of a buyer agreement."""

from dataclasses import dataclass

from dormer.addresses.states import MANDATORY_FORM_STATE_NAMES
from dormer.buyer_agreements.models import BuyerAgreement
from dormer.buyer_agreements.state_forms import fill_agreement_form, load_agreement_forms
from dormer.core.phone_numbers import format_phone_number
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.pdf_rendering import convert_html_to_pdf, render_html
from dormer.files.service import store_generated_file
from dormer.files.signer_positions import SignerPosition, list_signer_positions, serialize_positions


@dataclass(frozen=True, kw_only=True)
class AgreementPdf:
    content: bytes
    positions: list[SignerPosition]
    is_summary: bool


def render_agreement_html(agreement: BuyerAgreement) -> str:
    mandatory_form_state = MANDATORY_FORM_STATE_NAMES.get(agreement.state_code)
    return render_html(
        "buyer_agreements/summary.html" if mandatory_form_state else "buyer_agreements/agreement.html",
        agreement=agreement,
        agent=agreement.owner,
        brokerage=agreement.owner.brokerage,
        mandatory_form_state=mandatory_form_state,
        format_phone_number=format_phone_number,
    )


def render_buyer_agreement(agreement: BuyerAgreement) -> AgreementPdf:
    """CPU-heavy: call it in the worker."""
    form_set = load_agreement_forms(agreement)
    # A form with problems was enabled after these terms were saved, so it does not apply to them.
    if form_set.forms and not form_set.blocking_problems:
        filled_form = fill_agreement_form(agreement, form_set)
        return AgreementPdf(
            content=filled_form.content, positions=filled_form.signer_positions, is_summary=False
        )
    rendered_pdf = convert_html_to_pdf(render_agreement_html(agreement))
    return AgreementPdf(
        content=rendered_pdf.content,
        positions=list_signer_positions(rendered_pdf),
        is_summary=agreement.state_code in MANDATORY_FORM_STATE_NAMES,
    )


def store_agreement_pdf(agreement: BuyerAgreement, pdf: AgreementPdf) -> None:
    agreement.file = store_generated_file(agreement.brokerage_id, pdf.content, PDF_MIME_TYPE)
    agreement.signer_positions_json = serialize_positions(pdf.positions)
    agreement.is_summary = pdf.is_summary
