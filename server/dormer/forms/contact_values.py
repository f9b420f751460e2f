"""Values about people and the brokerage, which offers and buyer agreements share."""

from collections.abc import Sequence
from dataclasses import dataclass

from dormer.brokerages.models import Brokerage, Office
from dormer.core.phone_numbers import format_typed_phone

# Forms have blocks for two buyers and two sellers. The lists of all names, phones and emails hold the rest.
NUMBERED_PARTY_COUNT = 2


@dataclass(frozen=True, kw_only=True)
class FormContact:
    name: str | None
    phone: str | None
    email: str | None
    address: str | None = None


def build_contact_values(prefix: str, contact: FormContact) -> dict[str, str]:
    return {
        f"{prefix}_name": contact.name or "",
        f"{prefix}_phone": format_typed_phone(contact.phone),
        f"{prefix}_email": contact.email or "",
    }


def build_party_values(prefix: str, parties: Sequence[FormContact]) -> dict[str, str]:
    values = {
        f"{prefix}_phones": ", ".join(format_typed_phone(party.phone) for party in parties if party.phone),
        f"{prefix}_emails": ", ".join(party.email for party in parties if party.email),
    }
    for number, party in enumerate(parties[:NUMBERED_PARTY_COUNT], 1):
        values |= build_contact_values(f"{prefix}_{number}", party)
        values[f"{prefix}_{number}_address"] = party.address or ""
    return values


def build_office_values(brokerage: Brokerage, office: Office) -> dict[str, str]:
    return {
        "brokerage_name": brokerage.name,
        "brokerage_license": brokerage.license_number or "",
        "supervising_broker_name": brokerage.supervising_broker_name or "",
        "supervising_broker_license": brokerage.supervising_broker_license_number or "",
        "office_address": office.postal_address or "",
        "office_phone": format_typed_phone(office.phone),
    }
