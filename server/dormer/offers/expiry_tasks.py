"""Reminds agents of offers about to expire, and marks the ones that have."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement

from dormer.core.background import periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.formatting import format_instant
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from dormer.offers.access import select_offers
from dormer.offers.events import publish_offer_change
from dormer.offers.models import AWAITING_ANSWER_STATUSES, Offer, OfferStatus
from dormer.transactions.models import TransactionStatus

REMINDER_LEAD_TIME = timedelta(hours=3)


@periodic_task(timedelta(minutes=1))
def process_offer_expiry() -> None:
    now = get_now()
    for offer in _claim_offers(Offer.expires_at <= now):
        body = "If it was signed in time, you can still record the acceptance."
        _notify_owner(offer, NotificationKind.OFFER_UPDATE, "expired", body)
        offer.status = OfferStatus.EXPIRED
        publish_offer_change(offer)
    for offer in _claim_offers(
        Offer.expires_at <= now + REMINDER_LEAD_TIME, Offer.expiry_reminded_at.is_(None)
    ):
        party = "Your buyers have" if offer.status == OfferStatus.COUNTERED else "The seller has"
        body = f"{party} until {format_instant(offer.expires_at or now, offer.timezone)} to answer."
        _notify_owner(offer, NotificationKind.OFFER_EXPIRING, "expires soon", body)
        offer.expiry_reminded_at = now


def _claim_offers(*conditions: ColumnElement[bool]) -> Sequence[Offer]:
    statement = select_offers().where(Offer.status.in_(AWAITING_ANSWER_STATUSES), *conditions)
    return db.session.scalars(statement.with_for_update(of=Offer, skip_locked=True)).all()


def _notify_owner(offer: Offer, kind: NotificationKind, event_text: str, body: str) -> None:
    if offer.transaction and offer.transaction.status == TransactionStatus.LISTING:
        subject = "The seller’s counter" if offer.status == OfferStatus.COUNTERED else "Your offer"
        title = f"{subject} on {offer.transaction.address} {event_text}"
        notify_user(offer.owner, kind, title, body, f"/offers/{offer.id}")
