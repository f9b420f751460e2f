"""Draws signatures, initials and dates onto the pages of a PDF."""

from collections.abc import Sequence
from contextlib import ExitStack
from dataclasses import dataclass
from io import BytesIO

import pikepdf
from reportlab.pdfgen.canvas import Canvas

from dormer.files.pdfs import flatten_annotations, save_pdf
from dormer.files.signer_positions import PositionKind, SignerPosition
from dormer.forms.filling import INK_COLOR
from dormer.signatures.marks import Mark, MarkPoint, get_drawing_bounds, get_mark_font

STROKE_WIDTH_POINTS = 1.1
PADDING_POINTS = 1.5
MAX_SIGNATURE_FONT_SIZE = 17
MAX_DATE_FONT_SIZE = 10
TYPED_SLANT_DEGREES = 14
# How far the font's descenders reach below the baseline, as a fraction of its size.
DESCENT_RATIO = 0.22
ROUND_LINE_STYLE = 1


@dataclass(frozen=True)
class Stamp:
    position: SignerPosition
    mark: Mark


def stamp_pdf(content: bytes, stamps: Sequence[Stamp]) -> bytes:
    """Return the PDF flattened, with each mark fitted into its position."""
    with ExitStack() as stack:
        pdf = stack.enter_context(pikepdf.open(BytesIO(content)))
        flatten_annotations(pdf)
        for page_number in sorted({stamp.position.page_number for stamp in stamps}):
            page = pdf.pages[page_number - 1]
            visible_area = pikepdf.Rectangle(page.cropbox) & pikepdf.Rectangle(page.mediabox)
            page_size = (visible_area.width, visible_area.height)
            displayed_size = page_size[::-1] if page.rotation % 180 else page_size
            page_stamps = [stamp for stamp in stamps if stamp.position.page_number == page_number]
            overlay = stack.enter_context(pikepdf.open(_draw_overlay(page_stamps, *displayed_size)))
            # qpdf turns the overlay with the page, so it is drawn as the page is displayed.
            page.add_overlay(overlay.pages[0], visible_area)
        return save_pdf(pdf)


def _draw_overlay(stamps: Sequence[Stamp], page_width: float, page_height: float) -> BytesIO:
    output = BytesIO()
    canvas = Canvas(output, pagesize=(page_width, page_height), initialFontName=get_mark_font().fontName)
    canvas.setFillColor(INK_COLOR)
    canvas.setStrokeColor(INK_COLOR)
    for stamp in stamps:
        position = stamp.position
        width = max(position.width * page_width - 2 * PADDING_POINTS, 1)
        height = max(position.height * page_height - PADDING_POINTS, 1)
        canvas.saveState()
        canvas.translate(
            position.left * page_width + PADDING_POINTS,
            (1 - position.top - position.height) * page_height + PADDING_POINTS,
        )
        if stamp.mark.text:
            _draw_text(canvas, stamp.mark.text, position.kind, width, height)
        else:
            _draw_strokes(canvas, stamp.mark.strokes, width, height)
        canvas.restoreState()
    canvas.save()
    return output


def _draw_text(canvas: Canvas, text: str, kind: PositionKind, width: float, height: float) -> None:
    font = get_mark_font()
    is_date = kind == PositionKind.DATE
    max_font_size = MAX_DATE_FONT_SIZE if is_date else MAX_SIGNATURE_FONT_SIZE
    font_size = min(max_font_size, height, width / max(font.stringWidth(text, 1), 1))
    canvas.setFont(font.fontName, font_size)
    canvas.translate(0, font_size * DESCENT_RATIO)
    if not is_date:
        canvas.skew(0, TYPED_SLANT_DEGREES)
    canvas.drawString(0, 0, text)


def _draw_strokes(canvas: Canvas, strokes: list[list[MarkPoint]], width: float, height: float) -> None:
    bounds = get_drawing_bounds(strokes)
    scale = min(width / max(bounds.width, 1), (height - STROKE_WIDTH_POINTS) / max(bounds.height, 1))
    path = canvas.beginPath()
    for stroke in filter(None, strokes):
        points = [
            ((point.x - bounds.left) * scale, (bounds.top + bounds.height - point.y) * scale)
            for point in stroke
        ]
        path.moveTo(*points[0])
        # Repeating the first point makes a stroke of one point a dot.
        for x, y in points:
            path.lineTo(x, y)
    canvas.setLineWidth(min(STROKE_WIDTH_POINTS, height / 14))
    canvas.setLineCap(ROUND_LINE_STYLE)
    canvas.setLineJoin(ROUND_LINE_STYLE)
    canvas.drawPath(path)
