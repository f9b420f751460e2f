from sqlalchemy import update

from dev.mls.catalog import MLS_NUMBERS_BY_ADDRESS
from dev.seed.context import SeedContext
from dormer.core.database import db
from dormer.listings.service import fetch_listing
from dormer.time_of_sale.models import TimeOfSaleItem, TimeOfSaleStatus
from dormer.time_of_sale.schemas import TimeOfSaleItemInput
from dormer.time_of_sale.service import add_item
from dormer.transactions.models import PartyRole, Transaction, TransactionSide, TransactionStatus, UtilityType
from dormer.transactions.parties import add_party
from dormer.transactions.schemas import PartyInput, TransactionInput, UtilityInput
from dormer.transactions.utilities import add_utility
from dormer.workflows.creation import create_transaction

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

# Address, role, name and company.
PARTIES = [
    ("67 Prairie View Drive", PartyRole.SELLER, "Helen Voss", None),
    ("2209 Garfield Terrace", PartyRole.BUYER, "Marcus Bell", None),
    ("814 Juniper Lane", PartyRole.BUYER, "Tess Lindgren", None),
    ("52 Garden Terrace", PartyRole.SELLER, "Walter Kowalski", None),
    ("1530 Summit Place", PartyRole.SELLER, "Rosa Delgado", None),
    ("26 Birch Hollow Road", PartyRole.SELLER, "Ellen Thorsen", None),
    ("26 Birch Hollow Road", PartyRole.SELLER, "Paul Thorsen", None),
    ("4128 Linden Avenue", PartyRole.BUYER, "Nora Castellan", None),
    ("4128 Linden Avenue", PartyRole.BUYER, "Eli Castellan", None),
    ("4128 Linden Avenue", PartyRole.LENDER, "Ana Ruiz", "Harborlight Mortgage"),
    ("4128 Linden Avenue", PartyRole.TITLE, "Kevin Moua", "Mill City Title"),
    ("905 Alder Court", PartyRole.BUYER, "Hodan Ali", None),
    ("905 Alder Court", PartyRole.LENDER, "Greg Sandvik", "Bluff Country Credit Union"),
]

UTILITIES = [
    (UtilityType.ELECTRIC, "Northern Lakes Power", "Budget billing, about $96 a month"),
    (UtilityType.GAS, "Prairie Gas", None),
    (UtilityType.WATER, "City of Minneapolis", "Final meter reading needed before closing"),
]


def seed_transactions(context: SeedContext) -> None:
    for address, city, side, status, price_dollars, day_offsets in TRANSACTIONS:
        transaction_input = TransactionInput(
            address=address, city=city, side=side, price_cents=price_dollars * 100
        )
        listing = fetch_listing(context.agent, MLS_NUMBERS_BY_ADDRESS[address])
        transaction = create_transaction(context.agent, transaction_input, listing)
        transaction.status = status
        if day_offsets:
            transaction.accepted_on, transaction.close_date = map(context.get_date, day_offsets)
            transaction.requires_retention = True
            _complete_time_of_sale_items(transaction)
        context.transactions_by_address[address] = transaction
    _seed_parties(context)
    _seed_closing_preparation(context, context.transactions_by_address["4128 Linden Avenue"])


def _complete_time_of_sale_items(transaction: Transaction) -> None:
    items = update(TimeOfSaleItem).filter_by(transaction_id=transaction.id)
    db.session.execute(items.values(status=TimeOfSaleStatus.DONE))


def _seed_parties(context: SeedContext) -> None:
    for index, (address, role, name, company) in enumerate(PARTIES):
        party_input = PartyInput(
            role=role,
            name=name,
            company=company,
            email=f"{name.lower().replace(' ', '.')}@mail.example",
            phone=f"+1952555{110 + index:04}",
        )
        add_party(context.transactions_by_address[address], context.agent, party_input)


def _seed_closing_preparation(context: SeedContext, transaction: Transaction) -> None:
    for utility_type, provider, account_note in UTILITIES:
        utility_input = UtilityInput(
            type=utility_type,
            provider=provider,
            account_note=account_note,
            transfer_on=transaction.close_date,
        )
        add_utility(transaction, context.agent, utility_input)
    add_item(transaction, context.agent, TimeOfSaleItemInput(label="City certificate of repairs"))
    add_item(transaction, context.agent, TimeOfSaleItemInput(label="Sewer line inspection", required=False))
