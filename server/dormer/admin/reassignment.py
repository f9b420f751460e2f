"""Hands a deactivated member's open work to a colleague. Finished work keeps its agent of record."""

from dataclasses import replace

from sqlalchemy import Select, and_, func, or_, select, update

from dormer.admin.member_schemas import OpenWorkCounts
from dormer.buyer_agreements.models import BuyerAgreement
from dormer.buyer_agreements.service import reassign_buyer_agreement
from dormer.core.audit import record_audit_event
from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from dormer.offers.creation import build_offer_agent
from dormer.offers.drafts import is_editable
from dormer.offers.models import OPEN_STATUSES as OPEN_OFFER_STATUSES
from dormer.offers.models import Offer
from dormer.signatures.models import ACTIVE_STATUSES, SignatureRequest
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User

OPEN_TRANSACTION_STATUSES = (TransactionStatus.LISTING, TransactionStatus.UNDER_CONTRACT)


def count_open_work(user: User) -> OpenWorkCounts:
    transaction_count, offer_count, buyer_agreement_count = (
        db.session.scalars(statement.with_only_columns(func.count(), maintain_column_froms=True)).one()
        for statement in (
            _select_open_transactions(user),
            _select_open_offers(user),
            _select_current_agreements(user),
        )
    )
    return OpenWorkCounts(transaction_count, offer_count, buyer_agreement_count)


def reassign_open_work(admin: User, user: User, successor: User) -> None:
    if user.active:
        raise ConflictError("member_active", f"user_id={user.id} is not deactivated")
    if not successor.active:
        raise InvalidFieldsError({"successorId": "Choose an active member."})
    # Before the transactions, by whose owner they are found.
    for offer in db.session.scalars(_select_open_offers(user)):
        offer.owner_id = successor.id
        if is_editable(offer):
            offer.terms = replace(offer.terms, buyer_agent=build_offer_agent(successor))
    transactions = db.session.scalars(_select_open_transactions(user)).all()
    for transaction in transactions:
        transaction.owner_id = successor.id
        record_activity(transaction, admin, f"Reassigned from {user.name} to {successor.name}")
    for agreement in db.session.scalars(_select_current_agreements(user)):
        reassign_buyer_agreement(agreement, successor)
    db.session.execute(
        update(SignatureRequest)
        .filter_by(brokerage_id=user.brokerage_id, requester_id=user.id)
        .where(SignatureRequest.status.in_(ACTIVE_STATUSES))
        .values(requester_id=successor.id)
    )
    summary = f"Reassigned the open work of {user.name} to {successor.name}"
    record_audit_event(
        admin.brokerage_id, admin.id, "member.work_reassigned", summary, transaction_count=len(transactions)
    )
    notify_user(
        successor,
        NotificationKind.WORK_REASSIGNED,
        f"You’re taking over from {user.name}",
        f"{admin.name} gave you their open transactions, offers and buyer agreements.",
        "/transactions",
    )


def _select_open_transactions(user: User) -> Select[Transaction]:
    statement = select(Transaction).filter_by(owner_id=user.id, archived_at=None)
    return statement.where(Transaction.status.in_(OPEN_TRANSACTION_STATUSES))


def _select_open_offers(user: User) -> Select[Offer]:
    """Every offer of an open transaction stays with it, whatever the offer's own status."""
    transaction_ids = _select_open_transactions(user).with_only_columns(Transaction.id)
    is_open_without_transaction = and_(Offer.transaction_id.is_(None), Offer.status.in_(OPEN_OFFER_STATUSES))
    statement = select(Offer).filter_by(owner_id=user.id)
    return statement.where(or_(Offer.transaction_id.in_(transaction_ids), is_open_without_transaction))


def _select_current_agreements(user: User) -> Select[BuyerAgreement]:
    statement = select(BuyerAgreement).filter_by(owner_id=user.id, archived_at=None, cancelled_at=None)
    return statement.where(BuyerAgreement.expires_on >= get_today(user.office.timezone))
