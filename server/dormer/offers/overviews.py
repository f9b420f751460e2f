"""Offers as lists and the detail screen show them."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import func

from dormer.core.database import db
from dormer.core.pagination import Page, paginate
from dormer.offers import version_history as history
from dormer.offers.access import select_offers, select_visible_offers
from dormer.offers.buyers import get_buyer_names
from dormer.offers.changes import TermChange, list_term_changes
from dormer.offers.contract_terms import describe_contract_terms, find_contract_terms, overlay_transaction
from dormer.offers.descriptions import describe_contingency, describe_terms
from dormer.offers.drafts import is_deletable, is_editable
from dormer.offers.models import (
    AWAITING_ANSWER_STATUSES,
    LOST_STATUSES,
    OPEN_STATUSES,
    Offer,
    OfferSide,
    OfferStatus,
    OfferVersion,
)
from dormer.offers.negotiation import find_sendable_version, list_term_warnings
from dormer.offers.schemas import (
    OfferCounts,
    OfferDetail,
    OfferGroup,
    OfferQuery,
    OfferSummary,
    OfferVersionDetail,
)
from dormer.offers.terms import OfferTerms, get_contingency_day_counts, list_applicable_contingencies
from dormer.offers.texas_periods import get_fixed_periods
from dormer.offers.transaction_sync import list_attached_file_ids
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User

STATUSES_BY_GROUP = {
    OfferGroup.DRAFTS: (OfferStatus.DRAFT, OfferStatus.GENERATED),
    OfferGroup.AWAITING_ANSWER: AWAITING_ANSWER_STATUSES,
    OfferGroup.ACCEPTED: (OfferStatus.ACCEPTED,),
    OfferGroup.ENDED: (*LOST_STATUSES, OfferStatus.TERMINATED),
}
TURNS_BY_STATUS = {OfferStatus.SENT: OfferSide.SELLER, OfferStatus.COUNTERED: OfferSide.BUYER}


def list_offers(user: User, query: OfferQuery) -> Page[OfferSummary]:
    statement = select_visible_offers(user)
    if query.group:
        statement = statement.where(Offer.status.in_(STATUSES_BY_GROUP[query.group]))
    if query.transaction_id:
        statement = statement.where(Offer.transaction_id == query.transaction_id)
    page = paginate(statement, [Offer.created_at, Offer.id], query.cursor, descending=True)
    return Page([summarize_offer(offer) for offer in page.items], page.next_cursor)


def list_awaiting_offers(user: User, max_count: int) -> list[OfferSummary]:
    """Return the offers that await an answer from either side, the soonest to expire first."""
    statement = select_visible_offers(user).where(
        Offer.status.in_(AWAITING_ANSWER_STATUSES), Transaction.status == TransactionStatus.LISTING
    )
    offers = db.session.scalars(statement.order_by(Offer.expires_at, Offer.id).limit(max_count))
    return [summarize_offer(offer) for offer in offers]


def count_offers(user: User) -> OfferCounts:
    counts = [
        func.count().filter(Offer.status.in_(statuses)).label(group)
        for group, statuses in STATUSES_BY_GROUP.items()
    ]
    statement = select_visible_offers(user).with_only_columns(*counts, maintain_column_froms=True)
    return OfferCounts(**db.session.execute(statement).one()._asdict())


def _get_current_terms(offer: Offer) -> OfferTerms:
    terms = (history.find_current_version(offer) or offer).terms
    if offer.status == OfferStatus.ACCEPTED and offer.transaction:
        return overlay_transaction(terms, offer.transaction)
    return terms


def summarize_offer(offer: Offer, current_terms: OfferTerms | None = None) -> OfferSummary:
    terms = current_terms or _get_current_terms(offer)
    counter = history.find_open_counter(offer)
    listing = offer.listing
    is_accepted = offer.status == OfferStatus.ACCEPTED
    return OfferSummary(
        id=offer.id,
        status=offer.status,
        turn=TURNS_BY_STATUS.get(offer.status),
        owner_id=offer.owner_id,
        owner_name=offer.owner.name,
        transaction_id=offer.transaction_id,
        timezone=offer.timezone,
        address=terms.property.address or None,
        city=terms.property.city or None,
        mls_number=offer.mls_number,
        listing_id=offer.listing_id,
        has_photo=listing is not None and listing.has_photo,
        buyers=[buyer.name for buyer in terms.buyers if buyer.name],
        price_cents=terms.price_cents,
        earnest_cents=terms.earnest_cents,
        financing=terms.financing,
        contingencies=list(get_contingency_day_counts(terms)),
        close_date=terms.close_date,
        expires_at=counter.terms.expires_at if counter else terms.expires_at,
        counter_price_cents=counter.terms.price_cents if counter else None,
        accepted_on=offer.transaction.accepted_on if is_accepted and offer.transaction else offer.accepted_on,
        updated_at=offer.updated_at,
    )


def describe_offer(offer: Offer) -> OfferDetail:
    db.session.flush()
    transaction, is_accepted = offer.transaction, offer.status == OfferStatus.ACCEPTED
    contract_terms = find_contract_terms(transaction) if transaction and is_accepted else None
    terms = replace(contract_terms, expires_at=None) if contract_terms else _get_current_terms(offer)
    term_lines = (
        describe_contract_terms(terms, transaction)
        if transaction and is_accepted
        else describe_terms(terms, offer.timezone)
    )
    current_version, counter = history.find_current_version(offer), history.find_open_counter(offer)
    sendable_version = find_sendable_version(offer)
    other_offers = _list_other_open_offers(offer) if is_accepted or offer.status in LOST_STATUSES else []
    is_negotiable = (
        is_editable(offer) and transaction is not None and transaction.status == TransactionStatus.LISTING
    )
    attached_file_ids = list_attached_file_ids(transaction)
    return OfferDetail(
        **vars(summarize_offer(offer, terms)),
        current_term_lines=[line for line in term_lines if line.text],
        current_version_id=current_version.id if current_version else None,
        open_counter_id=counter.id if counter else None,
        counter_warnings=list_term_warnings(offer, counter.terms) if counter else [],
        sendable_version_id=sendable_version.id if sendable_version else None,
        acceptable_version_ids=[
            version.id for version in history.list_acceptable_versions(offer) if is_negotiable
        ],
        versions=[_describe_version(version, attached_file_ids) for version in offer.versions],
        draft_changes=_list_draft_changes(offer),
        is_editable=is_negotiable or transaction is None,
        is_deletable=is_deletable(offer),
        listing_agent_name=offer.terms.listing_agent.name,
        listing_agent_email=offer.terms.listing_agent.email,
        can_cancel_transaction=offer.status in LOST_STATUSES
        and is_negotiable
        and all(other.transaction_id != offer.transaction_id for other in other_offers),
        other_open_offers=[
            summarize_offer(other)
            for other in other_offers
            if is_accepted
            and other.status != OfferStatus.DRAFT
            and get_buyer_names(other.terms) & get_buyer_names(terms)
        ],
    )


def _list_other_open_offers(offer: Offer) -> Sequence[Offer]:
    statement = select_offers().where(
        Offer.owner_id == offer.owner_id, Offer.status.in_(OPEN_STATUSES), Offer.id != offer.id
    )
    return db.session.scalars(statement.order_by(Offer.created_at)).all()


def _list_draft_changes(offer: Offer) -> list[TermChange]:
    latest_version = history.find_latest_version(offer)
    if latest_version is None or not is_editable(offer):
        return []
    terms = offer.terms
    if latest_version.author_side == OfferSide.SELLER:
        # Recording a counter gives the draft an expiry of its own, which is not the agent's edit.
        terms = replace(terms, expires_at=latest_version.terms.expires_at)
    return list_term_changes(latest_version.terms, terms, offer.timezone)


def describe_version(version: OfferVersion) -> OfferVersionDetail:
    db.session.flush()
    return _describe_version(version, list_attached_file_ids(version.offer.transaction))


def _describe_version(version: OfferVersion, attached_file_ids: set[UUID]) -> OfferVersionDetail:
    offer, terms, packet_file = version.offer, version.terms, version.packet_file
    previous_version = history.find_previous_version(version)
    return OfferVersionDetail(
        id=version.id,
        offer_id=version.offer_id,
        number=version.number,
        title=history.get_version_title(version),
        author_side=version.author_side,
        created_at=version.created_at,
        terms=terms,
        negotiable_contingencies=[
            describe_contingency(terms, kind)
            for kind in list_applicable_contingencies(terms)
            if kind not in get_fixed_periods(terms)
        ],
        changes=list_term_changes(previous_version.terms, terms, offer.timezone) if previous_version else [],
        acknowledged_warnings=version.acknowledged_warnings,
        packet_status=version.packet_status,
        failure_message=version.failure_message,
        is_summary=version.is_summary,
        file_id=packet_file.id if packet_file else None,
        mime_type=packet_file.mime_type if packet_file else None,
        page_count=packet_file.page_count if packet_file else None,
        is_signed=version.signed_file is not None,
        has_executed_copy=version.executed_file is not None,
        is_attached=packet_file is not None and packet_file.id in attached_file_ids,
        exchanged_at=version.exchanged_at,
        recipient_email=version.recipient_email,
        delivery_status=version.outbox_message.status if version.outbox_message else None,
    )
