"""Keeps an offer and its transaction in step: the property, the contacts and the documents."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.phone_numbers import normalize_phone_number
from dormer.documents.models import TransactionDocument
from dormer.documents.service import attach_file_to_transaction, retain_documents_of_file
from dormer.files.models import StoredFile
from dormer.offers.compliance.party_rules import is_valid_email
from dormer.offers.events import publish_offer_change
from dormer.offers.listing_prefill import parse_property_kind
from dormer.offers.models import Offer
from dormer.offers.terms import OfferAgent, OfferParty, OfferProperty, OfferTerms, is_year_built_known
from dormer.time_of_sale.models import TimeOfSaleItem, TimeOfSaleStatus
from dormer.time_of_sale.service import add_pending_document_item, update_item
from dormer.transactions.models import Party, PartyRole, Transaction, TransactionSide
from dormer.transactions.parties import add_party_if_missing, list_parties, party_renamed, update_party
from dormer.transactions.schemas import PartyInput, TransactionInput
from dormer.users.models import User
from dormer.workflows.creation import create_transaction
from dormer.workflows.editing import edit_transaction

# The attributes that `OfferProperty` and `Transaction` share.
SHARED_PROPERTY_FIELDS = (
    "address",
    "city",
    "state_code",
    "postal_code",
    "county",
    "year_built",
    "has_hoa",
    "has_well",
    "has_septic",
)


def prefill_from_transaction(offer: Offer, transaction: Transaction) -> None:
    parties = list_parties(transaction)
    offer_parties = {
        role: [OfferParty(name=p.name, email=p.email, phone=p.phone) for p in parties if p.role == role]
        for role in (PartyRole.BUYER, PartyRole.SELLER)
    }
    listing_agents = [
        OfferAgent(name=party.name, email=party.email, phone=party.phone, brokerage_name=party.company)
        for party in parties
        if party.role == PartyRole.LISTING_AGENT
    ]
    offer.terms = replace(
        offer.terms,
        price_cents=transaction.price_cents,
        buyers=offer_parties[PartyRole.BUYER],
        sellers=offer_parties[PartyRole.SELLER],
        listing_agent=next(iter(listing_agents), OfferAgent()),
        property=OfferProperty(
            kind=parse_property_kind(transaction.property_type),
            **{name: getattr(transaction, name) for name in SHARED_PROPERTY_FIELDS},
        ),
    )
    offer.synced_party_names = _get_party_names(offer.terms)


def sync_transaction(offer: Offer, actor: User) -> Transaction:
    """Create the offer's transaction if it has none, and copy the draft's property and people to it."""
    terms = offer.terms
    facts = {name: getattr(terms.property, name) for name in SHARED_PROPERTY_FIELDS}
    if not is_year_built_known(terms.property.year_built):
        facts["year_built"] = None
    if offer.transaction is None:
        transaction_input = TransactionInput(
            address=facts["address"],
            city=terms.property.city,
            state_code=terms.property.state_code,
            postal_code=terms.property.postal_code or None,
            mls_number=offer.mls_number,
            side=TransactionSide.BUYER,
            price_cents=terms.price_cents or 0,
        )
        offer.transaction = create_transaction(offer.owner, transaction_input, offer.listing)
    transaction = offer.transaction
    known_facts = {name: value for name, value in facts.items() if value not in (None, "")}
    edit_transaction(
        transaction, actor, transaction.updated_at, known_facts | {"price_cents": terms.price_cents}
    )
    _rename_corrected_parties(offer, transaction, actor)
    add_parties(transaction, actor, terms)
    offer.synced_party_names = _get_party_names(terms)
    return transaction


def add_parties(transaction: Transaction, actor: User, terms: OfferTerms) -> None:
    """Add the buyers, the sellers and the other side's agent, unless they are contacts already."""
    party_inputs = [
        _build_party_input(role, party)
        for role, parties in _group_parties(terms).items()
        for party in parties
    ]
    is_buyer_side = transaction.side == TransactionSide.BUYER
    role = PartyRole.LISTING_AGENT if is_buyer_side else PartyRole.BUYER_AGENT
    agent = terms.listing_agent if is_buyer_side else terms.buyer_agent
    if agent.name:
        party_inputs.append(replace(_build_party_input(role, agent), company=agent.brokerage_name or None))
    for party_input in party_inputs:
        add_party_if_missing(transaction, actor, party_input)


def _group_parties(terms: OfferTerms) -> dict[PartyRole, list[OfferParty]]:
    return {
        PartyRole.BUYER: [party for party in terms.buyers if party.name],
        PartyRole.SELLER: [party for party in terms.sellers if party.name],
    }


def _get_party_names(terms: OfferTerms) -> dict[str, list[str]]:
    return {role: [party.name for party in parties] for role, parties in _group_parties(terms).items()}


def _build_party_input(role: PartyRole, person: OfferParty | OfferAgent) -> PartyInput:
    return PartyInput(
        role=role,
        name=person.name or "",
        email=person.email.lower() if person.email and is_valid_email(person.email) else None,
        phone=normalize_phone_number(person.phone or ""),
    )


def _rename_corrected_parties(offer: Offer, transaction: Transaction, actor: User) -> None:
    """A name that took another's index in the offer replaces it in the contacts."""
    contacts = {(party.role, party.name): party for party in list_parties(transaction)}
    for role, parties in _group_parties(offer.terms).items():
        names = {party.name for party in parties}
        for synced_name, party in zip(offer.synced_party_names.get(role, []), parties, strict=False):
            contact = contacts.get((role, synced_name))
            if contact and synced_name not in names and (role, party.name) not in contacts:
                update_party(contact, actor, _build_renamed_input(contact, party))


def _build_renamed_input(contact: Party, party: OfferParty) -> PartyInput:
    """Keep the details that the offer lacks, unless a wholly different name means another person."""
    party_input = replace(_build_party_input(contact.role, party), company=contact.company)
    if set(contact.name.casefold().split()).isdisjoint(party.name.casefold().split()):
        return party_input
    return replace(
        party_input, email=party_input.email or contact.email, phone=party_input.phone or contact.phone
    )


@party_renamed.connect
def rename_draft_party(contact: Party, previous_name: str) -> None:
    """Carry a name that was corrected in the contacts into the drafts of the transaction's offers."""

    def rename_parties(parties: list[OfferParty], role: PartyRole) -> list[OfferParty]:
        return [
            replace(party, name=contact.name)
            if (role, party.name) == (contact.role, previous_name)
            else party
            for party in parties
        ]

    for offer in db.session.scalars(select(Offer).filter_by(transaction_id=contact.transaction_id)).all():
        terms = offer.terms
        renamed_terms = replace(
            terms,
            buyers=rename_parties(terms.buyers, PartyRole.BUYER),
            sellers=rename_parties(terms.sellers, PartyRole.SELLER),
        )
        if renamed_terms != terms:
            offer.terms, offer.synced_party_names = renamed_terms, _get_party_names(renamed_terms)
            offer.prefill_buyer_names = [
                contact.name if name == previous_name else name for name in offer.prefill_buyer_names
            ]
            offer.draft_revision += 1
            publish_offer_change(offer)


def list_attached_file_ids(transaction: Transaction | None) -> set[UUID]:
    if transaction is None:
        return set()
    statement = select(TransactionDocument.file_id).filter_by(transaction_id=transaction.id, archived_at=None)
    return set(db.session.scalars(statement))


def attach_file_once(
    transaction: Transaction, stored_file: StoredFile, name: str, actor: User, *, is_retained: bool
) -> None:
    if stored_file.id not in list_attached_file_ids(transaction):
        attach_file_to_transaction(transaction, stored_file, name, actor, is_retained=is_retained)
    elif is_retained:
        retain_documents_of_file(stored_file.id)


def track_pending_document(transaction: Transaction, actor: User, title: str) -> None:
    add_pending_document_item(transaction, actor, _get_pending_label(title))


def complete_pending_document(
    transaction: Transaction, actor: User, title: str, stored_file: StoredFile
) -> None:
    """File the document that was to follow, and close its open item."""
    statement = select(TimeOfSaleItem).filter_by(
        transaction_id=transaction.id, label=_get_pending_label(title), status=TimeOfSaleStatus.OPEN
    )
    if item := db.session.scalar(statement):
        document = attach_file_to_transaction(transaction, stored_file, title, actor)
        update_item(transaction, item, actor, {"status": TimeOfSaleStatus.DONE, "document_id": document.id})


def is_document_outstanding(transaction: Transaction, title: str) -> bool:
    statement = select(TimeOfSaleItem.status).filter_by(
        transaction_id=transaction.id, label=_get_pending_label(title)
    )
    return db.session.scalar(statement) in (None, TimeOfSaleStatus.OPEN)


def _get_pending_label(title: str) -> str:
    return f"To follow: {title}"
