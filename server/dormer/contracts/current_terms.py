"""The terms in force: those accepted or amended, with what the transaction itself now says."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from dormer.contracts.received_terms import build_offer_property
from dormer.core.errors import ConflictError
from dormer.deadlines.models import Deadline, DeadlineType
from dormer.deadlines.scheduling import get_local_date
from dormer.deadlines.timeline import list_timeline_deadlines
from dormer.offers.contract_terms import find_contract_terms
from dormer.offers.terms import OfferParty, OfferTerms
from dormer.transactions.models import Party, PartyRole, Transaction, TransactionStatus
from dormer.transactions.parties import list_parties

# Closing and possession are terms of their own, and federal law sets the Closing Disclosure's date.
NON_AMENDABLE_TYPES = {DeadlineType.CLOSING, DeadlineType.POSSESSION, DeadlineType.CLOSING_DISCLOSURE}


@dataclass(frozen=True, kw_only=True)
class ContractState:
    transaction: Transaction
    accepted_on: date
    close_date: date
    terms: OfferTerms
    buyers: list[Party]
    sellers: list[Party]
    deadlines: Sequence[Deadline]

    def list_amendable_deadlines(self) -> list[Deadline]:
        return [
            deadline
            for deadline in self.deadlines
            if not deadline.done and deadline.deadline_type not in NON_AMENDABLE_TYPES
        ]

    def get_due_date(self, deadline: Deadline) -> date | None:
        return get_local_date(deadline.due_at, self.transaction.timezone)


def find_contract_state(transaction: Transaction) -> ContractState | None:
    has_contract = transaction.status in (TransactionStatus.UNDER_CONTRACT, TransactionStatus.CLOSED)
    if not has_contract or transaction.accepted_on is None or transaction.close_date is None:
        return None
    # A transaction that was marked under contract without an offer has no stored terms.
    stored_terms = find_contract_terms(transaction) or OfferTerms(property=build_offer_property(transaction))
    parties = list_parties(transaction)
    buyers = [party for party in parties if party.role == PartyRole.BUYER]
    sellers = [party for party in parties if party.role == PartyRole.SELLER]
    deadlines = list_timeline_deadlines(transaction)
    possession = find_deadline(deadlines, DeadlineType.POSSESSION)
    possession_on = get_local_date(possession.due_at, transaction.timezone) if possession else None
    terms = replace(
        stored_terms,
        buyers=[OfferParty(name=party.name) for party in buyers],
        sellers=[OfferParty(name=party.name) for party in sellers],
        price_cents=transaction.price_cents,
        close_date=transaction.close_date,
        possession_on=None if possession_on == transaction.close_date else possession_on,
    )
    return ContractState(
        transaction=transaction,
        accepted_on=transaction.accepted_on,
        close_date=transaction.close_date,
        terms=terms,
        buyers=buyers,
        sellers=sellers,
        deadlines=deadlines,
    )


def get_open_contract_state(transaction: Transaction) -> ContractState:
    """Return the contract if it can still be amended or terminated."""
    state = find_contract_state(transaction)
    if state is None or transaction.status != TransactionStatus.UNDER_CONTRACT:
        raise ConflictError("not_under_contract", f"transaction_id={transaction.id} is {transaction.status}")
    return state


def find_deadline(deadlines: Sequence[Deadline], deadline_type: DeadlineType) -> Deadline | None:
    return next((deadline for deadline in deadlines if deadline.deadline_type == deadline_type), None)
