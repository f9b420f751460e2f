"""Maps a RESO Data Dictionary `Property` record to an `MlsListing`."""

import re
from collections.abc import Mapping

from marshmallow import ValidationError

from dormer.core.fields import MAX_AMOUNT_CENTS, STATE_CODES, EmailField
from dormer.core.phone_numbers import normalize_phone_number
from dormer.integrations.mls.client import ListingDetails, ListingStatus, MlsListing, MlsMedia
from dormer.integrations.mls.reso_values import (
    parse_boolean,
    parse_coordinate,
    parse_date,
    parse_integer,
    parse_list,
    parse_number,
    parse_text,
    split_camel_case,
)

ResoRecord = Mapping[str, object]

STREET_FIELDS = ("StreetNumber", "StreetDirPrefix", "StreetName", "StreetSuffix", "StreetDirSuffix")
AGENT_PHONE_FIELDS = ("ListAgentDirectPhone", "ListAgentMobilePhone", "ListAgentOfficePhone")
DOCUMENT_CATEGORIES = ("Document", "Floor Plan")
UNIT_DESIGNATOR = r"(?:#|unit\b|apt\b\.?)"
WELL_PATTERN = re.compile(r"\bwell\b", re.IGNORECASE)
SEPTIC_PATTERN = re.compile(r"\b(septic|mound|cesspool|holding tank)\b", re.IGNORECASE)
PUBLIC_SYSTEM_PATTERN = re.compile(r"\b(public|city|municipal)\b", re.IGNORECASE)
# Feeds send 0000 and 9999 for an unknown year.
MIN_YEAR_BUILT, MAX_YEAR_BUILT = 1600, 2199
STATUSES_BY_LETTERS = {status.value.replace("_", ""): status for status in ListingStatus} | {
    "cancelled": ListingStatus.CANCELED
}


def is_viewable(record: ResoRecord) -> bool:
    """MLS Grid's licence forbids showing a record whose `MlgCanView` is false."""
    return parse_boolean(record.get("MlgCanView")) is not False


def parse_status(record: ResoRecord) -> ListingStatus:
    letters = re.sub("[^a-z]", "", (parse_text(record.get("StandardStatus")) or "").lower())
    return STATUSES_BY_LETTERS.get(letters, ListingStatus.UNKNOWN)


def parse_listing(record: ResoRecord) -> MlsListing:
    media_records = _list_media_records(record)
    photos = [media for media in media_records if _parse_category(media) == "Photo"]
    documents = [media for media in media_records if _parse_category(media) in DOCUMENT_CATEGORIES]
    return MlsListing(
        details=_parse_details(record),
        photo=_parse_media(photos[0]) if photos else None,
        documents=[_parse_media(media) for media in documents],
    )


def _parse_details(record: ResoRecord) -> ListingDetails:
    state_code = (parse_text(record.get("StateOrProvince")) or "").upper()
    price_dollars = parse_number(record.get("ListPrice"), 1, MAX_AMOUNT_CENTS // 100)
    sub_type = parse_text(record.get("PropertySubType"))
    sewer = _parse_enum_list(record.get("Sewer"))
    water_source = _parse_enum_list(record.get("WaterSource"))
    return ListingDetails(
        status=parse_status(record),
        address=_parse_street_line(record),
        city=parse_text(record.get("City")),
        state_code=state_code if state_code in STATE_CODES else None,
        postal_code=parse_text(record.get("PostalCode")),
        county=parse_text(record.get("CountyOrParish")),
        latitude=parse_coordinate(record.get("Latitude")),
        longitude=parse_coordinate(record.get("Longitude")),
        list_price_cents=round(price_dollars * 100) if price_dollars else None,
        parcel_number=parse_text(record.get("ParcelNumber")),
        legal_description=parse_text(record.get("TaxLegalDescription")),
        inclusions=parse_text(record.get("Inclusions")),
        exclusions=parse_text(record.get("Exclusions")),
        owner_name=parse_text(record.get("OwnerName")),
        listing_terms=_parse_enum_list(record.get("ListingTerms")),
        property_sub_type=split_camel_case(sub_type) if sub_type else None,
        year_built=parse_integer(record.get("YearBuilt"), MIN_YEAR_BUILT, MAX_YEAR_BUILT),
        has_hoa=parse_boolean(record.get("AssociationYN")),
        has_well=_detect_private_system(water_source, WELL_PATTERN),
        has_septic=_detect_private_system(sewer, SEPTIC_PATTERN),
        sewer=sewer,
        water_source=water_source,
        disclosures=_parse_enum_list(record.get("Disclosures")),
        documents_available=_parse_enum_list(record.get("DocumentsAvailable")),
        bedroom_count=parse_integer(record.get("BedroomsTotal")),
        bathroom_count=_parse_bathroom_count(record),
        living_area_square_feet=parse_integer(record.get("LivingArea"), minimum=1),
        days_on_market=parse_integer(record.get("DaysOnMarket")),
        on_market_on=parse_date(record.get("OnMarketDate")),
        list_agent_name=parse_text(record.get("ListAgentFullName")),
        list_agent_email=_parse_email(record.get("ListAgentEmail")),
        list_agent_phone=_parse_agent_phone(record),
        list_agent_license_number=parse_text(record.get("ListAgentStateLicense")),
        list_office_name=parse_text(record.get("ListOfficeName")),
    )


def _parse_enum_list(value: object) -> list[str]:
    return [split_camel_case(item) for item in parse_list(value)]


def _detect_private_system(values: list[str], private_pattern: re.Pattern[str]) -> bool | None:
    """Values such as "Other" or "See Remarks" leave it unknown."""
    text = " ".join(values)
    if private_pattern.search(text):
        return True
    return False if PUBLIC_SYSTEM_PATTERN.search(text) else None


def _parse_street_line(record: ResoRecord) -> str | None:
    unit = re.sub(rf"(?i)^{UNIT_DESIGNATOR}\s*", "", parse_text(record.get("UnitNumber")) or "")
    if parse_text(record.get("StreetNumber")) and parse_text(record.get("StreetName")):
        street = " ".join(part for name in STREET_FIELDS if (part := parse_text(record.get(name))))
    else:
        street = _remove_locality(parse_text(record.get("UnparsedAddress")) or "", record)
        if unit:
            street = re.sub(rf"(?i)[,\s]+(?:{UNIT_DESIGNATOR}\s*)?{re.escape(unit)}$", "", street)
    if not street:
        return None
    return f"{street} #{unit}" if unit else street


def _remove_locality(unparsed_address: str, record: ResoRecord) -> str:
    """`UnparsedAddress` is the street line in some feeds and the whole address in others."""
    city, state, postal_code = (
        re.escape(parse_text(record.get(name)) or "") for name in ("City", "StateOrProvince", "PostalCode")
    )
    zip_part = rf"[,\s]+{postal_code[:5]}(?:-\d{{4}})?(?:[,\s]+USA?)?"
    # The state counts only after the city, because CT and NE also end street lines.
    locality = rf"(?:[,\s]+{city}(?:[,\s]+{state})?)?(?:{zip_part})?$"
    return re.sub(locality, "", unparsed_address, count=1, flags=re.IGNORECASE)


def _parse_bathroom_count(record: ResoRecord) -> int | None:
    """Prefer the parts, because some feeds write one full and one half bathroom as a total of 1.1."""
    full_count = parse_integer(record.get("BathroomsFull"))
    total_count = parse_number(record.get("BathroomsTotalInteger"), 0, 1000)
    if total_count is not None and total_count == int(total_count):
        return int(total_count)
    return None if full_count is None else full_count + (parse_integer(record.get("BathroomsHalf")) or 0)


def _parse_email(value: object) -> str | None:
    try:
        return EmailField().deserialize(parse_text(value) or "")
    except ValidationError:
        return None


def _parse_agent_phone(record: ResoRecord) -> str | None:
    phones = (normalize_phone_number(parse_text(record.get(name)) or "") for name in AGENT_PHONE_FIELDS)
    return next(filter(None, phones), None)


def _list_media_records(record: ResoRecord) -> list[ResoRecord]:
    items = record.get("Media")
    media_records = [item for item in items if isinstance(item, dict)] if isinstance(items, list) else []
    return sorted(
        filter(is_viewable, media_records), key=lambda media: parse_integer(media.get("Order")) or 0
    )


def _parse_category(media: ResoRecord) -> str:
    """MLS Grid sends its photos without a category."""
    return split_camel_case(parse_text(media.get("MediaCategory")) or "Photo")


def _parse_media(media: ResoRecord) -> MlsMedia:
    title = parse_text(media.get("ShortDescription")) or _parse_category(media)
    url = parse_text(media.get("MediaURL"))
    identity = parse_text(media.get("MediaKey")) or url or title
    version = parse_text(media.get("MediaModificationTimestamp") or media.get("ModificationTimestamp"))
    return MlsMedia(key=f"{identity} {version}" if version else identity, title=title, url=url)
