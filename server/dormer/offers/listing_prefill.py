"""Fills a draft from its MLS listing without overwriting what the agent typed."""

from dataclasses import fields, replace
from typing import TypeVar

from dormer.integrations.mls.client import ListingStatus
from dormer.listings.errors import ListingLookupError, LookupFailure
from dormer.listings.models import Listing
from dormer.listings.service import fetch_listing
from dormer.offers.changes import list_term_changes
from dormer.offers.compliance.findings import ListingState
from dormer.offers.models import MlsCheckStatus, Offer
from dormer.offers.terms import (
    OfferAgent,
    OfferParty,
    OfferProperty,
    OfferTerms,
    PropertyKind,
    parse_terms,
    serialize_terms,
)

CHECK_STATUSES_BY_FAILURE = {
    LookupFailure.NOT_FOUND: MlsCheckStatus.NOT_FOUND,
    LookupFailure.AMBIGUOUS: MlsCheckStatus.NOT_FOUND,
    LookupFailure.NOT_CONNECTED: MlsCheckStatus.NOT_CONNECTED,
    LookupFailure.UNAVAILABLE: MlsCheckStatus.UNAVAILABLE,
}
PROPERTY_KINDS_BY_KEYWORD = {
    "condo": PropertyKind.CONDOMINIUM,
    "town": PropertyKind.TOWNHOUSE,
    "single": PropertyKind.SINGLE_FAMILY,
    "plex": PropertyKind.MULTI_FAMILY,
    "multi": PropertyKind.MULTI_FAMILY,
    "unimproved": PropertyKind.LAND,
}

GroupT = TypeVar("GroupT", OfferProperty, OfferAgent)


def parse_property_kind(property_sub_type: str | None) -> PropertyKind | None:
    """Map a RESO `PropertySubType`. An unfamiliar one is unknown rather than `other`."""
    text = (property_sub_type or "").casefold()
    return next((kind for keyword, kind in PROPERTY_KINDS_BY_KEYWORD.items() if keyword in text), None)


def build_listing_terms(listing: Listing) -> OfferTerms:
    return OfferTerms(
        price_cents=listing.list_price_cents,
        sellers=[OfferParty(name=listing.owner_name)] if listing.owner_name else [],
        listing_agent=OfferAgent(
            name=listing.list_agent_name,
            license_number=listing.list_agent_license_number,
            email=listing.list_agent_email,
            phone=listing.list_agent_phone,
            brokerage_name=listing.list_office_name,
        ),
        property=OfferProperty(
            address=listing.address,
            city=listing.city,
            state_code=listing.state_code,
            postal_code=listing.postal_code,
            county=listing.county,
            parcel_number=listing.parcel_number,
            legal_description=listing.legal_description,
            kind=parse_property_kind(listing.property_sub_type),
            year_built=listing.year_built,
            has_hoa=listing.has_hoa,
            has_well=listing.has_well,
            has_septic=listing.has_septic,
            inclusions=listing.inclusions,
            exclusions=listing.exclusions,
        ),
    )


def merge_listing_terms(terms: OfferTerms, old_prefill: OfferTerms, new_prefill: OfferTerms) -> OfferTerms:
    """Replace only the values that still equal `old_prefill`. A price never changes by itself."""
    return replace(
        terms,
        price_cents=terms.price_cents or new_prefill.price_cents,
        sellers=new_prefill.sellers if terms.sellers == old_prefill.sellers else terms.sellers,
        listing_agent=_merge_group(terms.listing_agent, old_prefill.listing_agent, new_prefill.listing_agent),
        property=_merge_group(terms.property, old_prefill.property, new_prefill.property),
    )


def _merge_group(current: GroupT, old_prefill: GroupT, new_prefill: GroupT) -> GroupT:
    untouched_names = [
        field.name
        for field in fields(current)
        if getattr(current, field.name) == getattr(old_prefill, field.name)
    ]
    return replace(current, **{name: getattr(new_prefill, name) for name in untouched_names})


def refresh_listing(offer: Offer, *, skip_cache: bool = False) -> ListingLookupError | None:
    """Read the offer's listing again and record the outcome. Return the failure, if there was one."""
    if offer.mls_number is None:
        return None
    try:
        listing = fetch_listing(offer.owner, offer.mls_number, refresh=skip_cache)
    except ListingLookupError as error:
        offer.mls_check_status = CHECK_STATUSES_BY_FAILURE[error.failure]
        return error
    offer.listing, offer.mls_number, offer.mls_check_status = (
        listing,
        listing.mls_number,
        MlsCheckStatus.CHECKED,
    )
    return None


def is_mistyped_number(error: ListingLookupError) -> bool:
    return CHECK_STATUSES_BY_FAILURE[error.failure] == MlsCheckStatus.NOT_FOUND


def apply_listing(offer: Offer) -> None:
    if offer.listing is None:
        return
    listing_terms = build_listing_terms(offer.listing)
    offer.terms = merge_listing_terms(offer.terms, parse_terms(offer.listing_terms_json), listing_terms)
    offer.listing_terms_json = offer.listing_terms_json or serialize_terms(listing_terms)


def get_listing_state(offer: Offer) -> ListingState | None:
    listing = offer.listing
    if listing is None:
        return None
    initial_terms = parse_terms(offer.listing_terms_json)
    current_terms = replace(build_listing_terms(listing), price_cents=initial_terms.price_cents)
    if offer.mls_check_status == MlsCheckStatus.NOT_FOUND:
        inactive_status_label = "no longer listed"
    elif listing.status in (ListingStatus.ACTIVE, ListingStatus.UNKNOWN):
        inactive_status_label = None
    else:
        inactive_status_label = listing.status.replace("_", " ")
    return ListingState(
        inactive_status_label=inactive_status_label,
        list_price_cents=listing.list_price_cents,
        initial_list_price_cents=initial_terms.price_cents,
        changed_fact_labels=[
            change.label for change in list_term_changes(initial_terms, current_terms, offer.timezone)
        ],
    )
