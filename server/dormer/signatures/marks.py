"""A signature or a set of initials, as the signer drew or typed it."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache
from typing import Any

from marshmallow.validate import Range
from pydantic import TypeAdapter
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from dormer.core.fields import Name
from dormer.files.pdf_rendering import REGULAR_FONT_PATH

MAX_POINT_COUNT = 6000
# A tap or a slip of the finger is not a signature.
MIN_DRAWING_EXTENT = 12
COORDINATE = {"validate": Range(-10_000, 10_000)}


@dataclass(frozen=True)
class MarkPoint:
    """In the drawing pad's own units, from its top left corner."""

    x: float = field(metadata=COORDINATE)
    y: float = field(metadata=COORDINATE)


@dataclass(frozen=True, kw_only=True)
class Mark:
    """Has either `text` or `strokes`."""

    text: Name | None = None
    strokes: list[list[MarkPoint]] = field(default_factory=list)


@dataclass(frozen=True)
class Bounds:
    left: float
    top: float
    width: float
    height: float


_mark_adapter = TypeAdapter(Mark)


def parse_mark(value: Mapping[str, Any] | None) -> Mark | None:
    return None if value is None else _mark_adapter.validate_python(value)


@cache
def get_mark_font() -> TTFont:
    font = TTFont("SignatureMark", str(REGULAR_FONT_PATH))
    pdfmetrics.registerFont(font)
    return font


def get_drawing_bounds(strokes: list[list[MarkPoint]]) -> Bounds:
    x_values = [point.x for stroke in strokes for point in stroke]
    y_values = [point.y for stroke in strokes for point in stroke]
    left, top = min(x_values), min(y_values)
    return Bounds(left, top, max(x_values) - left, max(y_values) - top)


def find_mark_error(mark: Mark | None, noun: str) -> str | None:
    """Return what the signer has to correct, or None. `noun` is "signature" or "initials"."""
    if mark is None or not (mark.text or any(mark.strokes)):
        return f"Add your {noun}."
    if mark.text:
        glyphs = get_mark_font().face.charToGlyph
        is_printable = all(ord(character) in glyphs for character in mark.text)
        return None if is_printable else f"Some of these letters can’t be printed. Draw your {noun} instead."
    if sum(len(stroke) for stroke in mark.strokes) > MAX_POINT_COUNT:
        return f"That drawing is too detailed. Clear it and draw your {noun} again."
    bounds = get_drawing_bounds(mark.strokes)
    return None if max(bounds.width, bounds.height) >= MIN_DRAWING_EXTENT else f"Draw your {noun} larger."
