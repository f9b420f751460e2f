from tests.transactions.factories import PartyFactory, TransactionFactory, UtilityFactory

OWNED_RECORDS = {
    "transaction_id": lambda owner: TransactionFactory(owner=owner).id,
    "party_id": lambda owner: PartyFactory(transaction__owner=owner).id,
    "utility_id": lambda owner: UtilityFactory(transaction__owner=owner).id,
}
