from dataclasses import replace

import pytest

from dormer.integrations.mls.client import ListingDetails, MlsListing, MlsMedia
from dormer.listings.document_matching import match_documents
from dormer.listings.document_rules import DEFAULT_RULES


def match(titles=(), rules=DEFAULT_RULES, **details):
    documents = [MlsMedia(key=title, title=title, url="https://media.mls.example") for title in titles]
    return match_documents(MlsListing(details=ListingDetails(**details), documents=documents), rules)


@pytest.mark.parametrize(
    ("title", "expected_kind"),
    [
        ("Seller Disclosure", "seller_disclosure"),
        ("SELLERS_PROPERTY_DISCLOSURES.pdf", "seller_disclosure"),
        ("Lead Base Paint Addendum", "lead_disclosure"),
        ("Seller’s Disclosure of Lead-Based Paint", "lead_disclosure"),
        ("HOA bylaws", "hoa"),
    ],
)
def test_matching_attachment_is_required(title, expected_kind):
    [document] = match([title])

    assert (document.kind, document.reason) == (expected_kind, "Required by the MLS")


@pytest.mark.parametrize("title", ["Floor plan", "Shoal Creek survey", "Paint colors"])
def test_other_attachment_is_optional(title):
    assert match([title])[0].reason is None


@pytest.mark.parametrize("field_name", ["disclosures", "documents_available"])
def test_named_document_without_an_attachment_is_required_once(field_name):
    [document] = match(**{field_name: ["Seller Disclosure", "Property Disclosure"]})

    assert (document.title, document.media) == ("Seller’s property disclosure", None)


def test_named_document_with_an_attachment_is_not_listed_twice():
    assert [document.title for document in match(["SPD"], disclosures=["Seller Disclosure"])] == ["SPD"]


@pytest.mark.parametrize("value", ["Owner/Agent", "None", "No Seller Disclosure"])
def test_value_that_names_no_document_requires_nothing(value):
    assert match(disclosures=[value]) == []


def test_disabled_rule_keeps_the_kind_but_does_not_require():
    rules = [replace(rule, is_enabled=rule.kind != "lead_disclosure") for rule in DEFAULT_RULES]

    [document] = match(["Seller Lead Disclosure"], rules)

    assert (document.kind, document.reason) == ("lead_disclosure", None)
