"""A transaction's time-of-sale items with their due and expiry dates."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import and_, func, select

from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.deadlines.models import Deadline, DeadlineType
from dormer.documents.models import TransactionDocument
from dormer.time_of_sale.models import Milestone, TimeOfSaleItem, TimeOfSaleStatus
from dormer.time_of_sale.schemas import ChecklistItem
from dormer.transactions.models import Transaction

# Under the Austin energy audit ordinance, the buyer receives the audit 3 days before the option period ends.
OPTION_END_LEAD_TIME = timedelta(days=3)


def list_checklist_items(transaction: Transaction) -> list[ChecklistItem]:
    is_attached = and_(
        TransactionDocument.id == TimeOfSaleItem.document_id, TransactionDocument.archived_at.is_(None)
    )
    statement = (
        select(TimeOfSaleItem, TransactionDocument.name)
        .outerjoin(TransactionDocument, is_attached)
        .where(TimeOfSaleItem.transaction_id == transaction.id)
    )
    rows = db.session.execute(statement).all()
    milestones = {item.milestone for item, _ in rows}
    due_dates = {milestone: _find_due_date(transaction, milestone) for milestone in milestones}
    items = [
        _create_checklist_item(item, name, due_dates[item.milestone], transaction) for item, name in rows
    ]
    return sorted(items, key=lambda item: (list(Milestone).index(item.milestone), item.label))


def list_outstanding_items(transaction: Transaction) -> list[ChecklistItem]:
    return [item for item in list_checklist_items(transaction) if item.is_outstanding]


def _create_checklist_item(
    item: TimeOfSaleItem, document_name: str | None, due_on: date | None, transaction: Transaction
) -> ChecklistItem:
    close_date = transaction.close_date or get_today(transaction.timezone)
    is_expired_at_closing = item.expires_on is not None and item.expires_on < close_date
    expires_before_closing = is_expired_at_closing and item.status != TimeOfSaleStatus.WAIVED
    return ChecklistItem(
        id=item.id,
        label=item.label,
        required=item.required,
        status=item.status,
        milestone=item.milestone,
        responsible_party=item.responsible_party,
        jurisdiction=item.jurisdiction,
        due_on=due_on,
        valid_day_count=item.valid_day_count,
        issued_on=item.issued_on,
        expires_on=item.expires_on,
        expires_before_closing=expires_before_closing,
        is_outstanding=item.required and (item.status == TimeOfSaleStatus.OPEN or expires_before_closing),
        note=item.note,
        document_id=item.document_id if document_name else None,
        document_name=document_name,
    )


def _find_due_date(transaction: Transaction, milestone: Milestone) -> date | None:
    match milestone:
        case Milestone.BEFORE_MARKETING:
            return transaction.on_market_on
        case Milestone.BEFORE_CONTRACT:
            return transaction.accepted_on
        case Milestone.BEFORE_OPTION_END:
            option_end_date = _find_option_end_date(transaction)
            return option_end_date - OPTION_END_LEAD_TIME if option_end_date else None
        case Milestone.BEFORE_CLOSING:
            return transaction.close_date


def _find_option_end_date(transaction: Transaction) -> date | None:
    statement = select(func.max(Deadline.due_at)).where(
        Deadline.transaction_id == transaction.id,
        Deadline.deadline_type == DeadlineType.OPTION,
        Deadline.cancelled_at.is_(None),
    )
    due_at = db.session.scalar(statement)
    return due_at.astimezone(ZoneInfo(transaction.timezone)).date() if due_at else None
