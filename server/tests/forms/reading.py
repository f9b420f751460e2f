"""Reads a filled form by position."""

from io import BytesIO

import pdfplumber
import pytest
from reportlab.lib.colors import HexColor

from dormer.forms.filling import INK_COLOR

INK_RGB = pytest.approx(HexColor(INK_COLOR).rgb(), abs=0.01)
LINE_TOLERANCE_POINTS = 5


def read_fields(content, form_fields):
    """Return what was entered inside each field's box, by field ID. A check mark reads `X`."""
    entries = {}
    with pdfplumber.open(BytesIO(content)) as pdf:
        for field in form_fields:
            page = pdf.pages[field.page_number - 1]
            characters = [char for char in page.chars if _is_entered(char) and _is_inside(char, field)]
            marks = [mark for mark in _list_check_marks(page) if _is_inside(mark, field)]
            lines = {}
            for character in characters:
                lines[round(character["top"])] = lines.get(round(character["top"]), "") + character["text"]
            if lines or marks:
                entries[field.id] = " ".join(lines.values()) or "X"
    return entries


def read_pages(content):
    """Return each page's text as a reader meets it, with entries in «guillemets» among the printed words."""
    with pdfplumber.open(BytesIO(content)) as pdf:
        return [_read_page(page) for page in pdf.pages]


def _read_page(page):
    # The Texas forms draw each checkbox as the "q" of an unnamed symbol font.
    text_fonts = {char["fontname"] for char in page.chars if char["text"] not in "q "}
    printed = page.filter(lambda item: item["object_type"] == "char" and _is_printed_word(item, text_fonts))
    entered = page.filter(lambda item: item["object_type"] == "char" and _is_entered(item))
    items = [(word["bottom"], word["x0"], word["text"]) for word in printed.extract_words()]
    items += [
        (entry["bottom"], entry["x0"], f"«{entry['text']}»")
        for entry in entered.extract_words(keep_blank_chars=True, use_text_flow=True)
    ]
    items += [(mark["bottom"] + 2, mark["x0"], "«X»") for mark in _list_check_marks(page)]
    lines = []
    for bottom, left, text in sorted(items):
        if not lines or bottom - lines[-1][0] > LINE_TOLERANCE_POINTS:
            lines.append((bottom, []))
        lines[-1][1].append((left, text))
    return " ".join(text for _, words in lines for _, text in sorted(words))


def _is_entered(character):
    return character["non_stroking_color"] == INK_RGB


def _is_printed_word(character, text_fonts):
    return character["fontname"] in text_fonts and not _is_entered(character) and character["text"] != "_"


def _list_check_marks(page):
    strokes = [line for line in page.lines + page.curves if line["stroking_color"] == INK_RGB]
    return list({(stroke["x0"], stroke["top"]): stroke for stroke in strokes}.values())


def _is_inside(item, field):
    center_y = (item["top"] + item["bottom"]) / 2
    is_within_width = field.left <= item["x0"] and item["x1"] <= field.left + field.width + 0.1
    return is_within_width and field.top <= center_y <= field.top + field.height
