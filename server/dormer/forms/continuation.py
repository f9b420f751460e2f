"""Pages added to a form for text that does not fit its field and for buyers without a signature line."""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

from dormer.files.signer_positions import PositionKind, SignerPosition, SignerRole
from dormer.forms.text_layout import load_font, normalize_text, wrap_text

PAGE_WIDTH_POINTS, PAGE_HEIGHT_POINTS = letter
MARGIN_POINTS = 54
TEXT_WIDTH_POINTS = PAGE_WIDTH_POINTS - 2 * MARGIN_POINTS
TITLE_SIZE_POINTS, HEADING_SIZE_POINTS, BODY_SIZE_POINTS = 14, 11, 9.5
LINE_HEIGHT_RATIO = 1.4
SECTION_GAP_POINTS = 14
SIGNATURE_HEIGHT_POINTS = 34
# The kind, left edge and width of each line in a signature block.
SIGNATURE_LINES = ((PositionKind.SIGNATURE, MARGIN_POINTS, 300), (PositionKind.DATE, 390, 130))


@dataclass(frozen=True)
class ContinuationItem:
    number: int
    label: str
    page_number: int
    text: str


@dataclass(frozen=True)
class AddedSigner:
    buyer_index: int
    name: str


class PageWriter:
    """Writes from top to bottom, and starts a page with the same heading when one is full."""

    def __init__(self, canvas: Canvas, form_description: str) -> None:
        self._canvas = canvas
        self._form_description = form_description
        self.page_number = 0
        self.top = 0.0
        self._start_page()

    def reserve_height(self, height: float) -> None:
        if self.top + height > PAGE_HEIGHT_POINTS - MARGIN_POINTS:
            self._canvas.showPage()
            self._start_page()

    def write_text(self, text: str, font_size: float) -> None:
        for line in wrap_text(normalize_text(text), TEXT_WIDTH_POINTS, font_size):
            self.reserve_height(font_size * LINE_HEIGHT_RATIO)
            self.top += font_size * LINE_HEIGHT_RATIO
            self._canvas.setFont(load_font().fontName, font_size)
            self._canvas.drawString(MARGIN_POINTS, PAGE_HEIGHT_POINTS - self.top, line)

    def draw_rule(self, left: float, width: float) -> None:
        y = PAGE_HEIGHT_POINTS - self.top
        self._canvas.line(left, y, left + width, y)

    def _start_page(self) -> None:
        self.page_number += 1
        self.top = MARGIN_POINTS
        self._canvas.setPageSize(letter)
        self._canvas.setLineWidth(0.5)
        self.write_text(f"Added page {self.page_number}", TITLE_SIZE_POINTS)
        self.write_text(f"This page is part of {self._form_description}.", BODY_SIZE_POINTS)
        self.top += SECTION_GAP_POINTS / 2
        self.draw_rule(MARGIN_POINTS, TEXT_WIDTH_POINTS)


def draw_continuation_pages(
    canvas: Canvas, form_description: str, items: Sequence[ContinuationItem], signers: Sequence[AddedSigner]
) -> list[SignerPosition]:
    """Return the positions of `signers`, with page numbers that count from the first added page."""
    if not items and not signers:
        return []
    writer = PageWriter(canvas, form_description)
    for item in items:
        writer.reserve_height(4 * SECTION_GAP_POINTS)
        writer.top += SECTION_GAP_POINTS
        writer.write_text(f"Item {item.number}. {item.label} (page {item.page_number})", HEADING_SIZE_POINTS)
        writer.write_text(item.text, BODY_SIZE_POINTS)
    positions = [position for signer in signers for position in _draw_signature_block(writer, signer)]
    canvas.showPage()
    return positions


def _draw_signature_block(writer: PageWriter, signer: AddedSigner) -> list[SignerPosition]:
    writer.reserve_height(SIGNATURE_HEIGHT_POINTS + 4 * SECTION_GAP_POINTS)
    writer.top += SECTION_GAP_POINTS + SIGNATURE_HEIGHT_POINTS
    positions = []
    for kind, left, width in SIGNATURE_LINES:
        writer.draw_rule(left, width)
        position = SignerPosition(
            kind=kind,
            signer_role=SignerRole.BUYER,
            signer_index=signer.buyer_index,
            page_number=writer.page_number,
            left=left / PAGE_WIDTH_POINTS,
            top=(writer.top - SIGNATURE_HEIGHT_POINTS) / PAGE_HEIGHT_POINTS,
            width=width / PAGE_WIDTH_POINTS,
            height=SIGNATURE_HEIGHT_POINTS / PAGE_HEIGHT_POINTS,
        )
        positions.append(position)
    writer.write_text(f"Buyer’s signature and date: {signer.name}", BODY_SIZE_POINTS)
    return positions
