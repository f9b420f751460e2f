"""Fills a transaction's unknown values from its MLS listing and ZIP code. A typed value always stays."""

import re

from dormer.addresses.localities import find_locality
from dormer.core.database import db
from dormer.listings.errors import ListingLookupError
from dormer.listings.models import Listing
from dormer.listings.service import fetch_listing
from dormer.transactions.activity import record_activity
from dormer.transactions.models import PartyRole, Transaction, TransactionSide
from dormer.transactions.parties import add_party_if_missing
from dormer.transactions.schemas import PartyInput
from dormer.users.models import User

# Each `Transaction` attribute, with the `Listing` attribute that fills it.
LISTING_FACTS = {
    "county": "county",
    "lat": "latitude",
    "lng": "longitude",
    "year_built": "year_built",
    "bedroom_count": "bedroom_count",
    "bathroom_count": "bathroom_count",
    "has_hoa": "has_hoa",
    "has_well": "has_well",
    "has_septic": "has_septic",
    "property_type": "property_sub_type",
    "on_market_on": "on_market_on",
}


def find_matching_listing(user: User, mls_number: str | None, address: str) -> Listing | None:
    """Return None if the lookup fails, or if the house numbers differ, as after a mistyped MLS number."""
    if mls_number is None:
        return None
    try:
        listing = fetch_listing(user, mls_number)
    except ListingLookupError:
        return None
    house_numbers = {_find_house_number(address), _find_house_number(listing.address or "")} - {None}
    return listing if len(house_numbers) <= 1 else None


def link_listing(transaction: Transaction, actor: User, listing: Listing) -> None:
    transaction.listing_id = listing.id
    transaction.mls_number = listing.mls_number
    transaction.has_photo = listing.photo_file_id is not None
    transaction.city = transaction.city or listing.city
    transaction.postal_code = transaction.postal_code or listing.postal_code
    for name, listing_name in LISTING_FACTS.items():
        if getattr(transaction, name) is None:
            setattr(transaction, name, getattr(listing, listing_name))
    record_activity(transaction, actor, f"Filled in the details from MLS {listing.mls_number}")
    if transaction.side == TransactionSide.BUYER and listing.list_agent_name:
        listing_agent = PartyInput(
            role=PartyRole.LISTING_AGENT,
            name=listing.list_agent_name,
            company=listing.list_office_name,
            email=listing.list_agent_email,
            phone=listing.list_agent_phone,
        )
        add_party_if_missing(transaction, actor, listing_agent)


def unlink_listing(transaction: Transaction) -> None:
    """Remove the listing, and the facts that still have its values."""
    if transaction.listing_id is None:
        return
    listing = db.session.get_one(Listing, transaction.listing_id)
    for name, listing_name in LISTING_FACTS.items():
        if getattr(transaction, name) == getattr(listing, listing_name):
            setattr(transaction, name, None)
    transaction.listing_id = None
    transaction.has_photo = False


def fill_locality(transaction: Transaction) -> None:
    locality = find_locality(transaction.postal_code or "")
    if locality and locality.state_code == transaction.state_code:
        transaction.city = transaction.city or locality.city
        transaction.county = transaction.county or locality.county


def clear_inferred_county(transaction: Transaction) -> None:
    """Clear a county that came from the ZIP code, before that code changes."""
    locality = find_locality(transaction.postal_code or "")
    if locality and transaction.county == locality.county:
        transaction.county = None


def _find_house_number(address: str) -> str | None:
    match = re.match(r"[0-9]+", address)
    return match[0] if match else None
