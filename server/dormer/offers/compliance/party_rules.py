"""Rules about who is buying what."""

from collections.abc import Iterator

from marshmallow import ValidationError

from dormer.core.fields import EmailField
from dormer.core.formatting import format_cents
from dormer.offers.compliance.findings import (
    ComplianceContext,
    Finding,
    OfferStep,
    create_error,
    create_warning,
)
from dormer.offers.descriptions import join_names
from dormer.offers.terms import EntityType, PropertyKind, TitleVesting, normalize_names

BUYERS, PROPERTY, DOCUMENTS = OfferStep.BUYERS, OfferStep.PROPERTY, OfferStep.DOCUMENTS


def check_buyers(context: ComplianceContext) -> Iterator[Finding]:
    terms = context.terms
    if not terms.buyers:
        yield create_error("buyer_missing", BUYERS, "buyers.0.name", "Enter the buyer’s full legal name.")
    for index, buyer in enumerate(terms.buyers):
        if not buyer.name:
            yield create_error(
                "buyer_missing", BUYERS, f"buyers.{index}.name", "Enter the buyer’s full legal name."
            )
        if buyer.entity_type != EntityType.PERSON and not buyer.signer_name:
            message = f"Enter who signs for this {buyer.entity_type}."
            yield create_error("signer_missing", BUYERS, f"buyers.{index}.signerName", message)
        if buyer.email and not is_valid_email(buyer.email):
            message = "Enter an email address, like name@example.com."
            yield create_error("buyer_email_invalid", BUYERS, f"buyers.{index}.email", message)
    if terms.title_vesting and (terms.title_vesting == TitleVesting.SOLE_OWNER) != (len(terms.buyers) <= 1):
        message = "How title is taken doesn’t match the number of buyers."
        yield create_error("title_vesting_mismatch", BUYERS, "titleVesting", message)


def is_valid_email(email: str) -> bool:
    try:
        EmailField().deserialize(email)
    except ValidationError:
        return False
    return True


def check_buyer_identity(context: ComplianceContext) -> Iterator[Finding]:
    buyer_names = normalize_names(buyer.name for buyer in context.terms.buyers)
    if buyer_names & normalize_names(seller.name for seller in context.terms.sellers):
        message = "The same name is listed as both buyer and seller."
        yield create_warning("buyer_is_seller", BUYERS, "buyers.0.name", message)
    prefill_names = context.prefill_buyer_names
    if buyer_names and prefill_names and not buyer_names & normalize_names(prefill_names):
        message = (
            f"This offer was filled in for {join_names(list(prefill_names))}. "
            "Check that its financing and contingencies are right for these buyers."
        )
        for title in context.buyer_document_titles:
            message += f" Remove “{title}” unless it is theirs."
        yield create_warning("buyers_replaced", OfferStep.FINANCING, "financing", message)


def check_property(context: ComplianceContext) -> Iterator[Finding]:
    offer_property = context.terms.property
    if not offer_property.address:
        yield create_error("address_missing", PROPERTY, "property.address", "Enter the street address.")
    if not offer_property.city:
        yield create_error("city_missing", PROPERTY, "property.city", "Enter the city.")
    if not offer_property.state_code:
        yield create_error("state_missing", PROPERTY, "property.stateCode", "Enter the state.")
    usually_has_hoa = offer_property.kind in (PropertyKind.CONDOMINIUM, PropertyKind.TOWNHOUSE)
    if usually_has_hoa and offer_property.has_hoa is None:
        message = "Homes of this type usually have an association. Say whether this one does."
        yield create_warning("hoa_unknown", PROPERTY, "property.hasHoa", message)


def check_listing(context: ComplianceContext) -> Iterator[Finding]:
    listing = context.listing
    if listing is None:
        message = "Supplemental documents not checked. Ask the listing agent which ones this offer needs."
        yield create_warning("mls_not_checked", DOCUMENTS, "documents", message)
        return
    if listing.inactive_status_label:
        message = f"This listing is not active. The MLS shows it as {listing.inactive_status_label}."
        yield create_warning("listing_inactive", PROPERTY, "property.address", message)
    old_price, new_price = listing.initial_list_price_cents, listing.list_price_cents
    if old_price and new_price and old_price != new_price:
        message = (
            f"The list price changed from {format_cents(old_price)} to {format_cents(new_price)} "
            "since you started this offer."
        )
        yield create_warning("list_price_changed", OfferStep.PRICE, "priceCents", message)
    if listing.changed_fact_labels:
        labels = join_names([label.lower() for label in listing.changed_fact_labels])
        message = f"The listing changed since you started this offer: {labels}."
        yield create_warning("listing_changed", PROPERTY, "property.address", message)


def check_documents(context: ComplianceContext) -> Iterator[Finding]:
    for problem in context.document_problems:
        if problem.is_unreadable:
            message = f"“{problem.title}” couldn’t be read. Upload a copy or mark it to follow."
            yield create_error("document_unreadable", DOCUMENTS, problem.field, message)
        else:
            message = f"“{problem.title}” has no file yet. Upload it or mark it to follow."
            yield create_error("document_missing", DOCUMENTS, problem.field, message)
