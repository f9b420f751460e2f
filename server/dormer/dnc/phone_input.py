"""US numbers as people type, paste and search for them."""

import re
import unicodedata
from typing import Annotated

from marshmallow import ValidationError
from phonenumbers import Leniency, PhoneNumberMatcher
from sqlalchemy import ColumnElement, SQLColumnExpression, func

from dormer.core.fields import TextField
from dormer.core.phone_numbers import normalize_phone_number
from dormer.core.search import match_search_terms

NANP_NUMBER = re.compile(r"\+1[2-9]\d{9}")
REGISTRY_DELIMITER = re.compile(r"(?<=^\d{3}),")
# `phonenumbers` converts letters to keypad digits, which would complete "555-0100 Bob" as 555-010-0262.
WORD_AFTER_DIGIT = re.compile(r"\d[^\w-]+[A-Za-z]")
PHONE_FRAGMENT = re.compile(r"[\W\d]*\d[\W\d]*")


def parse_us_phone_number(text: str) -> str | None:
    """Return the one US number in `text` as E.164. The text may surround it with other words."""
    normalized_text = REGISTRY_DELIMITER.sub(" ", unicodedata.normalize("NFKC", text))
    matches = PhoneNumberMatcher(normalized_text, "US", Leniency.POSSIBLE)
    embedded_numbers = {normalize_phone_number(match.raw_string) for match in matches} - {None}
    if len(embedded_numbers) > 1:
        return None
    if not embedded_numbers and WORD_AFTER_DIGIT.search(normalized_text):
        return None
    phone_e164 = embedded_numbers.pop() if embedded_numbers else normalize_phone_number(normalized_text)
    return phone_e164 if phone_e164 and NANP_NUMBER.fullmatch(phone_e164) else None


class UsPhoneField(TextField):
    def normalize_text(self, text: str) -> str:
        phone_e164 = parse_us_phone_number(text)
        if phone_e164 is None:
            raise ValidationError("Enter a 10-digit number")
        return phone_e164


UsPhone = Annotated[str, UsPhoneField]


def match_phone_or_text(
    phone_column: SQLColumnExpression[str], text_column: SQLColumnExpression[str | None], search_text: str
) -> ColumnElement[bool]:
    """Match `phone_column` if `search_text` is digits and punctuation, and `text_column` otherwise."""
    if PHONE_FRAGMENT.fullmatch(search_text):
        return phone_column.contains(re.sub(r"\D", "", search_text))
    return match_search_terms(func.concat(text_column), search_text)
