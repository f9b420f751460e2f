"""Streaming parsers for the registry's text and XML layouts.

Each yields batches of ten-digit numbers. An error's message is shown to the user.
"""

import re
from collections.abc import Iterator
from xml.parsers import expat

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

NumberBatch = NDArray[np.int64]

# `703,5550100`
LINE_LENGTH = 11
DELIMITER_INDEX = 3
DIGIT_INDEXES = [index for index in range(LINE_LENGTH) if index != DELIMITER_INDEX]
DELIMITER_TABLE = bytes.maketrans(b";\t|", b",,,")
IGNORED_BYTES = b"\"' \x1a"
MAX_HEADING_COUNT = 20

# A spreadsheet drops leading zeros and can add empty columns or a thousands separator.
LOOSE_LINE = re.compile(rb",*([2-9]\d\d)(?:\.0+)?,+(\d{1,7}|\d{3}-\d{4}|\d,\d{3},\d{3})(?:\.0+)?,*")
CHANGE_LINE = re.compile(rb"\d{3},?\d{7},(?:.*,)?[AD],*", re.IGNORECASE)
LOCAL_NUMBER = re.compile(rb"\d{7}")
XML_ROOT = re.compile(r"<list\b")

CHANGE_LIST_MESSAGE = (
    "This is a change list, which holds only additions and deletions. Download the full list."
)
TRUNCATED_MESSAGE = "The file is cut off before its end. Download it from the registry again."
UNRECOGNIZED_MESSAGE = (
    "This isn’t a file from the registry. Upload its full list as text, XML or ZIP, "
    "with lines like 703,5550100."
)


class RegistryFileError(Exception):
    pass


def parse_text_chunks(chunks: Iterator[str]) -> Iterator[NumberBatch]:
    """Parse chunks of whole lines. Lines in the registry's exact layout are parsed as arrays."""
    headings: set[bytes] = set()
    has_numbers = False
    line_offset = 0
    for chunk in chunks:
        # Concatenated files can each start with a byte order mark.
        content = (
            chunk.replace("\ufeff", "").encode("ascii", "replace").translate(DELIMITER_TABLE, IGNORED_BYTES)
        )
        # The padding gives the last line a terminator and a full-width window.
        characters = np.frombuffer(content + b"\n" + b"\0" * LINE_LENGTH, np.uint8)
        line_ends = np.flatnonzero(characters == ord("\n"))
        line_starts = np.concatenate(([0], line_ends[:-1] + 1))
        numbers, is_exact = _parse_exact_lines(characters, line_starts, line_ends)
        first_exact_index = int(is_exact.argmax()) if is_exact.any() else len(is_exact)

        loose_numbers = []
        for index in np.flatnonzero(~is_exact & (line_ends > line_starts)).tolist():
            line = content[line_starts[index] : line_ends[index]]
            is_unterminated = index == len(line_ends) - 1
            if is_unterminated and line[:1].isdigit() and len(line) < LINE_LENGTH:
                raise RegistryFileError(TRUNCATED_MESSAGE)
            if match := LOOSE_LINE.fullmatch(line):
                loose_numbers.append(int(match[1] + match[2].translate(None, b"-,").zfill(7)))
            elif line.strip(b",") and line not in headings:
                follows_numbers = has_numbers or bool(loose_numbers) or index > first_exact_index
                _validate_heading(line, line_offset + index + 1, follows_numbers, len(headings))
                headings.add(line)

        batch = np.concatenate((numbers[is_exact], np.array(loose_numbers, np.int64)))
        has_numbers = has_numbers or len(batch) > 0
        line_offset += len(line_ends) - 1
        yield batch
    if headings and not has_numbers:
        raise RegistryFileError(UNRECOGNIZED_MESSAGE)


def _parse_exact_lines(
    characters: NDArray[np.uint8], line_starts: NDArray[np.intp], line_ends: NDArray[np.intp]
) -> tuple[NumberBatch, NDArray[np.bool_]]:
    """Return each line's number, and whether the line is in the exact layout that makes it valid."""
    columns = sliding_window_view(characters, LINE_LENGTH)[line_starts].T
    is_exact = (line_ends - line_starts == LINE_LENGTH) & (columns[DELIMITER_INDEX] == ord(","))
    is_exact &= columns[0] >= ord("2")
    numbers = np.zeros(len(line_starts), np.int64)
    for index in DIGIT_INDEXES:
        # Unsigned subtraction wraps, so every non-digit is above 9.
        digits = columns[index] - np.uint8(ord("0"))
        is_exact &= digits <= 9
        numbers *= 10
        numbers += digits
    return numbers, is_exact


def _validate_heading(line: bytes, line_number: int, follows_numbers: bool, heading_count: int) -> None:
    if CHANGE_LINE.fullmatch(line):
        raise RegistryFileError(CHANGE_LIST_MESSAGE)
    if follows_numbers or LOCAL_NUMBER.search(line):
        raise RegistryFileError(
            f"Line {line_number:,} isn’t an area code and number like 703,5550100. "
            "Upload the full list as the registry sent it."
        )
    if heading_count == MAX_HEADING_COUNT:
        raise RegistryFileError(UNRECOGNIZED_MESSAGE)


class _XmlNumberCollector:
    """Handles `<list><ac val='703'><ph val='5550100'/></ac></list>`."""

    def __init__(self) -> None:
        self.numbers: list[int] = []
        self._area_code = ""

    def handle_element(self, name: str, attributes: dict[str, str]) -> None:
        value = attributes.get("val", "")
        if (
            name == "ph"
            and len(attributes) == 1
            and self._area_code
            and len(value) == 7
            and value.isdecimal()
        ):
            self.numbers.append(int(self._area_code + value))
        elif name == "ac" and re.fullmatch(r"[2-9]\d\d", value):
            self._area_code = value
        elif name == "list" and attributes.get("type", "full").lower() != "full":
            raise RegistryFileError(CHANGE_LIST_MESSAGE)
        elif name != "list":
            raise RegistryFileError(
                "This XML isn’t laid out like the registry’s full list. Upload the full list as it was sent."
            )


def parse_xml_chunks(chunks: Iterator[str]) -> Iterator[NumberBatch]:
    """Parse chunks that start at the root element, so that no document type can declare entities."""
    collector = _XmlNumberCollector()
    parser = expat.ParserCreate()
    parser.StartElementHandler = collector.handle_element
    for chunk in chunks:
        try:
            parser.Parse(chunk, False)
        except expat.ExpatError as error:
            message = f"The XML is damaged near line {error.lineno:,}. Download it from the registry again."
            raise RegistryFileError(message) from error
        yield np.array(collector.numbers, np.int64)
        collector.numbers.clear()
    try:
        parser.Parse("", True)
    except expat.ExpatError as error:
        raise RegistryFileError(TRUNCATED_MESSAGE) from error
    yield np.array(collector.numbers, np.int64)
