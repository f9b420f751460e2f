from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import contains_eager

from dormer.contracts.amendment_pdf import generate_amendment_pdf
from dormer.contracts.comparison_export import generate_comparison_pdf
from dormer.contracts.models import Amendment, ComparisonExport, ReceivedOffer, ReceivedOfferStatus
from dormer.contracts.received_offers import describe_buyers
from dormer.core.background import enqueue_after_commit, periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.formatting import format_cents, format_instant
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from dormer.offers.models import PacketStatus
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User

PDF_TIMEOUT = timedelta(minutes=15)


@periodic_task(timedelta(minutes=1))
def resume_pending_contract_pdfs() -> None:
    """Queue the PDFs whose task was lost, and fail those still pending after `PDF_TIMEOUT`."""
    for amendment_id in _expire_and_list_pending_ids(Amendment):
        enqueue_after_commit(generate_amendment_pdf, amendment_id)
    for export_id in _expire_and_list_pending_ids(ComparisonExport):
        enqueue_after_commit(generate_comparison_pdf, export_id)


def _expire_and_list_pending_ids(model: type[Amendment | ComparisonExport]) -> list[UUID]:
    is_pending = model.pdf_status == PacketStatus.PENDING
    is_overdue = model.created_at < get_now() - PDF_TIMEOUT
    db.session.execute(update(model).where(is_pending, is_overdue).values(pdf_status=PacketStatus.FAILED))
    return list(db.session.scalars(select(model.id).where(is_pending)))


@periodic_task(timedelta(minutes=1))
def remind_of_expiring_received_offers() -> None:
    statement = (
        select(ReceivedOffer)
        .join(Transaction)
        .options(contains_eager(ReceivedOffer.transaction))
        .where(ReceivedOffer.status == ReceivedOfferStatus.PENDING, ReceivedOffer.remind_at <= get_now())
        .with_for_update(of=ReceivedOffer, skip_locked=True)
    )
    for offer in db.session.scalars(statement).all():
        offer.remind_at = None
        transaction, terms = offer.transaction, offer.terms
        is_active = transaction.archived_at is None and transaction.status in (
            TransactionStatus.LISTING,
            TransactionStatus.UNDER_CONTRACT,
        )
        if is_active and terms.expires_at and terms.expires_at > get_now():
            notify_user(
                db.session.get_one(User, transaction.owner_id),
                NotificationKind.OFFER_EXPIRING,
                f"An offer on {transaction.address} expires soon",
                f"{format_cents(terms.price_cents)} from {describe_buyers(offer)} is open until "
                f"{format_instant(terms.expires_at, transaction.timezone)}.",
                f"/transactions/{transaction.id}/received-offers/{offer.id}",
            )
