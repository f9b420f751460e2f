from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dormer.buyer_agreements.models import BuyerAgreement
from dormer.buyer_agreements.pdf import render_buyer_agreement, store_agreement_pdf
from dormer.core.background import background_task, enqueue_after_commit, periodic_task
from dormer.core.database import db


@background_task
def build_buyer_agreement_pdf(buyer_agreement_id: UUID) -> None:
    """The row stays locked while it renders, so an edit cannot leave a PDF of older terms."""
    statement = select(BuyerAgreement).filter_by(id=buyer_agreement_id, file_id=None)
    agreement = db.session.scalar(statement.with_for_update(of=BuyerAgreement, skip_locked=True))
    if agreement:
        store_agreement_pdf(agreement, render_buyer_agreement(agreement))


@periodic_task(timedelta(minutes=1))
def enqueue_missing_buyer_agreement_pdfs() -> None:
    for agreement_id in db.session.scalars(
        select(BuyerAgreement.id).filter_by(file_id=None, archived_at=None)
    ):
        enqueue_after_commit(build_buyer_agreement_pdf, agreement_id)
