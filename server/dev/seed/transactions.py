from dev.seed.context import SeedContext
from dormer.transactions.models import TransactionSide, TransactionStatus
from dormer.transactions.schemas import TransactionInput
from dormer.transactions.service import create_transaction

BUYER, SELLER = TransactionSide.BUYER, TransactionSide.SELLER

# Oldest first: address, city, side, status, dollars, and acceptance and closing as days from today.
TRANSACTIONS = [
    ("67 Prairie View Drive", "Woodbury", SELLER, TransactionStatus.CLOSED, 528_000, (-160, -122)),
    ("2209 Garfield Terrace", "Minneapolis", BUYER, TransactionStatus.CLOSED, 362_500, (-125, -88)),
    ("814 Juniper Lane", "Roseville", BUYER, TransactionStatus.CANCELLED, 405_000, None),
    ("52 Garden Terrace", "Richfield", SELLER, TransactionStatus.CLOSED, 318_000, (-70, -31)),
    ("1530 Summit Place", "Bloomington", SELLER, TransactionStatus.LISTING, 344_900, None),
    ("26 Birch Hollow Road", "Edina", SELLER, TransactionStatus.LISTING, 715_000, None),
    ("4128 Linden Avenue", "Minneapolis", BUYER, TransactionStatus.UNDER_CONTRACT, 492_500, (-10, 46)),
    ("905 Alder Court", "St. Paul", BUYER, TransactionStatus.UNDER_CONTRACT, 389_000, (-6, 18)),
]


def seed_transactions(context: SeedContext) -> None:
    for address, city, side, status, price_dollars, day_offsets in TRANSACTIONS:
        transaction_input = TransactionInput(
            address=address, city=city, side=side, price_cents=price_dollars * 100
        )
        transaction = create_transaction(context.agent, transaction_input)
        transaction.status = status
        if day_offsets:
            transaction.accepted_on, transaction.close_date = map(context.get_date, day_offsets)
        context.transactions_by_address[address] = transaction
