"""What is already known about a set of buyers: their agreement and their earlier offers."""

from collections.abc import Sequence
from dataclasses import replace

from dormer.buyer_agreements.models import BuyerAgreement
from dormer.buyer_agreements.service import list_current_buyer_agreements
from dormer.core.database import db
from dormer.offers.access import load_with_documents, select_offers
from dormer.offers.compliance.findings import AgreedCompensation
from dormer.offers.defaults import (
    DEFAULT_LOAN_TERM_YEARS,
    OfferDefaults,
    create_default_contingencies,
)
from dormer.offers.descriptions import describe_financing
from dormer.offers.documents import add_agent_document
from dormer.offers.draft_schemas import BuyerSuggestion
from dormer.offers.models import Offer
from dormer.offers.terms import FinancingType, OfferParty, OfferTerms, normalize_names
from dormer.offers.version_history import get_buyer_terms
from dormer.users.models import User

RECENT_OFFER_COUNT = 50


def get_buyer_names(terms: OfferTerms) -> set[str]:
    return normalize_names(buyer.name for buyer in terms.buyers)


def _get_agreement_names(agreement: BuyerAgreement) -> set[str]:
    return normalize_names(buyer.name for buyer in agreement.buyers)


def find_buyer_agreement(offer: Offer, terms: OfferTerms) -> BuyerAgreement | None:
    if not get_buyer_names(terms):
        return None
    return match_buyer_agreement(list_current_buyer_agreements(offer.owner), terms)


def match_buyer_agreement(agreements: Sequence[BuyerAgreement], terms: OfferTerms) -> BuyerAgreement | None:
    """Return the first agreement that names every buyer, preferring one for the property's state."""
    names = get_buyer_names(terms)
    matches = [agreement for agreement in agreements if names and names <= _get_agreement_names(agreement)]
    state_matches = [agreement for agreement in matches if agreement.state_code == terms.property.state_code]
    return next(iter(state_matches or matches), None)


def get_agreed_compensation(agreement: BuyerAgreement | None) -> AgreedCompensation | None:
    if agreement is None:
        return None
    return AgreedCompensation(
        basis_points=agreement.compensation_basis_points,
        amount_cents=agreement.compensation_cents,
        is_signed=agreement.signed_at is not None,
    )


def list_agreement_buyers(agreement: BuyerAgreement) -> list[OfferParty]:
    return [OfferParty(name=buyer.name, email=buyer.email, phone=buyer.phone) for buyer in agreement.buyers]


def _list_recent_offers(owner: User) -> Sequence[Offer]:
    statement = select_offers().where(Offer.owner_id == owner.id, Offer.versions.any())
    return db.session.scalars(statement.order_by(Offer.created_at.desc()).limit(RECENT_OFFER_COUNT)).all()


def find_earlier_offer(offer: Offer, buyers: list[OfferParty]) -> Offer | None:
    """Return the latest generated offer of exactly these buyers."""
    names = normalize_names(buyer.name for buyer in buyers)
    for earlier_offer in _list_recent_offers(offer.owner):
        if earlier_offer.id != offer.id and get_buyer_names(get_buyer_terms(earlier_offer)) == names:
            return db.session.scalar(load_with_documents(select_offers().where(Offer.id == earlier_offer.id)))
    return None


def list_buyer_suggestions(owner: User) -> list[BuyerSuggestion]:
    suggestions: dict[frozenset[str], BuyerSuggestion] = {}
    for agreement in list_current_buyer_agreements(owner):
        suggestion = BuyerSuggestion(
            names=[buyer.name for buyer in agreement.buyers],
            description="Buyer agreement signed" if agreement.signed_at else "Buyer agreement not signed yet",
            buyer_agreement_id=agreement.id,
        )
        suggestions.setdefault(frozenset(_get_agreement_names(agreement)), suggestion)
    for offer in _list_recent_offers(owner):
        terms = get_buyer_terms(offer)
        suggestion = BuyerSuggestion(
            names=[buyer.name for buyer in terms.buyers],
            description=f"{describe_financing(terms)} · offer on {terms.property.address}",
            source_offer_id=offer.id,
        )
        suggestions.setdefault(frozenset(get_buyer_names(terms)), suggestion)
    return list(suggestions.values())


def create_default_buyer_terms(defaults: OfferDefaults) -> OfferTerms:
    return OfferTerms(
        financing=FinancingType.CONVENTIONAL,
        down_payment_basis_points=defaults.down_payment_basis_points,
        loan_term_years=DEFAULT_LOAN_TERM_YEARS,
        compensation_basis_points=defaults.compensation_basis_points,
    )


def prefill_buyers(
    offer: Offer, buyers: list[OfferParty], earlier_offer: Offer | None, defaults: OfferDefaults
) -> None:
    """Make the draft that of `buyers`. Whatever it held for other buyers returns to the defaults."""
    terms = offer.terms
    if _is_for_other_buyers(offer, buyers):
        terms = replace(
            terms,
            contingencies=create_default_contingencies(defaults),
            escalation_increment_cents=None,
            escalation_cap_cents=None,
            form_answers={},
        )
        terms = _copy_buyer_terms(terms, create_default_buyer_terms(defaults))
        offer.documents = [document for document in offer.documents if not document.is_buyer_document]
    if earlier_offer:
        terms = _copy_buyer_terms(terms, get_buyer_terms(earlier_offer))
        _copy_buyer_documents(offer, earlier_offer)
    terms = replace(terms, buyers=buyers)
    if agreement := find_buyer_agreement(offer, terms):
        terms = replace(
            terms,
            compensation_basis_points=agreement.compensation_basis_points,
            compensation_cents=agreement.compensation_cents,
        )
    offer.terms = terms
    offer.prefill_buyer_names = [buyer.name for buyer in buyers]


def _is_for_other_buyers(offer: Offer, buyers: list[OfferParty]) -> bool:
    """A typed name that is part of a name in `buyers` is the search text that found them."""
    names = normalize_names(buyer.name for buyer in buyers)
    prefill_names, typed_names = normalize_names(offer.prefill_buyer_names), get_buyer_names(offer.terms)
    if prefill_names and not prefill_names & names:
        return True
    return bool(typed_names) and not any(typed_name in name for typed_name in typed_names for name in names)


def _copy_buyer_terms(terms: OfferTerms, source: OfferTerms) -> OfferTerms:
    """Copy what describes the buyers. Waivers and escalation belong to one negotiation."""
    return replace(
        terms,
        title_vesting=source.title_vesting,
        compensation_basis_points=source.compensation_basis_points,
        compensation_cents=source.compensation_cents,
        compensation_payer=source.compensation_payer,
        financing=source.financing,
        other_financing=source.other_financing,
        down_payment_basis_points=source.down_payment_basis_points,
        down_payment_cents=source.down_payment_cents,
        loan_term_years=source.loan_term_years,
        rate_cap_basis_points=source.rate_cap_basis_points,
        has_home_to_sell=source.has_home_to_sell,
        home_to_sell_address=source.home_to_sell_address,
    )


def _copy_buyer_documents(offer: Offer, source_offer: Offer) -> None:
    file_ids = {document.file.id for document in offer.documents if document.file}
    for document in source_offer.documents:
        is_carried_over = document.is_buyer_document and not document.is_removed
        if is_carried_over and document.file and document.file.id not in file_ids:
            add_agent_document(offer, document.title, document.file, is_buyer_document=True)
