"""Changes to an offer's draft."""

from dataclasses import replace

from dormer.addresses.timezones import get_property_timezone
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.files.service import delete_file_if_unreferenced
from dormer.offers.defaults import OfferDefaults, calculate_default_earnest_cents, get_office_defaults
from dormer.offers.documents import sync_documents
from dormer.offers.draft_schemas import MlsCheckInput, OfferDraftInput
from dormer.offers.listing_prefill import apply_listing, is_mistyped_number, refresh_listing
from dormer.offers.models import Offer, OfferStatus
from dormer.offers.periods import get_office_id, get_state_code
from dormer.offers.version_history import void_signature_requests

MAX_PARTY_COUNT = 10


def is_editable(offer: Offer) -> bool:
    return offer.status not in (OfferStatus.ACCEPTED, OfferStatus.TERMINATED)


def require_editable(offer: Offer) -> None:
    if not is_editable(offer):
        raise ConflictError("offer_closed", f"offer_id={offer.id} has status={offer.status}")


def save_draft(offer: Offer, draft_input: OfferDraftInput) -> None:
    if draft_input.draft_revision != offer.draft_revision:
        message = f"draft_revision={draft_input.draft_revision} is not the current {offer.draft_revision}"
        raise ConflictError("draft_replaced", message)
    for field, parties in (("buyers", draft_input.terms.buyers), ("sellers", draft_input.terms.sellers)):
        if len(parties) > MAX_PARTY_COUNT:
            raise InvalidFieldsError({f"terms.{field}": f"List at most {MAX_PARTY_COUNT}."})
    offer.terms = draft_input.terms
    update_timezone(offer)
    sync_documents(offer)


def check_mls(offer: Offer, check_input: MlsCheckInput) -> None:
    """Read the listing again, and fill in the values that the agent has not typed."""
    is_new_number = check_input.mls_number not in (None, offer.mls_number)
    if is_new_number and offer.listing is not None:
        raise InvalidFieldsError({"mlsNumber": "For a different home, start a new offer."})
    offer.mls_number = check_input.mls_number or offer.mls_number
    lookup_error = refresh_listing(offer, skip_cache=True)
    if lookup_error and is_new_number and is_mistyped_number(lookup_error):
        raise lookup_error
    is_first_listing = offer.listing is not None and not offer.listing_terms_json
    apply_listing(offer)
    if is_first_listing:
        fill_property_defaults(offer, get_office_defaults(get_office_id(offer)))
    update_timezone(offer)
    sync_documents(offer)


def update_timezone(offer: Offer) -> None:
    terms = offer.terms
    offer.timezone = get_property_timezone(
        get_state_code(offer, terms), terms.property.postal_code, offer.timezone
    )


def fill_property_defaults(offer: Offer, defaults: OfferDefaults) -> None:
    """Fill the empty terms whose defaults depend on the price or the state."""
    terms = offer.terms
    if terms.earnest_cents is None and terms.price_cents:
        terms = replace(terms, earnest_cents=calculate_default_earnest_cents(defaults, terms.price_cents))
    if terms.property.state_code == "TX" and terms.option_fee_cents is None:
        terms = replace(
            terms,
            option_fee_cents=defaults.option_fee_cents,
            option_day_count=terms.option_day_count or defaults.option_day_count,
            # The Texas contract names an escrow agent, so the general default does not apply.
            earnest_holder=None
            if terms.earnest_holder == OfferDefaults.earnest_holder
            else terms.earnest_holder,
        )
    offer.terms = terms


def is_deletable(offer: Offer) -> bool:
    """An offer that was sent or signed is a record that the broker must keep."""
    return not any(version.exchanged_at or version.signed_file for version in offer.versions)


def delete_offer(offer: Offer) -> None:
    if not is_deletable(offer):
        raise ConflictError("offer_retained", f"offer_id={offer.id} has a version that was sent or signed")
    files = {document.uploaded_file for document in offer.documents} | {
        version.file for version in offer.versions
    }
    void_signature_requests(offer)
    db.session.delete(offer)
    for stored_file in files:
        if stored_file:
            delete_file_if_unreferenced(stored_file)
