"""The national ZIP code table that the `zipcodes` package bundles."""

import re
from dataclasses import dataclass

import zipcodes

POSTAL_CODE_PATTERN = re.compile(r"([0-9]{5})(-?[0-9]{4})?")


@dataclass(frozen=True, kw_only=True)
class Locality:
    postal_code: str
    city: str
    state_code: str
    county: str | None
    timezone: str | None


def find_locality(postal_code: str) -> Locality | None:
    """Look up a ZIP or ZIP+4 code."""
    match = POSTAL_CODE_PATTERN.fullmatch(postal_code)
    rows = zipcodes.matching(match[1]) if match else []
    if not rows:
        return None
    return Locality(
        postal_code=rows[0]["zip_code"],
        city=rows[0]["city"],
        state_code=rows[0]["state"],
        county=rows[0]["county"].removesuffix(" County") or None,
        timezone=parse_timezone(rows[0]["timezone"]),
    )


def parse_timezone(text: str) -> str | None:
    """The table has rows whose zone is blank or a town's name."""
    return text if "/" in text else None
