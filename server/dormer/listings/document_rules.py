"""A brokerage's required-document rules."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import update

from dormer.core.audit import record_audit_event
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.listings.document_matching import DocumentRule
from dormer.listings.models import DocumentRuleSet, Listing, ListingDocumentKind
from dormer.users.models import User

Kind = ListingDocumentKind

# The specific rules come first, because "Seller's Disclosure of Lead-Based Paint" also matches the last.
DEFAULT_RULES = [
    DocumentRule(title=title, kind=kind, keywords=keywords, is_enabled=True)
    for title, kind, keywords in [
        ("Lead-based paint disclosure", Kind.LEAD_DISCLOSURE, ["lead paint", "lead disclosure", "LBP"]),
        ("HOA documents", Kind.HOA, ["HOA", "association", "resale certificate", "CC&R"]),
        ("Well disclosure", Kind.OTHER, ["well disclosure"]),
        ("Septic disclosure", Kind.OTHER, ["septic disclosure", "sewage treatment"]),
        ("Radon disclosure", Kind.OTHER, ["radon disclosure"]),
        ("Truth-in-housing report", Kind.OTHER, ["truth housing", "TISH"]),
        (
            "Seller’s property disclosure",
            Kind.SELLER_DISCLOSURE,
            ["seller disclosure", "property disclosure", "transfer disclosure", "SPD"],
        ),
    ]
]

_RULES_ADAPTER = TypeAdapter(list[DocumentRule])


def list_document_rules(brokerage_id: UUID) -> list[DocumentRule]:
    rule_set = db.session.get(DocumentRuleSet, brokerage_id)
    return _RULES_ADAPTER.validate_python(rule_set.rules) if rule_set else DEFAULT_RULES


def replace_document_rules(admin: User, rules: list[DocumentRule]) -> None:
    """Save `rules` and expire the cached listings, so that the next lookup applies them."""
    rules_json = _RULES_ADAPTER.dump_python(rules, mode="json")
    db.session.merge(DocumentRuleSet(brokerage_id=admin.brokerage_id, rules=rules_json))
    db.session.execute(
        update(Listing)
        .where(Listing.brokerage_id == admin.brokerage_id, Listing.cache_expires_at > get_now())
        .values(cache_expires_at=get_now())
    )
    record_audit_event(admin.brokerage_id, admin.id, "mls.update_rules", "Changed the required documents")
