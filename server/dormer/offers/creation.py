"""Starts a draft from a transaction, an MLS number, another offer or nothing at all."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dormer.buyer_agreements.access import get_visible_buyer_agreement
from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.offers import buyers
from dormer.offers.access import get_visible_offer
from dormer.offers.defaults import (
    OfferDefaults,
    calculate_close_date,
    calculate_default_expiry,
    create_default_contingencies,
    get_office_defaults,
)
from dormer.offers.descriptions import describe_parties
from dormer.offers.documents import sync_documents
from dormer.offers.draft_schemas import BuyerSourceInput, OfferCreationInput
from dormer.offers.drafts import fill_property_defaults, update_timezone
from dormer.offers.listing_prefill import apply_listing, is_mistyped_number, refresh_listing
from dormer.offers.models import MlsCheckStatus, Offer, OfferStatus
from dormer.offers.periods import get_office_id, get_state_code
from dormer.offers.terms import (
    ContingencyKind,
    OfferAgent,
    OfferParty,
    OfferTerms,
    get_contingency,
    list_waived_contingencies,
    normalize_names,
)
from dormer.offers.transaction_sync import prefill_from_transaction
from dormer.offers.version_history import find_current_version, get_buyer_terms
from dormer.transactions.access import get_visible_transaction
from dormer.transactions.models import Transaction, TransactionSide, TransactionStatus
from dormer.users.models import User


def create_offer(user: User, creation_input: OfferCreationInput) -> Offer:
    transaction_id, source_offer_id = creation_input.transaction_id, creation_input.source_offer_id
    transaction = get_visible_transaction(user, transaction_id) if transaction_id else None
    source_offer = get_visible_offer(user, source_offer_id) if source_offer_id else None
    offer = _build_offer(user, creation_input, transaction)
    defaults = get_office_defaults(get_office_id(offer))

    offer.terms = _build_default_terms(offer.owner, defaults)
    if transaction:
        prefill_from_transaction(offer, transaction)
    lookup_error = refresh_listing(offer)
    if lookup_error and creation_input.mls_number and is_mistyped_number(lookup_error):
        raise lookup_error
    apply_listing(offer)
    update_timezone(offer)
    _fill_dates(offer, defaults, source_offer)
    fill_property_defaults(offer, defaults)

    transaction_buyers = offer.terms.buyers
    if source_offer_id or creation_input.buyer_agreement_id:
        prefill_from_buyer_source(user, offer, creation_input)
        _require_shared_buyer(offer, transaction_buyers)
    elif transaction_buyers:
        earlier_offer = buyers.find_earlier_offer(offer, transaction_buyers)
        buyers.prefill_buyers(offer, transaction_buyers, earlier_offer, defaults)
    if source_offer:
        offer.terms = _copy_negotiated_terms(offer.terms, get_buyer_terms(source_offer))

    sync_documents(offer)
    db.session.add(offer)
    db.session.flush()
    return offer


def prefill_from_buyer_source(user: User, offer: Offer, source: BuyerSourceInput) -> None:
    earlier_offer: Offer | None
    if source.source_offer_id:
        earlier_offer = get_visible_offer(user, source.source_offer_id)
        offer_buyers = get_buyer_terms(earlier_offer).buyers
    elif source.buyer_agreement_id:
        offer_buyers = buyers.list_agreement_buyers(
            get_visible_buyer_agreement(user, source.buyer_agreement_id)
        )
        earlier_offer = buyers.find_earlier_offer(offer, offer_buyers)
    else:
        raise InvalidFieldsError({"buyerAgreementId": "Choose the buyers."})
    buyers.prefill_buyers(offer, offer_buyers, earlier_offer, get_office_defaults(get_office_id(offer)))


def _require_shared_buyer(offer: Offer, transaction_buyers: list[OfferParty]) -> None:
    """Generating would otherwise overwrite the transaction's contacts with the offer's buyers."""
    transaction_names = normalize_names(buyer.name for buyer in transaction_buyers)
    if transaction_names and not transaction_names & buyers.get_buyer_names(offer.terms):
        message = f"That transaction is for {describe_parties(transaction_buyers)}."
        raise InvalidFieldsError({"transactionId": message})


def _build_offer(user: User, creation_input: OfferCreationInput, transaction: Transaction | None) -> Offer:
    if transaction and (transaction.side, transaction.status) != (
        TransactionSide.BUYER,
        TransactionStatus.LISTING,
    ):
        raise InvalidFieldsError({"transactionId": "Choose a buyer’s transaction that isn’t under contract."})
    owner = db.session.get_one(User, transaction.owner_id) if transaction else user
    return Offer(
        id=creation_input.id or uuid4(),
        brokerage_id=owner.brokerage_id,
        owner_id=owner.id,
        owner=owner,
        transaction=transaction,
        listing=None,
        status=OfferStatus.DRAFT,
        timezone=transaction.timezone if transaction else owner.office.timezone,
        mls_number=creation_input.mls_number or (transaction.mls_number if transaction else None),
        mls_check_status=MlsCheckStatus.NO_MLS_NUMBER,
        listing_terms_json={},
        prefill_buyer_names=[],
        synced_party_names={},
        versions=[],
        documents=[],
    )


def build_offer_agent(owner: User) -> OfferAgent:
    return OfferAgent(
        name=owner.name,
        license_number=owner.license_number,
        email=owner.email,
        phone=owner.phone,
        brokerage_name=owner.brokerage.name,
        brokerage_license_number=owner.brokerage.license_number,
    )


def _build_default_terms(owner: User, defaults: OfferDefaults) -> OfferTerms:
    return replace(
        buyers.create_default_buyer_terms(defaults),
        buyer_agent=build_offer_agent(owner),
        earnest_holder=defaults.earnest_holder,
        earnest_day_count=defaults.earnest_day_count,
        contingencies=create_default_contingencies(defaults),
    )


def _fill_dates(offer: Offer, defaults: OfferDefaults, source_offer: Offer | None) -> None:
    """Count from today. A copy keeps the days to closing and to possession that its source had."""
    closing_day_count, possession_delay = defaults.closing_day_count, timedelta()
    if source_offer and (source_terms := get_buyer_terms(source_offer)).close_date:
        written_at = (find_current_version(source_offer) or source_offer).created_at
        written_on = written_at.astimezone(ZoneInfo(source_offer.timezone)).date()
        closing_day_count = max((source_terms.close_date - written_on).days, 1)
        possession_delay = (source_terms.possession_on or source_terms.close_date) - source_terms.close_date
    today, terms = get_today(offer.timezone), offer.terms
    close_date = calculate_close_date(today, closing_day_count, get_state_code(offer, terms))
    offer.terms = replace(
        terms,
        close_date=close_date,
        possession_on=close_date + possession_delay if possession_delay else None,
        expires_at=calculate_default_expiry(defaults, today, offer.timezone),
    )


def _copy_negotiated_terms(terms: OfferTerms, source: OfferTerms) -> OfferTerms:
    """Copy what carries over to another home. Each waiver becomes undecided, so that it is asked again."""
    waived_kinds = list_waived_contingencies(source)
    contingencies = {
        kind.value: replace(get_contingency(terms, kind), choice=None)
        if kind in waived_kinds
        else replace(
            get_contingency(terms, kind),
            day_count=get_contingency(source, kind).day_count or get_contingency(terms, kind).day_count,
        )
        for kind in ContingencyKind
    }
    if terms.property.state_code == source.property.state_code and source.option_fee_cents:
        terms = replace(
            terms, option_fee_cents=source.option_fee_cents, option_day_count=source.option_day_count
        )
    return replace(
        terms,
        seller_concession_cents=source.seller_concession_cents,
        earnest_cents=terms.earnest_cents if source.earnest_cents is None else source.earnest_cents,
        earnest_day_count=source.earnest_day_count,
        contingencies=replace(terms.contingencies, **contingencies),
    )
