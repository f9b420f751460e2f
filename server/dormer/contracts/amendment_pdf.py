"""Renders an amendment, or its summary, in the worker."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from dormer.addresses.states import MANDATORY_FORM_STATE_NAMES
from dormer.contracts.current_terms import find_contract_state
from dormer.contracts.events import publish_contract_change
from dormer.contracts.models import Amendment, AmendmentSource
from dormer.contracts.received_terms import build_offer_property
from dormer.core.background import background_task
from dormer.core.database import db
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.pdf_rendering import render_pdf
from dormer.files.service import store_generated_file
from dormer.files.signer_positions import SignerRole, list_signer_positions, serialize_positions
from dormer.offers.agreement import SignatureLine
from dormer.offers.descriptions import describe_address, describe_parties
from dormer.offers.models import PacketStatus
from dormer.transactions.models import Party, Transaction

UNNAMED_SIGNATURE_COUNT = 2


@background_task
def generate_amendment_pdf(amendment_id: UUID) -> None:
    amendment = db.session.scalar(
        select(Amendment)
        .filter_by(id=amendment_id, pdf_status=PacketStatus.PENDING)
        .with_for_update(of=Amendment, skip_locked=True)
    )
    if amendment is None:
        return
    transaction = db.session.get_one(Transaction, amendment.transaction_id)
    publish_contract_change(transaction)
    state = find_contract_state(transaction)
    if state is None or amendment.contract_ended_at:
        amendment.pdf_status = PacketStatus.FAILED
        return
    is_summary = amendment.source == AmendmentSource.SUMMARY
    rendered_pdf = render_pdf(
        "contracts/amendment_summary.html" if is_summary else "contracts/amendment.html",
        title=amendment.title,
        amended=amendment.terms,
        address=describe_address(build_offer_property(transaction)),
        state_name=MANDATORY_FORM_STATE_NAMES.get(transaction.state_code),
        accepted_on=state.accepted_on,
        buyer_names=describe_parties(state.terms.buyers),
        seller_names=describe_parties(state.terms.sellers),
        signers=[
            *_list_signature_lines(SignerRole.BUYER, state.buyers),
            *_list_signature_lines(SignerRole.SELLER, state.sellers),
        ],
    )
    amendment.unsigned_file = store_generated_file(
        amendment.brokerage_id, rendered_pdf.content, PDF_MIME_TYPE
    )
    amendment.signer_positions_json = serialize_positions(list_signer_positions(rendered_pdf))
    amendment.signer_names = [party.name for party in state.buyers + state.sellers]
    amendment.pdf_status = PacketStatus.READY


def _list_signature_lines(role: SignerRole, parties: Sequence[Party]) -> list[SignatureLine]:
    names = [party.name for party in parties] or [""] * UNNAMED_SIGNATURE_COUNT
    return [SignatureLine(f"{role}-{index}", name, role.capitalize()) for index, name in enumerate(names)]
