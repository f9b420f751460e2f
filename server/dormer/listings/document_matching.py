"""Derives a listing's required documents. No RESO field marks one, so rules match titles and values."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated

from marshmallow import fields, validate

from dormer.core.fields import Name, NameField
from dormer.integrations.mls.client import MlsListing, MlsMedia
from dormer.listings.models import ListingDocumentKind

MAX_KEYWORD_COUNT = 20
# A value such as "No Seller Disclosure" says that there is none.
NEGATION_WORDS = frozenset({"no", "not", "none", "exempt", "waived"})

_keyword_count_validator = validate.Length(1, MAX_KEYWORD_COUNT, error="Enter between 1 and {max} phrases.")


@dataclass(frozen=True, kw_only=True)
class DocumentRule:
    title: Name
    kind: ListingDocumentKind
    # A text matches a keyword if it has every word of it, in any order.
    keywords: Annotated[list[str], fields.List(NameField(), required=True, validate=_keyword_count_validator)]
    is_enabled: bool


@dataclass(frozen=True, kw_only=True)
class MatchedDocument:
    source_key: str
    title: str
    kind: ListingDocumentKind
    # None for an optional document.
    reason: str | None
    # None if the listing names the document without attaching it.
    media: MlsMedia | None


def match_documents(listing: MlsListing, rules: Sequence[DocumentRule]) -> list[MatchedDocument]:
    """Return the attachments and the required documents that have none, the required ones first."""
    media_rules = [(media, _find_rule(media.title, rules)) for media in listing.documents]
    documents = [
        MatchedDocument(
            source_key=f"media:{media.key}",
            title=media.title,
            kind=rule.kind if rule else ListingDocumentKind.OTHER,
            reason="Required by the MLS" if rule and rule.is_enabled else None,
            media=media,
        )
        for media, rule in media_rules
    ]
    attached_rules = [rule for _, rule in media_rules]
    for value in [*listing.details.disclosures, *listing.details.documents_available]:
        rule = None if _split_words(value) & NEGATION_WORDS else _find_rule(value, rules)
        if rule and rule.is_enabled and rule not in attached_rules:
            documents.append(
                MatchedDocument(
                    source_key=f"rule:{rule.title}",
                    title=rule.title,
                    kind=rule.kind,
                    reason="Required by the MLS, but not attached to the listing",
                    media=None,
                )
            )
    unique_documents = {document.source_key: document for document in documents}.values()
    return sorted(unique_documents, key=lambda document: document.reason is None)


def _find_rule(text: str, rules: Sequence[DocumentRule]) -> DocumentRule | None:
    """Return the first rule that matches. A disabled rule still claims its texts from later rules."""
    text_words = _split_words(text)
    for rule in rules:
        if any(words and words <= text_words for words in map(_split_words, rule.keywords)):
            return rule
    return None


def _split_words(text: str) -> set[str]:
    """Ignore case, punctuation, plurals and possessives, so that "Seller's" equals "seller"."""
    return {word.removesuffix("s") for word in re.findall(r"[^\W_]+", text.casefold())} - {""}
