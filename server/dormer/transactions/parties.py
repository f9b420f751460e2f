"""The contacts of a transaction."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from blinker import Signal
from sqlalchemy import func, select, update

from dormer.core.database import db, insert_record
from dormer.core.search import match_search_terms
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Party, PartyRole, Transaction
from dormer.transactions.schemas import PartyInput
from dormer.users.models import User

MAX_EARLIER_CONTACT_COUNT = 25
# Rows read to find that many distinct contacts: one lender appears on many transactions.
EARLIER_CONTACT_SCAN_LIMIT = 100

# Sent with the party and its `previous_name`, for the domains above this one.
party_renamed = Signal()

ROLE_LABELS = {
    PartyRole.BUYER: "buyer",
    PartyRole.SELLER: "seller",
    PartyRole.LISTING_AGENT: "listing agent",
    PartyRole.BUYER_AGENT: "buyer’s agent",
    PartyRole.LENDER: "lender",
    PartyRole.TITLE: "title contact",
    PartyRole.OTHER: "a contact",
}


def list_parties(transaction: Transaction) -> list[Party]:
    """Return the parties in the order of `PartyRole`, oldest first within a role."""
    statement = select(Party).filter_by(transaction_id=transaction.id).order_by(Party.created_at, Party.name)
    roles = list(PartyRole)
    return sorted(db.session.scalars(statement), key=lambda party: roles.index(party.role))


def add_party(transaction: Transaction, actor: User, party_input: PartyInput) -> Party:
    record_activity(transaction, actor, f"Added {party_input.name} as {ROLE_LABELS[party_input.role]}")
    party = insert_record(
        Party(brokerage_id=transaction.brokerage_id, transaction_id=transaction.id, **asdict(party_input))
    )
    _refresh_party_names(transaction.id)
    return party


def add_party_if_missing(transaction: Transaction, actor: User, party_input: PartyInput) -> Party:
    """Add the party unless one has its role and name. That one only has its empty fields filled."""
    statement = select(Party).where(
        Party.transaction_id == transaction.id,
        Party.role == party_input.role,
        func.lower(Party.name) == func.lower(party_input.name),
    )
    party = db.session.scalar(statement)
    if party is None:
        return add_party(transaction, actor, party_input)
    party.company = party.company or party_input.company
    party.email = party.email or party_input.email
    party.phone = party.phone or party_input.phone
    return party


def update_party(party: Party, actor: User, party_input: PartyInput) -> Party:
    previous_name = party.name
    is_renamed = previous_name != party_input.name
    summary = f"Renamed {party.name} to {party_input.name}" if is_renamed else f"Edited {party.name}"
    party.role = party_input.role
    party.name = party_input.name
    party.company = party_input.company
    party.email = party_input.email
    party.phone = party_input.phone
    if db.session.is_modified(party):
        record_activity(db.session.get_one(Transaction, party.transaction_id), actor, summary)
        _refresh_party_names(party.transaction_id)
    if is_renamed:
        party_renamed.send(party, previous_name=previous_name)
    return party


def remove_party(party: Party, actor: User) -> None:
    record_activity(db.session.get_one(Transaction, party.transaction_id), actor, f"Removed {party.name}")
    db.session.delete(party)
    _refresh_party_names(party.transaction_id)


def list_earlier_contacts(owner: User, search_text: str) -> Sequence[Party]:
    """Return the distinct contacts on the transactions of `owner`, in the order of the transaction list."""
    statement = (
        select(Party)
        .join(Transaction)
        .where(Transaction.owner_id == owner.id, Transaction.archived_at.is_(None))
        .where(match_search_terms(func.concat_ws(" ", Party.name, Party.company), search_text))
        .order_by(Transaction.status_priority.desc(), Transaction.created_at.desc())
        .limit(EARLIER_CONTACT_SCAN_LIMIT)
    )
    parties_by_identity: dict[tuple[str, str | None, str | None], Party] = {}
    for party in db.session.scalars(statement):
        parties_by_identity.setdefault((party.name.casefold(), party.email, party.phone), party)
    return list(parties_by_identity.values())[:MAX_EARLIER_CONTACT_COUNT]


def _refresh_party_names(transaction_id: UUID) -> None:
    names = select(func.aggregate_strings(Party.name, " ")).filter_by(transaction_id=transaction_id)
    # `updated_at` is kept, so that this does not conflict with an edit that is queued on a phone.
    db.session.execute(
        update(Transaction)
        .filter_by(id=transaction_id)
        .values(party_names=func.coalesce(names.scalar_subquery(), ""), updated_at=Transaction.updated_at),
        execution_options={"synchronize_session": False},
    )
