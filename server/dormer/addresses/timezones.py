"""The time zone of a property, in which its contract deadlines end."""

from collections import Counter
from functools import cache

import zipcodes

from dormer.addresses.localities import find_locality, parse_timezone


def get_property_timezone(state_code: str, postal_code: str | None, default: str) -> str:
    """Return the IANA zone of `postal_code`.

    Without a ZIP code in `state_code`, return `default` if the state uses it, else the state's main zone.
    """
    locality = find_locality(postal_code) if postal_code else None
    if locality and locality.state_code == state_code and locality.timezone:
        return locality.timezone
    state_timezones = _list_state_timezones(state_code)
    return default if default in state_timezones or not state_timezones else state_timezones[0]


@cache
def _list_state_timezones(state_code: str) -> list[str]:
    """Return the zones of `state_code`, the one with the most ZIP codes first."""
    zip_counts = Counter(parse_timezone(row["timezone"]) for row in zipcodes.filter_by(state=state_code))
    return [timezone for timezone, _ in zip_counts.most_common() if timezone]
