"""Renders the comparison in the worker and files it in the listing's documents."""

from uuid import UUID

from sqlalchemy import select

from dormer.contracts.models import ComparisonExport
from dormer.contracts.received_offer_overview import build_overview
from dormer.contracts.received_terms import build_offer_property
from dormer.core.background import background_task, enqueue_after_commit
from dormer.core.clock import get_now, get_today
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError
from dormer.documents.service import attach_file_to_transaction
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.pdf_rendering import render_pdf
from dormer.files.service import store_generated_file
from dormer.offers.descriptions import describe_address
from dormer.offers.models import PacketStatus
from dormer.transactions.models import Transaction
from dormer.users.models import User

OFFERS_PER_TABLE = 4


def request_comparison_export(transaction: Transaction, user: User) -> ComparisonExport:
    if not build_overview(transaction).comparison.offer_ids:
        raise ConflictError("no_open_offers", f"transaction_id={transaction.id} has no offer to compare")
    export = insert_record(
        ComparisonExport(
            brokerage_id=transaction.brokerage_id, transaction_id=transaction.id, requested_by_id=user.id
        )
    )
    enqueue_after_commit(generate_comparison_pdf, export.id)
    return export


@background_task
def generate_comparison_pdf(export_id: UUID) -> None:
    export = db.session.scalar(
        select(ComparisonExport)
        .filter_by(id=export_id, pdf_status=PacketStatus.PENDING)
        .with_for_update(skip_locked=True)
    )
    if export is None:
        return
    transaction = db.session.get_one(Transaction, export.transaction_id)
    stored_file = store_generated_file(export.brokerage_id, _render_comparison(transaction), PDF_MIME_TYPE)
    today = get_today(transaction.timezone)
    name = f"Offer comparison, {today:%B} {today.day}"
    user = db.session.get_one(User, export.requested_by_id)
    export.document_id = attach_file_to_transaction(transaction, stored_file, name, user).id
    export.pdf_status = PacketStatus.READY


def _render_comparison(transaction: Transaction) -> bytes:
    overview = build_overview(transaction)
    offers_by_id = {offer.id: offer for offer in overview.offers}
    return render_pdf(
        "contracts/comparison.html",
        address=describe_address(build_offer_property(transaction)),
        agent=db.session.get_one(User, transaction.owner_id),
        prepared_at=get_now(),
        timezone=transaction.timezone,
        comparison=overview.comparison,
        offers=[offers_by_id[offer_id] for offer_id in overview.comparison.offer_ids],
        offers_per_table=OFFERS_PER_TABLE,
    ).content
