"""Fits text into form fields: it wraps, then shrinks, and is never cut off without a reference."""

import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from dormer.files.pdf_rendering import REGULAR_FONT_PATH
from dormer.forms.pdf_fields import FormField

FONT_SIZES_POINTS = (9.0, 8.5, 8.0, 7.5, 7.0, 6.5)
MIN_FONT_SIZE_POINTS = FONT_SIZES_POINTS[-1]
LINE_HEIGHT_RATIO = 1.15
PADDING_POINTS = 1.5
# A taller field holds several lines.
MAX_SINGLE_LINE_HEIGHT_POINTS = 22
MAX_BASELINE_OFFSET_POINTS = 3.5


@dataclass(frozen=True)
class TextLine:
    text: str
    page_number: int
    left: float
    # From the top of the page.
    baseline: float
    font_size: float


@dataclass(frozen=True)
class LineSlot:
    page_number: int
    left: float
    baseline: float
    width: float


@cache
def load_font() -> TTFont:
    font = TTFont("Inter", REGULAR_FONT_PATH)
    pdfmetrics.registerFont(font)
    return font


def measure_text(text: str, font_size: float) -> float:
    return load_font().stringWidth(text, font_size)


def normalize_text(text: str) -> str:
    """Compose accents, which the font draws only as single characters, and drop invisible characters."""
    lines = (" ".join(line.split()) for line in unicodedata.normalize("NFC", text).strip().splitlines())
    return "\n".join(
        "".join(character for character in line if unicodedata.category(character) not in ("Cc", "Cf"))
        for line in lines
    )


def find_unprintable_characters(text: str) -> str:
    glyphs = load_font().face.charToGlyph
    characters = dict.fromkeys(normalize_text(text).replace("\n", ""))
    return "".join(character for character in characters if ord(character) not in glyphs)


def fit_text(text: str, form_fields: Sequence[FormField]) -> list[TextLine] | None:
    """Return the lines at the largest size at which all of `text` fits, or `None` if there is none."""
    for font_size in FONT_SIZES_POINTS:
        lines = _place_text(text, form_fields, font_size)
        if lines is not None:
            return lines
    return None


def fit_text_with_reference(text: str, item_number: int, form_fields: Sequence[FormField]) -> list[TextLine]:
    """Return as many words of `text` as fit, followed by a reference to its item on the continuation page."""
    words = text.split()
    reference = f"(see added page, item {item_number})"
    best_lines = fit_text(reference, form_fields)
    if best_lines is None:
        short_reference = f"Item {item_number}"
        slot = _list_line_slots(form_fields[0], MIN_FONT_SIZE_POINTS)[0]
        font_size = min(MIN_FONT_SIZE_POINTS, slot.width / measure_text(short_reference, 1))
        return [TextLine(short_reference, slot.page_number, slot.left, slot.baseline, font_size)]
    low_count, high_count = 0, len(words)
    while low_count < high_count:
        word_count = (low_count + high_count + 1) // 2
        lines = _place_text(f"{' '.join(words[:word_count])}… {reference}", form_fields, MIN_FONT_SIZE_POINTS)
        if lines is None:
            high_count = word_count - 1
        else:
            low_count, best_lines = word_count, lines
    return best_lines


def wrap_text(text: str, width: float, font_size: float) -> list[str]:
    """Return lines of at most `width`. A longer word is broken between characters."""
    lines = []
    for paragraph in text.split("\n"):
        words = [part for word in paragraph.split() for part in _split_long_word(word, width, font_size)]
        while True:
            word_count = _count_fitting_words(words, width, font_size)
            lines.append(" ".join(words[:word_count]))
            words = words[word_count:]
            if not words:
                break
    return lines


def _split_long_word(word: str, width: float, font_size: float) -> list[str]:
    parts = [""]
    for character in word:
        if measure_text(parts[-1] + character, font_size) > width:
            parts.append("")
        parts[-1] += character
    return parts


def _count_fitting_words(words: Iterable[str], width: float, font_size: float) -> int:
    line_width = -measure_text(" ", font_size)
    word_count = 0
    for word in words:
        line_width += measure_text(f" {word}", font_size)
        if round(line_width, 3) > round(width, 3):
            break
        word_count += 1
    return word_count


def _place_text(text: str, form_fields: Sequence[FormField], font_size: float) -> list[TextLine] | None:
    paragraphs = [line.split() for line in text.split("\n") if line]
    lines = []
    for slot in (slot for field in form_fields for slot in _list_line_slots(field, font_size)):
        if not paragraphs:
            break
        word_count = _count_fitting_words(paragraphs[0], slot.width, font_size)
        line_text = " ".join(paragraphs[0][:word_count])
        lines.append(TextLine(line_text, slot.page_number, slot.left, slot.baseline, font_size))
        paragraphs[0] = paragraphs[0][word_count:]
        if not paragraphs[0]:
            paragraphs.pop(0)
    return None if paragraphs else lines


def _list_line_slots(field: FormField, font_size: float) -> list[LineSlot]:
    left, width = field.left + PADDING_POINTS, max(field.width - 2 * PADDING_POINTS, 1)
    if field.height <= MAX_SINGLE_LINE_HEIGHT_POINTS:
        baseline_offset = min(field.height / 4, MAX_BASELINE_OFFSET_POINTS)
        return [LineSlot(field.page_number, left, field.top + field.height - baseline_offset, width)]
    line_height = font_size * LINE_HEIGHT_RATIO
    line_count = int((field.height - PADDING_POINTS) // line_height)
    return [
        LineSlot(field.page_number, left, field.top + font_size + index * line_height, width)
        for index in range(line_count)
    ]
