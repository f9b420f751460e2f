"""Assembles the cover, the agreement and the supplemental documents into one bookmarked PDF."""

from collections.abc import Sequence
from contextlib import ExitStack
from dataclasses import dataclass
from io import BytesIO

import pikepdf

from dormer.core.phone_numbers import format_typed_phone
from dormer.files.pdf_rendering import render_pdf
from dormer.files.pdfs import flatten_annotations, save_pdf
from dormer.files.signer_positions import SignerPosition
from dormer.offers.changes import list_term_changes
from dormer.offers.descriptions import CONTINGENCY_LABELS, describe_address, describe_terms, join_names
from dormer.offers.terms import OfferTerms, list_waived_contingencies

COVER_FIELDS = (
    "buyers",
    "priceCents",
    "escalationCapCents",
    "sellerConcessionCents",
    "earnestCents",
    "financing",
    "closeDate",
    "expiresAt",
    "buyerAgent",
)


@dataclass(frozen=True)
class PacketPart:
    title: str
    content: bytes
    # Page numbers count within `content`.
    signer_positions: Sequence[SignerPosition] = ()


@dataclass(frozen=True, kw_only=True)
class Cover:
    heading: str
    terms: OfferTerms
    timezone: str
    mls_number: str | None = None
    pending_titles: Sequence[str] = ()
    # The last version that the other side saw.
    previous_terms: OfferTerms | None = None


@dataclass(frozen=True)
class Packet:
    content: bytes
    signer_positions: list[SignerPosition]


class UnreadablePartError(Exception):
    def __init__(self, title: str) -> None:
        super().__init__(f"packet part title={title!r} cannot be read")
        self.title = title


def assemble_packet(cover: Cover, parts: Sequence[PacketPart]) -> Packet:
    """Raise `UnreadablePartError` rather than leave a part out."""
    with ExitStack() as stack:
        part_pdfs = [(part, stack.enter_context(_open_part(part))) for part in parts]
        cover_content = _render_cover(cover, [(part.title, len(pdf.pages)) for part, pdf in part_pdfs])
        packet_pdf = stack.enter_context(pikepdf.open(BytesIO(cover_content)))
        bookmarks = [pikepdf.OutlineItem("Cover", 0)]
        signer_positions: list[SignerPosition] = []
        for part, pdf in part_pdfs:
            preceding_page_count = len(packet_pdf.pages)
            bookmarks.append(pikepdf.OutlineItem(part.title, preceding_page_count))
            signer_positions += [
                position.shift_pages(preceding_page_count) for position in part.signer_positions
            ]
            packet_pdf.pages.extend(pdf.pages)
        with packet_pdf.open_outline() as outline:
            outline.root[:] = bookmarks
        return Packet(save_pdf(packet_pdf), signer_positions)


def _open_part(part: PacketPart) -> pikepdf.Pdf:
    try:
        pdf = pikepdf.open(BytesIO(part.content))
        flatten_annotations(pdf)
    except (pikepdf.PdfError, pikepdf.PasswordError) as error:
        raise UnreadablePartError(part.title) from error
    return pdf


def _render_cover(cover: Cover, contents: Sequence[tuple[str, int]]) -> bytes:
    terms = cover.terms
    lines_by_field = {line.field: line for line in describe_terms(terms, cover.timezone)}
    return render_pdf(
        "offers/cover.html",
        heading=cover.heading,
        terms=terms,
        address=describe_address(terms.property),
        mls_number=cover.mls_number,
        key_lines=[lines_by_field[field] for field in COVER_FIELDS],
        waived_labels=join_names([CONTINGENCY_LABELS[kind] for kind in list_waived_contingencies(terms)]),
        contact=" · ".join(
            filter(None, [format_typed_phone(terms.buyer_agent.phone), terms.buyer_agent.email])
        ),
        changes=list_term_changes(cover.previous_terms, terms, cover.timezone)
        if cover.previous_terms
        else [],
        contents=contents,
        pending_titles=cover.pending_titles,
    ).content
