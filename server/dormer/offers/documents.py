"""An offer's supplemental documents: from the listing, from the compliance rules and from the agent."""

from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from pydantic import TypeAdapter

from dormer.core.errors import ConflictError
from dormer.files.models import StoredFile
from dormer.listings.models import ListingDocumentKind
from dormer.offers.clauses import list_clauses
from dormer.offers.models import Offer, OfferDocument, OfferDocumentSource
from dormer.offers.terms import OfferTerms, is_lead_paint_regulated, is_year_built_known

# Places the agent's own documents after any number of MLS documents.
AGENT_SORT_ORDER_OFFSET = 10_000


@dataclass(frozen=True, kw_only=True)
class ExpectedDocument:
    source: OfferDocumentSource
    title: str
    reason: str
    is_required: bool = True
    mls_file: StoredFile | None = None
    mls_read_error: str | None = None


@dataclass(frozen=True, kw_only=True)
class PacketDocument:
    """A document as a version fixed it."""

    title: str
    # None for a document that is to follow.
    file_id: UUID | None


PACKET_DOCUMENTS_ADAPTER = TypeAdapter(list[PacketDocument])


def list_rule_documents(terms: OfferTerms) -> dict[ListingDocumentKind, ExpectedDocument]:
    documents = {}
    if is_lead_paint_regulated(terms.property):
        # 40 CFR 745.107.
        is_year_known = is_year_built_known(terms.property.year_built)
        documents[ListingDocumentKind.LEAD_DISCLOSURE] = ExpectedDocument(
            source=OfferDocumentSource.RULE,
            title="Lead-based paint disclosure",
            reason="Required: built before 1978" if is_year_known else "Required: year built is unknown",
        )
    if terms.property.has_hoa:
        documents[ListingDocumentKind.HOA] = ExpectedDocument(
            source=OfferDocumentSource.RULE, title="HOA documents", reason="Required: homeowners association"
        )
    return documents


def sync_documents(offer: Offer) -> None:
    """Bring the documents in line with the terms and the listing, keeping the agent's uploads and choices."""
    expected_documents = _list_expected_documents(offer)
    documents_by_key = {document.key: document for document in offer.documents}
    for document in offer.documents:
        document.is_applicable = (
            document.source == OfferDocumentSource.AGENT or document.key in expected_documents
        )
    for index, (key, expected) in enumerate(expected_documents.items()):
        if key not in documents_by_key:
            documents_by_key[key] = _append_document(offer, key)
        document = documents_by_key[key]
        document.sort_order, document.source = index, expected.source
        document.title, document.reason = expected.title, expected.reason
        document.mls_file, document.mls_read_error = expected.mls_file, expected.mls_read_error
        document.is_required = expected.is_required
        document.is_removed = document.is_removed and not expected.is_required
        document.is_pending_upload = document.is_pending_upload and document.file is None


def _list_expected_documents(offer: Offer) -> dict[str, ExpectedDocument]:
    terms = offer.terms
    rule_documents = list_rule_documents(terms)
    listing_documents = offer.listing.documents if offer.listing else []
    documents: dict[str, ExpectedDocument] = {}
    for listing_document in listing_documents:
        kind = listing_document.kind
        # The first of a kind shares the rule's key, so an upload made while the MLS was down stays with it.
        is_first_of_kind = kind != ListingDocumentKind.OTHER and kind not in documents
        expected = ExpectedDocument(
            source=OfferDocumentSource.MLS,
            title=listing_document.title,
            reason=listing_document.reason or "From the MLS",
            is_required=listing_document.is_required,
            mls_file=listing_document.file,
            mls_read_error=listing_document.read_error,
        )
        if is_first_of_kind and kind in rule_documents:
            expected = replace(expected, reason=rule_documents[kind].reason, is_required=True)
        documents[kind.value if is_first_of_kind else f"mls:{listing_document.source_key}"] = expected
    for kind, expected in rule_documents.items():
        documents.setdefault(kind.value, expected)
    for clause in list_clauses(terms):
        documents[clause.key] = ExpectedDocument(
            source=OfferDocumentSource.BUILT_IN, title=clause.title, reason=clause.reason
        )
    return documents


def _append_document(offer: Offer, key: str) -> OfferDocument:
    document = OfferDocument(
        id=uuid4(),
        brokerage_id=offer.brokerage_id,
        key=key,
        is_applicable=True,
        is_removed=False,
        is_pending_upload=False,
        mls_file=None,
        uploaded_file=None,
    )
    offer.documents.append(document)
    return document


def add_agent_document(offer: Offer, title: str, stored_file: StoredFile, *, is_buyer_document: bool) -> None:
    sort_order = AGENT_SORT_ORDER_OFFSET + len(offer.documents)
    document = _append_document(offer, f"agent:{uuid4()}")
    document.source, document.sort_order = OfferDocumentSource.AGENT, sort_order
    document.title, document.reason, document.is_required = title, "Added by you", False
    document.uploaded_file, document.is_buyer_document = stored_file, is_buyer_document


def replace_document_file(document: OfferDocument, stored_file: StoredFile) -> None:
    if document.source == OfferDocumentSource.BUILT_IN:
        raise ConflictError("document_built_in", f"offer_document_id={document.id} takes no file")
    document.uploaded_file = stored_file
    document.is_pending_upload = document.is_removed = False


def set_removed(document: OfferDocument, is_removed: bool) -> None:
    if is_removed and document.is_required:
        raise ConflictError("document_required", f"offer_document_id={document.id} is required")
    document.is_removed = is_removed


def set_pending_upload(document: OfferDocument, is_pending_upload: bool) -> None:
    if is_pending_upload and not lacks_file(document):
        raise ConflictError("document_has_file", f"offer_document_id={document.id} needs no upload")
    document.is_pending_upload = is_pending_upload


def lacks_file(document: OfferDocument) -> bool:
    return document.file is None and document.source != OfferDocumentSource.BUILT_IN


def list_documents(offer: Offer) -> list[OfferDocument]:
    """Return the applicable documents in packet order, removed ones included."""
    documents = (document for document in offer.documents if document.is_applicable)
    return sorted(documents, key=lambda document: (not document.is_required, document.sort_order))


def list_packet_documents(offer: Offer) -> list[PacketDocument]:
    return [
        PacketDocument(title=document.title, file_id=document.file.id if document.file else None)
        for document in list_documents(offer)
        if not document.is_removed and document.source != OfferDocumentSource.BUILT_IN
    ]
