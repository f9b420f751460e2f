"""Address suggestions from the imported street addresses."""

import re
from dataclasses import dataclass

from sqlalchemy import Text, all_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from dormer.addresses.models import StreetAddress
from dormer.addresses.spelling import build_search_patterns, parse_house_number, split_words
from dormer.core.database import db

MAX_SUGGESTION_COUNT = 6
UNIT_PATTERN = re.compile(r"(?:#|\b(?:apt|unit|suite|ste)\b\.?)\s*#?\s*([\w-]*)", re.IGNORECASE)

# Built once, because it runs on every keystroke.
_SUGGESTION_STATEMENT = (
    select(StreetAddress.address, StreetAddress.city, StreetAddress.state_code, StreetAddress.postal_code)
    .where(
        StreetAddress.house_number == bindparam("house_number"),
        StreetAddress.search_text.regexp_match(all_(bindparam("patterns", type_=ARRAY(Text)))),
    )
    .order_by(
        StreetAddress.state_code != bindparam("preferred_state_code"),
        # A match in the street's name ranks above a match in its suffix or city.
        func.regexp_instr(StreetAddress.search_text, bindparam("street_pattern")),
        StreetAddress.search_text,
    )
    .limit(MAX_SUGGESTION_COUNT)
)


@dataclass(frozen=True, kw_only=True)
class AddressSuggestion:
    # The street line, with its unit.
    address: str
    city: str | None
    state_code: str
    postal_code: str | None


def suggest_addresses(typed_text: str, preferred_state_code: str) -> list[AddressSuggestion]:
    """Return buildings once a house number and the start of a street are typed. A typed unit is kept."""
    building_text = UNIT_PATTERN.sub("", typed_text)
    house_number = parse_house_number(building_text)
    if house_number is None or len(split_words(building_text)) < 2:
        return []
    patterns = build_search_patterns(building_text)
    parameters = {
        "house_number": house_number,
        "patterns": patterns,
        "street_pattern": patterns[1],
        "preferred_state_code": preferred_state_code,
    }
    unit_match = UNIT_PATTERN.search(typed_text)
    unit_suffix = f" #{unit_match[1].upper()}" if unit_match and unit_match[1] else ""
    return [
        AddressSuggestion(
            address=address + unit_suffix, city=city, state_code=state_code, postal_code=postal_code
        )
        for address, city, state_code, postal_code in db.session.execute(_SUGGESTION_STATEMENT, parameters)
    ]
